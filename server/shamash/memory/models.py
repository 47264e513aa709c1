from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Enum, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shamash.core.columns import EncryptedText
from shamash.core.models import Base, OwnerId, Timestamp, UuidPrimaryKey

FactOrigin = Literal["auto", "manual"]


class MemoryFact(Base):
    __tablename__ = "memory_facts"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    text: Mapped[str] = mapped_column(EncryptedText)
    origin: Mapped[FactOrigin] = mapped_column(Enum("auto", "manual", name="fact_origin"))
    # The question that an automatic fact came from.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[Timestamp]


class MemoryReset(Base):
    """The last "Forget everything". No fact is extracted from an earlier message."""

    __tablename__ = "memory_resets"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    reset_at: Mapped[datetime]
