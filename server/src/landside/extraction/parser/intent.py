"""Stage 9: tells new orders from changes, cancellations and chatter."""

from dataclasses import dataclass, replace
from datetime import timedelta

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Readings
from landside.extraction.parser.resolvers import resolve_order
from landside.extraction.parser.splitting import MAX_ORDER_COUNT, Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_tag, select_kind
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
MAX_CLAUSE_LENGTH = 10
MIN_NOTICE_PERIOD = timedelta(hours=3)
NEGATIONS = ("不", "没", "没有", "不是", "不用", "not", "don't", "if")


@dataclass
class ClassifiedOrder:
    intent: Intent
    tokens: list[Token]
    readings: Readings
    # What the message says about the trip before the change or the cancellation.
    old_readings: Readings


def classify_orders(message: Message, orders: list[Order], readings: list[Readings]) -> list[ClassifiedOrder]:
    classified = [_classify_order(message, *pair) for pair in zip(orders, readings, strict=True)]
    for cue in message.tokens:
        index = _find_cancelled_index(cue, len(orders))
        if index is not None:
            classified[index] = ClassifiedOrder("cancel", orders[index].tokens, {}, readings[index])
    return _drop_replaced_orders(list(filter(None, classified)))


def _find_cancelled_index(cue: Token, order_count: int) -> int | None:
    """Read 第2趟取消 and "job 2 is cancelled"."""
    neighbors = (
        [*cue.walk_backward(4), *cue.walk_forward(3)] if cue.has_tag("cancel") and order_count > 1 else []
    )
    return next(
        (
            token.value - 1
            for token in neighbors
            if token.kind is Kind.ITEM and 0 < token.value <= order_count
        ),
        None,
    )


def _get_identity(readings: Readings, *field_names: str) -> list[object]:
    return [readings[name].value if name in readings else None for name in field_names]


def _drop_replaced_orders(orders: list[ClassifiedOrder]) -> list[ClassifiedOrder]:
    """Drop an order that the message repeats, resends with changes or cancels further down."""
    return [
        order
        for index, order in enumerate(orders)
        if not any(_replaces(later, order) for later in orders[index + 1 :])
    ]


def _replaces(later: ClassifiedOrder, order: ClassifiedOrder) -> bool:
    if later.intent == "cancel":
        names: list[str] = [
            name
            for name in ("pickup_at", "origin_text", "dest_text", "flight_no")
            if name in later.old_readings
        ]
        return "pickup_at" in names and _get_identity(later.old_readings, *names) == _get_identity(
            order.readings, *names
        )
    is_resent = later.intent == "update" and bool(
        later.readings.keys() & {"passenger_name", "passenger_phone"}
    )
    names = ["direction", "passenger_name", "passenger_phone"]
    names += [] if is_resent else ["pickup_at", "pickup_date", "origin_text", "dest_text", "flight_no"]
    return order.intent != "cancel" and _get_identity(later.readings, *names) == _get_identity(
        order.readings, *names
    )


def _classify_order(message: Message, order: Order, readings: Readings) -> ClassifiedOrder | None:
    """Return None if the text is not about a trip to drive."""
    chatter_count = len(
        {
            token.text
            for layer in order.layers
            for token in layer
            if token.has_tag("chatter") and not token.label
        }
    )
    chatter_count += (
        bool(chatter_count)
        and "pickup_date" in readings
        and readings["pickup_date"].reason_code == "date_rolled_over"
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
        return ClassifiedOrder(
            "update", order.tokens, _drop_defaults(readings), _resolve_old_values(message, order)
        )
    return ClassifiedOrder("create", order.tokens, readings, {}) if is_order else None


def _drop_defaults(readings: Readings) -> Readings:
    """A change without a route must not replace the trip's direction and airport with guesses."""
    if readings.keys() & {"origin_text", "dest_text"}:
        return readings
    guesses = {
        name
        for name in ("direction", "airport")
        if name in readings and readings[name].reason_code and not readings[name].token
    }
    return {name: reading for name, reading in readings.items() if name not in guesses}


def _is_hypothetical(cue: Token) -> bool:
    """Match "not cancelled" and terms of service such as 出發前48小時內取消恕不退費."""
    if any(token.text in NEGATIONS for token in cue.walk_backward(1)):
        return True
    clause = [*cue.walk_backward(MAX_CLAUSE_LENGTH, Gap.CLAUSE), *cue.walk_forward(MAX_CLAUSE_LENGTH)]
    has_notice_period = any(
        token.kind is Kind.DURATION and token.value >= MIN_NOTICE_PERIOD for token in clause
    )
    is_about_trip = bool(select_kind(clause, Kind.DATE, Kind.TIME, Kind.FLIGHT)) or contains_tag(
        clause, "existing_trip"
    )
    return not is_about_trip and (has_notice_period or contains_tag(clause, "conditional"))


def _is_cancelled(order: Order, change: Token | None) -> bool:
    cues = [
        token
        for token in order.tokens
        if token.has_tag("cancel")
        and not token.has_label("notes")
        and not _is_hypothetical(token)
        and (len(order.layers) == 1 or _find_cancelled_index(token, MAX_ORDER_COUNT) is None)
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
        and not _is_hypothetical(token)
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


def _is_stray_word(token: Token | None) -> bool:
    return (
        token is not None
        and token.kind is Kind.PLACE
        and not (token.tags - {"beside_direction"} or token.label or token.role)
    )


def _has_enough_evidence(order: Order, readings: Readings, chatter_count: int) -> bool:
    has_time = "pickup_at" in readings or "flight_at" in readings
    direction = readings.get("direction")
    has_service = direction is not None and direction.value != "other"
    if direction is None:
        return False
    evidence = (
        sum(
            weight
            for name, weight in EVIDENCE_BY_FIELD.items()
            if name in readings and not _is_stray_word(readings[name].token)
        )
        + has_time
        + has_service
    )
    evidence += len(select_kind(order.tokens, Kind.LABEL)) > 3
    is_scheduled = has_time or "pickup_date" in readings
    return evidence - CHATTER_PENALTY * min(chatter_count, MAX_CHATTER_COUNT) >= (
        MIN_EVIDENCE if is_scheduled else MIN_UNSCHEDULED_EVIDENCE
    )


def _resolve_old_values(message: Message, order: Order) -> Readings:
    """Resolve the order as it was: with the superseded values, and without the new ones."""
    new_tokens = {token for token in order.tokens if token.has_tag("corrected")}
    for cue in order.tokens:
        if cue.has_tag("change") and (cue.previous or cue.gap_after < Gap.CLAUSE):
            new_tokens.update(_list_new_schedule(cue))
    old_tokens = [
        replace(token, is_superseded=False)
        for token in order.tokens
        if token.is_superseded or token not in new_tokens
    ]
    return resolve_order(message, Order(old_tokens, [old_tokens]), {})


def _list_new_schedule(cue: Token) -> list[Token]:
    """Return the values of "change to 3 May 06:00", but not the date of "change the pick-up on 3 May"."""
    values = select_kind(cue.walk_forward(8), Kind.TIME, Kind.DATE, Kind.FLIGHT)
    return [
        token
        for token in values
        if not (token.previous and token.previous.text in ("on", "for", "my", "the"))
    ]
