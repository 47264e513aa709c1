from pathlib import Path
from typing import Annotated

import typer

commands = typer.Typer()


@commands.command("publish-deck")
def publish_deck(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A deck in JSON.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Only validate FILE.")] = False,
) -> None:
    """Publish a new deck, or a higher revision of a published or bundled one."""
    from shamash.core.runtime import run_async
    from shamash.decks.publishing import read_deck_file, store_deck

    deck = read_deck_file(file)
    if not dry_run:
        run_async(store_deck(deck))
    outcome = "Valid" if dry_run else "Published"
    typer.echo(f"{outcome}: {deck.id}, revision {deck.revision}, {len(deck.cards)} cards.")


@commands.command("withdraw-deck")
def withdraw_deck(deck_id: str) -> None:
    """Remove a published deck from phones. A bundled deck returns to its bundled revision."""
    from shamash.core.runtime import run_async
    from shamash.decks.publishing import delete_deck

    run_async(delete_deck(deck_id))
    typer.echo(f"Withdrew {deck_id}.")
