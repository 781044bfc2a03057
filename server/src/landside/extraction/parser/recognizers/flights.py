"""Flight numbers, written with the airline's code or name."""

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_integer, read_digits
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value, list_table_keys, load_terms

MAX_DIGIT_COUNT = 4
MAX_AIRLINE_DISTANCE = 60
AIRLINE_CODES = load_terms("airline_code") | {code.lower() for code in list_table_keys("airline")}

# Speech gives a number digit by digit (一九五, "8 5 4") or in pairs ("14 22").
LATIN_DIGITS = r"(?:\d\d?(?: \d\d?){1,3}|\d{1,4})(?!:?\d)"
HAN_DIGITS = r"{han_small}百{han_number}|[二三四五六七八九]?十{han_digit}?|{han_digit}{1,4}"
DIGITS = rf"(?P<digits>{LATIN_DIGITS}|{HAN_DIGITS})"
CODE_PATTERNS = (
    compile_pattern(rf"(?<![a-z\d'])(?P<code>[a-z]\.? [a-z]\.?|\d [a-z])(?P<gap> ){DIGITS}"),
    compile_pattern(rf"(?<![a-z\d])(?P<code>[a-z][a-z\d]|\d[a-z])(?P<gap>[ -]?){DIGITS}(?![a-z][a-z\d])"),
)
NAME_PATTERN = compile_pattern(
    rf"(?P<name>{{airline}})(?: ?{{airline_suffix}})?[的 ]?(?:{{flight_word}} ?#?)?{DIGITS}"
)
BARE_NUMBER_PATTERN = compile_pattern(rf"{{digit_ahead}}(?<![a-z\d]){DIGITS}")
AIRLINE_PATTERN = compile_pattern(r"(?P<name>{airline})(?P<suffix> ?{airline_suffix})?")
CODE_CUE_PATTERN = compile_pattern(r"(?:{flight_word}|{airline}|\bon)(?:是| is)?[ #:]{0,2}\Z")
NUMBER_CUE_PATTERN = compile_pattern(r"(?:航班|班机|flight|flt)(?: number| no|号)?(?:是| is)?[ #:.]{0,3}\Z")
AIRLINE_CUE_PATTERN = compile_pattern(r"(?:flying |[搭坐]|[\d点半分]的)\Z")
VALUE_END_PATTERN = compile_pattern(r"[ 的]?\x00|[ ,]*$")


def recognize_flights(message: Message) -> None:
    message.claim_matches(_read_code, *CODE_PATTERNS)
    if not message.find_matches(AIRLINE_PATTERN):
        return
    message.claim_matches(_read_name, NAME_PATTERN)
    message.claim_matches(_read_bare_number, BARE_NUMBER_PATTERN)
    message.claim_matches(_read_airline, AIRLINE_PATTERN)


def _read_code(message: Message, match: Match) -> Token | None:
    code = "".join(filter(str.isalnum, match["code"]))
    has_label = message.has_label(match.start(), "flight")
    is_cued = has_label or message.search_before(match.start(), CODE_CUE_PATTERN) is not None
    if code not in AIRLINE_CODES:
        is_flight = is_cued and (has_label or not match["gap"])
    elif match["gap"] and match["code"] in load_terms("airline_code_word"):
        is_flight = is_cued and len(match["digits"]) > 2 and code not in load_terms("time_preposition")
    else:
        is_flight = code.isalpha() or is_cued or len(match["digits"]) > 1
    return _build_flight(match, code) if is_flight else None


def _read_name(_: Message, match: Match) -> Token | None:
    return _build_flight(match, get_term_value("airline", match["name"]))


def _read_bare_number(message: Message, match: Match) -> Token | None:
    """Read "Flt# 2214", whose airline is named earlier."""
    start = match.start()
    label = message.get_label(start)
    follows_label = "flight" in label and "time" not in label and not message.has_label(start - 1, "flight")
    if not (follows_label or message.search_before(start, NUMBER_CUE_PATTERN)):
        return None
    airlines = list(AIRLINE_PATTERN.finditer(message.unclaimed, max(0, start - MAX_AIRLINE_DISTANCE), start))
    return _build_flight(match, get_term_value("airline", airlines[-1]["name"])) if airlines else None


def _read_airline(message: Message, match: Match) -> Token | None:
    """Claim an airline without a number, unless the word may be part of a name: "Delta Hotel"."""
    if message.has_label(match.start(), "name", "passenger", *PLACE_LABELS) and not match["suffix"]:
        return None
    is_cued = match["suffix"] or message.search_before(match.start(), AIRLINE_CUE_PATTERN)
    is_airline = is_cued or VALUE_END_PATTERN.match(message.unclaimed, match.end())
    return build_token(Kind.KEYWORD, match.span(), "flight") if is_airline else None


def _build_flight(match: Match, code: str) -> Token | None:
    text = match["digits"]
    while len(read_digits(text)) > MAX_DIGIT_COUNT and " " in text:
        text = text.rpartition(" ")[0]
    # A written number is complete at its first space: "BR12 2".
    if match.groupdict().get("gap") == "":
        text = text.partition(" ")[0]
    is_cardinal = "百" in text or "十" in text
    digits = str(parse_integer(text) or "") if is_cardinal else read_digits(text)
    if not 0 < len(digits) <= MAX_DIGIT_COUNT:
        return None
    return Token(Kind.FLIGHT, match.start(), match.start("digits") + len(text), code.upper() + digits)
