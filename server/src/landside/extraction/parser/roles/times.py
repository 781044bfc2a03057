"""Roles of times: pickup, arrival, departure, flight, beside_flight, reach, end and deadline."""

from collections.abc import Iterable, Iterator

from landside.extraction.parser.tokens import Gap, Kind, Token, select_kind

MAX_CUE_TOKEN_COUNT = 10
MAX_CUE_COST = 6.0
ROLES_BY_LABEL = (
    ("specified", "pickup"),
    ("dropoff", "end"),
    ("pickup", "pickup"),
    ("arrival", "arrival"),
    ("departure", "departure"),
    ("flight", "flight"),
)
ROLES_BY_CUE = (
    ("specified", "pickup"),
    ("arrival", "arrival"),
    ("departure", "departure"),
    ("end", "end"),
    ("pickup", "pickup"),
    ("fetch", "pickup"),
    ("flight", "flight"),
)
# Tokens that usually stand between a time and its cue: "lands at Heathrow T5 on 3 May at 19:50".
TRANSPARENT_KINDS = (Kind.DATE, Kind.PERIOD, Kind.AIRPORT, Kind.TERMINAL, Kind.FLIGHT)

CueLink = tuple[float, int, Token, Token]


def assign_time_roles(tokens: list[Token]) -> None:
    for day in select_kind(tokens, Kind.DATE):
        day.role = "range_end" if _ends_range(day) else None
    times = select_kind(tokens, Kind.TIME)
    for time in times:
        time.role = _get_adjacent_role(time)
    _link_cues([time for time in times if time.role is None])
    for time in times:
        label_role = next((role for tag, role in ROLES_BY_LABEL if time.has_label(tag)), None)
        if label_role and not time.has_tag("closely_cued") and time.role != "range_end":
            time.role = label_role
        elif time.role in (None, "reach") and _follows_flight(time):
            time.role = time.role or "beside_flight"
        elif (
            time.role in (None, "flight")
            and time.has_label("time")
            and time.follows_kind(Kind.LABEL, Kind.DATE)
        ):
            time.role = "pickup"


def _ends_range(token: Token) -> bool:
    link = token.get_previous()
    return link is not None and link.has_tag("arrow", "range") and link.follows_kind(token.kind)


def _get_adjacent_role(time: Token) -> str | None:
    link = time.get_previous()
    if _ends_range(time):
        return "range_end"
    if link and link.has_tag("end") and link.text.isascii():
        return "end"
    is_deadline = time.follows_tag("deadline") or time.precedes_tag("deadline", max_gap=Gap.NONE)
    if is_deadline and not (link and link.follows_tag("pickup")) and not time.precedes_tag("departure"):
        return (
            "end" if any(token.has_tag("end", "dropoff") for token in time.walk_backward(5)) else "deadline"
        )
    following = time.get_next()
    if following and following.text == "的" and following.precedes_kind(Kind.FLIGHT):
        return "flight"
    if following and following.has_tag("reach"):
        return "pickup" if _is_fetched_at(following.get_next()) else "reach"
    lands_later = any(
        token.has_tag("reach") and token.follows_kind(Kind.FLIGHT) for token in time.walk_forward(4)
    )
    return "reach" if lands_later and not time.precedes_tag("fetch", "pickup") else None


def _is_fetched_at(place: Token | None) -> bool:
    """Match the place of 六點到板橋接, which the driver reaches rather than the flight."""
    if (
        place is None
        or place.value is not None
        or not (place.kind is Kind.PLACE or place.has_tag("same_place", "filler"))
    ):
        return False
    return any(token.has_tag("pickup", "fetch") for token in place.walk_forward(2)) and (
        place.kind is Kind.PLACE or place.gap_before is Gap.NONE
    )


def _follows_flight(time: Token) -> bool:
    for token in time.walk_backward(3, Gap.CLAUSE):
        if token.kind is Kind.FLIGHT:
            return True
        if token.kind is not Kind.DATE and not token.has_tag("at"):
            return False
    return False


def _get_cue_role(token: Token) -> str | None:
    if token.kind is not Kind.KEYWORD or (token.text in ("上", "等") and not token.follows_kind(Kind.PLACE)):
        return None
    return next((role for tag, role in ROLES_BY_CUE if tag in token.tags), None)


def _link_cues(times: list[Token]) -> None:
    """Give each cue to one time and each time one cue, the closest pairs first."""
    links = [link for time in times for link in _list_cue_links(time)]
    used_cues = set()
    for cost, _, time, cue in sorted(links, key=lambda link: link[:2]):
        role = _get_cue_role(cue)
        is_refinement = time.role == "flight" and role in ("arrival", "departure")
        if (time.role is None or is_refinement) and cue not in used_cues:
            time.role = role
            used_cues.add(cue)
            if cost < 1 and time.role != "flight":
                time.add_tags("closely_cued")
            time.add_tags(*cue.tags.intersection(("weak_departure", "specified")))


def _list_cue_links(time: Token) -> Iterator[CueLink]:
    yield from _walk_to_cues(time, time.walk_backward(MAX_CUE_TOKEN_COUNT, Gap.CLAUSE))
    yield from _walk_to_cues(time, time.walk_forward(MAX_CUE_TOKEN_COUNT, Gap.CLAUSE))


def _walk_to_cues(time: Token, tokens: Iterable[Token]) -> Iterator[CueLink]:
    cost = 0.0
    for token in tokens:
        is_before = token.start < time.start
        gap = token.gap_after if is_before else token.gap_before
        cost += {Gap.NONE: 0.0, Gap.SPACE: 0.1}.get(gap, 2.5)
        if token.kind in (Kind.TIME, Kind.LABEL) or cost > MAX_CUE_COST:
            return
        if role := _get_cue_role(token):
            # An English cue precedes its time, and "flight" says less than "lands" does.
            penalty = (0.0 if is_before or not token.text.isascii() else 0.3) + (
                1.0 if role == "flight" else 0.0
            )
            if _may_describe(role, token, is_before, cost):
                yield cost + penalty, min(token.start, time.start), time, token
        is_transparent = token.kind in TRANSPARENT_KINDS or token.has_tag("at", "located", "connector")
        cost += 0.3 if is_transparent else 1.0


def _may_describe(role: str, cue: Token, is_before: bool, cost: float) -> bool:
    """A flight word or an end word that follows the time at a distance starts a phrase of its own."""
    if is_before or role == "pickup":
        return not (role == "flight" and cost > 3)
    if role == "flight":
        return (cost < 0.1 and cue.text not in ("搭", "搭乘")) or (
            cost < 0.2 and not cue.precedes_kind(Kind.FLIGHT, Kind.TIME)
        )
    return cost < (1.5 if cue.text.isascii() else 2.5)
