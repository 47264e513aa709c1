"""Reads the rows of an XLSX workbook."""

import io
import zipfile
import zlib
from collections.abc import Iterator
from datetime import datetime
from xml.etree.ElementTree import ParseError

import openpyxl
from openpyxl.cell import Cell
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.tables import MISSING_HEADER_MESSAGE, Row, clean_text, skip_to_header
from shamash.kosher.list_file.xlsx_archive import (
    check_loaded_cell_count,
    has_significant_formatting,
)

DAMAGED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    LookupError,
    OSError,
    ParseError,
    TypeError,
    ValueError,
)


def format_value(value: object) -> str:
    if isinstance(value, str):
        # Excel stores a control character, such as a carriage return, in the form `_x000D_`.
        return clean_text(unescape(value) if "_x" in value else value)
    if value is None:
        return ""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, datetime):
        return str(value).removesuffix(" 00:00:00")
    return format_value(str(value))


def has_strikethrough(cell: Cell) -> bool:
    """Also true when only a part of the text is struck, such as one of two barcodes."""
    runs = cell.value if isinstance(cell.value, CellRichText) else []
    return cell.value is not None and (
        cell.font.strike or any(isinstance(run, TextBlock) and run.font.strike for run in runs)
    )


def read_streamed_rows(sheet: Worksheet) -> Iterator[Row]:
    # Some programs declare wrong dimensions, which would truncate the rows.
    sheet.reset_dimensions()
    for row_number, values in enumerate(sheet.values, start=1):
        yield Row(row_number, [format_value(value) for value in values])


def read_formatted_rows(sheet: Worksheet) -> Iterator[Row]:
    """Yield the rows with a merged cell's value in each of its rows."""
    check_loaded_cell_count(sheet.max_row * sheet.max_column)
    for merged in list(sheet.merged_cells.ranges):
        value = merged.start_cell.value
        sheet.unmerge_cells(merged.coord)
        for row_number in range(merged.min_row, merged.max_row + 1):
            sheet.cell(row_number, merged.min_col, value)
    for row_number, cells in enumerate(sheet.rows, start=1):
        values = [format_value(cell.value) for cell in cells]
        yield Row(row_number, values, any(map(has_strikethrough, cells)))


def find_tables(content: bytes, sheet_name: str | None) -> dict[str, Iterator[Row]]:
    """Return the rows of each visible sheet that has a header, by sheet title."""
    # Read-only mode streams the rows in less time and memory, but does not report merged cells.
    is_streamed = not has_significant_formatting(content)
    read_rows = read_streamed_rows if is_streamed else read_formatted_rows
    workbook = openpyxl.load_workbook(
        io.BytesIO(content), read_only=is_streamed, data_only=True, rich_text=not is_streamed
    )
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
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise ListFileError("The file is not a readable XLSX workbook.") from error
