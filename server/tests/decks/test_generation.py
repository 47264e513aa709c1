import pytest


def build_draft(card_count=10, source_number=None, back="Answer"):
    cards = [
        {"front": f"Question {index}", "back": back, "sourceNumber": source_number}
        for index in range(card_count)
    ]
    return {"title": "Title", "cards": cards}


async def generate(client, topic="The mezuzah"):
    return await client.post("/decks/generate", json={"topic": topic})


async def test_returns_ten_cards(client, model):
    model.queue_json(build_draft())

    response = await generate(client)

    assert [card["front"] for card in response.json()["cards"]] == [
        f"Question {index}" for index in range(10)
    ]


async def test_a_card_names_the_retrieved_source_that_it_cites(client, model):
    model.queue_json(build_draft(source_number=1))

    response = await generate(client)

    source_title = model.get_prompt_data()["sources"][0]["title"]
    assert "mezuzah" in source_title.lower()
    assert response.json()["cards"][0]["reference"].startswith(source_title)


@pytest.mark.parametrize("source_number", [0, -1, 99])
async def test_a_citation_of_an_unretrieved_source_is_dropped(client, model, source_number):
    model.queue_json(build_draft(source_number=source_number))

    response = await generate(client)

    assert {card["reference"] for card in response.json()["cards"]} == {None}


async def test_a_topic_outside_the_library_is_sent_without_sources(client, model):
    model.queue_json(build_draft())

    response = await generate(client, "Volcanoes of Peru")

    assert (response.status_code, model.get_prompt_data()["sources"]) == (200, [])


@pytest.mark.parametrize(
    "invalid_draft",
    [
        build_draft(9),
        build_draft(11),
        {"title": "Title", "cards": [{"front": "Same", "back": "Answer"}] * 10},
        {"title": "Title", "cards": [*build_draft(9)["cards"], {"front": "Last", "back": " "}]},
    ],
)
async def test_an_invalid_draft_is_retried(client, model, invalid_draft):
    model.queue_json(invalid_draft)
    model.queue_json(build_draft())

    response = await generate(client)

    assert (len(response.json()["cards"]), len(model.requests)) == (10, 2)


async def test_a_draft_that_names_an_unretrieved_reference_is_retried(client, model):
    model.queue_json(build_draft(back="See Leviticus 99:1."))
    model.queue_json(build_draft())

    response = await generate(client)

    assert {card["back"] for card in response.json()["cards"]} == {"Answer"}


async def test_a_card_may_name_the_reference_in_its_topic(client, model):
    model.queue_json(build_draft(back="Psalm 23 speaks of a shepherd."))

    assert (await generate(client, "Psalm 23")).status_code == 200


async def test_a_second_invalid_draft_fails(client, model):
    model.queue_json(build_draft(9))
    model.queue_json(build_draft(9))

    assert (await generate(client)).status_code == 502


async def test_a_draft_without_cards_is_a_refusal(client, model):
    model.queue_json(build_draft(0))

    response = await generate(client)

    assert (response.status_code, response.json()["code"]) == (422, "topic_refused")


@pytest.mark.parametrize("topic", ["  ", "x" * 121])
async def test_an_invalid_topic_never_reaches_the_model(client, model, topic):
    response = await generate(client, topic)

    assert (response.status_code, model.requests) == (422, [])
