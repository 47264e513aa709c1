"""Converts the cells of one row to listings."""

from dataclasses import dataclass

from shamash.kosher.barcodes import InvalidBarcodeError
from shamash.kosher.list_file.barcode_cells import parse_barcode_cell
from shamash.kosher.list_file.errors import InvalidRowError, ListFileError
from shamash.kosher.list_file.tables import Row
from shamash.kosher.list_file.vocabulary import (
    CATEGORY_BY_TERM,
    FALLBACK_COLUMN_BY_TERM,
    STATUS_BY_TERM,
    Column,
    identify_column,
    normalize_term,
)
from shamash.kosher.listings import (
    CertificationStatus,
    Listing,
    ProductCategory,
    compute_product_id,
)

MAX_TEXT_LENGTH = {Column.NAME: 300, Column.BRAND: 200, Column.NOTE: 1000}
FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#VALEUR!", "#NOM?"}
# Excel writes a question mark for each character that the file's encoding lacks.
LOST_CHARACTERS = "???"


@dataclass(frozen=True)
class Header:
    indexes_by_column: dict[Column, list[int]]
    ignored_titles: list[str]
    width: int


def identify_columns(titles: list[str]) -> list[Column | None]:
    columns = [identify_column(title) for title in titles]
    for index, title in enumerate(titles):
        fallback = identify_column(title, FALLBACK_COLUMN_BY_TERM)
        if fallback and fallback not in columns:
            columns[index] = fallback
    return columns


def parse_header(row: Row) -> Header:
    indexes_by_column: dict[Column, list[int]] = {column: [] for column in Column}
    ignored_titles = []
    width = 0
    for index, column in enumerate(identify_columns(row.cells)):
        title = row.cells[index]
        if not title:
            continue
        width = index + 1
        if column is None:
            ignored_titles.append(title)
        elif indexes_by_column[column] and column is not Column.NOTE:
            first_title = row.cells[indexes_by_column[column][0]]
            raise ListFileError(
                f'Columns "{first_title}" and "{title}" both hold the {column}. Keep one.',
                row.number,
            )
        else:
            indexes_by_column[column].append(index)
    return Header(indexes_by_column, ignored_titles, width)


def parse_row(row: Row, header: Header) -> list[Listing]:
    """Return one listing per barcode in `row`, or one without a barcode."""
    if row.has_strikethrough:
        raise InvalidRowError(
            "The row has strikethrough text. Delete a withdrawn product, or remove the format."
        )
    if any(row.cells[header.width :]):
        raise InvalidRowError(
            "The row has more cells than the header. Put quotation marks around text that "
            "contains the delimiter, or give the extra column a title."
        )
    cells = row.cells + [""] * (header.width - len(row.cells))
    values = {
        column: "; ".join([cells[index] for index in indexes if cells[index]])
        for column, indexes in header.indexes_by_column.items()
    }

    name = parse_text(values, Column.NAME)
    if not name:
        raise InvalidRowError("The name is missing.")
    brand = parse_text(values, Column.BRAND)
    note = parse_text(values, Column.NOTE) or None
    status = parse_status(values[Column.STATUS])
    category = parse_category(values[Column.CATEGORY])
    try:
        barcodes = parse_barcode_cell(values[Column.BARCODE])
    except InvalidBarcodeError as error:
        raise InvalidRowError(str(error)) from error

    return [
        Listing(compute_product_id(code, name, brand), code, name, brand, category, status, note)
        for code in barcodes or (None,)
    ]


def parse_text(values: dict[Column, str], column: Column) -> str:
    text = " ".join(values[column].split())
    if text in FORMULA_ERRORS:
        raise InvalidRowError(f"The {column} is the formula error {text}.")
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
