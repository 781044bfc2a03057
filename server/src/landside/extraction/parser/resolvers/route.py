"""Direction, airport, terminal, flight number, origin, destination and stops."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.resolvers.airport import find_airport, is_beside_flight_cue
from landside.extraction.parser.resolvers.direction import resolve_direction
from landside.extraction.parser.resolvers.place_ranking import (
    CONFIDENT_SCORE,
    Itinerary,
    list_places,
    list_unmarked_places,
    plan_charter,
    plan_local_trip,
    plan_transfer,
    score_place,
)
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, select_kind
from landside.extraction.parser.vocabulary import get_term_value

MAX_STOP_COUNT = 20
MAX_PLACE_LENGTH = 200
# Real orders name a few places. The bound keeps the pairwise comparisons linear in the text's length.
MAX_CANDIDATE_COUNT = 40
PLACE_ROLES_BY_DIRECTION = {"to_airport": "origin", "from_airport": "dest"}


def resolve_route(message: Message, order: Order, previous: Readings) -> Readings:
    places = list_places(order.tokens)[:MAX_CANDIDATE_COUNT]
    airport = find_airport(order, places)
    places = [place for place in places if not _belongs_to_airport(place, airport)]
    previous_direction = previous["direction"].value if "direction" in previous else None
    direction = resolve_direction(order, airport, places, previous_direction)
    if direction is None:
        return {}
    readings: Readings = {"direction": direction}
    if direction.value in PLACE_ROLES_BY_DIRECTION:
        places = places or _find_fallback_places(order, airport, is_first_order=not previous)
        itinerary = plan_transfer(places, PLACE_ROLES_BY_DIRECTION[direction.value])
        readings |= _read_airport(message, airport) | _read_flight(order)
    elif direction.value == "charter":
        itinerary = _plan_charter(order, places, airport)
        readings |= (_read_airport(message, airport) if airport else {}) | _read_flight(order)
    else:
        itinerary = plan_local_trip(places)
    return readings | _read_itinerary(message, itinerary, places, direction.reason_code is None)


def _belongs_to_airport(place: Token, airport: Token | None) -> bool:
    """Match the airport itself, and the city before or after its name: "London Heathrow"."""
    if airport is None or place is airport:
        return place is airport
    max_gap = Gap.SPACE if place.text.isascii() else Gap.NONE
    is_prefix = (
        place.has_tag("city")
        and not place.has_tag("street", "venue", "hotel", "hotel_brand", "house_number")
        and place.precedes_kind(Kind.AIRPORT, max_gap=max_gap)
    )
    return is_prefix or (airport.kind is Kind.PLACE and place.text == airport.text)


def _find_fallback_places(order: Order, airport: Token | None, is_first_order: bool) -> list[Token]:
    shared_places = (list_places(layer) for layer in order.layers)
    candidates = [
        *shared_places,
        list_unmarked_places(order.tokens)
        if is_first_order or order.find_tag("return_leg", "same_place") is None
        else [],
    ]
    others = ([place for place in places if not _belongs_to_airport(place, airport)] for places in candidates)
    return next(filter(None, others), [])[:MAX_CANDIDATE_COUNT]


def _plan_charter(order: Order, places: list[Token], airport: Token | None) -> Itinerary:
    itinerary = plan_charter(sorted([*places, *filter(None, [airport])], key=lambda place: place.start))
    is_round_trip = any(
        token.has_tag("same_place")
        and (
            token.text == "回家"
            or token.has_label("dropoff")
            or any(cue.has_tag("to", "dropoff", "arrow") for cue in token.walk_backward(2))
        )
        for token in order.tokens
    )
    if is_round_trip and itinerary.origin and not (itinerary.dest and itinerary.dest.has_tag("final")):
        return Itinerary(
            itinerary.origin, itinerary.origin, [*itinerary.stops, *filter(None, [itinerary.dest])]
        )
    return itinerary


def _read_airport(message: Message, airport: Token | None) -> Readings:
    if airport and airport.value:
        is_certain = not airport.has_tag("abroad") and (
            airport.kind is Kind.AIRPORT or is_beside_flight_cue(airport)
        )
        return {"airport": Reading(airport.value.airport_code, airport, None if is_certain else "inferred")}
    code = get_term_value("default_airport", (message.context.country_code or "").lower())
    return {"airport": Reading(code, airport, "inferred")} if code else {}


def _read_flight(order: Order) -> Readings:
    readings: Readings = {}
    if terminals := order.find_tokens(Kind.TERMINAL):
        readings["terminal"] = Reading(terminals[0].value, terminals[0])
    if flights := select_kind(order.tokens, Kind.FLIGHT):
        flight = next((flight for flight in flights if flight.has_label("flight")), flights[0])
        rival = next((other.value for other in flights if other.value != flight.value), None)
        readings["flight_no"] = Reading(flight.value, flight, "conflicting_values" if rival else None, rival)
    return readings


def _find_companion(place: Token, places: list[Token]) -> Token | None:
    """Return the street address written beside a hotel's name, or the reverse."""
    neighbors = [*place.walk_forward(4, Gap.LINE), *place.walk_backward(4, Gap.LINE)]
    for other in places:
        is_complementary = other.has_tag("street") != place.has_tag("street") and (
            other if place.has_tag("street") else place
        ).has_tag("hotel", "hotel_brand", "venue")
        if other in neighbors and is_complementary and other.role in (place.role, None, "located"):
            return other
    return None


def _may_be_fragment(place: Token) -> bool:
    """Tell whether a stray number, or a short keyword inside a longer name, may have cut `place` short."""
    if place.follows_kind(Kind.NUMBER, Kind.PLACE) or place.precedes_kind(Kind.NUMBER, Kind.PLACE):
        return True
    joints = [(joint, joint.previous) for joint in place.walk_backward(1, Gap.NONE)]
    joints += [(joint, joint.next) for joint in place.walk_forward(1, Gap.NONE)]
    return any(
        len(joint.text) == 1
        and joint.has_tag("filler", "connector", "and", "from")
        and joint.text.isalpha()
        and other is not None
        and other.kind is Kind.PLACE
        for joint, other in joints
    )


def _read_itinerary(
    message: Message, itinerary: Itinerary, places: list[Token], is_direction_certain: bool
) -> Readings:
    readings: Readings = {}
    unused_places = [
        place for place in places if place not in (itinerary.origin, itinerary.dest, *itinerary.stops)
    ]
    for field_name, place in (("origin_text", itinerary.origin), ("dest_text", itinerary.dest)):
        if place is None:
            continue
        companion = _find_companion(place, unused_places)
        parts = sorted(filter(None, [place, companion]), key=lambda part: part.start)
        text = ", ".join(map(message.get_display_text, parts))[:MAX_PLACE_LENGTH]
        if itinerary.rival and itinerary.rival is not companion:
            alternative = message.get_display_text(itinerary.rival)[:MAX_PLACE_LENGTH]
            readings[field_name] = Reading(text, place, "conflicting_values", alternative)
        else:
            is_certain = is_direction_certain and (
                score_place(place) >= CONFIDENT_SCORE or (places == [place] and place.has_tag("known_area"))
            )
            readings[field_name] = Reading(
                text, place, None if is_certain and not _may_be_fragment(place) else "inferred"
            )
    if stops := itinerary.stops[:MAX_STOP_COUNT]:
        texts = [message.get_display_text(stop)[:MAX_PLACE_LENGTH] for stop in stops]
        is_certain = all(score_place(stop) >= CONFIDENT_SCORE for stop in stops)
        readings["stops"] = Reading(
            texts, Token(Kind.PLACE, stops[0].start, stops[-1].end), None if is_certain else "inferred"
        )
    return readings
