import pytest

from shamash.library.prose_references import has_unverified_reference
from tests.support.chat import VERSE


@pytest.mark.parametrize(
    "text",
    [
        "So rules Orach Chayim 999:9.",
        "So rules Orach Chayim 999.",
        "See *Berakhot* 64b.",
        "So says Leviticus 35:3.",
        "So says Daniel 35:3.",
        "Selon Exode 35,4.",
        "ראו קיצור שלחן ערוך קלט, צט.",
        "ככתוב (שמות כ, ח).",
        "כך נפסק באורח חיים סימן רס״ג סעיף ד׳.",
        "Read https://example.com/responsum.",
    ],
)
def test_flags_a_reference_that_was_not_retrieved(text):
    assert has_unverified_reference(text, [VERSE])


@pytest.mark.parametrize(
    "text", ["So says Exode 35:3.", "Selon Exode 35,3.", "See Exodus 35.", "ככתוב בשמות ל״ה, ג׳."]
)
def test_accepts_a_retrieved_reference_in_any_language(text):
    assert not has_unverified_reference(text, [VERSE])


@pytest.mark.parametrize(
    "text",
    [
        "On Friday 18:30 is late.",
        "It is in Genesis.[1]\n\n2. Rest.",
        "יש דברים לא כל כך פשוטים.",
        "דברים אלה, אם כן, אסורים.",
    ],
)
def test_ordinary_numbers_and_words_are_not_references(text):
    assert not has_unverified_reference(text, [VERSE])
