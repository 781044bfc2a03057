"""Times of day, periods of the day and durations."""

import re
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from landside.extraction.parser.message import Message
from landside.extraction.parser.numerals import parse_integer, read_digits
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_number, get_term_value

MERIDIEM_PERIODS = {"a": "am", "p": "pm"}


@dataclass(frozen=True, slots=True)
class WrittenTime:
    hour: int
    minute: int
    # "am", "pm" or a key of the `period` table.
    period: str | None = None
    # True if the spelling is one that the 24-hour clock uses, such as 05:30.
    is_24_hour: bool = False


MERIDIEM = r"(?: ?(?P<meridiem>[ap])(?:\.m\b\.?| ?m\b|\b(?<=\d[ap])))"
DIGITAL_PATTERNS = (
    compile_pattern(
        rf"(?<!\d)(?<!\d:)(?P<hour>[0-2]?\d)(?::| : |: (?=[0-5]\d\b))(?P<minute>[0-5]\d)(?::[0-5]\d)?(?:(?!\d)|(?=\d[人位])){MERIDIEM}?(?: ?hrs?\b)?"
    ),
    compile_pattern(
        r"{number_start}(?P<hour>[0-2]\d)[h.]?(?P<minute>[0-5]\d) ?(?:hrs?|h|hours)\b|\b(?P<other_hour>[0-2]?\d)h(?P<other_minute>[0-5]\d)\b"
    ),
)
SPOKEN_MINUTE = r"(?P<minute>[0-5]\d|0 \d)"
DOTTED_PATTERN = compile_pattern(r"(?<![\d.$£€])(?P<hour>[0-2]?\d)\.(?P<minute>[0-5]\d)(?!\.?\d)")
SPOKEN_PATTERNS = (
    compile_pattern(
        r"(?P<hour>\d\d?|{han_small}|零) ?(?:点钟?|时(?![间租]))"
        r"(?: ?(?P<word>{minute_word})|(?: (?=\d\d ?[分到落起抵的])|(?<= 点) )?(?P<minute>[0-5]\d(?!\d)|\d(?=分)|零[一二三四五六七八九]|{han_small}(?=分)|[二三四五]?十[一二三四五六七八九]?) ?分?|整)?(?<! )"
    ),
    compile_pattern(
        rf"(?:(?P<word>{{minute_word}})|\b(?P<minute>5|10|20|25)(?: minutes)?) (?P<relation>past|after|to) (?P<hour>1?\d)\b(?![:.]\d){MERIDIEM}?"
    ),
    compile_pattern(rf"\b(?P<word>half) (?P<hour>1?\d)\b{MERIDIEM}?"),
    compile_pattern(rf"{{number_start}}(?P<hour>[01]?\d)(?:[. ]?{SPOKEN_MINUTE})?{MERIDIEM}"),
    compile_pattern(
        rf"{{number_start}}(?P<hour>1?\d)(?:[. ]{SPOKEN_MINUTE})?(?: ?o'? ?clock|(?= (?:in the|at night|tonight|this (?:morning|afternoon|evening))))"
    ),
)
# Two numbers, as in "six forty", are a time only beside one of the cues below.
NUMBER_PAIR_PATTERN = compile_pattern(
    rf"(?<![\d.])(?:0 )?(?P<hour>[012]?\d) {SPOKEN_MINUTE}\b(?! \d\d?\b(?! [a-z])| {{currency_suffix}})"
)
CUE_BEFORE_PATTERN = compile_pattern(
    r"(?:{time_preposition}|{period}|{weekday}|{day_offset}|\d{ordinal_suffix}|{month}|{month} \d\d?),? \Z"
)
CUE_AFTER_PATTERN = compile_pattern(r" (?:pick|collect|from|sharp|on |{day_offset}|{weekday})")
FLIGHT_PREFIX_PATTERN = compile_pattern(r"(?:{airline}|flight|\b[a-z] [a-z]|\b(?!at|by|to|up|is)[a-z]{2}) \Z")
STREET_NAME_PATTERN = compile_pattern(
    r" (?!from|at|in|on|pick|to)(?:\w+ ){1,2}(?:street|avenue|road|boulevard|drive|lane)\b"
)
NAMED_HOUR_PATTERN = compile_pattern(r"(?:12 ?)?(?P<name>{named_hour})|中午(?![\x00\d ])")
PERIOD_BEFORE_PATTERN = compile_pattern(
    r"(?P<period>{period}|\b[ap]m)(?:的|约|大约|大概|,? at| around| about)? ?\Z"
)
PERIOD_AFTER_PATTERN = compile_pattern(
    r" (?:this |tomorrow |(?:on )?{weekday} )?(?P<period>{period})(?<!{han})"
)
PERIOD_PATTERN = compile_pattern(
    r"(?<!good )(?<!^)(?<![.!] ){period}(?! (?:market|view|tour|club))|(?={han}){period}"
)
# After a time, 兩點送 means two pick-up points.
STOP_COUNT_PATTERN = compile_pattern(r"[两二三2-4]点(?:[送接上下]|$| \d{3})")
EARLIER_TIME_PATTERN = compile_pattern(r"\d:?\d\d(?!\d).*(?<![上午晨晚改成到为])\Z")
IDIOM_PATTERN = compile_pattern(r"(?:[早晚快慢多少好大小这那有差]|便宜)\Z")
DURATION_PATTERN = compile_pattern(
    r"(?P<count>{small}|(?<![\d.])\d\.5|\ban?\b)(?:(?P<half>个半| and a half)? ?-?{hour_unit}| ?(?P<minutes>{minute_unit}))"
)


def recognize_times(message: Message) -> None:
    for pattern in DIGITAL_PATTERNS:
        message.claim_matches(pattern, partial(_read_time, message, is_digital=True))
    message.claim_matches(DURATION_PATTERN, _read_duration)
    for pattern in SPOKEN_PATTERNS:
        message.claim_matches(pattern, partial(_read_time, message))
    message.claim_matches(DOTTED_PATTERN, partial(_read_dotted_time, message))
    message.claim_matches(NUMBER_PAIR_PATTERN, partial(_read_number_pair, message))
    message.claim_matches(NAMED_HOUR_PATTERN, _read_named_hour)
    message.claim_matches(
        PERIOD_PATTERN, lambda match: Token(Kind.PERIOD, *match.span(), get_term_value("period", match[0]))
    )


def _parse_clock(groups: dict[str, str | None]) -> tuple[int, int] | None:
    hour = parse_integer(groups["hour"] or groups["other_hour"] or "")
    minute_text = groups.get("minute") or groups.get("other_minute") or "0"
    minute = parse_integer(minute_text if "十" in minute_text else read_digits(minute_text))
    if word := groups.get("word"):
        minute = get_term_number("minute_word", word)
    if hour is None or minute is None or hour > 24 or minute >= 60:
        return None
    return ((hour - 1) or 12, 60 - minute) if groups.get("relation") == "to" and hour else (hour, minute)


def _read_time(message: Message, match: re.Match[str], is_digital: bool = False) -> Token | None:
    groups = match.groupdict()
    clock = _parse_clock(groups)
    if clock is None or (match[0] == "一点" and message.is_preceded_by(match.start(), IDIOM_PATTERN)):
        return None
    if STOP_COUNT_PATTERN.match(message.text, match.start()) and message.is_preceded_by(
        match.start(), EARLIER_TIME_PATTERN
    ):
        return None
    start, end = match.span()
    period = MERIDIEM_PERIODS.get(groups.get("meridiem") or "")
    # The period may lie in a date that is already claimed, as in 今晚 and "tomorrow morning".
    if after := PERIOD_AFTER_PATTERN.match(message.text, end):
        period = period or get_term_value("period", after["period"])
        end = after.end() if message.unclaimed.startswith(after[0], end) else end
    elif before := PERIOD_BEFORE_PATTERN.search(message.text, max(0, start - 25), start):
        is_meridiem = before["period"] in ("am", "pm")
        is_unclaimed = message.unclaimed.startswith(before[0], before.start())
        if is_unclaimed or not is_meridiem:
            period = period or (
                before["period"] if is_meridiem else get_term_value("period", before["period"])
            )
            start = before.start() if is_unclaimed else start
    is_chinese = message.context.locale.lower().startswith("zh")
    is_24_hour = match[0].startswith("0") or (is_digital and (is_chinese or clock[0] >= 10))
    return Token(Kind.TIME, start, end, WrittenTime(*clock, period, is_24_hour))


def _read_dotted_time(message: Message, match: re.Match[str]) -> Token | None:
    is_amount = message.has_label(match.start(), "fare", "total", "payout", "surcharge")
    return None if is_amount else _read_time(message, match, is_digital=True)


def _read_number_pair(message: Message, match: re.Match[str]) -> Token | None:
    is_cued = message.is_preceded_by(match.start(), CUE_BEFORE_PATTERN) or CUE_AFTER_PATTERN.match(
        message.text, match.end()
    )
    is_flight = message.is_preceded_by(match.start(), FLIGHT_PREFIX_PATTERN)
    is_house_number = STREET_NAME_PATTERN.match(message.text, match.end())
    return _read_time(message, match) if is_cued and not is_flight and not is_house_number else None


def _read_named_hour(match: re.Match[str]) -> Token:
    hour = get_term_number("named_hour", match["name"]) if match["name"] else 12
    written = WrittenTime(hour, 0, is_24_hour=True)
    return Token(
        Kind.TIME if match["name"] else Kind.PERIOD, *match.span(), written if match["name"] else "noon"
    )


def _read_duration(match: re.Match[str]) -> Token | None:
    if match["count"] in ("a", "an"):
        return None
    count = float(match["count"]) if "." in match["count"] else parse_integer(match["count"]) or 0
    if match["minutes"]:
        return Token(Kind.DURATION, *match.span(), timedelta(minutes=count))
    return Token(Kind.DURATION, *match.span(), timedelta(hours=count + (0.5 if match["half"] else 0)))
