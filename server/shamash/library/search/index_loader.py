"""Keeps a running process on the import that is in service."""

import threading
from pathlib import Path

import structlog

from shamash.library.generations import get_current_generation
from shamash.library.search.passage_index import PassageIndex


class IndexLoader:
    def __init__(self, library_directory: Path) -> None:
        self._library_directory = library_directory
        self._lock = threading.Lock()
        self._generation: Path | None = None
        self._index: PassageIndex | None = None
        self.get_index()

    def get_index(self) -> PassageIndex | None:
        """Return the current index. While one thread opens a new one, the others get the old."""
        generation = get_current_generation(self._library_directory)
        if generation != self._generation and self._lock.acquire(blocking=False):
            try:
                self._generation = generation
                self._index = PassageIndex(generation) if generation else None
            except Exception as error:
                structlog.get_logger().error("library_index_unreadable", exc_info=error)
            finally:
                self._lock.release()
        return self._index
