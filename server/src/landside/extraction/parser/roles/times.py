"""Roles of times: pickup, arrival, departure, flight, beside_flight, reach, deadline, end and range_end.

"flight" is a flight's time without a word for landing or departure, and "beside_flight" one that merely
follows the flight number. "reach" is the time of 九點到, which a flight or a car may arrive at.
"""

from collections.abc import Iterator
from dataclasses import replace
from datetime import timedelta
from typing import NamedTuple

from landside.extraction.parser.calendar import resolve_time
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token, look_up_tag, select_tokens

ROLES_BY_LABEL = {
    "specified": "pickup",
    "dropoff": "end",
    "pickup": "pickup",
    "arrival": "arrival",
    "departure": "departure",
    "flight": "flight",
}
ROLES_BY_CUE = {
    "specified": "pickup",
    "arrival": "arrival",
    "departure": "departure",
    "end": "end",
    "pickup": "pickup",
    "fetch": "pickup",
    "event": "deadline",
    "flight": "flight",
}

# Enough for 100 orders. The bound limits the time spent on a text that consists of times.
MAX_TIME_COUNT = 800
MAX_NEIGHBOR_DISTANCE = 24

# The distance from a time to a cue is the sum of the costs of the gaps and tokens between them.
MAX_CUE_TOKEN_COUNT = 10
COSTS_BY_GAP = {Gap.NONE: 0.0, Gap.SPACE: 0.1, Gap.CLAUSE: 2.5}
WORD_COST = 1.0
# These usually stand between a time and its cue: "lands at Heathrow T5 on 3 May at 19:50".
TRANSPARENT_TRAITS = (
    Kind.DATE,
    Kind.PERIOD,
    Kind.AIRPORT,
    Kind.TERMINAL,
    Kind.FLIGHT,
    "at",
    "located",
    "connector",
)
TRANSPARENT_COST = 0.3
MAX_COST = 6.0
MAX_FLIGHT_WORD_COST = 3.0
MAX_FOLLOWING_LATIN_COST = 1.5
MAX_FOLLOWING_HAN_COST = 2.5


class _Link(NamedTuple):
    cost: float
    start: int
    time: Token
    cue: Token
    role: str


def assign_time_roles(tokens: list[Token]) -> None:
    for day in select_tokens(tokens, Kind.DATE):
        day.role = "range_end" if _ends_range(day) else None
    times = select_tokens(tokens, Kind.TIME)[:MAX_TIME_COUNT]
    for time in times:
        time.role = _find_adjacent_role(time)
    _link_cues([time for time in times if time.role is None])
    for time in times:
        time.role = _apply_label(time)
    for time in times:
        _note_neighbor_hour(time)


def _note_neighbor_hour(time: Token) -> None:
    """In 晚上11點的飛機，8點出門, the second time is in the evening too."""
    if time.value.is_24_hour or time.role in ("end", "range_end") or not resolve_time(time.value).reason_code:
        return
    for neighbors in (time.list_before, time.list_after):
        nearest = select_tokens(
            neighbors(MAX_NEIGHBOR_DISTANCE, Gap.LINE), Kind.TIME, Kind.DATE, "return_leg"
        )[:1]
        # The end of a range may be many hours later.
        offsets = [
            resolve_time(other.value)
            for other in select_tokens(nearest, Kind.TIME)
            if other.role != "range_end"
        ]
        if offsets and not offsets[0].reason_code:
            time.value = replace(time.value, neighbor_hour=offsets[0].value // timedelta(hours=1))
            return


def _ends_range(token: Token) -> bool:
    return token.follows("arrow", "range") and token.left.follows(token.kind)


def _find_adjacent_role(time: Token) -> str | None:
    if _ends_range(time):
        return "range_end"
    if time.follows("end") and time.left.is_latin:
        return "end"
    if _is_deadline(time):
        return "end" if contains_token(time.list_before(5), "end", "dropoff") else "deadline"
    if time.precedes("attributive") and time.right.precedes(Kind.FLIGHT, "flight"):
        return "flight"
    if time.follows("arrival_after_flight") and time.left.follows(Kind.FLIGHT, "flight"):
        return "arrival"
    if time.follows("article") and time.precedes("to") and time.right.precedes("abroad"):
        return "departure"
    if _is_departure_for_airport(time) or _precedes_driver_cue(time):
        return "pickup"
    if time.precedes("reach"):
        return "pickup" if _is_meeting_place(time, time.right.right) else "reach"
    flight_reaches = any(token.precedes("reach") for token in select_tokens(time.list_after(3), Kind.FLIGHT))
    return "reach" if flight_reaches and not time.precedes("fetch", "pickup") else None


def _is_departure_for_airport(time: Token) -> bool:
    """Match "leaves at 6am for Heathrow", which is said of the passenger rather than the flight."""
    airport = time.right.right
    if not time.precedes("beneficiary", "to") or airport.kind is not Kind.AIRPORT or airport.is_a("abroad"):
        return False
    clause = time.list_before(4)
    return contains_token(clause, "weak_departure") and not contains_token(clause, Kind.FLIGHT, "flight")


def _precedes_driver_cue(time: Token) -> bool:
    """Match 你五點來 and the job code of "0830 DEP Raffles Hotel"."""
    place = time.right.right
    is_local_place = place.kind is Kind.PLACE and place.value is None and not place.is_a("abroad")
    is_requested = time.precedes("comes") and not time.right.precedes("attributive")
    has_cue = is_requested or (time.precedes("job_code") and is_local_place)
    return has_cue and not time.follows(Kind.FLIGHT, "flight")


def _is_deadline(time: Token) -> bool:
    has_cue = time.follows("deadline") or (
        time.precedes("deadline")
        and not time.right.is_latin
        and not time.right.precedes(Kind.PLACE, max_gap=Gap.NONE)
    )
    is_due = time.follows("at") and contains_token(time.list_before(4), "due_at")
    return (has_cue or is_due) and not time.left.follows("pickup") and not time.precedes("departure")


def _is_meeting_place(time: Token, token: Token) -> bool:
    """Match the place of 請你六點到板橋 and 六點到我家接, which the driver reaches rather than the flight."""
    is_place = token.kind is Kind.PLACE and token.value is None
    is_home = token.is_a("same_place", "filler") and token.gap_before is Gap.NONE
    is_requested = contains_token(time.list_before(3), "request") or contains_token(
        token.list_after(2), "pickup", "fetch", "carry"
    )
    is_address = token.is_a("house_number") and token.gap_before is Gap.NONE
    follows_flight = time.follows("flight") or contains_token(time.list_before(2), Kind.FLIGHT)
    return (is_place or is_home) and (is_requested or (is_address and not follows_flight))


def _link_cues(times: list[Token]) -> None:
    """Give each cue to one time and each time one cue, the closest pairs first."""
    links = [
        link
        for time in times
        for neighbors in (time.list_before, time.list_after)
        for link in _list_links(time, neighbors(MAX_CUE_TOKEN_COUNT, Gap.CLAUSE))
    ]
    used_cues = set()
    for cost, _, time, cue, role in sorted(links, key=lambda link: link[:2]):
        is_refinement = time.role == "flight" and role in ("arrival", "departure")
        if (time.role is None or is_refinement) and cue not in used_cues:
            used_cues.add(cue)
            time.role = role
            time.add_tags(*cue.tags & {"weak_departure", "specified"})
            if cost < WORD_COST:
                time.add_tags("closely_cued")


def _list_links(time: Token, neighbors: list[Token]) -> Iterator[_Link]:
    cost = 0.0
    for token in neighbors:
        is_before = token.start < time.start
        cost += COSTS_BY_GAP[token.gap_after if is_before else token.gap_before]
        if token.is_a(Kind.TIME, Kind.LABEL) or cost > MAX_COST:
            return
        role = _find_cue_role(token)
        if role and _may_describe(token, role, is_before, cost):
            # An English cue precedes its time, and "flight" says less than "lands" does.
            penalty = TRANSPARENT_COST * (token.is_latin and not is_before) + WORD_COST * (role == "flight")
            yield _Link(cost + penalty, min(token.start, time.start), time, token, role)
        cost += TRANSPARENT_COST if token.is_a(*TRANSPARENT_TRAITS) else WORD_COST


def _find_cue_role(token: Token) -> str | None:
    if token.kind is not Kind.KEYWORD or (token.is_a("pickup_after_place") and not token.follows(Kind.PLACE)):
        return None
    return look_up_tag(token.tags, ROLES_BY_CUE)


def _may_describe(cue: Token, role: str, is_before: bool, cost: float) -> bool:
    """A cue that follows the time at a distance usually starts a phrase of its own."""
    if role == "deadline":
        return cost < MAX_FOLLOWING_LATIN_COST
    if role == "end" and cue.is_latin and not is_before and cue.precedes(Kind.TIME):
        return False
    if role == "pickup" or (is_before and role != "flight"):
        return True
    if is_before:
        return cost <= MAX_FLIGHT_WORD_COST
    if role == "flight":
        is_attached = cost == 0 and not cue.is_a("boarding")
        return is_attached or (cost < TRANSPARENT_COST and not cue.precedes(Kind.FLIGHT, Kind.TIME, "flight"))
    return cost < (MAX_FOLLOWING_LATIN_COST if cue.is_latin else MAX_FOLLOWING_HAN_COST)


def _apply_label(time: Token) -> str | None:
    """A label decides, unless a cue directly beside the time says otherwise."""
    if time.is_a("closely_cued") or time.role == "range_end":
        return time.role
    if time.role == "pickup" and time.has_label("emoji"):
        return time.role
    if label_role := look_up_tag(time.label, ROLES_BY_LABEL):
        return label_role
    if time.role is None and _follows_flight(time):
        return "beside_flight"
    is_labeled_time = time.has_label("time") and time.follows(Kind.LABEL, Kind.DATE, max_gap=Gap.LINE)
    return "pickup" if is_labeled_time and time.role in (None, "flight") else time.role


def _follows_flight(time: Token) -> bool:
    others = [token for token in time.list_before(3, Gap.CLAUSE) if not token.is_a(Kind.DATE, "at")]
    return contains_token(others[:1], Kind.FLIGHT)
