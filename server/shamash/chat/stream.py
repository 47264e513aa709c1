"""The events of `POST /chat`. No database connection is held while the model writes."""

from collections.abc import AsyncGenerator, Awaitable
from contextlib import aclosing

import anyio
import structlog

from shamash.chat.answer import Answer
from shamash.chat.batching import batch_text_events
from shamash.chat.outcomes import store_answer, store_failure
from shamash.chat.questions import AcceptedQuestion
from shamash.chat.schemas import (
    AnswerEvent,
    AnswerNotice,
    ChatEvent,
    ChatMessage,
    FailureEvent,
    SourcesEvent,
)
from shamash.core.celery import enqueue_task
from shamash.core.error_handlers import convert_exception
from shamash.llm.client import ModelClient
from shamash.memory.tasks import extract_memory_facts

logger = structlog.get_logger()


def build_sources_event(accepted: AcceptedQuestion) -> SourcesEvent:
    return SourcesEvent.model_validate(
        {
            "conversation": accepted.conversation,
            "question": accepted.question,
            "movement": accepted.context.movement,
            "consulted_sources": accepted.context.sources,
        }
    )


async def stream_answer(
    accepted: AcceptedQuestion, model: ModelClient
) -> AsyncGenerator[ChatEvent, None]:
    """Yield the sources, the text, and then the stored message or an error.

    A disconnect cancels or closes this generator, which closes the model request.
    """
    if accepted.stored_answer:
        yield ChatEvent(build_sources_event(accepted))
        yield ChatEvent(AnswerEvent(message=ChatMessage.model_validate(accepted.stored_answer)))
        return

    question = accepted.question
    answer = Answer(accepted.context)
    try:
        yield ChatEvent(build_sources_event(accepted))
        async with aclosing(answer.generate_text(model)) as text_events:
            async for text_event in batch_text_events(text_events):
                yield ChatEvent(text_event)
        with anyio.CancelScope(shield=True):
            message = await store_answer(question, answer, "sent")
    except Exception as exception:
        error = convert_exception(exception)
        logger.warning("answer_failed", code=error.code, cause=error.detail, exc_info=exception)
        await run_shielded(store_failure(question))
        yield ChatEvent(FailureEvent(error=error.build_body(accepted.context.language)))
        return
    except (anyio.get_cancelled_exc_class(), GeneratorExit):
        await run_shielded(
            store_answer(question, answer, "stopped") if answer.text else store_failure(question)
        )
        raise

    try:
        yield ChatEvent(AnswerEvent(message=ChatMessage.model_validate(message)))
    finally:
        # Extraction starts after the answer, so that the two never compete for the model.
        is_emergency = AnswerNotice.EMERGENCY in [*question.notices, *message.notices]
        if accepted.is_memory_enabled and not is_emergency:
            await run_shielded(enqueue_task(extract_memory_facts, str(question.id)))


async def run_shielded(operation: Awaitable[object]) -> None:
    """Finish `operation` despite a disconnect. A failure is logged, as no client can act on it."""
    with anyio.CancelScope(shield=True):
        try:
            await operation
        except Exception as exception:
            logger.warning("answer_cleanup_failed", exc_info=exception)
