from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import BigInteger, cast, func, select

from shamash.core.database import open_session


@asynccontextmanager
async def try_advisory_lock(record_id: UUID) -> AsyncIterator[bool]:
    """Yield whether the lock on `record_id` was free, and if so hold it until the block ends.

    The block holds one database connection. PostgreSQL releases the lock when its process dies.
    """
    key = cast(int.from_bytes(record_id.bytes[:8], signed=True), BigInteger)
    async with open_session() as session:
        yield bool(await session.scalar(select(func.pg_try_advisory_xact_lock(key))))
