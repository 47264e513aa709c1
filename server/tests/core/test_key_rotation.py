from base64 import b64encode

import pytest

from shamash.account.models import User
from shamash.core.encryption import DecryptionError
from shamash.core.key_rotation import ROWS_PER_TRANSACTION, rotate_columns
from tests.support.environment import ENCRYPTION_KEY
from tests.support.processes import run_command
from tests.support.records import create_records, read_user_data

NEW_KEY = "2:" + b64encode(b"2" * 32).decode()


async def test_after_the_command_every_row_opens_without_the_old_key(user, override_settings):
    await create_records(user.id)
    expected_rows = await read_user_data()
    override_settings(ENCRYPTION_KEYS=f"{NEW_KEY},{ENCRYPTION_KEY}")

    result = run_command("rotate-keys")

    override_settings(ENCRYPTION_KEYS=NEW_KEY)
    assert "users.movement: 1 re-encrypted" in result.stdout
    assert await read_user_data() == expected_rows


async def test_rotation_continues_past_one_batch(session, override_settings):
    session.add_all(User() for _ in range(ROWS_PER_TRANSACTION + 1))
    await session.commit()
    override_settings(ENCRYPTION_KEYS=f"{NEW_KEY},{ENCRYPTION_KEY}")

    assert (await rotate_columns())["users.movement"] == ROWS_PER_TRANSACTION + 1


async def test_a_second_run_rewrites_nothing(user, override_settings):
    override_settings(ENCRYPTION_KEYS=f"{NEW_KEY},{ENCRYPTION_KEY}")
    await rotate_columns()

    assert set((await rotate_columns()).values()) == {0}


async def test_rotation_without_the_old_key_loses_nothing(user, override_settings):
    expected_rows = await read_user_data()
    override_settings(ENCRYPTION_KEYS=NEW_KEY)

    with pytest.raises(DecryptionError):
        await rotate_columns()

    override_settings(ENCRYPTION_KEYS=ENCRYPTION_KEY)
    assert await read_user_data() == expected_rows
