from sqlalchemy.orm import Mapped, mapped_column

from shamash.account.movement import Movement
from shamash.core.columns import EncryptedJson
from shamash.core.language import Language
from shamash.core.models import NOT_EXPORTED, Base, Timestamp, UuidPrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email_hash: Mapped[str | None] = mapped_column(unique=True, info=NOT_EXPORTED)
    movement: Mapped[Movement] = mapped_column(
        EncryptedJson(Movement), default=Movement.UNSPECIFIED
    )
    language: Mapped[Language] = mapped_column(EncryptedJson(Language), default=Language.EN)
    memory_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[Timestamp]

    @property
    def is_anonymous(self) -> bool:
        return self.email_hash is None
