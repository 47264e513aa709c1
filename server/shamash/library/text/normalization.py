"""Splits text into words and reduces their spelling variants."""

import re
import unicodedata

from shamash.core.language import Language

# Accents, Hebrew vowel points and cantillation marks, but not the maqaf, which separates words.
DIACRITICS = re.compile("[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]+")
APOSTROPHES = re.compile("[’‘ʼ`׳]")
FRENCH_ELISION = re.compile(r"\b(?:[cdjlmnst]|\w*qu)'")
ENGLISH_CLITIC = re.compile(r"'(?:s|m|re|ve|ll|d)\b")
INNER_PUNCTUATION = re.compile(r"'|(?<=[א-ת])[\"״”](?=[א-ת])")
WORD = re.compile(r"[a-z]+|[א-ת]+")

HEBREW_PREFIX = re.compile(r"ו?(?:כש|ש|ד)?(?:[בלכ]|מ?ה?)")
HEBREW_SUFFIX = re.compile(r"(?<=...)(?:ותיהם|ותיו|יהם|יהן|יות|ים|ין|ות|יו|תו|תי|נו|ה|ת|ו|י)$")
HEBREW_VOWEL_LETTER = re.compile(r"(?<=.)[וי](?=.)")
HEBREW_FINAL_LETTERS = str.maketrans("ךםןףץ", "כמנפצ")
MAX_HEBREW_PREFIX_LENGTH = 4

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
        (r"w", "v"),
        (r"(.)\1", r"\1"),
        (r"(?<=[aeiou])(?:th|s|te)$", "t"),
        (r"(?<=[aeiou])ne$", "n"),
        (r"(?<=[ae])h$", ""),
    ]
]


def fold_text(text: str) -> str:
    """Return `text` in lower case, without diacritics and with one kind of apostrophe."""
    decomposed = unicodedata.normalize("NFKD", text.lower().replace("œ", "oe"))
    return APOSTROPHES.sub("'", DIACRITICS.sub("", decomposed))


def split_words(text: str, language: Language) -> list[str]:
    clitic = FRENCH_ELISION if language == Language.FR else ENGLISH_CLITIC
    return WORD.findall(INNER_PUNCTUATION.sub("", clitic.sub(" ", fold_text(text))))


def is_hebrew(word: str) -> bool:
    return "א" <= word[0] <= "ת"


def strip_hebrew_prefixes(word: str) -> list[str]:
    """Return `word`, then each reading of it as particles followed by at least two letters."""
    max_length = min(MAX_HEBREW_PREFIX_LENGTH, len(word) - 2)
    lengths = [n for n in range(1, max_length + 1) if HEBREW_PREFIX.fullmatch(word[:n])]
    return [word, *(word[length:] for length in lengths)]


def stem_hebrew(word: str) -> str:
    """Drop the suffix and the vowel letters, so that full and defective spellings agree."""
    base = HEBREW_SUFFIX.sub("", word).translate(HEBREW_FINAL_LETTERS)
    consonants = HEBREW_VOWEL_LETTER.sub("", base)
    return consonants if len(consonants) >= 3 else base


def normalize_transliteration(word: str) -> str:
    """Return a key that Sukkot, Succos and Souccoth share."""
    for pattern, replacement in TRANSLITERATION_RULES:
        word = pattern.sub(replacement, word)
    return word
