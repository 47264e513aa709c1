import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from shamash.auth.dependencies import CurrentUser
from shamash.core.dependencies import RequestLanguage
from shamash.core.errors import NotFoundError
from shamash.core.language import Language
from shamash.library.dependencies import LibraryDependency, get_library
from shamash.library.details import find_source_detail
from shamash.library.schemas import SourceDetail


@asynccontextmanager
async def load_library(app: FastAPI) -> AsyncIterator[None]:
    """Load the library at start-up, so that the first question does not wait for it."""
    await asyncio.to_thread(get_library)
    yield


router = APIRouter(tags=["library"], lifespan=load_library)


@router.get("/library/sources/{source_id}")
def get_source(
    source_id: str,
    user: CurrentUser,
    library: LibraryDependency,
    request_language: RequestLanguage,
    language: Language | None = None,
) -> SourceDetail:
    """Return a passage, a guide topic or a modern ruling, for display."""
    detail = find_source_detail(library, source_id, language or request_language)
    if detail is None:
        raise NotFoundError
    return detail
