"""What CSV and XLSX files share: numbered rows of text that start at the header row."""

import re
import unicodedata
from collections.abc import Iterator
from itertools import chain, islice
from typing import NamedTuple

from shamash.kosher.list_file.vocabulary import is_header

MAX_HEADER_ROW_NUMBER = 50
MISSING_HEADER_MESSAGE = (
    f"No header with a name column and a status column in the first {MAX_HEADER_ROW_NUMBER} rows. "
    "The file must be CSV or XLSX, with the columns barcode, name, brand, category, status, note."
)

INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)


class Row(NamedTuple):
    number: int
    cells: list[str]
    has_strikethrough: bool = False


def clean_text(text: str) -> str:
    if not text.isprintable():
        text = INVISIBLE_CHARACTERS.sub("", text)
    return unicodedata.normalize("NFC", text).strip()


def skip_to_header(rows: Iterator[Row]) -> Iterator[Row] | None:
    for row in islice(rows, MAX_HEADER_ROW_NUMBER):
        if is_header(row.cells):
            return chain([row], rows)
    return None
