"""Runs the project's command line in child processes."""

import asyncio
import socket
import subprocess
import sys
from contextlib import asynccontextmanager

import httpx2

from shamash.core.paths import SERVER_DIRECTORY

PROCESS_TIMEOUT_SECONDS = 120


def run_command(*arguments, environment=None):
    return subprocess.run(
        [sys.executable, "-m", "shamash", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )


@asynccontextmanager
async def start_command(*arguments, log_path):
    """Run a command until the block ends, with all its output in `log_path`."""
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "shamash", *arguments),
            cwd=SERVER_DIRECTORY,
            stdout=log_file,
            stderr=log_file,
        )
    try:
        yield process
    finally:
        process.terminate()
        await asyncio.wait_for(process.wait(), PROCESS_TIMEOUT_SECONDS)


async def wait_until_logged(log_path, text):
    try:
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            while text not in log_path.read_text():  # noqa: ASYNC110
                await asyncio.sleep(0.1)
    except TimeoutError:
        raise AssertionError(f"{text!r} is not in the log:\n{log_path.read_text()}") from None


async def wait_until_healthy(client):
    async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
        while True:
            try:
                return await client.get("/health")
            except httpx2.ConnectError:
                await asyncio.sleep(0.1)


def find_free_port():
    with socket.socket() as temporary_socket:
        temporary_socket.bind(("127.0.0.1", 0))
        return temporary_socket.getsockname()[1]
