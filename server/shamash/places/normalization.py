"""Search keys: the form in which names and queries are compared."""

import re

from shamash.core.diacritics import remove_diacritics

# NFKD does not decompose these letters. Hebrew final forms become medial, for prefix matching.
LETTER_REPLACEMENTS = str.maketrans(
    {"ł": "l", "ø": "o", "đ": "d", "ð": "d", "ı": "i", "ħ": "h", "æ": "ae", "œ": "oe", "þ": "th"}
    | {"ך": "כ", "ם": "מ", "ן": "נ", "ף": "פ", "ץ": "צ"}
)
APOSTROPHES_AND_QUOTES = re.compile(r"[׳״'\"`‘’ʻʼʾʿ]")
WORD = re.compile(r"[^\W_]+")
# French districts: "Paris 17e" is listed as "Paris 17".
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(e|er|eme)\b")
ABBREVIATIONS = {"st": "saint", "ste": "sainte", "mt": "mount", "ft": "fort"}
ARTICLES = {"the", "le", "la", "les"}


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents or punctuation."""
    folded_text = APOSTROPHES_AND_QUOTES.sub("", remove_diacritics(text).casefold())
    if not folded_text.isascii():
        # Hebrew spelling doubles yod and vav optionally: קריית and קרית.
        folded_text = folded_text.translate(LETTER_REPLACEMENTS)
        folded_text = folded_text.replace("יי", "י").replace("וו", "ו")
    return WORD.findall(ORDINAL_SUFFIX.sub("", folded_text))


def join_key(words: list[str]) -> str:
    """Join `words` without spaces. The last word may be incomplete, so it is never expanded."""
    return "".join([ABBREVIATIONS.get(word, word) for word in words[:-1]] + words[-1:])


def build_keys(name: str) -> list[str]:
    """Return the keys under which `name` is indexed: whole, and without a leading article."""
    words = split_words(name)
    if len(words) > 1 and words[0] in ARTICLES:
        return [join_key(words), join_key(words[1:])]
    return [join_key(words)]
