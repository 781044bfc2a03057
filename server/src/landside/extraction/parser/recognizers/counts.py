"""Numbers of passengers, bags and child seats."""

from functools import partial

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern

# Of a range such as 1-2, the upper bound counts.
RANGE_START = r"(?:(?<![\d:/])\d[-~](?=\d(?!\d)))?"
COUNT = rf"(?=[a\d{{han_digits}}]){RANGE_START}(?<![a-wyz])(?P<count>{{small}}|\ban?\b) ?"
COUNT_OF = rf"{COUNT}(?:[x*] ?|{{measure_word}} ?)?"
TIMES_COUNT = r" ?[*x] ?(?P<count>{small})"
# A number after its noun must not be the start of the next phrase: 行李 3人.
TRAILING_COUNT = (
    r" ?(?:[*x:=]|{count_link}){0,2} ?(?P<count>{small})(?! ?(?:[点号月人]|[大小](?!的)|{other_unit}))"
)

OTHER_QUANTITY_PATTERN = compile_pattern(
    r"(?=\d)(?<![\d.])\d{1,3}(?:\.\d)? ?-?(?!{size_unit}){other_unit}(?![北中南东市上])|{han_small}[岁辆]"
)
NO_CHILD_SEAT_PATTERN = compile_pattern(r"{negation} ?{child_seat_word}|{child_seat_word} ?{not_needed}")
CHILD_SEAT_PAIR_PATTERN = compile_pattern(
    r"{child_seat_word}[ 、和跟+]?{child_seat_word} ?各(?P<count>{small}){measure_word}?"
)
CHILD_SEAT_PATTERNS = (
    compile_pattern(rf"{{child_seat_word}}{TIMES_COUNT}"),
    compile_pattern(r"(?<![\d张个]){child_seat_word}(?P<count>\d)(?![\d:/人位件大点]){measure_word}?"),
    compile_pattern(rf"{COUNT_OF}(?:{{seat_style}} ?)?{{child_seat_word}}"),
    compile_pattern(rf"{{child_seat_word}}{TRAILING_COUNT}(?! [a-z]){{measure_word}}?"),
    compile_pattern(r"{child_seat_word}|(?<!\w)安(?: ?[*x]?(?P<count>\d)(?!\d))?(?!{han})"),
)

SIZE_GROUPS = ("large", "medium", "small", "infant")
LARGE_AND_MEDIUM = r"{digit_ahead}(?P<large>{small}) ?大[ +]?(?:(?P<medium>{small}) ?中)?"
LARGE_AND_SMALL_PATTERN = compile_pattern(
    rf"{LARGE_AND_MEDIUM}(?P<small>{{small}}) ?(?:[小中细](?![孩时朋路])|婴儿?)"
    r"(?:(?P<infant>{small})婴儿?)?(?P<luggage>{luggage_word}(?! ?[*x]?{small}))?"
)
LUGGAGE_CUE_PATTERN = compile_pattern(r"(?:{luggage_word}|件)[ :(有是]{0,2}\Z")
SIZE = r"(?:(?<![\d.])[1-3]\d ?{size_unit}(?:的|以下)?)"
LUGGAGE = rf"(?:(?:{SIZE} ?)?{{luggage_word}}|{SIZE})"
# In 客2 行李2, the noun has a count of its own.
NO_OWN_COUNT = r"(?!(?<={han})[*x]?\d(?![\d人位个件大]))"
LUGGAGE_PATTERNS = (
    compile_pattern(rf"{LUGGAGE}{TIMES_COUNT}{{measure_word}}?(?! ?{{luggage_word}})"),
    compile_pattern(rf"(?<![个件咖大小中])(?![a-z]){LUGGAGE}{TRAILING_COUNT} ?[个件只咖组]"),
    compile_pattern(rf"{COUNT_OF}(?:{SIZE} ?)?(?:{{luggage_size}} ?){{0,2}}{LUGGAGE}{NO_OWN_COUNT}"),
    compile_pattern(rf"{COUNT}{{luggage_unit}}"),
)
LUGGAGE_WITHOUT_NOUN_PATTERN = compile_pattern(rf"{COUNT_OF}{{luggage_size}}(?:的|(?!{{han}}))")
LUGGAGE_WITHOUT_UNIT_PATTERN = compile_pattern(rf"{LUGGAGE}{TRAILING_COUNT}(?! [a-z]{{3}}(?<!pax)|位)")
PER_PERSON_PATTERN = compile_pattern(r"(?:(?:每个?[人位]|(?<![十\d])一人)各?|[个人位],?各)[带有]?\Z")
EACH_PATTERN = compile_pattern(r" (?:each|per person)\b(?! way)")
SIZE_PATTERN = compile_pattern(SIZE)

DESCRIBED_LUGGAGE_PATTERN = compile_pattern(
    r"(?=\d)(?P<count>{small}) (?!and|with|plus|for)[a-z]{3,9} (?:bags?|cases|suitcases?)\b(?! ?[x:]? ?\d)"
)
COMPANION_PATTERNS = (
    compile_pattern(r"{companion_prefix} ?(?P<count>{small}) ?[个位]?{companion_word}"),
    compile_pattern(r"[及与偕]{dependent_word}(?P<count>{small})[名位人]"),
)
HAN_ADULT_COUNT = r"(?={han}){adult_word} ?[*x]?(?P<count>{small})"
HAN_CHILD = r"(?={han}){child_word} ?[*x]?"
NOT_A_PARTY = r"(?![房份座]|(?<!s) (?:is|name)\b|(?<=\d\d passenger)(?!s| van))"
PASSENGER_TEMPLATES = (
    # 大人2小孩1 has its nouns first, and 2大人1小孩 its counts.
    ("adult", rf"{HAN_ADULT_COUNT}(?: ?[位个名人](?![小儿])|(?=[ ,、+]?{HAN_CHILD}{{small}}))"),
    ("child", rf"{HAN_CHILD}(?P<count>{{small}}) ?[位个名人](?!行李|大)"),
    ("adult", rf"{COUNT_OF}{{adult_word}}"),
    ("child", rf"{COUNT_OF}(?:small |young |\x00{{1,12}} ?的?)?{{child_word}}"),
    ("adult", rf"{{adult_word}}{TRAILING_COUNT}"),
    ("child", rf"{{child_word}}{TRAILING_COUNT}"),
    ("party", r"人数[从由]?{small}[个位人]?(?:[变改][成为]?|增为|减为|→)(?P<count>{small})[个位人]?"),
    ("party", rf"(?!a){COUNT}(?:[x*] ?)?{{passenger_unit}}{NOT_A_PARTY}"),
    ("party", r"{party_word} ?[*x:]? ?(?P<count>{small})(?! ?[点号月千百万])口?"),
    ("adult", r"(?=[ *x])(?:(?<={han}) ?[*x]|(?<=[a-z]{2}) x ?)(?P<count>\d)(?![\d:/])"),
    ("party", r"(?P<count>\d)(?<![a-z\d]\d)p\b"),
    ("party", r"(?:[我他]们|我[跟和]|客人){han}{0,4}?(?P<count>{small})个(?=[去到回从]|(?!{han}))"),
    ("adult", r"{digit_ahead}(?P<count>{small})大(?!{han})"),
)


def recognize_counts(message: Message) -> None:
    message.claim_matches(_read_filler, OTHER_QUANTITY_PATTERN)
    message.claim_matches(_read_filler, NO_CHILD_SEAT_PATTERN)
    message.claim_matches(partial(_read_child_seats, seat_type_count=2), CHILD_SEAT_PAIR_PATTERN)
    message.claim_matches(_read_child_seats, *CHILD_SEAT_PATTERNS)
    message.claim_matches(_read_large_and_small, LARGE_AND_SMALL_PATTERN)
    message.claim_matches(_read_luggage, *LUGGAGE_PATTERNS)
    message.claim_matches(_read_luggage_without_noun, LUGGAGE_WITHOUT_NOUN_PATTERN)
    message.claim_matches(_read_companions, *COMPANION_PATTERNS)
    for read_passengers, pattern in PASSENGER_READERS:
        message.claim_matches(read_passengers, pattern)
    message.claim_matches(_read_luggage, DESCRIBED_LUGGAGE_PATTERN, LUGGAGE_WITHOUT_UNIT_PATTERN)
    message.claim_matches(_read_filler, SIZE_PATTERN)


def _parse_count(text: str | None) -> int:
    return parse_integer(text or "0") or 0


def _read_filler(_: Message, match: Match) -> Token:
    return build_token(Kind.KEYWORD, match.span(), "filler")


def _read_count(kind: Kind, tag: str, _: Message, match: Match) -> Token:
    return build_token(kind, match.span(), tag, value=_parse_count(match["count"]))


PASSENGER_READERS = [
    (partial(_read_count, Kind.PASSENGERS, f"{tag}_count"), compile_pattern(template))
    for tag, template in PASSENGER_TEMPLATES
]


def _read_luggage(message: Message, match: Match) -> Token:
    token = _read_count(Kind.LUGGAGE, "luggage_count", message, match)
    if message.search_before(token.start, PER_PERSON_PATTERN) or EACH_PATTERN.match(message.text, token.end):
        token.add_tags("per_person")
    return token


def _read_child_seats(_: Message, match: Match, seat_type_count: int = 1) -> Token:
    if match["count"] is None:
        return build_token(Kind.CHILD_SEATS, match.span(), "implied", value=1)
    return Token(Kind.CHILD_SEATS, *match.span(), _parse_count(match["count"]) * seat_type_count)


def _is_about_luggage(message: Message, offset: int) -> bool:
    label = message.get_label(offset)
    has_luggage_label = "luggage" in label and label.isdisjoint(("count", "passenger"))
    return has_luggage_label or message.search_before(offset, LUGGAGE_CUE_PATTERN) is not None


def _read_large_and_small(message: Message, match: Match) -> Token:
    """Read 2大1小, which counts people unless luggage is the subject."""
    count = sum(_parse_count(match[name]) for name in SIZE_GROUPS)
    if match["luggage"] or _is_about_luggage(message, match.start()):
        return build_token(Kind.LUGGAGE, match.span(), "breakdown", value=count)
    return build_token(Kind.PASSENGERS, match.span(), "party_count", value=count)


def _read_luggage_without_noun(message: Message, match: Match) -> Token | None:
    """Read "2 large" and 兩個大的."""
    is_latin_count = match[0].isascii() and match["count"].isdecimal()
    is_luggage = is_latin_count or _is_about_luggage(message, match.start())
    return _read_count(Kind.LUGGAGE, "luggage_count", message, match) if is_luggage else None


def _read_companions(_: Message, match: Match) -> Token:
    return build_token(Kind.PASSENGERS, match.span(), "party_count", value=_parse_count(match["count"]) + 1)
