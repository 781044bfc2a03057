"""Finds the words with which a message changes or cancels a trip."""

from copy import copy
from datetime import timedelta

from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import (
    EDGE,
    SCHEDULE_KINDS,
    Gap,
    Kind,
    Token,
    contains_token,
    select_tokens,
)
from landside.extraction.schemas import ShiftedField, TimeShift

CHANGEABLE_KINDS = (*SCHEDULE_KINDS, Kind.PASSENGERS, Kind.LUGGAGE, Kind.AMOUNT, Kind.TERMINAL, Kind.AIRPORT)
FLIGHT_TRAITS = (Kind.FLIGHT, "flight", "arrival", "departure")
MAX_CLAUSE_LENGTH = 10
MAX_CUE_COUNT = 20
MIN_NOTICE_PERIOD = timedelta(hours=3)


def _list_requests(order: Order, tag: str) -> list[Token]:
    cues = order.select_tokens(tag)[:MAX_CUE_COUNT]
    return [cue for cue in cues if not cue.has_label("notes") and not _is_hypothetical(cue)]


def _is_hypothetical(cue: Token) -> bool:
    """Match "not cancelled" and terms of service such as 出發前48小時內取消恕不退費."""
    if cue.follows("negation"):
        return True
    clause = cue.list_before(MAX_CLAUSE_LENGTH, Gap.CLAUSE) + cue.list_after(MAX_CLAUSE_LENGTH)
    has_notice_period = any(
        duration.value >= MIN_NOTICE_PERIOD for duration in select_tokens(clause, Kind.DURATION)
    )
    is_about_trip = contains_token(clause, *SCHEDULE_KINDS, "existing_trip")
    return not is_about_trip and (has_notice_period or contains_token(clause, "conditional"))


def _is_evident_place(token: Token) -> bool:
    return token.kind is Kind.AIRPORT or (token.kind is Kind.PLACE and bool(token.tags))


def states_new_value(cue: Token) -> bool:
    if cue.kind is Kind.SHIFT:
        return True
    return any(token.kind in CHANGEABLE_KINDS or _is_evident_place(token) for token in cue.list_after(6))


def find_change_cue(order: Order) -> Token | None:
    """Return the word that amends a known trip. One after a whole order only corrects this message."""
    cues = [cue for cue in _list_requests(order, "change") if not cue.is_a("weak_change")]
    if not cues:
        return None
    earlier = [token for token in order.tokens if token.start < cues[0].start]
    is_stated_here = any(token.kind is Kind.TIME for token in earlier) and any(
        map(_is_evident_place, earlier)
    )
    if is_stated_here and not contains_token(earlier, "existing_trip", "old_value"):
        return None
    return next(filter(states_new_value, cues), cues[0])


def find_time_shift(order: Order) -> TimeShift | None:
    """Read 延後一小時 in an order that states no time to apply it to."""
    if order.has(Kind.TIME) or not order.has(Kind.SHIFT):
        return None
    shifts = select_tokens(_list_requests(order, "change"), Kind.SHIFT)
    minutes = shifts[-1].value // timedelta(minutes=1) if shifts else 0
    return TimeShift(field=_find_shifted_field(shifts[-1]), minutes=minutes) if minutes else None


def _find_shifted_field(shift: Token) -> ShiftedField:
    """The nearest subject decides. Without one, only a word such as 誤點 is about the flight."""
    clause = shift.list_before(MAX_CLAUSE_LENGTH, Gap.CLAUSE)
    subject = select_tokens(clause, *FLIGHT_TRAITS, "pickup", "fetch", Kind.NAME)[:1]
    if contains_token(subject, "pickup", "fetch") or shift.precedes("pickup", "fetch"):
        return "pickupAt"
    return "flightAt" if contains_token(subject, *FLIGHT_TRAITS) or shift.is_a("flight_delay") else "pickupAt"


def _find_cancelled_item(cue: Token) -> Token | None:
    return next(iter(select_tokens(cue.list_around(4), Kind.ITEM)), None)


def list_cancelled_positions(orders: list[Order]) -> set[int]:
    """Read 第2趟取消 and "job 2 is cancelled". Positions count from 1."""
    if len(orders) == 1:
        return set()
    items = (_find_cancelled_item(cue) for order in orders for cue in _list_requests(order, "cancel"))
    return {item.value for item in items if item}


def is_cancelled(order: Order) -> bool:
    cues = _list_requests(order, "cancel")
    if not cues or (not order.is_only_order and _find_cancelled_item(cues[-1])):
        return False
    cue = cues[-1]
    is_rebooked = any(
        change.start > cue.start and states_new_value(change) for change in order.select_tokens("change")
    )
    cancels_extra = cue.follows(Kind.CHILD_SEATS, "sign") or cue.precedes(Kind.CHILD_SEATS, "sign")
    is_other_trip = contains_token(
        cue.list_before(MAX_CLAUSE_LENGTH, Gap.CLAUSE), "other_trip"
    ) and order.has(Kind.TIME)
    return not (is_rebooked or cancels_extra or is_other_trip)


def restore_old_order(order: Order) -> Order:
    """Return the order as it was: with the superseded values, and without the new ones."""
    new_tokens = set(order.select_tokens("corrected", Kind.SHIFT))
    for cue in order.select_tokens("change"):
        is_heading = cue.previous is EDGE and cue.gap_after >= Gap.CLAUSE
        # The date of "change the pick-up on 3 May" is not new.
        values = [] if is_heading else select_tokens(cue.list_after(8), *SCHEDULE_KINDS)
        new_tokens.update(value for value in values if not value.follows("topic"))
    return Order([_restore_token(token) for token in order.tokens if token not in new_tokens])


def _restore_token(token: Token) -> Token:
    if not token.is_superseded:
        return token
    restored = copy(token)
    restored.is_superseded = False
    return restored
