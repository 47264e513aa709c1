from datetime import date

from pydantic import Field

from shamash.core.schemas import Schema
from shamash.kosher.listings import Authority, CertificationStatus, ProductCategory


class Certification(Schema):
    authority: Authority
    status: CertificationStatus
    category: ProductCategory | None
    note: str | None


class KosherProduct(Schema):
    id: str = Field(description="The barcode, or a hash of the name and brand when there is none.")
    barcode: str | None = Field(description="14 digits.")
    name: str
    brand: str
    category: ProductCategory | None = Field(
        description="Null when the authorities give none or disagree."
    )
    certifications: list[Certification]
    updated_at: date


class ListDate(Schema):
    authority: Authority
    imported_on: date


class DatasetPage(Schema):
    version: int = Field(description="0 until the first list is published.")
    is_full: bool = Field(description="The pages replace the client's dataset.")
    lists: list[ListDate]
    change_count: int = Field(description="Products and removals in all pages together.")
    products: list[KosherProduct]
    removed_ids: list[str]
    next_cursor: str | None
