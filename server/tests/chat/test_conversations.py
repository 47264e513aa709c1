import pytest

from shamash.chat import conversations


async def list_titles(client):
    return [item["title"] for item in (await client.get("/conversations")).json()["items"]]


async def search_titles(client, query):
    response = await client.post("/conversations/search", json={"query": query})
    return [item["title"] for item in response.json()["items"]]


async def test_follow_up_moves_a_conversation_to_the_top(client, ask):
    first_answer = await ask("First?")
    await ask("Second?")

    await ask("Again?", conversation_id=first_answer["conversationId"])

    assert await list_titles(client) == ["First?", "Second?"]


async def test_long_question_is_shortened_at_a_word_for_the_title(client, ask):
    await ask("Why\n" + "blessing " * 20)

    assert await list_titles(client) == ["Why " + "blessing " * 7 + "blessing…"]


async def test_counts_each_cited_source_once(client, ask):
    first_answer = await ask(reply="No fire.[2]")
    await ask(reply="No fire.[2][1]", conversation_id=first_answer["conversationId"])

    assert (await client.get("/conversations")).json()["items"][0]["sourceCount"] == 2


async def test_renames_a_conversation(client, ask):
    answer = await ask()

    await client.patch(f"/conversations/{answer['conversationId']}", json={"title": " Cars "})

    assert await list_titles(client) == ["Cars"]


async def test_deletes_a_conversation(client, ask):
    answer = await ask()

    await client.delete(f"/conversations/{answer['conversationId']}")

    assert await list_titles(client) == []


async def test_pages_messages_newest_first(client, ask):
    first_answer = await ask("First?", "One.")
    await ask("Second?", "Two.", first_answer["conversationId"])
    path = f"/conversations/{first_answer['conversationId']}/messages"

    first_page = (await client.get(path, params={"limit": 2})).json()
    second_page = (await client.get(path, params={"cursor": first_page["nextCursor"]})).json()

    texts = [message["text"] for message in first_page["items"] + second_page["items"]]
    assert texts == ["Two.", "Second?", "One.", "First?"]


@pytest.mark.parametrize(
    ("question", "query"), [("Le jeûne d’Esther", "ESTHER jeune"), ("מהי שַׁבָּת?", "שבת")]
)
async def test_search_ignores_case_diacritics_and_word_order(client, ask, question, query):
    await ask(question)
    await ask("Unrelated")

    assert await search_titles(client, query) == [question]


async def test_search_finds_a_follow_up_question(client, ask):
    first_answer = await ask("First?")
    await ask("And a bicycle?", conversation_id=first_answer["conversationId"])

    assert await search_titles(client, "bicycle") == ["First?"]


async def test_search_returns_the_newest_matches(client, ask, monkeypatch):
    monkeypatch.setattr(conversations, "MAX_MATCH_COUNT", 2)
    monkeypatch.setattr(conversations, "ROWS_PER_FETCH", 2)
    for question in ("Bicycle 1?", "Bicycle 2?", "Bicycle 3?", "Unrelated"):
        await ask(question)

    assert await search_titles(client, "bicycle") == ["Bicycle 3?", "Bicycle 2?"]


async def test_second_user_finds_nothing(second_client, ask):
    await ask("Bicycle?")

    assert await list_titles(second_client) == await search_titles(second_client, "bicycle") == []
