import asyncio
from uuid import uuid4

from shamash.recipes import service
from tests.support.recipes import build_recipe_body

RECIPE_PATH = f"/recipes/{uuid4()}"


async def list_titles(client):
    return [recipe["title"] for recipe in (await client.get("/recipes")).json()["items"]]


async def test_a_saved_recipe_is_listed_whole(client):
    body = build_recipe_body("אורז", holiday="passover", allowsKitniyot=True)
    await client.put(RECIPE_PATH, json=body)

    (recipe,) = (await client.get("/recipes")).json()["items"]

    assert {name: recipe[name] for name in body} == body


async def test_pages_run_from_the_newest_recipe(client):
    for title in ("First", "Second"):
        await client.put(f"/recipes/{uuid4()}", json=build_recipe_body(title=title))

    first_page = (await client.get("/recipes?limit=1")).json()
    second_page = (await client.get("/recipes", params={"cursor": first_page["nextCursor"]})).json()

    assert [page["items"][0]["title"] for page in (first_page, second_page)] == ["Second", "First"]


async def test_concurrent_retries_store_one_recipe(client):
    requests = [client.put(RECIPE_PATH, json=build_recipe_body()) for _ in range(4)]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} == {200}
    assert await list_titles(client) == ["Supper"]


async def test_an_edit_replaces_the_content(client):
    await client.put(RECIPE_PATH, json=build_recipe_body())

    await client.put(RECIPE_PATH, json=build_recipe_body(title="Lunch"))

    assert await list_titles(client) == ["Lunch"]


async def test_an_edit_that_breaks_the_category_names_the_ingredient(client):
    body = build_recipe_body("Salt", "Sliced pastrami", category="dairy")

    response = await client.put(RECIPE_PATH, json=body)

    assert response.status_code == 422
    assert response.json()["message"].startswith("“Sliced pastrami” is meat")


async def test_a_refused_edit_keeps_the_stored_recipe(client):
    await client.put(RECIPE_PATH, json=build_recipe_body())

    await client.put(RECIPE_PATH, json=build_recipe_body("Butter", title="Lunch"))

    assert await list_titles(client) == ["Supper"]


async def test_braces_in_a_refused_ingredient_stay_text(client):
    response = await client.put(RECIPE_PATH, json=build_recipe_body("{food} {0} butter"))

    assert "“{food} {0} butter”" in response.json()["message"]


async def test_a_deleted_recipe_is_not_listed(client):
    await client.put(RECIPE_PATH, json=build_recipe_body())

    await client.delete(RECIPE_PATH)

    assert await list_titles(client) == []


async def test_the_limit_refuses_a_new_recipe_but_not_an_edit(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_RECIPE_COUNT", 1)
    await client.put(RECIPE_PATH, json=build_recipe_body())

    creation = await client.put(f"/recipes/{uuid4()}", json=build_recipe_body())
    edit = await client.put(RECIPE_PATH, json=build_recipe_body(title="Lunch"))

    assert (creation.json()["code"], edit.status_code) == ("recipe_limit", 200)


async def test_the_export_has_the_ingredients(client):
    await client.put(RECIPE_PATH, json=build_recipe_body("Carrots"))

    (recipe,) = (await client.get("/export")).json()["records"]["recipes"]

    assert recipe["ingredients"] == [{"name": "Carrots", "qty": "1"}]
