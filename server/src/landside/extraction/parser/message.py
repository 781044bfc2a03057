"""The working state that the recognizers share."""

import re
from collections.abc import Callable, Iterable, Iterator

from landside.extraction.parser.context import ParseContext
from landside.extraction.parser.normalization import NormalizedText
from landside.extraction.parser.tokens import NO_TAGS, Gap, Tags, Token
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index
from landside.geo.name_index import NameMatch

MASK = "\x00"
MAX_CUE_DISTANCE = 30

HAN_SPACE_PATTERN = compile_pattern(r"(?<={han}) (?={han})")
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
        # Kept apart from `tokens` because they may lie inside other tokens.
        self.sources: list[Token] = []
        self._labels = [NO_TAGS] * (len(self.text) + 1)

    def find_matches(self, pattern: re.Pattern[str]) -> Iterator[re.Match[str]]:
        return pattern.finditer(self.unclaimed)

    def find_terms(self, *file_names: str) -> Iterator[NameMatch[str]]:
        """Yield the unclaimed terms of the vocabulary files. A space separates Chinese terms."""
        searchable_text = HAN_SPACE_PATTERN.sub(MASK, self.unclaimed).replace("&", " ")
        return load_tag_index(*file_names).find_matches(searchable_text)

    def is_preceded_by(self, offset: int, pattern: re.Pattern[str]) -> bool:
        """`pattern` must end with `\\Z`."""
        return pattern.search(self.text, max(0, offset - MAX_CUE_DISTANCE), offset) is not None

    def mask_ranges(self, ranges: Iterable[tuple[int, int]]) -> None:
        parts = []
        offset = 0
        for start, end in sorted(ranges):
            if end > offset:
                parts += [self.unclaimed[offset:start], MASK * (end - max(start, offset))]
                offset = end
        if parts:
            self.unclaimed = "".join(parts) + self.unclaimed[offset:]

    def claim_tokens(self, tokens: Iterable[Token | None]) -> None:
        claimed_tokens = [token for token in tokens if token]
        self.tokens += claimed_tokens
        self.mask_ranges((token.start, token.end) for token in claimed_tokens)

    def claim_matches(
        self, pattern: re.Pattern[str], read_match: Callable[[re.Match[str]], Token | None]
    ) -> None:
        self.claim_tokens(map(read_match, self.find_matches(pattern)))

    def set_label(self, start: int, end: int, tags: Tags) -> None:
        self._labels[start:end] = [tags] * (end - start)

    def get_label(self, offset: int) -> Tags:
        return self._labels[offset]

    def has_label(self, offset: int, *tags: str) -> bool:
        return not self._labels[offset].isdisjoint(tags)

    def get_text_between(self, left: Token, right: Token) -> str:
        return self.text[left.end : right.start]

    def get_display_text(self, token: Token) -> str:
        return self.normalized.get_display_text(token.start, token.end)

    def link_tokens(self, tokens: Iterable[Token]) -> None:
        """Make `tokens` the message's tokens, and give each its text, label, line and neighbors."""
        self.tokens = sorted(tokens, key=lambda token: token.start)
        previous = None
        for token in self.tokens:
            token.text = self.text[token.start : token.end]
            token.label = self._labels[token.start]
            token.previous, token.next = previous, None
            if previous:
                previous.next = token
                token.gap_before = _classify_gap(self.unclaimed[previous.end : token.start])
                token.line_index = previous.line_index + self.text.count("\n", previous.start, token.start)
                token.sentence_index = previous.sentence_index + (token.gap_before >= Gap.SENTENCE)
            previous = token


def _classify_gap(separator: str) -> Gap:
    if separator in ("", " "):
        return Gap.SPACE if separator else Gap.NONE
    return next((gap for gap, pattern in GAP_PATTERNS if pattern.search(separator)), Gap.SPACE)
