"""Runs the real worker against a loopback model server."""

import asyncio
import os
import signal
import subprocess

import pytest
import uvicorn
from fastapi import FastAPI

from tests.support.processes import (
    PROCESS_TIMEOUT_SECONDS,
    find_free_port,
    start_command,
    wait_until_logged,
)


@pytest.fixture
async def first_request_received(override_settings):
    """Starts a model server that never answers its first request. The event marks its arrival."""
    event = asyncio.Event()
    model_app = FastAPI()

    @model_app.post("/v1/audio/transcriptions")
    async def transcribe_audio():
        if not event.is_set():
            event.set()
            await asyncio.Event().wait()
        return {"text": "Shabbat shalom."}

    port = find_free_port()
    override_settings(MODEL_BASE_URL=f"http://127.0.0.1:{port}/v1")
    server = uvicorn.Server(
        uvicorn.Config(model_app, port=port, log_config=None, timeout_graceful_shutdown=0)
    )
    serving = asyncio.create_task(server.serve())
    yield event
    server.should_exit = True
    await serving


def kill_child_processes(parent_pid):
    for pid in subprocess.check_output(["pgrep", "-P", str(parent_pid)]).split():
        os.kill(int(pid), signal.SIGKILL)


async def test_the_job_of_a_killed_worker_process_is_redelivered(
    create_job, client, first_request_received, tmp_path
):
    job_id = await create_job()
    log_path = tmp_path / "worker.log"

    async with start_command(
        "worker", "--concurrency", "1", "--no-beat", log_path=log_path
    ) as worker:
        await asyncio.wait_for(first_request_received.wait(), PROCESS_TIMEOUT_SECONDS)
        kill_child_processes(worker.pid)
        await wait_until_logged(log_path, "task_succeeded")

    job = (await client.get(f"/recordings/jobs/{job_id}")).json()
    assert (job["status"], job["transcript"]) == ("done", "Shabbat shalom.")
