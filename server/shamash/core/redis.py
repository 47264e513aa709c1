import asyncio

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from shamash.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2

# A connection pool works only on the event loop that created it.
_clients: dict[asyncio.AbstractEventLoop, Redis] = {}


def get_redis() -> Redis:
    loop = asyncio.get_running_loop()
    if loop not in _clients:
        pool = BlockingConnectionPool.from_url(
            str(get_settings().redis_url),
            timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            # One retry replaces a pooled connection that a restart of Redis closed.
            retry=Retry(NoBackoff(), retries=1),
        )
        _clients[loop] = Redis.from_pool(pool)
    return _clients[loop]


async def close_redis() -> None:
    if client := _clients.pop(asyncio.get_running_loop(), None):
        await client.aclose()
