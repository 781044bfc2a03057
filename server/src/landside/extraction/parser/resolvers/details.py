"""Vehicle, sign, source, special needs and notes."""

from itertools import takewhile

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, select_kind

MAX_CLAUSE_TOKEN_COUNT = 8
MAX_TEXT_LENGTH = 1000
MAX_VALUE_LENGTH = 80
NOTED_AMOUNT_ROLES = ("bundle", "surcharge", "balance")

Range = tuple[int, int]


def resolve_details(message: Message, order: Order) -> Readings:
    readings: Readings = {}
    vehicles = sorted(order.find_tokens(Kind.VEHICLE), key=lambda token: not token.has_label("vehicle"))
    for field_name, tokens in (
        ("vehicle_type", vehicles),
        ("sign_text", select_kind(order.tokens, Kind.SIGN)),
        ("source_name", message.sources),
    ):
        if tokens:
            readings[field_name] = Reading(message.get_display_text(tokens[0])[:MAX_VALUE_LENGTH], tokens[0])
    if message.sources and message.sources[0].value:
        readings["source_type"] = Reading(message.sources[0].value, message.sources[0])
    needs = [
        _find_clause(token)
        for token in order.tokens
        if token.has_tag("need") and not token.has_label("ignore")
    ]
    for field_name, ranges in (("special_needs", needs), ("notes", _list_note_ranges(order))):
        if reading := _join_ranges(message, ranges):
            readings[field_name] = reading
    return readings


def _find_clause(token: Token) -> Range:
    """Return the words around `token`, up to punctuation or the value of another field."""
    max_gap = Gap.SPACE if token.text.isascii() else Gap.NONE

    def is_word(other: Token) -> bool:
        return other.kind in (Kind.KEYWORD, Kind.NUMBER) or (other.kind is Kind.PLACE and not other.tags)

    before = list(takewhile(is_word, token.walk_backward(MAX_CLAUSE_TOKEN_COUNT, max_gap)))
    after = list(takewhile(is_word, token.walk_forward(MAX_CLAUSE_TOKEN_COUNT, max_gap)))
    return (before or [token])[-1].start, (after or [token])[-1].end


def _list_note_ranges(order: Order) -> list[Range]:
    ranges = []
    for token in order.tokens:
        if (
            token.kind is Kind.LABEL
            and token.has_tag("notes")
            and token.next
            and token.next.line_index == token.line_index
        ):
            ranges.append(token.value)
        elif (token.kind is Kind.LABEL and token.has_tag("reference")) or (
            token.kind is Kind.REMARK and any(map(str.isdecimal, token.text))
        ):
            ranges.append((token.start, token.end))
        elif token.kind is Kind.AMOUNT and token.role in NOTED_AMOUNT_ROLES:
            cue = token.get_previous()
            ranges.append(
                (cue.start if cue and cue.kind is Kind.KEYWORD else token.start, _find_clause(token)[1])
            )
    return ranges


def _join_ranges(message: Message, ranges: list[Range]) -> Reading[str] | None:
    merged: list[Range] = []
    for start, end in sorted(ranges):
        if merged and start <= merged[-1][1]:
            merged[-1] = merged[-1][0], max(end, merged[-1][1])
        elif start < end:
            merged.append((start, end))
    texts = dict.fromkeys(message.normalized.get_display_text(*span).strip(' "') for span in merged)
    text = "\n".join(filter(None, texts))[:MAX_TEXT_LENGTH]
    return Reading(text, Token(Kind.REMARK, *merged[0])) if text else None
