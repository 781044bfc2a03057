"""Chooses the airport at which the driver meets or leaves the passenger."""

from landside.extraction.parser.resolvers.place_scores import MAX_CANDIDATE_COUNT, list_places
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token
from landside.extraction.parser.vocabulary import load_terms

FLIGHT_CUES = ("arrival", "departure", "flown_from")


def find_airport(order: Order, places: list[Token]) -> Token | None:
    """Return an airport token, or a place whose name stands for an airport here, such as 松山."""
    for layer in order.layers:
        if named := [airport for airport in layer.select_tokens(Kind.AIRPORT) if _is_local(airport)]:
            return max(named, key=_rank_airport)
        namesakes = [place for place in layer.select_tokens(Kind.PLACE) if place.value][:MAX_CANDIDATE_COUNT]
        if implied := [place for place in namesakes if _stands_for_airport(place, order, places)]:
            return max(implied, key=lambda place: (is_beside_flight_cue(place), _is_shorthand(place)))
    unnamed = (airport for airport in order.find_tokens(Kind.AIRPORT) if not airport.value)
    return next(filter(_is_in_route, unnamed), None) or _find_foreign_airport(order, places)


def _find_foreign_airport(order: Order, places: list[Token]) -> Token | None:
    """Accept an airport abroad if nothing places the trip in the driver's country."""
    if contains_token(places, "known_area", "landmark", "street_name"):
        return None
    route_ends = [airport for airport in order.select_tokens(Kind.AIRPORT) if airport.value and airport.role]
    return next((airport for airport in route_ends if not _is_far_end(airport)), None)


def is_beside_flight_cue(place: Token) -> bool:
    """Match "lands at Taoyuan" and 從桃園飛, but not "flying to Tokyo"."""
    is_preposition = place.follows("located", "to", "from") and not place.follows(*FLIGHT_CUES)
    cue = place.left.left if is_preposition else place.left
    if is_preposition and cue.is_a(Kind.DATE, Kind.TIME) and cue.follows("arrival"):
        return True
    is_far_end = cue.is_a("departure") and cue.is_a("to")
    return not is_far_end and (cue.is_a(*FLIGHT_CUES) or place.precedes(*FLIGHT_CUES))


def is_certain_airport(token: Token) -> bool:
    if token.kind is Kind.AIRPORT:
        return not token.is_a("abroad")
    is_qualified = token.precedes(Kind.TERMINAL, Kind.AIRPORT, max_gap=Gap.CLAUSE)
    return is_qualified or token.has_label("airport", "terminal") or is_beside_flight_cue(token)


def _is_shorthand(place: Token) -> bool:
    return place.text.endswith(tuple(load_terms("airport_shorthand")))


def _is_local(airport: Token) -> bool:
    is_route_end = airport.has_label("pickup", "dropoff") and airport.role is not None
    return airport.value is not None and (is_route_end or not airport.is_a("abroad"))


def _is_far_end(airport: Token) -> bool:
    """Match "BA1326 from Edinburgh" and "flying to LAX"."""
    is_about_flight = airport.left.follows(Kind.FLIGHT, "flight", "arrival") or airport.follows("departure")
    return airport.follows("from", "to") and is_about_flight


def _rank_airport(airport: Token) -> tuple[bool, bool, bool]:
    is_route_end = airport.has_label("pickup", "dropoff", "airport") or airport.precedes(Kind.TERMINAL)
    return is_route_end, not _is_far_end(airport), airport.role is not None


def _is_in_route(airport: Token) -> bool:
    """The bare word "airport" also occurs in headings and company names."""
    has_schedule = contains_token(
        airport.list_around(6, Gap.CLAUSE), Kind.TIME, Kind.DATE, Kind.FLIGHT, Kind.TERMINAL
    )
    return has_schedule or bool(airport.role or airport.label)


def _stands_for_airport(place: Token, order: Order, places: list[Token]) -> bool:
    if is_certain_airport(place):
        return True
    is_landed_at = (
        place.follows("reach") and place.left.follows(Kind.TIME, Kind.FLIGHT) and order.has(Kind.FLIGHT)
    )
    if is_landed_at and _is_shorthand(place) and not place.precedes("pickup"):
        return True
    shared_places = [other for layer in order.layers[1:] for other in list_places(layer)]
    if all(other.text == place.text for other in places + shared_places):
        return False
    is_heading = place.follows("from_airport", max_gap=Gap.CLAUSE) and place.gap_after >= Gap.LINE
    if place.precedes("from_airport") or place.follows("to_airport") or (is_heading and _is_shorthand(place)):
        return True
    if order.has("point_to_point", "charter") or _is_shorthand_district(place):
        return False
    has_flight = order.has(Kind.FLIGHT, "flight", *FLIGHT_CUES)
    if any(airport.role for airport in order.select_tokens(Kind.AIRPORT)):
        return has_flight and _is_shorthand(place) and place.role is None
    return _is_shorthand(place) or (has_flight and place.role in ("origin", "dest"))


def _is_shorthand_district(place: Token) -> bool:
    """In 接松山 and 松山送, the name is the district."""
    is_delivered_from = place.precedes("deliver") and not place.right.precedes(Kind.PLACE)
    return is_delivered_from or place.precedes("to_airport") or place.follows("fetch")
