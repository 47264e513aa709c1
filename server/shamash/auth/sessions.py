"""Sessions and refresh-token rotation.

A refresh token is valid while it is the token that its session presented last, or a successor of
that token. A lost or duplicated refresh is therefore harmless. Presenting any other token of the
session is a replay, which revokes the session.
"""

import hashlib
import secrets

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.deletion import delete_user
from shamash.account.models import User
from shamash.auth.access_tokens import AccessClaims, encode_access_token
from shamash.auth.errors import InvalidRefreshTokenError
from shamash.auth.models import AuthSession, RefreshToken
from shamash.auth.schemas import TokenPair
from shamash.core.rate_limits import RateLimit, enforce_rate_limit

logger = structlog.get_logger()

REFRESH_TOKEN_BYTES = 32
REFRESHES_PER_SESSION = RateLimit("refresh", max_requests=120)


def hash_refresh_token(refresh_token: str) -> bytes:
    return hashlib.sha256(refresh_token.encode()).digest()


def issue_tokens(session: AsyncSession, auth_session: AuthSession) -> TokenPair:
    refresh_token = secrets.token_urlsafe(REFRESH_TOKEN_BYTES)
    session.add(
        RefreshToken(
            token_hash=hash_refresh_token(refresh_token),
            auth_session_id=auth_session.id,
            predecessor_hash=auth_session.last_presented_hash,
        )
    )
    return TokenPair(
        user_id=auth_session.user_id,
        access_token=encode_access_token(AccessClaims(auth_session.user_id, auth_session.id)),
        refresh_token=refresh_token,
    )


async def start_auth_session(session: AsyncSession, user: User) -> TokenPair:
    """Start a session for `user`, storing `user` first when it is new."""
    session.add(user)
    await session.flush()
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    await session.flush()
    return issue_tokens(session, auth_session)


async def present_refresh_token(session: AsyncSession, refresh_token: str) -> AuthSession | None:
    """Return the locked session of `refresh_token`, or None when it is unknown or replayed."""
    result = await session.execute(
        select(RefreshToken, AuthSession)
        .join(AuthSession)
        .where(RefreshToken.token_hash == hash_refresh_token(refresh_token))
        .with_for_update(of=AuthSession)
    )
    row = result.one_or_none()
    if row is None:
        return None

    token, auth_session = row
    if auth_session.last_presented_hash not in (token.token_hash, token.predecessor_hash):
        await session.delete(auth_session)
        # The revocation must outlast the rollback that follows an error response.
        await session.commit()
        logger.warning("refresh_token_replayed")
        return None
    auth_session.last_presented_hash = token.token_hash
    return auth_session


async def rotate_tokens(session: AsyncSession, refresh_token: str) -> TokenPair:
    auth_session = await present_refresh_token(session, refresh_token)
    if auth_session is None:
        raise InvalidRefreshTokenError
    await enforce_rate_limit(REFRESHES_PER_SESSION, str(auth_session.id))
    return issue_tokens(session, auth_session)


async def end_auth_session(session: AsyncSession, refresh_token: str) -> None:
    """Revoke the session. An anonymous account has no other credential, so it is erased too."""
    auth_session = await present_refresh_token(session, refresh_token)
    if auth_session is None:
        return
    await session.delete(auth_session)
    user = await session.get_one(User, auth_session.user_id, with_for_update=True)
    if user.is_anonymous:
        await delete_user(session, user.id)
