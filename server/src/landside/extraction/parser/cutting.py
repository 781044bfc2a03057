"""Stage 6a: cuts the tokens wherever a value contradicts an earlier one, such as a second pick-up time."""

from collections.abc import Hashable, Iterator
from functools import cached_property

from landside.extraction.parser.facts import Fact, Facts
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token, group_tokens

TIME_SLOTS = ("time", "flight_time")
HEADING_TOPICS = frozenset({"date", "direction", "leg", "charter"})
MAX_HEADING_LINE_COUNT = 12
# A date and a time may precede the word that marks their leg: 下午4:00原車回.
MAX_LEG_PREFIX_LENGTH = 2
ITEM_MARKER_BONUS = 1.5


def cut_tokens(tokens: list[Token], facts: Facts) -> Iterator[list[Token]]:
    cutter = _Cutter(tokens, facts)
    start = 0
    for boundary in cutter.find_boundaries():
        yield tokens[start:boundary]
        start = boundary
    yield tokens[start:]


class _Cutter:
    def __init__(self, tokens: list[Token], facts: Facts) -> None:
        self._tokens = tokens
        self._facts = facts
        self._lines_with_place = {token.line_index for token, fact in facts.items() if fact.topic == "place"}
        # The index of the token that last filled each slot of the current segment.
        self._slot_indexes: dict[str, int] = {}
        # The offset of the latest paragraph or list item.
        self._block_start = 0

    def find_boundaries(self) -> Iterator[int]:
        for index, token in enumerate(self._tokens):
            if token.gap_before >= Gap.LINE and (
                token.gap_before is Gap.PARAGRAPH or token.is_a("list_marker")
            ):
                self._block_start = token.start
            fact = self._facts.get(token)
            if fact is None or fact.value is None:
                continue
            conflict_index = self._find_conflict(index, fact)
            if conflict_index is not None:
                yield (boundary := self._choose_boundary(conflict_index, index))
                self._slot_indexes = {
                    slot: slot_index
                    for slot, slot_index in self._slot_indexes.items()
                    if slot_index >= boundary
                }
            self._slot_indexes[fact.topic] = index

    def _find_conflict(self, index: int, fact: Fact) -> int | None:
        """Return the index of the earlier token that cannot be in one order with `fact`."""
        token = self._tokens[index]
        for slot, earlier_index in self._slot_indexes.items():
            earlier = self._tokens[earlier_index]
            if slot == fact.topic and (self._facts[earlier] != fact or _repeats_label(earlier, token)):
                return earlier_index
            if slot in TIME_SLOTS and fact.topic in TIME_SLOTS and self._are_list_items(earlier, token):
                return earlier_index
        if fact.topic == "amendment":
            return self._find_time_on_earlier_line(token)
        first_index = min(self._slot_indexes.values(), default=index)
        starts_return_leg = fact.value == "return_leg" and "leg" not in self._slot_indexes
        return first_index if starts_return_leg and index - first_index > MAX_LEG_PREFIX_LENGTH else None

    def _find_time_on_earlier_line(self, token: Token) -> int | None:
        indexes = (self._slot_indexes.get(slot) for slot in TIME_SLOTS)
        return next(
            (
                index
                for index in indexes
                if index is not None and self._tokens[index].line_index < token.line_index
            ),
            None,
        )

    def _are_list_items(self, earlier: Token, token: Token) -> bool:
        lines = {earlier.line_index, token.line_index}
        is_new_block = self._block_start > earlier.start
        return len(lines) == 2 and (is_new_block or (lines <= self._lines_with_place and not token.label))

    def _choose_boundary(self, conflict_index: int, index: int) -> int:
        """Return the index at which the order of the token at `index` starts."""
        strengths = {
            candidate: _measure_break(self._tokens[candidate])
            for candidate in range(index, conflict_index, -1)
        }
        strengths[index] = max(strengths[index], Gap.SPACE)
        boundary = max(strengths, key=strengths.__getitem__)
        if self._tokens[boundary].gap_before < Gap.LINE:
            return boundary
        return self._include_heading(
            boundary, group_tokens(self._tokens[conflict_index:boundary], Gap.LINE)[1:]
        )

    def _include_heading(self, boundary: int, earlier_lines: list[list[Token]]) -> int:
        """Move `boundary` up over the lines that head the new order rather than end the previous one."""
        line_start = boundary
        is_heading = True
        for line in reversed(earlier_lines[-MAX_HEADING_LINE_COUNT:]):
            if contains_token(line, Kind.TIME, Kind.FLIGHT):
                break
            topics = self._list_topics(line)
            is_at_blank_line = self._tokens[boundary].gap_before is Gap.PARAGRAPH
            is_heading = is_heading and topics <= (
                HEADING_TOPICS if is_at_blank_line else self._leading_topics
            )
            starts_block = line[0].gap_before is Gap.PARAGRAPH or line[0].is_a("return_leg")
            line_start -= len(line)
            if (is_heading and topics) or (starts_block and not is_at_blank_line):
                boundary = line_start
        return boundary

    def _list_topics(self, line: list[Token]) -> set[Hashable]:
        if line[0].kind is Kind.LABEL:
            return {line[0].tags}
        return {self._facts[token].topic for token in line if token in self._facts}

    @cached_property
    def _leading_topics(self) -> set[Hashable]:
        """What the lines before the first time hold. Later orders tend to begin in the same way."""
        topics: set[Hashable] = set(HEADING_TOPICS)
        for line in group_tokens(self._tokens, Gap.LINE):
            if contains_token(line, Kind.TIME, Kind.FLIGHT):
                break
            topics |= self._list_topics(line)
        return topics


def _repeats_label(earlier: Token, token: Token) -> bool:
    return bool(token.label) and token.label == earlier.label and token.line_index != earlier.line_index


def _measure_break(token: Token) -> float:
    starts_item = token.is_a("list_marker", "outbound_leg", "return_leg")
    return min(token.gap_before + ITEM_MARKER_BONUS * starts_item, Gap.LINE)
