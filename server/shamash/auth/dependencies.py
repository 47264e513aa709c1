from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.auth.access_tokens import AccessClaims, decode_access_token
from shamash.auth.errors import InvalidAccessTokenError
from shamash.auth.models import AuthSession
from shamash.core.dependencies import DatabaseSession
from shamash.core.rate_limits import RateLimit, enforce_rate_limit
from shamash.core.settings import get_settings

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]

_SELECT_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session"))


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise InvalidAccessTokenError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def load_user(session: AsyncSession, claims: AccessClaims) -> User:
    user = await session.scalar(_SELECT_USER, {"auth_session": claims.auth_session_id})
    if user is None:
        raise InvalidAccessTokenError
    return user


async def get_current_user(token: BearerToken, session: DatabaseSession) -> User:
    user = await load_user(session, decode_access_token(token))
    # Ending the read transaction frees the connection during an upload or a model call.
    await session.commit()
    return user


async def get_optional_user(credentials: Credentials, session: DatabaseSession) -> User | None:
    """Return None without a token. An invalid token is still an error."""
    if credentials is None:
        return None
    return await get_current_user(credentials.credentials, session)


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def enforce_model_call_limit(user_id: UUID) -> None:
    """The routes that call the model share one limit per user."""
    limit = RateLimit("model-call", get_settings().model_calls_per_hour)
    await enforce_rate_limit(limit, str(user_id))


async def limit_model_calls(user: CurrentUser) -> None:
    await enforce_model_call_limit(user.id)


async def get_model_caller(token: BearerToken, session: DatabaseSession) -> User:
    """`limit_model_calls` and `CurrentUser` in one, for a route that uses the session at once.

    The transaction stays open, which saves three database round trips.
    """
    claims = decode_access_token(token)
    await enforce_model_call_limit(claims.user_id)
    return await load_user(session, claims)


ModelCaller = Annotated[User, Depends(get_model_caller)]
