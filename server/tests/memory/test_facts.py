import asyncio
from uuid import uuid4

import pytest


async def add_fact(client, text, fact_id=None):
    return await client.post("/memory", json={"id": fact_id or str(uuid4()), "text": text})


def create_texts(count):
    return [f"Fact {index}" for index in range(count)]


async def test_repeated_request_adds_one_fact(client, fetch_texts):
    fact_id = str(uuid4())

    await add_fact(client, "Vegetarian", fact_id)
    await add_fact(client, "Vegetarian", fact_id)

    assert await fetch_texts() == ["Vegetarian"]


async def test_adding_a_known_fact_makes_it_manual(client, store_facts):
    await store_facts(["Vegetarian"], "auto")

    await add_fact(client, "vegetarian.")

    facts = (await client.get("/memory")).json()["items"]
    assert [(fact["text"], fact["origin"]) for fact in facts] == [("Vegetarian", "manual")]


async def test_edited_fact_becomes_manual(client, store_facts):
    await store_facts(["Vegetarian"], "auto")
    [fact] = (await client.get("/memory")).json()["items"]

    edited_fact = (await client.patch(f"/memory/{fact['id']}", json={"text": "Vegan"})).json()

    assert (edited_fact["text"], edited_fact["origin"]) == ("Vegan", "manual")


async def test_deletes_one_fact(client, fetch_texts):
    fact = (await add_fact(client, "Vegetarian")).json()
    await add_fact(client, "Sephardi")

    await client.delete(f"/memory/{fact['id']}")

    assert await fetch_texts() == ["Sephardi"]


async def test_forget_everything_spares_other_users(client, second_client, fetch_texts):
    await add_fact(client, "Vegetarian")
    await add_fact(second_client, "Sephardi")

    await client.delete("/memory")

    assert await fetch_texts() == []
    assert len((await second_client.get("/memory")).json()["items"]) == 1


async def test_limit_removes_the_oldest_automatic_fact(client, store_facts, fetch_texts):
    await store_facts(["Manual"], "manual")
    await store_facts(create_texts(99), "auto")

    await add_fact(client, "New")

    texts = await fetch_texts()
    assert (len(texts), texts[0], texts[-2:]) == (100, "New", ["Fact 1", "Manual"])


async def test_parallel_requests_stop_at_100_manual_facts(client, store_facts):
    await store_facts(create_texts(99), "manual")

    responses = await asyncio.gather(add_fact(client, "A"), add_fact(client, "B"))

    assert {response.json().get("code") for response in responses} == {None, "memory_full"}


@pytest.mark.parametrize("text", [" ", "x" * 201], ids=["blank", "too long"])
async def test_invalid_text_is_refused(client, text):
    assert (await add_fact(client, text)).status_code == 422


async def test_second_user_cannot_reuse_a_fact_id(client, second_client):
    fact = (await add_fact(client, "Vegetarian")).json()

    assert (await add_fact(second_client, "Other", fact["id"])).status_code == 404
