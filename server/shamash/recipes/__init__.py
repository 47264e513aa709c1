"""Recipe generation, kashrut validation and saved recipes."""
