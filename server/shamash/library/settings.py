"""The library's only setting. It needs no secret, so its commands run without the server's."""

from pathlib import Path

from pydantic_settings import BaseSettings

REPOSITORY_DIRECTORY = Path(__file__).parents[3]


class LibrarySettings(BaseSettings):
    library_directory: Path = REPOSITORY_DIRECTORY / ".data" / "library"
