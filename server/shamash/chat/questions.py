"""Stores a question and gathers the context of its answer, before the stream starts."""

import asyncio
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shamash.account.models import User
from shamash.chat.intents import is_emergency
from shamash.chat.models import Conversation, Message
from shamash.chat.prompt import AnswerContext
from shamash.chat.schemas import MAX_TITLE_LENGTH, AnswerNotice, ChatRequest
from shamash.core.clock import get_current_time
from shamash.core.errors import NotFoundError
from shamash.library.service import Library
from shamash.llm.prompt import Exchange
from shamash.memory.service import load_prompt_facts

HISTORY_EXCHANGE_COUNT = 5

AnswerMessage = aliased(Message)


@dataclass(frozen=True)
class AcceptedQuestion:
    conversation: Conversation
    question: Message
    context: AnswerContext
    is_memory_enabled: bool
    # Set when the request repeats a question whose answer is complete.
    stored_answer: Message | None


def create_title(question: str) -> str:
    title = " ".join(question.split())
    if len(title) <= MAX_TITLE_LENGTH:
        return title
    return title[: MAX_TITLE_LENGTH - 1].rsplit(" ", 1)[0] + "…"


async def upsert_conversation(
    session: AsyncSession, user: User, request: ChatRequest
) -> Conversation:
    now = get_current_time()
    conversation: Conversation | None = await session.scalar(
        insert(Conversation)
        .values(
            id=request.conversation_id,
            user_id=user.id,
            title=create_title(request.text),
            created_at=now,
            updated_at=now,
        )
        .on_conflict_do_update(
            index_elements=[Conversation.id],
            set_={"updated_at": now},
            where=Conversation.user_id == user.id,
        )
        .returning(Conversation)
    )
    if conversation is None:
        raise NotFoundError
    return conversation


async def upsert_question(session: AsyncSession, request: ChatRequest) -> Message:
    """Insert the question, or return the one that an earlier attempt stored under its id."""
    question: Message | None = await session.scalar(
        insert(Message)
        .values(
            id=request.message_id,
            conversation_id=request.conversation_id,
            role="user",
            status="sending",
            text=request.text,
            notices=[AnswerNotice.EMERGENCY] if is_emergency(request.text) else [],
        )
        .on_conflict_do_update(
            index_elements=[Message.id],
            set_={"role": "user"},
            where=(Message.conversation_id == request.conversation_id) & (Message.role == "user"),
        )
        .returning(Message)
    )
    if question is None:
        raise NotFoundError
    return question


async def load_history(session: AsyncSession, question: Message) -> list[Exchange]:
    """Return the last answered questions before `question`, oldest first."""
    rows = await session.execute(
        select(Message.text, AnswerMessage.text)
        .join(AnswerMessage, AnswerMessage.question_id == Message.id)
        .where(
            Message.conversation_id == question.conversation_id,
            Message.created_at < question.created_at,
        )
        .order_by(Message.created_at.desc())
        .limit(HISTORY_EXCHANGE_COUNT)
    )
    return [Exchange(*row) for row in reversed(rows.all())]


async def load_complete_answer(session: AsyncSession, question: Message) -> Message | None:
    if question.status != "sent":
        return None
    return await session.scalar(select(Message).filter_by(question_id=question.id, status="sent"))


async def accept_question(
    session: AsyncSession, library: Library, user: User, request: ChatRequest
) -> AcceptedQuestion:
    conversation = await upsert_conversation(session, user, request)
    question = await upsert_question(session, request)
    is_new_conversation = conversation.created_at == conversation.updated_at
    history = [] if is_new_conversation else await load_history(session, question)

    # Retrieval runs in a thread while this coroutine waits for the database.
    previous_questions = [exchange.question for exchange in history]
    retrieval = asyncio.get_running_loop().run_in_executor(
        None, library.retrieve_sources, question.text, user.language, previous_questions
    )
    stored_answer = await load_complete_answer(session, question)
    memory_facts = await load_prompt_facts(session, user)
    await session.commit()
    sources = await retrieval

    context = AnswerContext(
        question.text, user.language, user.movement, sources, memory_facts, history
    )
    return AcceptedQuestion(conversation, question, context, user.memory_enabled, stored_answer)
