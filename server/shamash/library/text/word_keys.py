"""The keys under which a glossary form is stored and a word is looked up.

A key's first character is its kind: "=" an exact spelling, "-" a defective Hebrew spelling,
"+" a Hebrew inflection, "~" a transliteration. Any other key is a stem.
"""

import threading

import Stemmer

from shamash.core.language import Language
from shamash.library.text import hebrew
from shamash.library.text.normalization import normalize_transliteration

# Shorter ones collide with ordinary words.
MIN_TRANSLITERATED_WORD_LENGTH = 5
MIN_TRANSLITERATION_LENGTH = 4

STEMMERS = {Language.EN: Stemmer.Stemmer("english"), Language.FR: Stemmer.Stemmer("french")}
# A PyStemmer instance must not be called from two threads at once.
STEMMER_LOCK = threading.Lock()


def get_stems(word: str, language: Language) -> list[str]:
    """Return the stem of each reading of `word`. Only a Hebrew word has several."""
    if hebrew.is_hebrew(word):
        return list(dict.fromkeys(map(hebrew.stem_word, get_long_readings(word))))
    stemmer_language = Language.FR if language == Language.FR else Language.EN
    with STEMMER_LOCK:
        stem: str = STEMMERS[stemmer_language].stemWord(word)
    # Without their accents, French participles keep an "e" that the stemmer would remove.
    if stemmer_language == Language.FR and len(stem) > 4:
        stem = stem.removesuffix("e")
    return [f"{stemmer_language}:{stem}"]


def get_long_readings(word: str) -> list[str]:
    readings = hebrew.strip_prefixes(word)
    return [word, *(reading for reading in readings[1:] if len(reading) >= hebrew.MIN_STEM_LENGTH)]


def get_exact_key(word: str, language: Language) -> str:
    return f"={word}" if hebrew.is_hebrew(word) else f"={language}:{word}"


def get_transliteration_keys(word: str) -> list[str]:
    transliteration = normalize_transliteration(word)
    is_distinctive = (
        len(word) >= MIN_TRANSLITERATED_WORD_LENGTH
        and len(transliteration) >= MIN_TRANSLITERATION_LENGTH
    )
    return [f"~{transliteration}"] if is_distinctive else []


def get_form_keys(word: str, language: Language, is_transliterated: bool) -> list[str]:
    """Return the keys of a one-word glossary form."""
    if hebrew.is_hebrew(word):
        return [
            f"={word}",
            *(f"-{spelling}" for spelling in hebrew.list_spellings(word) if spelling != word),
            *(f"+{inflection}" for inflection in hebrew.list_inflections(word)),
        ]
    transliteration_keys = get_transliteration_keys(word) if is_transliterated else []
    return [get_exact_key(word, language), *get_stems(word, language), *transliteration_keys]


def get_lookup_keys(word: str, language: Language) -> list[str]:
    """Return the keys that may match a word of a text, from the most to the least exact."""
    if not hebrew.is_hebrew(word):
        return get_form_keys(word, language, is_transliterated=True)
    readings = get_long_readings(word)
    # A two-letter reading is the least likely: שלחן is a table, not של and חן.
    shortest_reading = hebrew.strip_prefixes(word)[-1]
    return [
        *(f"{kind}{reading}" for reading in readings for kind in "=-"),
        *(f"+{reading}" for reading in readings),
        f"={shortest_reading}",
    ]


def get_phrase_keys(word: str, language: Language) -> frozenset[str]:
    """Return the keys of a word within a phrase, where its neighbors make a loose match safe."""
    if hebrew.is_hebrew(word):
        return frozenset(map(hebrew.stem_word, hebrew.strip_prefixes(word)))
    return frozenset([*get_stems(word, language), f"~{normalize_transliteration(word)}"])


def get_phrase_form_keys(word: str, language: Language) -> frozenset[str]:
    """Return the keys of a word of a glossary phrase, whose first letters are never particles."""
    if hebrew.is_hebrew(word):
        return frozenset([hebrew.stem_word(word)])
    return get_phrase_keys(word, language)
