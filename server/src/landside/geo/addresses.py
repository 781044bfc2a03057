"""Resolves an address to the most precise known place, or to nothing when that would be a guess."""

import re
from collections.abc import Iterable

from landside.geo.airports import get_airport, load_terminals
from landside.geo.mentions import TERMINAL_PATTERN, PlaceMention, find_airport_mentions, find_place_mentions
from landside.geo.normalization import HAN_RANGE, fold_text
from landside.geo.place import Coordinates, Place, PlaceKind

# Places closer than this are in the same region, so confusing them has a bounded cost.
REGION_RADIUS_KM = 50.0
COUNTY_RADIUS_KM = 110.0
# The best candidate must be this much more relevant than any namesake in another region.
MIN_RELEVANCE_RATIO = 1.4
# A district's bare name followed by other words must not be one of these: 成功大學 is not in 成功鎮.
GENERIC_NAMES = frozenset(
    fold_text("中山 中正 大同 大安 信義 仁愛 和平 成功 光復 復興 三民 太平 大成 長治 新興 安樂 中和").split()
)
TERMINAL_NAMES = {
    **dict(zip("一二三四五八", "123458", strict=True)),
    "国际": "international",
    "国内": "domestic",
}

# All patterns apply to folded text (lower case, Simplified Chinese).
DIVISION_SUFFIX_PATTERN = re.compile(r"(?:[县市区乡镇都]|\b(?:county|city|district|dist|township))$")
COMPONENT_START_PATTERN = re.compile(
    r"(?:^|[,(\n\d省县市府都]|台湾|日本|中国|\b(?:road|rd|street|st|avenue|ave|downtown|central)\.?) *$"
)
COMPONENT_END_PATTERN = re.compile(
    rf" *(?:$|[,.()\n\d]|[a-z]{{1,2}}\d|[a-z]{{2,3}} *(?:\d|$)|[县市区府都]|(?:city )?cent(?:re|er)\b|cbd\b)"
    rf"| *[{HAN_RANGE}]{{1,6}}(?:路|街|大道)"
)
VENUE_PATTERN = re.compile(r".{0,10}(?:饭店|酒店|民宿|旅店|旅馆|会馆|温泉|夜市|老街|医院|大学|园区|站)")
COMPASS_TERMINAL_PATTERN = re.compile(r" (north|south|domestic|international)\b")


def resolve_address(text: str, near: Coordinates | None = None) -> Place | None:
    """Return the terminal, airport, landmark, district or city that `text` denotes.

    `near` decides between places of the same name. `Place.kind` gives the precision.
    """
    text = " ".join(text.split())
    folded_text = fold_text(text)
    mentions = find_place_mentions(text)
    area = _resolve_area(folded_text, mentions, near)
    landmarks = [mention.places[0] for mention in mentions if not mention.places[0].kind.is_area]
    airport = _resolve_airport(text, near)
    for place in [*landmarks, airport] if landmarks or airport else []:
        if place and (area is None or _is_inside(place, area)):
            return place
    return area or (get_airport(text) if text.isupper() else None)


def _is_inside(place: Place, area: Place) -> bool:
    radius_km = COUNTY_RADIUS_KM if area.kind is PlaceKind.CITY else REGION_RADIUS_KM
    return place.coordinates.compute_distance_km(area.coordinates) <= radius_km


def _resolve_airport(text: str, near: Coordinates | None) -> Place | None:
    folded_text = fold_text(text)
    for mention in find_airport_mentions(text):
        if not mention.is_ambiguous:
            terminal = _read_terminal(folded_text, mention.end)
            return load_terminals().get((mention.airport.airport_code, terminal), mention.airport)
    return None


def _read_terminal(folded_text: str, offset: int) -> str:
    match = TERMINAL_PATTERN.search(folded_text, offset) or COMPASS_TERMINAL_PATTERN.match(
        folded_text, offset
    )
    name = next(filter(None, match.groups())) if match else ""
    return TERMINAL_NAMES.get(name, name)


def _resolve_area(folded_text: str, mentions: list[PlaceMention], near: Coordinates | None) -> Place | None:
    candidate_lists = [
        candidates
        for mention in mentions
        if (candidates := _list_area_candidates(folded_text, mention, mentions, near))
    ]
    if nested_areas := _list_nested_areas(candidate_lists):
        return choose_place(nested_areas, near)
    # A county such as 台北 overrides a district that it does not contain.
    county_lists = [places for places in candidate_lists if any(map(_is_county, places))]
    candidates = (county_lists or candidate_lists or [[]])[-1]
    return choose_place(candidates, near)


def _is_county(place: Place) -> bool:
    return place.kind is PlaceKind.CITY and place.county is not None


def _list_nested_areas(candidate_lists: list[list[Place]]) -> list[Place]:
    """Return the candidates that lie inside a larger area named by another mention."""
    return [
        inner
        for inner_list in candidate_lists
        for outer_list in candidate_lists
        if inner_list is not outer_list
        for inner in inner_list
        if any(_contains_area(outer, inner) for outer in outer_list)
    ]


def _contains_area(outer: Place, inner: Place) -> bool:
    if outer.kind is not PlaceKind.CITY or outer.prominence <= inner.prominence:
        return False
    distance_km = outer.coordinates.compute_distance_km(inner.coordinates)
    if outer.county is None:
        return inner.county is None and distance_km <= REGION_RADIUS_KM
    # Districts of New Taipei are commonly written under Taipei.
    counties = (outer.county, "新北市") if outer.county == "台北市" else (outer.county,)
    return inner.kind is PlaceKind.DISTRICT and inner.county in counties


def _list_area_candidates(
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
    if DIVISION_SUFFIX_PATTERN.search(name) or (starts_component and ends_component):
        return areas
    if name in GENERIC_NAMES:
        return []
    if starts_component and VENUE_PATTERN.match(folded_text, mention.end):
        return [area for area in areas if area.county or _is_near(area, near)]
    return [area for area in areas if _is_near(area, near)]


def _is_near(place: Place, near: Coordinates | None) -> bool:
    return near is not None and near.compute_distance_km(place.coordinates) <= REGION_RADIUS_KM


def choose_place(candidates: Iterable[Place], near: Coordinates | None) -> Place | None:
    """Return the most relevant candidate, unless a namesake in another region is nearly as relevant."""
    ranked = sorted(candidates, key=lambda place: place.compute_relevance(near), reverse=True)
    if not ranked:
        return None
    best = ranked[0]
    rival = next((place for place in ranked if not _is_near(place, best.coordinates)), None)
    if rival and best.compute_relevance(near) < MIN_RELEVANCE_RATIO * rival.compute_relevance(near):
        return None
    return best
