"""The import of Sefaria's export."""
