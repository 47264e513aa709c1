"""Keyset paging, newest first. A cursor is the timestamp and the id of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shamash.core.errors import InvalidRequestError
from shamash.core.schemas import Schema

ItemT = TypeVar("ItemT")

CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int
    after: tuple[datetime, UUID] | None = None


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> PageRequest:
    if cursor is None:
        return PageRequest(limit)
    try:
        return PageRequest(limit, CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor)))
    except ValueError as error:
        raise InvalidRequestError from error


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    page: PageRequest,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> tuple[list[ItemT], str | None]:
    """Return one page of the rows that `statement` selects, and the cursor of the next page."""
    if page.after is not None:
        statement = statement.where(tuple_(time_column, id_column) < page.after)
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)
    rows = list(await session.scalars(statement))
    if len(rows) <= page.limit:
        return rows, None

    last_row = rows[page.limit - 1]
    position = (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return rows[: page.limit], urlsafe_b64encode(CURSOR_ADAPTER.dump_json(position)).decode()
