"""The city list that scripts/cities/formatServerList.ts writes."""

import gzip
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import numpy as np
from pydantic_core import from_json


@dataclass(frozen=True, slots=True)
class Area:
    """The part of a region that lies in one timezone. Names are keyed by language."""

    country_code: str
    timezone: str
    is_israel: bool
    region_names: dict[str, str]
    region_aliases: list[str]
    country_names: dict[str, str]
    country_aliases: list[str]


class City(NamedTuple):
    area_index: int
    lat: float
    lon: float
    population: int
    is_featured: bool
    district: str | None
    names: dict[str, str]
    aliases: list[str]


class CityList:
    """Keeps the rows as JSON text and parses one on access, which saves most of the memory."""

    def __init__(self, path: Path) -> None:
        self._content = gzip.decompress(path.read_bytes())
        self._line_ends = np.flatnonzero(np.frombuffer(self._content, np.uint8) == ord("\n"))
        self.areas = [Area(**fields) for fields in from_json(self._content[: self._line_ends[0]])]

    def __len__(self) -> int:
        return len(self._line_ends) - 1

    def __getitem__(self, city_index: int) -> City:
        line = self._content[self._line_ends[city_index] : self._line_ends[city_index + 1]]
        return City(*from_json(line, cache_strings="keys"))

    def __iter__(self) -> Iterator[City]:
        return (self[city_index] for city_index in range(len(self)))
