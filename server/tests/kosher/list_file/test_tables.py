import io

import pytest
from openpyxl import Workbook

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.tables import read_table

HEADER = ["barcode", "name", "status", "note"]


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


def read_data_rows(workbook, sheet_name=None):
    content = io.BytesIO()
    workbook.save(content)
    return list(read_table(content.getvalue(), None, sheet_name))[1:]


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


def test_refuses_to_choose_between_two_lists():
    with pytest.raises(ListFileError, match="Current, Withdrawn"):
        read_data_rows(build_workbook(Current=[HEADER], Withdrawn=[HEADER]))


def test_reads_the_named_sheet():
    workbook = build_workbook(Current=[HEADER, [None, "Tea"]], Withdrawn=[HEADER, [None, "Jam"]])

    assert [row.cells[1] for row in read_data_rows(workbook, "Current")] == ["Tea"]
