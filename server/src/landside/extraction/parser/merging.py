"""Stage 6b: merges the segments that are not orders of their own, such as a flight's departure time."""

from collections.abc import Hashable
from dataclasses import dataclass
from datetime import date

from landside.extraction.parser.facts import Facts
from landside.extraction.parser.tokens import Gap, Kind, Tags, Token, contains_token, select_tokens

TIME_TOPICS = frozenset({"time", "flight_time"})
SCHEDULE_TOPICS = TIME_TOPICS | {"date"}
SERVICE_TOPICS = frozenset({"airport", "direction", "charter", "flight"})
DETAIL_TOPICS = SERVICE_TOPICS | {"flight_time", "amount", "person", "count"}
HEADING_TOPICS = frozenset({"direction", "leg"})
MIN_FORM_LABEL_COUNT = 2
MAX_RETURN_LEG_LENGTH = 40


@dataclass
class Segment:
    tokens: list[Token]
    slots: dict[str, Hashable]
    topics: set[str]
    place_count: int
    labels: set[Tags]

    def has(self, *topics: str) -> bool:
        return not self.topics.isdisjoint(topics)

    def merge_segment(self, other: "Segment") -> None:
        # A date that precedes the first time may be the day of writing.
        self.slots = other.slots | self.slots if self.has(*TIME_TOPICS) else self.slots | other.slots
        self.tokens += other.tokens
        self.topics |= other.topics
        self.labels |= other.labels
        self.place_count += other.place_count


def build_segment(tokens: list[Token], facts: Facts) -> Segment:
    own_facts = [facts[token] for token in tokens if token in facts]
    slots = {fact.topic: fact.value for fact in reversed(own_facts) if fact.value is not None}
    topics = [fact.topic for fact in own_facts]
    return Segment(
        tokens,
        slots,
        set(topics),
        topics.count("place"),
        {label.tags for label in select_tokens(tokens, Kind.LABEL)},
    )


def merge_segments(segments: list[Segment]) -> list[Segment]:
    """Merge within paragraphs first, so that each part of an order joins its own order."""
    return _merge_across(_merge_across(_attach_headings(segments), Gap.LINE), Gap.PARAGRAPH)


def _attach_headings(segments: list[Segment]) -> list[Segment]:
    """Join a line such as 回國 to the segment below it."""
    attached: list[Segment] = []
    for segment in segments:
        if (
            attached
            and attached[-1].topics <= HEADING_TOPICS
            and attached[-1].topics
            and segment.has(*SCHEDULE_TOPICS)
        ):
            attached[-1].merge_segment(segment)
        else:
            attached.append(segment)
    return attached


def _merge_across(segments: list[Segment], max_gap: Gap) -> list[Segment]:
    merged: list[Segment] = []
    for segment in segments:
        if leg := _find_same_leg(merged[-2:], segment):
            leg.merge_segment(segment)
        elif merged and segment.tokens[0].gap_before <= max_gap and not _are_distinct(merged[-1], segment):
            merged[-1].merge_segment(segment)
        else:
            merged.append(segment)
    return merged


def _find_same_leg(legs: list[Segment], remark: Segment) -> Segment | None:
    """Return the leg that a later remark such as 去程1100 is about."""
    for leg, implied_name in zip(legs, ("outbound_leg" if len(legs) == 2 else None, None), strict=False):
        is_same_leg = remark.has("leg") and remark.slots["leg"] == leg.slots.get("leg", implied_name)
        if is_same_leg and not remark.topics & leg.topics & SCHEDULE_TOPICS:
            return leg
        is_same_direction = remark.has("direction") and remark.slots["direction"] == leg.slots.get(
            "direction"
        )
        if is_same_direction and not remark.has(*SCHEDULE_TOPICS, "flight", "place"):
            return leg
    return None


def _have_different_slot(first: Segment, second: Segment, slot: str) -> bool:
    return slot in first.slots and slot in second.slots and first.slots[slot] != second.slots[slot]


def _are_distinct(first: Segment, second: Segment) -> bool:
    common_topics = first.topics & second.topics
    if _is_separate_amendment(first, second):
        return True
    if not (first.has(*SCHEDULE_TOPICS) and second.has(*SCHEDULE_TOPICS)):
        return _have_different_slot(first, second, "flight") and "person" in common_topics
    if first.has("charter"):
        return _is_new_after_charter(first, second)
    is_return = second.slots.get("leg") == "return_leg" != first.slots.get("leg")
    # A connecting flight has neither a date nor a time of its own.
    is_other_flight = _have_different_slot(first, second, "flight") and (
        second.has("date") or first.has(*TIME_TOPICS)
    )
    if is_return or is_other_flight or _have_different_slot(first, second, "direction"):
        return True
    if _have_different_slot(first, second, "item") and first.has(*TIME_TOPICS) and second.has(*TIME_TOPICS):
        return True
    if _are_parts_of_one_form(first, second):
        return False
    if second.has("stop") and not second.has("place", "date"):
        return False
    has_own_line_or_date = second.tokens[0].gap_before >= Gap.LINE or second.has("date")
    are_whole_trips = all(_is_whole_trip(part) or _is_priced_item(part) for part in (first, second))
    if not has_own_line_or_date and not are_whole_trips:
        return False
    return _have_separate_schedules(first, second) and _has_route(first) and _has_route(second)


def _are_parts_of_one_form(first: Segment, second: Segment) -> bool:
    """Two forms repeat their labels."""
    has_labels = min(len(first.labels), len(second.labels)) >= MIN_FORM_LABEL_COUNT
    return has_labels and len(first.labels & second.labels) < MIN_FORM_LABEL_COUNT


def _is_separate_amendment(first: Segment, second: Segment) -> bool:
    if second.tokens[0].gap_before < Gap.LINE:
        return False
    if second.has("amendment"):
        return second.has("date", "person") if first.has("amendment") else first.has(*TIME_TOPICS)
    return first.has("amendment") and _have_different_slot(first, second, "date") and _has_route(second)


def _is_new_after_charter(charter: Segment, second: Segment) -> bool:
    """A charter's itinerary has several times and places, so another order needs more than those."""
    has_own_service = second.has("direction", "flight") or {"charter", "time", "place"} <= second.topics
    has_own_price = {"amount", "time", "place"} <= charter.topics & second.topics
    return charter.has(*TIME_TOPICS) and (has_own_service or has_own_price)


def _has_both_ends(segment: Segment) -> bool:
    return segment.place_count + segment.has("airport", "direction", "flight") >= 2


def _is_whole_trip(segment: Segment) -> bool:
    """Prose that gives a second time on the same day is usually still about one trip."""
    has_start = contains_token(segment.tokens[:MAX_RETURN_LEG_LENGTH], "from", "pickup")
    returns_to_start = (
        segment.has("goes_back") or (has_start and segment.has("same_place"))
    ) and not segment.has("airport")
    return segment.has("time") and (_has_both_ends(segment) or returns_to_start)


def _is_priced_item(segment: Segment) -> bool:
    """Match an item of a list on one line: 0350 永和 1000 / 0620 中和 900."""
    return {"time", "place", "amount"} <= segment.topics


def _have_separate_schedules(first: Segment, second: Segment) -> bool:
    common_topics = first.topics & second.topics
    if common_topics & TIME_TOPICS:
        return True
    first_day, second_day = first.slots.get("date"), second.slots.get("date")
    # A flight after midnight has its pick-up on the day before.
    if (
        isinstance(first_day, date)
        and isinstance(second_day, date)
        and abs((second_day - first_day).days) > 1
    ):
        return all(segment.has(*TIME_TOPICS, "flight", "direction") for segment in (first, second))
    has_flight = first.has("flight", "airport", "direction") or second.has("flight", "airport", "direction")
    is_other_day = _have_different_slot(first, second, "date") and not has_flight
    is_other_trip = is_other_day or all(_has_both_ends(segment) for segment in (first, second))
    return is_other_trip and first.has(*TIME_TOPICS) and second.has(*TIME_TOPICS)


def _has_route(segment: Segment) -> bool:
    detail_count = len(segment.topics & DETAIL_TOPICS)
    first = segment.tokens[0]
    is_list_item = first.gap_before >= Gap.LINE and first.kind is not Kind.LABEL and not first.label
    if segment.has("place"):
        return detail_count + segment.place_count > 1 or (is_list_item and first.is_a(Kind.TIME, Kind.DATE))
    is_scheduled = segment.has("date") and segment.has(*TIME_TOPICS)
    is_described = is_scheduled or (is_list_item and detail_count > 1)
    return segment.has("same_place", "goes_back") or (segment.has(*SERVICE_TOPICS) and is_described)
