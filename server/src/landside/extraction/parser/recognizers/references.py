"""References to a booking, which resemble phone numbers and flights, and to an item of a list."""

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

NOT_A_TRIP_VALUE = r"(?!\d{4}(?:-\d\d-|hrs)|\d+[ap]m|[a-z]{2}\d{1,4}\b)"
CODE = rf"(?=[a-z-]{{0,4}}\d[a-z\d-]{{3}}){NOT_A_TRIP_VALUE}[a-z\d-]{{5,24}}"
REFERENCE_PATTERN = compile_pattern(rf"(?:{{reference_word}}(?: no\.?| id)? ?[#:]? ?|#){CODE}")
# An id without a cue: A0901-2276, JOB-0901-22.
HYPHENATED_ID_PATTERN = compile_pattern(
    r"(?<![a-z\d])(?:[a-z]\d{4}-\d{2,4}|[a-z]{2,4}-\d{4}-\d{2,3})(?![\d:/-])(?! \d{3}\b)"
)
NUMBERED_ITEM_PATTERN = compile_pattern(r"{numbered_item}(?:是| is)? ?#?\d{3,4}(?![\d:点]| ?(?:hrs|[ap]m))")
TRAIN_PATTERN = compile_pattern(r"\d(?<![\d:]\d)\d{2,3} ?车?次")
ITEM_PATTERNS = (
    compile_pattern(r"第(?P<position>{small})[趟笔单个组]"),
    compile_pattern(r"{item_word} ?#?(?P<position>\d)(?= (?:is|has|cancel))"),
)


def recognize_references(message: Message) -> None:
    message.claim_matches(
        lambda _, match: Token(Kind.REMARK, *match.span()),
        REFERENCE_PATTERN,
        HYPHENATED_ID_PATTERN,
        NUMBERED_ITEM_PATTERN,
        TRAIN_PATTERN,
    )
    message.claim_matches(_read_item, *ITEM_PATTERNS)


def _read_item(_: Message, match: Match) -> Token:
    return Token(Kind.ITEM, *match.span(), parse_integer(match["position"]) or 0)
