"""Kosher lists: the editors' importer, dataset versions and the download endpoint."""
