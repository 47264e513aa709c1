"""Runs the real worker against a loopback model server."""

import asyncio
import os
import signal

import pytest

from tests.support.model_server import list_child_pids, serve_transcriptions
from tests.support.processes import PROCESS_TIMEOUT_SECONDS, start_command, wait_until_logged


@pytest.fixture
async def first_request_received(override_settings):
    """Starts a model server that never answers its first request. The event marks its arrival."""
    event = asyncio.Event()

    async def create_transcript(body):
        if not event.is_set():
            event.set()
            await asyncio.Event().wait()
        return "Shabbat shalom."

    async with serve_transcriptions(create_transcript) as base_url:
        override_settings(MODEL_BASE_URL=base_url)
        yield event


async def test_the_job_of_a_killed_worker_process_is_redelivered(
    create_job, client, first_request_received, tmp_path
):
    job_id = await create_job()
    log_path = tmp_path / "worker.log"

    async with start_command(
        "worker", "--concurrency", "1", "--no-beat", log_path=log_path
    ) as worker:
        await asyncio.wait_for(first_request_received.wait(), PROCESS_TIMEOUT_SECONDS)
        [child_pid] = list_child_pids(worker.pid)
        os.kill(child_pid, signal.SIGKILL)
        await wait_until_logged(log_path, "task_succeeded")

    job = (await client.get(f"/recordings/jobs/{job_id}")).json()
    assert (job["status"], job["transcript"]) == ("done", "Shabbat shalom.")
