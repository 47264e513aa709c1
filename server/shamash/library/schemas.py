from typing import Annotated, Literal

from pydantic import Field

from shamash.account.movement import Movement
from shamash.core.language import Language
from shamash.core.schemas import RequestSchema, Schema
from shamash.library.sources import Community


class SearchRequest(RequestSchema):
    """One input line of `search-library`."""

    question: str
    language: Language = Language.EN


class SourceHeading(Schema):
    id: str
    reference: str
    title: str
    subtitle: str


class PassageVersion(Schema):
    language: Language
    text: str
    version_title: str
    license: str
    source_url: str | None


class PassageDetail(SourceHeading):
    kind: Literal["passage"] = "passage"
    hebrew: PassageVersion | None
    translation: PassageVersion | None
    credit: str
    url: str


class MovementPosition(Schema):
    movement: Movement
    text: str


class CommunityCustom(Schema):
    community: Community
    text: str


class TopicReference(Schema):
    reference: str
    source_id: str | None = Field(description="Null when the text is not imported.")


class GuideTopicDetail(SourceHeading):
    kind: Literal["guide"] = "guide"
    text: str
    notice: str
    is_practical_ruling: bool
    positions: list[MovementPosition]
    customs: list[CommunityCustom]
    references: list[TopicReference]


class RulingDetail(SourceHeading):
    kind: Literal["ruling"] = "ruling"
    text: str
    notice: str
    movement: Movement
    issuer: str
    year: int | None
    url: str


SourceDetail = Annotated[
    PassageDetail | GuideTopicDetail | RulingDetail, Field(discriminator="kind")
]
