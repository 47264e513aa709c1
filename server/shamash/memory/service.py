"""Reads and changes a user's facts."""

import re
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.core.clock import get_current_time
from shamash.core.errors import NotFoundError
from shamash.memory.errors import MemoryFullError
from shamash.memory.models import MemoryFact, MemoryReset

MAX_FACT_COUNT = 100

_SELECT_FACTS = (
    select(MemoryFact).filter_by(user_id=bindparam("user")).order_by(MemoryFact.created_at.desc())
)


async def load_facts(session: AsyncSession, user_id: UUID) -> list[MemoryFact]:
    """Return the user's facts, newest first."""
    return list(await session.scalars(_SELECT_FACTS, {"user": user_id}))


async def load_prompt_facts(session: AsyncSession, user: User) -> list[str]:
    """Return the facts that a prompt may contain: none while memory is off."""
    if not user.memory_enabled:
        return []
    return [fact.text for fact in await load_facts(session, user.id)]


async def load_owned_fact(session: AsyncSession, user_id: UUID, fact_id: UUID) -> MemoryFact:
    fact = await session.get(MemoryFact, fact_id)
    if fact is None or fact.user_id != user_id:
        raise NotFoundError
    return fact


async def lock_memory(session: AsyncSession, user_id: UUID) -> None:
    """Block other changes to the user's facts and profile until the transaction ends."""
    await session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))


def normalize_fact(text: str) -> list[str]:
    return re.findall(r"\w+|[^\s\w.,!]", text.casefold())


async def insert_fact(session: AsyncSession, fact: MemoryFact) -> MemoryFact:
    """Store `fact` and return it, or return its stored duplicate. Call `lock_memory` first.

    At the limit it deletes the oldest automatic fact, or raises MemoryFullError if there is none.
    """
    facts = await load_facts(session, fact.user_id)
    for stored_fact in facts:
        if normalize_fact(stored_fact.text) == normalize_fact(fact.text):
            return stored_fact
    if len(facts) >= MAX_FACT_COUNT:
        automatic_facts = [stored_fact for stored_fact in facts if stored_fact.origin == "auto"]
        if not automatic_facts:
            raise MemoryFullError
        await session.delete(automatic_facts[-1])
    session.add(fact)
    await session.flush()
    return fact


async def add_manual_fact(
    session: AsyncSession, user_id: UUID, fact_id: UUID, text: str
) -> MemoryFact:
    await lock_memory(session, user_id)
    if await session.get(MemoryFact, fact_id):
        fact = await load_owned_fact(session, user_id, fact_id)
        fact.text = text
    else:
        new_fact = MemoryFact(id=fact_id, user_id=user_id, text=text, origin="manual")
        fact = await insert_fact(session, new_fact)
    fact.origin = "manual"
    return fact


async def reset_memory(session: AsyncSession, user_id: UUID) -> None:
    await lock_memory(session, user_id)
    await session.execute(delete(MemoryFact).filter_by(user_id=user_id))
    await session.merge(MemoryReset(user_id=user_id, reset_at=get_current_time()))
