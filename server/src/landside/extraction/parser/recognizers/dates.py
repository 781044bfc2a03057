"""Dates as written. `resolvers.calendar` turns them into days."""

import re
from dataclasses import dataclass, replace
from functools import partial

from landside.extraction.parser.message import Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_number, get_term_value

ROC_YEAR_OFFSET = 1911
MONTH_FIRST_REGIONS = frozenset({"US", "TW", "CN", "JP", "KR", "PH", "CA"})
MAX_HINT_DISTANCE = 30
MAX_DAYS_BY_MONTH = (31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31)


@dataclass(frozen=True, slots=True)
class WrittenDate:
    # The valid (month, day) readings, the locale's first.
    month_days: tuple[tuple[int, int], ...] = ()
    year: int | None = None
    day_of_month: int | None = None
    month_offset: int | None = None
    weekday: int | None = None
    week_offset: int | None = None
    day_offset: int | None = None
    # True if `day_offset` counts from another date of the message rather than from today.
    is_relative_to_trip: bool = False


DAY = r"(?P<day>[0-3]?\d){ordinal_suffix}?"
NOT_A_TIME = r"(?!:?\d|\.\d| ?(?:[ap]\.? ?m\b|o'? ?clock|{passenger_unit}(?<![位名人])))"
YEAR_SUFFIX = r"(?:,? ?(?P<year>20[2-4]\d|20 [23]\d)(?!\d|:\d| ?hrs))?"
MONTH_DAY_PATTERNS = (
    compile_pattern(
        r"(?<!\d)(?P<year>20\d\d|1[01]\d) ?(?P<mark>[/.-]) ?(?P<month>\d\d?) ?(?P=mark) ?(?P<day>\d\d?)(?!\d)t?"
    ),
    compile_pattern(
        r"(?:(?:民国)?(?P<year>20\d\d|1[01]\d) ?年 ?)?(?P<month>\d\d?|{han_small}|元) ?月 ?(?P<day>\d\d?|{han_small}) ?[日号]?(?<! )"
    ),
    compile_pattern(
        rf"(?<![\d:.])(?:the )?{DAY}(?: of |[ -])?(?P<month>{{month}})(?! \d\d?{{ordinal_suffix}}){YEAR_SUFFIX}"
    ),
    compile_pattern(rf"(?P<month>{{month}})\.? ?(?:the )?{DAY}{NOT_A_TIME}{YEAR_SUFFIX}"),
    compile_pattern(r"(?<![\w+-])(?P<year>20[23]\d)(?P<month>[01]\d)(?P<day>[0-3]\d)(?![\d-])"),
)
NUMERIC_PATTERNS = (
    compile_pattern(
        r"{number_start}(?P<first>\d\d?)(?P<mark>[/.-])(?P<second>\d\d?)(?P=mark)(?P<year>20\d\d|[23]\d)(?!:?\d)"
    ),
    compile_pattern(
        r"{number_start}(?<!24(?=/7))(?P<first>\d\d?) ?/ ?(?P<second>\d\d?)(?!:?\d| ?(?:{passenger_unit}|件|{luggage_word}))[日号]?"
    ),
)
# These also spell times, amounts and ranges, so they need a date label or a following time.
WEAK_NUMERIC_PATTERN = compile_pattern(
    r"(?<![\w.:$£-])(?<!\d/)(?P<first>\d\d?)[.-](?P<second>\d\d?)(?!:?\d|[.-]\d| ?[ap]m)[日号]?|(?<={han})(?P<month>\d\d?)\.(?P<day>\d\d?)(?![\d:.])[日号]?"
)
COMPACT_PATTERN = compile_pattern(
    r"(?<![\w/:.-])(?P<year>[23]\d|1[01]\d)?(?P<month>[01]\d)(?P<day>[0-3]\d)(?![\w:/-])"
)
DATE_CONTEXT_PATTERN = compile_pattern(
    r"(?<=[日号])| ?(?:\(?{week_word}|\({weekday_numeral}\)|{period}|\d\d?[:点]|\d{4}\b)"
)
FOLLOWING_TIME_PATTERN = compile_pattern(r" (?:\d\d?:\d\d|0\d{3}|\d{4}(?= ?{han}))")
ORDER_HINT_PATTERN = compile_pattern(r"dd[/.-]mm|mm[/.-]dd")
HOLIDAY_PATTERN = compile_pattern(r"{holiday}")
DAY_OF_MONTH_PATTERN = compile_pattern(
    r"(?P<offset>{month_offset})?(?<![\d第])(?P<day>\d\d?|{han_small})[号日](?![游包线车道公航])"
    r"|(?:(?<=the )|(?<=day )|(?<=on ))(?P<ordinal>\d\d?){ordinal_suffix}(?! (?:floor|st|street|ave|avenue|stop|pick|car|time|job|one|1)\b)"
)
WEEKDAY = r"(?:(?:(?<!一(?=下下))(?P<week>{week_offset}) ?)?(?:{week_word}(?P<numeral>{weekday_numeral})(?<!\d(?=[\d:]))|(?P<name>{weekday})\.?))"
WEEKDAY_PATTERN = compile_pattern(
    rf"{WEEKDAY}(?! (?:moon|yat|hotel))(?: (?P<later_week>(?:next|this) week))?"
)
WEEKDAY_AFTER_PATTERN = compile_pattern(rf"[ ,-]{{0,3}}\(?{WEEKDAY}\)?| ?\((?P<bare>{{weekday_numeral}})\)")
WEEKDAY_BEFORE_PATTERN = compile_pattern(rf"(?:{WEEKDAY}|{{day_offset}})[ ,(]{{0,2}}(?:the )?\Z")
DAY_OFFSET_PATTERN = compile_pattern(r"(?P<absolute>{day_offset})|(?P<relative>{relative_day_offset})")


def recognize_dates(message: Message) -> None:
    for pattern in MONTH_DAY_PATTERNS:
        message.claim_matches(pattern, partial(_read_month_day, message))
    for pattern in NUMERIC_PATTERNS:
        message.claim_matches(pattern, partial(_read_numeric, message))
    message.claim_matches(WEAK_NUMERIC_PATTERN, partial(_read_weak_numeric, message))
    message.claim_matches(COMPACT_PATTERN, partial(_read_compact, message))
    message.claim_matches(HOLIDAY_PATTERN, partial(_read_holiday, message))
    message.claim_matches(DAY_OF_MONTH_PATTERN, partial(_read_day_of_month, message))
    message.claim_matches(WEEKDAY_PATTERN, _read_weekday)
    message.claim_matches(DAY_OFFSET_PATTERN, _read_day_offset)


def _is_valid(month: int, day: int) -> bool:
    return 1 <= month <= len(MAX_DAYS_BY_MONTH) and 1 <= day <= MAX_DAYS_BY_MONTH[month - 1]


def _parse_year(text: str | None) -> int | None:
    if not text:
        return None
    digits = text.replace(" ", "")
    return int(digits) + {2: 2000, 3: ROC_YEAR_OFFSET}.get(len(digits), 0)


def _parse_weekday(match: re.Match[str]) -> int | None:
    if numeral := match["numeral"] or match.groupdict().get("bare"):
        return get_term_number("weekday_numeral", numeral)
    return get_term_number("weekday", match["name"]) if match["name"] else None


def _build_date(message: Message, match: re.Match[str], written: WrittenDate) -> Token:
    """Build a token that includes the weekday, or the word such as 明天, written beside the date."""
    start, end = match.span()
    if after := WEEKDAY_AFTER_PATTERN.match(message.unclaimed, end):
        end, written = after.end(), replace(written, weekday=_parse_weekday(after))
    elif before := WEEKDAY_BEFORE_PATTERN.search(message.unclaimed, max(0, start - 25), start):
        start, written = before.start(), replace(written, weekday=_parse_weekday(before))
    return Token(Kind.DATE, start, end, written)


def _build_month_day(message: Message, match: re.Match[str], readings: list[tuple[int, int]]) -> Token | None:
    month_days = tuple(dict.fromkeys(reading for reading in readings if _is_valid(*reading)))
    year = _parse_year(match.groupdict().get("year"))
    return _build_date(message, match, WrittenDate(month_days, year)) if month_days else None


def _read_month_day(message: Message, match: re.Match[str]) -> Token | None:
    month = parse_integer(get_term_value("month", match["month"]) or match["month"].replace("元", "1"))
    return _build_month_day(message, match, [(month or 0, parse_integer(match["day"]) or 0)])


def _is_month_first(message: Message, offset: int, has_year: bool) -> bool:
    if hint := ORDER_HINT_PATTERN.search(message.text, max(0, offset - MAX_HINT_DISTANCE), offset):
        return hint[0].startswith("m")
    context = message.context
    if context.locale.lower().startswith(("zh", "ja", "ko")):
        return not has_year
    return (context.locale_region or context.country_code) in MONTH_FIRST_REGIONS


def _read_numeric(message: Message, match: re.Match[str]) -> Token | None:
    if message.has_label(match.start(), "count", "luggage"):
        return None
    first, second = int(match["first"]), int(match["second"])
    is_month_first = _is_month_first(message, match.start(), has_year=bool(match.groupdict().get("year")))
    readings = [(first, second), (second, first)]
    return _build_month_day(message, match, readings if is_month_first else readings[::-1])


def _read_weak_numeric(message: Message, match: re.Match[str]) -> Token | None:
    has_label = message.has_label(match.start(), "date")
    if not has_label and not DATE_CONTEXT_PATTERN.match(message.unclaimed, match.end()):
        is_heading = message.text[match.start() - 1 : match.start()] in ("", "\n") and "." in match[0]
        if not (is_heading and message.context.locale.lower().startswith("zh")):
            return None
    return _read_month_day(message, match) if match["month"] else _read_numeric(message, match)


def _read_compact(message: Message, match: re.Match[str]) -> Token | None:
    """Read 270115 near the capture year, and 0115 as the first value of a date label."""
    if year := _parse_year(match["year"]):
        is_date = 0 <= year - message.context.today.year <= 1
    else:
        is_date = message.has_label(match.start(), "date") and not message.has_label(
            match.start() - 2, "date"
        )
    return _read_month_day(message, match) if is_date or _is_date_before_time(message, match) else None


def _is_date_before_time(message: Message, match: re.Match[str]) -> bool:
    """Match the first number of "0115 0530 蘆洲送"."""
    is_near = (int(match["month"]) - message.context.today.month) % 12 <= 1
    return (
        is_near and not match["year"] and FOLLOWING_TIME_PATTERN.match(message.text, match.end()) is not None
    )


def _read_holiday(message: Message, match: re.Match[str]) -> Token | None:
    month, day = (get_term_value("holiday", match[0]) or "").split("/")
    return _build_month_day(message, match, [(int(month), int(day))])


def _read_day_of_month(message: Message, match: re.Match[str]) -> Token | None:
    day = parse_integer(match["day"] or match["ordinal"]) or 0
    is_day_count = match[0].endswith("日") and not match["day"].isdecimal()
    if not _is_valid(1, day) or is_day_count:
        return None
    month_offset = get_term_number("month_offset", match["offset"]) if match["offset"] else None
    return _build_date(message, match, WrittenDate(day_of_month=day, month_offset=month_offset))


def _read_weekday(match: re.Match[str]) -> Token:
    week = match["week"] or match["later_week"]
    week_offset = get_term_number("week_offset", week) if week else None
    return Token(
        Kind.DATE, *match.span(), WrittenDate(weekday=_parse_weekday(match), week_offset=week_offset)
    )


def _read_day_offset(match: re.Match[str]) -> Token:
    is_relative = bool(match["relative"])
    day_offset = get_term_number("relative_day_offset" if is_relative else "day_offset", match[0])
    return Token(
        Kind.DATE, *match.span(), WrittenDate(day_offset=day_offset, is_relative_to_trip=is_relative)
    )
