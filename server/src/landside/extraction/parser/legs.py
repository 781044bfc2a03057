"""Stage 8: completes the two legs of a round trip from each other."""

from dataclasses import replace

from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.recognizers.places import SPECIFIC_TAGS
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Token, contains_tag

SHARED_FIELDS = (
    "passenger_name",
    "passenger_phone",
    "pax_count",
    "luggage_count",
    "child_seats",
    "vehicle_type",
    "payment_method",
    "special_needs",
)
OPPOSITE_FIELDS = {"origin_text": "dest_text", "dest_text": "origin_text"}
PLACE_FIELDS_BY_DIRECTION = {
    "to_airport": ("origin_text",),
    "from_airport": ("dest_text",),
    "other": tuple(OPPOSITE_FIELDS),
}


def complete_round_trip(orders: list[Order], readings: list[Readings]) -> None:
    if len(orders) != 2 or not _is_round_trip(orders, *readings):
        return
    for leg, other_leg in (readings, readings[::-1]):
        for field_name in SHARED_FIELDS:
            if field_name not in leg and field_name in other_leg:
                leg[field_name] = other_leg[field_name]
        _complete_route(leg, other_leg)
        fare = other_leg.get("fare")
        if "fare" not in leg and fare and fare.token and _is_price_per_leg(fare.token):
            leg["fare"] = fare


def _is_price_per_leg(amount: Token) -> bool:
    neighbors = [*amount.walk_backward(2), *amount.walk_forward(1)]
    return any(
        token.has_tag("all") or token.text.startswith(("each", "per ", "单趟", "单程", "一趟"))
        for token in neighbors
    )


def _get_value(readings: Readings, field_name: str) -> object:
    return readings[field_name].value if field_name in readings else None


def _list_missing_places(leg: Readings) -> list[str]:
    return [
        name
        for name in PLACE_FIELDS_BY_DIRECTION.get(str(_get_value(leg, "direction")), ())
        if name not in leg
    ]


def _is_round_trip(orders: list[Order], outbound: Readings, inbound: Readings) -> bool:
    if "charter" in (_get_value(outbound, "direction"), _get_value(inbound, "direction")):
        return False
    if any(contains_tag(order.tokens, "round_trip", "outbound_leg", "return_leg") for order in orders):
        return True
    names = {_get_value(leg, "passenger_name") for leg in (outbound, inbound)} - {None}
    directions = {_get_value(leg, "direction") for leg in (outbound, inbound)}
    if len(names) > 1 or directions not in ({"to_airport", "from_airport"}, {"other"}):
        return False
    returns_to_start = any(
        name in outbound
        and opposite in inbound
        and (
            inbound[opposite].value in outbound[name].value or outbound[name].value in inbound[opposite].value
        )
        for name, opposite in OPPOSITE_FIELDS.items()
    )
    return returns_to_start or bool(_list_missing_places(outbound) or _list_missing_places(inbound))


def _complete_route(leg: Readings, other_leg: Readings) -> None:
    for name in PLACE_FIELDS_BY_DIRECTION.get(str(_get_value(leg, "direction")), ()):
        own, other = leg.get(name), other_leg.get(OPPOSITE_FIELDS[name])
        if other and (own is None or _is_vaguer(own, other)):
            leg[name] = other
    airport, other_airport = leg.get("airport"), other_leg.get("airport")
    is_implied = airport is None or (airport.reason_code and not (airport.token and airport.token.value))
    if other_airport and is_implied and _get_value(leg, "direction") in ("to_airport", "from_airport"):
        leg["airport"] = replace(other_airport, reason_code="inferred")


def _is_vaguer(place: Reading[str], other: Reading[str]) -> bool:
    """One leg often shortens the address to its district, or has only a stray word in its place."""
    if place.value in other.value or not (place.token and other.token):
        return place.value in other.value
    is_stray = not place.token.tags and not place.token.label
    return is_stray or (
        other.token.has_tag(*SPECIFIC_TAGS)
        and place.token.has_tag("city")
        and not place.token.has_tag(*SPECIFIC_TAGS)
    )
