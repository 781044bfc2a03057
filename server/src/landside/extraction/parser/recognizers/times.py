"""Times of day, periods of the day and durations."""

from datetime import timedelta

from landside.extraction.parser.calendar import WrittenTime
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_integer, read_digits
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, find_term_value, get_term_value

START = r"(?=\d){number_start}"
MERIDIEM = r"(?: ?(?P<meridiem>[ap])(?:\.m\b\.?| ?m\b|\b(?<=:\d\d[ap])))"
HOUR = r"(?P<hour>[0-2]?\d)"
MINUTE = r"(?P<minute>[0-5]\d)"
SECONDS = r"(?::[0-5]\d)"
SPOKEN_MINUTE = r"(?P<minute>[0-5]\d|0 \d)"
DIGITAL_PATTERNS = (
    compile_pattern(
        rf"(?=\d)(?<!\d)(?<!\d:){HOUR} ?: ?{MINUTE}{SECONDS}?(?!\d(?![人位])){MERIDIEM}?(?: ?hrs?\b)?"
    ),
    compile_pattern(rf"{START}(?P<hour>[0-2]\d)\.?{MINUTE} ?(?:hrs?|h|hours)\b"),
    compile_pattern(rf"{START}{HOUR}h{MINUTE}\b"),
)
DOTTED_PATTERN = compile_pattern(rf"{START}(?<![$£€]){HOUR}\.{MINUTE}(?!\.?\d)")

HAN_HOUR = r"{digit_ahead}(?<!第)(?P<hour>\d\d?|{han_small}|零) ?(?:点钟?|时(?![间租]))"
# A space may separate the minutes only where they cannot be a count: 9 點 25, 9點 25到.
HAN_MINUTE_GAP = r"(?: (?=\d\d ?[分到落起抵的])|(?<= 点) )?"
HAN_MINUTE = r"(?P<minute>[0-5]\d(?!\d)|{small}(?=分)|零{han_small}|(?=[二三四五]?十){han_small})(?: ?分)?"
RELATIVE_MINUTE = r"(?:(?P<word>{minute_word})|\b(?P<minute>5|10|20|25)(?: minutes)?)"
# Cantonese counts minutes in fives: 6點3 is 06:15.
CANTONESE_PATTERN = compile_pattern(
    rf"{HAN_HOUR}(?P<fives>\d(?!\d)|[一二三四五六七八九])(?:个字|(?![十分人位个件]))"
)
# 差十分六點 and 六點差十分 are 05:50.
MINUTES_TO_HOUR = r"(?P<relation>差) ?(?:(?P<word>一刻)钟?|(?P<minute>{small}) ?分钟?)"
MINUTES_TO_HOUR_PATTERNS = (
    compile_pattern(rf"{MINUTES_TO_HOUR}[ 到]?{HAN_HOUR}"),
    compile_pattern(rf"{HAN_HOUR}{MINUTES_TO_HOUR}"),
)
CANTONESE_REGIONS = ("HK", "MO")
SPOKEN_PATTERNS = (
    # Radio digits: 洞六么洞 is 06:10.
    compile_pattern(
        r"(?=[洞么幺两])(?<!{han_digit})(?=.{0,3}[洞么幺拐])(?P<hour>{han_digit}{2})(?P<minute>{han_digit}{2})"
    ),
    compile_pattern(rf"{HAN_HOUR}(?: ?(?P<word>{{minute_word}})|{HAN_MINUTE_GAP}{HAN_MINUTE}|整)?"),
    compile_pattern(rf"{RELATIVE_MINUTE} (?P<relation>past|after|to) (?P<hour>1?\d)\b(?![:.]\d){MERIDIEM}?"),
    compile_pattern(r"(?=\d)(?<=[早晚])(?<!{han}.)(?P<hour>1?\d)(?= {han})"),
    compile_pattern(rf"(?P<word>half) (?P<hour>1?\d)\b{MERIDIEM}?"),
    compile_pattern(rf"{START}(?P<hour>[01]?\d)(?:[. ]?{SPOKEN_MINUTE})?{MERIDIEM}"),
    compile_pattern(
        rf"{START}(?P<hour>1?\d)(?:[. ]{SPOKEN_MINUTE})?(?: ?o'? ?clock|-?ish|(?= {{period_phrase}}))"
    ),
)
IDIOM_PREFIX_PATTERN = compile_pattern(r"{one_point_idiom}\Z")
# After a time, 兩點送 means two pick-up points.
STOP_COUNT_PATTERN = compile_pattern(r"[两二三2-4]点(?:[送接上下]|$| \d{3})")
EARLIER_TIME_PATTERN = compile_pattern(r"\d:?\d\d(?!\d).*(?<![上午晨晚改成到为])\Z")

# Two numbers, as in "six forty", are a time only beside a cue.
NUMBER_PAIR_PATTERN = compile_pattern(
    rf"{START}(?:0 )?{HOUR} {SPOKEN_MINUTE}\b(?! \d\d?\b(?! [a-z])| {{currency_suffix}})"
)
DAY_WORD = r"(?:{weekday}|{day_offset})"
CUE_BEFORE_PATTERN = compile_pattern(
    rf"(?:{{time_preposition}}|{{period}}|{DAY_WORD}|\d{{ordinal_suffix}}|{{month}}(?: \d\d?)?),? \Z"
)
CUE_AFTER_PATTERN = compile_pattern(rf" (?:pick|collect|from|sharp|on |{DAY_WORD})")
FLIGHT_PREFIX_PATTERN = compile_pattern(r"(?:{airline}|flight|\b[a-z] [a-z]|\b(?!at|by|to|up|is)[a-z]{2}) \Z")
STREET_NAME_PATTERN = compile_pattern(r" (?!from|at|in|on|pick|to)(?:\w+ ){1,2}{spoken_street_word}")

NAMED_HOUR_PATTERN = compile_pattern(r"(?:12 ?)?(?P<name>{named_hour})")
MINUTES_BEFORE_PATTERN = compile_pattern(rf"{RELATIVE_MINUTE} (?P<relation>past|after|to) \Z")
# Without a cue, 2p counts passengers.
SHORT_MERIDIEM_PATTERN = compile_pattern(rf"{START}(?P<hour>1?\d)(?P<meridiem>[ap])\b")
PERIOD_BEFORE_PATTERN = compile_pattern(r"(?P<period>{period}|\b[ap]m)(?:,? ?{approximation})? ?\Z")
SHORT_PERIOD_PATTERN = compile_pattern(r"(?<![最提太很较稍得]){short_period}\Z")
# The nearest period on the line, unless a date lies between.
EARLIER_PERIOD_PATTERN = compile_pattern(r"(?P<period>{period})(?:(?!{period})[^\n。/天日月号周期拜])*\Z")
LAST_HOURS_BY_PERIOD = {"afternoon": 6, "evening": 11}
PERIOD_AFTER_PATTERN = compile_pattern(
    r" (?:this |that |tomorrow |(?:on )?{weekday} )?(?P<period>(?=[a-z]){period})"
)
PERIOD_PATTERN = compile_pattern(r"{period}(?! (?:market|view|tour|club|{title_before}))")
GREETING_PREFIX_PATTERN = compile_pattern(r"(?:^|good |[.!] )\Z")
CHARTER_HOURS_PATTERN = compile_pattern(r"包(?P<count>[3-9]|1[0-2])(?!\S)")
DURATION_PATTERN = compile_pattern(
    r"{digit_ahead}(?P<count>(?<![\d.])\d\.5|{small})"
    r"(?:(?P<half>个半| and a half)? ?-?{hour_unit}| ?(?P<minutes>{minute_unit}))"
)


def recognize_times(message: Message) -> None:
    message.claim_matches(_read_digital_time, *DIGITAL_PATTERNS)
    message.claim_matches(_read_spoken_time, *MINUTES_TO_HOUR_PATTERNS)
    message.claim_matches(_read_duration, DURATION_PATTERN)
    message.claim_matches(_read_charter_hours, CHARTER_HOURS_PATTERN)
    if message.context.country_code in CANTONESE_REGIONS:
        message.claim_matches(_read_spoken_time, CANTONESE_PATTERN)
    message.claim_matches(_read_spoken_time, *SPOKEN_PATTERNS)
    message.claim_matches(_read_dotted_time, DOTTED_PATTERN)
    message.claim_matches(_read_cued_time, NUMBER_PAIR_PATTERN, SHORT_MERIDIEM_PATTERN)
    message.claim_matches(_read_named_hour, NAMED_HOUR_PATTERN)
    message.claim_matches(_read_period, PERIOD_PATTERN)


def _parse_numeral(text: str) -> int | None:
    return parse_integer(read_digits(text) if {"十", "廿", "卅"}.isdisjoint(text) else text)


def _parse_clock(match: Match) -> tuple[int, int] | None:
    groups = match.groupdict()
    hour = _parse_numeral(groups["hour"])
    minute = _parse_numeral(groups.get("minute") or "0")
    if word := groups.get("word"):
        minute = int(get_term_value("minute_word", word))
    if fives := groups.get("fives"):
        minute = 5 * int(read_digits(fives))
    if hour is None or minute is None or hour > 24 or minute >= 60:
        return None
    is_before_hour = groups.get("relation") in ("to", "差") and hour and minute
    return ((hour - 1) or 12, 60 - minute) if is_before_hour else (hour, minute)


def _build_time(message: Message, match: Match, is_digital: bool) -> Token | None:
    clock = _parse_clock(match)
    if clock is None:
        return None
    start, end, period = _extend_by_period(message, *match.span())
    if meridiem := match.groupdict().get("meridiem"):
        period = f"{meridiem}m"
    is_24_hour = match[0].startswith("0") or (is_digital and _uses_24_hour_clock(message, start, clock[0]))
    return Token(Kind.TIME, start, end, WrittenTime(*clock, period, is_24_hour))


def _uses_24_hour_clock(message: Message, offset: int, hour: int) -> bool:
    """English writers leave "pm" off 4:35. Chinese writers do so only after naming that half of the day."""
    if hour >= 10:
        return True
    if not message.context.is_chinese or message.text.isascii():
        return False
    earlier = message.search_before(offset, EARLIER_PERIOD_PATTERN)
    return not earlier or hour > LAST_HOURS_BY_PERIOD.get(get_term_value("period", earlier["period"]), -1)


def _extend_by_period(message: Message, start: int, end: int) -> tuple[int, int, str | None]:
    """Return the range with the period beside it. That may lie in a claimed date, as it does in 今晚."""
    if after := PERIOD_AFTER_PATTERN.match(message.text, end):
        end = after.end() if message.is_unclaimed(*after.span()) else end
        return start, end, get_term_value("period", after["period"])
    before = message.search_before(start, PERIOD_BEFORE_PATTERN)
    if before is None:
        short = message.search_before(start, SHORT_PERIOD_PATTERN)
        if short and message.is_unclaimed(*short.span()):
            return short.start(), end, get_term_value("short_period", short[0])
        return start, end, None
    period = find_term_value("period", before["period"])
    if message.is_unclaimed(*before.span()):
        return before.start(), end, period or before["period"]
    return start, end, period


def _read_digital_time(message: Message, match: Match) -> Token | None:
    return _build_time(message, match, is_digital=True)


def _read_dotted_time(message: Message, match: Match) -> Token | None:
    is_amount = message.has_label(match.start(), "fare", "total", "payout", "surcharge")
    return None if is_amount else _build_time(message, match, is_digital=True)


def _read_spoken_time(message: Message, match: Match) -> Token | None:
    start = match.start()
    if match[0] == "一点" and message.search_before(start, IDIOM_PREFIX_PATTERN):
        return None
    if STOP_COUNT_PATTERN.match(message.text, start) and message.search_before(start, EARLIER_TIME_PATTERN):
        return None
    return _build_time(message, match, is_digital=False)


def _read_cued_time(message: Message, match: Match) -> Token | None:
    start, end = match.span()
    if message.search_before(start, FLIGHT_PREFIX_PATTERN) or STREET_NAME_PATTERN.match(message.text, end):
        return None
    is_cued = message.search_before(start, CUE_BEFORE_PATTERN) or CUE_AFTER_PATTERN.match(message.text, end)
    return _build_time(message, match, is_digital=False) if is_cued else None


def _read_named_hour(message: Message, match: Match) -> Token:
    hour = int(get_term_value("named_hour", match["name"]))
    before = message.search_before(match.start(), MINUTES_BEFORE_PATTERN)
    if not before or not message.is_unclaimed(*before.span()):
        return Token(Kind.TIME, *match.span(), WrittenTime(hour, 0, is_24_hour=True))
    minute = int(before["minute"] or get_term_value("minute_word", before["word"]))
    clock = (hour - 1, 60 - minute) if before["relation"] == "to" else (hour, minute)
    return Token(Kind.TIME, before.start(), match.end(), WrittenTime(*clock, is_24_hour=True))


def _read_period(message: Message, match: Match) -> Token | None:
    if match[0].isascii() and message.search_before(match.start(), GREETING_PREFIX_PATTERN):
        return None
    return Token(Kind.PERIOD, *match.span(), get_term_value("period", match[0]))


def _read_duration(_: Message, match: Match) -> Token:
    count = float(match["count"]) if "." in match["count"] else parse_integer(match["count"]) or 0
    if match["minutes"]:
        return Token(Kind.DURATION, *match.span(), timedelta(minutes=count))
    return Token(Kind.DURATION, *match.span(), timedelta(hours=count + (0.5 if match["half"] else 0)))


def _read_charter_hours(_: Message, match: Match) -> Token:
    return build_token(Kind.DURATION, match.span(), "charter", value=timedelta(hours=int(match["count"])))
