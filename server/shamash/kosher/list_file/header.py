"""Identifies the columns of a list by the titles in its header row."""

from dataclasses import dataclass

from shamash.kosher.list_file.errors import ListFileError
from shamash.kosher.list_file.tables import Row
from shamash.kosher.list_file.vocabulary import FALLBACK_COLUMN_BY_TERM, Column, identify_column


@dataclass(frozen=True)
class Header:
    # By cell index, up to the last title. None is an ignored or untitled column.
    columns: list[Column | None]
    note_indexes: list[int]
    untitled_indexes: list[int]
    ignored_titles: list[str]


def identify_columns(titles: list[str]) -> list[Column | None]:
    columns = [identify_column(title) for title in titles]
    for index, title in enumerate(titles):
        fallback = identify_column(title, FALLBACK_COLUMN_BY_TERM)
        if fallback and fallback not in columns:
            columns[index] = fallback
    return columns


def parse_header(row: Row) -> Header:
    width = max(index for index, title in enumerate(row.cells) if title) + 1
    titles = row.cells[:width]
    columns = identify_columns(titles)
    for index, column in enumerate(columns):
        first_index = columns.index(column)
        if first_index < index and column not in (None, Column.NOTE):
            raise ListFileError(
                f'Columns "{titles[first_index]}" and "{titles[index]}" both hold the {column}. '
                "Keep one.",
                row.number,
            )
    return Header(
        columns,
        note_indexes=[index for index, column in enumerate(columns) if column is Column.NOTE],
        untitled_indexes=[index for index, title in enumerate(titles) if not title],
        ignored_titles=[
            title for title, column in zip(titles, columns, strict=True) if title and not column
        ],
    )
