"""Joins unknown words, place keywords and house numbers into places."""

from landside.extraction.parser.label_values import PLACE_LABELS
from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_tag

SUFFIX_TAGS = frozenset({"street", "hotel", "venue", "area"})
NAME_TAGS = frozenset({"known_area", "landmark", "hotel_brand", "postcode", "abroad", "street_name"})
PART_TAGS = SUFFIX_TAGS | NAME_TAGS | {"house_number", "city"}
SPECIFIC_TAGS = ("street", "hotel", "venue", "hotel_brand", "house_number", "landmark")
# Keywords that divide a labeled value into several places, or end it.
DIVIDER_TAGS = (
    "arrow",
    "and",
    "list_marker",
    "to",
    "from",
    "via",
    "then",
    "same_place",
    "pickup",
    "dropoff",
    "deliver",
    "fetch",
    "phone",
)


def assemble_places(message: Message) -> None:
    tokens: list[Token] = []
    run: list[Token] = []
    for token in message.tokens:
        if run and not (_may_be_part(token) and _continues_run(message, run, token)):
            tokens += _build_tokens(message, run)
            run = []
        if run or _may_start_place(token):
            run.append(token)
        else:
            tokens.append(token)
    message.link_tokens(tokens + _build_tokens(message, run))
    message.link_tokens(_merge_airport_hotels(message.tokens))


def _merge_airport_hotels(tokens: list[Token]) -> list[Token]:
    """Make one place of "Sofitel Heathrow" and of 桃園機場諾富特飯店."""
    merged: list[Token] = []
    for token in tokens:
        if merged and merged[-1] is token.previous and _is_airport_hotel(merged[-1], token):
            merged[-1] = Token(
                Kind.PLACE, merged[-1].start, token.end, tags=frozenset({"hotel", "hotel_brand"})
            )
        else:
            merged.append(token)
    return merged


def _is_airport_hotel(left: Token, right: Token) -> bool:
    airport, hotel = (left, right) if left.kind is Kind.AIRPORT else (right, left)
    if (
        airport.kind is not Kind.AIRPORT
        or not hotel.has_tag("hotel", "hotel_brand")
        or hotel.kind is Kind.LABEL
    ):
        return False
    max_gap = Gap.SPACE if hotel.text.isascii() and airport.text.isascii() else Gap.NONE
    return right.gap_before <= max_gap and len(airport.text) > (3 if airport.text.isascii() else 2)


def has_place_label(token: Token) -> bool:
    is_flight_end = token.has_label("arrival", "departure") and not token.has_label("flight", "airport")
    return (token.has_label(*PLACE_LABELS) or is_flight_end) and not token.has_label(
        "time", "date", "sign", "fare"
    )


def _is_part(token: Token) -> bool:
    return token.kind is Kind.TEXT or (token.kind is Kind.KEYWORD and not token.tags.isdisjoint(PART_TAGS))


def _may_start_place(token: Token) -> bool:
    if _is_part(token) or token.text == "the":
        return True
    if not has_place_label(token):
        return False
    starts_value = token.has_label("address") and token.follows_kind(Kind.LABEL, max_gap=Gap.LINE)
    is_first_character = len(token.text) == 1 and token.precedes_kind(Kind.TEXT, max_gap=Gap.NONE)
    is_common_word = token.has_tag("filler", "connector") and not token.has_tag(*DIVIDER_TAGS)
    return token.kind is Kind.NUMBER or (is_common_word and (starts_value or is_first_character))


def _may_be_part(token: Token) -> bool:
    is_inner_number = (
        token.kind is Kind.NUMBER
        and token.gap_before is Gap.NONE
        and token.precedes_tag(*SUFFIX_TAGS, max_gap=Gap.NONE)
    )
    if _is_part(token) or token.has_tag("connector") or is_inner_number:
        return True
    if not has_place_label(token) or token.kind not in (Kind.NUMBER, Kind.KEYWORD):
        return False
    is_inside_name = token.text in ("and", "plus") or (
        token.text.isalpha()
        and len(token.text) == 1
        and token.gap_before is Gap.NONE
        and token.precedes_kind(Kind.TEXT, max_gap=Gap.NONE)
    )
    return not token.has_tag(*DIVIDER_TAGS) or (is_inside_name and not token.has_label("route", "via"))


def _continues_run(message: Message, run: list[Token], token: Token) -> bool:
    previous = run[-1]
    if token.label != previous.label:
        return False
    separator = message.get_text_between(previous, token)
    if has_place_label(token):
        return _continues_labeled_run(run, token, separator)
    if token.gap_before is Gap.NONE or separator in ("-", "·", "'"):
        return not _ends_han_address(previous, token)
    if token.gap_before is Gap.SPACE or (separator == ". " and previous.text in ("st", "mt", "no")):
        return _continues_after_space(run, token)
    if separator.strip() == "(":
        return contains_tag(run, *SPECIFIC_TAGS) and _is_part(token)
    return separator == ", " and _continues_after_comma(run, token)


def _continues_labeled_run(run: list[Token], token: Token, separator: str) -> bool:
    if token.gap_before >= Gap.LINE:
        return token.has_tag("postcode") or "(" in separator or not run[-1].text.endswith(("号", "楼"))
    is_listed = token.has_label("route", "via") and token.gap_before >= Gap.SPACE and not token.text.isascii()
    is_second_address = "/" in separator or ";" in separator
    return not (is_listed and "(" not in separator) and not (
        is_second_address and contains_tag(run, "street")
    )


def _ends_han_address(previous: Token, token: Token) -> bool:
    return previous.has_tag("house_number") and not previous.text.isascii() and token.has_tag("connector")


def _continues_after_space(run: list[Token], token: Token) -> bool:
    previous = run[-1]
    if previous.text.isascii() and token.text.isascii():
        starts_new_address = token.has_tag("leading") and contains_tag(run, "street")
        is_locative = token.text in ("in", "on", "by") and not contains_tag(run, *SPECIFIC_TAGS)
        return not starts_new_address and not (
            is_locative and not (token.precedes_kind(Kind.TEXT) or token.precedes_tag("hotel_brand"))
        )
    if previous.text.isascii() != token.text.isascii():
        return contains_tag(run, *NAME_TAGS, "hotel") and (token.text.isascii() or token.has_tag(*PART_TAGS))
    # Chinese places are separated by spaces, except an area and the street or venue in it.
    is_area = previous.has_tag("known_area", "area") and not contains_tag(run, *SPECIFIC_TAGS)
    is_specific = token.has_tag("hotel_brand", "street_name") or (
        token.kind is Kind.TEXT and token.precedes_tag(*SUFFIX_TAGS, max_gap=Gap.NONE)
    )
    is_district = previous.text.endswith(("市", "县")) and token.text.endswith(("区", "乡", "镇"))
    return (
        (is_area and is_specific)
        or is_district
        or (token.has_tag("house_number") and previous.has_tag("street"))
    )


def _continues_after_comma(run: list[Token], token: Token) -> bool:
    """Join "91 Sandy Lane, Cheam" and "The Savoy, Strand, WC2R 0EZ", but not a list of sights."""
    if token.has_tag("postcode") or (run[-1].has_tag("house_number") and token.text.isascii()):
        return True
    if not contains_tag(run, *SPECIFIC_TAGS) or not token.text.isascii():
        return False
    if token.has_tag("leading"):
        return not contains_tag(run, "street")
    following = next((word for word in token.walk_forward(3, Gap.CLAUSE) if word.kind is not Kind.TEXT), None)
    is_locality = following is not None and following.has_tag("to", "arrow", "postcode", "area", "street")
    is_address = contains_tag(run, "street", "hotel", "hotel_brand", "house_number")
    return (is_address and token.has_tag("known_area", "house_number")) or (_is_part(token) and is_locality)


def _build_tokens(message: Message, run: list[Token]) -> list[Token]:
    """Return the run's place, and the words that trail it."""
    length = len(run)
    while length and not _may_end_place(run[length - 1]):
        length -= 1
    parts = run[:length]
    if not any(part.kind is Kind.TEXT or part.tags & NAME_TAGS for part in parts) and not _is_compound_name(
        parts
    ):
        for part in parts:
            if part.has_tag("hotel"):
                part.add_tags("same_place")
        return run
    tags = frozenset().union(*(part.tags for part in parts)) & PART_TAGS
    if not all(part.has_tag("abroad") for part in parts):
        tags -= {"abroad"}
    end = parts[-1].end
    if message.text.count("(", parts[0].start, end) > message.text.count(")", parts[0].start, end):
        end += message.text.startswith(")", end)
    airport = parts[0].value if len(parts) == 1 else None
    return [Token(Kind.PLACE, parts[0].start, end, airport, tags), *run[length:]]


def _may_end_place(token: Token) -> bool:
    return _is_part(token) or (token.kind is Kind.NUMBER and has_place_label(token))


def _is_compound_name(parts: list[Token]) -> bool:
    """Match names that consist of keywords only, such as "Park Lane"."""
    return sum(map(_is_part, parts)) > 1 or (len(parts) > 1 and parts[0].text != "the")
