"""Re-encrypts every encrypted column with the first key of ENCRYPTION_KEYS."""

from typing import Any

from sqlalchemy import Column, LargeBinary, bindparam, func, select, tuple_, type_coerce, update

from shamash.core.columns import EncryptedJson, EncryptedText
from shamash.core.database import open_session
from shamash.core.encryption import HEADER, get_keyring
from shamash.core.models import Base

ROWS_PER_TRANSACTION = 500


def get_encrypted_columns() -> list[Column[Any]]:
    return [
        column
        for table in Base.metadata.sorted_tables
        for column in table.c
        if isinstance(column.type, EncryptedText | EncryptedJson)
    ]


async def rotate_column(column: Column[Any]) -> int:
    """Re-encrypt the values of `column` that use an older key, and return their count.

    Each batch is locked while it is rewritten, so the API can keep running.
    """
    keyring = get_keyring()
    table = column.table
    key_columns = list(table.primary_key)
    encrypted_value = type_coerce(column, LargeBinary)
    select_outdated = (
        select(encrypted_value, *key_columns)
        .where(func.substr(encrypted_value, 1, HEADER.size) != keyring.active_header)
        .order_by(*key_columns)
        .limit(ROWS_PER_TRANSACTION)
        .with_for_update(key_share=True)
    )
    # Assigning a column to itself suppresses its `onupdate`: rotation is not an edit.
    unchanged_values = {other.name: other for other in table.c if other.onupdate is not None}
    update_row = (
        update(table)
        .where(*(key == bindparam(f"key_{index}") for index, key in enumerate(key_columns)))
        .values({**unchanged_values, column.name: bindparam("rotated", type_=LargeBinary)})
    )

    rotated_count = 0
    select_batch = select_outdated
    while True:
        async with open_session() as session:
            rows = (await session.execute(select_batch)).all()
            if not rows:
                return rotated_count
            parameters = [
                {"rotated": keyring.encrypt(keyring.decrypt(value))}
                | {f"key_{index}": key for index, key in enumerate(keys)}
                for value, *keys in rows
            ]
            await session.execute(update_row, parameters)
        rotated_count += len(rows)
        select_batch = select_outdated.where(tuple_(*key_columns) > tuple(rows[-1])[1:])


async def rotate_columns() -> dict[str, int]:
    """Return the count of re-encrypted values by `table.column`."""
    return {str(column): await rotate_column(column) for column in get_encrypted_columns()}
