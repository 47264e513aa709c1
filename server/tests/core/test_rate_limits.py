import asyncio

import httpx2
import pytest
import time_machine

from shamash.app import create_configured_app
from shamash.auth.dependencies import limit_model_calls
from shamash.core.errors import RateLimitedError
from shamash.core.redis import get_redis

# The addresses are from the documentation ranges, and appear only in in-process requests.
PROXY_ADDRESS = "192.0.2.1"


@pytest.fixture(autouse=True)
def fix_time():
    with time_machine.travel("2030-01-01T12:15:00Z", tick=False):
        yield


@pytest.fixture
def sign_up(database, override_settings):
    """Signs up from an address, against an application that allows one sign-up an hour."""
    override_settings(SIGN_UPS_PER_HOUR=1, TRUSTED_PROXIES=f"{PROXY_ADDRESS}, 10.0.0.0/8")
    app = create_configured_app()

    async def send_sign_up(address, forwarded_for=None):
        client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app, client=(address, 1)))
        headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
        return await client.post("http://api.test/auth/anonymous", headers=headers)

    return send_sign_up


async def test_a_refusal_says_when_to_retry(sign_up):
    await sign_up("198.51.100.1")

    response = await sign_up("198.51.100.1")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "2700")


async def test_the_limit_resets_after_retry_after(sign_up):
    await sign_up("198.51.100.1")

    with time_machine.travel("2030-01-01T13:00:00Z"):
        assert (await sign_up("198.51.100.1")).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("198.51.100.1", "198.51.100.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2", 200),
    ],
)
async def test_each_network_has_its_own_count(
    first_address, second_address, expected_status, sign_up
):
    await sign_up(first_address)

    assert (await sign_up(second_address)).status_code == expected_status


async def test_clients_behind_a_trusted_proxy_are_counted_separately(sign_up):
    await sign_up(PROXY_ADDRESS, "198.51.100.1")

    assert (await sign_up(PROXY_ADDRESS, "198.51.100.2")).status_code == 200


async def test_a_forwarded_address_from_an_untrusted_peer_is_ignored(sign_up):
    await sign_up("198.51.100.1", "203.0.113.1")

    assert (await sign_up("198.51.100.1", "203.0.113.2")).status_code == 429


async def test_an_address_that_the_client_prepends_is_ignored(sign_up):
    await sign_up(PROXY_ADDRESS, "203.0.113.1, 198.51.100.1")

    assert (await sign_up(PROXY_ADDRESS, "203.0.113.2, 198.51.100.1")).status_code == 429


async def test_parallel_requests_cannot_exceed_the_limit(sign_up):
    responses = await asyncio.gather(*(sign_up("198.51.100.1") for _ in range(10)))

    assert [response.status_code for response in responses].count(200) == 1


async def test_redis_holds_an_expiring_key_without_the_address(sign_up):
    await sign_up("198.51.100.1")

    [key] = await get_redis().keys()

    assert b"198.51" not in key
    assert 0 < await get_redis().ttl(key) <= 2700


async def test_a_congregation_signs_up_from_one_address(guest_client):
    responses = await asyncio.gather(*(guest_client.post("/auth/anonymous") for _ in range(150)))

    assert {response.status_code for response in responses} == {200}


async def test_model_calls_are_limited_per_user(user, second_user, override_settings):
    override_settings(MODEL_CALLS_PER_HOUR=1)
    await limit_model_calls(user)
    await limit_model_calls(second_user)

    with pytest.raises(RateLimitedError):
        await limit_model_calls(user)
