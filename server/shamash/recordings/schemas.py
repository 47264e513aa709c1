from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from shamash.core.errors import ErrorBody
from shamash.core.schemas import RequestSchema, Schema

# Thirty minutes of fast speech are about 35,000 characters.
MAX_TRANSCRIPT_LENGTH = 200_000

ProcessingMode = Literal["transcribe", "summarize", "keypoints"]
JobStatus = Literal["processing", "done", "failed"]


class AudioSubmission(RequestSchema):
    """The text fields of an upload."""

    job_id: UUID
    mode: ProcessingMode


class TranscriptSubmission(RequestSchema):
    """A request for a recording that the phone already has the transcript of."""

    job_id: UUID
    mode: Literal["summarize", "keypoints"]
    transcript: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TRANSCRIPT_LENGTH),
    ]


class RecordingJobState(Schema):
    """A failed job has an `error`, and a `transcript` when only the later step failed."""

    id: UUID
    mode: ProcessingMode
    status: JobStatus
    transcript: str | None
    summary: str | None
    key_points: list[str] | None
    error: ErrorBody | None


class DictationResult(Schema):
    transcript: str
