"""Splits text into words, and lists the dictionary forms that a word may have."""

import re
import unicodedata
from collections.abc import Container
from dataclasses import dataclass
from functools import lru_cache

from shamash.core.diacritics import HEBREW_MARKS
from shamash.library.text.hebrew import FINAL_LETTERS, is_hebrew, strip_prefixes
from shamash.library.text.normalization import fold_text

# An apostrophe or a geresh belongs to a Hebrew word (צ׳דר) and separates Latin words (d'agneau).
# "Free of" is one token, so that "milk free of lactose" does not contain "milk free".
TOKEN = re.compile(
    rf"""(?<!-)(?i:free\ (?:of|from))\b
      | [א-ת](?:[א-ת{HEBREW_MARKS}'’׳]|["״](?=[א-ת]))*
      | [^\W\d_א-ת]+
      | [,;.:!?()\[\]/&+\n–—]""",
    re.VERBOSE,
)
# Ignored, so that "lait de coco" and "goat's milk" are phrases of two words.
CONNECTORS = frozenset({"d", "de", "du", "of", "s"})
# Without their accents these are other words: pâte (dough), mais (but), glace (ice cream).
ACCENT_SENSITIVE_WORDS = frozenset({"pâté", "pâtés", "maïs", "glacé", "glacés"})

LATIN_SUFFIX_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"s$", ""),
        (r"(?<=u)x$", ""),
        (r"(?<=[osxzh])es$", ""),
        (r"ies$", "y"),
        (r"ves$", "f"),
    ]
]
# Plural and construct endings, with final letters already replaced by their medial forms.
HEBREW_SUFFIX_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(?<=..)(?:ימ|ות|י)$", ""),
        (r"(?<=..)(?:ימ|ות|י|ת)$", "ה"),
        (r"(?<=..)י$", "ימ"),
        (r"(?<=..)יות$", "ית"),
    ]
]


@dataclass(frozen=True, slots=True)
class Word:
    """A word or a punctuation mark."""

    spelling: str
    normalized: str


def normalize_word(word: str) -> str:
    if word.lower() in ACCENT_SENSITIVE_WORDS:
        return word.lower()
    return re.sub("['\"״]", "", fold_text(word)).translate(FINAL_LETTERS)


def split_words(text: str) -> list[Word]:
    tokens = TOKEN.findall(unicodedata.normalize("NFKC", text))
    words = (Word(token, normalize_word(token)) for token in tokens)
    return [word for word in words if word.normalized and word.normalized not in CONNECTORS]


@lru_cache(maxsize=8192)
def list_forms(word: str) -> tuple[tuple[str, str], ...]:
    """Return each (Hebrew prefix, dictionary form) of a normalized `word`, most literal first."""
    stems = strip_prefixes(word) if is_hebrew(word) else [word]
    rules = HEBREW_SUFFIX_RULES if is_hebrew(word) else LATIN_SUFFIX_RULES
    forms = [
        (word.removesuffix(stem), form)
        for stem in stems
        for form in (stem, *(pattern.sub(replacement, stem) for pattern, replacement in rules))
    ]
    return tuple(dict.fromkeys(forms))


def has_form_in(word: Word, dictionary_forms: Container[str]) -> bool:
    return any(form in dictionary_forms for _, form in list_forms(word.normalized))
