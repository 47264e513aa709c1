import io
import zipfile
from datetime import date

import pytest
import xlsxwriter
from openpyxl import Workbook
from openpyxl.styles import Font

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.reader import read_list_file
from shamash.kosher.list_file.xlsx_archive import has_significant_formatting
from shamash.kosher.list_file.xlsx_table import read_xlsx_table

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


def replace_in_workbook(workbook, old_xml, new_xml):
    output = io.BytesIO()
    source = zipfile.ZipFile(io.BytesIO(serialize_workbook(workbook)))
    with zipfile.ZipFile(output, "w") as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(old_xml, new_xml))
    return output.getvalue()


@pytest.fixture
def excel_workbook(tmp_path):
    """A workbook with a header and one product. Its strings are shared, as Excel writes them."""
    workbook = xlsxwriter.Workbook(tmp_path / "list.xlsx")
    sheet = workbook.add_worksheet()
    sheet.write_row("A1", HEADER)
    sheet.write_row("A2", ["050000463916", "Tea", "certified"])
    return workbook


def close_and_read(excel_workbook):
    excel_workbook.close()
    return read_list_file(excel_workbook.filename)


def test_reads_shared_strings(excel_workbook):
    [listing] = close_and_read(excel_workbook).listings

    assert (listing.barcode, listing.name) == ("00050000463916", "Tea")


def test_reads_a_date_without_a_time():
    workbook = build_workbook(List=[HEADER, [None, "Tea", "certified", date(2027, 3, 1)]])

    assert read_data_rows(workbook)[0].cells[3] == "2027-03-01"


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


def test_rejects_a_cell_with_one_struck_barcode(excel_workbook):
    strikethrough = excel_workbook.add_format({"font_strikeout": True})
    excel_workbook.worksheets()[0].write_rich_string("A2", "20000004, ", strikethrough, "20000011")

    [error] = close_and_read(excel_workbook).errors

    assert "strikethrough" in error.message


def test_reads_partly_bold_text_beside_merged_rows(excel_workbook):
    [sheet] = excel_workbook.worksheets()
    sheet.write_rich_string("B2", "Green ", excel_workbook.add_format({"bold": True}), "tea")
    sheet.merge_range("F1:F2", "")

    assert close_and_read(excel_workbook).listings[0].name == "Green tea"


def test_reads_the_saved_result_of_a_formula(excel_workbook):
    excel_workbook.worksheets()[0].write_formula("D2", '="Passover"', value="Passover")

    assert close_and_read(excel_workbook).listings[0].note == "Passover"


def test_accepts_a_formula_whose_result_is_empty():
    workbook = build_workbook(List=[HEADER, [None, "Tea", "certified", '=""']])
    content = replace_in_workbook(workbook, b'<c r="D2">', b'<c r="D2" t="str">')

    assert list(read_xlsx_table(content, None))[1].cells == ["", "Tea", "certified", ""]


def test_refuses_a_formula_without_a_result():
    with pytest.raises(ListFileError, match="formulas without results"):
        read_data_rows(build_workbook(List=[HEADER, [None, "Tea", "certified", '="Passover"']]))


@pytest.mark.parametrize(
    ("old_xml", "new_xml", "expected_message"),
    [
        (b'"D2:D3"', b'"D2:XFD1048576"', "spans more than"),
        (b'<c r="A2"', b'<c r="XFD1048576"', "spans more than"),
        (b"<v>20000004</v>", b"<v>damaged</v>", "not a readable XLSX"),
    ],
    ids=["large merged range", "distant cell", "invalid number"],
)
def test_refuses_an_unloadable_sheet(old_xml, new_xml, expected_message):
    workbook = build_workbook(List=[HEADER, [20000004, "Tea", "certified"]])
    workbook["List"].merge_cells("D2:D3")

    with pytest.raises(ListFileError, match=expected_message):
        list(read_xlsx_table(replace_in_workbook(workbook, old_xml, new_xml), None))


def test_refuses_to_choose_between_two_lists():
    with pytest.raises(ListFileError, match="Current, Withdrawn"):
        read_data_rows(build_workbook(Current=[HEADER], Withdrawn=[HEADER]))


def test_reads_the_named_sheet():
    workbook = build_workbook(Current=[HEADER, [None, "Tea"]], Withdrawn=[HEADER, [None, "Jam"]])

    assert [row.cells[1] for row in read_data_rows(workbook, "Current")] == ["Tea"]
