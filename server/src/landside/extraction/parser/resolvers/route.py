"""Direction, airport, terminal, flight number, origin, destination and stops."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings, get_value
from landside.extraction.parser.recognizers.place_runs import SPECIFIC_TAGS
from landside.extraction.parser.resolvers.airport import find_airport, is_certain_airport
from landside.extraction.parser.resolvers.direction import resolve_direction
from landside.extraction.parser.resolvers.itinerary import (
    Itinerary,
    plan_charter,
    plan_local_trip,
    plan_transfer,
)
from landside.extraction.parser.resolvers.place_scores import list_places, list_unmarked_places
from landside.extraction.parser.resolvers.place_texts import read_itinerary
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token
from landside.extraction.parser.vocabulary import find_term_value

PLACE_ROLES_BY_DIRECTION = {"to_airport": "origin", "from_airport": "dest"}


def resolve_route(message: Message, order: Order, previous: Readings) -> Readings:
    places = list_places(order)
    airport = find_airport(order, places)
    places = _exclude_airport(places, airport)
    direction = resolve_direction(order, airport, places, get_value(previous, "direction"))
    if direction is None:
        return {}
    readings: Readings = {"direction": direction}
    if direction.value in PLACE_ROLES_BY_DIRECTION:
        places = places or _find_fallback_places(order, airport)
        itinerary = plan_transfer(places, PLACE_ROLES_BY_DIRECTION[direction.value])
        readings |= _read_airport(message, airport) | _read_flight(order)
    elif direction.value == "charter":
        itinerary = _plan_charter(order, places, airport)
        readings |= (_read_airport(message, airport) if airport else {}) | _read_flight(order)
    else:
        itinerary = plan_local_trip(places)
        itinerary.origin = itinerary.origin or _find_shared_origin(order)
    return readings | read_itinerary(
        message, itinerary, places, is_direction_certain=not direction.reason_code
    )


def _exclude_airport(places: list[Token], airport: Token | None) -> list[Token]:
    return [place for place in places if not (airport and _names_airport(place, airport))]


def _names_airport(place: Token, airport: Token) -> bool:
    """Match the airport itself, and the city before its name: "London Heathrow"."""
    is_city = place.is_a("city") and not place.is_a(*SPECIFIC_TAGS)
    is_prefix = is_city and place.precedes(Kind.AIRPORT, max_gap=Gap.SPACE if place.is_latin else Gap.NONE)
    return is_prefix or place.text == airport.text


def _find_fallback_places(order: Order, airport: Token | None) -> list[Token]:
    for layer in order.layers[1:]:
        if places := _exclude_airport(list_places(layer), airport):
            return places
    if other_airports := [
        other for other in order.select_tokens(Kind.AIRPORT) if _is_other_airport(other, airport)
    ]:
        return other_airports[:1]
    is_return_leg = not order.is_only_order and order.has("return_leg", "same_place")
    return [] if is_return_leg else _exclude_airport(list_unmarked_places(order), airport)


def _find_shared_origin(order: Order) -> Token | None:
    places = (place for layer in order.shared_layers for place in list_places(layer))
    return next((place for place in places if place.role in ("origin", "located")), None)


def _is_other_airport(other: Token, airport: Token | None) -> bool:
    return airport is not None and other.value not in (None, airport.value) and not other.is_a("abroad")


def _plan_charter(order: Order, places: list[Token], airport: Token | None) -> Itinerary:
    itinerary = plan_charter(sorted([*places, airport] if airport else places, key=lambda place: place.start))
    origin, dest = itinerary.origin, itinerary.dest
    if (
        origin
        and not (dest and dest.is_a("final"))
        and any(map(_is_return_to_start, order.select_tokens("same_place")))
    ):
        return Itinerary(origin, origin, [*itinerary.stops, dest] if dest else itinerary.stops)
    return itinerary


def _is_return_to_start(cue: Token) -> bool:
    is_returned_to = contains_token(cue.list_before(2), "to", "dropoff", "arrow") or cue.text.startswith("回")
    return is_returned_to or cue.has_label("dropoff")


def _read_airport(message: Message, airport: Token | None) -> Readings:
    if airport and airport.value:
        return {
            "airport": Reading(airport.value.airport_code, airport).doubt_unless(is_certain_airport(airport))
        }
    code = find_term_value("default_airport", (message.context.country_code or "").lower())
    return {"airport": Reading(code, airport, "inferred")} if code else {}


def _read_flight(order: Order) -> Readings:
    readings: Readings = {}
    if terminal := order.find_token(Kind.TERMINAL):
        readings["terminal"] = Reading(terminal.value, terminal)
    if flights := order.select_tokens(Kind.FLIGHT):
        # Of connecting flights, the last one lands here.
        is_last_flight = order.has("connection") and order.has("arrival", "reach", "from_airport")
        flight = flights[-1] if is_last_flight else max(flights, key=lambda token: token.has_label("flight"))
        readings["flight_no"] = Reading(flight.value, flight).contest(other.value for other in flights)
    return readings
