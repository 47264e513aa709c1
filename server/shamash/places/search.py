"""Ranks cities by how well a name matches and by population."""

import math
from collections.abc import Callable
from itertools import product

import numpy as np
from numpy.typing import NDArray

from shamash.places.city_list import Area, City, CityList
from shamash.places.key_index import Integers, KeyEntries, KeyIndex
from shamash.places.normalization import build_keys, join_key, split_words

# A score is log10(population) plus these terms, so 1.0 weighs as much as a tenfold population.
EXACT_MATCH_BONUS = 1.5
FEATURED_BONUS = 0.7
ALIAS_PENALTY = 2.0
EDIT_PENALTY = 2.0
# Typos are considered only when no prefix match reaches this score.
CONFIDENT_SCORE = 3.5

MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 7

# City indexes and their match scores.
Matches = tuple[Integers, NDArray[np.floating]]


class CitySearch:
    def __init__(self, city_list: CityList) -> None:
        self.city_list = city_list
        self._area_indexes = np.empty(len(city_list), np.int32)
        self._prominence = np.empty(len(city_list), np.float32)
        name_entries = KeyEntries()
        alias_entries = KeyEntries()
        for city_index, city in enumerate(city_list):
            self._area_indexes[city_index] = city.area_index
            self._prominence[city_index] = (
                math.log10(city.population) + FEATURED_BONUS * city.is_featured
            )
            name_keys = {key for name in city.names.values() for key in build_keys(name)}
            alias_keys = {key for alias in city.aliases for key in build_keys(alias)} - name_keys
            name_entries.add_keys(name_keys, city_index)
            alias_entries.add_keys(alias_keys, city_index)
        self._penalized_indexes = [
            (KeyIndex(name_entries), 0.0),
            (KeyIndex(alias_entries), ALIAS_PENALTY),
        ]

        area_entries = KeyEntries()
        for area_index, area in enumerate(city_list.areas):
            area_entries.add_keys(build_area_keys(area), area_index)
        self._area_key_index = KeyIndex(area_entries)

    def find_cities(self, query: str, limit: int) -> list[City]:
        """Return the best matches of a city name, optionally followed by its region or country."""
        words = split_words(query)
        if not words:
            return []
        matches = self._match_words(words, self._match_prefix)
        best_scores = self._rank_matches(matches, limit)
        if max(best_scores.values(), default=0) < CONFIDENT_SCORE:
            matches += self._match_words(words, self._match_similar)
            best_scores = self._rank_matches(matches, limit)
        return [self.city_list[city_index] for city_index in best_scores]

    def _match_words(
        self, words: list[str], match_name: Callable[[str], list[Matches]]
    ) -> list[Matches]:
        """Match `words` as one name, and at every split into a name and an area."""
        matches = match_name(join_key(words))
        for split_index in range(1, len(words)):
            area_indexes = self._area_key_index.find_by_prefix(join_key(words[split_index:]))
            if len(area_indexes) == 0:
                continue
            for city_indexes, scores in match_name(join_key(words[:split_index])):
                is_in_area = np.isin(self._area_indexes[city_indexes], area_indexes)
                matches.append((city_indexes[is_in_area], scores[is_in_area]))
        return matches

    def _match_prefix(self, key: str) -> list[Matches]:
        return [
            (city_indexes, np.full(len(city_indexes), bonus - penalty))
            for index, penalty in self._penalized_indexes
            for city_indexes, bonus in [
                (index.find_exact(key), EXACT_MATCH_BONUS),
                (index.find_by_prefix(key), 0.0),
            ]
        ]

    def _match_similar(self, key: str) -> list[Matches]:
        if len(key) < MIN_LENGTH_FOR_ONE_EDIT:
            return []
        max_edits = 2 if len(key) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        matches: list[Matches] = []
        for index, penalty in self._penalized_indexes:
            city_indexes, edit_counts = index.find_similar(key, max_edits)
            matches.append((city_indexes, EXACT_MATCH_BONUS - penalty - EDIT_PENALTY * edit_counts))
        return matches

    def _rank_matches(self, matches: list[Matches], limit: int) -> dict[int, float]:
        """Return the scores of the best cities by city index, in descending order."""
        city_indexes = np.concatenate([city_indexes for city_indexes, _ in matches])
        scores = np.concatenate([scores for _, scores in matches]) + self._prominence[city_indexes]
        best_scores: dict[int, float] = {}
        for match_index in np.argsort(-scores):
            best_scores.setdefault(int(city_indexes[match_index]), scores[match_index])
            if len(best_scores) == limit:
                break
        return best_scores


def build_area_keys(area: Area) -> set[str]:
    """Return the keys of the region followed by the country, and of the country alone."""
    regions = ["", *area.region_names.values(), *area.region_aliases]
    countries = [*area.country_names.values(), *area.country_aliases]
    return {join_key(split_words(" ".join(names))) for names in product(regions, countries)}
