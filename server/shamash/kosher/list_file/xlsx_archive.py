"""Inspects the XML of a workbook for what openpyxl would omit or could not hold in memory."""

import io
import re
import zipfile

from openpyxl.utils.cell import range_boundaries

from shamash.kosher.list_file.errors import ListFileError

MAX_UNPACKED_BYTES = 1_000_000_000
MAX_LOADED_CELL_COUNT = 10_000_000
MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"')
STRIKETHROUGH_FONT = re.compile(rb"strike( val=\"(1|true)\")? ?/>")
# A formula whose result is the empty string has the type "str".
UNCALCULATED_FORMULA = re.compile(rb'<c (?![^>]*t="str")[^>]*><f>[^<]*</f>(<v ?/>|<v></v>)?</c>')


def check_loaded_cell_count(cell_count: int) -> None:
    if cell_count > MAX_LOADED_CELL_COUNT:
        raise ListFileError(
            f"A sheet spans more than {MAX_LOADED_CELL_COUNT} cells. "
            "Delete its unused rows and columns."
        )


def inspect_part(part: bytes) -> bool:
    """Return whether `part` has merged rows or strikethrough."""
    if b"</f>" in part and UNCALCULATED_FORMULA.search(part):
        raise ListFileError(
            "The workbook has formulas without results. Open it in a spreadsheet and save it."
        )
    merged_cell_count = 0
    has_merged_rows = False
    for reference in MERGED_RANGE.findall(part):
        min_column, min_row, max_column, max_row = range_boundaries(reference.decode())
        merged_cell_count += (max_column - min_column + 1) * (max_row - min_row + 1)
        has_merged_rows |= max_row > min_row
    check_loaded_cell_count(merged_cell_count)
    return has_merged_rows or STRIKETHROUGH_FONT.search(part) is not None


def has_significant_formatting(content: bytes) -> bool:
    """Return whether merged rows or strikethrough may change what the workbook states.

    Raises ListFileError for a workbook that is too large or lacks the results of its formulas.
    """
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ListFileError(f"The workbook unpacks to more than {MAX_UNPACKED_BYTES} bytes.")
        results = [inspect_part(archive.read(name)) for name in archive.namelist()]
    return any(results)
