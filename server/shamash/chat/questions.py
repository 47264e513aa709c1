"""Stores a question and gathers the context of its answer, before the stream starts."""

import asyncio
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.chat.emergencies import is_emergency
from shamash.chat.models import Conversation, Message
from shamash.chat.prompt import AnswerContext
from shamash.chat.schemas import MAX_TITLE_LENGTH, AnswerNotice, ChatRequest
from shamash.chat.statements import SELECT_HISTORY, UPSERT_QUESTION
from shamash.core.clock import get_current_time
from shamash.core.errors import NotFoundError
from shamash.library.service import Library
from shamash.llm.prompt import Exchange
from shamash.memory.service import load_prompt_facts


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


async def store_question(
    session: AsyncSession, user: User, request: ChatRequest
) -> tuple[Conversation, Message]:
    """Insert the question, or return the one that an earlier attempt stored under its id."""
    parameters = {
        "user": user.id,
        "conversation": request.conversation_id,
        "conversation_title": create_title(request.text),
        "question": request.message_id,
        "question_text": request.text,
        "question_notices": [AnswerNotice.EMERGENCY] if is_emergency(request.text) else [],
        "now": get_current_time(),
    }
    row = (await session.execute(UPSERT_QUESTION, parameters)).one_or_none()
    if row is None:
        raise NotFoundError
    conversation, question = row
    return conversation, question


async def load_history(session: AsyncSession, question: Message) -> list[Exchange]:
    """Return the last answered questions before `question`, oldest first."""
    rows = await session.execute(
        SELECT_HISTORY, {"conversation": question.conversation_id, "before": question.created_at}
    )
    return [Exchange(*row) for row in reversed(rows.all())]


async def load_complete_answer(session: AsyncSession, question: Message) -> Message | None:
    if question.status != "sent":
        return None
    return await session.scalar(select(Message).filter_by(question_id=question.id, status="sent"))


async def accept_question(
    session: AsyncSession, library: Library, user: User, request: ChatRequest
) -> AcceptedQuestion:
    conversation, question = await store_question(session, user, request)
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
