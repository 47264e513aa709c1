from functools import cache
from typing import Annotated

from fastapi import Depends

from shamash.library.service import Library
from shamash.library.settings import LibrarySettings


@cache
def get_library() -> Library:
    """Return the process's library, loading the guide on the first call."""
    return Library(LibrarySettings().library_directory)


LibraryDependency = Annotated[Library, Depends(get_library)]
