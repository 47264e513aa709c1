from unittest.mock import ANY

import pytest


async def search(client, query, language="en"):
    response = await client.get(
        "/places/search", params={"q": query}, headers={"Accept-Language": language}
    )
    assert response.status_code == 200
    return response.json()["items"]


async def test_result_has_everything_that_a_place_needs(client):
    assert await search(client, "Monsey") == [
        {
            "name": "Monsey",
            "district": None,
            "region": "New York",
            "country": "United States",
            "countryCode": "US",
            "lat": pytest.approx(41.11, abs=0.01),
            "lon": pytest.approx(-74.07, abs=0.01),
            "timezone": "America/New_York",
            "isIsrael": False,
            "labels": ANY,
        }
    ]


@pytest.mark.parametrize(
    ("language", "expected_names"),
    [
        ("en", ("London", "England", "United Kingdom")),
        ("fr", ("Londres", "Angleterre", "Royaume-Uni")),
        ("he", ("לונדון", "אנגליה", "בריטניה")),
    ],
)
async def test_names_follow_accept_language(client, language, expected_names):
    place = (await search(client, "London", language))[0]

    assert (place["name"], place["region"], place["country"]) == expected_names


async def test_result_has_its_label_in_every_language(client):
    assert (await search(client, "London"))[0]["labels"] == {
        "en": {"name": "London", "region": "England"},
        "fr": {"name": "Londres", "region": "Angleterre"},
        "he": {"name": "לונדון", "region": "אנגליה"},
    }


@pytest.mark.parametrize("query", ["", " ,-", "🕯️", "zzzzqq"])
async def test_query_without_a_match_returns_an_empty_list(client, query):
    assert await search(client, query) == []


async def test_overlong_query_is_refused(client):
    response = await client.get("/places/search", params={"q": "a" * 101})

    assert response.status_code == 422


async def test_response_is_not_cached(client):
    response = await client.get("/places/search", params={"q": "Paris"})

    assert response.headers["Cache-Control"] == "no-store"
