from typing import Any

from sqlalchemy import JSON, Text
from sqlalchemy.orm import Mapped, mapped_column

from shamash.core.models import NO_OWNER, Base


class PublishedDeck(Base):
    __tablename__ = "published_decks"
    __table_args__ = ({"info": NO_OWNER},)

    id: Mapped[str] = mapped_column(Text, primary_key=True)
    revision: Mapped[int]
    # The JSON of an EditorialDeck.
    document: Mapped[dict[str, Any]] = mapped_column(JSON)
