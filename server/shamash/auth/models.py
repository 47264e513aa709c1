from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shamash.core.models import NO_OWNER, NOT_EXPORTED, Base, OwnerId, Timestamp, UuidPrimaryKey


class AuthSession(Base):
    """One signed-in phone. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    # Null until the first refresh.
    last_presented_hash: Mapped[bytes | None] = mapped_column(info=NOT_EXPORTED)
    created_at: Mapped[Timestamp]


class RefreshToken(Base):
    """Every token that a session issued. Superseded ones are kept to recognize a replay."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True, info=NOT_EXPORTED)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True, info=NOT_EXPORTED
    )
    # The token that was presented to obtain this one; null for a session's first token.
    predecessor_hash: Mapped[bytes | None] = mapped_column(info=NOT_EXPORTED)


class EmailCode(Base):
    """The latest code sent to an address, which may have no account."""

    __tablename__ = "email_codes"
    __table_args__ = ({"info": NO_OWNER},)

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
