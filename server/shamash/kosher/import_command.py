"""The part of `import-kosher-list` that needs the database."""

import typer

from shamash.core.celery import enqueue_task
from shamash.core.database import open_session
from shamash.core.errors import ServiceUnavailableError
from shamash.core.runtime import run_async
from shamash.kosher.imports import ListChanges, compare_with_stored_list, replace_list
from shamash.kosher.listings import Authority, Listing
from shamash.kosher.tasks import build_kosher_dataset

MAX_EXAMPLE_COUNT = 5


def run_import(
    authority: Authority, listings: list[Listing], *, is_dry_run: bool, is_confirmed: bool
) -> None:
    changes = run_async(fetch_changes(authority, listings))
    typer.echo(format_summary(authority, changes))
    if is_dry_run:
        typer.echo("Dry run: nothing was imported.")
        return

    if changes.is_large_removal and not is_confirmed:
        typer.confirm(
            f"This removes {len(changes.removed)} of {changes.stored_count} products. Continue?",
            abort=True,
        )
    run_async(store_list(authority, listings))
    try:
        run_async(enqueue_task(build_kosher_dataset))
    except ServiceUnavailableError:
        typer.echo("Imported. Redis is unreachable: run build-kosher-dataset to publish now.")
    else:
        typer.echo("Imported. The worker publishes the new dataset version.")


async def fetch_changes(authority: Authority, listings: list[Listing]) -> ListChanges:
    async with open_session() as session:
        return await compare_with_stored_list(session, authority, listings)


async def store_list(authority: Authority, listings: list[Listing]) -> None:
    async with open_session() as session:
        await replace_list(session, authority, listings)


def format_summary(authority: Authority, changes: ListChanges) -> str:
    lines = [
        f"{authority}: {len(changes.added)} added, {len(changes.changed)} changed, "
        f"{len(changes.removed)} removed, {changes.unchanged_count} unchanged."
    ]
    for sign, listings in (("+", changes.added), ("~", changes.changed), ("-", changes.removed)):
        lines.extend(
            f"  {sign} {listing.barcode or 'no barcode':14}  {listing.status:10}  {listing.name}"
            for listing in listings[:MAX_EXAMPLE_COUNT]
        )
        if len(listings) > MAX_EXAMPLE_COUNT:
            lines.append(f"  {sign} and {len(listings) - MAX_EXAMPLE_COUNT} more")
    return "\n".join(lines)
