"""Hebrew morphology: attached particles, suffixes, and full or defective spelling."""

import re
from itertools import product

PREFIX = re.compile(r"ו?(?:כש|ש)?(?:[בלכ]|מ?ה?)")
MAX_PREFIX_LENGTH = 4
SUFFIX = re.compile(r"(?<=...)(?:ותיהם|ותיו|יהם|יהן|יות|ים|ין|ות|יו|תו|תי|נו|ה|ת|ו|י)$")
VOWEL_LETTER = re.compile(r"(?<=.)([וי])(?=.)")
FINAL_LETTERS = str.maketrans("ךםןףץ", "כמנפצ")
# Shorter words have too many unrelated neighbors to be matched in any other form.
MIN_STEM_LENGTH = 3

# The plural, construct and possessive endings that replace each ending. The first match applies.
INFLECTIONS_BY_ENDING = {
    "ים": ["ין", "י", "יו", "יהם"],
    "ין": ["ים", "י"],
    "ות": ["ותיו", "ותיהם"],
    "ה": ["ת", "ות", "תו", "תי", "תה"],
    "": ["ים", "ין", "ות", "ו", "י", "יו"],
}


def is_hebrew(word: str) -> bool:
    return "א" <= word[0] <= "ת"


def strip_prefixes(word: str) -> list[str]:
    """Return `word`, then each reading of it as particles followed by at least two letters."""
    max_length = min(MAX_PREFIX_LENGTH, len(word) - 2)
    lengths = [length for length in range(1, max_length + 1) if PREFIX.fullmatch(word[:length])]
    return [word, *(word[length:] for length in lengths)]


def stem_word(word: str) -> str:
    """Drop the suffix and the vowel letters. Unrelated words often share such a stem."""
    base = SUFFIX.sub("", word).translate(FINAL_LETTERS)
    consonants = VOWEL_LETTER.sub("", base)
    return consonants if len(consonants) >= MIN_STEM_LENGTH else base


def list_spellings(word: str) -> list[str]:
    """Return `word` with and without each vowel letter: the codes write חנוכה as חנכה."""
    parts = VOWEL_LETTER.split(word)
    choices = [(part, "") if index % 2 else (part,) for index, part in enumerate(parts)]
    spellings = dict.fromkeys(map("".join, product(*choices)))
    return [spelling for spelling in spellings if len(spelling) >= MIN_STEM_LENGTH]


def list_inflections(word: str) -> list[str]:
    ending = next(filter(word.endswith, INFLECTIONS_BY_ENDING), "")
    bases = list_spellings(word.removesuffix(ending).translate(FINAL_LETTERS))
    return [base + suffix for base in bases for suffix in INFLECTIONS_BY_ENDING[ending]]
