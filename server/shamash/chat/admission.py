"""Queues bursts of chat writes in front of the database pool, which other routes need too."""

import asyncio
from collections.abc import AsyncIterator
from functools import cache

from shamash.core.settings import get_settings


@cache
def get_admission_semaphore() -> asyncio.Semaphore:
    return asyncio.Semaphore(get_settings().database_pool_size // 2)


async def limit_concurrent_admissions() -> AsyncIterator[None]:
    """Use it first and with function scope: it covers authentication and ends before the stream."""
    async with get_admission_semaphore():
        yield
