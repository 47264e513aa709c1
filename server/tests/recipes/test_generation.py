from uuid import uuid4

import pytest

from tests.support.recipes import build_recipe_body, build_recipe_text

REQUEST = {"dishType": "Kugel", "servings": 4, "category": "dairy"}


async def generate(client, language="en", **fields):
    headers = {"Accept-Language": language}
    return await client.post("/recipes/generate", json=REQUEST | fields, headers=headers)


async def test_a_valid_recipe_has_the_requested_options(client, model):
    model.queue_json(build_recipe_text("Butter"))

    response = await generate(client, servings=6, holiday="shavuot")

    assert response.json() == build_recipe_body(
        "Butter", servings=6, category="dairy", holiday="shavuot"
    )


async def test_a_generated_recipe_is_not_saved(client, model):
    model.queue_json(build_recipe_text())

    await generate(client)

    assert (await client.get("/recipes")).json()["items"] == []


async def test_a_violation_is_retried_with_its_reason(client, model):
    model.queue_json(build_recipe_text("Chicken stock"))
    model.queue_json(build_recipe_text("Vegetable stock"))

    response = await generate(client)

    assert response.json()["ingredients"][0]["name"] == "Vegetable stock"
    assert model.get_prompt_data()["previousProblems"] == [
        "“Chicken stock” is meat, and this recipe is dairy."
    ]


@pytest.mark.parametrize("reply", ["not json", '{"title": "Soup", "ingredients": [], "steps": []}'])
async def test_a_malformed_reply_is_retried(client, model, reply):
    model.queue_text(reply)
    model.queue_json(build_recipe_text())

    assert (await generate(client)).status_code == 200


async def test_a_second_violation_fails_with_its_reason_and_no_recipe(client, model):
    model.queue_json(build_recipe_text("Bœuf"))
    model.queue_json(build_recipe_text("Poulet"))

    response = await generate(client, language="fr")

    assert response.status_code == 502
    assert response.json().keys() == {"code", "message"}
    assert "«\u00a0Poulet\u00a0» est carné" in response.json()["message"]


async def test_a_malformed_reply_uses_up_the_only_retry(client, model):
    model.queue_text("not json")
    model.queue_json(build_recipe_text("Beef"))

    response = await generate(client)

    assert (response.json()["code"], len(model.requests)) == ("recipe_rejected", 2)


async def test_two_malformed_replies_fail(client, model):
    model.queue_text("not json")
    model.queue_text("not json")

    assert (await generate(client)).json()["code"] == "model_output_invalid"


async def test_a_model_outage_is_not_retried(client, model):
    model.queue_status(500)

    response = await generate(client)

    assert (response.json()["code"], len(model.requests)) == ("model_failed", 1)


async def test_an_avoided_food_is_rejected(client, model):
    model.queue_json(build_recipe_text("Pecans"))
    model.queue_json(build_recipe_text("Walnuts"))

    assert (await generate(client, avoid=["nuts"])).json()["code"] == "recipe_rejected"


@pytest.mark.parametrize(("is_enabled", "expected"), [(True, ["Vegetarian"]), (False, [])])
async def test_the_prompt_has_facts_only_while_memory_is_on(client, model, is_enabled, expected):
    await client.post("/memory", json={"id": str(uuid4()), "text": "Vegetarian"})
    await client.patch("/profile", json={"memoryEnabled": is_enabled})
    model.queue_json(build_recipe_text())

    await generate(client)

    assert model.get_prompt_data()["userFacts"] == expected


async def test_the_prompt_has_no_identifier(client, model, user):
    model.queue_json(build_recipe_text())

    await generate(client, dishType="Cake for dana@example.com")

    request_body = model.requests[0].content.decode()
    assert "dana@example.com" not in request_body
    assert str(user.id) not in request_body


@pytest.mark.parametrize(
    "fields", [{"servings": 0}, {"servings": 21}, {"dishType": " "}, {"category": "fish"}]
)
async def test_an_invalid_request_does_not_reach_the_model(client, model, fields):
    response = await generate(client, **fields)

    assert (response.status_code, model.requests) == (422, [])
