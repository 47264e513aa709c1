"""Users' reports on answers, and the editors' view of them."""

import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shamash.account.movement import Movement
from shamash.chat.conversations import load_owned_conversation
from shamash.chat.models import Message, Report
from shamash.chat.schemas import ReportReason, ReportRequest
from shamash.core.database import open_session
from shamash.core.errors import NotFoundError
from shamash.core.schemas import Schema
from shamash.llm.redaction import redact_text

_CONTROL_CHARACTER = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")


class EditorReport(Schema):
    """It names no user, and its texts are redacted."""

    created_at: datetime
    reason: ReportReason
    comment: str
    movement: Movement | None
    question: str
    answer: str
    references: list[str]


async def store_report(
    session: AsyncSession, user_id: UUID, message_id: UUID, request: ReportRequest
) -> None:
    message = await session.get(Message, message_id)
    if message is None or message.role != "assistant":
        raise NotFoundError
    await load_owned_conversation(session, user_id, message.conversation_id)
    await session.merge(
        Report(message_id=message_id, reason=request.reason, comment=request.comment)
    )


async def load_reports(limit: int) -> list[EditorReport]:
    """Return the newest `limit` reports, newest first."""
    question = aliased(Message)
    async with open_session() as session:
        rows = await session.execute(
            select(Report, Message, question.text)
            .join(Message, Report.message_id == Message.id)
            .join(question, Message.question_id == question.id)
            .order_by(Report.created_at.desc())
            .limit(limit)
        )
    return [
        EditorReport(
            created_at=report.created_at,
            reason=report.reason,
            comment=redact_text(report.comment),
            movement=answer.movement,
            question=redact_text(question_text),
            answer=redact_text(answer.text),
            references=[source.reference for source in answer.sources],
        )
        for report, answer, question_text in rows
    ]


def format_report(report: EditorReport) -> str:
    """Return `report` for a terminal, without the control characters that it would execute."""
    fields = {
        "Comment": report.comment,
        "Question": report.question,
        "Answer": report.answer,
        "Sources": "; ".join(report.references),
    }
    lines = [f"{name}: {value}".replace("\n", "\n    ") for name, value in fields.items() if value]
    heading = f"{report.created_at:%Y-%m-%d %H:%M}  {report.reason}  {report.movement}"
    return _CONTROL_CHARACTER.sub("", "\n  ".join([heading, *lines])) + "\n"
