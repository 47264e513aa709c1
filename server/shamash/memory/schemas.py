from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from shamash.core.schemas import RequestSchema, Schema
from shamash.memory.models import FactOrigin

MAX_FACT_LENGTH = 200

FactText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_FACT_LENGTH)
]


class Fact(Schema):
    id: UUID
    text: str
    origin: FactOrigin
    message_id: UUID | None
    created_at: datetime


class FactList(Schema):
    """Every fact, newest first. There are at most 100, so the list is not paged."""

    items: list[Fact]


class FactCreation(RequestSchema):
    id: UUID
    text: FactText


class FactUpdate(RequestSchema):
    text: FactText
