import asyncio
import json

import pytest
from typer.testing import CliRunner

from shamash.cli import cli
from shamash.kosher import tasks
from shamash.kosher.listings import Authority
from shamash.kosher.repository import fetch_listings
from tests.support.kosher import fetch_page

HEADER = "barcode,name,brand,category,status,note"
TEA = "050000463916,Tea,Sample Leaf,parve,certified,Passover"
JAM = ",Jam,Sample Orchard,parve,certified,"
INVALID = "2000000000016,Coffee,,,certified,"


@pytest.fixture
def import_rows(tmp_path):
    async def run(rows, *options, answer=None):
        path = tmp_path / "list.csv"
        path.write_text("\n".join([HEADER, *rows]), encoding="utf-8")
        arguments = ["import-kosher-list", str(path), "--authority", "ou", *options]
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, answer)

    return run


async def fetch_stored_names(session):
    return sorted(listing.name for listing in await fetch_listings(session, Authority.OU))


async def test_json_dry_run_needs_no_settings(import_rows, monkeypatch):
    for name in ("DATABASE_URL", "REDIS_URL", "JWT_SECRET"):
        monkeypatch.delenv(name)

    report = json.loads((await import_rows([TEA, INVALID], "--dry-run", "--json")).stdout)

    assert [product["barcode"] for product in report["products"]] == ["00050000463916"]
    assert report["errors"] == [
        {"rowNumber": 3, "message": "Barcode 2000000000016 has a wrong check digit."}
    ]


async def test_dry_run_summarizes_the_changes_and_stores_nothing(import_rows, session):
    await import_rows([TEA])

    result = await import_rows([TEA.replace("Passover", ""), JAM], "--dry-run")

    assert "ou: 1 added, 1 changed, 0 removed, 0 unchanged." in result.stdout
    assert await fetch_stored_names(session) == ["Tea"]


async def test_one_rejected_row_prevents_the_import(import_rows, session):
    result = await import_rows([TEA, INVALID])

    assert result.exit_code == 1
    assert "Row 3: " in result.stderr
    assert await fetch_stored_names(session) == []


@pytest.mark.parametrize(
    ("options", "answer", "expected_names"),
    [
        ([], None, ["Jam", "Tea"]),
        ([], "n", ["Jam", "Tea"]),
        ([], "y", ["Tea"]),
        (["--yes"], None, ["Tea"]),
    ],
)
async def test_large_removal_needs_confirmation(
    import_rows, session, options, answer, expected_names
):
    await import_rows([TEA, JAM])

    await import_rows([TEA], *options, answer=answer)

    assert await fetch_stored_names(session) == expected_names


async def test_build_task_publishes_the_import(import_rows, client):
    await import_rows([TEA])

    await asyncio.to_thread(tasks.build_kosher_dataset)

    assert [product["name"] for product in (await fetch_page(client))["products"]] == ["Tea"]
