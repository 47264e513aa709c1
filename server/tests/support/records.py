"""Sample rows for every table that holds user data, built from the tables' column types."""

import itertools
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import Enum, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from shamash.core.clock import get_current_time
from shamash.core.columns import EncryptedJson, EncryptedText
from shamash.core.database import open_session
from shamash.core.models import NO_OWNER, Base
from shamash.features import import_feature_modules
from tests.support.json_schema import build_strategy, find_simplest_example

import_feature_modules("models")

RECORD_TEXT = "Text of the owner"
# A table holds user data unless it is declared otherwise.
USER_DATA_TABLES = [table for table in Base.metadata.sorted_tables if table.info != NO_OWNER]
OWNED_TABLES = [table for table in USER_DATA_TABLES if table.name != "users"]


@cache
def build_json_value(column, text):
    schema = column.type.adapter.json_schema()
    return find_simplest_example(build_strategy(schema, schema, text=text))


def build_value(column, user_id, record_id, text):
    if any(key.column.table.name == "users" for key in column.foreign_keys):
        return user_id
    if isinstance(column.type, EncryptedJson):
        return build_json_value(column, text)
    if isinstance(column.type, EncryptedText):
        return text
    return {
        UUID: record_id,
        bytes: record_id.bytes,
        str: str(record_id),
        bool: False,
        int: 1,
        float: 1.0,
        datetime: get_current_time() + timedelta(hours=1),
    }[column.type.python_type]


def list_enum_combinations(table):
    columns = [column for column in table.c if isinstance(column.type, Enum)]
    return [
        {column.name: value for column, value in zip(columns, values, strict=True)}
        for values in itertools.product(*(column.type.enums for column in columns))
    ]


async def create_records(user_id, text=RECORD_TEXT):
    """Give `user_id` rows in every table, in every combination of their enum columns.

    Each returned id identifies one row in every table, so it is valid in any id parameter.
    """
    combinations = {table: list_enum_combinations(table) for table in OWNED_TABLES}
    record_ids = [uuid4() for _ in max(combinations.values(), key=len)]
    async with open_session() as session:
        for table in OWNED_TABLES:
            columns = [column for column in table.c if not isinstance(column.type, Enum)]
            rows = [
                {column.name: build_value(column, user_id, record_id, text) for column in columns}
                | enums
                for record_id, enums in zip(record_ids, itertools.cycle(combinations[table]))
            ]
            # A table with one row per user keeps the first row.
            await session.execute(insert(table).on_conflict_do_nothing(), rows)
    return record_ids


async def read_user_data():
    """Return the decrypted rows of every table that holds user data."""
    async with open_session() as session:
        return {
            table.name: (await session.execute(select(table).order_by(*table.primary_key))).all()
            for table in USER_DATA_TABLES
        }


async def dump_database():
    """Return every stored value, as someone without the keys would read it."""
    async with open_session() as session:
        await session.execute(select(func.set_config("bytea_output", "escape", True)))
        rows = []
        for table in Base.metadata.sorted_tables:
            rows += await session.scalars(
                select(literal_column("stored::text")).select_from(table.alias("stored"))
            )
    return "\n".join(rows)
