import gc
from pathlib import Path
from typing import Annotated

import typer

from shamash.core.command_errors import CommandError
from shamash.kosher.listings import Authority

commands = typer.Typer()


@commands.command("import-kosher-list")
def import_kosher_list(
    context: typer.Context,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX file.")],
    authority: Annotated[Authority, typer.Option(case_sensitive=False)],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Import nothing.")] = False,
    as_json: Annotated[
        bool, typer.Option("--json", help="With --dry-run: print products and errors as JSON.")
    ] = False,
    yes: Annotated[bool, typer.Option("--yes", help="Confirm a large removal.")] = False,
    encoding: Annotated[str | None, typer.Option(help="Encoding of a CSV file.")] = None,
    sheet: Annotated[str | None, typer.Option(help="Sheet of an XLSX file.")] = None,
) -> None:
    """Replace an authority's list with FILE. If any row is rejected, nothing is imported."""
    from shamash.kosher.list_file.reader import read_list_file
    from shamash.kosher.list_file.report import format_json_report

    if as_json and not dry_run:
        raise typer.BadParameter("--json requires --dry-run.")

    # Listings form no reference cycles, and scanning them would take up to a sixth of the time.
    gc.disable()
    context.call_on_close(gc.enable)
    parsed = read_list_file(file, encoding, sheet)
    if parsed.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(parsed.ignored_columns)}.", err=True)
    if as_json:
        typer.echo(format_json_report(parsed, authority))
        raise typer.Exit(1 if parsed.errors else 0)
    if parsed.errors:
        for error in parsed.errors:
            typer.echo(f"Row {error.row_number}: {error.message}", err=True)
        raise CommandError(f"Nothing was imported. Rejected rows: {len(parsed.errors)}.")

    from shamash.kosher.import_command import run_import

    run_import(authority, parsed.listings, is_dry_run=dry_run, is_confirmed=yes)


@commands.command("build-kosher-dataset")
def build_kosher_dataset() -> None:
    """Publish the imported kosher lists now, without waiting for the worker."""
    from shamash.core.runtime import run_async
    from shamash.kosher.tasks import publish_imported_lists

    number = run_async(publish_imported_lists())
    typer.echo(f"Published version {number}." if number else "The dataset is up to date.")
