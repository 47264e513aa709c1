from uuid import UUID

from shamash.core.locks import try_advisory_lock
from shamash.core.redis import get_redis
from shamash.recordings.tasks import enqueue_unfinished_jobs


async def test_a_job_whose_task_redis_lost_is_queued_again(create_job):
    await create_job()
    await get_redis().flushdb()

    await enqueue_unfinished_jobs()

    assert await get_redis().llen("celery") == 1


async def test_a_finished_job_is_not_queued_again(create_job, run_job, model):
    model.queue_transcript("Shabbat shalom.")
    await run_job(await create_job())
    await get_redis().flushdb()

    await enqueue_unfinished_jobs()

    assert await get_redis().llen("celery") == 0


async def test_a_duplicate_task_leaves_a_running_job_alone(create_job, run_job, model):
    job_id = await create_job()

    async with try_advisory_lock(UUID(job_id)):
        job = await run_job(job_id)

    assert (job["status"], model.requests) == ("processing", [])
