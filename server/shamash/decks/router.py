import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, Path
from sqlalchemy import select

from shamash.auth.dependencies import CurrentUser, limit_model_calls
from shamash.core.dependencies import DatabaseSession, RequestLanguage
from shamash.core.errors import NotFoundError
from shamash.decks.generation import generate_cards
from shamash.decks.models import PublishedDeck
from shamash.decks.schemas import (
    MAX_SLUG_LENGTH,
    SLUG_PATTERN,
    DeckIndex,
    DeckRequest,
    EditorialDeck,
    GeneratedDeck,
)
from shamash.library.dependencies import LibraryDependency
from shamash.llm.dependencies import ModelClientDependency

router = APIRouter(prefix="/decks", tags=["decks"])


@router.get("")
async def list_published_decks(_user: CurrentUser, session: DatabaseSession) -> DeckIndex:
    """Return the id and revision of every published deck."""
    rows = await session.execute(
        select(PublishedDeck.id, PublishedDeck.revision).order_by(PublishedDeck.id)
    )
    return DeckIndex.model_validate({"items": rows.all()})


@router.get("/published/{slug}")
async def get_published_deck(
    slug: Annotated[str, Path(pattern=SLUG_PATTERN, max_length=MAX_SLUG_LENGTH)],
    _user: CurrentUser,
    session: DatabaseSession,
) -> EditorialDeck:
    deck = await session.get(PublishedDeck, slug)
    if deck is None:
        raise NotFoundError
    return EditorialDeck.model_validate(deck.document)


@router.post("/generate", dependencies=[Depends(limit_model_calls)])
async def generate_deck(
    body: DeckRequest,
    user: CurrentUser,
    language: RequestLanguage,
    library: LibraryDependency,
    model: ModelClientDependency,
) -> GeneratedDeck:
    """Return ten cards on `topic`. The server stores neither the topic nor the cards."""
    sources = await asyncio.to_thread(library.retrieve_sources, body.topic, language, [])
    return await generate_cards(model, body.topic, sources, language, user.movement)
