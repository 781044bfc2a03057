"""Amounts of money that have a currency or are said in Chinese numerals."""

import re
from decimal import Decimal

from landside.extraction.parser.message import Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

DECIMAL = r"(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,7})(?:\.\d\d?)?(?!\d)"
HAN_AMOUNT = r"(?:[一二两三四五六七八九十]{1,2}|\d)[百千万](?:[零一二两三四五六七八九十百千]{1,6}|\d(?!\d))?"
SCALES: dict[str | None, int] = {"k": 1_000, "万": 10_000}
LABELED_AMOUNT_PATTERN = compile_pattern(rf"\s?({DECIMAL})(?=[\"(]|$)")
AMOUNT_PATTERNS = (
    compile_pattern(
        r"(?:{currency_prefix} ?)?(?<![\w.])(?P<decimal>\d\d?\.\d\d?)(?P<scale>[万k])(?![a-z])(?:{currency_suffix})?"
    ),
    compile_pattern(rf"{{currency_prefix}} ?\$?(?P<decimal>{DECIMAL})(?:{{currency_suffix}})?"),
    # "one twenty dollars" is 120.
    compile_pattern(r"(?<!\d )(?<![\w:.,])(?P<spoken>[1-9] [1-9]\d) {currency_suffix}"),
    compile_pattern(rf"{{number_start}}(?P<decimal>{DECIMAL})(?: ?{{currency_suffix}}|[$€])"),
    compile_pattern(rf"(?<!\d)(?P<han>{HAN_AMOUNT})(?![里华豪丽怡禧货])(?:{{currency_suffix}})?"),
)


def recognize_labeled_amounts(message: Message) -> None:
    """Claim the number that directly follows a money label, before it can be read as a date or a time."""
    labels = [
        token
        for token in message.tokens
        if token.kind is Kind.LABEL and token.has_tag("fare", "total", "payout")
    ]
    matches = (LABELED_AMOUNT_PATTERN.match(message.unclaimed, *label.value) for label in labels)
    message.claim_tokens(
        Token(Kind.AMOUNT, *match.span(1), Decimal(match[1].replace(",", ""))) for match in matches if match
    )


def recognize_amounts(message: Message) -> None:
    for pattern in AMOUNT_PATTERNS:
        message.claim_matches(pattern, _read_amount)


def _read_amount(match: re.Match[str]) -> Token | None:
    groups = match.groupdict()
    if han_amount := groups.get("han"):
        value = parse_integer(han_amount)
        return Token(Kind.AMOUNT, *match.span(), Decimal(value)) if value else None
    digits = re.sub("[, ]", "", groups.get("decimal") or groups["spoken"])
    return Token(Kind.AMOUNT, *match.span(), Decimal(digits) * SCALES.get(groups.get("scale"), 1))
