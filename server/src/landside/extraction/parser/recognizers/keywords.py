"""Cue words, punctuation that links places, and whatever text no recognizer claims."""

import re
from decimal import Decimal

from landside.extraction.parser.message import Message
from landside.extraction.parser.recognizers.amounts import DECIMAL
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

SYMBOL_PATTERNS = (
    (
        ("list_marker",),
        compile_pattern(
            r"(?:^|(?<=[ \x00]))(?:\(?[1-9]\d?\)|[1-9]\d?[.、](?!\d(?![\d\x00]{3})))|^[-•·*] |^#\d\d?\b"
        ),
    ),
    (("outbound_leg",), compile_pattern(r"^{bullet}{leg_heading_outbound}(?= ?[:\]-]| ?\x00)")),
    (("return_leg",), compile_pattern(r"^{bullet}{leg_heading_return}(?= ?[:\]-]| ?\x00)")),
    (("arrow", "round_trip"), compile_pattern(r"[⇄⇆↔⇔]|<-{0,2}>")),
    (
        ("arrow",),
        compile_pattern(r"(?<!^)(?:[-=]{0,2}[>→]{1,3}|~|(?<![a-z\d-])-{1,2}(?!-)|(?<!-)-(?![a-z\d-]))"),
    ),
    (("arrow",), compile_pattern(r"(?<=\d{4})-(?=\d{4})")),
    (("and",), compile_pattern(r"[+、]|(?<=[\x00{han_range}])/(?=[\x00{han_range}])")),
    (("title_before",), compile_pattern(r"{title_before}(?:\.| and mrs\.?| ?& ?mrs\.?)?(?= ?[a-z])")),
)
HAN_TITLE_PATTERN = compile_pattern(r"(?:(?<={han})|(?<={han} )){title_after}")
SHORT_TITLE_PATTERN = compile_pattern(r"{surname}(?P<title>{short_title})(?![共计价部站路街医院平])")
HYPHEN_PATTERN = compile_pattern(r"(?<!^)(?<!-)-{1,2}(?!-)")
COMPOUND_WORD_PATTERN = compile_pattern(r"(?<=[a-z\d])-[a-z\d](?<!\d{4}-\d)")
REMAINDER_PATTERN = compile_pattern(
    rf"(?P<number>(?<![a-z\d]){DECIMAL}(?![a-z]))|{{han}}+|(?:(?!{{han}})[^\W_]|(?<=[a-z])['-](?=[a-z]))+"
)


def recognize_keywords(message: Message) -> None:
    for tags, pattern in SYMBOL_PATTERNS:
        message.claim_tokens(_build_keyword(match.span(), *tags) for match in message.find_matches(pattern))
    message.claim_tokens(_find_route_hyphens(message))
    message.claim_matches(HAN_TITLE_PATTERN, lambda match: _build_keyword(match.span(), "title_after"))
    message.claim_matches(
        SHORT_TITLE_PATTERN, lambda match: _build_keyword(match.span("title"), "title_after")
    )
    terms = message.find_terms("cues", "stop_words", "places")
    message.claim_tokens(_build_keyword((term.start, term.end), *term.values) for term in terms)


def _find_route_hyphens(message: Message) -> list[Token]:
    """A hyphen is an arrow, unless it lies inside a name such as Royal-Nikko."""
    values = [token for token in message.tokens if token.kind is not Kind.KEYWORD]
    value_edges = {offset for token in values for offset in (token.start, token.end)}
    return [
        _build_keyword(match.span(), "arrow")
        for match in message.find_matches(HYPHEN_PATTERN)
        if value_edges.intersection(match.span())
        or not COMPOUND_WORD_PATTERN.match(message.text, match.start())
    ]


def _build_keyword(span: tuple[int, int], *tags: str) -> Token:
    return Token(Kind.KEYWORD, *span, tags=frozenset(tags))


def recognize_remaining_text(message: Message) -> None:
    """Claim each bare number, each run of Chinese characters and each word of other scripts."""
    message.claim_matches(REMAINDER_PATTERN, _read_remainder)


def _read_remainder(match: re.Match[str]) -> Token:
    if match["number"]:
        return Token(Kind.NUMBER, *match.span(), Decimal(match[0].replace(",", "")))
    return Token(Kind.TEXT, *match.span())
