import asyncio
import gzip
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from shamash.auth.dependencies import CurrentUser
from shamash.core.dependencies import DatabaseSession
from shamash.kosher.downloads import (
    CURSOR_PATTERN,
    decode_cursor,
    fetch_dataset_page,
    start_download,
)
from shamash.kosher.schemas import DatasetPage

GZIP_LEVEL = 5

router = APIRouter(prefix="/kosher", tags=["kosher"])


@router.get("/dataset", response_model=DatasetPage)
async def get_kosher_dataset(
    request: Request,
    _user: CurrentUser,
    session: DatabaseSession,
    since: Annotated[
        int | None, Query(ge=0, description="The client's version. Unknown: a full download.")
    ] = None,
    cursor: Annotated[
        str | None, Query(pattern=CURSOR_PATTERN, description="Overrides `since`.")
    ] = None,
) -> Response:
    """Return one page of the changes from version `since` to the newest version."""
    position = decode_cursor(cursor) if cursor else await start_download(session, since)
    page = await fetch_dataset_page(session, position)

    # Only this public response is compressed: the compressed size of private data can leak it.
    body = page.model_dump_json().encode()
    headers = {"Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = await asyncio.to_thread(gzip.compress, body, GZIP_LEVEL)
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)
