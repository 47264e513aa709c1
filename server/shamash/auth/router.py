from fastapi import APIRouter, Depends, Request

from shamash.auth.dependencies import OptionalUser
from shamash.auth.email_sign_in import build_user, complete_verification, start_verification
from shamash.auth.schemas import (
    EmailLinked,
    EmailSignedIn,
    EmailStartRequest,
    EmailVerifyRequest,
    RefreshTokenRequest,
    SignUpRequest,
    TokenPair,
)
from shamash.auth.sessions import end_auth_session, rotate_tokens, start_auth_session
from shamash.core.dependencies import DatabaseSession, RequestLanguage
from shamash.core.rate_limits import RateLimit, enforce_rate_limit, get_client_network
from shamash.core.settings import get_settings

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_sign_ups(request: Request) -> None:
    """Each route has its own count per client network."""
    limit = RateLimit(request.scope["route"].name, get_settings().sign_ups_per_hour)
    await enforce_rate_limit(limit, get_client_network(request))


@router.post("/anonymous", dependencies=[Depends(limit_sign_ups)])
async def create_anonymous_account(
    session: DatabaseSession, language: RequestLanguage, body: SignUpRequest | None = None
) -> TokenPair:
    return await start_auth_session(session, build_user(body or SignUpRequest(), language))


@router.post("/refresh")
async def refresh_tokens(body: RefreshTokenRequest, session: DatabaseSession) -> TokenPair:
    """Only the error code `invalid_refresh_token` means that the session has ended."""
    return await rotate_tokens(session, body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Revoke the session, and erase its account if it is anonymous. Idempotent."""
    await end_auth_session(session, body.refresh_token)


@router.post("/email/start", status_code=204, dependencies=[Depends(limit_sign_ups)])
async def start_email_verification(
    body: EmailStartRequest, session: DatabaseSession, language: RequestLanguage
) -> None:
    await start_verification(session, body.email, body.language or language)


@router.post("/email/verify", dependencies=[Depends(limit_sign_ups)])
async def verify_email(
    body: EmailVerifyRequest,
    caller: OptionalUser,
    session: DatabaseSession,
    language: RequestLanguage,
) -> EmailLinked | EmailSignedIn:
    """With an access token, link the address to that account unless another account has it."""
    return await complete_verification(session, body, caller, language)
