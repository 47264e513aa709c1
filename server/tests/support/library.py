"""A small library for tests. The texts are invented; only their titles are real."""

import json

import yaml
from rich.console import Console
from rich.progress import Progress

from shamash.library.importing.importer import import_files


def build_version(title="Kitzur Shulchan Arukh", text=(("A sentence.",),), **fields):
    return {
        "title": title,
        "language": "en",
        "versionTitle": "Test Translation",
        "license": "CC-BY",
        "categories": ["Halakhah"],
        "sectionNames": ["Chapter", "Paragraph"],
        "text": text,
    } | fields


def write_versions(directory, *versions):
    directory.mkdir(parents=True, exist_ok=True)
    for index, version in enumerate(versions):
        (directory / f"{index}.json").write_text(json.dumps(version))
    return directory


def import_directory(source_directory, library_directory):
    return import_files(source_directory, library_directory, Progress(console=Console(quiet=True)))


def localize(english):
    return {"en": english, "fr": f"FR {english}", "he": f"HE {english}"}


def build_topic(topic_id, title, terms, **fields):
    return {
        "id": topic_id,
        "title": localize(title),
        "terms": {"en": terms},
        "summary": localize(f"About {title}."),
        "isPracticalRuling": True,
        "references": [],
    } | fields


def write_guide(directory, *topics):
    directory.mkdir(parents=True, exist_ok=True)
    (directory / "topics.yaml").write_text(yaml.safe_dump(list(topics)))
    return directory


MISHNAH = {"categories": ["Mishnah"]}
BIBLE = {"categories": ["Tanakh"]}

VERSIONS = [
    build_version(
        "Test Code",
        [
            ["On Shabbos the table is laid.", "Two candles are lit for Shabbos.", "Sing at dusk."],
            ["After meat, wait before drinking milk."],
            [],
            ["On Yom Tov one may cook for guests."],
            ["On Shabbos one may not cook."],
            ["A generous person gives charity."],
            ["The capital of a loan is repaid first."],
        ],
    ),
    build_version(
        "Test Code",
        [["", "שְׁנֵי נֵרוֹת לְשַׁבָּת"], [], ["וּבַחֲנֻכָּה שָׂמִים אֶת הַשֶּׁמֶן בַּחַלּוֹן"]],
        language="he",
        heTitle="ספר הבדיקה",
        versionTitle="Test Edition",
        license="Public Domain",
        versionSource="Scanned from https://example.com/edition",
    ),
    build_version(
        "Pirkei Avot",
        [["If it is not here, then it is there.", "A generous person is rich."]],
        heTitle="משנה אבות",
        **MISHNAH,
    ),
    build_version("Mishnah Shabbat", [["A first teaching."], ["A second teaching."]], **MISHNAH),
    build_version("Exodus", [["First verse.", "No spark then.", "Be generous."]], **BIBLE),
    build_version("Exodus", [["Premier verset."]], versionTitle="Bible de test [fr]", **BIBLE),
]

TOPICS = [
    build_topic(
        "driving",
        "Driving on Shabbat",
        ["car", "taxi"],
        references=["Exodus 1:2", "Leviticus 1:1"],
        positions={"orthodox": localize("Never."), "reform": localize("A choice.")},
        customs={"sephardi": localize("A custom.")},
        rulings=[
            {
                "id": "test-responsum",
                "movement": "conservative",
                "title": "A Test Responsum",
                "issuer": "Test Committee",
                "year": 1950,
                "url": "https://example.com/responsum",
                "summary": localize("Allows one journey."),
            }
        ],
    ),
    build_topic("mezuzah", "The mezuzah", ["doorpost"]),
    build_topic("animals", "Kindness to animals", ["vegetarian"], isPracticalRuling=False),
    build_topic("identity", "Who is a Jew", ["descent"]),
]
