import asyncio
from collections import Counter
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from shamash.auth.email_codes import code_hasher, delete_expired_codes
from shamash.auth.models import EmailCode


def list_incorrect_codes(code, count):
    return [f"{(int(code) + offset) % 1_000_000:06}" for offset in range(1, count + 1)]


async def test_a_code_works_once(request_code, verify_code):
    code = await request_code()
    await verify_code(code)

    assert (await verify_code(code)).json()["code"] == "expired_code"


async def test_a_code_sent_twice_in_parallel_works_once(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(verify_code(code), verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 400)])
async def test_a_code_lasts_10_minutes(minutes, expected_status, request_code, verify_code):
    code = await request_code()

    with time_machine.travel(timedelta(minutes=minutes)):
        assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
async def test_a_code_allows_5_attempts(guess_count, expected_status, request_code, verify_code):
    code = await request_code()
    for guess in list_incorrect_codes(code, guess_count):
        await verify_code(guess)

    assert (await verify_code(code)).status_code == expected_status


async def test_only_5_of_30_parallel_guesses_are_compared(request_code, verify_code):
    guesses = list_incorrect_codes(await request_code(), 30)

    responses = await asyncio.gather(*map(verify_code, guesses))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"incorrect_code": 5, "expired_code": 25}


async def test_a_new_code_replaces_the_previous_one(request_code, verify_code):
    previous_code = await request_code()
    await request_code()

    assert (await verify_code(previous_code)).json()["code"] == "incorrect_code"


async def test_a_code_is_valid_only_for_its_address(request_code, verify_code):
    code = await request_code()

    assert (await verify_code(code, email="other@example.com")).status_code == 400


async def test_a_stored_code_cannot_be_guessed_without_the_secret(request_code, session):
    code = await request_code()

    code_hash = await session.scalar(select(EmailCode.code_hash))

    assert code_hash.startswith("$argon2id$")
    assert not code_hasher.verify(code, code_hash)


async def test_the_eleventh_code_of_a_day_is_refused(start_verification, mailbox):
    with time_machine.travel("2030-01-01T12:00:00Z"):
        for _ in range(10):
            await start_verification("dina@example.com")
        response = await start_verification("Dina@EXAMPLE.com")

    assert (response.status_code, len(mailbox)) == (429, 10)


async def test_the_purge_deletes_only_expired_codes(request_code, session):
    await request_code("expired@example.com")

    with time_machine.travel(timedelta(minutes=11)):
        await request_code("current@example.com")
        await delete_expired_codes()

    assert await session.scalar(select(func.count()).select_from(EmailCode)) == 1
