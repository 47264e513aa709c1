"""Reads the rows of an XLSX workbook."""

import io
import re
import zipfile
from collections.abc import Iterator
from xml.etree.ElementTree import ParseError

import openpyxl
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.tables import MISSING_HEADER_MESSAGE, Row, clean_cell, skip_to_header

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNPACKED_BYTES = 1_000_000_000
MULTI_ROW_MERGE = re.compile(rb'mergeCell ref="[A-Z]+(\d+):[A-Z]+(?!\1")\d')
STRIKETHROUGH_FONT = re.compile(rb"strike( val=\"(1|true)\")? ?/>")


def has_significant_formatting(content: bytes) -> bool:
    """Return whether merged rows or strikethrough may change what the workbook states."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ListFileError(f"The workbook unpacks to more than {MAX_UNPACKED_BYTES} bytes.")
        return any(
            MULTI_ROW_MERGE.search(part) or STRIKETHROUGH_FONT.search(part)
            for part in map(archive.read, archive.namelist())
        )


def clean_xlsx_cell(value: object) -> str:
    """Excel stores a control character, such as a carriage return, in the form `_x000D_`."""
    return clean_cell(unescape(value) if isinstance(value, str) and "_x" in value else value)


def read_streamed_rows(sheet: Worksheet) -> Iterator[Row]:
    # Some programs declare wrong dimensions, which would truncate the rows.
    sheet.reset_dimensions()
    for row_number, values in enumerate(sheet.values, start=1):
        yield Row(row_number, [clean_xlsx_cell(value) for value in values])


def read_formatted_rows(sheet: Worksheet) -> Iterator[Row]:
    """Yield the rows with a merged cell's value in each of its rows."""
    for merged in list(sheet.merged_cells.ranges):
        value = merged.start_cell.value
        sheet.unmerge_cells(merged.coord)
        for row_number in range(merged.min_row, merged.max_row + 1):
            sheet.cell(row_number, merged.min_col, value)
    for row_number, cells in enumerate(sheet.rows, start=1):
        has_strikethrough = any(cell.value is not None and cell.font.strike for cell in cells)
        yield Row(row_number, [clean_xlsx_cell(cell.value) for cell in cells], has_strikethrough)


def find_tables(content: bytes, sheet_name: str | None) -> dict[str, Iterator[Row]]:
    """Return the rows of each visible sheet that has a header, by sheet title."""
    # Read-only mode streams the rows in less time and memory, but does not report merged cells.
    is_streamed = not has_significant_formatting(content)
    read_rows = read_streamed_rows if is_streamed else read_formatted_rows
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=is_streamed, data_only=True)
    return {
        sheet.title: rows
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
        and sheet_name in (None, sheet.title)
        and (rows := skip_to_header(read_rows(sheet)))
    }


def read_xlsx_table(content: bytes, sheet_name: str | None) -> Iterator[Row]:
    """Yield the header row and the rows below it, numbered as the sheet numbers them."""
    try:
        tables = find_tables(content, sheet_name)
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
