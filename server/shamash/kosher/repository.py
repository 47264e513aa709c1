"""Database operations that imports and dataset builds share."""

from collections.abc import Iterable, Sequence
from typing import cast

from psycopg import AsyncConnection, sql
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.core.models import Base
from shamash.kosher.listings import Authority, Listing
from shamash.kosher.models import KosherListing


async def lock_lists(session: AsyncSession) -> None:
    """Wait for any other import or build. The lock lasts until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("kosher-lists"))))


async def fetch_listings(session: AsyncSession, authority: Authority) -> list[Listing]:
    columns = [getattr(KosherListing, name) for name in Listing._fields]
    rows = await session.execute(select(*columns).where(KosherListing.authority == authority))
    return [Listing(*row) for row in rows]


async def copy_rows(
    session: AsyncSession,
    model: type[Base],
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Insert `rows` with PostgreSQL's COPY, in the transaction of `session`."""
    raw_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, raw_connection.driver_connection)
    table = sql.Identifier(model.__tablename__)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    async with connection.cursor() as cursor:
        async with cursor.copy(sql.SQL("COPY {} ({}) FROM STDIN").format(table, columns)) as copy:
            for row in rows:
                await copy.write_row(row)
        # With the statistics of the previous row count, the planner sorts the table for each page.
        await cursor.execute(sql.SQL("ANALYZE {}").format(table))
