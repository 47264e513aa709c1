"""The events of `POST /chat`. No database connection is held while the model writes."""

from collections.abc import AsyncGenerator, Awaitable
from contextlib import aclosing

import anyio
import structlog

from shamash.chat.answer import Answer
from shamash.chat.batching import batch_chunks
from shamash.chat.outcomes import store_answer, store_failure
from shamash.chat.questions import AcceptedQuestion
from shamash.chat.schemas import (
    AnswerEvent,
    AnswerNotice,
    ChatEvent,
    ChatMessage,
    FailureEvent,
    SourcesEvent,
    TextEvent,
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
        yield build_sources_event(accepted)
        yield AnswerEvent(message=ChatMessage.model_validate(accepted.stored_answer))
        return

    question = accepted.question
    answer = Answer(accepted.context)
    try:
        yield build_sources_event(accepted)
        sent_source_count = 0
        async with aclosing(answer.generate_text(model)) as chunks:
            async for text in batch_chunks(chunks):
                new_sources = answer.sources[sent_source_count:]
                sent_source_count += len(new_sources)
                yield TextEvent(text=text, new_sources=new_sources)
        with anyio.CancelScope(shield=True):
            message = await store_answer(question, answer, "sent")
    except Exception as exception:
        error = convert_exception(exception)
        logger.warning("answer_failed", code=error.code, cause=error.detail, exc_info=exception)
        await run_shielded(store_failure(question))
        yield FailureEvent(error=error.build_body(accepted.context.language))
        return
    except (anyio.get_cancelled_exc_class(), GeneratorExit):
        await run_shielded(
            store_answer(question, answer, "stopped") if answer.text else store_failure(question)
        )
        raise

    try:
        yield AnswerEvent(message=ChatMessage.model_validate(message))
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
