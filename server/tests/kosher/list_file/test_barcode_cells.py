import pytest

from shamash.kosher.barcodes import InvalidBarcodeError
from shamash.kosher.list_file.barcode_cells import parse_barcode_cell


@pytest.mark.parametrize(
    "cell",
    [
        "2 000000 000015",
        "2\u202f000\u202f000\u202f000\u202f015",
        "2-000000-00001-5",
        "2\u2011000000\u201100001\u20115",
        "2,000,000,000,015",
        "2.000.000.000.015,00",
        "2000000000015.0",
        "'2000000000015",
        '="2000000000015"',
        "2000000000015, 02000000000015",
    ],
)
def test_reads_one_formatted_code(cell):
    assert parse_barcode_cell(cell) == ["02000000000015"]


@pytest.mark.parametrize("separator", [",", "; ", " / ", "|", " ", "\n", " - ", " & ", " et "])
def test_reads_several_codes(separator):
    cell = f"2000000000015{separator}2000000000022"

    assert parse_barcode_cell(cell) == ["02000000000015", "02000000000022"]


@pytest.mark.parametrize("cell", ["", "-", "N/A", "אין"])
def test_reads_a_placeholder_as_no_barcode(cell):
    assert parse_barcode_cell(cell) == []


@pytest.mark.parametrize(
    ("cell", "expected_message"),
    [
        ("2E+12", "scientific notation"),
        ("2,00001E+12", "scientific notation"),
        ("2000000000016", "wrong check digit"),
        ("2000000000015, 2000000000023", "wrong check digit"),
        ("see package", "other than digits"),
    ],
)
def test_rejects_an_unreliable_code(cell, expected_message):
    with pytest.raises(InvalidBarcodeError, match=expected_message):
        parse_barcode_cell(cell)
