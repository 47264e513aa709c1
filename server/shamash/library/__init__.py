"""The guide, the imported primary texts, and retrieval over both."""
