"""Flight numbers, written with the airline's code or name."""

import re
from functools import partial

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import Message
from landside.extraction.parser.numerals import parse_integer, read_digits
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value, list_table_keys, load_terms

# Speech gives a number as digits (一九五, "8 5 4") or as pairs ("14 22").
DIGITS = r"(?P<digits>\d\d?(?: \d\d?){1,3}(?!:?\d)|\d{1,4}(?!:?\d)|[一二三四五六七八九]百{han_number}|{han_digit}{1,4})"
CODE_PATTERN = compile_pattern(
    rf"(?<![a-z\d])(?P<code>[a-z]{{2}}|[a-z]\d|\d[a-z])(?P<gap>[ -]?){DIGITS}(?![a-z][a-z\d])"
)
SPELLED_CODE_PATTERN = compile_pattern(
    rf"(?<![a-z\d'])(?P<code>[a-z]\.? [a-z]\.?|\d [a-z])(?P<gap> ){DIGITS}"
)
NAME_PATTERN = compile_pattern(
    rf"(?P<name>{{airline}})(?: airlines?| airways|航空)?(?:的| )?(?:{{flight_word}} ?#?)?{DIGITS}"
)
AIRLINE_PATTERN = compile_pattern(
    r"{airline}(?:(?: airlines?| air lines| airways|航空)|(?=[ 的]?\x00|[ ,]*$))|(?:(?<=flying )|(?<=[搭坐])){airline}"
)
CUE_PATTERN = compile_pattern(r"(?:{flight_word}|{airline}|\bon)(?:是| is)?[ #:]{0,2}\Z")
AIRLINE_CODES = load_terms("airline_code") | {code.lower() for code in list_table_keys("airline")}
BARE_NUMBER_PATTERN = compile_pattern(rf"(?<![a-z\d]){DIGITS}")
NUMBER_CUE_PATTERN = compile_pattern(r"(?:航班|班机|flight|flt)(?: number| no|号)?(?:是| is)?[ #:.]{0,3}\Z")
AIRLINE_NAME_PATTERN = compile_pattern(r"{airline}")
MAX_AIRLINE_DISTANCE = 60
MAX_DIGIT_COUNT = 4


def recognize_flights(message: Message) -> None:
    message.claim_matches(SPELLED_CODE_PATTERN, partial(_read_code, message))
    message.claim_matches(CODE_PATTERN, partial(_read_code, message))
    message.claim_matches(
        NAME_PATTERN, lambda match: _build_flight(match, get_term_value("airline", match["name"]))
    )
    message.claim_matches(BARE_NUMBER_PATTERN, partial(_read_bare_number, message))
    message.claim_matches(AIRLINE_PATTERN, partial(_read_airline, message))


def _read_bare_number(message: Message, match: re.Match[str]) -> Token | None:
    """Read "Flt# 2214", whose airline is named earlier."""
    has_label = message.has_label(match.start(), "flight") and not message.has_label(match.start(), "time")
    is_first_value = has_label and not message.has_label(match.start() - 1, "flight")
    if not (is_first_value or message.is_preceded_by(match.start(), NUMBER_CUE_PATTERN)):
        return None
    window = message.unclaimed[max(0, match.start() - MAX_AIRLINE_DISTANCE) : match.start()]
    names = AIRLINE_NAME_PATTERN.findall(window)
    return _build_flight(match, get_term_value("airline", names[-1])) if names else None


def _read_airline(message: Message, match: re.Match[str]) -> Token | None:
    is_address = message.has_label(match.start(), "name", "passenger", *PLACE_LABELS)
    return None if is_address else Token(Kind.KEYWORD, *match.span(), tags=frozenset({"flight"}))


def _read_code(message: Message, match: re.Match[str]) -> Token | None:
    code = re.sub(r"[ .]", "", match["code"])
    has_label = message.has_label(match.start(), "flight")
    is_cued = has_label or message.is_preceded_by(match.start(), CUE_PATTERN)
    if match["gap"] and match["code"] in load_terms("airline_code_word"):
        is_flight = (
            is_cued and code in AIRLINE_CODES and len(match["digits"]) > 2 and code not in ("at", "to", "by")
        )
    elif code in AIRLINE_CODES:
        is_flight = code.isalpha() or is_cued or len(match["digits"]) > 1
    else:
        is_flight = is_cued and (has_label or not match["gap"])
    return _build_flight(match, code) if is_flight else None


def _build_flight(match: re.Match[str], code: str | None) -> Token | None:
    text = match["digits"]
    while len(read_digits(text)) > MAX_DIGIT_COUNT and " " in text:
        text = text.rpartition(" ")[0]
    # A written number is complete at its first space: "BR12 2".
    if match.groupdict().get("gap") == "":
        text = text.partition(" ")[0]
    digits = str(parse_integer(text) or "") if "百" in text else read_digits(text)
    if not code or not 0 < len(digits) <= MAX_DIGIT_COUNT:
        return None
    return Token(Kind.FLIGHT, match.start(), match.start("digits") + len(text), code.upper() + digits)
