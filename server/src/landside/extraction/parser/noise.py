"""Stage 2: masks text that looks like trip data but is not: send times, mail headers and reposts."""

from collections import Counter
from collections.abc import Iterator

from landside.extraction.parser.message import Match, Message, Range
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index, load_tags
from landside.geo.gazetteer import find_airport_mentions, find_place_mentions

MINUTES_PER_DAY = 24 * 60
MAX_MESSAGE_AGE_MINUTES = 90
MIN_REPOST_LENGTH = 30
TRIP_WORD_TAGS = load_tags("trip_words")

STAMP_DATE = r"\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{1,4})?"
STAMP_TIME = r"{period}? ?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?"
SENDER = r"[^:\n]{1,30}:(?!\d)"
QUOTE_HEADING_PATTERN = compile_pattern(r"^(?:> ?)?.{5,80}(?:wrote|写道):$")
BODY_TIME_PATTERN = compile_pattern(r"^(?!{mail_date} ?:).*?\d(?::\d\d|点| ?[ap]m)")
NOISE_PATTERNS = (
    # WhatsApp's prefixes on iOS and on Android.
    compile_pattern(rf"^\[(?:{STAMP_DATE},? )?{STAMP_TIME}(?:,? {STAMP_DATE})?\] ?{SENDER}"),
    compile_pattern(rf"^{STAMP_DATE}, {STAMP_TIME} - {SENDER}"),
    compile_pattern(rf"^{{read_receipt}} ?\d{{0,3}}(?: {STAMP_TIME})?$"),
    compile_pattern(rf"^{STAMP_TIME} .{{0,24}}{{unsent_notice}}"),
    QUOTE_HEADING_PATTERN,
    compile_pattern(r"^{mail_party} ?:.{0,80}@[\w-]+\.\w.{0,80}$"),
    compile_pattern(r"(?:https?://|www\.)[!-~]+"),
    compile_pattern(r"(?<![a-z\d_.+-])[a-z\d_.+-]{1,64}@[a-z\d-]+\.[a-z.]+"),
    # An option that is not ticked.
    compile_pattern(r"[☐□⬜◻] ?\w{1,12}"),
)
MAIL_DATE_PATTERNS = (
    compile_pattern(r"^{mail_party} ?:.{0,80}@.*\n(?P<date>{mail_date} ?:.*)"),
    compile_pattern(r"^(?P<date>{mail_date} ?:.*)\n{mail_subject} ?:"),
)
LOG_DATE = r"(?:\d{4}[/.]\d\d?[/.]\d\d?|\d\d?/\d\d?/\d{4})"
LOG_WEEKDAY = r"(?:{week_word}?{weekday_numeral}|{weekday})"
LOG_DATE_PATTERN = compile_pattern(rf"^(?:{{weekday}},? )?{LOG_DATE} ?\(?{LOG_WEEKDAY}?\)?$")
LOG_TIME = r"(?P<period>[上下]午)? ?(?P<hour>\d\d?):(?P<minute>\d\d)(?: ?(?P<meridiem>[ap])m)?"
LOG_LINE_PATTERN = compile_pattern(rf"^{LOG_TIME} (?P<sender>[^\s\d~>→-]\S{{0,19}})(?= (?P<body>.+))")
OPENING_LINE_PATTERN = compile_pattern(
    rf"\A\n*{LOG_TIME} (?P<sender>[^\s\d~>→-]\S{{0,19}})(?=(?P<body>.*)\n)"
)
TITLE_OR_FLIGHT_PATTERN = compile_pattern(r"{title_before}|[a-z]{2}\d")
PARAGRAPH_PATTERN = compile_pattern(r"^.+(?:\n.+)*")
CLOCK_PATTERN = compile_pattern(r"\d:\d\d|[\d{han_digits}]点|\d ?[ap]m|(?:0\d|{day_offset} ?\d\d)[0-5]\d")
SCHEDULE_PATTERN = compile_pattern(r"\d[/:点月]\d|\d{4}|{day_offset}")


def mask_noise(message: Message) -> None:
    message.mask_ranges(_find_chat_log_prefixes(message))
    message.mask_ranges(_find_opening_prefix(message))
    message.mask_ranges(_find_superseded_mail(message))
    for pattern in MAIL_DATE_PATTERNS:
        if matches := message.find_matches(pattern):
            message.mask_ranges(match.span("date") for match in matches)
    for pattern in NOISE_PATTERNS:
        if matches := message.find_matches(pattern):
            message.mask_ranges(match.span() for match in matches)
    message.mask_ranges(_find_reposts(message))


def _find_superseded_mail(message: Message) -> Iterator[Range]:
    """A reply that states a time replaces the mail that it quotes."""
    quotes = message.find_matches_in_text(QUOTE_HEADING_PATTERN)
    if quotes and BODY_TIME_PATTERN.search(message.text, 0, quotes[0].start()):
        yield quotes[0].start(), len(message.text)


def _find_reposts(message: Message) -> Iterator[Range]:
    seen_paragraphs = set()
    for paragraph in message.find_matches(PARAGRAPH_PATTERN):
        text = paragraph[0]
        if text in seen_paragraphs and len(text) >= MIN_REPOST_LENGTH and SCHEDULE_PATTERN.search(text):
            yield paragraph.span()
        seen_paragraphs.add(text)


def _find_chat_log_prefixes(message: Message) -> Iterator[Range]:
    """Find the `14:02 sender` prefixes of a LINE log, which resemble the `05:30 place` lines of a list."""
    lines = message.find_matches(LOG_LINE_PATTERN)
    if not lines:
        return
    line_counts = Counter(line["sender"] for line in lines)
    senders = {sender for sender in line_counts if not _has_trip_word(message, sender)}
    if not senders:
        return
    log_dates = [match.span() for match in message.find_matches(LOG_DATE_PATTERN)]
    is_conversation = any(line_counts[sender] > 1 for sender in senders)
    if is_conversation:
        senders |= {sender for sender, count in line_counts.items() if log_dates or count > 1}
    lines = [
        line for line in lines if line["sender"] in senders or (is_conversation and _is_recent(message, line))
    ]
    has_schedule = any(SCHEDULE_PATTERN.search(line["body"]) for line in lines)
    if is_conversation or (has_schedule and (log_dates or _is_recent(message, lines[-1]))):
        yield from (span for span in log_dates if span[0] < lines[-1].start())
        yield from (line.span() for line in lines)


def _find_opening_prefix(message: Message) -> Iterator[Range]:
    """Find the `14:02 sender` of one recent message whose trip is on the lines below."""
    for line in message.find_matches(OPENING_LINE_PATTERN):
        has_later_time = CLOCK_PATTERN.search(message.text, line.end("body"))
        if (
            has_later_time
            and _is_recent(message, line)
            and not _has_trip_word(message, line["sender"] + line["body"])
        ):
            yield line.span()


def _has_trip_word(message: Message, text: str) -> bool:
    country_code = message.context.country_code
    if TITLE_OR_FLIGHT_PATTERN.match(text) or find_place_mentions(text, country_code):
        return True
    keywords = load_tag_index("cues", "stop_words", "places").find_matches(text)
    has_keyword = any(TRIP_WORD_TAGS.intersection(keyword.values) for keyword in keywords)
    return has_keyword or bool(find_airport_mentions(text, country_code))


def _is_recent(message: Message, line: Match) -> bool:
    hour = int(line["hour"])
    if line["period"] == "下午" or line["meridiem"] == "p":
        hour = hour % 12 + 12
    now = message.context.local_now
    age_minutes = ((now.hour - hour) * 60 + now.minute - int(line["minute"])) % MINUTES_PER_DAY
    return age_minutes <= MAX_MESSAGE_AGE_MINUTES
