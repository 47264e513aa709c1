"""The worker's side of a job. Any step may run twice, or after the job has been deleted."""

from contextlib import suppress
from uuid import UUID

import structlog
from sqlalchemy import update

from shamash.account.models import User
from shamash.core.database import open_session
from shamash.core.errors import ApiError
from shamash.core.language import Language
from shamash.core.locks import try_advisory_lock
from shamash.llm.client import ModelClient
from shamash.llm.errors import ModelError
from shamash.recordings.audio import MAX_RECORDING_SECONDS, decode_samples
from shamash.recordings.chunks import encode_wav, remove_silence, split_chunks
from shamash.recordings.errors import NoSpeechError, ProcessingFailedError
from shamash.recordings.files import delete_audio, get_audio_path
from shamash.recordings.models import RecordingJob
from shamash.recordings.summaries import create_summary, extract_key_points

MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


class JobEndedError(Exception):
    """The job was deleted, or another delivery of its task has finished it."""


async def update_job(job_id: UUID, **values: object) -> RecordingJob:
    async with open_session() as session:
        job: RecordingJob | None = await session.scalar(
            update(RecordingJob)
            .where(RecordingJob.id == job_id, RecordingJob.status == "processing")
            .values(**values)
            .returning(RecordingJob)
        )
    if job is None:
        raise JobEndedError
    return job


async def get_owner_language(job: RecordingJob) -> Language:
    async with open_session() as session:
        user = await session.get(User, job.user_id)
    if user is None:
        raise JobEndedError
    return user.language


async def transcribe_job(model: ModelClient, job: RecordingJob) -> str:
    audio_path = get_audio_path(job.user_id, job.id)
    texts = list(job.chunk_transcripts)
    blocks = remove_silence(decode_samples(audio_path, MAX_RECORDING_SECONDS))
    for index, chunk in enumerate(split_chunks(blocks)):
        if index < len(texts):
            continue
        texts.append(await model.transcribe_audio(encode_wav(chunk), extension="wav"))
        await update_job(job.id, chunk_transcripts=texts)

    transcript = "\n\n".join(text for text in texts if text)
    if not transcript:
        raise NoSpeechError
    await update_job(job.id, transcript=transcript, chunk_transcripts=[])
    await delete_audio(audio_path)
    return transcript


async def complete_job(model: ModelClient, job: RecordingJob, language: Language) -> None:
    transcript = job.transcript or await transcribe_job(model, job)
    summary = key_points = None
    if job.mode == "summarize":
        summary = await create_summary(model, transcript, language)
    if job.mode == "keypoints":
        key_points = await extract_key_points(model, transcript, language)
    await update_job(job.id, status="done", summary=summary, key_points=key_points)


async def fail_job(job: RecordingJob, error: ApiError, language: Language) -> None:
    await update_job(job.id, status="failed", error=error.build_body(language))
    await delete_audio(get_audio_path(job.user_id, job.id))
    logger.warning("recording_job_failed", code=error.code)


async def run_attempt(model: ModelClient, job_id: UUID) -> None:
    # Counting before the work ends a job whose audio crashes every worker that decodes it.
    job = await update_job(job_id, attempt_count=RecordingJob.attempt_count + 1)
    language = await get_owner_language(job)
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        await fail_job(job, ProcessingFailedError(), language)
        return
    try:
        await complete_job(model, job, language)
    except ModelError:
        if job.attempt_count < MAX_ATTEMPT_COUNT:
            raise
        await fail_job(job, ProcessingFailedError(), language)
    except ApiError as error:
        await fail_job(job, error, language)


async def process_job(model: ModelClient, job_id: UUID) -> None:
    """Make one attempt, unless one is running. After an exception, the caller must make another."""
    async with try_advisory_lock(job_id) as is_acquired:
        if is_acquired:
            with suppress(JobEndedError):
                await run_attempt(model, job_id)
