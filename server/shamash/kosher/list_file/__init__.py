"""Reads an authority's CSV or XLSX list without a database."""
