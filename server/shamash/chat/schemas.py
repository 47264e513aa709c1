from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints
from typing_extensions import TypeAliasType

from shamash.account.movement import Movement
from shamash.core.errors import ErrorBody
from shamash.core.schemas import RequestSchema, Schema
from shamash.library.sources import SourceKind

MAX_QUESTION_LENGTH = 4000
MAX_TITLE_LENGTH = 80

MessageRole = Literal["user", "assistant"]
# A question is "sent" once it has an answer. An answer is "stopped" when the app disconnected.
MessageStatus = Literal["sending", "sent", "failed", "stopped"]
ReportReason = Literal["incorrect", "wrong_source", "wrong_movement", "harmful", "other"]


class AnswerAction(StrEnum):
    """A feature of the app that the answer leads to."""

    TIMES = "times"
    SCANNER = "scanner"
    RECIPE = "recipe"


class AnswerNotice(StrEnum):
    """A fixed text that the app shows with the message."""

    EMERGENCY = "emergency"
    VIEWS_DIFFER = "views_differ"
    NO_SOURCE = "no_source"
    UNVERIFIED_REFERENCE = "unverified_reference"
    CONSULT_RABBI = "consult_rabbi"


class MessageSource(Schema):
    id: str
    kind: SourceKind
    reference: str
    title: str
    subtitle: str
    url: str | None


class ChatMessage(Schema):
    id: UUID
    conversation_id: UUID
    question_id: UUID | None = Field(description="For an answer, the question that it answers.")
    role: MessageRole
    status: MessageStatus
    text: str = Field(description="An answer is Markdown in which [n] cites sources[n - 1].")
    sources: list[MessageSource]
    movement: Movement | None
    notices: list[AnswerNotice]
    action: AnswerAction | None
    created_at: datetime


class ConversationSummary(Schema):
    id: UUID
    title: str
    source_count: int
    created_at: datetime
    updated_at: datetime


class ConversationMatches(Schema):
    items: list[ConversationSummary]


class ConversationSearch(RequestSchema):
    query: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]


class ConversationUpdate(RequestSchema):
    title: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
    ]


class ReportRequest(RequestSchema):
    reason: ReportReason
    comment: Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)] = ""


class ChatRequest(RequestSchema):
    conversation_id: UUID = Field(description="Client-generated. A new id starts a conversation.")
    message_id: UUID = Field(description="Client-generated. A retry repeats it.")
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]


class SourcesEvent(Schema):
    """The first event, sent before the model is called."""

    type: Literal["sources"] = "sources"
    conversation: ConversationSummary
    question: ChatMessage
    movement: Movement
    consulted_sources: list[MessageSource]


class TextEvent(Schema):
    type: Literal["text"] = "text"
    text: str
    new_sources: list[MessageSource] = Field(description="Sources first cited in this text.")


class AnswerEvent(Schema):
    """The last event of a successful stream."""

    type: Literal["message"] = "message"
    message: ChatMessage


class FailureEvent(Schema):
    """The last event of a failed stream. Text that was already sent is not stored."""

    type: Literal["error"] = "error"
    error: ErrorBody


ChatEvent = TypeAliasType("ChatEvent", SourcesEvent | TextEvent | AnswerEvent | FailureEvent)
