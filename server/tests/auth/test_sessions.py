import asyncio
from base64 import urlsafe_b64decode
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from shamash.account.models import User
from shamash.auth.sessions import REFRESHES_PER_SESSION, start_auth_session
from tests.support.records import dump_database


@pytest.fixture
def refresh(guest_client):
    def send_refresh(refresh_token):
        return guest_client.post("/auth/refresh", json={"refreshToken": refresh_token})

    return send_refresh


@pytest.fixture
def get_successor(refresh):
    async def rotate(refresh_token):
        return (await refresh(refresh_token)).json()["refreshToken"]

    return rotate


@pytest.fixture
def sign_out(guest_client):
    def send_sign_out(refresh_token):
        return guest_client.post("/auth/sign-out", json={"refreshToken": refresh_token})

    return send_sign_out


@pytest.fixture
async def other_phone_tokens(session, user):
    """Gives `user` an e-mail address and a second session."""
    await session.execute(update(User).values(email_hash="hash"))
    tokens = await start_auth_session(session, await session.get_one(User, user.id))
    await session.commit()
    return tokens


def test_a_refresh_token_has_256_bits(tokens):
    assert len(urlsafe_b64decode(tokens.refresh_token + "=")) == 32


async def test_a_refresh_token_is_not_stored(tokens):
    assert tokens.refresh_token not in await dump_database()


async def test_refresh_returns_a_working_pair_for_the_same_user(tokens, refresh, create_client):
    pair = (await refresh(tokens.refresh_token)).json()

    profile = (await create_client(pair["accessToken"]).get("/profile")).json()
    assert profile["id"] == pair["userId"] == str(tokens.user_id)
    assert pair["refreshToken"] != tokens.refresh_token


async def test_a_refresh_token_does_not_expire(tokens, refresh):
    with time_machine.travel(timedelta(days=3650)):
        assert (await refresh(tokens.refresh_token)).status_code == 200


async def test_an_unknown_token_is_rejected_explicitly(refresh):
    response = await refresh("unknown")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_refresh_token")


@pytest.mark.parametrize("received_index", [0, 1, 2])
async def test_any_successor_works_after_lost_responses(
    received_index, tokens, refresh, get_successor
):
    successors = [await get_successor(tokens.refresh_token) for _ in range(3)]

    assert (await refresh(successors[received_index])).status_code == 200


async def test_20_parallel_refreshes_all_succeed(tokens, refresh):
    responses = await asyncio.gather(*(refresh(tokens.refresh_token) for _ in range(20)))

    assert len({response.json()["refreshToken"] for response in responses}) == 20


async def test_a_rate_limited_refresh_keeps_the_session(tokens, refresh):
    with time_machine.travel("2030-01-01T12:00:00Z"):
        for _ in range(REFRESHES_PER_SESSION.max_requests):
            await refresh(tokens.refresh_token)
        assert (await refresh(tokens.refresh_token)).status_code == 429

    with time_machine.travel("2030-01-01T13:00:00Z"):
        assert (await refresh(tokens.refresh_token)).status_code == 200


async def test_a_replay_revokes_the_session(tokens, client, refresh, get_successor):
    latest_token = await get_successor(await get_successor(tokens.refresh_token))

    replay = await refresh(tokens.refresh_token)

    assert replay.json()["code"] == "invalid_refresh_token"
    assert (await refresh(latest_token)).status_code == 401
    assert (await client.get("/profile")).status_code == 401


async def test_a_superseded_successor_is_a_replay(tokens, refresh, get_successor):
    stolen_token = await get_successor(tokens.refresh_token)
    latest_token = await get_successor(await get_successor(tokens.refresh_token))

    assert (await refresh(stolen_token)).status_code == 401
    assert (await refresh(latest_token)).status_code == 401


async def test_only_one_of_two_successors_presented_in_parallel_succeeds(
    tokens, refresh, get_successor
):
    successors = [await get_successor(tokens.refresh_token) for _ in range(2)]

    responses = await asyncio.gather(*map(refresh, successors))

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_a_replay_leaves_the_accounts_other_sessions(
    tokens, other_phone_tokens, refresh, get_successor
):
    await get_successor(await get_successor(tokens.refresh_token))

    await refresh(tokens.refresh_token)

    assert (await refresh(other_phone_tokens.refresh_token)).status_code == 200


async def test_sign_out_erases_an_anonymous_account(tokens, sign_out, session):
    await sign_out(tokens.refresh_token)

    assert await session.get(User, tokens.user_id) is None


async def test_sign_out_of_an_email_account_revokes_only_that_session(
    tokens, client, other_phone_tokens, sign_out, refresh
):
    await sign_out(tokens.refresh_token)

    assert (await client.get("/profile")).status_code == 401
    assert (await refresh(other_phone_tokens.refresh_token)).status_code == 200


async def test_sign_out_is_idempotent(tokens, sign_out):
    statuses = [(await sign_out(tokens.refresh_token)).status_code for _ in range(2)]

    assert statuses == [204, 204]


async def test_sign_out_during_a_refresh_revokes_the_new_token(
    tokens, sign_out, refresh, get_successor
):
    successor = await get_successor(tokens.refresh_token)

    await sign_out(tokens.refresh_token)

    assert (await refresh(successor)).status_code == 401
