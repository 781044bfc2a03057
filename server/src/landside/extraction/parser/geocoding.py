"""Names the airport end of a transfer and finds the coordinates of all places."""

from typing import Any

from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.schemas import ExtractedStop
from landside.geo.gazetteer import Coordinates, get_airport, resolve_address

AIRPORT_END_FIELDS = {"from_airport": "origin_text", "to_airport": "dest_text"}
PLACE_FIELDS = {"origin_text": ("origin_lat", "origin_lng"), "dest_text": ("dest_lat", "dest_lng")}


def add_airport_end(readings: Readings, locale: str) -> Readings:
    direction, airport = readings.get("direction"), readings.get("airport")
    place = airport and get_airport(airport.value)
    if not (direction and airport and place and direction.value in AIRPORT_END_FIELDS):
        return readings
    terminal = readings["terminal"].value if "terminal" in readings else ""
    text = f"{place.get_name(locale)} {_format_terminal(terminal)}".strip()
    return readings | {
        AIRPORT_END_FIELDS[direction.value]: Reading(
            text, airport.token, airport.reason_code or direction.reason_code
        )
    }


def _format_terminal(terminal: str) -> str:
    if terminal.isdecimal():
        return f"T{terminal}"
    return {"N": "North Terminal", "S": "South Terminal", "": ""}.get(terminal, f"Terminal {terminal}")


def add_coordinates(values: dict[str, Any]) -> dict[str, Any]:
    """Return `values` with coordinates for the places that resolve, and with `stops` as models."""
    airport = get_airport(values["airport"]) if "airport" in values else None
    near = airport.coordinates if airport else None
    located = dict(values)
    for text_field, coordinate_fields in PLACE_FIELDS.items():
        if text_field in values and (point := _locate(values[text_field], near)):
            located |= dict(zip(coordinate_fields, (point.lat, point.lng), strict=True))
            near = near or point
    if "stops" in values:
        points = [_locate(text, near) for text in values["stops"]]
        located["stops"] = [
            ExtractedStop(text=text, lat=point.lat, lng=point.lng) if point else ExtractedStop(text=text)
            for text, point in zip(values["stops"], points, strict=True)
        ]
    return located


def _locate(text: str, near: Coordinates | None) -> Coordinates | None:
    place = resolve_address(text, near)
    return place.coordinates if place else None
