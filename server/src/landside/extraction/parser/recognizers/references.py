"""References to a booking, which resemble phone numbers and flights, and to an item of a list."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

CODE = r"(?=[a-z-]{0,4}\d[a-z\d-]{3})(?!\d{4}(?:-\d\d-|hrs)|\d+[ap]m|[a-z]{2}\d{1,4}\b)[a-z\d-]{5,24}"
REFERENCE_PATTERN = compile_pattern(rf"(?:{{reference_word}} ?[#:]? ?|#){CODE}")
ITEM_PATTERN = compile_pattern(
    r"第(?P<han>{small})[趟笔单个]|\b(?:job|trip|number|no\.?) ?#?(?P<latin>\d)(?= (?:is|has|cancel))"
)


def recognize_references(message: Message) -> None:
    message.claim_matches(REFERENCE_PATTERN, lambda match: Token(Kind.REMARK, *match.span()))
    message.claim_matches(
        ITEM_PATTERN,
        lambda match: Token(Kind.ITEM, *match.span(), parse_integer(match["han"] or match["latin"]) or 0),
    )
