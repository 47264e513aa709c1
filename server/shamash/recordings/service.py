"""The API's side of a job: submission, look-up and deletion."""

from contextlib import suppress
from uuid import UUID

import aiofiles.os
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.core.celery import enqueue_task
from shamash.core.errors import NotFoundError, ServiceUnavailableError
from shamash.recordings.errors import TooManyJobsError
from shamash.recordings.files import delete_audio, get_audio_path
from shamash.recordings.models import RecordingJob
from shamash.recordings.schemas import AudioSubmission, TranscriptSubmission
from shamash.recordings.tasks import process_recording_job
from shamash.recordings.upload import Upload

MAX_ACTIVE_JOB_COUNT = 10


async def find_job(session: AsyncSession, user_id: UUID, job_id: UUID) -> RecordingJob | None:
    """Return None for an unused id, and raise NotFoundError for another user's."""
    job = await session.get(RecordingJob, job_id)
    if job is not None and job.user_id != user_id:
        raise NotFoundError
    return job


async def get_job(session: AsyncSession, user_id: UUID, job_id: UUID) -> RecordingJob:
    job = await find_job(session, user_id, job_id)
    if job is None:
        raise NotFoundError
    return job


async def add_job(session: AsyncSession, job: RecordingJob) -> RecordingJob:
    active_count = await session.scalar(
        select(func.count()).where(
            RecordingJob.user_id == job.user_id, RecordingJob.status == "processing"
        )
    )
    if (active_count or 0) >= MAX_ACTIVE_JOB_COUNT:
        raise TooManyJobsError
    session.add(job)
    await session.flush()
    return job


async def submit_transcript(
    session: AsyncSession, user_id: UUID, submission: TranscriptSubmission
) -> RecordingJob:
    return await find_job(session, user_id, submission.job_id) or await add_job(
        session,
        RecordingJob(
            id=submission.job_id,
            user_id=user_id,
            mode=submission.mode,
            transcript=submission.transcript,
        ),
    )


async def submit_audio(session: AsyncSession, user_id: UUID, upload: Upload) -> RecordingJob:
    submission = AudioSubmission.model_validate(upload.fields)
    job = await find_job(session, user_id, submission.job_id)
    if job is None:
        job = await add_job(
            session, RecordingJob(id=submission.job_id, user_id=user_id, mode=submission.mode)
        )
        await aiofiles.os.replace(upload.audio_path, get_audio_path(user_id, job.id))
    return job


async def start_job(session: AsyncSession, job: RecordingJob) -> None:
    """Queue the job unless a worker has it. Without Redis, `requeue_recording_jobs` does later."""
    await session.commit()
    if job.attempt_count == 0:
        with suppress(ServiceUnavailableError):
            await enqueue_task(process_recording_job, str(job.id))


async def delete_job(session: AsyncSession, job: RecordingJob) -> None:
    await session.delete(job)
    await delete_audio(get_audio_path(job.user_id, job.id))
