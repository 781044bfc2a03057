"""Numbers of passengers, bags and child seats."""

import re
from functools import partial

from landside.extraction.parser.message import Message
from landside.extraction.parser.numerals import parse_integer
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

# Of a range such as 1-2, the upper bound counts.
COUNT = r"(?:(?<![\d:/])\d[-~](?=\d(?!\d)))?(?<![a-wyz])(?P<count>{small}|\ban?\b)"
# A number after its noun must not be the start of the next phrase: "行李 3人".
TRAILING_COUNT = r" ?(?:[*x:=]|有|共|各|是|也是|大概|约|要|需要){0,2} ?(?P<count>{small})(?! ?(?:[吋寸岁点号月人大小]|{other_unit}))"
SIZE = r"(?:(?<![\d.])[1-3]\d ?(?:吋|寸|inch|\")(?:的|以下)? ?)"

OTHER_QUANTITY_PATTERN = compile_pattern(
    r"(?<![\d.])\d{1,3}(?:\.\d)? ?-?{other_unit}(?<![吋寸])(?<!inch)(?![北中南东市上])|{han_small}[岁辆]"
)
NO_CHILD_SEAT_PATTERN = compile_pattern(
    r"{negation} ?{child_seat_word}|{child_seat_word} ?(?:自备|不用|不需要|not (?:needed|required))"
)
CHILD_SEAT_PATTERNS = (
    compile_pattern(
        r"(?P<first>{child_seat_word})[ 、和跟+]?{child_seat_word} ?各(?P<count>{small}){measure_word}?"
    ),
    compile_pattern(r"{child_seat_word} ?[*x] ?(?P<count>{small})"),
    compile_pattern(rf"{COUNT} ?(?:[x*] ?|{{measure_word}})?(?:{{seat_style}} ?)?{{child_seat_word}}"),
    compile_pattern(rf"{{child_seat_word}}{TRAILING_COUNT}(?! [a-z]){{measure_word}}?"),
    compile_pattern(r"{child_seat_word}|(?<=[+ ])安(?: ?[*x]?(?P<count>\d)(?!\d))?(?!{han})"),
)
LARGE_AND_SMALL_PATTERN = compile_pattern(
    r"(?P<large>{small}) ?大[ +]?(?:(?P<medium>{small}) ?中)?(?P<small>{small}) ?[小中](?![孩时朋])(?:(?P<infant>{small})婴儿?)?(?P<luggage>{luggage_word})?"
)
LUGGAGE_CUE_PATTERN = compile_pattern(r"(?:{luggage_word}|件)[ :(有是]{0,2}\Z")
LUGGAGE_PATTERNS = (
    compile_pattern(
        rf"(?:{SIZE}?{{luggage_word}}|{SIZE}) ?[*x] ?(?P<count>{{small}}){{measure_word}}?(?! ?{{luggage_word}})"
    ),
    compile_pattern(
        rf"(?<![个件咖大小中])(?:{SIZE}?(?={{han}}){{luggage_word}}|{SIZE}){TRAILING_COUNT} ?[个件只咖组]"
    ),
    compile_pattern(
        rf"{COUNT} ?(?:[x*] ?|{{measure_word}} ?)?(?:{SIZE}?(?:{{luggage_size}} ?){{0,2}}{{luggage_word}}|{SIZE}(?<! ))"
    ),
    compile_pattern(rf"{COUNT} ?{{luggage_unit}}"),
    compile_pattern(rf"(?:{SIZE}?{{luggage_word}}|{SIZE}){TRAILING_COUNT}(?! [a-z]{{3}}(?<!pax)|位)"),
)
SIZED_LUGGAGE_PATTERN = compile_pattern(rf"{COUNT} ?(?:[x*] ?|个)?{{luggage_size}}(?:的|(?!{{han}}))")
SIZE_PATTERN = compile_pattern(SIZE)
PASSENGER_PATTERNS = (
    (
        "adult",
        compile_pattern(
            r"(?={han}){adult_word} ?[*x]?(?P<count>{small})(?: ?[位个名人](?!小|儿)|(?=[ ,、+]{0,2}{child_word} ?[*x]?{small}))"
        ),
    ),
    ("child", compile_pattern(r"(?={han}){child_word} ?[*x]?(?P<count>{small}) ?[位个名人](?!行李|大)")),
    ("adult", compile_pattern(rf"{COUNT} ?(?:[x*] ?|[个位名])?{{adult_word}}")),
    ("child", compile_pattern(rf"{COUNT} ?(?:[x*] ?|[个位名])?(?:small |young |\x00+ ?的?)?{{child_word}}")),
    ("adult", compile_pattern(rf"{{adult_word}}{TRAILING_COUNT}")),
    ("child", compile_pattern(rf"{{child_word}}{TRAILING_COUNT}")),
    (
        "party",
        compile_pattern(
            rf"{COUNT}(?<![an]) ?(?:[x*] ?)?{{passenger_unit}}(?![房份座]|(?<!s) (?:is|name)\b|(?<=\d\d passenger)(?!s| van))"
        ),
    ),
    ("party", compile_pattern(r"{party_word} ?[*x:]? ?(?P<count>{small})(?! ?[点号月千百万])口?")),
    (
        "party",
        compile_pattern(
            r"(?:(?<={han}) ?[*x]|(?<=[a-z]{2}) x ?)(?P<count>\d)(?![\d:/])|(?<![a-z\d])(?P<other>\d)p\b"
        ),
    ),
    ("adult", compile_pattern(r"(?P<count>{small})大(?!{han})")),
    (
        "party",
        compile_pattern(
            r"(?:我们|他们|我[跟和]{han}{1,4}?|客人)(?:一?共|总共|有)?(?P<count>{small})个(?!{han})"
        ),
    ),
)
COMPANION_PATTERN = compile_pattern(
    r"(?:\bme|myself|我)(?: and (?:my )?| plus | ?\+ ?|[跟和加])(?P<count>{small}) ?[个位]?{companion_word}"
)
IMPLIED_PARTY_PATTERN = compile_pattern(
    r"(?P<couple>{couple_phrase})|{solo_phrase}(?![们和跟\x00]| and (?:my|the|\d [^bsc]))"
)


def recognize_counts(message: Message) -> None:
    message.claim_matches(OTHER_QUANTITY_PATTERN, _read_filler)
    message.claim_matches(NO_CHILD_SEAT_PATTERN, _read_filler)
    for pattern in CHILD_SEAT_PATTERNS:
        message.claim_matches(pattern, _read_child_seats)
    message.claim_matches(LARGE_AND_SMALL_PATTERN, partial(_read_large_and_small, message))
    for pattern in LUGGAGE_PATTERNS[:-1]:
        message.claim_matches(pattern, partial(_read_count, Kind.LUGGAGE, "luggage"))
    message.claim_matches(SIZED_LUGGAGE_PATTERN, partial(_read_sized_luggage, message))
    message.claim_matches(COMPANION_PATTERN, _read_companions)
    for tag, pattern in PASSENGER_PATTERNS:
        message.claim_matches(pattern, partial(_read_count, Kind.PASSENGERS, tag))
    message.claim_matches(LUGGAGE_PATTERNS[-1], partial(_read_count, Kind.LUGGAGE, "luggage"))
    message.claim_matches(SIZE_PATTERN, _read_filler)
    message.claim_matches(IMPLIED_PARTY_PATTERN, _read_implied_party)


def _read_filler(match: re.Match[str]) -> Token:
    return Token(Kind.KEYWORD, *match.span(), tags=frozenset({"filler"}))


def _read_count(kind: Kind, tag: str, match: re.Match[str]) -> Token | None:
    count = parse_integer(match["count"] or match["other"])
    return None if count is None else Token(kind, *match.span(), count, frozenset({f"{tag}_count"}))


def _read_child_seats(match: re.Match[str]) -> Token:
    count = parse_integer(match["count"] or "1") or 0
    seat_type_count = 2 if match.groupdict().get("first") else 1
    tags = frozenset(() if match["count"] else {"implied"})
    return Token(Kind.CHILD_SEATS, *match.span(), count * seat_type_count, tags)


def _is_about_luggage(message: Message, offset: int) -> bool:
    label = message.get_label(offset)
    has_luggage_label = "luggage" in label and label.isdisjoint(("count", "passenger"))
    return has_luggage_label or message.is_preceded_by(offset, LUGGAGE_CUE_PATTERN)


def _read_large_and_small(message: Message, match: re.Match[str]) -> Token:
    """Read 2大1小, which counts people unless luggage is the subject."""
    count = sum(parse_integer(match[name] or "0") or 0 for name in ("large", "medium", "small", "infant"))
    is_followed_by_count = re.match(r" ?[*x]?[\d一两二三四五六]", message.text[match.end() : match.end() + 3])
    if _is_about_luggage(message, match.start()) or (match["luggage"] and not is_followed_by_count):
        return Token(Kind.LUGGAGE, *match.span(), count, frozenset({"breakdown"}))
    end = match.start("luggage") if match["luggage"] else match.end()
    return Token(Kind.PASSENGERS, match.start(), end, count, frozenset({"party_count"}))


def _read_sized_luggage(message: Message, match: re.Match[str]) -> Token | None:
    """Read "2 large", whose noun is the label or a neighboring phrase."""
    is_luggage = _is_about_luggage(message, match.start()) or (
        match[0].isascii() and match["count"].isdecimal()
    )
    return _read_count(Kind.LUGGAGE, "luggage", match) if is_luggage else None


def _read_companions(match: re.Match[str]) -> Token:
    return Token(
        Kind.PASSENGERS, *match.span(), (parse_integer(match["count"]) or 0) + 1, frozenset({"party_count"})
    )


def _read_implied_party(match: re.Match[str]) -> Token:
    return Token(
        Kind.PASSENGERS, *match.span(), 2 if match["couple"] else 1, frozenset({"adult_count", "implied"})
    )
