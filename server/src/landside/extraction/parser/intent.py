"""Stage 9: tells new orders from changes, cancellations and chatter."""

from dataclasses import dataclass, field
from datetime import timedelta

from landside.extraction.parser.amendments import (
    find_change_cue,
    find_time_shift,
    is_cancelled,
    list_cancelled_positions,
    restore_old_order,
    states_new_value,
)
from landside.extraction.parser.calendar import resolve_time
from landside.extraction.parser.chatter import count_chatter, measure_evidence_margin
from landside.extraction.parser.confidence import doubt_trip
from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings, get_value
from landside.extraction.parser.resolvers import resolve_order
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.schemas import Intent, TimeShift

MIN_CONFIDENT_MARGIN = 2.5
ENDPOINT_FIELDS = ("origin_text", "dest_text")
IDENTIFYING_FIELDS = ("pickup_at", "flight_no", *ENDPOINT_FIELDS)
PASSENGER_FIELDS = ("passenger_name", "passenger_phone")
CAR_FIELDS = {"pax_count", "vehicle_type", "fare"}
CHANGEABLE_FIELDS = (*IDENTIFYING_FIELDS, "pickup_date", "pax_count", "luggage_count", "fare", "terminal")


@dataclass
class ClassifiedOrder:
    intent: Intent
    tokens: list[Token]
    readings: Readings
    # What the message says about the trip before the change or the cancellation.
    old_readings: Readings = field(default_factory=dict)
    time_shift: TimeShift | None = None


def classify_orders(message: Message, orders: list[Order], readings: list[Readings]) -> list[ClassifiedOrder]:
    cancelled_positions = list_cancelled_positions(orders)
    results = [
        _classify_order(message, order, readings[index], index + 1 in cancelled_positions)
        for index, order in enumerate(orders)
    ]
    _doubt_neighbors_of_fragments(orders, results)
    classified = [order for order in results if order]
    return _drop_replaced_orders(message, classified)


def _drop_replaced_orders(message: Message, orders: list[ClassifiedOrder]) -> list[ClassifiedOrder]:
    kept_orders = []
    for index, order in enumerate(orders):
        replacements = [later for later in orders[index + 1 :] if _replaces_order(later, order)]
        if all(_may_be_second_car(message, later, order) for later in replacements):
            kept_orders.append(order)
            for later in replacements:
                later.readings = doubt_trip(later.readings)
    return kept_orders


def _may_be_second_car(message: Message, later: ClassifiedOrder, order: ClassifiedOrder) -> bool:
    """A line that is written twice and names no passenger is as likely two cars as a repost."""
    if (later.intent, order.intent) != ("create", "create") or order.readings.keys() & PASSENGER_FIELDS:
        return False
    line = _get_pickup_line(message, order)
    return line is not None and line == _get_pickup_line(message, later)


def _get_pickup_line(message: Message, order: ClassifiedOrder) -> str | None:
    """Return the line without its list number. It keeps a chat log's send time, which marks a repost."""
    time = order.readings["pickup_at"].token if "pickup_at" in order.readings else None
    line = [token for token in order.tokens if time and token.line_index == time.line_index]
    if len(line) < 2 or any(token.label for token in line if token is time):
        return None
    start = line[0].end if line[0].is_a("list_marker") else message.text.rfind("\n", 0, line[0].start) + 1
    return message.text[start : line[-1].end]


def _doubt_neighbors_of_fragments(orders: list[Order], results: list[ClassifiedOrder | None]) -> None:
    """Text that has a time but is no order may be a part of the order beside it."""
    for index, order in enumerate(orders):
        if results[index] is None and order.has(Kind.TIME, Kind.FLIGHT):
            for neighbor in filter(None, results[max(0, index - 1) : index + 2]):
                neighbor.readings = doubt_trip(neighbor.readings)


def _classify_order(
    message: Message, order: Order, readings: Readings, is_cancelled_item: bool
) -> ClassifiedOrder | None:
    """Return None if the text is not about a trip to drive."""
    if is_cancelled_item or is_cancelled(order):
        is_about_trip = bool(readings) or not count_chatter(order, readings)
        return ClassifiedOrder("cancel", order.tokens, {}, readings) if is_about_trip else None
    chatter_count = count_chatter(order, readings)
    evidence_margin = measure_evidence_margin(order, readings, chatter_count)
    is_order = evidence_margin >= 0
    if chatter_count > 1 or (chatter_count and evidence_margin < MIN_CONFIDENT_MARGIN):
        readings = doubt_trip(readings)
    time_shift = find_time_shift(order)
    change = find_change_cue(order) if time_shift or readings.keys() & CHANGEABLE_FIELDS else None
    if change and (is_order or (states_new_value(change) and not chatter_count)):
        old_readings = resolve_order(message, restore_old_order(order), {})
        readings = _drop_guessed_route(readings) | _offer_other_half_days(order, readings)
        readings = _read_extra_stop(readings) if order.has("extra_stop") else readings
        return ClassifiedOrder("update", order.tokens, readings, old_readings, time_shift)
    return ClassifiedOrder("create", order.tokens, readings) if is_order else None


def _drop_guessed_route(readings: Readings) -> Readings:
    """A change to part of a trip must not replace the trip's direction and airport with guesses."""
    if len(readings.keys() & ENDPOINT_FIELDS) >= (2 if get_value(readings, "direction") == "other" else 1):
        return readings
    return {
        name: reading
        for name, reading in readings.items()
        if name not in ("direction", "airport") or reading.token or not reading.reason_code
    }


def _read_extra_stop(readings: Readings) -> Readings:
    """In 多加一個點 先到圓山接一位, neither the place nor the count replaces the trip's."""
    ends = [readings[name] for name in ENDPOINT_FIELDS if name in readings]
    if len(ends) != 1 or "stops" in readings or "airport" in readings:
        return readings
    kept = {name: readings[name] for name in readings if name not in (*ENDPOINT_FIELDS, "pax_count")}
    return kept | {"stops": Reading([ends[0].value], ends[0].token, "inferred")}


def _offer_other_half_days(order: Order, readings: Readings) -> Readings:
    """The day of 改5點半 is that of the trip, so its doubt is the half of the day rather than the date."""
    if "pickup_date" in readings or order.has(Kind.PERIOD):
        return {}
    doubted: Readings = {}
    for name in readings.keys() & ("pickup_at", "flight_at"):
        instant, token = readings[name].value, readings[name].token
        offset = resolve_time(token.value) if token else None
        if (
            offset
            and offset.alternative is not None
            and offset.value == timedelta(hours=instant.hour, minutes=instant.minute)
        ):
            other_half = instant + offset.alternative - offset.value
            doubted[name] = Reading(instant, token, "half_day_guessed", other_half)
    return doubted


def _have_equal_fields(first: Readings, second: Readings, *field_names: str) -> bool:
    return all(get_value(first, name) == get_value(second, name) for name in field_names)


def _replaces_order(later: ClassifiedOrder, order: ClassifiedOrder) -> bool:
    """Tell whether the message repeats `order`, resends it with changes or cancels it further down."""
    if order.intent == "cancel":
        return False
    if later.intent == "cancel":
        stated_fields = later.old_readings.keys() & {"pickup_date", *IDENTIFYING_FIELDS, *PASSENGER_FIELDS}
        is_identified = not stated_fields.isdisjoint(("pickup_at", "flight_no", "passenger_name"))
        return is_identified and _have_equal_fields(later.old_readings, order.readings, *stated_fields)
    if not _have_equal_fields(later.readings, order.readings, "direction", *PASSENGER_FIELDS):
        return False
    is_resent = later.intent == "update" and bool(later.readings.keys() & PASSENGER_FIELDS)
    # Two cars can share a time and a route, so a repetition must not contradict the order.
    shared_fields = later.readings.keys() & order.readings.keys() & CAR_FIELDS
    return is_resent or _have_equal_fields(
        later.readings, order.readings, "pickup_date", *IDENTIFYING_FIELDS, *shared_fields
    )
