from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from shamash.core.schemas import RequestSchema, Schema

SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"
MAX_SLUG_LENGTH = 64
MAX_REVISION = 1_000_000

Slug = Annotated[str, StringConstraints(pattern=SLUG_PATTERN, max_length=MAX_SLUG_LENGTH)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=400)]


class DeckFileSchema(RequestSchema):
    """Rejects unknown fields, so that a misspelled one is reported to the editor."""

    model_config = ConfigDict(extra="forbid")


class ShortTranslations(DeckFileSchema):
    en: ShortText
    fr: ShortText
    he: ShortText


class LongTranslations(DeckFileSchema):
    en: LongText
    fr: LongText
    he: LongText


class EditorialCard(DeckFileSchema):
    id: Slug
    hebrew: ShortText | None = None
    front: ShortTranslations
    back: LongTranslations
    reference: ShortTranslations | None = None


class EditorialDeck(DeckFileSchema):
    """The format of the bundled deck files and of the files that editors publish."""

    id: Slug
    revision: int = Field(ge=1, le=MAX_REVISION)
    icon: Literal[
        "candles", "family", "festival", "food", "kitchen", "letters", "prayer", "scroll"
    ] = "scroll"
    is_model_written: bool
    title: ShortTranslations
    cards: list[EditorialCard] = Field(min_length=1, max_length=100)

    @model_validator(mode="after")
    def require_unique_card_ids(self) -> Self:
        card_ids = [card.id for card in self.cards]
        if duplicates := sorted({value for value in card_ids if card_ids.count(value) > 1}):
            raise ValueError(f"card ids appear more than once: {', '.join(duplicates)}")
        return self


class DeckRevision(Schema):
    id: str
    revision: int


class DeckIndex(Schema):
    items: list[DeckRevision]


class DeckRequest(RequestSchema):
    topic: ShortText


class GeneratedCard(Schema):
    front: str
    back: str
    reference: str | None = Field(description="The title of the retrieved source, if any.")


class GeneratedDeck(Schema):
    title: str
    cards: list[GeneratedCard]
