"""What a token contributes to an order, for telling where one order ends and the next begins."""

from collections.abc import Hashable
from datetime import date
from typing import NamedTuple

from landside.extraction.parser.calendar import resolve_date
from landside.extraction.parser.tokens import (
    SCHEDULE_KINDS,
    Gap,
    Kind,
    Token,
    contains_token,
    group_tokens,
    look_up_tag,
    select_tokens,
)

SLOTS_BY_TIME_ROLE: dict[str | None, str] = {
    None: "time",
    "pickup": "time",
    **dict.fromkeys(("arrival", "departure", "flight", "beside_flight", "reach"), "flight_time"),
}
SLOTS_BY_TAG = {
    "outbound_leg": "leg",
    "return_leg": "leg",
    "from_airport": "direction",
    "to_airport": "direction",
}
TOPICS_BY_KIND = {
    Kind.AIRPORT: "airport",
    Kind.TERMINAL: "airport",
    Kind.AMOUNT: "amount",
    Kind.NAME: "person",
    Kind.PHONE: "person",
    Kind.VEHICLE: "vehicle",
    Kind.PASSENGERS: "count",
    Kind.LUGGAGE: "count",
    Kind.CHILD_SEATS: "count",
}
TOPICS_BY_TAG = {
    "charter": "charter",
    "goes_back": "goes_back",
    "same_place": "same_place",
    "fetch": "airport",
    "deliver": "airport",
    "point_to_point": "airport",
}
FACT_TRAITS = (*SCHEDULE_KINDS, Kind.ITEM, Kind.PLACE, *SLOTS_BY_TAG, *TOPICS_BY_KIND, *TOPICS_BY_TAG)
AMENDMENT_TAGS = ("change", "cancel")


class Fact(NamedTuple):
    topic: str
    # Set for the topics of which an order has one value, its slots:
    # date, time, flight_time, flight, direction, leg, item and amendment.
    value: Hashable = None


Facts = dict[Token, Fact]


def collect_facts(tokens: list[Token], today: date) -> Facts:
    facts: Facts = {}
    for token in select_tokens(tokens, *FACT_TRAITS):
        if fact := _find_slot(token, today) or _find_topic(token):
            facts[token] = fact
    if select_tokens(tokens, *AMENDMENT_TAGS):
        cues = filter(None, map(_find_amendment_cue, group_tokens(tokens, Gap.LINE)))
        facts |= {cue: Fact("amendment", cue.line_index) for cue in cues}
    return facts


def _find_amendment_cue(line: list[Token]) -> Token | None:
    """Return the cue of a line that changes or cancels a trip that it names: 1/20 王小姐 改成 05:30."""
    cues = [
        cue for cue in select_tokens(line, *AMENDMENT_TAGS) if not cue.is_a("weak_change") and not cue.label
    ]
    has_subject = contains_token(line, Kind.DATE, Kind.NAME, Kind.TIME, Kind.FLIGHT)
    is_own_item = (
        has_subject and line[0].kind is not Kind.LABEL and not contains_token(line, "corrects_other_line")
    )
    return cues[0] if cues and is_own_item else None


def _find_slot(token: Token, today: date) -> Fact | None:
    if token.has_label("notes"):
        return None
    if token.kind is Kind.TIME and token.role in SLOTS_BY_TIME_ROLE:
        return Fact(SLOTS_BY_TIME_ROLE[token.role], (token.value.hour, token.value.minute))
    if token.kind is Kind.DATE and token.role is None and (day := resolve_date(token.value, today)):
        return Fact("date", day.value)
    if token.kind is Kind.FLIGHT:
        return Fact("flight", token.value)
    if token.kind is Kind.ITEM:
        return Fact("item", token.value)
    if token.tags.isdisjoint(SLOTS_BY_TAG):
        return None
    return next(Fact(slot, tag) for tag, slot in SLOTS_BY_TAG.items() if tag in token.tags)


def _find_topic(token: Token) -> Fact | None:
    if token.kind is Kind.PLACE:
        return _find_place_topic(token)
    if token.is_a("same_place") and token.follows("arrow"):
        return Fact("place")
    topic = TOPICS_BY_KIND.get(token.kind) or look_up_tag(token.tags, TOPICS_BY_TAG)
    return Fact(topic) if topic else None


def _find_place_topic(place: Token) -> Fact | None:
    if len(place.text) == 1:
        return None
    if place.role == "via" or place.is_a("sequenced"):
        return Fact("stop")
    has_evidence = place.tags - {"abroad", "linked"} or place.role in ("origin", "dest", "fetched")
    return (
        Fact("place") if (has_evidence or place.has_label("address")) and not place.is_a("abroad") else None
    )
