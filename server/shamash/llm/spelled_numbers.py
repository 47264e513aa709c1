"""Finds phone and account numbers that are spelled in words, as a transcript may have them."""

import re

MIN_WORD_COUNT = 7
# A French number of ten digits can be as short as "zéro six douze quinze trente vingt".
MIN_WORD_COUNT_FROM_ZERO = 5

_ZERO_WORDS = "zero oh zéro אפס"
_ENGLISH_WORDS = """one two three four five six seven eight nine ten eleven twelve thirteen fourteen
    fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty
    ninety double triple"""
_FRENCH_WORDS = """un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze
    quinze seize vingt vingts trente quarante cinquante soixante septante huitante nonante"""
_HEBREW_WORDS = """אחת אחד שתיים שתים שניים שלוש שלש שלושה ארבע ארבעה חמש חמישה שש שישה שבע שבעה
    שמונה תשע תשעה עשר עשרה עשרים שלושים ארבעים חמישים שישים שבעים שמונים תשעים"""
_WORDS = frozenset(f"{_ZERO_WORDS} {_ENGLISH_WORDS} {_FRENCH_WORDS} {_HEBREW_WORDS}".split())

_WORD = rf"(?:{'|'.join(sorted(_WORDS))})\b"
# "Et" and "ו" join tens and units.
_NEXT_WORD = rf"[\s,-]{{1,3}}(?:et[ -]|ו)?{_WORD}"
_SPELLED_NUMBER = re.compile(
    rf"""\b(?:
        (?:{"|".join(_ZERO_WORDS.split())})(?:{_NEXT_WORD}){{{MIN_WORD_COUNT_FROM_ZERO - 1},}}
      | {_WORD}(?:{_NEXT_WORD}){{{MIN_WORD_COUNT - 1},}}
    )""",
    re.IGNORECASE | re.VERBOSE,
)


def replace_spelled_numbers(text: str, placeholder: str) -> str:
    # Counting is much faster than _SPELLED_NUMBER. Punctuation may hide the first and last word.
    words = text.lower().replace(",", " ").replace("-", " ").split()
    if sum(map(_WORDS.__contains__, words)) < MIN_WORD_COUNT_FROM_ZERO - 2:
        return text
    return _SPELLED_NUMBER.sub(placeholder, text)
