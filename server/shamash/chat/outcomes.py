"""Stores how an attempt to answer ended. Attempts on one question may overlap after a retry."""

from datetime import timedelta

from sqlalchemy import select, update

from shamash.chat.admission import get_admission_semaphore
from shamash.chat.answer import Answer
from shamash.chat.models import Conversation, Message
from shamash.chat.schemas import MessageStatus
from shamash.core.database import open_session
from shamash.core.errors import NotFoundError

# An answer sorts directly after its question, however late a retry produces it.
ANSWER_TIME_OFFSET = timedelta(microseconds=1)


async def store_answer(question: Message, answer: Answer, status: MessageStatus) -> Message:
    """Store the question's only answer. It replaces a stopped answer, never a complete one."""
    async with get_admission_semaphore(), open_session() as session:
        conversation = await session.get(
            Conversation, question.conversation_id, with_for_update={"key_share": True}
        )
        if conversation is None:
            raise NotFoundError
        message = await session.scalar(select(Message).filter_by(question_id=question.id))
        if message is None:
            message = Message(
                conversation_id=conversation.id,
                question_id=question.id,
                role="assistant",
                created_at=question.created_at + ANSWER_TIME_OFFSET,
            )
        elif message.status == "sent":
            return message

        message.status = status
        message.text = answer.text.rstrip()
        message.sources = answer.sources
        message.movement = answer.context.movement
        message.notices = answer.get_notices()
        message.action = answer.get_action()
        session.add(message)
        if status == "sent":
            source_ids = {*conversation.source_ids, *(source.id for source in answer.sources)}
            conversation.source_ids = sorted(source_ids)
        await session.execute(update(Message).filter_by(id=question.id).values(status="sent"))
    return message


async def store_failure(question: Message) -> None:
    async with get_admission_semaphore(), open_session() as session:
        await session.execute(
            update(Message).filter_by(id=question.id, status="sending").values(status="failed")
        )
