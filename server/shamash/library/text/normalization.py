"""Splits text into words and reduces their spelling variants."""

import re

from shamash.core.diacritics import remove_diacritics
from shamash.core.language import Language

APOSTROPHES = re.compile("[’‘ʼ`׳]")
FRENCH_ELISION = re.compile(r"\b(?:[cdjlmnst]|\w*qu)'")
ENGLISH_CLITIC = re.compile(r"'(?:s|m|re|ve|ll|d)\b")
INNER_PUNCTUATION = re.compile(r"'|(?<=[א-ת])[\"״”](?=[א-ת])")
WORD = re.compile(r"[a-z]+|[א-ת]+|[0-9]+")

# Applied in order. They merge English, Ashkenazi and French transliterations of a Hebrew word.
TRANSLITERATION_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"sch|sh|ch|kh", "h"),
        (r"ph", "f"),
        (r"t[sz]", "z"),
        (r"ck|[cq]", "k"),
        (r"gu(?=[ei])", "g"),
        (r"ou|oo", "u"),
        (r"ee|y", "i"),
        (r"[ae]i", "e"),
        (r"(.)\1", r"\1"),
        (r"(?<=[aeiou])(?:th|s|te)$", "t"),
        (r"(?<=[aeiou])ne$", "n"),
        (r"(?<=[ae])h$", ""),
    ]
]


def fold_text(text: str) -> str:
    """Return `text` in lower case, without diacritics and with one kind of apostrophe."""
    return APOSTROPHES.sub("'", remove_diacritics(text.lower().replace("œ", "oe")))


def split_words(text: str, language: Language) -> list[str]:
    clitic = FRENCH_ELISION if language == Language.FR else ENGLISH_CLITIC
    return WORD.findall(INNER_PUNCTUATION.sub("", clitic.sub(" ", fold_text(text))))


def normalize_transliteration(word: str) -> str:
    """Return a key that Sukkot, Succos and Souccoth share."""
    for pattern, replacement in TRANSLITERATION_RULES:
        word = pattern.sub(replacement, word)
    return word
