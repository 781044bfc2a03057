"""Dates that name a month and a day. `relative_dates` has the others, and `calendar` resolves both."""

from landside.extraction.parser.calendar import WrittenDate
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.recognizers.relative_dates import build_date
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, find_term_value, get_term_value

ROC_YEAR_OFFSET = 1911
YEAR_OFFSETS_BY_LENGTH = {2: 2000, 3: ROC_YEAR_OFFSET, 4: 0}
MONTH_FIRST_REGIONS = frozenset({"US", "TW", "CN", "JP", "KR", "PH", "CA"})
MAX_DAYS_BY_MONTH = (31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31)

# In "CI116 / 9/1", the three digits are a flight number rather than an ROC year.
LEADING_YEAR = r"(?P<year>20\d\d|(?<![a-z])1[01]\d(?! [/.-] \d\d?[/.-]))"
TRAILING_YEAR = r"(?:[,/-]? ?(?P<year>20[2-4]\d|20 [23]\d|(?<=[a-z/-])[23]\d)(?!:?\d| ?hrs))?"
HAN_MONTH_DAY = r"(?P<month>\d\d?|{han_small}|元) ?月 ?(?P<day>\d\d?|{han_small})(?: ?[日号])?"
LATIN_DAY = r"(?:the )?(?P<day>[0-3]?\d){ordinal_suffix}?"
NOT_A_TIME = r"(?![:.]?\d| ?(?:[ap]\.? ?m\b|o'? ?clock|(?=[a-z]){passenger_unit}))"
MONTH_DAY_PATTERNS = (
    compile_pattern(rf"(?<!\d){LEADING_YEAR} ?([/.-]) ?(?P<month>\d\d?) ?\2 ?(?P<day>\d\d?)(?!\d)t?"),
    compile_pattern(rf"(?=[民元\d{{han_digits}}])(?:(?:民国)?{LEADING_YEAR} ?年 ?)?{HAN_MONTH_DAY}"),
    compile_pattern(
        rf"(?=[t\d])(?<![\d:.]){LATIN_DAY}(?: of |[ /-])?(?P<month>{{month}})"
        rf"(?! \d\d?{{ordinal_suffix}}){TRAILING_YEAR}"
    ),
    compile_pattern(rf"(?P<month>{{month}})[./-]? ?{LATIN_DAY}{NOT_A_TIME}{TRAILING_YEAR}"),
    compile_pattern(r"(?P<year>20(?<![\w+-]20)[23]\d)(?P<month>[01]\d)(?P<day>[0-3]\d)(?![\d-])"),
)
FIRST = r"(?=\d){number_start}(?P<first>\d\d?)"
NOT_A_COUNT = r"(?!:?\d| ?(?:{passenger_unit}|{luggage_unit}|{luggage_word}|{child_seat_word}))"
NUMERIC_PATTERNS = (
    compile_pattern(rf"{FIRST}([/.-])(?P<second>\d\d?)\2(?P<year>20\d\d|[23]\d)(?!:?\d)"),
    compile_pattern(rf"(?!24/7){FIRST} ?/ ?(?P<second>\d\d?){NOT_A_COUNT}[日号]?"),
)
# 1.15 and 1-15 also spell times, amounts and ranges, so they need one of the contexts below.
DOTTED_PATTERN = compile_pattern(rf"(?<![a-z$£-]){FIRST}[.-](?P<second>\d\d?)(?![:.-]?\d| ?[ap]m)[日号]?")
DATE_CONTEXT_PATTERN = compile_pattern(
    r"(?<=[日号])|[ /,|]{0,2}"
    r"(?:\(?{week_word}|\({weekday_numeral}\)|(?={han}){period}|{short_period}?\d\d?[:点]|\d{4}\b)"
)
COMPACT_PATTERN = compile_pattern(
    r"(?=\d)(?<![\w/:.-])(?P<year>[23]\d|1[01]\d)?(?P<month>[01]\d)(?P<day>[0-3]\d)(?![\w:/-])"
)
FOLLOWING_TIME_PATTERN = compile_pattern(r" (?:\d\d?:\d\d|0\d{3}|\d{4}(?= ?{han}))")
ORDER_HINT_PATTERN = compile_pattern(r"(?P<first>dd|mm)[/.-](?:mm|dd).{0,12}\Z")
LUNAR_PATTERN = compile_pattern(
    r"{lunar_calendar} ?(?:(?:\d\d?|{han_small}|[正腊]) ?[月/] ?)?初?(?:\d\d?|{han_small})[日号]?"
)
NEXT_YEAR_PATTERN = compile_pattern(r"{next_year}[ ,]{0,2}\Z")
HOLIDAY_PATTERN = compile_pattern(r"{holiday}")


def recognize_dates(message: Message) -> None:
    message.claim_matches(_read_unusable_date, LUNAR_PATTERN)
    message.claim_matches(_read_month_day, *MONTH_DAY_PATTERNS)
    message.claim_matches(_read_numeric, *NUMERIC_PATTERNS)
    message.claim_matches(_read_dotted, DOTTED_PATTERN)
    message.claim_matches(_read_compact, COMPACT_PATTERN)
    message.claim_matches(_read_holiday, HOLIDAY_PATTERN)


def _is_valid(month: int, day: int) -> bool:
    return 1 <= month <= len(MAX_DAYS_BY_MONTH) and 1 <= day <= MAX_DAYS_BY_MONTH[month - 1]


def _parse_year(match: Match) -> int | None:
    digits = (match.groupdict().get("year") or "").replace(" ", "")
    return int(digits) + YEAR_OFFSETS_BY_LENGTH[len(digits)] if digits else None


def _build_month_day(message: Message, match: Match, *month_days: tuple[int, int]) -> Token | None:
    valid_month_days = tuple(dict.fromkeys(month_day for month_day in month_days if _is_valid(*month_day)))
    if not valid_month_days:
        is_past_month_end = any(_is_valid(month, 1) and _is_valid(1, day) for month, day in month_days)
        return _read_unusable_date(message, match) if is_past_month_end else None
    next_year = message.search_before(match.start(), NEXT_YEAR_PATTERN)
    year = _parse_year(match) or (message.context.today.year + 1 if next_year else None)
    token = build_date(message, match, WrittenDate(valid_month_days, year))
    if next_year and message.is_unclaimed(*next_year.span()):
        token.start = next_year.start()
    return token


def _read_unusable_date(_: Message, match: Match) -> Token:
    """Claim a lunar date or 2月30日, so that no part of it is read as another date."""
    return build_token(Kind.REMARK, match.span(), "unusable_date")


def _read_month_day(message: Message, match: Match) -> Token | None:
    month = parse_integer(find_term_value("month", match["month"]) or match["month"].replace("元", "1"))
    return _build_month_day(message, match, (month or 0, parse_integer(match["day"]) or 0))


def _is_month_first(message: Message, match: Match) -> bool:
    if hint := message.search_before(match.start(), ORDER_HINT_PATTERN):
        return hint["first"] == "mm"
    context = message.context
    # Chinese puts the year first, so a date that ends with its year is a foreigner's day/month/year.
    if context.is_chinese:
        return _parse_year(match) is None
    return (context.locale_region or context.country_code) in MONTH_FIRST_REGIONS


def _read_numeric(message: Message, match: Match) -> Token | None:
    if message.has_label(match.start(), "count", "luggage", "adult", "child"):
        return None
    numbers = int(match["first"]), int(match["second"])
    month, day = numbers if _is_month_first(message, match) else numbers[::-1]
    return _build_month_day(message, match, (month, day), (day, month))


def _read_dotted(message: Message, match: Match) -> Token | None:
    starts_line = message.text[match.start() - 1 : match.start()] in ("", "\n")
    is_heading = starts_line and "." in match[0] and message.context.is_chinese
    has_context = DATE_CONTEXT_PATTERN.match(message.unclaimed, match.end())
    is_date = is_heading or has_context or message.has_label(match.start(), "date")
    return _read_numeric(message, match) if is_date else None


def _read_compact(message: Message, match: Match) -> Token | None:
    """Read 270115 near the capture year, and 0115 after a date label or before a time."""
    today = message.context.today
    if year := _parse_year(match):
        return _read_month_day(message, match) if 0 <= year - today.year <= 1 else None
    follows_label = message.has_label(match.start(), "date") and not message.has_label(
        match.start() - 2, "date"
    )
    is_near = (int(match["month"]) - today.month) % 12 <= 1
    precedes_time = FOLLOWING_TIME_PATTERN.match(message.text, match.end())
    return _read_month_day(message, match) if follows_label or (is_near and precedes_time) else None


def _read_holiday(message: Message, match: Match) -> Token | None:
    month, day = get_term_value("holiday", match[0]).split("/")
    return _build_month_day(message, match, (int(month), int(day)))
