"""Typed ranges of the normalized text."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from enum import IntEnum, StrEnum
from operator import attrgetter
from typing import Any

Tags = frozenset[str]
NO_TAGS: Tags = frozenset()


class Kind(StrEnum):
    LABEL = "LABEL"  # value: the range that the label describes
    KEYWORD = "KEYWORD"  # value: for a place name, the airport that it may stand for
    DATE = "DATE"  # value: WrittenDate
    TIME = "TIME"  # value: WrittenTime
    PERIOD = "PERIOD"  # value: a key of the `period` table
    DURATION = "DURATION"  # value: timedelta
    SHIFT = "SHIFT"  # value: the signed timedelta by which a time moves
    FLIGHT = "FLIGHT"  # value: flight number
    AIRPORT = "AIRPORT"  # value: gazetteer Place, or None for the bare word "airport"
    TERMINAL = "TERMINAL"  # value: terminal name
    PLACE = "PLACE"  # value: the airport that the name may stand for
    PHONE = "PHONE"  # value: E.164 number
    NAME = "NAME"
    PASSENGERS = "PASSENGERS"  # value: count
    LUGGAGE = "LUGGAGE"  # value: count
    CHILD_SEATS = "CHILD_SEATS"  # value: count
    VEHICLE = "VEHICLE"
    AMOUNT = "AMOUNT"  # value: Decimal
    SIGN = "SIGN"
    SOURCE = "SOURCE"  # value: SourceType or None
    ITEM = "ITEM"  # value: position in the message's list of orders, from 1
    REMARK = "REMARK"
    NUMBER = "NUMBER"  # value: Decimal
    TEXT = "TEXT"
    EDGE = "EDGE"


SCHEDULE_KINDS = (Kind.DATE, Kind.TIME, Kind.FLIGHT)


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
    """A trait, in the methods below, is a `Kind` or a tag."""

    kind: Kind
    start: int
    end: int
    value: Any = None
    # A keyword's or label's meanings, or what is known about a value.
    tags: Tags = NO_TAGS
    # What the value is for, such as "pickup" for a time. Set by the `roles` stage.
    role: str | None = None
    # True for a value that a later correction replaces.
    is_superseded: bool = False
    # `Message.link_tokens` and `Message.number_tokens` set the remaining attributes.
    text: str = ""
    # Tags of the label whose value this token is part of.
    label: Tags = NO_TAGS
    line_index: int = 0
    sentence_index: int = 0
    gap_before: Gap = Gap.PARAGRAPH
    gap_after: Gap = Gap.PARAGRAPH
    # The neighbors, or EDGE at the ends of the text.
    previous: "Token" = field(init=False, repr=False)
    next: "Token" = field(init=False, repr=False)

    @property
    def left(self) -> "Token":
        """The previous token, or EDGE if more than a space lies between."""
        return self.previous if self.gap_before <= Gap.SPACE else EDGE

    @property
    def right(self) -> "Token":
        return self.next if self.gap_after <= Gap.SPACE else EDGE

    @property
    def is_latin(self) -> bool:
        return self.text.isascii()

    def is_a(self, *traits: str) -> bool:
        return self.kind in traits or not self.tags.isdisjoint(traits)

    def has_label(self, *tags: str) -> bool:
        return not self.label.isdisjoint(tags)

    def add_tags(self, *tags: str) -> None:
        self.tags = self.tags.union(tags)

    def follows(self, *traits: str, max_gap: Gap = Gap.SPACE) -> bool:
        token = self.previous
        return self.gap_before <= max_gap and (token.kind in traits or not token.tags.isdisjoint(traits))

    def precedes(self, *traits: str, max_gap: Gap = Gap.SPACE) -> bool:
        token = self.next
        return self.gap_after <= max_gap and (token.kind in traits or not token.tags.isdisjoint(traits))

    def list_before(self, max_count: int, max_gap: Gap = Gap.SPACE) -> list["Token"]:
        """Return the preceding tokens, nearest first, up to the first gap above `max_gap`."""
        tokens: list[Token] = []
        token = self
        while token.gap_before <= max_gap and len(tokens) < max_count and token.previous is not EDGE:
            tokens.append(token := token.previous)
        return tokens

    def list_after(self, max_count: int, max_gap: Gap = Gap.SPACE) -> list["Token"]:
        tokens: list[Token] = []
        token = self
        while token.gap_after <= max_gap and len(tokens) < max_count and token.next is not EDGE:
            tokens.append(token := token.next)
        return tokens

    def list_around(self, max_count: int, max_gap: Gap = Gap.SPACE) -> list["Token"]:
        return self.list_before(max_count, max_gap) + self.list_after(max_count, max_gap)


# Stands for "no neighbor", so that `token.left.left.is_a(...)` needs no None checks.
EDGE = Token(Kind.EDGE, 0, 0)
EDGE.previous = EDGE.next = EDGE


get_start = attrgetter("start")
get_range = attrgetter("start", "end")


def build_token(kind: Kind, span: tuple[int, int], *tags: str, value: Any = None) -> Token:
    return Token(kind, span[0], span[1], value, frozenset(tags))


def select_tokens(tokens: Iterable[Token], *traits: str) -> list[Token]:
    """Return the tokens that have one of `traits` and that no correction replaces."""
    trait_set = frozenset(traits)
    selected = []
    for token in tokens:
        if (token.kind in trait_set or not trait_set.isdisjoint(token.tags)) and not token.is_superseded:
            selected.append(token)
    return selected


def contains_token(tokens: Iterable[Token], *traits: str) -> bool:
    for token in tokens:
        if (token.kind in traits or not token.tags.isdisjoint(traits)) and not token.is_superseded:
            return True
    return False


class TokenIndex:
    """Answers `select_tokens` without a scan, for tokens whose traits no longer change."""

    def __init__(self, tokens: list[Token]) -> None:
        self.tokens = tokens
        self._tokens_by_trait: dict[str, list[Token]] = defaultdict(list)
        for token in tokens:
            if not token.is_superseded:
                self._tokens_by_trait[token.kind].append(token)
                for tag in token.tags:
                    self._tokens_by_trait[tag].append(token)

    def has(self, *traits: str) -> bool:
        return not self._tokens_by_trait.keys().isdisjoint(traits)

    def select_tokens(self, *traits: str) -> list[Token]:
        selected: list[Token] = []
        for trait in traits:
            if tokens := self._tokens_by_trait.get(trait):
                selected = sorted({*selected, *tokens}, key=get_range) if selected else tokens.copy()
        return selected


def look_up_tag(tags: Tags, values_by_tag: Mapping[str, str]) -> str | None:
    """Return the value of the first key of `values_by_tag` that is in `tags`."""
    for tag in values_by_tag:
        if tag in tags:
            return values_by_tag[tag]
    return None


def group_tokens(tokens: Iterable[Token], min_gap: Gap) -> list[list[Token]]:
    """Split `tokens` at each gap of at least `min_gap`."""
    groups: list[list[Token]] = []
    for token in tokens:
        if token.gap_before >= min_gap or not groups:
            groups.append([token])
        else:
            groups[-1].append(token)
    return groups
