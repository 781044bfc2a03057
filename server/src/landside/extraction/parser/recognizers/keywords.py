"""Cue words, punctuation that links places, and whatever text no recognizer claims."""

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_decimal
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern

ITEM_NUMBER = r"(?<![^\n \x00])(?:\(?[1-9]\d?\)|[1-9]\d?[.、](?!\d(?![\d\x00]{3})))"
ITEM_HEADING = r"{item_word} ?#?(?:\d\d?|[a-e]):"
BEFORE_VALUE = r"(?= ?[:\]\x00-])"
SYMBOL_PATTERNS = (
    (
        ("list_marker",),
        compile_pattern(rf"(?=[(\d]){ITEM_NUMBER}|^(?:[-•·*] |#\d\d?\b|[a-e]\) |{ITEM_HEADING})"),
    ),
    (("list_marker",), compile_pattern(r"^(?:\({han_small}\)|{han_small}、)")),
    (("outbound_leg",), compile_pattern(rf"^{{bullet}}{{outbound_heading}}{BEFORE_VALUE}")),
    (("return_leg",), compile_pattern(rf"^{{bullet}}{{return_heading}}{BEFORE_VALUE}")),
    # A line of one verb heads the list below it.
    (("from_airport",), compile_pattern(r"^{bullet}\[?接\]?(?=\n\x00|\n\d{4})")),
    (("to_airport",), compile_pattern(r"^{bullet}\[?送\]?(?=\n\x00|\n\d{4})")),
    (("arrow", "round_trip"), compile_pattern(r"[⇄⇆↔⇔]|<-{0,2}>")),
    (("arrow",), compile_pattern(r"(?=[-=>→~])(?<!^)(?:[-=]{0,2}[>→]{1,3}|~)")),
    (("total",), compile_pattern(r"=(?<=\x00=|\d=)(?= ?[\d\x00])")),
    (("cash",), compile_pattern(r"现(?<!{han}现)(?!{han})")),
    # After a value or a Chinese word, this is not the noun of "sorry for the delay".
    (("change",), compile_pattern(r"delay\b(?:(?<=[\x00{han_range}]delay)|(?<=[\x00{han_range}] delay))")),
    (("and", "after"), compile_pattern(r"\+")),
    (("and",), compile_pattern(r"、|/(?<=[\x00{han_range}]/)(?=[\x00{han_range}])")),
    (
        ("title_before",),
        compile_pattern(r"{title_before}(?:\.| ?(?:and|&) ?(?:mrs\.?|missus))?(?= ?[a-z\x00])"),
    ),
    (("title_after",), compile_pattern(r"(?={title_after})(?:(?<={han})|(?<={han} )){title_after}")),
)
SHORT_TITLE_PATTERN = compile_pattern(r"{surname}(?P<title>{short_title})(?![共计价部站路街医院平])")
# The letter of a list id such as A01 is no word.
CODE_PATTERN = compile_pattern(r"\b[a-w]\d{1,3}\b")
HYPHEN_PATTERN = compile_pattern(r"-(?<![\n-]-)-?(?!-)")
COMPOUND_WORD_PATTERN = compile_pattern(r"(?<=[a-z\d])-[a-z\d](?<!\d{4}-\d)")
NUMBER_PATTERN = compile_pattern(r"(?=\d)(?<![a-z\d]){decimal}(?![a-z])")
WORD_PATTERN = compile_pattern(r"{han}+|[^\W_{han_range}]+(?:['-][a-z]+)*")


def recognize_keywords(message: Message) -> None:
    for tags, pattern in SYMBOL_PATTERNS:
        if matches := message.find_matches(pattern):
            message.claim_tokens([build_token(Kind.KEYWORD, match.span(), *tags) for match in matches])
    message.claim_tokens(_find_route_hyphens(message))
    message.claim_matches(_read_code, CODE_PATTERN)
    terms = message.find_terms("cues", "stop_words", "places")
    message.claim_tokens(build_token(Kind.KEYWORD, (term.start, term.end), *term.values) for term in terms)
    message.claim_matches(_read_short_title, SHORT_TITLE_PATTERN)


def _find_route_hyphens(message: Message) -> list[Token]:
    """A hyphen is an arrow, unless it lies inside a name such as Royal-Nikko."""
    hyphens = message.find_matches(HYPHEN_PATTERN)
    if not hyphens:
        return []
    values = [token for token in message.tokens if token.kind is not Kind.KEYWORD]
    value_edges = {offset for token in values for offset in (token.start, token.end)}
    return [
        build_token(Kind.KEYWORD, match.span(), "arrow", "dash")
        for match in hyphens
        if value_edges.intersection(match.span())
        or not COMPOUND_WORD_PATTERN.match(message.text, match.start())
    ]


def _read_code(_: Message, match: Match) -> Token:
    return Token(Kind.TEXT, *match.span())


def _read_short_title(_: Message, match: Match) -> Token:
    return build_token(Kind.KEYWORD, match.span("title"), "title_after")


def recognize_remaining_text(message: Message) -> None:
    """Claim each bare number, each run of Chinese characters and each word of other scripts."""
    message.claim_matches(_read_number, NUMBER_PATTERN)
    message.claim_matches(lambda _, match: Token(Kind.TEXT, *match.span()), WORD_PATTERN)


def _read_number(_: Message, match: Match) -> Token:
    return Token(Kind.NUMBER, *match.span(), parse_decimal(match[0]))
