from functools import cache
from typing import Annotated

from fastapi import Depends

from shamash.library.paths import get_library_directory
from shamash.library.service import Library


@cache
def get_library() -> Library:
    """Return the process's library, loading it on the first call."""
    return Library(get_library_directory())


async def provide_library() -> Library:
    """FastAPI would run a synchronous dependency in a worker thread, which delays each request."""
    return get_library()


LibraryDependency = Annotated[Library, Depends(provide_library)]
