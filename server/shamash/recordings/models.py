from sqlalchemy import Enum
from sqlalchemy.orm import Mapped, mapped_column

from shamash.core.columns import EncryptedJson, EncryptedText
from shamash.core.errors import ErrorBody
from shamash.core.models import Base, OwnerId, Timestamp, UuidPrimaryKey
from shamash.recordings.schemas import JobStatus, ProcessingMode


class RecordingJob(Base):
    """One request to process a recording. Its audio is a file; see `files.get_audio_path`."""

    __tablename__ = "recording_jobs"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    mode: Mapped[ProcessingMode] = mapped_column(
        Enum("transcribe", "summarize", "keypoints", name="processing_mode")
    )
    status: Mapped[JobStatus] = mapped_column(
        Enum("processing", "done", "failed", name="recording_job_status"), default="processing"
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    # One entry per finished audio chunk, so that another attempt continues after the last one.
    chunk_transcripts: Mapped[list[str]] = mapped_column(EncryptedJson(list[str]), default=list)
    transcript: Mapped[str | None] = mapped_column(EncryptedText)
    summary: Mapped[str | None] = mapped_column(EncryptedText)
    key_points: Mapped[list[str] | None] = mapped_column(EncryptedJson(list[str]))
    error: Mapped[ErrorBody | None] = mapped_column(EncryptedJson(ErrorBody))
    created_at: Mapped[Timestamp]
