"""Chooses the district or city of an address from the place names that it mentions."""

import re
from itertools import permutations

from landside.geo.mentions import PlaceMention
from landside.geo.normalization import HAN_RANGE, build_key, fold_text
from landside.geo.place import Coordinates, Place, PlaceKind

# Places closer than this are in the same region, so confusing them has a bounded cost.
REGION_RADIUS_KM = 50.0
# The best candidate must be this much more relevant than any namesake in another region.
MIN_RELEVANCE_RATIO = 1.4
# A small city this far from the driver is more likely the namesake of an unknown place nearby.
REMOTE_DISTANCE_KM = 1_000.0
MIN_REMOTE_CITY_POPULATION = 500_000
METROPOLIS_POPULATION = 1_000_000
# Bounds the pairwise comparison of mentions.
MAX_MENTION_COUNT = 8
# District names that are also common names of schools and companies: 成功大學 is not in 成功鎮.
GENERIC_NAME_PATTERN = re.compile(
    fold_text("中山|中正|大同|大安|信義|仁愛|和平|成功|光復|復興|三民|太平|新興|安樂|大城|中興|東山|金山")
)

# Several cities have each of these, and Taipei has an unofficial 東區.
COMPASS_DISTRICT_PATTERN = re.compile("..市[東西南北中]區")
COMPASS_DISTRICT_RADIUS_KM = 15.0

# These patterns apply to folded text (lower case, Simplified Chinese).
DIVISION_SUFFIX_PATTERN = re.compile(r"(?:.[县市区乡镇]|\b(?:county|city|district|dist|township))$")
COMPONENT_START_PATTERN = re.compile(
    r"(?:^|[,(\d省县市府都]|台湾|日本|中国|\b(?:road|rd|street|st|avenue|ave|downtown|central)\.?) ?$"
)
COMPONENT_END_PATTERN = re.compile(
    r" ?(?:$|[,.()\d县市区府都]|[a-z]{1,2}\d)| (?:[a-z]{2,3} ?(?:\d|$)|(?:city )?cent(?:re|er)\b)"
    rf"| ?[{HAN_RANGE}]{{2,6}}(?:路|街|大道)"
)
VENUE_PATTERN = re.compile(
    r".{0,10}(?:[饭酒旅]店|民宿|温泉|夜市|老街|医院|大学|中心|[广农]场|[馆站园庙宫寺])"
)
REGION_PATTERN = re.compile(r",? ([a-z ]+)")


def is_near(place: Place, near: Coordinates | None) -> bool:
    return near is not None and near.compute_distance_km(place.coordinates) <= REGION_RADIUS_KM


def resolve_area(folded_text: str, mentions: list[PlaceMention], near: Coordinates | None) -> Place | None:
    if not mentions:
        return None
    mentions = mentions[:MAX_MENTION_COUNT]
    for mention in mentions:
        if cities := _list_cities_in_named_region(folded_text, mention):
            return _choose_place(cities, near)
    candidate_lists = [_list_candidates(folded_text, mention, mentions, near) for mention in mentions]
    nested_areas = [
        inner
        for outer_list, inner_list in permutations(candidate_lists, 2)
        for inner in inner_list
        if any(_contains_area(outer, inner) for outer in outer_list)
    ]
    candidates = [place for places in candidate_lists for place in places]
    # A county overrides a district that it does not contain, such as 東區 in 台北東區.
    counties = [place for place in candidates if place.is_county]
    if nested_areas or counties:
        return _choose_place(nested_areas or counties, near)
    # Unrelated names ("Richmond, Victoria") suggest that the gazetteer lacks the intended place.
    if sum(map(bool, candidate_lists)) > 1:
        candidates = [place for place in candidates if _is_certain_alone(place, near)]
    plausible_places = [place for place in candidates if _is_plausible(place, near)]
    # Many of Taiwan's districts share a name with a larger city abroad (中山, 松山).
    districts = [place for place in plausible_places if place.is_in_taiwan and near is None]
    return _choose_place(districts or plausible_places, near)


def _list_cities_in_named_region(folded_text: str, mention: PlaceMention) -> list[Place]:
    match = REGION_PATTERN.match(folded_text, mention.end)
    return [place for place in mention.places if match and build_key(match[1]) in place.region_keys]


def _list_candidates(
    folded_text: str, mention: PlaceMention, mentions: list[PlaceMention], near: Coordinates | None
) -> list[Place]:
    """Return the areas that `mention` may denote. A name inside a longer one ("Hotel Paris") must be near."""
    areas = [place for place in mention.places if place.kind.is_area]
    name = folded_text[mention.start : mention.end]
    starts_component = COMPONENT_START_PATTERN.search(folded_text[: mention.start]) or any(
        0 <= mention.start - other.end <= 1 for other in mentions
    )
    ends_component = COMPONENT_END_PATTERN.match(folded_text, mention.end) or any(
        0 <= other.start - mention.end <= 1 for other in mentions
    )
    if starts_component and ends_component:
        return areas
    if DIVISION_SUFFIX_PATTERN.search(name):
        return [area for area in areas if starts_component or area.is_in_taiwan or is_near(area, near)]
    if GENERIC_NAME_PATTERN.fullmatch(name):
        return []
    is_venue = starts_component and VENUE_PATTERN.match(folded_text, mention.end)
    counties = _list_preceding_counties(mention, mentions)
    return [
        area
        for area in areas
        if (is_venue and area.is_in_taiwan) or area.county in counties or is_near(area, near)
    ]


def _list_preceding_counties(mention: PlaceMention, mentions: list[PlaceMention]) -> list[str | None]:
    """Return the counties that are named directly before `mention`: 花蓮縣 in 花蓮縣瑞穗天合."""
    preceding = (other for other in mentions if 0 <= mention.start - other.end <= 1)
    return [place.county for other in preceding for place in other.places if place.is_county]


def _contains_area(outer: Place, inner: Place) -> bool:
    if outer.kind is not PlaceKind.CITY or outer.prominence <= inner.prominence:
        return False
    if outer.county is None:
        return inner.county is None and is_near(inner, outer.coordinates)
    # Districts of New Taipei are commonly written under Taipei.
    counties = (outer.county, "新北市") if outer.county == "台北市" else (outer.county,)
    return inner.kind is PlaceKind.DISTRICT and inner.county in counties


def _is_certain_alone(place: Place, near: Coordinates | None) -> bool:
    return place.is_in_taiwan or is_near(place, near) or place.prominence >= METROPOLIS_POPULATION


def _is_plausible(place: Place, near: Coordinates | None) -> bool:
    """Tell whether a name with no enclosing area is enough to identify `place`."""
    distance_km = near.compute_distance_km(place.coordinates) if near else None
    if COMPASS_DISTRICT_PATTERN.fullmatch(place.name_zh):
        return distance_km is not None and distance_km <= COMPASS_DISTRICT_RADIUS_KM
    is_remote = distance_km is not None and distance_km > REMOTE_DISTANCE_KM
    return not is_remote or place.prominence >= MIN_REMOTE_CITY_POPULATION


def _choose_place(candidates: list[Place], near: Coordinates | None) -> Place | None:
    """Return the most relevant candidate, unless a namesake in another region is nearly as relevant."""
    if len(candidates) < 2:
        return next(iter(candidates), None)
    ranked = sorted(candidates, key=lambda place: place.compute_relevance(near), reverse=True)
    best = ranked[0]
    rival = next((place for place in ranked if not is_near(place, best.coordinates)), None)
    if rival and best.compute_relevance(near) < MIN_RELEVANCE_RATIO * rival.compute_relevance(near):
        return None
    return best
