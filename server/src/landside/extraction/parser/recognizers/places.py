"""Joins unknown words, place keywords and house numbers into places."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.recognizers.place_runs import (
    NAME_TAGS,
    PART_TAGS,
    continues_run,
    is_keyword_in_name,
    is_part,
    may_end_run,
    may_start_run,
)
from landside.extraction.parser.tokens import (
    NO_TAGS,
    Gap,
    Kind,
    Token,
    build_token,
    contains_token,
    select_tokens,
)

MAX_RUN_LENGTH = 40
MAX_PARENTHESIS_REST_LENGTH = 4
# An airport's code or short name is not part of a hotel's name.
MAX_CODE_LENGTH = 3


def assemble_places(message: Message) -> None:
    for keyword in filter(is_keyword_in_name, select_tokens(message.tokens, Kind.KEYWORD)):
        keyword.kind, keyword.tags = Kind.TEXT, NO_TAGS
    runs: list[list[Token]] = []
    run: list[Token] = []
    for token in message.tokens:
        if 0 < len(run) < MAX_RUN_LENGTH and continues_run(
            run, token, message.text[run[-1].end : token.start]
        ):
            run.append(token)
        elif run := [token] if may_start_run(token) else []:
            runs.append(run)
    message.replace_tokens([place for run in runs if (place := _read_run(message, run))])
    _merge_airport_hotels(message)


def _read_run(message: Message, run: list[Token]) -> Token | None:
    """Return the place that the run names, without the words that trail it."""
    parts = list(run)
    while parts and not may_end_run(parts[-1]):
        parts.pop()
    if not parts:
        return None
    if _has_name(parts):
        return _build_place(message, parts)
    # "The hotel" is one that the message names elsewhere.
    for part in select_tokens(parts, "hotel", "venue"):
        part.add_tags("same_place")
    return None


def _has_name(parts: list[Token]) -> bool:
    """A name may consist of keywords only, as "Park Lane" does."""
    words = [part for part in parts if "article" not in part.tags]
    return len(words) > 1 or contains_token(words, Kind.TEXT, *NAME_TAGS)


def _build_place(message: Message, parts: list[Token]) -> Token:
    tags = PART_TAGS & NO_TAGS.union(*[part.tags for part in parts if is_part(part)])
    if tags != {"abroad"} or not parts[0].is_a("abroad") or (parts[0].is_latin and len(parts) > 1):
        tags -= {"abroad"}
    if tags and not parts[0].is_a(*NAME_TAGS, "house_number", "article"):
        tags |= {"open_start"}
    if tags and parts[-1].kind is Kind.TEXT:
        tags |= {"open_end"}
    start, end = parts[0].start, parts[-1].end
    has_open_parenthesis = message.text.count("(", start, end) > message.text.count(")", start, end)
    if has_open_parenthesis:
        end = message.text.find(")", end, end + MAX_PARENTHESIS_REST_LENGTH) + 1 or end
    return Token(Kind.PLACE, start, end, parts[0].value if len(parts) == 1 else None, tags)


def _merge_airport_hotels(message: Message) -> None:
    """Make one place of "Sofitel Heathrow T5" and of 桃園機場諾富特飯店."""
    hotels: list[Token] = []
    for airport in select_tokens(message.tokens, Kind.AIRPORT):
        for left, right in ((airport.previous, airport), (airport, airport.next)):
            if _is_airport_hotel(left, right) and (not hotels or left.start >= hotels[-1].end):
                has_terminal = right is airport and right.is_latin and right.precedes(Kind.TERMINAL)
                last = right.next if has_terminal else right
                hotels.append(build_token(Kind.PLACE, (left.start, last.end), "hotel"))
    message.replace_tokens(hotels)


def _is_airport_hotel(left: Token, right: Token) -> bool:
    airport, hotel = (left, right) if left.kind is Kind.AIRPORT else (right, left)
    if len(airport.text) <= MAX_CODE_LENGTH or not hotel.is_a("hotel", "hotel_brand"):
        return False
    return right.gap_before <= (Gap.SPACE if hotel.is_latin and airport.is_latin else Gap.NONE)
