"""Stage 2: masks text that looks like trip data but is not: send times, mail headers, terms of service."""

import re
from collections import Counter
from collections.abc import Iterator

from landside.extraction.parser.message import Message
from landside.extraction.parser.vocabulary import compile_pattern, load_tag_index
from landside.geo.gazetteer import find_airport_mentions, find_place_mentions

Range = tuple[int, int]

MINUTES_PER_DAY = 24 * 60
MAX_MESSAGE_AGE_MINUTES = 90
MIN_REPOST_LENGTH = 30

STAMP_DATE = r"\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{1,4})?"
STAMP_TIME = r"(?:[上下]午|凌晨|晚上|中午)? ?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?"
STAMP = rf"(?:{STAMP_DATE},? {STAMP_TIME}|{STAMP_TIME},? {STAMP_DATE})"
NOISE_PATTERNS = (
    compile_pattern(rf"^\[(?:{STAMP}|{STAMP_TIME})\] ?[^:\n]{{1,30}}:(?!\d)"),
    compile_pattern(rf"^{STAMP_DATE}, {STAMP_TIME} - [^:\n]{{1,30}}:(?!\d)"),
    compile_pattern(r"^on .{5,80} wrote:$"),
    compile_pattern(r"^(?:from|to|cc|寄件者|寄件人|收件者|收件人|发件人) ?:.{0,80}@[\w-]+\.\w.{0,80}$"),
    compile_pattern(r"(?:https?://|www\.)[!-~]+|(?<![\w.+-])[a-z\d_.+-]{1,64}@[a-z\d-]+\.[a-z.]+"),
    compile_pattern(r"[☐□⬜◻] ?\w{1,12}"),
    compile_pattern(rf"^(?:已读|read|seen|delivered) ?\d{{0,3}}(?: {STAMP_TIME})?$"),
)
MAIL_DATE_PATTERN = compile_pattern(
    r"^{mail_header} ?:.*@.*\n(?P<after>{mail_date} ?:.*)|^(?P<before>{mail_date} ?:.*)\n{mail_subject} ?:"
)
LOG_DATE_PATTERN = compile_pattern(
    r"^(?:{weekday},? )?(?:\d{4}[/.]\d\d?[/.]\d\d?|\d\d?/\d\d?/\d{4}) ?\(?(?:{week_word}?{weekday_numeral}|{weekday})?\)?$"
)
LOG_LINE_PATTERN = compile_pattern(
    r"^(?P<period>[上下]午)? ?(?P<hour>\d\d?):(?P<minute>\d\d)(?: ?(?P<suffix>[ap])m)? (?P<sender>[^\s\d~>→-]\S{0,19})(?= (?P<body>.+))"
)
PARAGRAPH_PATTERN = compile_pattern(r"^.+(?:\n.+)*")
SCHEDULE_PATTERN = compile_pattern(r"\d[/:点月]\d|\d{4}|{day_offset}")


def mask_noise(message: Message) -> None:
    message.mask_ranges(_find_chat_log_prefixes(message))
    mail_dates = message.find_matches(MAIL_DATE_PATTERN)
    message.mask_ranges(match.span("after" if match["after"] else "before") for match in mail_dates)
    for pattern in NOISE_PATTERNS:
        message.mask_ranges(match.span() for match in message.find_matches(pattern))
    message.mask_ranges(_find_repeated_paragraphs(message))


def _find_repeated_paragraphs(message: Message) -> Iterator[Range]:
    seen_paragraphs = set()
    for paragraph in message.find_matches(PARAGRAPH_PATTERN):
        if (
            paragraph[0] in seen_paragraphs
            and len(paragraph[0]) >= MIN_REPOST_LENGTH
            and SCHEDULE_PATTERN.search(paragraph[0])
        ):
            yield paragraph.span()
        seen_paragraphs.add(paragraph[0])


def _find_chat_log_prefixes(message: Message) -> Iterator[Range]:
    """Find the `14:02 sender` prefixes of a LINE log, which resemble the `05:30 place` lines of a list."""
    lines = list(message.find_matches(LOG_LINE_PATTERN))
    sender_counts = Counter(line["sender"] for line in lines)
    senders = {sender for sender in sender_counts if not _is_trip_word(message, sender)}
    if not senders:
        return
    log_dates = [match.span() for match in message.find_matches(LOG_DATE_PATTERN)]
    is_conversation = any(sender_counts[sender] > 1 for sender in senders)
    lines = [
        line
        for line in lines
        if line["sender"] in senders
        or (is_conversation and (log_dates or sender_counts[line["sender"]] > 1 or _is_recent(message, line)))
    ]
    has_schedule = any(SCHEDULE_PATTERN.search(line["body"]) for line in lines)
    if is_conversation or (has_schedule and (log_dates or _is_recent(message, lines[-1]))):
        yield from (span for span in log_dates if span[0] < lines[-1].start())
        yield from (line.span() for line in lines)


def _is_trip_word(message: Message, word: str) -> bool:
    country_code = message.context.country_code
    mentions = [*find_airport_mentions(word, country_code), *find_place_mentions(word, country_code)]
    keywords = load_tag_index("cues", "places").find_matches(word)
    trip_tags = {
        "fetch",
        "deliver",
        "from_airport",
        "to_airport",
        "pickup",
        "hotel",
        "hotel_brand",
        "landmark",
    }
    has_trip_keyword = any(trip_tags.intersection(keyword.values) for keyword in keywords)
    is_title = word.rstrip(".") in ("mr", "mrs", "ms", "dr")
    return bool(mentions) or has_trip_keyword or is_title or re.match(r"[a-z]{2}\d", word) is not None


def _is_recent(message: Message, line: re.Match[str]) -> bool:
    hour = int(line["hour"])
    if line["period"] == "下午" or line["suffix"] == "p":
        hour = hour % 12 + 12
    now = message.context.local_now
    age_minutes = ((now.hour - hour) * 60 + now.minute - int(line["minute"])) % MINUTES_PER_DAY
    return age_minutes <= MAX_MESSAGE_AGE_MINUTES
