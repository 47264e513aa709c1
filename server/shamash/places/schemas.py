from pydantic import Field

from shamash.core.schemas import Schema


class PlaceResult(Schema):
    name: str
    district: str | None = Field(description="Set when the region has several cities of this name.")
    region: str | None
    country: str | None
    country_code: str
    lat: float
    lon: float
    timezone: str
    is_israel: bool


class PlaceSearchResults(Schema):
    items: list[PlaceResult]
