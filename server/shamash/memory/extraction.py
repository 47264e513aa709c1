"""Extracts facts from one question. No database connection is held during the model call."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.chat.models import Conversation, Message
from shamash.core.database import open_session
from shamash.llm.client import ModelClient
from shamash.memory.errors import MemoryFullError
from shamash.memory.models import MemoryFact, MemoryReset
from shamash.memory.prompt import ExtractedFacts, build_extraction_prompt, is_storable
from shamash.memory.service import insert_fact, load_facts, lock_memory

EXTRACTION_TIMEOUT_SECONDS = 60


async def load_eligible_message(
    session: AsyncSession, message_id: UUID
) -> tuple[Message, User] | None:
    """Return None if the message is deleted, memory is off, or memory was reset after it."""
    result = await session.execute(
        select(Message, User)
        .join(Conversation, Message.conversation_id == Conversation.id)
        .join(User, Conversation.user_id == User.id)
        .outerjoin(MemoryReset, MemoryReset.user_id == User.id)
        .where(
            Message.id == message_id,
            User.memory_enabled,
            or_(MemoryReset.reset_at.is_(None), MemoryReset.reset_at < Message.created_at),
        )
    )
    row = result.one_or_none()
    return (row[0], row[1]) if row else None


async def extract_facts(model: ModelClient, message_id: UUID) -> None:
    async with open_session() as session:
        eligible = await load_eligible_message(session, message_id)
        if eligible is None:
            return
        message, user = eligible
        known_facts = await load_facts(session, user.id)

    prompt = build_extraction_prompt(message.text, [f.text for f in known_facts], user.language)
    extracted = await model.complete_json(
        prompt, ExtractedFacts, timeout_seconds=EXTRACTION_TIMEOUT_SECONDS
    )
    new_facts = [fact for fact in extracted.facts if is_storable(fact)]
    replaced_numbers = {number for fact in new_facts for number in fact.replaces}
    replaced_ids = [f.id for n, f in enumerate(known_facts, start=1) if n in replaced_numbers]

    async with open_session() as session:
        # The user may have reset or turned off memory while the model was working.
        await lock_memory(session, user.id)
        if await load_eligible_message(session, message_id) is None:
            return
        await session.execute(delete(MemoryFact).where(MemoryFact.id.in_(replaced_ids)))
        for new_fact in new_facts:
            text = new_fact.text.strip()
            fact = MemoryFact(user_id=user.id, text=text, origin="auto", message_id=message_id)
            with suppress(MemoryFullError):
                await insert_fact(session, fact)
