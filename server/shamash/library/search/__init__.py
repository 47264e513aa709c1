"""Ranking of guide topics and passages."""
