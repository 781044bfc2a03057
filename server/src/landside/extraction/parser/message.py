"""The working state that the recognizers share."""

import re
from bisect import bisect_left
from collections.abc import Callable, Iterable, Iterator
from functools import lru_cache
from itertools import pairwise

from landside.extraction.parser.context import ParseContext
from landside.extraction.parser.normalization import NormalizedText
from landside.extraction.parser.tokens import EDGE, NO_TAGS, Gap, Tags, Token, get_range, get_start
from landside.extraction.parser.vocabulary import PREFILTER, compile_pattern, load_tag_index
from landside.geo.gazetteer import AirportMention
from landside.geo.name_index import NameMatch

Match = re.Match[str]
Range = tuple[int, int]

MASK = "\x00"
MAX_CUE_DISTANCE = 30

HAN_SPACE_PATTERN = compile_pattern(r" (?<={han} )(?={han})")
GAP_PATTERNS = (
    (Gap.PARAGRAPH, re.compile(r"\n[^\w\x00\n]*\n")),
    (Gap.LINE, re.compile(r"\n")),
    (Gap.SENTENCE, re.compile(r"[。!?;]|\.(?: |$)")),
    (Gap.CLAUSE, re.compile(r"[^ .'&*#@:\"]")),
)


class Message:
    """A text in which recognizers claim ranges in turn. A claimed range is hidden from later recognizers."""

    def __init__(self, normalized: NormalizedText, context: ParseContext) -> None:
        self.normalized = normalized
        self.context = context
        self.text = normalized.text
        # `text` with MASK in place of each claimed character.
        self.unclaimed = normalized.text
        self.tokens: list[Token] = []
        self.labels: list[Token] = []
        # Kept apart from `tokens` because a source may lie inside another token.
        self.sources: list[Token] = []
        # Names such as 松山, which stand for an airport only in some contexts.
        self.possible_airports: list[AirportMention] = []
        self._label_tags = [NO_TAGS] * (len(self.text) + 1)
        # The `pattern` attributes of the patterns that cannot match the text.
        self._excluded_patterns = PREFILTER.find_excluded_patterns(self.text)

    def find_matches(self, pattern: re.Pattern[str]) -> list[Match]:
        return [] if pattern.pattern in self._excluded_patterns else list(pattern.finditer(self.unclaimed))

    def find_matches_in_text(self, pattern: re.Pattern[str]) -> list[Match]:
        """Like `find_matches`, but in claimed ranges too."""
        return [] if pattern.pattern in self._excluded_patterns else list(pattern.finditer(self.text))

    def find_terms(self, *file_names: str) -> list[NameMatch[str]]:
        """Return the unclaimed terms of the vocabulary files. A space separates Chinese terms."""
        searchable_text = HAN_SPACE_PATTERN.sub(MASK, self.unclaimed).replace("&", " ")
        return load_tag_index(*file_names).find_matches(searchable_text)

    def find_labeled_values(self, pattern: re.Pattern[str], *tags: str) -> Iterator[tuple[Token, Match]]:
        """Yield each label that has one of `tags`, with the first match of `pattern` in its value."""
        for label in self.labels:
            if not label.tags.isdisjoint(tags) and (match := pattern.search(self.unclaimed, *label.value)):
                yield label, match

    def search_before(self, offset: int, pattern: re.Pattern[str]) -> Match | None:
        """Match `pattern`, which must end with `\\Z`, against the text before `offset`, claimed or not."""
        if pattern.pattern in self._excluded_patterns:
            return None
        return pattern.search(self.text, max(0, offset - MAX_CUE_DISTANCE), offset)

    def is_unclaimed(self, start: int, end: int) -> bool:
        return MASK not in self.unclaimed[start:end]

    def mask_ranges(self, ranges: Iterable[Range]) -> None:
        parts: list[str] = []
        offset = 0
        for start, end in sorted(ranges):
            if end > offset:
                parts.append(self.unclaimed[offset:start].ljust(end - offset, MASK))
                offset = end
        if parts:
            self.unclaimed = "".join(parts) + self.unclaimed[offset:]

    def claim_tokens(self, tokens: Iterable[Token | None]) -> None:
        if claimed_tokens := list(filter(None, tokens)):
            self.tokens += claimed_tokens
            self.mask_ranges(map(get_range, claimed_tokens))

    def claim_matches(
        self, read_match: Callable[["Message", Match], Token | None], *patterns: re.Pattern[str]
    ) -> None:
        """Claim the tokens that `read_match` makes of each pattern's matches, one pattern after the other."""
        for pattern in patterns:
            if matches := self.find_matches(pattern):
                self.claim_tokens([read_match(self, match) for match in matches])

    def set_label(self, value_range: Range, tags: Tags) -> None:
        start, end = value_range
        self._label_tags[start:end] = [tags] * (end - start)

    def get_label(self, offset: int) -> Tags:
        return self._label_tags[offset]

    def has_label(self, offset: int, *tags: str) -> bool:
        return not self._label_tags[offset].isdisjoint(tags)

    def get_display_text(self, token: Token) -> str:
        return self.normalized.get_display_text(token.start, token.end)

    def link_tokens(self, tokens: Iterable[Token]) -> None:
        """Make `tokens` the message's tokens, and give each its text, label and neighbors."""
        self.tokens = sorted(tokens, key=get_range)
        self._link_range(0, len(self.tokens))

    def replace_tokens(self, replacements: list[Token]) -> None:
        """Put each of `replacements`, which are in order, in place of the tokens that start in its range."""
        index = 0
        for replacement in replacements:
            index = bisect_left(self.tokens, replacement.start, index, key=get_start)
            end_index = bisect_left(self.tokens, replacement.end, index, key=get_start)
            self.tokens[index:end_index] = [replacement]
            self._link_range(index, index + 2)
            index += 1

    def number_tokens(self) -> None:
        """Give each token the indexes of its line and sentence."""
        min_sentence_gap = Gap.SENTENCE
        for previous, token in pairwise(self.tokens):
            token.line_index = previous.line_index + self.text.count("\n", previous.start, token.start)
            token.sentence_index = previous.sentence_index + (token.gap_before >= min_sentence_gap)

    def _link_range(self, start_index: int, end_index: int) -> None:
        previous = self.tokens[start_index - 1] if start_index else EDGE
        for token in self.tokens[start_index:end_index]:
            token.text = self.text[token.start : token.end]
            token.label = self._label_tags[token.start]
            token.previous = previous
            if previous is not EDGE:
                previous.next = token
                previous.gap_after = token.gap_before = _classify_gap(
                    self.unclaimed[previous.end : token.start]
                )
            previous = token
        if self.tokens:
            self.tokens[-1].next = EDGE


@lru_cache(maxsize=1024)
def _classify_gap(separator: str) -> Gap:
    if not separator:
        return Gap.NONE
    return next((gap for gap, pattern in GAP_PATTERNS if pattern.search(separator)), Gap.SPACE)
