"""Transcription and summaries of recordings. The server keeps nothing after delivery."""
