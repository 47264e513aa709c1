import os
import socket

import httpx2
import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.app import create_configured_app
from shamash.auth.sessions import start_auth_session
from shamash.core.database import get_engine, open_session
from shamash.core.encryption import get_keyring
from shamash.core.migrations import upgrade_database
from shamash.core.models import Base
from shamash.core.redis import get_redis
from shamash.core.settings import Settings, get_settings
from tests.support.environment import build_environment, recreate_database
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="session")
def closed_port():
    """A loopback port that is reserved for the test run and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="session", autouse=True)
def environment(tmp_path_factory, closed_port):
    for field_name in Settings.model_fields:
        os.environ.pop(field_name.upper(), None)
    os.environ.update(
        build_environment(tmp_path_factory.mktemp("data")),
        SMTP_PORT=str(closed_port),
        MODEL_BASE_URL=f"http://127.0.0.1:{closed_port}/v1",
    )


@pytest.fixture
def override_settings(monkeypatch):
    """Returns a function that sets environment variables for one test."""

    def clear_caches():
        get_settings.cache_clear()
        get_keyring.cache_clear()

    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))
        clear_caches()

    yield set_variables
    clear_caches()


@pytest.fixture(scope="session")
async def app(environment):
    recreate_database()
    upgrade_database()
    app = create_configured_app()
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def database(app):
    """Empties the migrated database and Redis."""
    async with open_session() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())
    await get_redis().flushdb()


@pytest.fixture
async def session(database):
    """A database session. Requests see its rows only after `await session.commit()`."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as session:
        yield session


@pytest.fixture
def create_client(app, database):
    """Returns a function that creates an HTTP client, signed in when given an access token."""

    def create(access_token=None):
        return httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app),
            base_url="http://api.test",
            headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
        )

    return create


@pytest.fixture
async def mailbox(override_settings):
    """The messages that the server sends over SMTP."""
    async with run_smtp_server() as (port, messages):
        override_settings(SMTP_PORT=port)
        yield messages


async def create_user():
    async with open_session() as session:
        user = User()
        session.add(user)
    return user


async def create_tokens(user):
    async with open_session() as session:
        return await start_auth_session(session, await session.get_one(User, user.id))


@pytest.fixture
async def user(database):
    return await create_user()


@pytest.fixture
async def second_user(database):
    return await create_user()


@pytest.fixture
async def tokens(user):
    return await create_tokens(user)


@pytest.fixture
def guest_client(create_client):
    return create_client()


@pytest.fixture
def client(create_client, tokens):
    """Signed in as `user`."""
    return create_client(tokens.access_token)


@pytest.fixture
async def second_client(create_client, second_user):
    """Signed in as `second_user`."""
    return create_client((await create_tokens(second_user)).access_token)
