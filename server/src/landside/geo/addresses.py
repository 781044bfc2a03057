"""Resolves an address to the most precise known place, or to nothing when that would be a guess."""

import re
from functools import cache

from landside.geo.airports import find_nearest_airport_record, get_airport, is_major_airport, load_terminals
from landside.geo.areas import REGION_RADIUS_KM, resolve_area
from landside.geo.mentions import TERMINAL_PATTERN, AirportMention, find_certain_airport, find_place_mentions
from landside.geo.normalization import fold_text
from landside.geo.place import Coordinates, Place, PlaceKind
from landside.geo.search import search_misspelled_places
from landside.geo.taiwan_places import load_districts

COUNTY_RADIUS_KM = 110.0
DISTRICT_MARGIN_KM = 5.0
HOTEL_RADIUS_KM = 30.0
MAX_HOTEL_DISTANCE_KM = 400.0
MIN_CORRECTED_LENGTH = 8
TERMINAL_NAMES = {
    **dict(zip("一二三四五八", "123458", strict=True)),
    "国际": "international",
    "国内": "domestic",
    "北": "north",
    "南": "south",
}
TERMINAL_WORD_PATTERN = re.compile(r" (north|south|domestic)$")


def resolve_address(text: str, near: Coordinates | None = None) -> Place | None:
    """Return the terminal, airport, landmark, district or city that `text` denotes.

    `near` decides between places of the same name. `Place.kind` gives the precision.
    """
    text = " ".join(text.split())
    folded_text = fold_text(text)
    if text.isupper() and (airport := get_airport(folded_text)):
        return airport
    airport_mention = _find_airport_mention(text, near)
    mentions = [
        mention
        for mention in find_place_mentions(text)
        if not (
            airport_mention and airport_mention.start <= mention.start < mention.end <= airport_mention.end
        )
    ]
    area = resolve_area(folded_text, mentions, near)
    points = [mention.places[0] for mention in mentions if not mention.places[0].kind.is_area]
    if airport_mention:
        points.append(_select_terminal(folded_text, airport_mention))
    point = next((point for point in points if _is_consistent(point, area, near)), None)
    return point or area or _correct_typo(text, near)


def _is_consistent(point: Place, area: Place | None, near: Coordinates | None) -> bool:
    """Tell whether `point` lies in the address's area. Hotel names repeat, so hotels must be closer."""
    is_hotel = point.kind is PlaceKind.HOTEL
    if area is None:
        return not (is_hotel and near and near.compute_distance_km(point.coordinates) > MAX_HOTEL_DISTANCE_KM)
    distance_km = point.coordinates.compute_distance_km(area.coordinates)
    if area.kind is PlaceKind.DISTRICT:
        return distance_km <= _estimate_district_radius_km(point.coordinates)
    return distance_km <= (HOTEL_RADIUS_KM if is_hotel else COUNTY_RADIUS_KM)


@cache
def _estimate_district_radius_km(point: Coordinates) -> float:
    """Bound the distance from `point` to its own district's centre: small in cities, large in mountains."""
    nearest_km = min(point.compute_distance_km(district.coordinates) for district in load_districts())
    return min(2 * nearest_km + DISTRICT_MARGIN_KM, REGION_RADIUS_KM)


def _correct_typo(text: str, near: Coordinates | None) -> Place | None:
    """Correct only long Latin names of major airports and counties.

    One character separates real Chinese names (基隆車站, 福隆車站) and real short ones (Zhongli, Zhongyi).
    """
    if not text.isascii() or len(text) < MIN_CORRECTED_LENGTH:
        return None
    places = search_misspelled_places(text, near, max_edit_count=1)
    is_correctable = len(places) == 1 and (is_major_airport(places[0]) or places[0].is_county)
    return places[0] if is_correctable else None


def _find_airport_mention(text: str, near: Coordinates | None) -> AirportMention | None:
    nearest_country_codes = [find_nearest_airport_record(near)["country"]] if near else []
    return find_certain_airport(text, *nearest_country_codes, None)


def _select_terminal(folded_text: str, mention: AirportMention) -> Place:
    """Return the terminal that the text names before or after the airport, or else the airport."""
    suffix = folded_text[mention.end :]
    match = (
        TERMINAL_PATTERN.search(suffix)
        or TERMINAL_WORD_PATTERN.match(suffix)
        or TERMINAL_PATTERN.match(folded_text)
    )
    name = next(filter(None, match.groups())) if match else ""
    key = (mention.airport.airport_code, TERMINAL_NAMES.get(name, name))
    return load_terminals().get(key, mention.airport)
