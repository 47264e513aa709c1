"""Queries on a user's conversations."""

from uuid import UUID

from sqlalchemy import ARRAY, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.chat.models import Conversation, Message
from shamash.core.columns import EncryptedText
from shamash.core.errors import NotFoundError
from shamash.library.text.normalization import fold_text

MAX_MATCH_COUNT = 50
ROWS_PER_FETCH = 200

_questions = select(Message.text).filter_by(conversation_id=Conversation.id, role="user")
# Each conversation's id, title and questions, newest first.
_SELECT_TEXTS = (
    select(
        Conversation.id,
        Conversation.title,
        func.array(_questions.scalar_subquery(), type_=ARRAY(EncryptedText)),
    )
    .filter(Conversation.user_id == bindparam("user"))
    .order_by(Conversation.updated_at.desc())
)


async def load_owned_conversation(
    session: AsyncSession, user_id: UUID, conversation_id: UUID
) -> Conversation:
    conversation = await session.get(Conversation, conversation_id)
    if conversation is None or conversation.user_id != user_id:
        raise NotFoundError
    return conversation


def has_all_words(text: str, folded_words: list[str]) -> bool:
    folded_text = fold_text(text)
    return all(word in folded_text for word in folded_words)


async def find_conversations(
    session: AsyncSession, user_id: UUID, query: str
) -> list[Conversation]:
    """Return the newest conversations in which the title or a question has every word of `query`.

    The texts are encrypted, so they are compared here and not in SQL.
    """
    words = fold_text(query).split()
    matching_ids: list[UUID] = []
    # Fetching in batches lets other requests run while a long history is decrypted.
    result = await session.stream(
        _SELECT_TEXTS, {"user": user_id}, execution_options={"yield_per": ROWS_PER_FETCH}
    )
    async for batch in result.partitions():
        matching_ids += [
            conversation_id
            for conversation_id, title, questions in batch
            if any(has_all_words(text, words) for text in (title, *questions))
        ]
        if len(matching_ids) >= MAX_MATCH_COUNT:
            break
    await result.close()

    matches = await session.scalars(
        select(Conversation)
        .where(Conversation.id.in_(matching_ids[:MAX_MATCH_COUNT]))
        .order_by(Conversation.updated_at.desc())
    )
    return list(matches)
