from uuid import UUID

from sqlalchemy import Enum, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shamash.account.movement import Movement
from shamash.chat.schemas import (
    AnswerAction,
    AnswerNotice,
    MessageRole,
    MessageSource,
    MessageStatus,
    ReportReason,
)
from shamash.core.columns import EncryptedJson, EncryptedText
from shamash.core.models import Base, OwnerId, Timestamp, UuidPrimaryKey


class Conversation(Base):
    __tablename__ = "conversations"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    title: Mapped[str] = mapped_column(EncryptedText)
    # The distinct sources that its complete answers cite.
    source_ids: Mapped[list[str]] = mapped_column(EncryptedJson(list[str]), default=list)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]

    @property
    def source_count(self) -> int:
        return len(self.source_ids)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "conversation_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    question_id: Mapped[UUID | None] = mapped_column(unique=True)
    role: Mapped[MessageRole] = mapped_column(Enum("user", "assistant", name="message_role"))
    status: Mapped[MessageStatus] = mapped_column(
        Enum("sending", "sent", "failed", "stopped", name="message_status")
    )
    text: Mapped[str] = mapped_column(EncryptedText)
    sources: Mapped[list[MessageSource]] = mapped_column(
        EncryptedJson(list[MessageSource]), default=list
    )
    movement: Mapped[Movement | None] = mapped_column(EncryptedJson(Movement))
    notices: Mapped[list[AnswerNotice]] = mapped_column(
        EncryptedJson(list[AnswerNotice]), default=list
    )
    action: Mapped[AnswerAction | None] = mapped_column(EncryptedJson(AnswerAction))
    created_at: Mapped[Timestamp]


class Report(Base):
    """A user's report on an answer. Deleting the conversation deletes the report."""

    __tablename__ = "reports"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    reason: Mapped[ReportReason] = mapped_column(EncryptedJson(ReportReason))
    comment: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[Timestamp]
