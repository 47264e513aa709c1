from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from shamash.core.celery import celery_app, enqueue_task
from shamash.core.clock import get_current_time
from shamash.core.database import open_session
from shamash.core.runtime import run_async
from shamash.core.settings import get_settings
from shamash.llm.dependencies import create_model_client
from shamash.recordings.files import delete_audio_older_than
from shamash.recordings.models import RecordingJob
from shamash.recordings.processing import process_job

RETENTION = timedelta(hours=24)
PURGE_INTERVAL = timedelta(minutes=10)
REQUEUE_INTERVAL_SECONDS = 30


# A job limits its own attempts. The task's larger limit outlasts a database outage.
@celery_app.task(  # type: ignore[untyped-decorator]
    autoretry_for=(Exception,), max_retries=20, retry_backoff=3, retry_jitter=False
)
def process_recording_job(job_id: str) -> None:
    async def process_with_new_client() -> None:
        async with create_model_client(get_settings()) as model:
            await process_job(model, UUID(job_id))

    run_async(process_with_new_client())


async def enqueue_unfinished_jobs() -> None:
    """Recover the jobs whose task Redis lost or a killed worker held. Duplicates do nothing."""
    async with open_session() as session:
        job_ids = await session.scalars(
            select(RecordingJob.id).filter_by(status="processing").order_by(RecordingJob.created_at)
        )
    for job_id in job_ids:
        await enqueue_task(process_recording_job, str(job_id))


@celery_app.task  # type: ignore[untyped-decorator]
def requeue_recording_jobs() -> None:
    run_async(enqueue_unfinished_jobs())


async def delete_expired_jobs() -> None:
    """Delete the jobs and the audio that would be older than RETENTION at the next purge."""
    cutoff = get_current_time() - RETENTION + PURGE_INTERVAL
    delete_audio_older_than(cutoff)
    async with open_session() as session:
        await session.execute(delete(RecordingJob).where(RecordingJob.created_at < cutoff))


@celery_app.task  # type: ignore[untyped-decorator]
def purge_recording_jobs() -> None:
    run_async(delete_expired_jobs())


celery_app.add_periodic_task(PURGE_INTERVAL, purge_recording_jobs.s())
# The expiry skips this task while the queue is long, so that it does not lengthen the queue.
celery_app.add_periodic_task(
    REQUEUE_INTERVAL_SECONDS, requeue_recording_jobs.s(), expires=REQUEUE_INTERVAL_SECONDS
)
