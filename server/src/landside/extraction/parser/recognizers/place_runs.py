"""Decides which neighboring tokens belong to one place. A run is such a sequence of tokens."""

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token
from landside.extraction.parser.vocabulary import load_tags

SUFFIX_TAGS = load_tags("place_suffixes")
NAME_TAGS = load_tags("place_names")
PART_TAGS = SUFFIX_TAGS | NAME_TAGS | {"house_number", "city"}
SPECIFIC_TAGS = load_tags("specific_places")
FILLER_TAGS = frozenset({"filler"})
DIVIDER_TAGS = load_tags("place_dividers")


def is_part(token: Token) -> bool:
    return token.kind is Kind.TEXT or (not PART_TAGS.isdisjoint(token.tags) and token.kind is Kind.KEYWORD)


def is_keyword_in_name(keyword: Token) -> bool:
    """Match a common word in a name that a route cue introduces: "> Hotel Boss", →大安森林行館."""
    if keyword.previous.text == "hotel" and keyword.gap_before is Gap.SPACE:
        is_name_end = keyword.left.follows("arrow") and keyword.gap_after >= Gap.LINE
        is_before_city = keyword.left.follows("to", "from", "located") and keyword.precedes("city")
        is_function_word = keyword.is_a(*DIVIDER_TAGS, *PART_TAGS, "located", "connector", "beneficiary")
        return (is_name_end or is_before_city) and not is_function_word
    if "initial_character" in keyword.tags:
        return _starts_name(keyword)
    if "name_character" in keyword.tags and _starts_venue_name(keyword):
        return True
    if "final_word" in keyword.tags:
        is_possessed = keyword.left.text == "s" or keyword.left.text.endswith("'s")
        return keyword.follows(Kind.TEXT, *NAME_TAGS) and not is_possessed
    if keyword.tags != FILLER_TAGS or max(keyword.gap_before, keyword.gap_after) > Gap.NONE:
        return False
    if not (is_part(keyword.previous) and is_part(keyword.next)):
        return False
    return keyword.previous.follows("arrow") or keyword.next.precedes("arrow")


def _starts_name(character: Token) -> bool:
    """Match the 至 of 地址：至善天下 and the 和 of 從和苑飯店, where no cue is expected."""
    if not character.precedes(Kind.TEXT, *SUFFIX_TAGS, max_gap=Gap.NONE) or character.precedes(*NAME_TAGS):
        return False
    starts_value = has_place_label(character) and character.follows(Kind.LABEL, max_gap=Gap.LINE)
    has_nothing_to_join = character.is_a("and") and character.follows(
        Kind.TIME, "from", "to", "located", "arrow"
    )
    return starts_value or has_nothing_to_join


def _starts_venue_name(character: Token) -> bool:
    """Match the 有 of "0900 有馬溫泉→桃機"."""
    following = character.list_after(3, Gap.NONE)
    is_venue = character.precedes(Kind.TEXT, max_gap=Gap.NONE) and contains_token(following, "hotel", "venue")
    return is_venue and (character.follows("arrow") or contains_token(following, "arrow"))


def may_start_run(token: Token) -> bool:
    if is_part(token) or "article" in token.tags:
        return True
    if not has_place_label(token) or token.is_a(*DIVIDER_TAGS):
        return False
    is_name_start = token.has_label("address") or (token.is_latin and is_part(token.right))
    starts_address = is_name_start and token.follows(Kind.LABEL, max_gap=Gap.LINE)
    is_common_word = token.is_a("filler", "connector")
    return token.kind is Kind.NUMBER or (is_common_word and (starts_address or _is_character_of_name(token)))


def may_end_run(token: Token) -> bool:
    is_last_character = (
        token.is_a("final_character")
        and token.follows(Kind.TEXT, max_gap=Gap.NONE)
        and token.gap_after > Gap.NONE
    )
    return is_part(token) or is_last_character or (token.kind is Kind.NUMBER and has_place_label(token))


def _is_character_of_name(token: Token) -> bool:
    return len(token.text) == 1 and token.text.isalpha() and token.precedes(Kind.TEXT, max_gap=Gap.NONE)


def continues_run(run: list[Token], token: Token, separator: str) -> bool:
    """`separator` is the text between the run and `token`."""
    if token.label != run[-1].label:
        return False
    if has_place_label(token):
        return _may_be_in_labeled_value(token) and _continues_labeled_run(run, token, separator)
    return _may_be_in_prose_place(token) and _continues_prose_run(run, token, separator)


def _may_be_in_labeled_value(token: Token) -> bool:
    if token.kind is not Kind.KEYWORD:
        return token.is_a(Kind.TEXT, Kind.NUMBER)
    is_inside_name = token.is_a("conjunction") or (
        token.gap_before is Gap.NONE and _is_character_of_name(token)
    )
    is_divider = token.is_a(*DIVIDER_TAGS) and (token.has_label("route", "via") or not is_inside_name)
    return is_part(token) or token.is_a("connector") or not is_divider


def _continues_labeled_run(run: list[Token], token: Token, separator: str) -> bool:
    if "(" in separator or token.is_a("postcode"):
        return True
    if token.gap_before >= Gap.LINE:
        return not run[-1].text.endswith(("号", "楼"))
    is_next_sight = token.has_label("route", "via") and token.gap_before >= Gap.SPACE and not token.is_latin
    is_next_address = ("/" in separator or ";" in separator) and contains_token(run, "street")
    is_next_stop = token.has_label("via") and "," in separator and _is_complete_sight(run)
    return not (is_next_sight or is_next_address or is_next_stop)


def _is_complete_sight(run: list[Token]) -> bool:
    return run[-1].is_a("venue", "landmark") and not contains_token(run, "house_number", "street")


def _may_be_in_prose_place(token: Token) -> bool:
    if token.kind is Kind.NUMBER:
        return token.gap_before is Gap.NONE and token.precedes(*SUFFIX_TAGS, max_gap=Gap.NONE)
    return is_part(token) or token.is_a("connector") or _is_inside_venue_name(token)


def _is_inside_venue_name(token: Token) -> bool:
    """Match the common character of 大有飯店."""
    following = token.list_after(2, Gap.NONE)
    is_attached = token.gap_before is Gap.NONE and token.previous.is_a(Kind.TEXT, "known_area")
    is_in_name = token.is_a("name_character") or (
        token.is_a("filler") and token.previous.follows("arrow", "and")
    )
    return is_in_name and is_attached and contains_token(following, "hotel", "venue")


def _continues_prose_run(run: list[Token], token: Token, separator: str) -> bool:
    previous = run[-1]
    if separator in ("", "-", "·", "'"):
        ends_han_address = previous.is_a("house_number") and not previous.is_latin and token.is_a("connector")
        return not ends_han_address
    if token.gap_before is Gap.SPACE or (separator == ". " and previous.is_a("abbreviation")):
        if previous.is_latin and token.is_latin:
            return _continues_latin_name(run, token)
        if previous.is_latin or token.is_latin:
            return contains_token(run, *NAME_TAGS, "hotel") and (token.is_latin or token.is_a(*PART_TAGS))
        return _continues_han_address(run, token)
    if separator.strip() == "(":
        return contains_token(run, *SPECIFIC_TAGS) and is_part(token)
    return separator == ", " and token.is_latin and _continues_after_comma(run, token)


def _continues_latin_name(run: list[Token], token: Token) -> bool:
    if token.is_a("leading"):
        return not contains_token(run, "street")
    # "Hotel Dua in Kaohsiung" is one place; "cousin in Kaohsiung" is not.
    if token.is_a("locative"):
        return contains_token(run, *SPECIFIC_TAGS) or token.precedes(Kind.TEXT, "hotel_brand")
    return True


def _continues_han_address(run: list[Token], token: Token) -> bool:
    """A space separates Chinese places, except an area from the street or venue in it."""
    previous = run[-1]
    if token.is_a("house_number"):
        return previous.is_a("street")
    if previous.text.endswith(("市", "县")) and token.text.endswith(("区", "乡", "镇")):
        return True
    is_between_cues = run[0].follows("from") and contains_token(token.list_after(2), "to")
    if is_between_cues and token.kind is Kind.TEXT:
        return True
    is_quarter = previous.is_a("landmark") and token.is_a("street_name")
    is_area = is_quarter or (previous.is_a("known_area", "area") and not contains_token(run, *SPECIFIC_TAGS))
    is_venue = token.kind is Kind.TEXT and token.precedes(*SUFFIX_TAGS, max_gap=Gap.NONE)
    return is_area and (is_venue or token.is_a("hotel_brand", "street_name"))


def _continues_after_comma(run: list[Token], token: Token) -> bool:
    """Join "91 Sandy Lane, Cheam" and "The Savoy, Strand, WC2R 0EZ", but not a list of sights."""
    if token.is_a("postcode") or run[-1].is_a("house_number"):
        return True
    if not contains_token(run, *SPECIFIC_TAGS):
        return False
    if token.is_a("leading"):
        return not contains_token(run, "street")
    if token.is_a("known_area", "house_number") and contains_token(
        run, "street", "hotel", "hotel_brand", "house_number"
    ):
        return True
    keywords = [word for word in token.list_after(3, Gap.CLAUSE) if word.kind is not Kind.TEXT]
    return is_part(token) and contains_token(keywords[:1], "to", "arrow", "postcode", "area", "street")
