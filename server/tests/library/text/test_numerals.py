import pytest

from shamash.library.text.numerals import format_hebrew_numeral, parse_hebrew_numeral


@pytest.mark.parametrize(
    ("number", "numeral"), [(1, "א"), (14, "יד"), (15, "טו"), (116, "קטז"), (697, "תרצז")]
)
def test_number_and_numeral_correspond(number, numeral):
    assert format_hebrew_numeral(number) == numeral
    assert parse_hebrew_numeral(numeral) == number


def test_word_is_not_a_numeral():
    assert parse_hebrew_numeral("ברא") is None
