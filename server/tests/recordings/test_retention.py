from datetime import timedelta

import time_machine
from sqlalchemy import func, select

from shamash.core.clock import get_current_time
from shamash.recordings.models import RecordingJob
from shamash.recordings.tasks import delete_expired_jobs
from tests.support.audio import encode_tone


async def count_jobs(session):
    return await session.scalar(select(func.count(RecordingJob.id)))


async def purge_after(hours):
    with time_machine.travel(get_current_time() + timedelta(hours=hours)):
        await delete_expired_jobs()


async def test_audio_is_deleted_once_transcribed(create_job, run_job, model, list_files):
    model.queue_transcript("Shabbat shalom.")

    await run_job(await create_job())

    assert list_files() == []


async def test_the_audio_of_a_failed_job_is_deleted(create_job, run_job, list_files):
    await run_job(await create_job(encode_tone(amplitude=0)))

    assert list_files() == []


async def test_deleting_a_job_deletes_its_row_and_audio(create_job, client, session, list_files):
    await client.delete(f"/recordings/jobs/{await create_job()}")

    assert (await count_jobs(session), list_files()) == (0, [])


async def test_a_job_is_kept_for_23_hours(create_job, session, list_files):
    await create_job()

    await purge_after(hours=23)

    assert (await count_jobs(session), len(list_files())) == (1, 1)


async def test_a_job_and_its_audio_are_purged_at_24_hours(create_job, session, list_files):
    await create_job()

    await purge_after(hours=24)

    assert (await count_jobs(session), list_files()) == (0, [])


async def test_the_export_holds_an_undelivered_result(create_job, run_job, model, client):
    model.queue_transcript("Shabbat shalom.")
    await run_job(await create_job())

    [job] = (await client.get("/export")).json()["records"]["recordingJobs"]

    assert job["transcript"] == "Shabbat shalom."


async def test_account_deletion_deletes_jobs_and_audio(create_job, client, session, list_files):
    await create_job()

    await client.delete("/account")

    assert (await count_jobs(session), list_files()) == (0, [])
