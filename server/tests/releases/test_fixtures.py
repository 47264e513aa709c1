"""Each release's database opens whole through the current migrations and code."""

import json

import psycopg
import pytest
from alembic import command
from sqlalchemy import select

from shamash.core.database import open_session
from shamash.core.migrations import get_alembic_config, upgrade_database
from shamash.core.models import Base
from shamash.core.runtime import close_connections
from tests.releases.create_fixture import FIXTURES_DIRECTORY
from tests.support.environment import (
    BASE_DATABASE_URL,
    DATABASE_NAME,
    recreate_database,
    replace_url_path,
)
from tests.support.smtp import extract_code

RELEASE_DATABASE_NAME = f"{DATABASE_NAME}_release"


@pytest.fixture(params=sorted(FIXTURES_DIRECTORY.glob("*.sql")), ids=lambda path: path.stem)
async def manifest(request, database, override_settings):
    """Restores and migrates a release's dump in a database of its own."""
    manifest = json.loads(request.param.with_suffix(".json").read_text("utf-8"))
    url = replace_url_path(BASE_DATABASE_URL, RELEASE_DATABASE_NAME)
    recreate_database(RELEASE_DATABASE_NAME)
    with psycopg.connect(url) as connection:
        connection.execute(request.param.read_text("utf-8"))
    override_settings(DATABASE_URL=url, **manifest["secrets"])
    await close_connections()
    upgrade_database()
    yield manifest
    await close_connections()


def remove_new_fields(actual, expected):
    """Return `actual` without the object keys that `expected` lacks: a release may add fields."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        shared_keys = actual.keys() & expected.keys()
        return {key: remove_new_fields(actual[key], expected[key]) for key in shared_keys}
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return list(map(remove_new_fields, actual, expected))
    return actual


async def test_the_migrated_schema_matches_the_models(manifest):
    # This raises when Alembic finds a difference.
    command.check(get_alembic_config())


async def test_every_row_decrypts(manifest):
    async with open_session() as session:
        row_counts = {
            name: len((await session.execute(select(Base.metadata.tables[name]))).all())
            for name in manifest["rowCounts"]
        }

    assert row_counts == manifest["rowCounts"]


async def test_a_signed_in_phone_reads_the_same_data(manifest, guest_client, create_client):
    body = {"refreshToken": manifest["refreshToken"]}
    client = create_client(
        (await guest_client.post("/auth/refresh", json=body)).json()["accessToken"]
    )

    responses = {path: (await client.get(path)).json() for path in manifest["responses"]}

    assert remove_new_fields(responses, manifest["responses"]) == manifest["responses"]


async def test_the_email_address_finds_its_account(manifest, guest_client, mailbox):
    body = {"email": manifest["emailAddress"]}
    await guest_client.post("/auth/email/start", json=body)
    code = extract_code(mailbox[0])

    response = await guest_client.post("/auth/email/verify", json=body | {"code": code})

    assert response.json()["tokens"]["userId"] == manifest["responses"]["/export"]["profile"]["id"]
