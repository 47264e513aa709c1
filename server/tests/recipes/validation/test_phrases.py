from pathlib import Path

import pytest

from tests.support.recipe_phrases import classify_ingredient, read_phrase_table

PHRASES = read_phrase_table(Path(__file__).with_name("phrases.txt"))


@pytest.mark.parametrize(("name", "expected_classes"), PHRASES)
def test_an_ingredient_has_its_classes(name, expected_classes):
    assert classify_ingredient(name) == expected_classes
