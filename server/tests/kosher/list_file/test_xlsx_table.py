import io

import pytest
from openpyxl import Workbook
from openpyxl.styles import Font

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.reader import read_list_file
from shamash.kosher.list_file.xlsx_table import has_significant_formatting, read_xlsx_table

HEADER = ["barcode", "name", "status", "note"]


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


def read_data_rows(workbook, sheet_name=None):
    return list(read_xlsx_table(serialize_workbook(workbook), sheet_name))[1:]


@pytest.mark.parametrize("barcode", [2000000000015, 2.000000000015e12])
def test_reads_a_numeric_cell_as_digits(barcode):
    [row] = read_data_rows(build_workbook(List=[HEADER, [barcode, "Tea", "certified"]]))

    assert row.cells[0] == "2000000000015"


def test_numbers_rows_as_the_sheet_does():
    workbook = build_workbook(List=[[], ["Title"], HEADER, [None, "Tea", "certified"]])

    assert [row.number for row in read_data_rows(workbook)] == [4]


def test_repeats_a_merged_note_in_each_of_its_rows():
    workbook = build_workbook(
        List=[HEADER, [None, "Tea", "certified", "France only"], [None, "Jam", "certified"]]
    )
    workbook["List"].merge_cells("D2:D3")

    assert [row.cells[3] for row in read_data_rows(workbook)] == ["France only", "France only"]


def test_a_title_merged_across_columns_does_not_prevent_streaming():
    workbook = build_workbook(List=[["Title"], HEADER])
    workbook["List"].merge_cells("A1:D1")

    assert not has_significant_formatting(serialize_workbook(workbook))


def test_decodes_an_escaped_carriage_return():
    [row] = read_data_rows(build_workbook(List=[HEADER, ["20000004_x000D_\n20000011"]]))

    assert row.cells[0] == "20000004\r\n20000011"


def test_rejects_a_row_with_strikethrough(tmp_path):
    workbook = build_workbook(List=[HEADER, [None, "Tea", "certified"], [None, "Jam", "certified"]])
    workbook["List"]["B3"].font = Font(strike=True)
    workbook.save(tmp_path / "list.xlsx")

    [error] = read_list_file(tmp_path / "list.xlsx").errors

    assert error.row_number == 3
    assert "strikethrough" in error.message


def test_refuses_to_choose_between_two_lists():
    with pytest.raises(ListFileError, match="Current, Withdrawn"):
        read_data_rows(build_workbook(Current=[HEADER], Withdrawn=[HEADER]))


def test_reads_the_named_sheet():
    workbook = build_workbook(Current=[HEADER, [None, "Tea"]], Withdrawn=[HEADER, [None, "Jam"]])

    assert [row.cells[1] for row in read_data_rows(workbook, "Current")] == ["Tea"]
