from datetime import timedelta

import jwt
import pytest
import time_machine

from shamash.core.settings import get_settings


@pytest.fixture
def claims(tokens):
    return jwt.decode(tokens.access_token, options={"verify_signature": False})


def sign_claims(claims, algorithm="HS256"):
    return jwt.encode(claims, get_settings().jwt_secret.get_secret_value(), algorithm)


@pytest.fixture
def get_status(create_client):
    async def request_profile(access_token):
        return (await create_client(access_token).get("/profile")).status_code

    return request_profile


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
async def test_a_token_lasts_15_minutes(minutes, expected_status, tokens, get_status):
    with time_machine.travel(timedelta(minutes=minutes)):
        assert await get_status(tokens.access_token) == expected_status


async def test_the_original_claims_are_accepted(claims, get_status):
    assert await get_status(sign_claims(claims)) == 200


async def test_an_unsigned_token_is_rejected(claims, get_status):
    assert await get_status(jwt.encode(claims, None, "none")) == 401


@pytest.mark.filterwarnings("ignore:The HMAC key")
async def test_another_algorithm_is_rejected(claims, get_status):
    assert await get_status(sign_claims(claims, "HS512")) == 401


async def test_another_secret_is_rejected(claims, get_status):
    assert await get_status(jwt.encode(claims, "x" * 32, "HS256")) == 401


async def test_another_audience_is_rejected(claims, get_status):
    assert await get_status(sign_claims({**claims, "aud": "other"})) == 401


@pytest.mark.parametrize("claim_name", ["sub", "sid", "aud", "exp"])
async def test_a_missing_claim_is_rejected(claim_name, claims, get_status):
    del claims[claim_name]

    assert await get_status(sign_claims(claims)) == 401


async def test_a_refresh_token_is_not_an_access_token(tokens, get_status):
    assert await get_status(tokens.refresh_token) == 401
