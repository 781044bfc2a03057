"""Stage 6a: cuts the tokens wherever a value contradicts an earlier one, such as a second pick-up time."""

from collections.abc import Hashable
from dataclasses import dataclass, field
from datetime import date

from landside.extraction.parser.calendar import resolve_date
from landside.extraction.parser.tokens import Gap, Kind, Token, group_tokens

SLOTS_BY_TIME_ROLE: dict[str | None, str] = {
    None: "time",
    "pickup": "time",
    **dict.fromkeys(("arrival", "departure", "flight", "beside_flight", "reach"), "flight_time"),
}
SLOTS_BY_TAG = {
    "from_airport": "direction",
    "to_airport": "direction",
    "outbound_leg": "leg",
    "return_leg": "leg",
}
HEADING_TRAITS = frozenset({"date", "direction", "leg", "charter"})
TRAITS_BY_KIND = {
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
TRAITS_BY_TAG = {
    "charter": "charter",
    "cancel": "cancel",
    "same_place": "same_place",
    "fetch": "airport",
    "deliver": "airport",
    "point_to_point": "airport",
}
MAX_HEADING_LINE_COUNT = 12
# A date and a time may precede the word that marks their leg: 下午4:00原車回.
MAX_LEG_PREFIX_LENGTH = 2


@dataclass
class Segment:
    """Tokens that hold at most one value for each slot: date, time, flight_time, flight, direction and leg."""

    tokens: list[Token] = field(default_factory=list)
    slots: dict[str, Hashable] = field(default_factory=dict)
    # The filled slots, and the other kinds of information present, such as "place".
    traits: set[str] = field(default_factory=set)
    place_count: int = 0

    def absorb(self, other: "Segment") -> None:
        self.tokens += other.tokens
        self.slots = other.slots | self.slots
        self.traits |= other.traits
        self.place_count += other.place_count


def get_slot(token: Token, today: date) -> tuple[str, Hashable] | None:
    if token.is_superseded or token.has_label("notes"):
        return None
    if token.kind is Kind.TIME:
        slot = SLOTS_BY_TIME_ROLE.get(token.role)
        return (slot, (token.value.hour, token.value.minute)) if slot else None
    if token.kind is Kind.DATE and token.role is None:
        day = resolve_date(token.value, today)
        return ("date", day.value) if day else None
    if token.kind is Kind.FLIGHT:
        return "flight", token.value
    tags = SLOTS_BY_TAG.keys() & token.tags
    return (SLOTS_BY_TAG[tag := max(tags, key=SLOTS_BY_TAG.__getitem__)], tag) if tags else None


def get_trait(token: Token, today: date) -> str | None:
    if slot := get_slot(token, today):
        return slot[0]
    if token.kind is Kind.PLACE:
        is_evident = bool(
            token.tags - {"abroad", "linked"}
            or token.role in ("origin", "dest", "fetched")
            or token.has_label("address")
        )
        return "place" if is_evident and not token.is_superseded else None
    return TRAITS_BY_KIND.get(token.kind) or next(
        (TRAITS_BY_TAG[tag] for tag in TRAITS_BY_TAG if tag in token.tags), None
    )


def build_segment(tokens: list[Token], today: date) -> Segment:
    traits = [get_trait(token, today) for token in tokens]
    slots = dict(slot for token in reversed(tokens) if (slot := get_slot(token, today)))
    return Segment(tokens, slots, set(filter(None, traits)), traits.count("place"))


def cut_segments(tokens: list[Token], today: date) -> list[Segment]:
    leading_traits = _list_leading_traits(tokens, today)
    lines_with_place = {token.line_index for token in tokens if get_trait(token, today) == "place"}
    segments, start = [], 0
    # The latest index and the value of each slot since `start`.
    filled: dict[str, tuple[int, Hashable]] = {}
    for index, token in enumerate(tokens):
        if not (slot := get_slot(token, today)):
            continue
        conflict_index = _find_conflict(tokens, index, slot, filled, lines_with_place)
        if conflict_index is not None:
            boundary = _choose_boundary(tokens, conflict_index, index, leading_traits, today)
            segments.append(build_segment(tokens[start:boundary], today))
            start = boundary
            filled = {name: entry for name, entry in filled.items() if entry[0] >= boundary}
        filled[slot[0]] = index, slot[1]
    return [*segments, build_segment(tokens[start:], today)]


def _find_conflict(
    tokens: list[Token],
    index: int,
    slot: tuple[str, Hashable],
    filled: dict[str, tuple[int, Hashable]],
    lines_with_place: set[int],
) -> int | None:
    """Return the index of the earlier token that `tokens[index]` cannot share an order with."""
    token, (name, value) = tokens[index], slot
    if name in filled:
        earlier_index, earlier_value = filled[name]
        earlier = tokens[earlier_index]
        repeats_label = (
            token.label and token.label == earlier.label and token.line_index != earlier.line_index
        )
        if value != earlier_value or repeats_label:
            return earlier_index
    if slot == ("leg", "return_leg") and name not in filled and filled:
        first_index = min(entry[0] for entry in filled.values())
        return first_index if index - first_index > MAX_LEG_PREFIX_LENGTH else None
    for other_name in ("time", "flight_time") if name in ("time", "flight_time") else ():
        if other_name in filled:
            lines = {token.line_index, tokens[filled[other_name][0]].line_index}
            if len(lines) == 2 and lines <= lines_with_place and not token.label:
                return filled[other_name][0]
    return None


def _list_line_traits(line: list[Token], today: date) -> set[Hashable]:
    if line[0].kind is Kind.LABEL:
        return {line[0].tags}
    return {trait for token in line if (trait := get_trait(token, today))}


def _list_leading_traits(tokens: list[Token], today: date) -> set[Hashable]:
    """Return what the lines before the first time hold. Later orders tend to begin in the same way."""
    traits: set[Hashable] = set(HEADING_TRAITS)
    for line in group_tokens(tokens, Gap.LINE):
        if any(token.kind in (Kind.TIME, Kind.FLIGHT) for token in line):
            break
        traits |= _list_line_traits(line, today)
    return traits


def _get_break_strength(token: Token) -> float:
    starts_item = token.has_tag("list_marker", "outbound_leg", "return_leg")
    is_schedule = token.kind in (Kind.DATE, Kind.TIME) and not token.follows_kind(Kind.DATE)
    bonus = 1.5 if starts_item else 0.2 if is_schedule and token.gap_before < Gap.CLAUSE else 0
    return min(token.gap_before + bonus, Gap.LINE)


def _choose_boundary(
    tokens: list[Token], conflict_index: int, index: int, leading_traits: set[Hashable], today: date
) -> int:
    """Return the index at which the order of `tokens[index]` starts."""
    candidates = range(index, conflict_index, -1)
    boundary = max(
        candidates,
        key=lambda candidate: max(_get_break_strength(tokens[candidate]), (candidate == index) * Gap.SPACE),
    )
    if tokens[boundary].gap_before < Gap.LINE:
        return boundary
    lines = group_tokens(tokens[conflict_index:boundary], Gap.LINE)[1:]
    line_start = boundary
    is_heading = True
    for line in reversed(lines[-MAX_HEADING_LINE_COUNT:]):
        if any(token.kind in (Kind.TIME, Kind.FLIGHT) for token in line):
            break
        line_traits = _list_line_traits(line, today)
        is_after_blank_line = tokens[boundary].gap_before is Gap.PARAGRAPH
        is_heading = is_heading and line_traits <= (HEADING_TRAITS if is_after_blank_line else leading_traits)
        line_start -= len(line)
        starts_block = not is_after_blank_line and (
            line[0].gap_before is Gap.PARAGRAPH or line[0].has_tag("return_leg")
        )
        if (is_heading and line_traits) or starts_block:
            boundary = line_start
    return boundary
