"""Text analysis shared by indexing and search."""
