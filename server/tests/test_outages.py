import os
from contextlib import asynccontextmanager

import pytest
import time_machine

from shamash.auth.tasks import purge_email_codes
from shamash.core.celery import enqueue_task
from shamash.core.errors import ServiceUnavailableError
from shamash.core.redis import get_redis
from shamash.core.runtime import close_connections
from tests.support.processes import start_command, wait_until_logged
from tests.support.tcp_proxy import TcpProxy


@asynccontextmanager
async def route_through_proxy(variable, default_port, override_settings):
    proxy = TcpProxy(os.environ[variable], default_port)
    await proxy.start()
    override_settings(**{variable: proxy.url})
    await close_connections()
    yield proxy
    await close_connections()
    proxy.stop()


@pytest.fixture
async def postgres(client, override_settings):
    async with route_through_proxy("DATABASE_URL", 5432, override_settings) as proxy:
        await client.get("/ready")
        yield proxy


@pytest.fixture
async def redis(client, override_settings):
    async with route_through_proxy("REDIS_URL", 6379, override_settings) as proxy:
        await client.get("/ready")
        yield proxy


@pytest.mark.parametrize("url", ["/profile", "/export", "/ready"])
async def test_without_postgres_a_request_gets_503(url, postgres, client):
    postgres.stop()

    response = await client.get(url)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_without_postgres_a_refresh_token_is_not_rejected(postgres, client, tokens):
    postgres.stop()

    response = await client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})

    assert response.status_code == 503


async def test_without_postgres_the_process_is_still_healthy(postgres, client):
    postgres.stop()

    assert (await client.get("/health")).status_code == 200


async def test_the_first_request_after_a_postgres_restart_succeeds(postgres, client):
    postgres.stop()
    await postgres.start()

    assert (await client.get("/profile")).status_code == 200


async def test_the_server_recovers_from_a_postgres_outage(postgres, client):
    postgres.stop()
    for _ in range(20):
        await client.get("/profile")
    await postgres.start()

    assert (await client.get("/profile")).status_code == 200


async def test_without_redis_readiness_is_degraded(redis, client):
    redis.stop()

    assert (await client.get("/ready")).json() == {"status": "degraded"}


async def test_without_redis_each_process_enforces_the_limit(redis, client, override_settings):
    override_settings(SIGN_UPS_PER_HOUR=2)
    redis.stop()

    with time_machine.travel("2031-01-01T12:00:00Z"):
        statuses = [(await client.post("/auth/anonymous")).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


async def test_without_redis_no_code_is_sent(redis, client, mailbox):
    redis.stop()

    response = await client.post("/auth/email/start", json={"email": "dina@example.com"})

    assert (response.status_code, mailbox) == (503, [])


async def test_the_first_request_after_a_redis_restart_succeeds(redis, client, mailbox):
    redis.stop()
    await redis.start()

    response = await client.post("/auth/email/start", json={"email": "dina@example.com"})

    assert response.status_code == 204


async def test_a_task_is_refused_during_a_redis_outage_and_queued_after_it(redis):
    await enqueue_task(purge_email_codes)
    redis.stop()
    with pytest.raises(ServiceUnavailableError):
        await enqueue_task(purge_email_codes)
    await redis.start()

    await enqueue_task(purge_email_codes)

    assert await get_redis().llen("celery") == 2


async def test_the_first_task_after_a_redis_restart_is_queued(redis):
    await enqueue_task(purge_email_codes)
    redis.stop()
    await redis.start()

    await enqueue_task(purge_email_codes)

    assert await get_redis().llen("celery") == 2


async def test_a_second_task_reuses_the_broker_connection(redis):
    await enqueue_task(purge_email_codes)
    socket_count = len(redis.writers)

    await enqueue_task(purge_email_codes)

    assert len(redis.writers) == socket_count


async def test_the_worker_reconnects_after_a_redis_outage(redis, tmp_path):
    log_path = tmp_path / "worker.log"
    async with start_command("worker", "--concurrency", "1", "--no-beat", log_path=log_path):
        await wait_until_logged(log_path, "worker_ready")
        redis.stop()
        await wait_until_logged(log_path, "Cannot connect")
        await redis.start()

        await enqueue_task(purge_email_codes)

        await wait_until_logged(log_path, "task_succeeded")
        assert await get_redis().llen("celery") == 0
