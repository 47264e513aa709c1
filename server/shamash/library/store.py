"""The passages of one import, in a read-only SQLite file. Row ids are index positions."""

import re
import sqlite3
import threading
from contextlib import closing
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter

from shamash.library.passages import Passage, create_slug
from shamash.library.text.normalization import fold_text

RANGE = re.compile(r"(.+) ([\d:]+)[-–]([\d:]+)")
PASSAGE_ADAPTER = TypeAdapter(Passage)
SCHEMA = """
CREATE TABLE passages (
    id INTEGER PRIMARY KEY,
    slug TEXT NOT NULL,
    chapter_slug TEXT NOT NULL,
    reference TEXT NOT NULL,
    document TEXT NOT NULL
);
CREATE UNIQUE INDEX passages_by_slug ON passages (slug);
CREATE INDEX passages_by_chapter ON passages (chapter_slug);
CREATE VIRTUAL TABLE passage_words USING fts5(text, content='');
"""


def write_store(path: Path, passages: list[Passage]) -> None:
    rows = (
        (
            index,
            create_slug(passage.reference),
            create_slug(passage.chapter_reference),
            passage.reference,
            PASSAGE_ADAPTER.dump_json(passage).decode(),
        )
        for index, passage in enumerate(passages)
    )
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.executescript(SCHEMA)
        connection.executemany("INSERT INTO passages VALUES (?, ?, ?, ?, ?)", rows)
        connection.executemany(
            "INSERT INTO passage_words (rowid, text) VALUES (?, ?)",
            (
                (index, fold_text(" ".join(text.text for text in passage.texts.values())))
                for index, passage in enumerate(passages)
            ),
        )


class PassageStore:
    def __init__(self, path: Path) -> None:
        uri = f"{path.resolve().as_uri()}?mode=ro&immutable=1"
        self._connection = sqlite3.connect(uri, uri=True, check_same_thread=False)
        self._lock = threading.Lock()

    def get_passage(self, index: int) -> Passage:
        [document] = self._select("SELECT document FROM passages WHERE id = ?", index)
        return PASSAGE_ADAPTER.validate_json(document)

    def get_reference(self, index: int) -> str:
        [reference] = self._select("SELECT reference FROM passages WHERE id = ?", index)
        return str(reference)

    def find_passage_index(self, slug: str) -> int | None:
        return next(iter(self._select("SELECT id FROM passages WHERE slug = ?", slug)), None)

    def find_chapter_indexes(self, chapter_slug: str) -> list[int]:
        query = "SELECT id FROM passages WHERE chapter_slug = ? ORDER BY id"
        return self._select(query, chapter_slug)

    def find_phrase(self, phrase: str, max_count: int) -> list[int]:
        """Return passages that contain the words of `phrase` in order, in any language."""
        words = " ".join(re.findall(r"\w+", fold_text(phrase)))
        query = "SELECT rowid FROM passage_words WHERE passage_words MATCH ? LIMIT ?"
        return self._select(query, f'"{words}"', max_count)

    def resolve_reference(self, reference: str) -> list[int]:
        """Return the passages of a segment, a chapter or a range ("Exodus 20:8-11").

        The result is empty unless both ends of the range are imported.
        """
        if match := RANGE.fullmatch(reference):
            title, start, end = match.groups()
            start_parts, end_parts = start.split(":"), end.split(":")
            full_end = ":".join(start_parts[: -len(end_parts)] + end_parts)
            first = self.resolve_reference(f"{title} {start}")
            last = self.resolve_reference(f"{title} {full_end}")
            return list(range(first[0], last[-1] + 1)) if first and last else []
        slug = create_slug(reference)
        index = self.find_passage_index(slug)
        return self.find_chapter_indexes(slug) if index is None else [index]

    def _select(self, query: str, *parameters: int | str) -> list[Any]:
        with self._lock:
            return [value for (value,) in self._connection.execute(query, parameters)]
