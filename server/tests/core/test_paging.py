from datetime import timedelta

import pytest
from sqlalchemy import select

from shamash.account.models import User
from shamash.core.clock import get_current_time
from shamash.core.errors import InvalidRequestError
from shamash.core.paging import fetch_page, parse_page_request


async def fetch_users(session, cursor, limit):
    page = await parse_page_request(cursor, limit)
    return await fetch_page(session, select(User), page, User.created_at, User.id)


@pytest.fixture
async def users(session):
    """Six users, newest first. They share two timestamps."""
    now = get_current_time()
    users = [User(created_at=now - timedelta(days=index % 2)) for index in range(6)]
    session.add_all(users)
    await session.commit()
    return sorted(users, key=lambda user: (user.created_at, user.id), reverse=True)


@pytest.mark.parametrize("limit", [1, 2, 4, 6, 7])
async def test_the_pages_hold_every_row_once_in_order(limit, session, users):
    rows, cursor = await fetch_users(session, None, limit)
    while cursor is not None:
        page_rows, cursor = await fetch_users(session, cursor, limit)
        rows += page_rows

    assert rows == users


async def test_a_full_last_page_has_no_cursor(session, users):
    assert (await fetch_users(session, None, len(users)))[1] is None


async def test_a_new_row_does_not_shift_the_next_page(session, users):
    _, cursor = await fetch_users(session, None, 2)
    session.add(User())

    assert (await fetch_users(session, cursor, 2))[0] == users[2:4]


@pytest.mark.parametrize("cursor", ["", "a", "שלום", "WzEsMl0="])
async def test_an_invalid_cursor_is_refused(cursor):
    with pytest.raises(InvalidRequestError):
        await parse_page_request(cursor)
