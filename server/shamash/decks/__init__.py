"""Study decks: those that editors publish, and those that the model generates."""
