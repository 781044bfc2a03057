"""Airports and terminals."""

import re

from landside.extraction.parser.message import Message
from landside.extraction.parser.numerals import read_digits
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value
from landside.geo.gazetteer import AirportMention, find_airport_mentions, get_airport

TAOYUAN_TERMINAL_PATTERN = compile_pattern(r"桃(?=[一二12](?![\d位人大件]))")
# The lookarounds leave 機場接送 and "airport pick-up" to the keywords.
AIRPORT_WORD_PATTERN = compile_pattern(
    r"(?:国际)?(?:机场|空港)(?!接[送机]|送机|捷运|路)|\b(?:international )?airport\b(?! (?:pick|drop|transfer|r(?:oa)?d))"
)
TERMINAL_PATTERNS = (
    compile_pattern(
        r"(?<![a-z\d])(?:terminal|term|t)[ .-]?(?P<name>[1-8])(?!:?\d|[a-z])(?:{terminal_word})?"
    ),
    compile_pattern(r"第? ?(?<!\d)(?P<name>[1-5一二三四五]) ?{terminal_word}(?![班空])"),
    compile_pattern(r"(?:航厦|航站楼) ?(?P<name>[1-5])(?![\d:/人位])"),
    compile_pattern(r"\bterm(?:inal|\.)? (?P<name>[a-h])\b"),
    compile_pattern(
        r"(?P<name>{named_terminal}) ?(?:terminal|航厦|航站楼)|terminal (?P<other>{named_terminal})"
    ),
)
TRAILING_TERMINAL_PATTERN = compile_pattern(
    r"(?:(?<=桃)|(?<=桃机))[一二12](?![\d位人大件:/点月])|(?<=[a-z])[1-8]\b(?![:/])| \(?(?:north|south|[ns])\b"
)
VEHICLE_MAKE_PATTERN = compile_pattern(r"(?:福斯|大众|vw|volkswagen|车[型款]:?) ?\Z")
LABELED_TERMINAL_PATTERN = compile_pattern(r"(?<![\w/:])(?P<name>[1-8a-h一二三]|{named_terminal})(?![\w/:])")


def recognize_airports(message: Message) -> None:
    mentions = find_airport_mentions(message.unclaimed, message.context.country_code)
    airports = [_read_mention(message, mention) for mention in mentions if not mention.is_ambiguous]
    airports += [
        Token(Kind.AIRPORT, *match.span(), get_airport("TPE"))
        for match in message.find_matches(TAOYUAN_TERMINAL_PATTERN)
    ]
    message.claim_tokens(airports)
    for pattern in TERMINAL_PATTERNS:
        message.claim_matches(
            pattern,
            lambda match: (
                None if message.is_preceded_by(match.start(), VEHICLE_MAKE_PATTERN) else _read_terminal(match)
            ),
        )
    message.claim_tokens(_read_trailing_terminal(message, airport) for airport in airports)
    message.claim_matches(
        LABELED_TERMINAL_PATTERN,
        lambda match: _read_terminal(match) if message.has_label(match.start(), "terminal") else None,
    )
    message.claim_matches(AIRPORT_WORD_PATTERN, lambda match: Token(Kind.AIRPORT, *match.span()))


def _read_mention(message: Message, mention: AirportMention) -> Token:
    is_abroad = mention.airport.country_code != message.context.country_code
    tags = frozenset({"abroad"} if is_abroad else ())
    return Token(Kind.AIRPORT, mention.start, mention.end, mention.airport, tags)


def _normalize_terminal(name: str) -> str:
    return read_digits(name) or get_term_value("named_terminal", name) or name.upper()


def _read_terminal(match: re.Match[str]) -> Token:
    return Token(Kind.TERMINAL, *match.span(), _normalize_terminal(match["name"] or match["other"]))


def _read_trailing_terminal(message: Message, airport: Token) -> Token | None:
    """Read a terminal that has no word of its own: 桃二, "Gatwick North"."""
    match = TRAILING_TERMINAL_PATTERN.match(message.text, airport.end)
    if not match or match[0] != message.unclaimed[match.start() : match.end()]:
        return None
    name = match[0].strip(" (")
    return Token(Kind.TERMINAL, match.end() - len(name), match.end(), _normalize_terminal(name))
