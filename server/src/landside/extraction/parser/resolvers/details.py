"""Vehicle, sign, source, special needs and notes."""

from collections.abc import Iterator
from itertools import takewhile

from landside.extraction.parser.message import Message, Range
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token

MAX_CLAUSE_TOKEN_COUNT = 8
MAX_TEXT_LENGTH = 1000
MAX_VALUE_LENGTH = 80
NOTED_AMOUNT_ROLES = ("bundle", "surcharge", "balance")


def resolve_details(message: Message, order: Order) -> Readings:
    candidates = {
        "vehicle_type": sorted(
            order.find_tokens(Kind.VEHICLE), key=lambda token: not token.has_label("vehicle")
        ),
        "sign_text": order.select_tokens(Kind.SIGN),
        "source_name": message.sources,
    }
    readings: Readings = {
        name: Reading(message.get_display_text(tokens[0])[:MAX_VALUE_LENGTH], tokens[0])
        for name, tokens in candidates.items()
        if tokens
    }
    if message.sources and message.sources[0].value:
        readings["source_type"] = Reading(message.sources[0].value, message.sources[0])
    ranges = {"special_needs": map(_find_clause, order.select_tokens("need")), "notes": _find_notes(order)}
    texts = {name: _join_ranges(message, sorted(field_ranges)) for name, field_ranges in ranges.items()}
    return readings | {name: text for name, text in texts.items() if text}


def _is_plain_word(token: Token) -> bool:
    if token.is_a("commission") and token.precedes(Kind.AMOUNT):
        return False
    return token.is_a(Kind.KEYWORD, Kind.NUMBER) or (token.kind is Kind.PLACE and not token.tags)


def _find_clause(token: Token) -> Range:
    """Return the words around `token`, up to punctuation or the value of another field."""
    max_gap = Gap.SPACE if token.is_latin else Gap.NONE
    before = [token, *takewhile(_is_plain_word, token.list_before(MAX_CLAUSE_TOKEN_COUNT, max_gap))]
    after = [token, *takewhile(_is_plain_word, token.list_after(MAX_CLAUSE_TOKEN_COUNT, max_gap))]
    return before[-1].start, after[-1].end


def _find_notes(order: Order) -> Iterator[Range]:
    for label in order.select_tokens("notes"):
        if label.next.line_index == label.line_index or label.next.has_label("notes"):
            yield label.value
    for remark in order.select_tokens(Kind.REMARK, "reference"):
        if remark.is_a("unusable_date") or any(map(str.isdecimal, remark.text)):
            yield remark.start, remark.end
    # Without a time, the shift is the order's `time_shift`.
    if order.has(Kind.TIME):
        yield from ((shift.start, shift.end) for shift in order.select_tokens(Kind.SHIFT))
    for amount in order.select_tokens(Kind.AMOUNT):
        if amount.role in NOTED_AMOUNT_ROLES:
            first = amount.left if amount.follows(Kind.KEYWORD, Kind.LABEL) else amount
            yield first.start, _find_clause(amount)[1]


def _join_ranges(message: Message, ranges: list[Range]) -> Reading[str] | None:
    if not ranges:
        return None
    merged: list[Range] = []
    for start, end in ranges:
        if merged and start <= merged[-1][1]:
            merged[-1] = merged[-1][0], max(end, merged[-1][1])
        elif start < end:
            merged.append((start, end))
    lines = dict.fromkeys(message.normalized.get_display_text(*span).strip(' "*') for span in merged)
    text = "\n".join(filter(None, lines))[:MAX_TEXT_LENGTH]
    return Reading(text, Token(Kind.REMARK, *merged[0])) if text else None
