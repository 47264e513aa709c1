from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.core.database import open_session
from shamash.core.language import Language, parse_accept_language


async def provide_session() -> AsyncIterator[AsyncSession]:
    async with open_session() as session:
        yield session


async def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language", ""))


# Function scope commits before the response starts, and holds no connection during a stream.
DatabaseSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]
RequestLanguage = Annotated[Language, Depends(get_request_language)]
