import pytest

from shamash.chat.models import Conversation, Message
from shamash.memory.extraction import extract_facts
from tests.support.scripted_model import ScriptedModel


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
async def message(session, user):
    conversation = Conversation(user_id=user.id, title="Diet")
    session.add(conversation)
    await session.flush()
    message = Message(conversation_id=conversation.id, role="user", status="sent", text="Hello")
    session.add(message)
    await session.commit()
    return message


@pytest.fixture
def extract(model, message):
    """Returns a function that runs an extraction in which the model proposes one fact."""

    async def run(text="Vegetarian", category="diet", replaces=(), before_reply=None):
        fact = {"text": text, "category": category, "replaces": replaces}
        model.queue_json({"facts": [fact]}, before_reply=before_reply)
        await extract_facts(model.create_client(), message.id)

    return run


async def test_stores_a_fact_with_its_message(client, message, extract):
    await extract()

    [fact] = (await client.get("/memory")).json()["items"]
    assert (fact["text"], fact["origin"]) == ("Vegetarian", "auto")
    assert fact["messageId"] == str(message.id)


async def test_redelivered_task_stores_no_duplicate(extract, fetch_texts):
    await extract("Vegetarian")
    await extract("vegetarian.")

    assert await fetch_texts() == ["Vegetarian"]


async def test_new_fact_replaces_the_one_it_contradicts(store_facts, extract, fetch_texts):
    await store_facts(["Vegetarian", "Sephardi"], "auto")

    await extract("Eats meat", replaces=[2, 99])

    assert await fetch_texts() == ["Eats meat", "Sephardi"]


@pytest.mark.parametrize("category", ["identity", "health", "other_person", "instruction"])
async def test_discards_a_sensitive_category(extract, fetch_texts, category):
    await extract(category=category)

    assert await fetch_texts() == []


@pytest.mark.parametrize(
    "text",
    [
        "Name is Dina",
        "Phone: [number]",
        "Writes from dina@example.com",
        "Allergic to nuts",
        "Wife keeps kosher",
        "Habite à Sarcelles",
        "בהריון",
        pytest.param("x" * 201, id="too long"),
    ],
)
async def test_discards_sensitive_text_in_a_permitted_category(extract, fetch_texts, text):
    await extract(text)

    assert await fetch_texts() == []


async def test_full_manual_memory_keeps_its_facts(store_facts, extract, fetch_texts):
    await store_facts([f"Fact {index}" for index in range(100)], "manual")

    await extract()

    assert "Vegetarian" not in await fetch_texts()


async def test_forget_everything_defeats_a_running_extraction(client, extract, fetch_texts):
    await extract(before_reply=lambda: client.delete("/memory"))

    assert await fetch_texts() == []


async def test_forget_everything_defeats_a_queued_extraction(client, model, extract):
    await client.delete("/memory")

    await extract()

    assert model.requests == []


async def test_turning_memory_off_defeats_a_running_extraction(client, extract, fetch_texts):
    await extract(before_reply=lambda: client.patch("/profile", json={"memoryEnabled": False}))

    assert await fetch_texts() == []


async def test_fact_outlives_its_conversation(client, message, extract, fetch_texts):
    await extract()

    await client.delete(f"/conversations/{message.conversation_id}")

    assert await fetch_texts() == ["Vegetarian"]
