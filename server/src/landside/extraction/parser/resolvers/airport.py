"""Chooses the airport at which the driver meets or leaves the passenger."""

from landside.extraction.parser.resolvers.place_ranking import list_places
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_tag, select_kind
from landside.extraction.parser.vocabulary import load_terms

FLIGHT_CUES = ("arrival", "departure", "flown_from")


def find_airport(order: Order, places: list[Token]) -> Token | None:
    """Return an airport token, or a place whose name stands for an airport here, such as 松山."""
    for layer in order.layers:
        named = [
            airport for airport in select_kind(layer, Kind.AIRPORT) if airport.value and _is_local(airport)
        ]
        if named:
            return max(named, key=_rank_airport)
        implied = [
            place
            for place in select_kind(layer, Kind.PLACE)
            if place.value and _stands_for_airport(place, order, places)
        ]
        if implied:
            return max(
                implied,
                key=lambda place: (
                    is_beside_flight_cue(place),
                    place.text in load_terms("airport_shorthand"),
                ),
            )
    return next(
        (
            airport
            for airport in order.find_tokens(Kind.AIRPORT)
            if not airport.value and _is_in_route(airport)
        ),
        None,
    )


def _is_in_route(airport: Token) -> bool:
    """The bare word "airport" also occurs in headings and company names."""
    line = [*airport.walk_backward(6, Gap.CLAUSE), *airport.walk_forward(6, Gap.CLAUSE)]
    return bool(
        airport.role or airport.label or select_kind(line, Kind.TIME, Kind.DATE, Kind.FLIGHT, Kind.TERMINAL)
    )


def _is_local(airport: Token) -> bool:
    return not airport.has_tag("abroad") or (
        airport.has_label("pickup", "dropoff") and airport.role is not None
    )


def _rank_airport(airport: Token) -> tuple[bool, bool, bool]:
    is_route_end = airport.has_label("pickup", "dropoff", "airport") or airport.precedes_kind(Kind.TERMINAL)
    return is_route_end, not _is_far_end_of_flight(airport), airport.role is not None


def _is_far_end_of_flight(airport: Token) -> bool:
    """Match "BA1326 from Edinburgh" and "flying to LAX"."""
    cue = airport.get_previous()
    return (
        cue is not None
        and cue.has_tag("from", "to")
        and (
            cue.follows_kind(Kind.FLIGHT) or cue.follows_tag("flight", "arrival") or cue.has_tag("departure")
        )
    )


def is_beside_flight_cue(place: Token) -> bool:
    """Match "lands at Taoyuan", 從桃園飛, 桃園接機 and 機場：桃園."""
    if place.has_label("airport", "terminal") or place.precedes_kind(
        Kind.TERMINAL, Kind.AIRPORT, max_gap=Gap.CLAUSE
    ):
        return True
    previous = place.get_previous()
    if previous and previous.has_tag("located", "to", "from") and not previous.has_tag(*FLIGHT_CUES):
        previous = previous.get_previous()
    is_flown_to = previous is not None and previous.has_tag("departure") and previous.has_tag("to")
    return not is_flown_to and (
        (previous is not None and previous.has_tag(*FLIGHT_CUES)) or place.precedes_tag(*FLIGHT_CUES)
    )


def _stands_for_airport(place: Token, order: Order, places: list[Token]) -> bool:
    if is_beside_flight_cue(place):
        return True
    shared_places = [other for layer in order.layers[1:] for other in list_places(layer)]
    if all(other.text == place.text for other in (*places, *shared_places)):
        return False
    is_shorthand = place.text in load_terms("airport_shorthand")
    if place.precedes_tag("from_airport") or place.follows_tag("to_airport"):
        return True
    if contains_tag(order.tokens, "point_to_point", "charter"):
        return False
    has_flight = bool(select_kind(order.tokens, Kind.FLIGHT)) or contains_tag(
        order.tokens, "flight", *FLIGHT_CUES
    )
    if any(airport.role for airport in select_kind(order.tokens, Kind.AIRPORT)):
        return is_shorthand and has_flight and place.role is None
    if (
        place.precedes_tag("to_airport")
        or (
            place.precedes_tag("deliver")
            and not place.precedes_kind(Kind.PLACE)
            and place.next is not None
            and not place.next.precedes_kind(Kind.PLACE)
        )
        or (place.follows_tag("fetch") and not place.follows_tag("from_airport"))
    ):
        return False
    return is_shorthand or (has_flight and place.role in ("origin", "dest"))
