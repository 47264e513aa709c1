import pytest

from shamash.library.passages import Work
from shamash.library.search.references import ReferenceParser

PARSER = ReferenceParser(
    [
        Work("Pirkei Avot", "משנה אבות", "mishnah"),
        Work("Mishnah Shabbat", "משנה שבת", "mishnah"),
        Work("Exodus", "שמות", "bible"),
        Work("Deuteronomy", "דברים", "bible"),
        Work("Psalms", "תהילים", "bible"),
        Work("I Samuel", None, "bible"),
        Work("Shulchan Arukh, Orach Chayim", "אורח חיים", "practical_code"),
    ]
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("What does Avot 1:14 mean?", "Pirkei Avot 1:14"),
        ("Pirkei Avos chapter 1, mishnah 14", "Pirkei Avot 1:14"),
        ("מה כתוב באבות א, יד?", "Pirkei Avot 1:14"),
        ("Que dit l’Exode 20,8 ?", "Exodus 20:8"),
        ("Exodus 20:8-11", "Exodus 20:8-11"),
        ("Read me Psalm 23 please", "Psalms 23"),
        ("תהילים כ״ג", "Psalms 23"),
        ("1 Samuel 3:4", "I Samuel 3:4"),
        ("Shabbat 7:2", "Mishnah Shabbat 7:2"),
        ("Shulchan Aruch Orach Chaim 263:4", "Shulchan Arukh, Orach Chayim 263:4"),
    ],
)
def test_reference_is_found(text, expected):
    assert PARSER.find_references(text) == [expected]


@pytest.mark.parametrize("text", ["Is Shabbat 25 hours long?", "דברים לא כשרים", "Exodus", ""])
def test_ordinary_words_are_not_a_reference(text):
    assert PARSER.find_references(text) == []
