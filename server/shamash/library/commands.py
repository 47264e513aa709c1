import json
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from shamash.core.command_errors import CommandError

commands = typer.Typer()

SEFARIA_EXPORT_URL = "https://storage.googleapis.com/sefaria-export/json"


@commands.command("import-library")
def import_library(
    path: Annotated[
        Path | None,
        typer.Argument(exists=True, help="A Sefaria JSON file, or a directory of them."),
    ] = None,
    download: Annotated[
        bool, typer.Option("--download", help="Download the curated versions instead.")
    ] = False,
    export_url: Annotated[str, typer.Option(help="Where to download from.")] = SEFARIA_EXPORT_URL,
) -> None:
    """Replace the library of primary texts and rebuild its index."""
    from rich.console import Console
    from rich.progress import Progress

    from shamash.library.importing.download import download_files, read_download_list
    from shamash.library.importing.importer import import_files
    from shamash.library.paths import DOWNLOAD_LIST_PATH, get_library_directory

    if download == (path is not None):
        raise typer.BadParameter("Give either PATH or --download.")
    with Progress(console=Console(stderr=True)) as progress, TemporaryDirectory() as directory:
        if download:
            export_paths = read_download_list(DOWNLOAD_LIST_PATH)
            download_files(export_url, export_paths, Path(directory), progress)
        summary = import_files(path or Path(directory), get_library_directory(), progress)
    typer.echo(
        f"Passages: {summary.passage_count}. Files imported: {summary.version_count}. "
        f"Files refused: {summary.refused_file_count}."
    )


@commands.command("search-library")
def search_library(
    is_json: Annotated[bool, typer.Option("--json", help="Print one JSON object a line.")] = False,
) -> None:
    """Rank passages for each {"question", "language"} line of standard input."""
    from pydantic import ValidationError

    from shamash.library.paths import get_library_directory
    from shamash.library.schemas import SearchRequest
    from shamash.library.service import Library

    library = Library(get_library_directory())
    if library.get_store() is None:
        typer.echo("No primary text is imported: run import-library.", err=True)
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        if not (text := line.decode("utf-8-sig", errors="replace").strip()):
            continue
        try:
            request = SearchRequest.model_validate_json(text)
        except ValidationError as error:
            raise CommandError(f"Line {line_number}: {error}") from error
        references = library.rank_references(request.question, request.language)
        if is_json:
            typer.echo(json.dumps({"references": references}))
        else:
            typer.echo("\n  ".join([request.question, *references]))


@commands.command("check-guide")
def check_guide() -> None:
    """Check that every primary reference of the guide is in the imported library."""
    from shamash.library.paths import GUIDE_DIRECTORY, get_library_directory
    from shamash.library.service import Library

    library = Library(get_library_directory(), GUIDE_DIRECTORY)
    store = library.get_store()
    if store is None:
        raise CommandError("No primary text is imported: run import-library.")
    topics = library.topics_by_id.values()
    citations = [(topic.id, reference) for topic in topics for reference in topic.references]
    problems = [
        f"{topic_id}: {reference}"
        for topic_id, reference in citations
        if not store.resolve_reference(reference)
    ]
    if problems:
        raise CommandError("\n  ".join(["References not in the library:", *problems]))
    typer.echo(f"Topics: {len(topics)}. References: {len(citations)}, all in the library.")
