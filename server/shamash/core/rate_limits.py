"""Fixed-window rate limits, counted in Redis under a keyed hash of their subject."""

import time
from collections import Counter
from dataclasses import dataclass
from functools import lru_cache
from ipaddress import IPv6Address, IPv6Network

import structlog
from fastapi import Request
from redis.exceptions import RedisError

from shamash.core.errors import RateLimitedError, ServiceUnavailableError
from shamash.core.hashing import compute_keyed_hash
from shamash.core.redis import get_redis

logger = structlog.get_logger()

HOUR_SECONDS = 3600
DAY_SECONDS = 24 * HOUR_SECONDS


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window_seconds: int = HOUR_SECONDS
    # While Redis is down, True refuses requests and False counts them in each process.
    requires_redis: bool = False


async def enforce_rate_limit(limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`, and raise RateLimitedError when it exceeds `limit`."""
    window_index, elapsed_seconds = divmod(int(time.time()), limit.window_seconds)
    remaining_seconds = limit.window_seconds - elapsed_seconds
    # The window is hashed too, so that one subject's keys cannot be linked over time.
    subject_hash = compute_keyed_hash("rate-limit", f"{limit.name}:{window_index}:{subject}")
    key = f"rate-limit:{subject_hash}"
    try:
        pipeline = get_redis().pipeline()
        pipeline.incr(key)
        pipeline.expire(key, remaining_seconds)
        request_count, _ = await pipeline.execute()
    except RedisError as error:
        if limit.requires_redis:
            raise ServiceUnavailableError from error
        logger.warning("rate_limit_counted_in_process", limit=limit.name)
        counter = get_process_counter(limit.name, window_index)
        counter[key] += 1
        request_count = counter[key]
    if request_count > limit.max_requests:
        raise RateLimitedError({"Retry-After": str(remaining_seconds)})


@lru_cache(maxsize=16)
def get_process_counter(limit_name: str, window_index: int) -> Counter[str]:
    """Return the request counts of one window. The cache evicts past windows."""
    return Counter()


def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 prefix, which one subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
