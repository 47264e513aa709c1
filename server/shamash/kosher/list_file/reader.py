"""Reads a whole list and reports every rejected row."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

from shamash.kosher.list_file.csv_table import read_csv_table
from shamash.kosher.list_file.errors import InvalidRowError, ListFileError
from shamash.kosher.list_file.header import parse_header
from shamash.kosher.list_file.rows import parse_row
from shamash.kosher.list_file.tables import Row
from shamash.kosher.listings import Listing, fold_text

MAX_FILE_BYTES = 100_000_000
ZIP_SIGNATURE = b"PK\x03\x04"


class RowError(NamedTuple):
    row_number: int
    message: str


class NumberedListing(NamedTuple):
    row_number: int
    listing: Listing


@dataclass
class ParsedList:
    listings: list[Listing] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)


def read_table(content: bytes, encoding: str | None, sheet_name: str | None) -> Iterator[Row]:
    if not content.startswith(ZIP_SIGNATURE):
        return read_csv_table(content, encoding)
    # Importing openpyxl takes as long as reading 20,000 rows of CSV.
    from shamash.kosher.list_file.xlsx_table import read_xlsx_table

    return read_xlsx_table(content, sheet_name)


def read_list_file(
    path: Path, encoding: str | None = None, sheet_name: str | None = None
) -> ParsedList:
    """Return the listings of the accepted rows and one error per rejected row."""
    if path.stat().st_size > MAX_FILE_BYTES:
        return ParsedList(errors=[RowError(1, f"The file exceeds {MAX_FILE_BYTES} bytes.")])

    parsed = ParsedList()
    entries_by_product: defaultdict[str, list[NumberedListing]] = defaultdict(list)
    try:
        rows = read_table(path.read_bytes(), encoding, sheet_name)
        header_row = next(rows)
        header = parse_header(header_row)
        parsed.ignored_columns = header.ignored_titles
        for row in rows:
            if not any(row.cells) or row.cells == header_row.cells:
                continue
            try:
                for listing in parse_row(row, header):
                    entry = NumberedListing(row.number, listing)
                    entries_by_product[listing.product_id].append(entry)
            except InvalidRowError as error:
                parsed.errors.append(RowError(row.number, str(error)))
        if not entries_by_product and not parsed.errors:
            raise ListFileError("The list has no products below its header.", header_row.number)
    except ListFileError as error:
        parsed.errors.append(RowError(error.row_number, str(error)))

    conflict_by_row: dict[int, str] = {}
    for entries in entries_by_product.values():
        conflict_by_row.update(find_conflicts(entries))
    parsed.listings = [
        entries[0].listing
        for entries in entries_by_product.values()
        if any(entry.row_number not in conflict_by_row for entry in entries)
    ]
    parsed.errors.extend(RowError(*conflict) for conflict in conflict_by_row.items())
    parsed.errors.sort()
    return parsed


def find_conflicts(entries: list[NumberedListing]) -> dict[int, str]:
    """Return a message for each row of one product, unless all of its rows agree."""
    first = entries[0]
    for other in entries[1:]:
        fields = find_differing_fields(first.listing, other.listing)
        if fields:
            product = first.listing.barcode or f'"{first.listing.name}"'
            message = (
                f"Rows {first.row_number} and {other.row_number} conflict: "
                f"they give product {product} a different {' and '.join(fields)}."
            )
            return {entry.row_number: message for entry in entries}
    return {}


def find_differing_fields(first: Listing, second: Listing) -> list[str]:
    return [
        name
        for name in ("name", "brand", "category", "status", "note")
        if fold_text(getattr(first, name) or "") != fold_text(getattr(second, name) or "")
    ]
