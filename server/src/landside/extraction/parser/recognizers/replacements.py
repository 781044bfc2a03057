"""Cancellations that are the reason for a new order: "our train got cancelled, can you take us at 11?"."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.recognizers.place_runs import FILLER_TAGS, PART_TAGS
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token, select_tokens
from landside.extraction.parser.vocabulary import compile_pattern

MAX_CUE_COUNT = 20
MAX_ORDER_LENGTH = 60

CARRIER_PATTERN = compile_pattern(r"{other_carrier}(?:{han}{0,4}|(?:'s)?(?: [a-z]+){0,3} )\Z")
REQUEST_PATTERN = compile_pattern(r"(?<!不){booking_request}")


def recognize_replacements(message: Message) -> None:
    for cue in select_tokens(message.tokens, "cancel")[:MAX_CUE_COUNT]:
        if message.search_before(cue.start, CARRIER_PATTERN) and _precedes_request(message, cue):
            cue.tags = FILLER_TAGS


def _precedes_request(message: Message, cue: Token) -> bool:
    following = cue.list_after(MAX_ORDER_LENGTH, Gap.PARAGRAPH)
    is_order = contains_token(following, Kind.TIME) and contains_token(following, *PART_TAGS)
    if not is_order or contains_token(following, "existing_trip", "cancel"):
        return False
    return REQUEST_PATTERN.search(message.text, cue.end, following[-1].end) is not None
