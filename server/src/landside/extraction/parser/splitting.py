"""Stage 6: divides the tokens into orders, and gives each order the headings and closing lines it shares."""

from collections.abc import Sequence
from datetime import date
from itertools import takewhile

from landside.extraction.parser.cutting import cut_tokens
from landside.extraction.parser.facts import collect_facts
from landside.extraction.parser.merging import build_segment, merge_segments
from landside.extraction.parser.tokens import Gap, Kind, Token, TokenIndex, contains_token, group_tokens

MAX_ORDER_COUNT = 100
MAX_SHARED_HEADING_COUNT = 6
# Every order searches the shared text, so its length is bounded.
MAX_SHARED_TOKEN_COUNT = 120


class TooManyOrdersError(ValueError):
    """The text holds more than `MAX_ORDER_COUNT` orders."""


class Order(TokenIndex):
    """`has` and `select_tokens` look at the order's own tokens, and `find_tokens` at the shared ones too."""

    def __init__(self, tokens: list[Token], shared_layers: Sequence[TokenIndex] = ()) -> None:
        """`shared_layers` are the headings and closing lines of a message with several orders."""
        super().__init__(tokens)
        self.shared_layers = shared_layers
        self.is_only_order = not shared_layers
        # Where to look for a value, in order of precedence.
        self.layers: list[TokenIndex] = [self]
        if shared_layers:
            heading, body = _split_heading(tokens)
            self.layers = [TokenIndex(body) if heading else self, TokenIndex(heading), *shared_layers]

    def find_tokens(self, *traits: str) -> list[Token]:
        """Return the tokens that have one of `traits`, from the first layer that has any."""
        for layer in self.layers:
            if tokens := layer.select_tokens(*traits):
                return tokens
        return []

    def find_token(self, *traits: str) -> Token | None:
        return next(iter(self.find_tokens(*traits)), None)


def split_orders(tokens: list[Token], today: date) -> list[Order]:
    facts = collect_facts(tokens, today)
    parts = list(cut_tokens(tokens, facts))
    if len(parts) == 1:
        return [Order(tokens)]
    segments = merge_segments([build_segment(part, facts) for part in parts])
    if len(segments) > MAX_ORDER_COUNT:
        raise TooManyOrdersError(f"The text holds {len(segments)} orders; the limit is {MAX_ORDER_COUNT}.")
    if len(segments) == 1:
        return [Order(tokens)]
    return _share_context([sorted(segment.tokens, key=lambda token: token.start) for segment in segments])


def _lacks_schedule(tokens: list[Token]) -> bool:
    return not contains_token(tokens, Kind.TIME, Kind.FLIGHT)


def _split_heading(tokens: list[Token]) -> tuple[list[Token], list[Token]]:
    """Split before the first sentence with a time or a flight or, in an order without those, a date."""
    kinds = (Kind.DATE,) if _lacks_schedule(tokens) else (Kind.TIME, Kind.FLIGHT)
    heading = takewhile(
        lambda sentence: not contains_token(sentence, *kinds), group_tokens(tokens, Gap.SENTENCE)
    )
    length = sum(map(len, heading)) % len(tokens)
    return tokens[:length], tokens[length:]


def _find_closing_lines(first_body: list[Token], last_body: list[Token]) -> list[Token]:
    """Return the end of the last order that applies to all orders, as the first has no such part."""
    if _lacks_schedule(last_body):
        return []
    sentences = list(takewhile(_lacks_schedule, reversed(group_tokens(last_body, Gap.SENTENCE))))
    closing = [token for sentence in reversed(sentences) for token in sentence]
    if closing and not _lacks_schedule(group_tokens(first_body, Gap.SENTENCE)[-1]):
        return closing
    tail = list(takewhile(lambda token: not token.is_a(Kind.TIME, Kind.FLIGHT), reversed(last_body)))[::-1]
    for index, token in enumerate(tail):
        if token.is_a("all") or (token.gap_before is Gap.PARAGRAPH and token not in closing[:1]):
            return tail[index:]
    return []


def _share_context(segments: list[list[Token]]) -> list[Order]:
    headings, bodies = zip(*map(_split_heading, segments), strict=True)
    message_layers = [
        _index_shared_tokens(headings[0]),
        _index_shared_tokens(_find_closing_lines(bodies[0], bodies[-1])),
    ]
    orders = []
    section_headings: list[TokenIndex] = []
    for tokens, heading in zip(segments, headings, strict=True):
        orders.append(Order(tokens, section_headings + message_layers))
        if heading and not contains_token(heading, Kind.NAME, Kind.PHONE):
            section_headings = [_index_shared_tokens(heading), *section_headings][:MAX_SHARED_HEADING_COUNT]
    return orders


def _index_shared_tokens(tokens: list[Token]) -> TokenIndex:
    return TokenIndex(tokens[-MAX_SHARED_TOKEN_COUNT:])
