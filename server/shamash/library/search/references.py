"""Finds direct references in a question: "Avot 1:14", "Genèse 1,1", "אבות א, יד"."""

import re
from functools import cache

from shamash.core.language import Language
from shamash.library.passages import Work
from shamash.library.paths import WORK_TITLES_PATH
from shamash.library.text.glossary import read_rows
from shamash.library.text.hebrew import is_hebrew, strip_prefixes
from shamash.library.text.normalization import fold_text, normalize_transliteration
from shamash.library.text.numerals import parse_hebrew_numeral

TOKEN = re.compile(r"[^\W_]+|(?<=\d)[-–](?=\d)")
QUOTES = re.compile("[\"״']")
ELISION = re.compile(r"\b[dl]'")
SECTION_WORDS = {
    *["chapter", "verse", "mishnah", "halacha", "halakhah", "siman", "seif"],
    *["chapitre", "verset", "michna"],
    *["פרק", "פסוק", "משנה", "הלכה", "סימן", "סעיף"],
}
MAX_NUMBER_LENGTH = 4
MISHNAH_PREFIX = re.compile("^(Mishnah|משנה) ")


@cache
def load_work_titles() -> dict[str, dict[Language, list[str]]]:
    """Return each work's other titles by language, keyed by its title in the export."""
    rows = read_rows(WORK_TITLES_PATH, value_separator=";")
    return {row[0][0]: dict(zip(Language, row, strict=True)) for row in rows}


def split_tokens(text: str) -> list[str]:
    return TOKEN.findall(QUOTES.sub("", ELISION.sub("", fold_text(text))))


def create_title_key(tokens: list[str]) -> tuple[str, ...]:
    return tuple(token if token.isdigit() else normalize_transliteration(token) for token in tokens)


class ReferenceParser:
    def __init__(self, works: list[Work]) -> None:
        # The value is the work and how many numbers must follow: "Shabbat 2" is rarely a tractate.
        self._works_by_key: dict[tuple[str, ...], tuple[str, int]] = {}
        for work in works:
            title = work.title
            aliases = [
                name for names in load_work_titles().get(title, {}).values() for name in names
            ]
            for name in filter(None, [title, work.hebrew_title, *aliases]):
                short_key = create_title_key(split_tokens(MISHNAH_PREFIX.sub("", name)))
                self._works_by_key.setdefault(short_key, (title, 2))
                self._works_by_key[create_title_key(split_tokens(name))] = (title, 1)
        self._max_key_length = max(map(len, self._works_by_key))

    def find_references(self, text: str) -> list[str]:
        """Return the references in `text`, in the export's form. They may not exist."""
        tokens = split_tokens(text)
        keys = create_title_key(tokens)
        references = []
        index = 0
        while index < len(tokens):
            work, title_length = self._match_title(keys[index : index + self._max_key_length])
            index += title_length
            if work and (address := parse_address(tokens[index : index + 6], work[1])):
                references.append(f"{work[0]} {address}")
        return references

    def _match_title(self, keys: tuple[str, ...]) -> tuple[tuple[str, int] | None, int]:
        first_keys = strip_prefixes(keys[0]) if is_hebrew(keys[0]) else [keys[0]]
        for length in range(len(keys), 0, -1):
            for first_key in first_keys:
                if work := self._works_by_key.get((first_key, *keys[1:length])):
                    return work, length
        return None, 1


def parse_address(tokens: list[str], min_number_count: int) -> str | None:
    """Read "23", "1:14" or "20:8-11" from the tokens that follow a title."""
    chapter, segment, dash, range_end, *_ = [
        *(token for token in tokens if token not in SECTION_WORDS),
        *[""] * 4,
    ]
    chapter_number, segment_number = parse_number(chapter), parse_number(segment)
    if chapter_number and segment_number:
        has_range = dash in ("-", "–") and parse_number(range_end)
        return f"{chapter_number}:{segment_number}" + (f"-{range_end}" if has_range else "")
    # Letters that continue into a sentence are a word: דברים לא כשרים is not Deuteronomy 31.
    is_word = not chapter.isdecimal() and segment != "" and tokens[0] not in SECTION_WORDS
    return str(chapter_number) if chapter_number and min_number_count == 1 and not is_word else None


def parse_number(token: str) -> int | None:
    if len(token) > MAX_NUMBER_LENGTH:
        return None
    return int(token) if token.isdecimal() else parse_hebrew_numeral(token)
