import json

import pytest

from shamash.core.command_errors import CommandError
from shamash.decks.publishing import (
    BUNDLED_DECK_DIRECTORY,
    delete_deck,
    read_deck_file,
    store_deck,
)
from shamash.decks.schemas import EditorialDeck

TEXT = {"en": "Text", "fr": "Texte", "he": "טקסט"}
CARD = {"id": "first", "front": TEXT, "back": TEXT}
DOCUMENT = {"id": "sample", "revision": 1, "isModelWritten": False, "title": TEXT, "cards": [CARD]}


def build_deck(**fields):
    return EditorialDeck.model_validate(DOCUMENT | fields)


@pytest.mark.parametrize("path", sorted(BUNDLED_DECK_DIRECTORY.iterdir()), ids=lambda p: p.stem)
def test_a_bundled_deck_is_valid_and_named_by_its_id(path):
    deck = read_deck_file(path)

    assert deck.id == path.stem
    assert 12 <= len(deck.cards) <= 30


def test_a_file_with_a_byte_order_mark_is_read(tmp_path):
    path = tmp_path / "deck.json"
    path.write_text(json.dumps(DOCUMENT, ensure_ascii=False), encoding="utf-8-sig")

    assert read_deck_file(path) == build_deck()


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": {"en": "Text", "fr": "Texte"}}, "title.he: Field required"),
        ({"cards": [CARD, CARD]}, "more than once: first"),
        ({"cards": [CARD | {"refrence": "Exodus 20:8"}]}, "cards.0.refrence"),
    ],
)
def test_an_invalid_file_is_reported_by_field(tmp_path, fields, expected_message):
    path = tmp_path / "deck.json"
    path.write_text(json.dumps(DOCUMENT | fields))

    with pytest.raises(CommandError, match=expected_message):
        read_deck_file(path)


async def test_a_published_deck_can_be_downloaded(client):
    await store_deck(build_deck())

    assert (await client.get("/decks/published/sample")).json() == build_deck().model_dump()


async def test_a_higher_revision_replaces_the_published_deck(client):
    await store_deck(build_deck())
    await store_deck(build_deck(revision=2, icon="food"))

    assert (await client.get("/decks")).json() == {"items": [{"id": "sample", "revision": 2}]}


async def test_publishing_the_same_deck_again_changes_nothing(client):
    await store_deck(build_deck())
    await store_deck(build_deck())

    assert (await client.get("/decks")).json() == {"items": [{"id": "sample", "revision": 1}]}


@pytest.mark.parametrize("deck_id", ["sample", "shabbat"])
async def test_changed_content_requires_a_higher_revision(database, deck_id):
    await store_deck(build_deck())

    with pytest.raises(CommandError, match="Set revision to 2"):
        await store_deck(build_deck(id=deck_id, icon="food"))


async def test_a_withdrawn_deck_is_not_found(client):
    await store_deck(build_deck())

    await delete_deck("sample")

    assert (await client.get("/decks/published/sample")).status_code == 404
