"""Queries on a user's conversations."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.chat.models import Conversation, Message
from shamash.core.errors import NotFoundError
from shamash.library.text.normalization import fold_text

MAX_MATCH_COUNT = 50
ROWS_PER_FETCH = 500


async def load_owned_conversation(
    session: AsyncSession, user_id: UUID, conversation_id: UUID
) -> Conversation:
    conversation = await session.get(Conversation, conversation_id)
    if conversation is None or conversation.user_id != user_id:
        raise NotFoundError
    return conversation


async def find_conversations(
    session: AsyncSession, user_id: UUID, query: str
) -> list[Conversation]:
    """Return the newest conversations in which the title or a question has every word of `query`.

    The texts are encrypted, so they are compared here and not in SQL.
    """
    words = fold_text(query).split()
    is_owned = Conversation.user_id == user_id
    titles = select(Conversation.id, Conversation.title).where(is_owned)
    questions = (
        select(Conversation.id, Message.text).join(Message).where(is_owned, Message.role == "user")
    )
    matching_ids = set()
    # Fetching in batches lets other requests run while a long history is decrypted.
    result = await session.stream(
        titles.union_all(questions).execution_options(yield_per=ROWS_PER_FETCH)
    )
    async for batch in result.partitions():
        for conversation_id, text in batch:
            folded = fold_text(text)
            if all(word in folded for word in words):
                matching_ids.add(conversation_id)

    matches = await session.scalars(
        select(Conversation)
        .where(Conversation.id.in_(matching_ids))
        .order_by(Conversation.updated_at.desc())
        .limit(MAX_MATCH_COUNT)
    )
    return list(matches)
