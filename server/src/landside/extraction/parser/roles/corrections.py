"""Marks the values that an amendment or a self-correction replaces."""

from dataclasses import replace
from itertools import takewhile

from landside.extraction.parser.calendar import WrittenTime
from landside.extraction.parser.tokens import SCHEDULE_KINDS, Gap, Kind, Token, contains_token, select_tokens

ROUTE_KINDS = (Kind.PLACE, Kind.AIRPORT, Kind.TERMINAL)
VALUE_KINDS = (
    *SCHEDULE_KINDS,
    *ROUTE_KINDS,
    Kind.PASSENGERS,
    Kind.LUGGAGE,
    Kind.AMOUNT,
    Kind.VEHICLE,
    Kind.PHONE,
)
FLIGHT_ROLES = ("arrival", "departure", "flight", "beside_flight", "reach")
MAX_SCOPE_LENGTH = 16
MAX_LOOKBACK_LENGTH = 80
# How many words may stand between a cue and its first value.
MAX_WEAK_CUE_DISTANCE = 2
MAX_CUE_DISTANCE = 5
# Real messages have a few. The bound keeps the time linear in the text's length.
MAX_CUE_COUNT = 200


def mark_superseded_values(tokens: list[Token]) -> None:
    all_cues = select_tokens(tokens, "change", "self_correction", "old_value")
    cues = select_tokens(all_cues, "change", "self_correction")[:MAX_CUE_COUNT]
    for cue in cues:
        _apply_change(cue)
    if strong_cues := [cue for cue in cues if not cue.is_a("weak_change")]:
        for arrow in select_tokens(tokens, "arrow", "to", "becomes"):
            if arrow.start > strong_cues[0].start:
                _apply_arrow(arrow)
    for cue in select_tokens(all_cues, "old_value")[:MAX_CUE_COUNT]:
        _apply_old_value(cue)


def _supersede_token(old: Token, new: Token) -> None:
    old.is_superseded = True
    new.add_tags("corrected", *(["corrects_other_line"] if old.line_index != new.line_index else []))
    if new.kind is not Kind.TIME or new.role in (None, "range_end", "reach"):
        new.role = old.role
    if new.kind is Kind.TIME and new.value.period is None and not new.value.is_24_hour:
        new.value = replace(new.value, period=_get_half_day(old.value))


def _get_half_day(time: WrittenTime) -> str | None:
    if time.period or not (time.is_24_hour or time.hour > 12):
        return time.period
    return "pm" if time.hour >= 12 else "am"


def _take_schedule(tokens: list[Token]) -> list[Token]:
    return list(takewhile(lambda token: token.kind in SCHEDULE_KINDS, tokens))


def _apply_arrow(arrow: Token) -> None:
    """Apply "05:00 → 05:30" and "from 3 May 05:00 to 4 May 06:00"."""
    old_values = _take_schedule(arrow.list_before(3))
    for new in _take_schedule(arrow.list_after(3)):
        for old in select_tokens(old_values, new.kind)[:1]:
            _supersede_token(old, new)


def _list_new_values(cue: Token) -> list[Token]:
    is_weak = cue.is_a("weak_change", "self_correction")
    is_heading = cue.gap_after >= Gap.LINE and not is_weak
    scope = cue.list_after(MAX_SCOPE_LENGTH, Gap.LINE if is_heading else Gap.CLAUSE)
    lead = list(takewhile(lambda token: token.kind not in VALUE_KINDS, scope))
    max_distance = MAX_WEAK_CUE_DISTANCE if is_weak else MAX_CUE_DISTANCE
    if len(lead) == len(scope) or len(lead) > max_distance or contains_token(lead, "from", "old_value"):
        return []
    first, *others = scope[len(lead) :]
    others = list(takewhile(lambda token: not token.is_a("change", "old_value", "return_leg"), others))
    later_values = _take_schedule(others) if is_weak else select_tokens(others, *SCHEDULE_KINDS)
    is_unknown_word = first.kind is Kind.PLACE and not first.tags
    is_first_new = first.kind in SCHEDULE_KINDS or (len(lead) <= 1 and not is_unknown_word)
    return [first, *later_values] if is_first_new else later_values


def _apply_change(cue: Token) -> None:
    new_values = _list_new_values(cue)
    amended_tokens = _list_amended_tokens(cue) if new_values else []
    for new in new_values:
        old = _find_old_value(new, select_tokens(amended_tokens, new.kind))
        if old and not _describe_different_trips(old, new):
            _supersede_token(old, new)


def _list_amended_tokens(cue: Token) -> list[Token]:
    """A line that names a date or a passenger of its own is not about the lines above it."""
    line = cue.list_before(MAX_LOOKBACK_LENGTH, Gap.SENTENCE)
    earlier = cue.list_before(MAX_LOOKBACK_LENGTH, Gap.PARAGRAPH)
    known_texts = {token.text for token in earlier[len(line) :]}
    has_own_subject = any(
        token.text not in known_texts for token in select_tokens(line, Kind.DATE, Kind.NAME)
    )
    return line if has_own_subject and not cue.label and cue.kind is not Kind.LABEL else earlier


def _find_old_value(new: Token, candidates: list[Token]) -> Token | None:
    if new.kind is Kind.TIME:
        same_role = [old for old in candidates if (old.role in FLIGHT_ROLES) == (new.role in FLIGHT_ROLES)]
        roleless = [old for old in candidates if old.role is None and new.role != "departure"]
        candidates = same_role or (candidates if new.role is None else roleless)
    if new.kind is Kind.PLACE:
        # 改飛桃園 changes the airport, not the address.
        is_airport = new.value is not None and new.follows("departure", "arrival")
        candidates = [old for old in candidates if old.tags and (old.value or not is_airport)]
    return next(iter(candidates), None)


def _list_line_places(token: Token) -> set[str]:
    places = select_tokens(token.list_around(8, Gap.SENTENCE), Kind.PLACE)
    return {place.text for place in select_tokens(places, "known_area", "street")}


def _describe_different_trips(old: Token, new: Token) -> bool:
    """Match two lines of a list, each with its own place."""
    if old.line_index == new.line_index or new.kind is Kind.PLACE:
        return False
    old_places, new_places = _list_line_places(old), _list_line_places(new)
    return bool(old_places and new_places and old_places.isdisjoint(new_places))


def _apply_old_value(cue: Token) -> None:
    """Apply "instead of 05:00", if the new value is written too."""
    if cue.is_a("weak_old_value") and not cue.precedes(*VALUE_KINDS, max_gap=Gap.LINE):
        return
    scope = takewhile(lambda token: not token.is_a("change", Kind.LABEL), cue.list_after(8))
    values = select_tokens(scope, *VALUE_KINDS)
    neighbors = cue.list_before(MAX_SCOPE_LENGTH, Gap.LINE) + cue.list_after(
        MAX_LOOKBACK_LENGTH, Gap.PARAGRAPH
    )
    for old in values[:1] + select_tokens(values[1:], *SCHEDULE_KINDS):
        # In 到松山機場，不是松山，是桃園機場, the old value is written twice.
        repeats = [token for token in neighbors if token.start < cue.start and _is_same_value(token, old)]
        kind = repeats[0].kind if repeats else old.kind
        is_applied = any(token.is_superseded and token.kind is kind for token in neighbors)
        new_values = [token for token in select_tokens(neighbors, kind) if token not in (old, *repeats)]
        new_values = [token for token in new_values if repeats or token not in values]
        if new_values and not is_applied:
            new = min(new_values, key=lambda token: abs(token.start - old.start))
            for token in (old, *repeats):
                _supersede_token(token, new)


def _is_same_value(first: Token, second: Token) -> bool:
    is_comparable = first.kind is second.kind or (first.kind in ROUTE_KINDS and second.kind in ROUTE_KINDS)
    return is_comparable and first.value is not None and first.value == second.value
