"""Autocomplete over the gazetteer: exact names, prefixes, inner words, and finally typos."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from heapq import nlargest
from itertools import chain, product

from rapidfuzz import process
from rapidfuzz.distance import OSA

from landside.geo.airports import is_major_airport, list_airport_names
from landside.geo.normalization import build_key
from landside.geo.place import Coordinates, Place
from landside.geo.taiwan_places import load_taiwan_index
from landside.geo.world_cities import load_world_index

RESULT_LIMIT = 8
EXACT_WEIGHT, PREFIX_WEIGHT, SUBSTRING_WEIGHT = 8.0, 1.0, 0.3
# Except for major airports, corrections are offered only within this distance of the driver's home.
MAX_TYPO_DISTANCE_KM = 400.0
LAST_CODE_POINT = "\U0010ffff"


@dataclass(frozen=True, slots=True)
class SearchIndex:
    places_by_key: dict[str, list[Place]]
    sorted_keys: list[str]
    # Keys of Taiwan's places and of major airports, few enough to be scanned for every query.
    primary_keys: list[str]
    # The keys that a typo is compared with: by length, and by initial unless they are primary.
    typo_candidates: dict[tuple[int, str | None], list[str]]

    def list_keys_with_prefix(self, prefix: str) -> list[str]:
        start = bisect_left(self.sorted_keys, prefix)
        return self.sorted_keys[start : bisect_left(self.sorted_keys, prefix + LAST_CODE_POINT)]


@cache
def load_search_index() -> SearchIndex:
    places_by_key: dict[str, list[Place]] = defaultdict(list)
    for key, places in load_taiwan_index().values_by_key.items():
        for place in places:
            for name_key in {key, build_key(place.name_zh), build_key(place.name_en)}:
                places_by_key[name_key].append(place)
    primary_keys = set(places_by_key)
    for name, airport in list_airport_names():
        places_by_key[build_key(name)].append(airport)
        if is_major_airport(airport):
            primary_keys.add(build_key(name))
    for key, places in load_world_index().values_by_key.items():
        places_by_key[key].extend(places)
    unique_places = {key: list(dict.fromkeys(places)) for key, places in places_by_key.items()}
    sorted_keys = sorted(unique_places)
    typo_candidates: dict[tuple[int, str | None], list[str]] = {}
    for key in sorted_keys:
        typo_candidates.setdefault((len(key), None if key in primary_keys else key[:1]), []).append(key)
    return SearchIndex(unique_places, sorted_keys, sorted(primary_keys), typo_candidates)


def search_places(query: str, near: Coordinates | None) -> list[Place]:
    """Return the places whose names match `query`, the most relevant first."""
    weights = dict(_list_matches(build_key(query)))
    return nlargest(RESULT_LIMIT, weights, key=lambda place: weights[place] * place.compute_relevance(near))


def _list_matches(query_key: str) -> Iterator[tuple[Place, float]]:
    """Yield matches in ascending order of weight, so that a place's last match is its best."""
    if len(query_key) < (2 if query_key.isascii() else 1):
        return
    index = load_search_index()
    is_selective = len(query_key) >= (4 if query_key.isascii() else 2)
    substring_keys = [key for key in index.primary_keys if query_key in key] if is_selective else []
    for keys, weight in [
        (substring_keys, SUBSTRING_WEIGHT),
        (index.list_keys_with_prefix(query_key), PREFIX_WEIGHT),
        ([query_key], EXACT_WEIGHT),
    ]:
        yield from ((place, weight) for key in keys for place in index.places_by_key.get(key, []))


def search_misspelled_places(query: str, near: Coordinates | None, max_edit_count: int = 2) -> list[Place]:
    """Return the places whose names differ from `query` by a typo, the fewest edits first."""
    query_key = build_key(query)
    if len(query_key) < (5 if query_key.isascii() else 3):
        return []
    index = load_search_index()
    cutoff = max_edit_count if query_key.isascii() and len(query_key) >= 10 else 1
    lengths = range(len(query_key) - cutoff, len(query_key) + cutoff + 1)
    groups = product(lengths, (None, query_key[0]))
    keys = list(chain.from_iterable(index.typo_candidates.get(group, []) for group in groups))
    matches = process.extract(query_key, keys, scorer=OSA.distance, score_cutoff=cutoff, limit=None)
    edit_counts = {
        place: edit_count
        for key, edit_count, _ in reversed(matches)
        for place in index.places_by_key[key]
        if near is None
        or is_major_airport(place)
        or near.compute_distance_km(place.coordinates) <= MAX_TYPO_DISTANCE_KM
    }
    ranked = sorted(edit_counts, key=lambda place: (edit_counts[place], -place.compute_relevance(near)))
    return ranked[:RESULT_LIMIT]
