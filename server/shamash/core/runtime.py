import asyncio
from collections.abc import Awaitable
from typing import TypeVar

from shamash.core.database import close_engine
from shamash.core.redis import close_redis

ResultT = TypeVar("ResultT")


async def close_connections() -> None:
    await close_engine()
    await close_redis()


def run_async(awaitable: Awaitable[ResultT]) -> ResultT:
    """Run `awaitable` from a Celery task or a command, then close the connections that it used."""

    async def run_and_close() -> ResultT:
        try:
            return await awaitable
        finally:
            await close_connections()

    return asyncio.run(run_and_close())
