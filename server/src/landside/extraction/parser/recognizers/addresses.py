"""Parts of addresses. `assemble_places` joins them with the text around them."""

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, is_keyword
from landside.geo.gazetteer import PlaceKind, PlaceMention, find_place_mentions

NUMBER = r"(?:\d{1,4}(?:[-之]\d{1,3})?|{han_number}(?:之{han_small})?)"
NUMBERED_UNITS = rf"(?:{NUMBER} ?{{address_unit}}(?!(?<=号楼)下) ?){{1,5}}(?:之{{small}}|\d{{1,2}}f\b)?(?<! )"
HOUSE_NUMBER_PATTERNS = (
    compile_pattern(rf"(?<=[路街道段巷弄村里邻站]) ?{NUMBERED_UNITS}"),
    compile_pattern(
        rf"{{digit_ahead}}{{number_start}}{NUMBER} ?{{sure_address_unit}}(?:(?<=丁目)[\d-]{{1,7}})?"
    ),
    compile_pattern(r"(?=\d)(?<={han})(?<!月)(?:\d{3,4}号|\d\d?-\d\d?-\d\d?(?!\d))"),
    # A unit and a house number that cannot be a date: 3/45 Ocean St.
    compile_pattern(r"\d(?<![\d/]\d)\d?/(?:3[2-9]|[4-9]\d|[1-9]\d\d)(?= [a-z]{3})(?! (?:cash|net|pax))"),
    compile_pattern(r"{address_number_word}\.? ?#?\d{1,4}[a-z]?\b(?=,| \D)"),
)
LABELED_NUMBER_PATTERNS = (
    compile_pattern(rf"{{digit_ahead}}(?<![月\d]){NUMBER}号"),
    compile_pattern(r"\d(?<![\d/-]\d)\d{0,2}(?:[/-]\d{1,3}){1,2}(?= [a-z]{3})"),
)
# The code of a metro station: A8站.
STATION_CODE_PATTERN = compile_pattern(r"(?<![a-z])[a-z]{1,2}\d\d?a?站")
COMMON_WORD_IN_STREET_PATTERNS = (
    compile_pattern(r"{street_name_start}(?= (?:(?!{preposition})[a-z]+ )?{street_noun})"),
    compile_pattern(r"(?:{month}|{weekday})(?= {street_noun})"),
)
UK_POSTCODE = r"\b[a-z]{1,2}\d[a-z\d]? ?\d(?![ap]m)[abd-hjlnp-uw-z]{2}\b"
POSTCODE_PATTERNS = {
    "GB": compile_pattern(rf"{UK_POSTCODE}|{{postcode_area}}\d[a-z\d]?\b(?<!w[469](?= \d{{4}}))"),
    "US": compile_pattern(r"(?<=[ ,])[a-z]{2},? \d{5}\b"),
    "AU": compile_pattern(r"{australian_state}(?: \d{4})?\b"),
    "SG": compile_pattern(r"(?:\bs\(?|singapore )\d{6}\b\)?|#\d\d-\d{2,4}"),
}
# Streets are named after common words, as 自由路 and 成功路 are, but not after the route cues.
STREET_STEM = r"(?:{cue_like_street_stem}|(?:(?![到去在从接送往至住的是和跟搭坐机]){han}){2})"
STREET_PATTERN = compile_pattern(rf"{STREET_STEM}[东西南北中]?{{han_small}}?(?:路|街|大道)(?![线上况程费])")
TAGS_BY_PLACE_KIND = {
    PlaceKind.CITY: ("known_area", "city"),
    PlaceKind.DISTRICT: ("known_area",),
    PlaceKind.HOTEL: ("hotel_brand",),
}


def recognize_address_numbers(message: Message) -> None:
    """Claim house numbers and postcodes, which would otherwise be read as dates, flights or amounts."""
    message.claim_matches(_read_house_number, *HOUSE_NUMBER_PATTERNS)
    message.claim_matches(_read_station_code, STATION_CODE_PATTERN)
    message.claim_matches(lambda _, match: Token(Kind.TEXT, *match.span()), *COMMON_WORD_IN_STREET_PATTERNS)
    if postcode_pattern := POSTCODE_PATTERNS.get(message.context.country_code or ""):
        message.claim_matches(_read_postcode, postcode_pattern)
    message.claim_matches(_read_labeled_number, *LABELED_NUMBER_PATTERNS)


def _read_house_number(_: Message, match: Match) -> Token:
    return build_token(Kind.KEYWORD, match.span(), "house_number")


def _read_station_code(_: Message, match: Match) -> Token:
    return build_token(Kind.KEYWORD, match.span(), "landmark", "venue")


def _read_postcode(message: Message, match: Match) -> Token | None:
    is_flight = message.has_label(match.start(), "flight")
    return None if is_flight else build_token(Kind.KEYWORD, match.span(), "postcode")


def _read_labeled_number(message: Message, match: Match) -> Token | None:
    label = message.get_label(match.start())
    if label.isdisjoint(PLACE_LABELS) or not label.isdisjoint(("date", "time")):
        return None
    return _read_house_number(message, match) if "address" in label or match[0].endswith("号") else None


def recognize_known_places(message: Message) -> None:
    """Claim streets and the gazetteer's places, noting the names that may stand for an airport."""
    airports = message.possible_airports
    airport_offsets = {offset for airport in airports for offset in range(airport.start, airport.end)}
    message.claim_tokens(
        _read_mention(message, mention)
        for mention in find_place_mentions(message.unclaimed, message.context.country_code)
        if not airport_offsets.issuperset((mention.start, mention.end - 1))
    )
    message.claim_tokens(
        build_token(Kind.KEYWORD, (mention.start, mention.end), "known_area", "city", value=mention.airport)
        for mention in airports
        if message.is_unclaimed(mention.start, mention.end)
    )
    message.claim_matches(_read_street, STREET_PATTERN)


def _read_mention(message: Message, mention: PlaceMention) -> Token | None:
    if is_keyword(message.text[mention.start : mention.end]):
        return None
    tags = TAGS_BY_PLACE_KIND.get(mention.places[0].kind, ("landmark",))
    return build_token(Kind.KEYWORD, (mention.start, mention.end), *tags)


def _read_street(message: Message, match: Match) -> Token | None:
    is_common_word = is_keyword(match[0][-2:]) and not HOUSE_NUMBER_PATTERNS[0].match(
        message.text, match.end()
    )
    return None if is_common_word else build_token(Kind.KEYWORD, match.span(), "street", "street_name")
