"""Checks the text of a recipe against the rules of its category, holiday and avoided foods."""
