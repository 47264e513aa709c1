from pydantic import Field

from shamash.core.schemas import Schema


class PlaceLabel(Schema):
    name: str
    region: str | None


class PlaceLabels(Schema):
    en: PlaceLabel
    fr: PlaceLabel
    he: PlaceLabel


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
    labels: PlaceLabels = Field(description="The name and the region in each language.")


class PlaceSearchResults(Schema):
    items: list[PlaceResult]
