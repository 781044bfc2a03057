"""The text of an itinerary's places, and how sure each one is."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.resolvers.itinerary import Itinerary
from landside.extraction.parser.resolvers.place_scores import CONFIDENT_SCORE, ROUTE_WORDS, score_place
from landside.extraction.parser.tokens import Gap, Kind, Token, select_tokens

PROSE_WINDOW_LENGTH = 12
MIN_PROSE_FILLER_COUNT = 6
EDGE_CUES = (*ROUTE_WORDS, "arrow", "located", "list_marker", "from_airport", "to_airport")
# Values whose last character may instead be a character of the name beside them.
KINDS_WITH_UNIT = (Kind.AMOUNT, Kind.PASSENGERS, Kind.LUGGAGE, Kind.VEHICLE, Kind.TERMINAL, Kind.DATE)
MAX_STOP_COUNT = 20
MAX_TEXT_LENGTH = 200


def read_itinerary(
    message: Message, itinerary: Itinerary, places: list[Token], is_direction_certain: bool
) -> Readings:
    readings: Readings = {}
    unused_places = [
        place for place in places if place not in (itinerary.origin, itinerary.dest, *itinerary.stops)
    ]
    for field_name, place in (("origin_text", itinerary.origin), ("dest_text", itinerary.dest)):
        if place:
            reading = _read_end(message, place, _find_companion(place, unused_places), itinerary.rival)
            readings[field_name] = reading.doubt_unless(is_direction_certain and _is_certain(place, places))
    if stops := itinerary.stops[:MAX_STOP_COUNT]:
        span = Token(Kind.PLACE, stops[0].start, stops[-1].end)
        stop_texts = Reading([_get_text(message, stop) for stop in stops], span)
        readings["stops"] = stop_texts.doubt_unless(all(_is_certain(stop, places) for stop in stops))
    return readings


def _get_text(message: Message, *parts: Token) -> str:
    return ", ".join(map(message.get_display_text, parts))[:MAX_TEXT_LENGTH]


def _read_end(message: Message, place: Token, companion: Token | None, rival: Token | None) -> Reading[str]:
    parts = sorted([place, companion], key=lambda part: part.start) if companion else [place]
    reading = Reading(_get_text(message, *parts), place)
    if rival is None or rival is companion:
        return reading
    return reading.contest([_get_text(message, rival)]).doubt("inferred")


def _find_companion(place: Token, places: list[Token]) -> Token | None:
    """Return the street address written beside a hotel's name, or the reverse."""
    neighbors = place.list_around(4, Gap.LINE)
    for other in places:
        street, venue = (place, other) if place.is_a("street") else (other, place)
        is_pair = (
            street.is_a("street") and venue.is_a("hotel", "hotel_brand", "venue") and not venue.is_a("street")
        )
        if is_pair and other in neighbors and other.role in (place.role, None, "located"):
            return other
    return None


def _is_certain(place: Token, places: list[Token]) -> bool:
    if _is_in_prose(place) and not place.is_a("house_number", "postcode"):
        return False
    is_only_area = places == [place] and place.is_a("known_area")
    return (is_only_area or score_place(place) >= CONFIDENT_SCORE) and not _may_be_fragment(place)


def _is_in_prose(place: Token) -> bool:
    """Among many common words, neither the extent of a name nor its role is sure."""
    fillers = select_tokens(place.list_around(PROSE_WINDOW_LENGTH, Gap.LINE), "filler")
    return len(fillers) >= MIN_PROSE_FILLER_COUNT and not place.label and not place.is_a("on_arrow")


def _may_be_fragment(place: Token) -> bool:
    """Tell whether a stray number, or a one-character keyword inside a longer name, may have cut it short."""
    if place.follows(Kind.NUMBER, Kind.PLACE) or place.precedes(Kind.NUMBER, Kind.PLACE):
        return True
    if place.is_a("open_start") and _may_continue_name(place.left, place.gap_before):
        return True
    if place.is_a("open_end") and _may_continue_name(place.right, place.gap_after):
        return True
    if place.left.follows("hotel") or place.precedes(Kind.LABEL, max_gap=Gap.NONE):
        return True
    is_cut_before = _is_joint(place.left) and place.left.follows(Kind.PLACE)
    return is_cut_before or (_is_joint(place.right) and place.right.precedes(Kind.PLACE))


def _may_continue_name(neighbor: Token, gap: Gap) -> bool:
    """A name that ends in an unknown word has no sure edge, unless a route cue or a time is beside it."""
    if neighbor.is_a(*KINDS_WITH_UNIT):
        return gap is Gap.NONE and not neighbor.is_latin
    is_attached = gap <= (Gap.SPACE if neighbor.is_latin else Gap.NONE)
    return is_attached and neighbor.is_a(Kind.KEYWORD, Kind.NAME) and not neighbor.is_a(*EDGE_CUES)


def _is_joint(token: Token) -> bool:
    is_attached = token.gap_before is Gap.NONE and token.gap_after is Gap.NONE
    is_character = len(token.text) == 1 and token.text.isalpha()
    return is_attached and is_character and token.is_a("filler", "connector", "and", "from")
