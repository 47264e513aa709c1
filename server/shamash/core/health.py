from typing import Literal

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select

from shamash.core.dependencies import DatabaseSession
from shamash.core.redis import get_redis
from shamash.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> Health:
    """Report that the process is running."""
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(session: DatabaseSession) -> Health:
    """Answer 503 without PostgreSQL, and `degraded` without Redis, which most routes survive."""
    await session.execute(select(1))
    try:
        await get_redis().ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
