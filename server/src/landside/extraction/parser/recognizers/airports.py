"""Airports and terminals."""

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import read_digits
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, find_term_value, load_terms
from landside.geo.gazetteer import AirportMention, find_airport_mentions, get_airport

SHORT_TERMINAL = r"[一二12](?![\d位人大件:/点月])"
TAOYUAN_INITIAL_PATTERN = compile_pattern(rf"桃(?={SHORT_TERMINAL})")
AIRPORT_WORD_PATTERN = compile_pattern(r"{airport_word}(?! ?{airport_compound})")
NON_AIRPORT_PATTERN = compile_pattern(r"{non_airport_phrase}")
# No airport in Taiwan has these terminals, and drivers there call a Volkswagen van by its generation.
TAIWAN_VAN_PATTERN = compile_pattern(r"t(?<![a-z\d\x00]t)(?<!\x00 t)[56](?![a-z\d:])")
TERMINAL_PATTERNS = (
    compile_pattern(r"t(?<![a-z\d]t)(?:erm|erminal)?[ .-]?(?P<name>[1-8])(?!:?\d|[a-z]){terminal_word}?"),
    compile_pattern(r"第? ?(?<!\d)(?P<name>[1-5一二三四五]) ?{terminal_word}(?![班空])"),
    compile_pattern(r"航(?:厦|站楼) ?(?P<name>[1-5])(?![\d:/人位])"),
    compile_pattern(r"term(?:inal|\.)? (?P<name>[a-h]|{named_terminal})\b"),
    compile_pattern(r"(?P<name>{named_terminal}) ?(?:terminal|航厦|航站楼)"),
)
# Terminals that have no word of their own: 桃二, LHR5, "Gatwick North".
TRAILING_TERMINAL_PATTERN = compile_pattern(
    rf"(?:(?<=桃)|(?<=桃机)){SHORT_TERMINAL}|(?<=[a-z])[1-8]\b(?![:/])| \(?(?:north|south|[ns])\b"
)
LABELED_TERMINAL_PATTERN = compile_pattern(r"(?<![\w/:])(?P<name>[1-8a-h一二三]|{named_terminal})(?![\w/:])")
VEHICLE_MAKE_PATTERN = compile_pattern(r"(?:{vehicle_make}|车[型款]:?) ?\Z")


def recognize_airports(message: Message) -> None:
    airports = [_read_mention(message, mention) for mention in _find_certain_mentions(message)]
    initials = message.find_matches(TAOYUAN_INITIAL_PATTERN)
    airports += [Token(Kind.AIRPORT, *match.span(), get_airport("TPE")) for match in initials]
    message.claim_tokens(airports)
    message.claim_matches(_read_non_airport_phrase, NON_AIRPORT_PATTERN)
    if message.context.country_code == "TW":
        message.claim_matches(_read_van, TAIWAN_VAN_PATTERN)
    message.claim_matches(_read_terminal, *TERMINAL_PATTERNS)
    message.claim_tokens(_read_trailing_terminal(message, airport) for airport in airports)
    values = message.find_labeled_values(LABELED_TERMINAL_PATTERN, "terminal")
    message.claim_tokens(_read_terminal(message, match) for _, match in values)
    message.claim_matches(lambda _, match: Token(Kind.AIRPORT, *match.span()), AIRPORT_WORD_PATTERN)


def _find_certain_mentions(message: Message) -> list[AirportMention]:
    mentions = find_airport_mentions(message.unclaimed, message.context.country_code)
    # `recognize_known_places` claims the others, after times and counts have had their turn.
    message.possible_airports = [
        mention
        for mention in mentions
        if mention.is_ambiguous
        and mention.airport.country_code == message.context.country_code
        and message.text[mention.start : mention.end] not in load_terms("multi_airport_city")
    ]
    return [mention for mention in mentions if not mention.is_ambiguous]


def _read_mention(message: Message, mention: AirportMention) -> Token:
    tags = () if mention.airport.country_code == message.context.country_code else ("abroad",)
    return build_token(Kind.AIRPORT, (mention.start, mention.end), *tags, value=mention.airport)


def _read_non_airport_phrase(_: Message, match: Match) -> Token:
    return build_token(Kind.KEYWORD, match.span(), "point_to_point")


def _read_van(message: Message, match: Match) -> Token | None:
    is_read_with_make = message.search_before(match.start(), VEHICLE_MAKE_PATTERN)
    return None if is_read_with_make else Token(Kind.VEHICLE, *match.span())


def _normalize_terminal(name: str) -> str:
    return read_digits(name) or find_term_value("named_terminal", name) or name.upper()


def _read_terminal(message: Message, match: Match) -> Token | None:
    if message.search_before(match.start(), VEHICLE_MAKE_PATTERN):
        return None
    return Token(Kind.TERMINAL, *match.span(), _normalize_terminal(match["name"]))


def _read_trailing_terminal(message: Message, airport: Token) -> Token | None:
    match = TRAILING_TERMINAL_PATTERN.match(message.text, airport.end)
    if not match or not message.is_unclaimed(*match.span()):
        return None
    name = match[0].strip(" (")
    return Token(Kind.TERMINAL, match.end() - len(name), match.end(), _normalize_terminal(name))
