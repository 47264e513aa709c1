"""Finds the passages and web addresses that a model's text names in its sentences."""

import re
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from shamash.library.search.references import load_work_titles, parse_number
from shamash.library.sources import Source

# Any capitalized word, then a chapter and a verse or a Talmud page: "Zohar 2:88", "Berakhot 2a".
_ADDRESS_AFTER_NAME = re.compile(
    r"""\b(?!(?:At|By|Around|After|Before|Until|Vers|\w+day|\w+di|Dimanche)\b)
        [A-ZÉ][\w'’]+[*_]*,?\s
        (?P<address>\d{1,3}(?::\d{1,3}|[ab]))\b(?!\s?[apAP]\.?[mM]\b)""",
    re.VERBOSE,
)
_WEB_ADDRESS = re.compile(r"(?:https?://|\bwww\.)\w")

_NUMERAL = r"[א-ת]{1,3}(?:[׳']|[״\"][א-ת])?"
# Hebrew numerals are often words too, so they count only as a pair: "שמות כ, ח".
_ADDRESS = (
    r"\d{1,3}(?:[:,.]\d{1,3})?"
    rf"|(?:פרק |סימן )?{_NUMERAL}(?:[,:] ?|,? (?:פסוק|סעיף|משנה|הלכה) ){_NUMERAL}"
)
_HEBREW_SECTION_WORD_OR_QUOTE = re.compile("פרק|סימן|פסוק|סעיף|משנה|הלכה|[׳'״\"]")


class Reference(NamedTuple):
    work_title: str
    # A chapter, or a chapter and a segment.
    numbers: tuple[int | None, ...]


@cache
def load_works_by_title() -> dict[str, str]:
    return {
        title: work_title
        for work_title, titles_by_language in load_work_titles().items()
        for titles in titles_by_language.values()
        for title in titles
    }


@cache
def compile_work_reference() -> re.Pattern[str]:
    """Match a title of work-titles.txt and its address: "Exode 20,8", "Orach Chayim 263"."""
    titles = "|".join(map(re.escape, load_works_by_title()))
    return re.compile(rf"\bו?[במל]?(?P<title>{titles})[*_]*,? (?P<address>{_ADDRESS})(?!\w)")


def find_work_references(text: str) -> set[Reference]:
    references = set()
    for match in compile_work_reference().finditer(text):
        address = _HEBREW_SECTION_WORD_OR_QUOTE.sub("", match["address"])
        numbers = tuple(map(parse_number, re.findall(r"\w+", address)))
        if all(numbers):
            references.add(Reference(load_works_by_title()[match["title"]], numbers))
    return references


def join_source_texts(source: Source) -> str:
    texts = [source.reference, source.text, *source.positions.values(), *source.customs.values()]
    return "\n".join(texts)


def has_unverified_reference(text: str, sources: Sequence[Source], allowed_text: str = "") -> bool:
    """Return whether `text` has a web address, or a reference that the other texts lack."""
    if _WEB_ADDRESS.search(text):
        return True
    addresses = {match["address"] for match in _ADDRESS_AFTER_NAME.finditer(text)}
    references = find_work_references(text)
    if not addresses and not references:
        return False

    known_text = "\n".join([allowed_text, *map(join_source_texts, sources)])
    known_addresses = set(re.findall(r"\d+(?::\d+|[ab])", known_text))
    known_references = find_work_references(known_text)
    known_chapters = {Reference(title, numbers[:1]) for title, numbers in known_references}
    return bool(addresses - known_addresses or references - known_references - known_chapters)
