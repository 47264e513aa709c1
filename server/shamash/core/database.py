import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from shamash.core.settings import DatabaseSettings, load_settings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 15
UNACKNOWLEDGED_DATA_TIMEOUT_MILLISECONDS = 10_000

# A connection pool works only on the event loop that created it.
_engines: dict[asyncio.AbstractEventLoop, AsyncEngine] = {}


def get_database_url() -> URL:
    url = make_url(str(load_settings(DatabaseSettings).database_url))
    return url.set(drivername="postgresql+psycopg")


def get_engine() -> AsyncEngine:
    loop = asyncio.get_running_loop()
    if loop not in _engines:
        _engines[loop] = create_async_engine(
            get_database_url(),
            pool_size=load_settings(DatabaseSettings).database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "tcp_user_timeout": UNACKNOWLEDGED_DATA_TIMEOUT_MILLISECONDS,
            },
        )
    return _engines[loop]


async def close_engine() -> None:
    if engine := _engines.pop(asyncio.get_running_loop(), None):
        await engine.dispose()


@asynccontextmanager
async def open_session() -> AsyncIterator[AsyncSession]:
    """Open a session that commits when the block ends and rolls back when it raises."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as session:
        yield session
        await session.commit()
