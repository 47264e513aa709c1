from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from shamash.auth.errors import InvalidAccessTokenError
from shamash.core.clock import get_current_time
from shamash.core.settings import get_settings

ALGORITHM = "HS256"
AUDIENCE = "shamash-api"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_session_id: UUID


def encode_access_token(claims: AccessClaims) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.auth_session_id),
        "aud": AUDIENCE,
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def decode_access_token(token: str, *, allow_expired: bool = False) -> AccessClaims:
    try:
        payload = jwt.decode(
            token,
            get_settings().jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "sid", "aud", "exp"], "verify_exp": not allow_expired},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidAccessTokenError from error
    return AccessClaims(user_id=UUID(payload["sub"]), auth_session_id=UUID(payload["sid"]))
