from collections.abc import AsyncIterable, AsyncIterator
from contextlib import aclosing
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from sqlalchemy import select

from shamash.auth.dependencies import CurrentUser, ModelCaller
from shamash.chat.admission import limit_concurrent_admissions
from shamash.chat.conversations import find_conversations, load_owned_conversation
from shamash.chat.models import Conversation, Message
from shamash.chat.questions import AcceptedQuestion, accept_question
from shamash.chat.reports import store_report
from shamash.chat.responses import OPENAPI_RESPONSE, create_event_response
from shamash.chat.schemas import (
    ChatEvent,
    ChatMessage,
    ChatRequest,
    ConversationMatches,
    ConversationSearch,
    ConversationSummary,
    ConversationUpdate,
    ReportRequest,
)
from shamash.chat.stream import stream_answer
from shamash.core.dependencies import DatabaseSession
from shamash.core.paging import Page, PageQuery, fetch_page
from shamash.library.dependencies import LibraryDependency
from shamash.llm.dependencies import ModelClientDependency, manage_model_client

router = APIRouter(tags=["chat"], lifespan=manage_model_client)


async def provide_question(
    body: ChatRequest, user: ModelCaller, session: DatabaseSession, library: LibraryDependency
) -> AcceptedQuestion:
    """A dependency runs before the response starts, so a refusal gets its HTTP status."""
    return await accept_question(session, library, user, body)


async def provide_events(
    accepted: Annotated[AcceptedQuestion, Depends(provide_question)], model: ModelClientDependency
) -> AsyncIterator[AsyncIterable[ChatEvent]]:
    """A response does not close its generator after a disconnect, but dependencies are exited."""
    async with aclosing(stream_answer(accepted, model)) as events:
        yield events


@router.post(
    "/chat",
    response_class=StreamingResponse,
    response_model=ChatEvent,
    responses={200: OPENAPI_RESPONSE},
    dependencies=[Depends(limit_concurrent_admissions, scope="function")],
)
async def ask_question(
    events: Annotated[AsyncIterable[ChatEvent], Depends(provide_events)],
) -> StreamingResponse:
    """Stream an answer. Repeating `messageId` stores no second question and no second answer."""
    return create_event_response(events)


@router.get("/conversations")
async def list_conversations(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[ConversationSummary]:
    statement = select(Conversation).filter_by(user_id=user.id)
    rows, cursor = await fetch_page(
        session, statement, page, Conversation.updated_at, Conversation.id
    )
    return Page[ConversationSummary].model_validate({"items": rows, "next_cursor": cursor})


@router.post("/conversations/search")
async def search_conversations(
    body: ConversationSearch, user: CurrentUser, session: DatabaseSession
) -> ConversationMatches:
    """Search titles and questions. The query is in the body, out of reach of proxies' logs."""
    matches = await find_conversations(session, user.id, body.query)
    return ConversationMatches.model_validate({"items": matches})


@router.patch("/conversations/{conversation_id}")
async def rename_conversation(
    conversation_id: UUID, body: ConversationUpdate, user: CurrentUser, session: DatabaseSession
) -> ConversationSummary:
    conversation = await load_owned_conversation(session, user.id, conversation_id)
    conversation.title = body.title
    return ConversationSummary.model_validate(conversation)


@router.delete("/conversations/{conversation_id}", status_code=204)
async def delete_conversation(
    conversation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await session.delete(await load_owned_conversation(session, user.id, conversation_id))


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[ChatMessage]:
    await load_owned_conversation(session, user.id, conversation_id)
    statement = select(Message).filter_by(conversation_id=conversation_id)
    rows, cursor = await fetch_page(session, statement, page, Message.created_at, Message.id)
    return Page[ChatMessage].model_validate({"items": rows, "next_cursor": cursor})


@router.put("/messages/{message_id}/report", status_code=204)
async def report_answer(
    message_id: UUID, body: ReportRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    """Report an answer to the editors. A second report replaces the first."""
    await store_report(session, user.id, message_id, body)
