"""Sends markers to every route of a real API process and worker, then searches for them."""

import asyncio
from contextlib import closing
from uuid import uuid4

import httpx2
import pytest

from shamash.core.redis import get_redis
from shamash.core.settings import get_settings
from tests.support.processes import (
    PROCESS_TIMEOUT_SECONDS,
    find_free_port,
    start_command,
    wait_until_healthy,
    wait_until_logged,
)
from tests.support.records import dump_database
from tests.support.routes import PROTECTED_OPERATIONS
from tests.support.smtp import extract_code

ACCOUNT_ADDRESS = "account-marker@example.com"
TYPED_ADDRESS = "typed-marker@example.com"
PHONE_NUMBER = "212-555-0147"
CONTENT_WORD = "quincemarker"
TYPED_TEXT = f"{CONTENT_WORD} {TYPED_ADDRESS} {PHONE_NUMBER}"
# From a documentation range. It appears only in a header.
CLIENT_ADDRESS = "198.51.100.77"
DEVICE_NAME = "device-marker"


@pytest.fixture
async def model_requests(override_settings):
    """The raw requests that a loopback model server receives. It refuses all of them."""
    requests = []

    async def record_request(reader, writer):
        with closing(writer):
            head = await reader.readuntil(b"\r\n\r\n")
            length = head.lower().partition(b"content-length:")[2].split()[0]
            requests.append((head + await reader.readexactly(int(length))).decode(errors="replace"))
            writer.write(
                b"HTTP/1.1 400 Bad Request\r\nContent-Length: 0\r\nConnection: close\r\n\r\n"
            )

    async with await asyncio.start_server(record_request, "127.0.0.1", 0) as server:
        override_settings(
            MODEL_BASE_URL=f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}/v1"
        )
        yield requests


async def use_every_route(client, mailbox):
    """Act as one user, and return the user's id and credentials."""
    tokens = (await client.post("/auth/anonymous", json={"movement": "reconstructionist"})).json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    await client.post("/auth/email/start", json={"email": ACCOUNT_ADDRESS})
    verification = {"email": ACCOUNT_ADDRESS, "code": extract_code(mailbox[0])}
    (await client.post("/auth/email/verify", json=verification)).raise_for_status()
    await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})
    await client.get(f"/{CONTENT_WORD}", params={"q": TYPED_TEXT})
    await client.patch("/profile", json={"movement": TYPED_TEXT})
    for operation in PROTECTED_OPERATIONS:
        if operation.method != "DELETE":
            await operation.send(client, operation.build_valid_input(uuid4(), TYPED_TEXT))
    return tokens["userId"], [tokens["accessToken"], tokens["refreshToken"]]


async def dump_redis():
    redis = get_redis()
    contents = []
    for key in await redis.keys():
        is_queue = await redis.type(key) == b"list"
        contents += [key, await redis.lrange(key, 0, -1) if is_queue else await redis.dump(key)]
    return str(contents)


def dump_files():
    paths = [path for path in get_settings().data_directory.rglob("*") if path.is_file()]
    return str([(path, path.read_bytes()) for path in paths])


def find_markers(text, markers):
    return [marker for marker in markers if marker.lower() in text.lower()]


async def test_no_marker_reaches_storage_the_logs_or_the_model(
    database, mailbox, model_requests, override_settings, tmp_path
):
    override_settings(TRUSTED_PROXIES="127.0.0.1", DATA_DIRECTORY=tmp_path / "data")
    port, log_path = find_free_port(), tmp_path / "server.log"
    client = httpx2.AsyncClient(
        base_url=f"http://127.0.0.1:{port}",
        headers={"X-Forwarded-For": CLIENT_ADDRESS, "User-Agent": DEVICE_NAME},
        timeout=PROCESS_TIMEOUT_SECONDS,
        trust_env=False,
    )
    async with (
        start_command("serve", "--port", str(port), log_path=log_path),
        start_command("worker", "--concurrency", "1", log_path=log_path),
    ):
        await wait_until_logged(log_path, "worker_ready")
        async with client:
            await wait_until_healthy(client)
            user_id, credentials = await use_every_route(client, mailbox)

    identifiers = [
        ACCOUNT_ADDRESS,
        TYPED_ADDRESS,
        PHONE_NUMBER,
        CLIENT_ADDRESS,
        DEVICE_NAME,
        *credentials,
    ]
    markers = [*identifiers, CONTENT_WORD, "reconstructionist"]
    log = log_path.read_text()
    assert '"route": "/auth/email/verify"' in log
    assert CONTENT_WORD in str(model_requests)
    assert find_markers(log, [*markers, user_id, "127.0.0.1"]) == []
    assert find_markers(await dump_database(), markers) == []
    assert find_markers(await dump_redis(), markers) == []
    assert find_markers(dump_files(), markers) == []
    assert find_markers(str(model_requests), [*identifiers, user_id]) == []
