from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query

from shamash.auth.dependencies import CurrentUser
from shamash.core.dependencies import RequestLanguage
from shamash.places.schemas import PlaceSearchResults
from shamash.places.service import find_places, get_city_search

MAX_QUERY_LENGTH = 100


@asynccontextmanager
async def build_search_index(_app: FastAPI) -> AsyncIterator[None]:
    get_city_search()
    yield


router = APIRouter(tags=["places"], lifespan=build_search_index)


@router.get("/places/search")
def search_places(
    _user: CurrentUser,
    language: RequestLanguage,
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)],
) -> PlaceSearchResults:
    """Find cities by name, optionally followed by a region or a country."""
    return PlaceSearchResults(items=find_places(query, language))
