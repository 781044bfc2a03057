"""Changes by an interval: 延後一小時, "half an hour earlier"."""

from datetime import timedelta

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value, load_terms

HOURS = r"(?:(?P<hours>{small}|\ban)(?P<and_half>个半| and a half)?|(?P<half>半|half an)) ?{hour_unit}"
INTERVAL = rf"(?:{HOURS}|(?P<minutes>{{small}}) ?{{minute_unit}})"
SHIFT_PATTERNS = (
    # 提早10分鐘到 asks the driver to be early and changes nothing.
    compile_pattern(rf"(?P<word>{{shift_word}})(?:了| by)? ?{INTERVAL}(?! ?[到抵在至来])"),
    compile_pattern(rf"(?=[\dah]){INTERVAL} (?P<word>later|earlier)"),
)
HYPOTHESIS_PATTERN = compile_pattern(r"(?:[如若请]|可能|\bif |\bmay |\bmight )[^,.。\n]*\Z")


def recognize_shifts(message: Message) -> None:
    message.claim_matches(_read_shift, *SHIFT_PATTERNS)


def _read_shift(message: Message, match: Match) -> Token | None:
    if message.search_before(match.start(), HYPOTHESIS_PATTERN):
        return None
    hours = (parse_integer(match["hours"] or "0") or 0) + 0.5 * bool(match["half"] or match["and_half"])
    interval = timedelta(hours=hours, minutes=parse_integer(match["minutes"] or "0") or 0)
    sign = int(get_term_value("shift_word", match["word"]))
    tags = ["flight_delay"] if match["word"] in load_terms("flight_delay_word") else []
    return build_token(Kind.SHIFT, match.span(), "change", *tags, value=sign * interval)
