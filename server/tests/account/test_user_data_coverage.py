"""Walks every table, so a new one is covered without an edit."""

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, Enum, LargeBinary, String

from shamash.core.key_rotation import get_encrypted_columns
from shamash.core.models import NO_OWNER, NOT_EXPORTED, Base
from tests.support.records import (
    OWNED_TABLES,
    RECORD_TEXT,
    USER_DATA_TABLES,
    create_records,
    dump_database,
    read_user_data,
)

UNENCRYPTED_TYPES = (String, JSON, LargeBinary)


def is_hash(column):
    return column.name.endswith("_hash")


@pytest.mark.parametrize("table", OWNED_TABLES, ids=str)
async def test_the_export_holds_every_row_of_the_user_and_no_other(
    table, client, user, second_user
):
    await create_records(user.id)
    exported_columns = [column for column in table.c if column.info != NOT_EXPORTED]
    expected_count = len((await read_user_data())[table.name]) if exported_columns else 0
    await create_records(second_user.id)

    records = (await client.get("/export")).json()["records"]

    expected_keys = {to_camel(column.name) for column in exported_columns}
    rows = records.get(to_camel(table.name), [])
    assert [set(row) for row in rows] == [expected_keys] * expected_count


def test_the_export_omits_no_encrypted_column():
    assert [str(column) for column in get_encrypted_columns() if column.info == NOT_EXPORTED] == []


def test_the_export_omits_every_hash():
    columns = [column for table in USER_DATA_TABLES for column in table.c if is_hash(column)]

    assert [str(column) for column in columns if column.info != NOT_EXPORTED] == []


async def test_the_summary_counts_the_exported_records(client, user, second_user):
    await create_records(user.id)
    await create_records(second_user.id)
    records = (await client.get("/export")).json()["records"]

    summary = (await client.get("/account/summary")).json()

    assert summary["recordCounts"] == {name: len(rows) for name, rows in records.items()}


async def test_deletion_empties_every_table(client, user):
    await create_records(user.id)

    await client.delete("/account")

    assert [name for name, rows in (await read_user_data()).items() if rows] == []


def test_no_table_declared_without_an_owner_refers_to_user_data():
    tables = [table for table in Base.metadata.sorted_tables if table.info == NO_OWNER]

    assert [
        str(column)
        for table in tables
        for column in table.c
        if column.name == "user_id"
        or any(key.column.table in USER_DATA_TABLES for key in column.foreign_keys)
    ] == []


@pytest.mark.parametrize("table", USER_DATA_TABLES, ids=str)
def test_every_text_column_is_encrypted_or_hashed(table):
    assert [
        column.name
        for column in table.c
        if isinstance(column.type, UNENCRYPTED_TYPES)
        and not isinstance(column.type, Enum)
        and not is_hash(column)
    ] == []


async def test_a_database_dump_shows_no_content_or_movement(client, user):
    await create_records(user.id)
    await client.patch("/profile", json={"movement": "reconstructionist"})

    dump = await dump_database()

    assert str(user.id) in dump
    assert RECORD_TEXT not in dump
    assert "reconstructionist" not in dump.lower()
    assert "orthodox" not in dump.lower()
