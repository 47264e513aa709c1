"""The library directory: one subdirectory per import, and a pointer to the one in service."""

import fcntl
import os
import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from shamash.library.importing.errors import LibraryImportError

POINTER_NAME = "current"
# The number is the format version of a generation's files.
GENERATION_PREFIX = "generation-v1-"


def get_current_generation(library_directory: Path) -> Path | None:
    try:
        return library_directory / (library_directory / POINTER_NAME).read_text().strip()
    except FileNotFoundError:
        return None


@contextmanager
def create_generation(library_directory: Path) -> Iterator[Path]:
    """Yield an empty directory, and put it in service if the block completes."""
    library_directory.mkdir(parents=True, exist_ok=True)
    with (library_directory / "import.lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError as error:
            raise LibraryImportError(f"Another import is running in {library_directory}") from error

        # The previous generation stays: a process may be opening it at the moment of the switch.
        previous_generation = get_current_generation(library_directory)
        generation = library_directory / f"{GENERATION_PREFIX}{uuid.uuid4().hex}"
        generation.mkdir()
        try:
            yield generation
            switch_generation(generation)
        finally:
            kept_generations = (get_current_generation(library_directory), previous_generation)
            for directory in library_directory.glob(f"{GENERATION_PREFIX}*"):
                if directory not in kept_generations:
                    shutil.rmtree(directory)


def switch_generation(generation: Path) -> None:
    pointer = generation / POINTER_NAME
    pointer.write_text(generation.name)
    for path in filter(Path.is_file, generation.rglob("*")):
        with path.open("rb") as file:
            os.fsync(file.fileno())
    pointer.replace(generation.parent / POINTER_NAME)
