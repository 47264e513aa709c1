from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shamash.account.movement import Movement
from shamash.core.language import Language
from shamash.core.schemas import RequestSchema, Schema

EmailAddress = Annotated[str, Field(max_length=254, examples=["name@example.com"])]


class TokenPair(Schema):
    user_id: UUID
    access_token: str
    refresh_token: str


class SignUpRequest(RequestSchema):
    """The new account's profile. `language` defaults to Accept-Language."""

    movement: Movement | None = None
    language: Language | None = None


class RefreshTokenRequest(RequestSchema):
    refresh_token: str = Field(max_length=200)


class EmailStartRequest(RequestSchema):
    """`language` is the e-mail's, and defaults to Accept-Language."""

    email: EmailAddress
    language: Language | None = None


class EmailVerifyRequest(SignUpRequest):
    """`movement` and `language` apply only when the outcome is `created`."""

    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$", examples=["123456"])


class EmailLinked(Schema):
    """The caller's account now has the address. Its tokens stay valid."""

    outcome: Literal["linked"]


class EmailSignedIn(Schema):
    """A new session of the address's account. The caller's own session, if any, is unchanged."""

    outcome: Literal["created", "existing"]
    tokens: TokenPair
