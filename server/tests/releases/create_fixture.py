"""Dumps a sample database in the current format: python -m tests.releases.create_fixture VERSION

Run it once per release, and never for a version that has shipped.
"""

import json
import os
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import typer
from sqlalchemy import func, select

from shamash.app import create_app
from shamash.core.database import open_session
from shamash.core.migrations import upgrade_database
from shamash.core.models import Base
from shamash.core.runtime import run_async
from tests.releases.sample_data import DECK_ID, EMAIL_ADDRESS, store_sample_data
from tests.support.environment import build_environment, recreate_database

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
SECRET_NAMES = ("ENCRYPTION_KEYS", "HASH_SECRET")
# The settings require this address; nothing connects to it.
UNUSED_MODEL_URL = "https://model.example.com/v1"


async def count_rows():
    async with open_session() as session:
        return {
            table.name: await session.scalar(select(func.count()).select_from(table))
            for table in Base.metadata.sorted_tables
        }


async def build_manifest():
    """Store the sample data, and return what a later release must read from it."""
    app = create_app()
    tokens, conversation_id = await store_sample_data()
    if empty_tables := [name for name, row_count in (await count_rows()).items() if not row_count]:
        raise RuntimeError(f"sample_data.py stores no row in: {', '.join(empty_tables)}")

    paths = ["/export", "/conversations", f"/conversations/{conversation_id}/messages", "/memory"]
    paths += ["/recipes", f"/decks/published/{DECK_ID}", "/kosher/dataset"]
    async with httpx2.AsyncClient(
        transport=httpx2.ASGITransport(app),
        base_url="http://api.test",
        headers={"Authorization": f"Bearer {tokens.access_token}"},
    ) as client:
        responses = {path: (await client.get(path)).raise_for_status().json() for path in paths}
    del responses["/export"]["exportedAt"]
    return {
        "secrets": {name: os.environ[name] for name in SECRET_NAMES},
        "emailAddress": EMAIL_ADDRESS,
        "refreshToken": tokens.refresh_token,
        "rowCounts": await count_rows(),
        "responses": responses,
    }


def dump_database():
    """Return plain SQL, without comments and psql's own commands."""
    options = ["--inserts", "--no-owner", "--no-privileges"]
    dump = subprocess.check_output(["pg_dump", *options, os.environ["DATABASE_URL"]], text=True)
    lines = [line for line in dump.splitlines() if line and not line.startswith(("--", "\\"))]
    return "\n".join(lines) + "\n"


def create_fixture(version: str):
    with TemporaryDirectory() as data_directory:
        os.environ.update(build_environment(data_directory), MODEL_BASE_URL=UNUSED_MODEL_URL)
        recreate_database()
        upgrade_database()
        manifest = json.dumps(run_async(build_manifest()), indent=2, ensure_ascii=False)
    (FIXTURES_DIRECTORY / f"{version}.json").write_text(manifest + "\n", "utf-8")
    (FIXTURES_DIRECTORY / f"{version}.sql").write_text(dump_database(), "utf-8")


if __name__ == "__main__":
    typer.run(create_fixture)
