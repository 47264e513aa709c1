from zoneinfo import available_timezones

import pytest

from shamash.core.language import Language
from shamash.places.service import MAX_RESULTS, find_places, get_city_search


def find_first_place(query):
    return find_places(query, Language.EN)[0]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Monsey", "Monsey"),
        ("Sarcelles", "Sarcelles"),
        ("Londres", "London"),
        ("Beit Shemesh", "Beit Shemesh"),
        ("Efrat", "Efrat"),
        ("ירושלים", "Jerusalem"),
        ("Beitar Illit", "Beitar Illit"),
        ("Kiryat Arba", "Kiryat Arba"),
        ("Modiin Illit", "Modi'in Illit"),
        ("Tzfat", "Safed"),
    ],
)
def test_finds_a_city_by_its_english_french_or_hebrew_name(query, expected_name):
    assert find_first_place(query).name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Golders Green", "Golders Green"),
        ("Katamon", "Jerusalem"),
        ("הר נוף", "Jerusalem"),
        ("Squirrel Hill", "Pittsburgh"),
        ("Villa Crespo", "Buenos Aires"),
        ("Paris 17e", "Paris"),
        ("Paris 17ème", "Paris"),
    ],
)
def test_finds_a_neighborhood_or_its_city(query, expected_name):
    assert find_first_place(query).name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("par", "Paris"), ("new y", "New York"), ("ירוש", "Jerusalem"), ("stras", "Strasbourg")],
)
def test_finds_a_city_by_prefix(query, expected_name):
    assert find_first_place(query).name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("CRETEIL", "Créteil"),
        ("st mande", "Saint-Mandé"),
        ("lodz", "Łódź"),
        ("maale adumim", "Ma'ale Adumim"),
        ("raincy", "Le Raincy"),
        ("יְרוּשָׁלַיִם", "Jerusalem"),
        ("קרית גת", "Kiryat Gat"),
    ],
)
def test_ignores_case_accents_punctuation_and_spelling_variants(query, expected_name):
    assert find_first_place(query).name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("Chicgo", "Chicago"), ("Sracelles", "Sarcelles"), ("Filadelphia", "Philadelphia")],
)
def test_tolerates_typos(query, expected_name):
    assert find_first_place(query).name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_region"),
    [
        ("Lakewood, New Jersey", "New Jersey"),
        ("Lakewood (New Jersey)", "New Jersey"),
        ("lakewood nj usa", "New Jersey"),
        ("Lakewod, New Jers", "New Jersey"),
        ("Lakewood, Ohio", "Ohio"),
        ("Paris, Texas", "Texas"),
        ("London Canada", "Ontario"),
        ("Londres, Royaume-Uni", "England"),
    ],
)
def test_region_or_country_selects_among_cities_of_one_name(query, expected_region):
    assert find_first_place(query).region == expected_region


def test_larger_city_ranks_first():
    assert find_first_place("Birmingham").country_code == "GB"


def test_name_ranks_above_the_alias_of_a_larger_city():
    assert find_first_place("Ariel").name == "Ariel"


def test_district_distinguishes_cities_of_one_name_in_one_region():
    places = find_places("Crown Heights, NY", Language.EN)

    assert [place.district for place in places] == ["Brooklyn", "Dutchess County"]


@pytest.mark.parametrize(
    "query", ["Tel Aviv", "Efrat", "Ma'ale Adumim", "Jerusalem Old City", "Hebron", "Katzrin"]
)
def test_communities_keep_the_israel_schedule_and_timezone(query):
    place = find_first_place(query)

    assert (place.is_israel, place.timezone) == (True, "Asia/Jerusalem")


def test_result_count_is_limited():
    assert len(find_places("s", Language.EN)) == MAX_RESULTS


def test_every_timezone_is_an_iana_name():
    timezones = {area.timezone for area in get_city_search().city_list.areas}

    assert timezones <= available_timezones()
