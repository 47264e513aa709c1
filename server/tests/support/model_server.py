"""A loopback model server for the real worker, and access to the worker's processes."""

import asyncio
import subprocess
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI, Request

from tests.support.processes import find_free_port


@asynccontextmanager
async def serve_transcriptions(create_transcript):
    """Yields the base URL. `create_transcript` is a coroutine function of the request's body."""
    app = FastAPI()

    @app.post("/v1/audio/transcriptions")
    async def transcribe_audio(request: Request):
        return {"text": await create_transcript(await request.body())}

    port = find_free_port()
    config = uvicorn.Config(app, port=port, log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve())
    try:
        yield f"http://127.0.0.1:{port}/v1"
    finally:
        server.should_exit = True
        await serving


def list_child_pids(parent_pid):
    return [int(pid) for pid in subprocess.check_output(["pgrep", "-P", str(parent_pid)]).split()]
