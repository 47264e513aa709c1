"""Turns a CSV or XLSX file into numbered rows of text, starting at the header row."""

import codecs
import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator
from itertools import chain, islice
from typing import Any, NamedTuple
from xml.etree.ElementTree import ParseError

import openpyxl

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.vocabulary import is_header

MAX_HEADER_ROW_NUMBER = 50
MAX_UNPACKED_BYTES = 1_000_000_000
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
MISSING_HEADER_MESSAGE = (
    f"No header with a name column and a status column in the first {MAX_HEADER_ROW_NUMBER} rows. "
    "The file must be CSV or XLSX, with the columns barcode, name, brand, category, status, note."
)

INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)
# Windows-1255 letters use the bytes of Windows-1252 accents, but form whole words.
HEBREW_WORD = re.compile(rb"(?<![A-Za-z\xe0-\xfa])[\xe0-\xfa]{2,}(?![A-Za-z\xe0-\xfa])")
ACCENTED_WORD = re.compile(rb"[A-Za-z][\xe0-\xfa]")


class Row(NamedTuple):
    number: int
    cells: list[str]


def read_table(content: bytes, encoding: str | None, sheet_name: str | None) -> Iterator[Row]:
    """Yield the header row, then every row below it, numbered as a spreadsheet numbers them."""
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_table(content, sheet_name)
    return read_csv_table(decode_text(content, encoding))


def clean_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    text = str(value)
    if not (text.isascii() and text.isprintable()):
        text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text))
    return text.strip()


def skip_to_header(rows: Iterator[Row]) -> Iterator[Row] | None:
    for row in islice(rows, MAX_HEADER_ROW_NUMBER):
        if is_header(row.cells):
            return chain([row], rows)
    return None


def identify_encoding(content: bytes) -> str:
    """Choose among the encodings in which Excel saves English, French and Hebrew text."""
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return "utf-16"
    # A mostly valid UTF-8 file stays UTF-8, so that its damaged row is reported.
    text = content.decode("utf-8", errors="replace")
    non_ascii_count = len(text) - len(text.encode("ascii", errors="ignore"))
    if 2 * text.count("\ufffd") <= non_ascii_count:
        return "utf-8"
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
            yield Row(row_number, [clean_cell(value) for value in values])
    except csv.Error as error:
        raise ListFileError(f"Unbalanced quotation marks ({error}).", row_number + 1) from error


def read_csv_table(text: str) -> Iterator[Row]:
    sample = text[: csv.field_size_limit()]
    for delimiter in DELIMITERS:
        if skip_to_header(read_csv_rows(sample, delimiter, strict=False)):
            # Without strict, an unclosed quotation mark merges the following rows into one cell.
            rows = skip_to_header(read_csv_rows(text, delimiter, strict=True))
            if rows:
                return rows
    raise ListFileError(MISSING_HEADER_MESSAGE)


def load_sheets(content: bytes) -> Iterable[Any]:
    """Return the visible worksheets, with a merged cell's value in each of its rows."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ListFileError(f"The workbook unpacks to more than {MAX_UNPACKED_BYTES} bytes.")
        has_merged_cells = any(b"mergeCell " in archive.read(name) for name in archive.namelist())

    # Read-only mode streams the rows but does not report merged cells.
    workbook = openpyxl.load_workbook(
        io.BytesIO(content), read_only=not has_merged_cells, data_only=True
    )
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    for sheet in sheets:
        if not has_merged_cells:
            # Some programs declare wrong dimensions, which would truncate the rows.
            sheet.reset_dimensions()
            continue
        for merged in list(sheet.merged_cells.ranges):
            value = merged.start_cell.value
            sheet.unmerge_cells(merged.coord)
            for row_number in range(merged.min_row, merged.max_row + 1):
                sheet.cell(row_number, merged.min_col, value)
    return sheets


def read_sheet_rows(values_by_row: Iterable[tuple[object, ...]]) -> Iterator[Row]:
    for row_number, values in enumerate(values_by_row, start=1):
        yield Row(row_number, [clean_cell(value) for value in values])


def read_xlsx_table(content: bytes, sheet_name: str | None) -> Iterator[Row]:
    try:
        tables = {
            sheet.title: rows
            for sheet in load_sheets(content)
            if sheet_name in (None, sheet.title)
            and (rows := skip_to_header(read_sheet_rows(sheet.values)))
        }
        if not tables:
            prefix = f'Sheet "{sheet_name}": ' if sheet_name else ""
            raise ListFileError(prefix + MISSING_HEADER_MESSAGE)
        if len(tables) > 1:
            raise ListFileError(
                f"Several sheets contain a list: {', '.join(tables)}. Choose one with --sheet."
            )
        yield from tables.popitem()[1]
    except (zipfile.BadZipFile, KeyError, OSError, ParseError) as error:
        raise ListFileError("The file is not a readable XLSX workbook.") from error
