import pytest

from shamash.library.dependencies import provide_library


@pytest.fixture(autouse=True)
def use_test_library(app, library):
    app.dependency_overrides[provide_library] = lambda: library
    yield
    del app.dependency_overrides[provide_library]


async def get_source(client, source_id, language="en"):
    response = await client.get(f"/library/sources/{source_id}", params={"language": language})
    assert response.status_code == 200
    return response.json()


async def test_passage_has_hebrew_and_translation_each_with_its_credit(client):
    source = await get_source(client, "passage:test-code-1-2")

    assert source["hebrew"] == {
        "language": "he",
        "text": "שְׁנֵי נֵרוֹת לְשַׁבָּת",
        "versionTitle": "Test Edition",
        "license": "Public Domain",
        "sourceUrl": "https://example.com/edition",
    }
    assert source["translation"]["text"] == "Two candles are lit for Shabbos."
    assert source["translation"]["license"] == "CC-BY"
    assert source["url"] == "https://www.sefaria.org/Test_Code.1.2"


async def test_french_user_gets_the_french_title_and_translation(client):
    source = await get_source(client, "passage:exodus-1-1", "fr")

    assert (source["title"], source["translation"]["text"]) == ("Exode 1:1", "Premier verset.")


async def test_missing_french_translation_falls_back_to_english(client):
    source = await get_source(client, "passage:exodus-1-2", "fr")

    assert source["translation"]["language"] == "en"


async def test_hebrew_title_uses_hebrew_numerals(client):
    source = await get_source(client, "passage:test-code-1-2", "he")

    assert source["title"] == "ספר הבדיקה א, ב"


async def test_language_defaults_to_the_request_header(client):
    response = await client.get("/library/sources/guide:driving", headers={"Accept-Language": "fr"})

    assert response.json()["title"] == "FR Driving on Shabbat"


async def test_topic_is_labelled_as_model_written(client):
    source = await get_source(client, "guide:driving")

    assert source["kind"] == "guide"
    assert "Written by an AI model" in source["notice"]


async def test_topic_links_only_its_imported_references(client):
    source = await get_source(client, "guide:driving")

    assert source["references"] == [
        {"reference": "Exodus 1:2", "sourceId": "passage:exodus-1-2"},
        {"reference": "Leviticus 1:1", "sourceId": None},
    ]


@pytest.mark.parametrize(
    ("language", "expected_references"),
    [("fr", ["Exode 1:2", "Lévitique 1:1"]), ("he", ["שמות א, ב", "ויקרא א, א"])],
)
async def test_topic_references_are_translated(client, language, expected_references):
    source = await get_source(client, "guide:driving", language)

    assert [item["reference"] for item in source["references"]] == expected_references


async def test_ruling_has_the_summary_and_link(client):
    source = await get_source(client, "ruling:test-responsum")

    assert source["text"] == "Allows one journey."
    assert source["url"] == "https://example.com/responsum"


@pytest.mark.parametrize("source_id", ["passage:leviticus-1-1", "guide:none", "ruling:", "driving"])
async def test_unknown_source_is_not_found(client, source_id):
    response = await client.get(f"/library/sources/{source_id}")

    assert response.status_code == 404
