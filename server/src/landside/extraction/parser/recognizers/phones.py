"""Phone numbers, validated by libphonenumber."""

from collections.abc import Iterator

import phonenumbers

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import read_digits
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

MIN_DIGIT_COUNT = 8
MAX_DIGIT_COUNT = 15
# Validation is the parser's slowest step. The bound leaves room for three numbers in each of 100 orders.
MAX_RUN_COUNT = 300
# Countries whose national numbers are written without a trunk prefix although they have one.
OPTIONAL_TRUNK_REGIONS = frozenset({"US", "CA", "CN"})

RUN_PATTERN = compile_pattern(
    r"(?=[+p(\d{han_digits}])(?:\+ ?|plus |\(\+?)?(?<![a-z\d])(?:(?:\d|{han_digit})[ ().-]{0,3}){8,30}"
)
GROUP_PATTERN = compile_pattern(r"\d+|{han_digit}")
CUE_PATTERN = compile_pattern(r"{phone_word}(?:是| is)?[ .:]{0,2}\Z")
TIME_RANGE_PATTERN = compile_pattern(r"[0-2]\d[0-5][05][ -]{1,3}\d{3}0")
MAINLAND_MOBILE_PATTERN = compile_pattern(r"1[3-9]\d{9}")


def recognize_phones(message: Message) -> None:
    runs = message.find_matches(RUN_PATTERN)[:MAX_RUN_COUNT]
    message.claim_tokens(_read_run(message, run) for run in runs)


def _read_run(message: Message, run: Match) -> Token | None:
    """Return the first, longest valid number in a run of digit groups, which may include other numbers."""
    is_cued = (
        message.has_label(run.start(), "phone", "contact")
        or message.search_before(run.start(), CUE_PATTERN) is not None
    )
    if not is_cued and TIME_RANGE_PATTERN.fullmatch(run[0].strip(" (.-")):
        return None
    groups = list(GROUP_PATTERN.finditer(message.unclaimed, run.start(), run.end()))
    for first, last in _list_group_ranges(groups):
        digits = read_digits(message.unclaimed[first.start() : last.end()])
        has_plus = first is groups[0] and run[0].lstrip("(").startswith(("+", "plus"))
        has_code_group = len(first[0]) in (2, 3) and first[0].isdecimal()
        if number := _parse_number(message, digits, has_plus, is_cued or has_code_group):
            return Token(Kind.PHONE, run.start() if first is groups[0] else first.start(), last.end(), number)
    return None


def _list_group_ranges(groups: list[Match]) -> Iterator[tuple[Match, Match]]:
    # A number that is said digit by digit may follow several other digits, and starts with its zero.
    zero_indexes = (index for index, group in enumerate(groups) if read_digits(group[0][0]) == "0")
    for start_index in sorted({0, 1, 2, next(zero_indexes, 0)} & set(range(len(groups)))):
        first = groups[start_index]
        digit_count = sum(len(group[0]) for group in groups[start_index:])
        for last in reversed(groups[start_index:]):
            if MIN_DIGIT_COUNT <= digit_count <= MAX_DIGIT_COUNT:
                yield first, last
            digit_count -= len(last[0])


def _parse_number(message: Message, digits: str, has_plus: bool, may_omit_plus: bool) -> str | None:
    if has_plus:
        return _format_number(f"+{digits}", None)
    region = message.context.country_code
    if MAINLAND_MOBILE_PATTERN.fullmatch(digits) and message.context.is_chinese:
        return _format_number(digits, "CN")
    trunk_prefix = phonenumbers.ndd_prefix_for_region(region or "", True) or ""
    is_national = digits.startswith(trunk_prefix) or region in OPTIONAL_TRUNK_REGIONS
    if is_national and (number := _format_number(digits, region)):
        return number
    own_code = str(phonenumbers.country_code_for_region(region or ""))
    is_international = len(digits) >= 10 and (may_omit_plus or digits.startswith((own_code, "00")))
    return _format_number(f"+{digits.removeprefix('00')}", None) if is_international else None


def _format_number(text: str, region: str | None) -> str | None:
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    is_valid = phonenumbers.is_valid_number(number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164) if is_valid else None
