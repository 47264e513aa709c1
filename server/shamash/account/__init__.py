"""The user record: profile, export and deletion."""
