from functools import cache

from shamash.core.language import Language
from shamash.core.paths import CONTENT_DIRECTORY
from shamash.places.city_list import Area, City, CityList
from shamash.places.schemas import PlaceLabel, PlaceLabels, PlaceResult
from shamash.places.search import CitySearch

CITY_LIST_PATH = CONTENT_DIRECTORY / "places" / "cities.jsonl.gz"
MAX_RESULTS = 10


@cache
def get_city_search() -> CitySearch:
    """Return the process's search index, building it on the first call."""
    return CitySearch(CityList(CITY_LIST_PATH))


def find_places(query: str, language: Language) -> list[PlaceResult]:
    search = get_city_search()
    return [
        describe_city(city, search.city_list.areas[city.area_index], language)
        for city in search.find_cities(query, MAX_RESULTS)
    ]


def create_label(city: City, area: Area, language: Language) -> PlaceLabel:
    return PlaceLabel(
        name=city.names.get(language, city.names[Language.EN]),
        region=area.region_names.get(language, area.region_names.get(Language.EN)),
    )


def describe_city(city: City, area: Area, language: Language) -> PlaceResult:
    labels = {code.value: create_label(city, area, code) for code in Language}
    return PlaceResult(
        name=labels[language].name,
        district=city.district,
        region=labels[language].region,
        country=area.country_names.get(language),
        country_code=area.country_code,
        lat=city.lat,
        lon=city.lon,
        timezone=area.timezone,
        is_israel=area.is_israel,
        labels=PlaceLabels(**labels),
    )
