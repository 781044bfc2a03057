"""Parts of addresses. `assemble_places` joins them with the text around them."""

import re

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import MASK, Message
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern, is_keyword, load_terms
from landside.geo.gazetteer import PlaceKind, find_airport_mentions, find_place_mentions

ADDRESS_NUMBER = r"(?:\d{1,4}(?:[-之]\d{1,3})?|{han_number}(?:之{han_small})?)"
HOUSE_NUMBER_PATTERNS = (
    compile_pattern(
        rf"(?<=[路街道段巷弄村里邻站]) ?(?:{ADDRESS_NUMBER} ?{{address_unit}} ?){{1,5}}(?:之{{small}}|\d{{1,2}}f\b)?(?<! )"
    ),
    compile_pattern(
        rf"{{number_start}}{ADDRESS_NUMBER} ?(?:[巷弄楼室]|丁目(?:[\d-]{{1,7}})?|号(?:出口|门|馆|楼))"
    ),
    compile_pattern(r"(?<![\d/])\d\d?/(?:3[2-9]|[4-9]\d|[1-9]\d\d)(?= [a-z]{3})(?! (?:cash|net|pax))"),
    compile_pattern(r"(?<![月\d])(?<={han})\d{3,4}号|(?<={han})\d{1,2}-\d{1,2}-\d{1,2}(?!\d)"),
    compile_pattern(
        r"\b(?:no|sec|section|lane|alley|blk|block|flat|apt|unit|suite)\.? ?#?\d{1,4}[a-z]?\b(?=[, ])"
    ),
)
POSTCODE_PATTERNS = {
    "GB": compile_pattern(
        r"\b[a-z]{1,2}\d[a-z\d]? ?\d(?![ap]m)[abd-hjlnp-uw-z]{2}\b|{postcode_area}\d[a-z\d]?\b"
    ),
    "US": compile_pattern(r"(?<=[ ,])[a-z]{2},? \d{5}\b"),
    "AU": compile_pattern(r"\b(?:nsw|vic|qld|wa|sa|tas|act)(?: \d{4})?\b"),
    "SG": compile_pattern(r"(?:\bs\(?|singapore )\d{6}\b\)?|#\d\d-\d{2,4}"),
}
LABELED_NUMBER_PATTERN = compile_pattern(
    rf"(?<![月\d]){ADDRESS_NUMBER}号|(?<![\d/-])\d{{1,3}}(?:[/-]\d{{1,3}}){{1,2}}(?= [a-z]{{3}})"
)
# Streets are named after common words, as 自由路 and 成功路 are, but not after the route cues.
STREET_PATTERN = compile_pattern(
    r"(?:(?![到去在从接送往至住的是和跟搭坐机]){han}){2}[东西南北中]?[一二三四五六七八九十]?(?:路|街|大道)(?![线上况程费])"
)
LANDMARK_TAGS = frozenset({"landmark"})
TAGS_BY_PLACE_KIND = {
    PlaceKind.CITY: frozenset({"known_area", "city"}),
    PlaceKind.DISTRICT: frozenset({"known_area"}),
    PlaceKind.HOTEL: frozenset({"hotel_brand"}),
}


def recognize_address_numbers(message: Message) -> None:
    """Claim house numbers and postcodes, which would otherwise be read as dates, flights or amounts."""
    for pattern in HOUSE_NUMBER_PATTERNS:
        message.claim_matches(pattern, lambda match: _build_part(match, "house_number"))
    if postcode_pattern := POSTCODE_PATTERNS.get(message.context.country_code or ""):
        message.claim_matches(
            postcode_pattern,
            lambda match: (
                None if message.has_label(match.start(), "flight") else _build_part(match, "postcode")
            ),
        )
    message.claim_matches(
        LABELED_NUMBER_PATTERN,
        lambda match: _build_part(match, "house_number") if _is_in_address(message, match) else None,
    )


def _is_in_address(message: Message, match: re.Match[str]) -> bool:
    label = message.get_label(match.start())
    has_place_label = not label.isdisjoint(PLACE_LABELS) and label.isdisjoint(("date", "time"))
    return has_place_label and ("address" in label or match[0].endswith("号"))


def _build_part(match: re.Match[str], *tags: str) -> Token:
    return Token(Kind.KEYWORD, *match.span(), tags=frozenset(tags))


def recognize_known_places(message: Message) -> None:
    """Claim the gazetteer's districts, cities and landmarks, noting those that may stand for an airport."""
    country_code = message.context.country_code
    airports = [
        mention
        for mention in find_airport_mentions(message.unclaimed, country_code)
        if mention.airport.country_code == country_code
        and message.text[mention.start : mention.end] not in load_terms("multi_airport_city")
    ]
    airport_offsets = {offset for mention in airports for offset in range(mention.start, mention.end)}
    message.claim_tokens(
        Token(
            Kind.KEYWORD,
            mention.start,
            mention.end,
            tags=TAGS_BY_PLACE_KIND.get(mention.places[0].kind, LANDMARK_TAGS),
        )
        for mention in find_place_mentions(message.unclaimed, country_code)
        if not is_keyword(message.text[mention.start : mention.end])
        and not airport_offsets.issuperset((mention.start, mention.end - 1))
    )
    message.claim_tokens(
        Token(Kind.KEYWORD, mention.start, mention.end, mention.airport, TAGS_BY_PLACE_KIND[PlaceKind.CITY])
        for mention in airports
        if MASK not in message.unclaimed[mention.start : mention.end]
    )
    message.claim_matches(
        STREET_PATTERN,
        lambda match: None if is_keyword(match[0][-2:]) else _build_part(match, "street", "street_name"),
    )
