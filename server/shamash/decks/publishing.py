"""Reads editors' deck files and stores them for the app to download."""

import codecs
from pathlib import Path

from pydantic import ValidationError

from shamash.core.command_errors import CommandError
from shamash.core.database import open_session
from shamash.core.paths import CONTENT_DIRECTORY
from shamash.decks.models import PublishedDeck
from shamash.decks.schemas import EditorialDeck

BUNDLED_DECK_DIRECTORY = CONTENT_DIRECTORY / "decks"


def read_deck_file(path: Path) -> EditorialDeck:
    try:
        return EditorialDeck.model_validate_json(path.read_bytes().removeprefix(codecs.BOM_UTF8))
    except ValidationError as error:
        problems = [
            f"  {'.'.join(map(str, item['loc'])) or 'file'}: {item['msg']}"
            for item in error.errors()
        ]
        raise CommandError("\n".join([f"{path} is not a valid deck:", *problems])) from None


def read_bundled_deck(deck_id: str) -> EditorialDeck | None:
    path = BUNDLED_DECK_DIRECTORY / f"{deck_id}.json"
    return read_deck_file(path) if path.exists() else None


async def store_deck(deck: EditorialDeck) -> None:
    """Phones compare revisions only, so changed content must have a higher one."""
    async with open_session() as session:
        row = await session.get(PublishedDeck, deck.id, with_for_update=True)
        published_deck = EditorialDeck.model_validate(row.document) if row else None
        for existing in (published_deck, read_bundled_deck(deck.id)):
            if existing and existing != deck and existing.revision >= deck.revision:
                raise CommandError(
                    f"Deck {deck.id} already has revision {existing.revision}. "
                    f"Set revision to {existing.revision + 1} to publish changes."
                )
        await session.merge(
            PublishedDeck(id=deck.id, revision=deck.revision, document=deck.model_dump())
        )


async def delete_deck(deck_id: str) -> None:
    async with open_session() as session:
        row = await session.get(PublishedDeck, deck_id)
        if row is None:
            raise CommandError(f"No deck with id {deck_id} is published.")
        await session.delete(row)
