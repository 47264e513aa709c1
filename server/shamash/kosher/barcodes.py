"""Conversion of retail barcodes to the 14-digit key (GTIN-14) that the app also computes."""

KEY_LENGTH = 14


class InvalidBarcodeError(ValueError):
    """The code does not identify exactly one product."""


def compute_check_digit(payload: str) -> str:
    """Return the GS1 check digit of `payload`, a code without its last digit."""
    total = 3 * sum(map(int, payload[-1::-2])) + sum(map(int, payload[-2::-2]))
    return str(-total % 10)


def has_valid_check_digit(digits: str) -> bool:
    return compute_check_digit(digits[:-1]) == digits[-1]


def expand_upc_e(digits: str) -> str:
    """Return the 12-digit UPC-A form of the 8-digit UPC-E code `digits`."""
    number_system, body, mode, check_digit = digits[0], digits[1:6], digits[6], digits[7]
    if mode in "012":
        expanded = f"{body[:2]}{mode}0000{body[2:]}"
    elif mode == "3":
        expanded = f"{body[:3]}00000{body[3:]}"
    elif mode == "4":
        expanded = f"{body[:4]}00000{body[4]}"
    else:
        expanded = f"{body}0000{mode}"
    return f"{number_system}{expanded}{check_digit}"


def convert_to_key(digits: str) -> str:
    """Return the key of `digits`, restoring leading zeros that a spreadsheet removed."""
    if not 6 <= len(digits) <= KEY_LENGTH or int(digits) == 0:
        raise InvalidBarcodeError(f"Barcode {digits} is not an EAN or UPC code of 8 to 14 digits.")

    candidates = [digits.zfill(8)]
    if len(digits) <= 8 and candidates[0][0] in "01":
        candidates.append(expand_upc_e(candidates[0]))
    keys = [code.zfill(KEY_LENGTH) for code in candidates if has_valid_check_digit(code)]

    if not keys:
        raise InvalidBarcodeError(f"Barcode {digits} has a wrong check digit.")
    if len(set(keys)) > 1:
        raise InvalidBarcodeError(
            f"Barcode {digits} is ambiguous: it is valid as EAN-8 and as UPC-E. "
            f"In a text cell, write {keys[0]} for EAN-8 or {keys[1]} for UPC-E."
        )
    return keys[0]
