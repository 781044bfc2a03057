"""Finds the parts of an order that no field accounts for, a sign that it was misread."""

from collections.abc import Iterator

from landside.extraction.parser.confidence import PLACE_FIELDS, SCHEDULE_FIELDS, TRIP_FIELDS
from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Readings, get_value
from landside.extraction.parser.resolvers.place_scores import CONFIDENT_SCORE, list_places, score_place
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, select_tokens

EXPLAINED_TIME_ROLES = ("deadline", "range_end")
FIELDS_BY_NEIGHBOR_KIND = {
    Kind.DATE: SCHEDULE_FIELDS,
    Kind.TIME: SCHEDULE_FIELDS,
    Kind.FLIGHT: ("flight_no",),
    Kind.AMOUNT: ("fare",),
}
FIELDS_BY_CORRECTED_KIND = FIELDS_BY_NEIGHBOR_KIND | {Kind.AIRPORT: ("airport",), Kind.PLACE: PLACE_FIELDS}
OPPOSITE_TIME_ROLES = {"to_airport": "arrival", "from_airport": "departure"}
MAX_CORRECTION_COUNT = 20


def list_affected_fields(message: Message, order: Order, readings: Readings) -> Iterator[str]:
    """Yield the fields that a leftover may belong to."""
    direction = get_value(readings, "direction")
    # A charter's itinerary has more times and places than there are fields.
    has_unused_time = direction != "charter" and _has_unused_time(order, readings)
    has_unused_place = direction != "charter" and _has_unused_place(message, order, readings)
    has_flight_word = any(
        word.kind is not Kind.LABEL
        for word in order.select_tokens(Kind.AIRPORT, "flight", "arrival", "departure")
    )
    # A time and a place together may be a second trip.
    if (has_unused_time and has_unused_place) or (direction == "other" and has_flight_word):
        yield from TRIP_FIELDS
    if has_unused_time:
        yield from SCHEDULE_FIELDS
    if has_unused_place or any(part.kind is Kind.KEYWORD for part in order.select_tokens("house_number")):
        yield from PLACE_FIELDS
    if _may_hide_second_trip(order, readings):
        yield from TRIP_FIELDS
    if direction != "charter" and _has_unused_duration(order, readings):
        yield from SCHEDULE_FIELDS
    yield from _list_fields_beside_numbers(order)
    yield from _list_fields_beside_corrections(order)


def _may_hide_second_trip(order: Order, readings: Readings) -> bool:
    """Match a round trip read as one order, a second airport, and a flight in the other direction."""
    direction = get_value(readings, "direction")
    if direction == "charter":
        return False
    airports = {
        airport.value for airport in order.select_tokens(Kind.AIRPORT) if not airport.is_a("abroad")
    } - {None}
    opposite_role = OPPOSITE_TIME_ROLES.get(direction)
    has_opposite_flight = bool(opposite_role) and any(
        time.role == opposite_role and time.is_a("closely_cued") for time in order.select_tokens(Kind.TIME)
    )
    return len(airports) > 1 or has_opposite_flight or (order.is_only_order and order.has("round_trip"))


def _has_unused_duration(order: Order, readings: Readings) -> bool:
    """An interval such as "3 hours before the flight" may define the pick-up time."""
    is_derived = get_value(readings, "pickup_at") != get_value(readings, "flight_at")
    is_used = "dropoff_at" in readings or (is_derived and order.has("after_landing"))
    return not is_used and any(
        not duration.has_label("notes") for duration in order.select_tokens(Kind.DURATION)
    )


def _list_fields_beside_corrections(order: Order) -> Iterator[str]:
    """Prose such as "not the 12th, the 13th" leaves open which value is the new one."""
    for cue in order.select_tokens("self_correction", "old_value")[:MAX_CORRECTION_COUNT]:
        if cue.kind is Kind.KEYWORD and not cue.is_a("weak_change", "connector"):
            for neighbor in cue.list_around(3, Gap.CLAUSE):
                yield from FIELDS_BY_CORRECTED_KIND.get(neighbor.kind, ())


def _has_unused_time(order: Order, readings: Readings) -> bool:
    used_tokens = {reading.token for reading in readings.values()}
    times = order.select_tokens(Kind.TIME)
    if used_tokens.issuperset(times):
        return False
    used_values = {time.value for time in times if time in used_tokens}
    return any(time.value not in used_values for time in times if time.role not in EXPLAINED_TIME_ROLES)


def _has_unused_place(message: Message, order: Order, readings: Readings) -> bool:
    end_texts = [get_value(readings, "origin_text"), get_value(readings, "dest_text")]
    used_text = " ".join(filter(None, end_texts + (get_value(readings, "stops") or [])))
    # A city or an unknown word is usually the far end of the flight.
    places = select_tokens(list_places(order), "street", "hotel", "hotel_brand", "landmark")
    return any(
        score_place(place) >= CONFIDENT_SCORE and message.get_display_text(place) not in used_text
        for place in places
    )


def _list_fields_beside_numbers(order: Order) -> Iterator[str]:
    """A stray number may be a part of its neighbor that was not recognized."""
    for number in order.select_tokens(Kind.NUMBER):
        if number.gap_before < Gap.LINE and not number.has_label("notes", "phone", "booker"):
            for neighbor in number.list_around(2, Gap.CLAUSE):
                yield from FIELDS_BY_NEIGHBOR_KIND.get(neighbor.kind, ())
