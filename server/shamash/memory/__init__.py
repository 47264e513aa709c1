"""Facts that the assistant remembers about a user."""
