import pytest

from shamash.memory.models import MemoryFact


@pytest.fixture
def store_facts(session, user):
    """Returns a function that stores `texts` as the user's facts, oldest first."""

    async def store(texts, origin):
        for text in texts:
            session.add(MemoryFact(user_id=user.id, text=text, origin=origin))
            await session.flush()
        await session.commit()

    return store


@pytest.fixture
def fetch_texts(client):
    """Returns a function that lists the texts of the user's facts, newest first."""

    async def fetch():
        return [fact["text"] for fact in (await client.get("/memory")).json()["items"]]

    return fetch
