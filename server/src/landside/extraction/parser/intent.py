"""Stage 9: tells new orders from changes, cancellations and chatter."""

from dataclasses import dataclass, replace

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Readings
from landside.extraction.parser.resolvers import resolve_order
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token, contains_tag, select_kind
from landside.extraction.schemas import Intent

EVIDENCE_BY_FIELD = {
    "pickup_date": 1.0,
    "flight_no": 1.5,
    "origin_text": 1.0,
    "dest_text": 1.0,
    "passenger_name": 1.0,
    "passenger_phone": 0.5,
    "pax_count": 1.0,
    "luggage_count": 1.0,
    "fare": 0.5,
    "vehicle_type": 0.5,
}
MIN_EVIDENCE = 3.0
MIN_UNSCHEDULED_EVIDENCE = 4.0
CHATTER_PENALTY = 1.5
MAX_CHATTER_COUNT = 3
CHANGEABLE_FIELDS = (
    "pickup_at",
    "pickup_date",
    "flight_no",
    "origin_text",
    "dest_text",
    "pax_count",
    "luggage_count",
    "fare",
    "terminal",
)
NEGATIONS = ("不", "没", "没有", "不是", "不用", "not", "don't", "if")


@dataclass
class ClassifiedOrder:
    intent: Intent
    tokens: list[Token]
    readings: Readings
    # What the message says about the trip before the change or the cancellation.
    old_readings: Readings


def classify_order(message: Message, order: Order, readings: Readings) -> ClassifiedOrder | None:
    """Return None if the text is not about a trip to drive."""
    chatter_count = len(
        {token.text for token in order.tokens if token.has_tag("chatter") and not token.label}
    )
    change = _find_change_cue(order)
    if _is_cancelled(order, change):
        return (
            ClassifiedOrder("cancel", order.tokens, {}, readings) if readings or not chatter_count else None
        )
    is_order = _has_enough_evidence(order, readings, chatter_count)
    if (
        change
        and (is_order or (not chatter_count and _states_new_value(change)))
        and readings.keys() & CHANGEABLE_FIELDS
    ):
        return ClassifiedOrder("update", order.tokens, readings, _resolve_old_values(message, order))
    return ClassifiedOrder("create", order.tokens, readings, {}) if is_order else None


def _is_negated(cue: Token) -> bool:
    return any(token.text in NEGATIONS for token in cue.walk_backward(1))


def _is_cancelled(order: Order, change: Token | None) -> bool:
    cues = [
        token
        for token in order.tokens
        if token.has_tag("cancel") and not token.has_label("notes") and not _is_negated(token)
    ]
    if not cues:
        return False
    is_rebooked = any(
        token.has_tag("change") and _states_new_value(token)
        for token in order.tokens
        if token.start > cues[-1].start
    )
    cancels_extra = (
        cues[-1].follows_kind(Kind.CHILD_SEATS)
        or cues[-1].follows_tag("sign")
        or cues[-1].precedes_kind(Kind.CHILD_SEATS)
    )
    return not is_rebooked and not cancels_extra


def _states_new_value(cue: Token) -> bool:
    value_kinds = (
        Kind.TIME,
        Kind.DATE,
        Kind.FLIGHT,
        Kind.PASSENGERS,
        Kind.LUGGAGE,
        Kind.AMOUNT,
        Kind.TERMINAL,
        Kind.AIRPORT,
    )
    return any(
        token.kind in value_kinds or (token.kind is Kind.PLACE and token.tags)
        for token in cue.walk_forward(6)
    )


def _find_change_cue(order: Order) -> Token | None:
    """Return the word that amends a known trip. One that follows the whole order only corrects this message."""
    cues = [
        token
        for token in order.tokens
        if token.has_tag("change")
        and not token.has_tag("weak_change")
        and not token.has_label("notes")
        and not _is_negated(token)
    ]
    if not cues:
        return None
    earlier = [token for token in order.tokens if token.start < cues[0].start]
    is_stated_here = any(token.kind is Kind.TIME for token in earlier) and any(
        token.kind is Kind.AIRPORT or (token.kind is Kind.PLACE and token.tags) for token in earlier
    )
    if is_stated_here and not contains_tag(earlier, "existing_trip", "old_value"):
        return None
    return next((cue for cue in cues if _states_new_value(cue)), cues[0])


def _has_enough_evidence(order: Order, readings: Readings, chatter_count: int) -> bool:
    has_time = "pickup_at" in readings or "flight_at" in readings
    direction = readings.get("direction")
    has_service = direction is not None and direction.value != "other"
    if direction is None:
        return False
    evidence = (
        sum(weight for name, weight in EVIDENCE_BY_FIELD.items() if name in readings) + has_time + has_service
    )
    evidence += len(select_kind(order.tokens, Kind.LABEL)) > 3
    is_scheduled = has_time or "pickup_date" in readings
    return evidence - CHATTER_PENALTY * min(chatter_count, MAX_CHATTER_COUNT) >= (
        MIN_EVIDENCE if is_scheduled else MIN_UNSCHEDULED_EVIDENCE
    )


def _resolve_old_values(message: Message, order: Order) -> Readings:
    """Resolve the order as it was: with the superseded values, and without those that follow the change cue."""
    first_cue = next(token for token in order.tokens if token.has_tag("change"))
    new_tokens = (
        {token for token in first_cue.walk_forward(6) if token.kind in (Kind.TIME, Kind.DATE, Kind.FLIGHT)}
        if first_cue.previous
        else set()
    )
    old_tokens = [
        replace(token, is_superseded=False)
        for token in order.tokens
        if token.is_superseded or not (token.has_tag("corrected") or token in new_tokens)
    ]
    return resolve_order(message, Order(old_tokens, [old_tokens]), {})
