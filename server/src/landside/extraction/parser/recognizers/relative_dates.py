"""Dates without a month: 15號, "next Friday", 明天."""

from dataclasses import replace

from landside.extraction.parser.calendar import WrittenDate
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value

MAX_DAY_OF_MONTH = 31

# "for the second" is an item of a list.
AFTER_DATE_WORD = r"(?!(?<=for the )[123]\D)(?:(?<=the )|(?<=day )|(?<=on ))"
DAY_OF_MONTH_PATTERNS = (
    compile_pattern(
        r"(?=[这下本\d{han_digits}])(?P<offset>{month_offset})?(?<![\d第])(?P<day>\d\d?(?=日)|{small}(?=号))[号日](?![游包线车道公航])"
    ),
    compile_pattern(rf"(?=\d){AFTER_DATE_WORD}(?P<day>\d\d?){{ordinal_suffix}}(?! {{ordinal_noun}})"),
)
# The first 下 of 記一下下禮拜二 belongs to the verb, and the 上 of 晚上週五 to the period.
WEEK = r"(?<!一(?=下下))(?<![早晚马以线加](?=上))(?P<week>{week_offset}) ?"
HAN_WEEKDAY = r"{week_word}(?P<numeral>{weekday_numeral})(?<!\d(?=[\d:]))"
WEEKDAY = rf"(?:{WEEK})?(?:{HAN_WEEKDAY}|(?P<name>{{weekday}})\.?(?! (?:moon|yat|hotel)))"
WEEKDAY_PATTERN = compile_pattern(rf"{WEEKDAY}(?: (?P<later_week>(?:next|this|last) week))?")
WEEKDAY_AFTER_PATTERN = compile_pattern(rf"[ ,-]{{0,3}}\(?{WEEKDAY}\)?| ?\((?P<bare>{{weekday_numeral}})\)")
WEEKDAY_BEFORE_PATTERN = compile_pattern(rf"(?:{WEEKDAY}|{{day_offset}})[ ,(]{{0,2}}(?:the )?\Z")
DAY_OFFSET_PATTERN = compile_pattern(r"{day_offset}")
TRIP_DAY_OFFSET_PATTERN = compile_pattern(r"{trip_day_offset}")


def recognize_relative_dates(message: Message) -> None:
    message.claim_matches(_read_day_of_month, *DAY_OF_MONTH_PATTERNS)
    message.claim_matches(_read_weekday, WEEKDAY_PATTERN)
    message.claim_matches(_read_day_offset, DAY_OFFSET_PATTERN)
    message.claim_matches(_read_trip_day_offset, TRIP_DAY_OFFSET_PATTERN)


def build_date(message: Message, match: Match, written: WrittenDate) -> Token:
    """Build a token that includes the weekday, or the word such as 明天, written beside the date."""
    start, end = match.span()
    if after := WEEKDAY_AFTER_PATTERN.match(message.unclaimed, end):
        return Token(Kind.DATE, start, after.end(), replace(written, weekday=_parse_weekday(after)))
    before = message.search_before(start, WEEKDAY_BEFORE_PATTERN)
    if before and message.is_unclaimed(*before.span()):
        return Token(Kind.DATE, before.start(), end, replace(written, weekday=_parse_weekday(before)))
    return Token(Kind.DATE, start, end, written)


def _parse_term(table_name: str, term: str | None) -> int | None:
    return int(get_term_value(table_name, term)) if term else None


def _parse_weekday(match: Match) -> int | None:
    numeral = match["numeral"] or match.groupdict().get("bare")
    return _parse_term("weekday_numeral", numeral) if numeral else _parse_term("weekday", match["name"])


def _read_day_of_month(message: Message, match: Match) -> Token | None:
    day = parse_integer(match["day"]) or 0
    month_offset = _parse_term("month_offset", match.groupdict().get("offset"))
    written = WrittenDate(day_of_month=day, month_offset=month_offset)
    return build_date(message, match, written) if 1 <= day <= MAX_DAY_OF_MONTH else None


def _read_weekday(_: Message, match: Match) -> Token:
    week_offset = _parse_term("week_offset", match["week"] or match["later_week"])
    return Token(
        Kind.DATE, *match.span(), WrittenDate(weekday=_parse_weekday(match), week_offset=week_offset)
    )


def _read_day_offset(_: Message, match: Match) -> Token:
    return Token(Kind.DATE, *match.span(), WrittenDate(day_offset=_parse_term("day_offset", match[0])))


def _read_trip_day_offset(_: Message, match: Match) -> Token:
    written = WrittenDate(day_offset=_parse_term("trip_day_offset", match[0]), is_relative_to_trip=True)
    return Token(Kind.DATE, *match.span(), written)
