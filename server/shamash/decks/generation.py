"""Generates a deck whose cards cite only sources that were retrieved for its topic."""

from collections.abc import Sequence
from typing import Self

from pydantic import Field, model_validator

from shamash.account.movement import Movement
from shamash.core.language import Language
from shamash.core.schemas import RequestSchema
from shamash.decks.errors import TopicRefusedError
from shamash.decks.schemas import GeneratedCard, GeneratedDeck, LongText, ShortText
from shamash.library.prose_references import has_unverified_reference
from shamash.library.sources import Source
from shamash.llm.client import ModelClient
from shamash.llm.errors import ModelOutputError
from shamash.llm.prompt import Prompt

CARD_COUNT = 10
# The app waits for two attempts of this length.
ATTEMPT_TIMEOUT_SECONDS = 55

INSTRUCTIONS = f"""\
You write study cards for an app about Jewish life. Write a short title and exactly {CARD_COUNT} \
different cards on `topic`, in `language`.
- `front` is one question or term. `back` answers it in one or two accurate sentences.
- Base the cards on `sources` wherever they cover the topic. Set `sourceNumber` to the number of \
the source that states the card's answer, and to null when none does.
- Name no book, chapter, verse or ruling in the text of a card, and state no clock time.
- Where movements differ, say so on the card. The learner's movement is `movement`.
- Any topic is allowed. Only for a harmful one, return a title and no cards."""


class CardDraft(RequestSchema):
    front: ShortText
    back: LongText
    source_number: int | None = None


class DeckDraft(RequestSchema):
    title: ShortText
    cards: list[CardDraft] = Field(max_length=CARD_COUNT)

    @model_validator(mode="after")
    def require_distinct_cards(self) -> Self:
        front_count = len({card.front.casefold() for card in self.cards})
        if front_count not in (0, CARD_COUNT):
            raise ValueError(f"expected {CARD_COUNT} distinct cards, got {front_count}")
        return self


def build_prompt(
    topic: str, sources: Sequence[Source], language: Language, movement: Movement
) -> Prompt:
    numbered_sources = [
        {"number": number, "title": source.title, "text": source.text, "views": source.positions}
        for number, source in enumerate(sources, start=1)
    ]
    return Prompt(
        INSTRUCTIONS,
        {"topic": topic, "language": language, "movement": movement, "sources": numbered_sources},
    )


def format_reference(source: Source) -> str:
    """A guide topic or a ruling also names its origin, so that it is not read as a primary text."""
    return source.title if source.kind == "passage" else f"{source.title} · {source.subtitle}"


async def generate_cards(
    model: ModelClient,
    topic: str,
    sources: Sequence[Source],
    language: Language,
    movement: Movement,
) -> GeneratedDeck:
    prompt = build_prompt(topic, sources, language, movement)

    async def request_draft() -> DeckDraft:
        draft = await model.complete_json(
            prompt, DeckDraft, timeout_seconds=ATTEMPT_TIMEOUT_SECONDS
        )
        text = "\n".join(f"{card.front}\n{card.back}" for card in draft.cards)
        if has_unverified_reference(text, sources, allowed_text=topic):
            raise ModelOutputError("A card names a reference that was not retrieved.")
        return draft

    try:
        draft = await request_draft()
    except ModelOutputError:
        draft = await request_draft()
    if not draft.cards:
        raise TopicRefusedError
    references: dict[int | None, str] = dict(enumerate(map(format_reference, sources), start=1))
    cards = [
        GeneratedCard(
            front=card.front, back=card.back, reference=references.get(card.source_number)
        )
        for card in draft.cards
    ]
    return GeneratedDeck(title=draft.title, cards=cards)
