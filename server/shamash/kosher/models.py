from datetime import datetime
from typing import Any

from sqlalchemy import JSON, BigInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from shamash.core.models import NO_OWNER, Base

# Byte order, which is also the order in which the app compares ids.
ProductIdText = Text(collation="C")


class KosherList(Base):
    """The latest import of one authority's list."""

    __tablename__ = "kosher_lists"
    __table_args__ = ({"info": NO_OWNER},)

    authority: Mapped[str] = mapped_column(Text, primary_key=True)
    imported_at: Mapped[datetime]
    is_published: Mapped[bool]


class KosherListing(Base):
    """One row of the latest import. Phones receive it through the next dataset version."""

    __tablename__ = "kosher_listings"
    __table_args__ = ({"info": NO_OWNER},)

    authority: Mapped[str] = mapped_column(Text, primary_key=True)
    product_id: Mapped[str] = mapped_column(ProductIdText, primary_key=True)
    barcode: Mapped[str | None] = mapped_column(Text)
    name: Mapped[str] = mapped_column(Text)
    brand: Mapped[str] = mapped_column(Text)
    category: Mapped[str | None] = mapped_column(Text)
    status: Mapped[str] = mapped_column(Text)
    note: Mapped[str | None] = mapped_column(Text)


class DatasetVersion(Base):
    __tablename__ = "kosher_dataset_versions"
    __table_args__ = ({"info": NO_OWNER},)

    number: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    lists: Mapped[list[dict[str, Any]]] = mapped_column(JSON)


class ProductRevision(Base):
    """A product in the versions from `valid_from` up to, but excluding, `valid_until`."""

    __tablename__ = "kosher_product_revisions"
    __table_args__ = ({"info": NO_OWNER},)

    product_id: Mapped[str] = mapped_column(ProductIdText, primary_key=True)
    valid_from: Mapped[int] = mapped_column(BigInteger, primary_key=True, index=True)
    valid_until: Mapped[int | None] = mapped_column(BigInteger)
    # The JSON of a KosherProduct; null records the product's removal.
    document: Mapped[str | None] = mapped_column(Text)
    # Hash of the listings that `document` was merged from; null for a removal.
    listings_hash: Mapped[bytes | None]
