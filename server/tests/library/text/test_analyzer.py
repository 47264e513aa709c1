import pytest

from shamash.core.language import Language
from shamash.library.paths import GLOSSARY_DIRECTORY
from shamash.library.text.analyzer import Analyzer


@pytest.fixture(scope="module")
def analyzer():
    return Analyzer(GLOSSARY_DIRECTORY)


def extract_tokens(analyzer, text, language="en"):
    terms = analyzer.extract_terms(text, Language(language))
    return [token for term in terms for token in term.tokens]


@pytest.mark.parametrize(
    ("text", "language"),
    [("Shabbos", "en"), ("the Sabbath", "en"), ("Chabbat", "fr"), ("שַׁבָּת", "he"), ("ובשבת", "he")],
)
def test_spellings_and_translations_share_a_token(analyzer, text, language):
    assert extract_tokens(analyzer, text, language) == ["#shabbat"]


@pytest.mark.parametrize("text", ["Succos", "Souccoth", "Sukkoth"])
def test_unlisted_transliteration_matches_its_term(analyzer, text):
    assert extract_tokens(analyzer, text) == ["#sukkot"]


@pytest.mark.parametrize("text", ["מזוזה", "מזזה", "מזוזת", "למזוזות"])
def test_hebrew_word_matches_when_defective_or_inflected(analyzer, text):
    assert extract_tokens(analyzer, text, "he") == ["#mezuzah"]


def test_hebrew_word_that_starts_like_a_particle_stays_whole(analyzer):
    assert extract_tokens(analyzer, "בשר", "he") == ["#meat"]


def test_phrase_wins_over_its_words(analyzer):
    assert extract_tokens(analyzer, "the Day of Atonement") == ["#yom kippur"]


def test_hebrew_phrase_matches_with_particles(analyzer):
    assert extract_tokens(analyzer, "ביום הכפורים", "he") == ["#yom kippur"]


def test_french_elision_is_split_but_an_inner_apostrophe_is_not(analyzer):
    assert extract_tokens(analyzer, "l’omer de Pessa'h", "fr") == ["#omer", "#passover"]


def test_same_letters_are_read_in_the_language_of_the_text(analyzer):
    assert extract_tokens(analyzer, "pain", "fr") == ["#bread"]
    assert extract_tokens(analyzer, "pain", "en") == ["#pain"]


def test_exact_form_does_not_match_other_words_of_its_stem(analyzer):
    assert extract_tokens(analyzer, "offering offered") == ["#sacrifice", "en:offer"]


def test_word_outside_the_glossary_is_stemmed(analyzer):
    assert extract_tokens(analyzer, "telescopes") == extract_tokens(analyzer, "telescope")


def test_language_of_the_text_overrides_the_language_of_the_user(analyzer):
    assert analyzer.detect_latin_language("Pourquoi du pain ?", Language.EN) == Language.FR
