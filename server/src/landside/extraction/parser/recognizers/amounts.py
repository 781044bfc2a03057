"""Amounts of money that have a label or a currency, or are said in Chinese numerals."""

from decimal import Decimal

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_decimal, parse_integer
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value

FARE_LABELS = ("fare", "total", "payout")
SCALES = {"k": 1_000, "万": 10_000}

LABELED_PATTERN = compile_pattern(r"(?<![^\x00\n])(?P<number>{decimal})(?=[\"(]|$)")
SCALED_PATTERN = compile_pattern(
    r"(?=\d)(?<![\d.])(?P<number>\d\d?\.\d\d?)(?P<scale>[万k])(?![a-z]){currency_suffix}?"
)
SUFFIX = r" ?(?!{currency_namesake}){currency_suffix}"
CURRENCY_PATTERNS = (
    compile_pattern(r"{currency_prefix}(?:(?<=[a-z])[.:])? ?\$?(?P<number>{decimal}){currency_suffix}?"),
    # "one twenty dollars" is 120.
    compile_pattern(r"(?=\d)(?<!\d )(?<![\w:.,])(?P<number>[1-9] [1-9]\d) {currency_suffix}"),
    compile_pattern(rf"(?=\d)(?!0\d){{number_start}}(?P<number>{{decimal}})(?:{SUFFIX}|[$€]| €(?! ?\d))"),
)
# 1.200,50 and 1.200, but 85,50 only in euros: elsewhere the comma may separate two values.
DOT_GROUPED = r"[1-9]\d{0,2}(?:\.\d{3}){1,2}(?:,\d\d?)?(?![.,]?\d)"
COMMA_DECIMAL = r"\d{1,6},\d\d(?![.,:/]?\d)"
# 1 200,50 may also be a count and an amount, so it needs a cue before it.
SPACE_GROUPED = r"[1-9]\d? \d{3}(?:,\d\d)?(?![.,:/]?\d)"
EUROPEAN_PATTERNS = (
    compile_pattern(rf"{{currency_prefix}} ?(?=\d )(?P<number>{SPACE_GROUPED})(?! ?[a-z])"),
    compile_pattern(rf"(?:^|(?<=, )|{{price_word}} )(?P<number>{SPACE_GROUPED}) ?{{euro_word}}"),
    compile_pattern(rf"{{currency_prefix}} ?(?P<number>{DOT_GROUPED})"),
    compile_pattern(rf"(?=\d){{number_start}}(?P<number>{DOT_GROUPED}) ?(?:{{currency_suffix}}|€)"),
    compile_pattern(rf"{{euro_word}} ?(?P<number>{COMMA_DECIMAL})"),
    compile_pattern(rf"(?=\d){{number_start}}(?P<number>{COMMA_DECIMAL}) ?{{euro_word}}"),
)
LABELED_EUROPEAN_PATTERN = compile_pattern(
    rf"(?<![^\x00\n])(?P<number>{DOT_GROUPED}|{SPACE_GROUPED}|{COMMA_DECIMAL})"
    rf"(?: ?(?:{{currency_suffix}}|€)|$)"
)
CURRENCY_NAME_PATTERN = compile_pattern(r"{currency}")
HAN_NUMBER = r"(?:{han_small}|(?<!\d)\d)[百千万](?:{han_number}|\d(?!\d))?"
HAN_AMOUNT_PATTERN = compile_pattern(
    rf"{{digit_ahead}}(?P<number>{HAN_NUMBER})(?![里华豪丽怡禧货]){{currency_suffix}}?"
)


def recognize_european_amounts(message: Message) -> None:
    """Claim amounts such as 1.200,50 €, before their parts can be read as dates or times."""
    values = message.find_labeled_values(LABELED_EUROPEAN_PATTERN, *FARE_LABELS)
    message.claim_tokens([_read_european_amount(message, value) for _, value in values])
    message.claim_matches(_read_european_amount, *EUROPEAN_PATTERNS)


def recognize_labeled_amounts(message: Message) -> None:
    """Claim a number that is the whole value of a money label, before it can be read as a date or a time."""
    values = message.find_labeled_values(LABELED_PATTERN, *FARE_LABELS)
    message.claim_tokens(_read_amount(message, value) for _, value in values)


def recognize_amounts(message: Message) -> None:
    message.claim_matches(_read_scaled_amount, SCALED_PATTERN)
    message.claim_matches(_read_amount, *CURRENCY_PATTERNS)
    message.claim_matches(_read_han_amount, HAN_AMOUNT_PATTERN)


def _build_amount(message: Message, match: Match, value: Decimal) -> Token:
    currency, local_code = CURRENCY_NAME_PATTERN.search(match[0]), message.context.currency_code
    is_foreign = currency and local_code and get_term_value("currency", currency[0]) != local_code
    return build_token(Kind.AMOUNT, match.span(), *(["foreign_currency"] if is_foreign else []), value=value)


def _read_amount(message: Message, match: Match) -> Token:
    return _build_amount(message, match, parse_decimal(match["number"]))


def _read_european_amount(message: Message, match: Match) -> Token:
    number = match["number"].replace(".", "").replace(" ", "").replace(",", ".")
    return _build_amount(message, match, Decimal(number))


def _read_scaled_amount(message: Message, match: Match) -> Token:
    return _build_amount(message, match, parse_decimal(match["number"]) * SCALES[match["scale"]])


def _read_han_amount(message: Message, match: Match) -> Token | None:
    value = parse_integer(match["number"])
    return _build_amount(message, match, Decimal(value)) if value else None
