"""Names the airport end of a transfer and finds the coordinates of all places."""

from functools import lru_cache
from typing import Any

from landside.extraction.parser.reading import Reading, Readings, get_value
from landside.extraction.schemas import ExtractedStop
from landside.geo.gazetteer import Coordinates, get_airport, resolve_address

AIRPORT_END_FIELDS = {"from_airport": "origin_text", "to_airport": "dest_text"}
COORDINATE_FIELDS = {"origin_text": ("origin_lat", "origin_lng"), "dest_text": ("dest_lat", "dest_lng")}
TERMINAL_NAMES = {"N": "North Terminal", "S": "South Terminal"}


def add_airport_end(readings: Readings, locale: str) -> Readings:
    field_name = AIRPORT_END_FIELDS.get(get_value(readings, "direction"))
    if field_name is None or "airport" not in readings:
        return readings
    airport = readings["airport"]
    text = _name_airport(airport.value, get_value(readings, "terminal"), locale)
    return readings | {
        field_name: Reading(text, airport.token, airport.reason_code or readings["direction"].reason_code)
    }


def _name_airport(code: str, terminal: str | None, locale: str) -> str:
    airport = get_airport(code)
    name = airport.get_name(locale) if airport else code
    if terminal is None:
        return name
    return (
        f"{name} T{terminal}"
        if terminal.isdecimal()
        else f"{name} {TERMINAL_NAMES.get(terminal, f'Terminal {terminal}')}"
    )


def add_coordinates(values: dict[str, Any]) -> dict[str, Any]:
    """Return `values` with coordinates for the places that resolve, and with `stops` as models."""
    near = _locate_airport(values["airport"], values.get("terminal")) if "airport" in values else None
    airport_end_field = AIRPORT_END_FIELDS.get(values.get("direction", "")) if near else None
    located = dict(values)
    for text_field, (lat_field, lng_field) in COORDINATE_FIELDS.items():
        point = near if text_field == airport_end_field else _locate_address(values.get(text_field), near)
        if point:
            located |= {lat_field: point.lat, lng_field: point.lng}
            near = near or point
    if "stops" in values:
        located["stops"] = [_build_stop(text, near) for text in values["stops"]]
    return located


def _build_stop(text: str, near: Coordinates | None) -> ExtractedStop:
    point = _locate_address(text, near)
    return ExtractedStop(text=text, lat=point.lat, lng=point.lng) if point else ExtractedStop(text=text)


@lru_cache(maxsize=256)
def _locate_airport(code: str, terminal: str | None) -> Coordinates | None:
    airport = get_airport(code)
    if airport is None:
        return None
    return _locate_address(_name_airport(code, terminal, "en"), airport.coordinates) or airport.coordinates


def _locate_address(text: str | None, near: Coordinates | None) -> Coordinates | None:
    place = resolve_address(text, near) if text else None
    return place.coordinates if place else None
