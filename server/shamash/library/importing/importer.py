"""Imports Sefaria files as a new generation of the library."""

import sqlite3
from dataclasses import dataclass
from pathlib import Path

from rich.progress import Progress

from shamash.library.generations import create_generation
from shamash.library.importing.errors import LibraryImportError, RefusedFileError
from shamash.library.importing.export_format import Version, read_version
from shamash.library.importing.indexing import write_index
from shamash.library.importing.merging import merge_versions
from shamash.library.search.passage_index import PassageIndex


@dataclass(frozen=True)
class ImportSummary:
    version_count: int
    refused_file_count: int
    passage_count: int


def import_files(source_path: Path, library_directory: Path, progress: Progress) -> ImportSummary:
    """Replace the library with the file `source_path`, or with the JSON files under it."""
    paths = sorted(source_path.rglob("*.json")) if source_path.is_dir() else [source_path]
    with create_generation(library_directory) as generation:
        versions = read_versions(paths, progress)
        works, passages = merge_versions(versions)
        if not passages:
            raise LibraryImportError(f"No openly licensed Sefaria text in {source_path}")
        try:
            write_index(generation, works, passages, progress)
        except (OSError, sqlite3.Error) as error:
            raise LibraryImportError(f"Cannot write the index in {generation}: {error}") from error
        # An index that does not open must fail the import, not the API processes.
        PassageIndex(generation)
    return ImportSummary(len(versions), len(paths) - len(versions), len(passages))


def read_versions(paths: list[Path], progress: Progress) -> list[Version]:
    versions = []
    for path in progress.track(paths, description="Reading"):
        try:
            versions.append(read_version(path))
        except RefusedFileError as error:
            progress.console.out(f"Refused {path}: {error}", highlight=False)
    return versions
