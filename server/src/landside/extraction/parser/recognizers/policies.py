"""Terms of service, whose times and prices are not the trip's."""

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

TIME_RANGE = r"(?=[夜深(\d])(?:夜间|深夜)? ?\(?\d\d:?\d\d ?[-~至到] ?\d\d:?\d\d\)? ?"
REST_OF_HAN_CLAUSE = r"(?<={han})(?:[^\s\x00,。;!()]|(?<=\d),(?=\d)| (?=[\d$])){0,30}"
# The commas of "Friday, Oct 8, 2027" end no clause.
REST_OF_LATIN_CLAUSE = (
    r"(?:{weekday},|[^\n\x00,.;!()]|[.,](?=\d)|,(?= 20[23]\d\b)|(?<=20[23]\d),(?= \d\d?:)){0,80}"
)
POLICY_PATTERNS = (
    compile_pattern(rf"{TIME_RANGE}(?:另?加收?|\+) ?\$?\d+"),
    compile_pattern(rf"{{policy}}(?:{REST_OF_HAN_CLAUSE}|{REST_OF_LATIN_CLAUSE})"),
    # A vehicle's capacity: (max 3 passengers, 2 bags).
    compile_pattern(r"\({capacity_word}\.? ?\d[^()\n]{0,40}\)"),
    # Insurance cover: 500萬乘客險.
    compile_pattern(r"保[险额]? ?\d{3,4} ?万|(?<!\d)\d{3,4} ?万{han}{0,3}[险保]"),
    # A price list: 安全座椅每張200.
    compile_pattern(r"{child_seat_word}?每[张个处点件] ?[加+]?\$?\d{2,4}"),
)
ROUTE_WORD_PATTERN = compile_pattern(r"[路街巷]|[饭酒]店|上车|刷卡|付现|接(?![单受])|载(?!\d)")


def recognize_policies(message: Message) -> None:
    message.claim_matches(_read_policy, *POLICY_PATTERNS)


def _read_policy(_: Message, match: Match) -> Token | None:
    """請於 introduces a deadline for replying, but also the pick-up itself."""
    return None if ROUTE_WORD_PATTERN.search(match[0]) else Token(Kind.REMARK, *match.span())
