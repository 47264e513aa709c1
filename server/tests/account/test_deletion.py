from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import delete, select, update

from shamash.account.files import get_user_directory
from shamash.account.models import User
from shamash.account.tasks import delete_orphaned_files, delete_unreachable_users
from shamash.auth.models import AuthSession


def create_file(user_id):
    path = get_user_directory(user_id) / "recordings" / "audio"
    path.parent.mkdir(parents=True)
    path.write_bytes(b"audio")
    return path


async def test_deletion_removes_the_users_files(client, user):
    create_file(user.id)

    await client.delete("/account")

    assert not get_user_directory(user.id).exists()


async def test_deletion_leaves_other_accounts(client, second_client, second_user):
    path = create_file(second_user.id)

    await client.delete("/account")

    assert (await second_client.get("/profile")).status_code == 200
    assert path.exists()


async def test_deletion_revokes_both_tokens(client, tokens):
    await client.delete("/account")

    refresh = await client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})
    assert refresh.json()["code"] == "invalid_refresh_token"
    assert (await client.get("/profile")).status_code == 401


async def test_an_expired_token_confirms_a_deletion_whose_response_was_lost(client):
    await client.delete("/account")

    with time_machine.travel(timedelta(days=7)):
        response = await client.delete("/account")

    assert response.status_code == 204


async def test_an_expired_token_cannot_delete_an_account(client):
    with time_machine.travel(timedelta(days=7)):
        response = await client.delete("/account")

    assert response.status_code == 401
    assert (await client.get("/profile")).status_code == 200


async def test_a_revoked_session_cannot_delete_an_account(client, user, session):
    await session.execute(delete(AuthSession))
    await session.commit()

    response = await client.delete("/account")

    assert response.status_code == 401
    assert await session.get(User, user.id) is not None


async def test_the_purge_deletes_only_anonymous_users_without_a_session(
    session, tokens, second_user
):
    await session.execute(update(User).where(User.id == second_user.id).values(email_hash="hash"))
    session.add(User())
    await session.commit()

    await delete_unreachable_users()

    assert set(await session.scalars(select(User.id))) == {tokens.user_id, second_user.id}


async def test_the_purge_deletes_only_files_without_a_user(user):
    owned_path, orphaned_path = create_file(user.id), create_file(uuid4())

    await delete_orphaned_files()

    assert (owned_path.exists(), orphaned_path.exists()) == (True, False)
