import pytest

from shamash.core.language import Language
from shamash.library.text.homonyms import is_homonym


@pytest.mark.parametrize(
    ("form", "language"),
    [("holidays", "en"), ("new year", "en"), ("fetes", "fr"), ("התשובה", "en")],
)
def test_inflected_homonym_is_recognized(form, language):
    assert is_homonym(form, Language(language))


@pytest.mark.parametrize("form", ["shabbat", "בשבת"])
def test_unambiguous_term_is_not_a_homonym(form):
    assert not is_homonym(form, Language.EN)
