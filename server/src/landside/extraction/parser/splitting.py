"""Stage 6b: merges segments that are not orders of their own, and gives each order the text that it shares."""

from dataclasses import dataclass
from datetime import date
from itertools import takewhile

from landside.extraction.parser.segments import Segment, cut_segments
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_tag, group_tokens, select_kind

MAX_ORDER_COUNT = 100
TIME_TRAITS = frozenset({"time", "flight_time"})
SCHEDULE_TRAITS = TIME_TRAITS | {"date"}
ROUTE_TRAITS = frozenset({"place", "airport", "direction", "charter"})
SHARED_HEADING_COUNT = 6
MAX_RETURN_LEG_LENGTH = 40


class TooManyOrdersError(ValueError):
    """The text holds more than `MAX_ORDER_COUNT` orders."""


@dataclass
class Order:
    tokens: list[Token]
    # Where to look for a value: the order's own lines first, then headings and the closing lines.
    layers: list[list[Token]]

    def find_tokens(self, *kinds: Kind) -> list[Token]:
        """Return the tokens of `kinds` in the first layer that has any."""
        return next((tokens for layer in self.layers if (tokens := select_kind(layer, *kinds))), [])

    def find_tag(self, *tags: str) -> Token | None:
        return next((token for layer in self.layers for token in layer if token.has_tag(*tags)), None)


def split_orders(tokens: list[Token], today: date) -> list[Order]:
    segments = cut_segments(tokens, today)
    segments = _merge_segments(segments, max_gap=Gap.LINE)
    segments = _merge_segments(segments, max_gap=Gap.PARAGRAPH)
    if len(segments) > MAX_ORDER_COUNT:
        raise TooManyOrdersError(f"The text holds {len(segments)} orders; the limit is {MAX_ORDER_COUNT}.")
    if len(segments) == 1:
        return [Order(tokens, [tokens])]
    return _share_context([sorted(segment.tokens, key=lambda token: token.start) for segment in segments])


def _merge_segments(segments: list[Segment], max_gap: Gap) -> list[Segment]:
    merged: list[Segment] = []
    for segment in segments:
        if owner := _find_same_leg(merged[-2:], segment):
            owner.absorb(segment)
        elif merged and segment.tokens[0].gap_before <= max_gap and not _are_distinct(merged[-1], segment):
            merged[-1].absorb(segment)
        else:
            merged.append(segment)
    return merged


def _find_same_leg(earlier_segments: list[Segment], segment: Segment) -> Segment | None:
    """Return the leg that a later remark such as 去程1100 is about."""
    for index, earlier in enumerate(earlier_segments):
        implied_leg = "outbound_leg" if index == 0 and len(earlier_segments) == 2 else None
        is_same_leg = "leg" in segment.slots and segment.slots["leg"] == earlier.slots.get("leg", implied_leg)
        is_same_direction = "direction" in segment.slots and segment.slots["direction"] == earlier.slots.get(
            "direction"
        )
        if is_same_leg and not segment.traits & earlier.traits & SCHEDULE_TRAITS:
            return earlier
        if is_same_direction and not segment.traits & (SCHEDULE_TRAITS | {"flight", "place"}):
            return earlier
    return None


def _differ(first: Segment, second: Segment, slot: str) -> bool:
    return slot in first.slots and slot in second.slots and first.slots[slot] != second.slots[slot]


def _are_distinct(first: Segment, second: Segment) -> bool:
    if not (first.traits & SCHEDULE_TRAITS and second.traits & SCHEDULE_TRAITS):
        return _differ(first, second, "flight") and "person" in first.traits & second.traits
    if "charter" in first.traits:
        return _is_new_after_charter(first, second)
    is_return = second.slots.get("leg") == "return_leg" and first.slots.get("leg") != "return_leg"
    is_later_cancellation = (
        "cancel" in second.traits - first.traits and "time" in first.traits & second.traits
    )
    if (
        is_return
        or is_later_cancellation
        or _differ(first, second, "flight")
        or _differ(first, second, "direction")
    ):
        return True
    has_own_line_or_date = second.tokens[0].gap_before >= Gap.LINE or "date" in second.traits
    if not has_own_line_or_date and not (_is_whole_trip(first) and _is_whole_trip(second)):
        return False
    return _have_separate_schedules(first, second) and _has_route(first) and _has_route(second)


def _is_whole_trip(segment: Segment) -> bool:
    """Prose that gives a second time on the same day is usually still about one trip."""
    end_count = segment.place_count + bool(segment.traits & {"airport", "direction"})
    return "time" in segment.traits and (end_count >= 2 or _returns_to_start(segment))


def _returns_to_start(segment: Segment) -> bool:
    return (
        "same_place" in segment.traits
        and "airport" not in segment.traits
        and contains_tag(segment.tokens[:MAX_RETURN_LEG_LENGTH], "from", "pickup")
    )


def _is_new_after_charter(charter: Segment, second: Segment) -> bool:
    """A charter's itinerary has several times and places, so another order needs more than those."""
    if not charter.traits & TIME_TRAITS:
        return False
    has_own_service = bool(second.traits & {"direction", "flight"}) or (
        "charter" in second.traits and "time" in second.traits and "place" in second.traits
    )
    return has_own_service or {"amount", "time", "place"} <= charter.traits & second.traits


def _have_separate_schedules(first: Segment, second: Segment) -> bool:
    if first.traits & second.traits & TIME_TRAITS:
        return True
    first_date, second_date = first.slots.get("date"), second.slots.get("date")
    if (
        isinstance(first_date, date)
        and isinstance(second_date, date)
        and abs((second_date - first_date).days) > 1
    ):
        return all(segment.traits & (TIME_TRAITS | {"flight", "direction"}) for segment in (first, second))
    both_have_time = all(segment.traits & TIME_TRAITS for segment in (first, second))
    return both_have_time and {"place", "airport"} <= first.traits & second.traits


def _has_route(segment: Segment) -> bool:
    details = segment.traits & (ROUTE_TRAITS | {"flight", "flight_time", "amount", "person", "count"})
    first = segment.tokens[0]
    is_list_item = first.gap_before >= Gap.LINE and first.kind is not Kind.LABEL
    if "place" in segment.traits:
        return len(details) + segment.place_count > 2 or (
            is_list_item and not first.label and first.kind in (Kind.TIME, Kind.DATE)
        )
    has_same_place = "same_place" in segment.traits
    is_dated = "date" in segment.traits and bool(segment.traits & TIME_TRAITS)
    return has_same_place or (
        bool(details & (ROUTE_TRAITS | {"flight"})) and (is_dated or (is_list_item and len(details) > 1))
    )


def _has_schedule(sentence: list[Token]) -> bool:
    return bool(select_kind(sentence, Kind.TIME, Kind.FLIGHT))


def _split_heading(tokens: list[Token]) -> tuple[list[Token], list[Token]]:
    sentences = group_tokens(tokens, Gap.SENTENCE)
    heading_length = sum(map(len, takewhile(lambda sentence: not _has_schedule(sentence), sentences)))
    return (
        (tokens[:heading_length], tokens[heading_length:]) if heading_length < len(tokens) else ([], tokens)
    )


def _find_closing_lines(first_body: list[Token], last_body: list[Token]) -> list[Token]:
    """Return the end of the last order that applies to all: the part that the first order has no match for."""
    sentences = group_tokens(last_body, Gap.SENTENCE)
    closing_length = sum(
        map(len, takewhile(lambda sentence: not _has_schedule(sentence), reversed(sentences)))
    )
    closing = last_body[len(last_body) - closing_length :]
    if _has_schedule(group_tokens(first_body, Gap.SENTENCE)[-1]) and closing:
        return closing
    starts = [
        index
        for index, token in enumerate(last_body)
        if token.has_tag("all") or (token in closing[1:] and token.gap_before is Gap.PARAGRAPH)
    ]
    return next((last_body[start:] for start in starts if not _has_schedule(last_body[start:])), [])


def _share_context(segments: list[list[Token]]) -> list[Order]:
    headings, bodies = zip(*map(_split_heading, segments), strict=True)
    closing = _find_closing_lines(bodies[0], bodies[-1])
    orders = []
    inherited: list[list[Token]] = []
    for tokens, heading, body in zip(segments, headings, bodies, strict=True):
        orders.append(
            Order(tokens, [body, heading, *inherited[-SHARED_HEADING_COUNT:][::-1], headings[0], closing])
        )
        if heading and not select_kind(heading, Kind.NAME, Kind.PHONE):
            inherited.append(heading)
    return orders
