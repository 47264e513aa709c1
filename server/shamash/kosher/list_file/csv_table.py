"""Reads the rows of a CSV file in the encodings and delimiters that spreadsheets save."""

import codecs
import csv
import io
import re
from collections.abc import Iterator

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.tables import MISSING_HEADER_MESSAGE, Row, clean_text, skip_to_header

DELIMITERS = ",;\t|"
# Windows-1255 letters use the bytes of Windows-1252 accents, but form whole words.
HEBREW_WORD = re.compile(rb"(?<![A-Za-z\xe0-\xfa])[\xe0-\xfa]{2,}(?![A-Za-z\xe0-\xfa])")
ACCENTED_WORD = re.compile(rb"[A-Za-z][\xe0-\xfa]")
# Accented letters of MS-DOS and Macintosh files, which Windows-1252 would decode as "‚" or "Ž".
NON_WINDOWS_ACCENT = re.compile(rb"[a-z][\x82\x83\x87-\x8a\x8d-\x90]")


def identify_encoding(content: bytes) -> str:
    """Choose among the encodings in which Excel saves English, French and Hebrew text."""
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return "utf-16"
    # A mostly valid UTF-8 file stays UTF-8, so that its damaged row is reported.
    text = content.decode("utf-8", errors="replace")
    non_ascii_count = len(text) - len(text.encode("ascii", errors="ignore"))
    if 2 * text.count("\ufffd") <= non_ascii_count:
        return "utf-8"
    if accent := NON_WINDOWS_ACCENT.search(content):
        raise ListFileError(
            "The file is in an MS-DOS or Macintosh encoding. "
            "Save it as XLSX or CSV UTF-8, or pass --encoding cp850 or --encoding mac_roman.",
            row_number=len(content[: accent.end()].splitlines()),
        )
    is_hebrew = len(HEBREW_WORD.findall(content)) > len(ACCENTED_WORD.findall(content))
    return "cp1255" if is_hebrew else "cp1252"


def decode_text(content: bytes, encoding: str | None) -> str:
    encoding = encoding or identify_encoding(content)
    try:
        return content.decode(encoding).removeprefix("\ufeff")
    except LookupError as error:
        raise ListFileError(f"Unknown encoding {encoding}.") from error
    except UnicodeDecodeError as error:
        raise ListFileError(
            f"The file is not XLSX or valid {encoding} text. "
            "Save it as XLSX or CSV UTF-8, or pass --encoding.",
            row_number=content.count(b"\n", 0, error.start) + 1,
        ) from error


def read_csv_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[Row]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, values in enumerate(reader, start=1):
            yield Row(row_number, [clean_text(value) for value in values])
    except csv.Error as error:
        raise ListFileError(f"Unbalanced quotation marks ({error}).", row_number + 1) from error


def read_csv_table(content: bytes, encoding: str | None) -> Iterator[Row]:
    """Return the header row and the rows below it, numbered as a spreadsheet numbers them."""
    text = decode_text(content, encoding)
    sample = text[: csv.field_size_limit()]
    for delimiter in DELIMITERS:
        if skip_to_header(read_csv_rows(sample, delimiter, strict=False)):
            # Without strict, an unclosed quotation mark merges the following rows into one cell.
            rows = skip_to_header(read_csv_rows(text, delimiter, strict=True))
            if rows:
                return rows
    raise ListFileError(MISSING_HEADER_MESSAGE)
