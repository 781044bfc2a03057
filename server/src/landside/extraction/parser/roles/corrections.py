"""Marks the values that an amendment or a self-correction replaces."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import takewhile

from landside.extraction.parser.tokens import Gap, Kind, Token, select_kind

SCHEDULE_KINDS = (Kind.DATE, Kind.TIME, Kind.FLIGHT)
VALUE_KINDS = (
    *SCHEDULE_KINDS,
    Kind.PLACE,
    Kind.AIRPORT,
    Kind.TERMINAL,
    Kind.PASSENGERS,
    Kind.LUGGAGE,
    Kind.AMOUNT,
    Kind.VEHICLE,
    Kind.PHONE,
)
FLIGHT_ROLES = ("arrival", "departure", "flight", "beside_flight", "reach")
MAX_SCOPE_LENGTH = 16
MAX_LOOKBACK_LENGTH = 80


def mark_superseded_values(tokens: list[Token]) -> None:
    has_change_cue = False
    for token in tokens:
        if token.has_tag("change", "self_correction") and token.kind in (Kind.KEYWORD, Kind.LABEL):
            has_change_cue = has_change_cue or not token.has_tag("weak_change")
            _apply_change(token)
        elif has_change_cue and token.has_tag("arrow", "to"):
            _apply_arrow(token)
    for token in tokens:
        if token.has_tag("old_value"):
            _apply_old_value(token)


def _supersede(old: Token, new: Token) -> None:
    old.is_superseded = True
    new.add_tags("corrected")
    if new.role in (None, "range_end", "reach") or new.kind is not Kind.TIME:
        new.role = old.role
    if new.kind is Kind.TIME and new.value.period is None and not new.value.is_24_hour:
        period = old.value.period or ("pm" if old.value.hour > 12 else "am" if old.value.is_24_hour else None)
        new.value = replace(new.value, period=period)


def _apply_arrow(arrow: Token) -> None:
    """Apply "05:00 → 05:30" and "from 3 May 05:00 to 4 May 06:00"."""
    old_values = list(takewhile(lambda token: token.kind in SCHEDULE_KINDS, arrow.walk_backward(3)))
    for new in takewhile(lambda token: token.kind in SCHEDULE_KINDS, arrow.walk_forward(3)):
        for old in select_kind(old_values, new.kind)[:1]:
            _supersede(old, new)


def _list_new_values(cue: Token) -> Iterator[Token]:
    is_weak = cue.has_tag("weak_change", "self_correction")
    is_heading = cue.gap_after >= Gap.LINE
    scope = list(cue.walk_forward(MAX_SCOPE_LENGTH, Gap.LINE if is_heading and not is_weak else Gap.CLAUSE))
    first_index = next(
        (index for index, token in enumerate(scope) if token.kind in VALUE_KINDS), MAX_SCOPE_LENGTH
    )
    if first_index > (2 if is_weak else 5) or any(
        token.has_tag("from", "old_value") for token in scope[:first_index]
    ):
        return
    first = scope[first_index] if scope else None
    is_unknown_word = first is not None and first.kind is Kind.PLACE and not first.tags
    if first and not is_unknown_word and (first.kind in SCHEDULE_KINDS or first_index <= 1):
        yield first
    for token in scope[first_index + 1 :]:
        if token.has_tag("change", "old_value", "return_leg") or (
            is_weak and token.kind not in SCHEDULE_KINDS
        ):
            return
        if token.kind in SCHEDULE_KINDS:
            yield token


def _apply_change(cue: Token) -> None:
    new_values = list(_list_new_values(cue))
    if not new_values:
        return
    earlier_tokens = list(cue.walk_backward(MAX_LOOKBACK_LENGTH, Gap.PARAGRAPH))
    for new in new_values:
        old = _find_old_value(new, select_kind(earlier_tokens, new.kind))
        if old and not _describe_different_trips(old, new):
            _supersede(old, new)


def _find_old_value(new: Token, candidates: list[Token]) -> Token | None:
    if new.kind is Kind.TIME:
        is_flight_time = new.role in FLIGHT_ROLES
        same_role = [old for old in candidates if (old.role in FLIGHT_ROLES) == is_flight_time]
        fallback = [
            old for old in candidates if new.role is None or (old.role is None and new.role != "departure")
        ]
        candidates = same_role or fallback
    return next(iter(candidates), None)


def _list_line_places(token: Token) -> set[str]:
    neighbors = [*token.walk_backward(8, Gap.SENTENCE), *token.walk_forward(8, Gap.SENTENCE)]
    return {
        place.text for place in select_kind(neighbors, Kind.PLACE) if place.tags & {"known_area", "street"}
    }


def _describe_different_trips(old: Token, new: Token) -> bool:
    """Match two lines of a list, each with its own place."""
    if old.line_index == new.line_index or new.kind is Kind.PLACE:
        return False
    old_places, new_places = _list_line_places(old), _list_line_places(new)
    return bool(old_places and new_places and old_places.isdisjoint(new_places))


def _apply_old_value(cue: Token) -> None:
    """Apply "instead of 05:00", if the new value is written too."""
    scope = takewhile(
        lambda token: not token.has_tag("change") and token.kind is not Kind.LABEL, cue.walk_forward(8)
    )
    old_values = select_kind(scope, *VALUE_KINDS)
    if not old_values or not (
        cue.precedes_kind(*VALUE_KINDS, max_gap=Gap.LINE) or len(cue.text) > 3 or not cue.text.isascii()
    ):
        return
    neighbors = [
        *cue.walk_backward(MAX_SCOPE_LENGTH, Gap.LINE),
        *cue.walk_forward(MAX_LOOKBACK_LENGTH, Gap.PARAGRAPH),
    ]
    for index, old in enumerate(old_values):
        new_values = [token for token in select_kind(neighbors, old.kind) if token not in old_values]
        is_already_applied = any(token.is_superseded and token.kind is old.kind for token in neighbors)
        if new_values and not is_already_applied and (old.kind in SCHEDULE_KINDS or index == 0):
            _supersede(old, min(new_values, key=lambda token: abs(token.start - old.start)))
