"""Finds the parts of an order that no field accounts for, a sign that it was misread."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Readings, get_value
from landside.extraction.parser.resolvers.place_scores import CONFIDENT_SCORE, list_places, score_place
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, contains

EXPLAINED_TIME_ROLES = ("deadline", "range_end")


def has_leftovers(message: Message, order: Order, readings: Readings) -> bool:
    direction = get_value(readings, "direction")
    flight_words = order.select(Kind.AIRPORT, "flight", "arrival", "departure")
    if direction == "other" and any(word.kind is not Kind.LABEL for word in flight_words):
        return True
    # A charter's itinerary has more times and places than there are fields.
    is_transfer = direction != "charter"
    has_unused_value = is_transfer and (
        _has_unused_time(order, readings) or _has_unused_place(message, order, readings)
    )
    has_loose_house_number = any(part.kind is Kind.KEYWORD for part in order.select("house_number"))
    return has_unused_value or has_loose_house_number or _has_stray_number(order)


def _has_unused_time(order: Order, readings: Readings) -> bool:
    used_tokens = {reading.token for reading in readings.values()}
    used_values = {time.value for time in order.select(Kind.TIME) if time in used_tokens}
    times = (time for time in order.select(Kind.TIME) if time.role not in EXPLAINED_TIME_ROLES)
    return any(time.value not in used_values for time in times)


def _has_unused_place(message: Message, order: Order, readings: Readings) -> bool:
    texts = [
        get_value(readings, "origin_text"),
        get_value(readings, "dest_text"),
        *(get_value(readings, "stops") or []),
    ]
    used_text = " ".join(filter(None, texts))
    # A city or an unknown word is usually the far end of the flight.
    places = (
        place
        for place in list_places(order.tokens)
        if place.is_a("street", "hotel", "hotel_brand", "landmark")
    )
    return any(
        score_place(place) >= CONFIDENT_SCORE and message.get_display_text(place) not in used_text
        for place in places
    )


def _has_stray_number(order: Order) -> bool:
    """A number beside the schedule or the route may be a part of it that was not recognized."""
    numbers = (
        number
        for number in order.select(Kind.NUMBER)
        if number.gap_before < Gap.LINE and not number.has_label("notes", "phone", "booker")
    )
    return any(
        contains(number.list_around(2, Gap.CLAUSE), Kind.DATE, Kind.TIME, Kind.FLIGHT, Kind.AMOUNT)
        for number in numbers
    )
