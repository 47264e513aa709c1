"""The Shamash server."""
