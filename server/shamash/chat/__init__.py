"""Conversations, and the streamed answer to a question."""
