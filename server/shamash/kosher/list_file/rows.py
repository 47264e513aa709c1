"""Converts the cells of one row to listings."""

import re

from shamash.kosher.barcodes import InvalidBarcodeError
from shamash.kosher.list_file.barcode_cells import parse_barcode_cell
from shamash.kosher.list_file.errors import InvalidRowError
from shamash.kosher.list_file.header import Header
from shamash.kosher.list_file.tables import Row
from shamash.kosher.list_file.vocabulary import (
    CATEGORY_BY_TERM,
    STATUS_BY_TERM,
    Column,
    normalize_term,
)
from shamash.kosher.listings import (
    CertificationStatus,
    Listing,
    ProductCategory,
    compute_product_id,
)

MAX_TEXT_LENGTH = {Column.NAME: 300, Column.BRAND: 200, Column.NOTE: 1000}
FORMULA_ERROR = re.compile(r"#(N/A|(REF|VALUE|VALEUR|DIV/0|NUM|NOMBRE|NULL?|SPILL)!|(NAME|NOM)\?)")
# Excel writes a question mark for each character that the file's encoding lacks.
LOST_CHARACTERS = "???"


def is_row_counter(row: Row, index: int) -> bool:
    """Exports often number their rows in an untitled first column."""
    cell = row.cells[index]
    return index == 0 and cell.isdecimal() and float(cell) <= row.number


def check_untitled_cells(row: Row, header: Header) -> None:
    """Reject a value without a title, which may be a barcode or a condition of certification."""
    if any(row.cells[len(header.columns) :]):
        raise InvalidRowError(
            "The row has more cells than the header. Put quotation marks around text that "
            "contains the delimiter, or give the extra column a title."
        )
    for index in header.untitled_indexes:
        if index < len(row.cells) and row.cells[index] and not is_row_counter(row, index):
            raise InvalidRowError(
                f'Column {index + 1} has the value "{row.cells[index]}" but no title. '
                "Give the column a title, or delete it."
            )


def parse_row(row: Row, header: Header) -> list[Listing]:
    """Return one listing per barcode in `row`, or one without a barcode."""
    if row.has_strikethrough:
        raise InvalidRowError(
            "The row has strikethrough text. Delete a withdrawn product, or remove the format."
        )
    check_untitled_cells(row, header)
    cells = row.cells + [""] * (len(header.columns) - len(row.cells))
    values = dict(zip(header.columns, cells, strict=False))
    notes = [cells[index] for index in header.note_indexes if cells[index]]

    name = parse_text(values[Column.NAME], Column.NAME)
    if not name:
        raise InvalidRowError("The name is missing.")
    brand = parse_text(values.get(Column.BRAND, ""), Column.BRAND)
    note = parse_text("; ".join(notes), Column.NOTE) or None
    status = parse_status(values[Column.STATUS])
    category = parse_category(values.get(Column.CATEGORY, ""))
    try:
        barcodes = parse_barcode_cell(values.get(Column.BARCODE, ""))
    except InvalidBarcodeError as error:
        raise InvalidRowError(str(error)) from error

    return [
        Listing(compute_product_id(code, name, brand), code, name, brand, category, status, note)
        for code in barcodes or (None,)
    ]


def parse_text(cell: str, column: Column) -> str:
    text = " ".join(cell.split())
    if "#" in text and (formula_error := FORMULA_ERROR.search(text)):
        raise InvalidRowError(f"The {column} has the formula error {formula_error[0]}.")
    if LOST_CHARACTERS in text:
        raise InvalidRowError(
            f"The {column} has question marks in place of letters. "
            "Save the original as XLSX or CSV UTF-8."
        )
    if len(text) > MAX_TEXT_LENGTH[column]:
        raise InvalidRowError(f"The {column} exceeds {MAX_TEXT_LENGTH[column]} characters.")
    return text


def parse_status(cell: str) -> CertificationStatus:
    status = STATUS_BY_TERM.get(normalize_term(cell))
    if status is None:
        problem = f'Unknown status "{cell}"' if cell else "The status is missing"
        raise InvalidRowError(f'{problem}. Use "certified" or "not kosher".')
    return status


def parse_category(cell: str) -> ProductCategory | None:
    term = normalize_term(cell)
    if term and term not in CATEGORY_BY_TERM:
        raise InvalidRowError(
            f'Unknown category "{cell}". Use "meat", "dairy" or "pareve", or leave it empty; '
            "details belong in the note."
        )
    return CATEGORY_BY_TERM.get(term)
