"""Typed ranges of the normalized text."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from enum import Enum, IntEnum, auto
from typing import Any

Tags = frozenset[str]
NO_TAGS: Tags = frozenset()


class Kind(Enum):
    LABEL = auto()
    KEYWORD = auto()
    DATE = auto()  # value: WrittenDate
    TIME = auto()  # value: WrittenTime
    PERIOD = auto()  # value: a key of the `period` table
    DURATION = auto()  # value: timedelta
    FLIGHT = auto()  # value: flight number
    AIRPORT = auto()  # value: gazetteer Place, or None for the bare word "airport"
    TERMINAL = auto()  # value: terminal name
    PLACE = auto()  # value: gazetteer Place of the airport that the name may stand for
    PHONE = auto()  # value: E.164 number
    NAME = auto()
    PASSENGERS = auto()  # value: count
    LUGGAGE = auto()  # value: count
    CHILD_SEATS = auto()  # value: count
    VEHICLE = auto()
    AMOUNT = auto()  # value: Decimal
    SIGN = auto()
    SOURCE = auto()  # value: SourceType or None
    ITEM = auto()  # value: position in the message's list of orders
    REMARK = auto()
    NUMBER = auto()  # value: Decimal
    TEXT = auto()


class Gap(IntEnum):
    """The strongest separator between two tokens."""

    NONE = 0
    SPACE = 1
    CLAUSE = 2
    SENTENCE = 3
    LINE = 4
    PARAGRAPH = 5


@dataclass(slots=True, eq=False)
class Token:
    kind: Kind
    start: int
    end: int
    value: Any = None
    # A keyword's or label's meanings, or a value's traits.
    tags: Tags = NO_TAGS
    # What the value is for, such as "pickup" for a time. Set by the `roles` stage.
    role: str | None = None
    # True for a value that a later correction replaces.
    is_superseded: bool = False
    text: str = ""
    # Tags of the label whose value this token is part of.
    label: Tags = NO_TAGS
    line_index: int = 0
    sentence_index: int = 0
    gap_before: Gap = Gap.PARAGRAPH
    previous: "Token | None" = field(default=None, repr=False)
    next: "Token | None" = field(default=None, repr=False)

    @property
    def gap_after(self) -> Gap:
        return self.next.gap_before if self.next else Gap.PARAGRAPH

    def has_tag(self, *tags: str) -> bool:
        return not self.tags.isdisjoint(tags)

    def has_label(self, *tags: str) -> bool:
        return not self.label.isdisjoint(tags)

    def add_tags(self, *tags: str) -> None:
        self.tags = self.tags.union(tags)

    def get_previous(self, max_gap: Gap = Gap.SPACE) -> "Token | None":
        return self.previous if self.gap_before <= max_gap else None

    def get_next(self, max_gap: Gap = Gap.SPACE) -> "Token | None":
        return self.next if self.gap_after <= max_gap else None

    def walk_backward(self, max_count: int, max_gap: Gap = Gap.SPACE) -> Iterator["Token"]:
        token: Token | None = self
        for _ in range(max_count):
            if token and (token := token.get_previous(max_gap)):
                yield token

    def walk_forward(self, max_count: int, max_gap: Gap = Gap.SPACE) -> Iterator["Token"]:
        token: Token | None = self
        for _ in range(max_count):
            if token and (token := token.get_next(max_gap)):
                yield token

    def follows_tag(self, *tags: str, max_gap: Gap = Gap.SPACE) -> bool:
        previous = self.get_previous(max_gap)
        return previous is not None and previous.has_tag(*tags)

    def precedes_tag(self, *tags: str, max_gap: Gap = Gap.SPACE) -> bool:
        following = self.get_next(max_gap)
        return following is not None and following.has_tag(*tags)

    def follows_kind(self, *kinds: Kind, max_gap: Gap = Gap.SPACE) -> bool:
        previous = self.get_previous(max_gap)
        return previous is not None and previous.kind in kinds

    def precedes_kind(self, *kinds: Kind, max_gap: Gap = Gap.SPACE) -> bool:
        following = self.get_next(max_gap)
        return following is not None and following.kind in kinds


def select_kind(tokens: Iterable[Token], *kinds: Kind) -> list[Token]:
    """Return the tokens of `kinds` that no correction replaces."""
    return [token for token in tokens if token.kind in kinds and not token.is_superseded]


def contains_tag(tokens: Iterable[Token], *tags: str) -> bool:
    return any(not token.tags.isdisjoint(tags) for token in tokens)


def group_tokens(tokens: Iterable[Token], min_gap: Gap) -> list[list[Token]]:
    """Split `tokens` at each gap of at least `min_gap`."""
    groups: list[list[Token]] = []
    for token in tokens:
        if not groups or token.gap_before >= min_gap:
            groups.append([])
        groups[-1].append(token)
    return groups
