"""Reads the barcodes of one cell, as people type them and spreadsheets format them."""

import re

from shamash.kosher.barcodes import InvalidBarcodeError, convert_to_key

NO_BARCODE_TERMS = {"", "-", "–", "—", "n/a", "na", "none", "aucun", "sans", "אין", "ללא"}
TEXT_MARKERS = "='\""
SCIENTIFIC_NOTATION = re.compile(r"\d[.,]?\d*e[+-]?\d+", re.IGNORECASE)
ZERO_DECIMALS = re.compile(r"[.,]0{1,2}$")
THOUSANDS_FORMAT = re.compile(r"\d{1,3}([.,'’]\d{3})+")
CODE_SEPARATORS = re.compile(r"[,;/|&\r\n]| (?:and|et|or|ou|או) ")
HYPHENS = re.compile("[-\u2010-\u2015]")
MIN_UNGROUPED_LENGTH = 8


def parse_barcode_cell(cell: str) -> list[str]:
    """Return the distinct 14-digit keys in `cell`; the list is empty when it has no barcode."""
    if cell.casefold() in NO_BARCODE_TERMS:
        return []
    if cell.isascii() and cell.isdigit():
        return [convert_to_key(cell)]
    if SCIENTIFIC_NOTATION.search(cell):
        raise InvalidBarcodeError(
            f"Barcode {cell} is in scientific notation, which drops digits. "
            "Format the column as text and enter the code again."
        )
    codes = split_codes(ZERO_DECIMALS.sub("", cell.strip(TEXT_MARKERS)))
    if not all(code.isascii() and code.isdigit() for code in codes):
        raise InvalidBarcodeError(f'Barcode "{cell}" contains characters other than digits.')
    return list(dict.fromkeys(map(convert_to_key, codes)))


def split_codes(text: str) -> list[str]:
    if THOUSANDS_FORMAT.fullmatch(text):
        return [re.sub(r"\D", "", text)]
    codes: list[str] = []
    for part in CODE_SEPARATORS.split(text):
        groups = HYPHENS.sub("", part).split()
        # A space separates two whole codes, or the printed digit groups of one code.
        if all(len(group) >= MIN_UNGROUPED_LENGTH for group in groups):
            codes.extend(groups)
        else:
            codes.append("".join(groups))
    return codes
