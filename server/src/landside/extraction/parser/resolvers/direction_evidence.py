"""The evidence for an airport transfer's direction: positive for from_airport, negative for to_airport."""

from collections.abc import Iterator

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.resolvers.airport import is_beside_flight_cue
from landside.extraction.parser.resolvers.place_scores import score_place
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token, select_tokens
from landside.extraction.schemas import Direction

LABELED_AIRPORT_WEIGHT = 8.0
DIRECTION_WORD_WEIGHT = 7.0
RETURN_LEG_WEIGHT = 5.0
FLIGHT_CUE_WEIGHT = 4.0
HEADING_WEIGHT = 3.5
LABELED_PLACE_WEIGHT = 3.5
ROUTE_CUE_WEIGHT = 3.0
WEAK_CUE_WEIGHT = 2.0
WORD_ORDER_WEIGHT = 1.0
CHECK_IN_LEAD_HOURS = range(2, 7)
MAX_LABEL_DISTANCE = 6

DIRECTION_TAGS: tuple[Direction, Direction] = ("from_airport", "to_airport")
SIGNS_BY_DIRECTION: dict[str | None, int] = {"from_airport": 1, "to_airport": -1}
AIRPORT_SIGNS_BY_ROLE: dict[str | None, float] = {"origin": 1.0, "fetched": 1.0, "located": 0.3, "dest": -1.0}
PLACE_SIGNS_BY_ROLE: dict[str | None, float] = {"dest": 1.0, "fetched": 0.7, "located": -0.2, "origin": -1.0}


def list_shorthand_verbs(order: Order) -> list[Token]:
    """Return the verbs of 接板橋 and 板橋送, which imply the airport."""
    return [verb for verb in order.select_tokens("fetch", "deliver") if _is_shorthand_verb(verb)]


def _is_shorthand_verb(verb: Token) -> bool:
    if verb.is_a("deliver"):
        has_subject = verb.follows(Kind.PLACE, Kind.PASSENGERS, Kind.CHILD_SEATS, Kind.TIME, Kind.DATE)
        return has_subject and not verb.is_a("point_to_point")
    has_object = verb.precedes(Kind.PLACE, Kind.FLIGHT, Kind.TIME) or verb.follows(Kind.TIME, Kind.FLIGHT)
    return has_object and not verb.follows(Kind.PLACE, max_gap=Gap.NONE) and not verb.precedes(Kind.NAME)


def list_weights(
    order: Order, airport: Token | None, places: list[Token], previous_direction: str | None
) -> Iterator[float]:
    yield from _weigh_direction_words(order, previous_direction)
    yield (flight_cue_weight := _weigh_flight_cues(order))
    verbs = list_shorthand_verbs(order)
    verb_sign = _compare_tags(verbs, "fetch", "deliver")
    # An airport in a heading says nothing about one item's direction.
    airport = airport if airport in order.tokens else None
    if airport:
        yield _weigh_airport(airport, places)
    if verb_sign and not (airport or flight_cue_weight):
        yield FLIGHT_CUE_WEIGHT * verb_sign
    elif places:
        place = max(places, key=score_place)
        weight = LABELED_PLACE_WEIGHT if has_place_label(place) else ROUTE_CUE_WEIGHT
        yield weight * PLACE_SIGNS_BY_ROLE.get(place.role, 0.0)
    yield from _weigh_circumstances(order, airport)


def _compare_tags(tokens: list[Token], positive_tag: str, negative_tag: str) -> int:
    return contains_token(tokens, positive_tag) - contains_token(tokens, negative_tag)


def _select_outside_notes(order: Order, *tags: str) -> list[Token]:
    return [token for token in order.select_tokens(*tags) if not token.has_label("notes")]


def _weigh_direction_words(order: Order, previous_direction: str | None) -> Iterator[float]:
    yield DIRECTION_WORD_WEIGHT * _compare_tags(
        _select_outside_notes(order, *DIRECTION_TAGS), *DIRECTION_TAGS
    )
    if previous_direction and order.has("return_leg", "same_place"):
        yield -RETURN_LEG_WEIGHT * SIGNS_BY_DIRECTION.get(previous_direction, 0)
    elif not order.has(*DIRECTION_TAGS):
        yield HEADING_WEIGHT * _compare_tags(order.find_tokens(*DIRECTION_TAGS), *DIRECTION_TAGS)


def _weigh_flight_cues(order: Order) -> float:
    arrival_weight, departure_weight = (
        max(map(_weigh_flight_cue, _select_outside_notes(order, tag)), default=0.0)
        for tag in ("arrival", "departure")
    )
    return arrival_weight - departure_weight


def _weigh_flight_cue(cue: Token) -> float:
    if _is_about_car(cue):
        return 0.0
    is_heading = cue.kind is Kind.LABEL or bool(cue.label) or cue.gap_before >= Gap.LINE
    has_subject = contains_token(
        cue.list_around(4), Kind.TIME, Kind.DATE, Kind.FLIGHT, Kind.AIRPORT, "abroad", "city"
    )
    return (
        FLIGHT_CUE_WEIGHT
        if (is_heading or has_subject) and not cue.is_a("weak_departure")
        else WEAK_CUE_WEIGHT
    )


def _is_about_car(cue: Token) -> bool:
    """Match "arrive by 07:00", "arrive 10 minutes early" and the place label [抵達]."""
    if cue.kind is Kind.LABEL:
        is_place_label = cue.tags <= {"arrival", "departure", "address"}
        return is_place_label and cue.precedes(Kind.PLACE, Kind.AIRPORT, max_gap=Gap.LINE)
    has_deadline = any(token.role == "deadline" for token in cue.list_before(2) + cue.list_after(5))
    return has_deadline or cue.follows(Kind.DURATION, "booker") or cue.precedes(Kind.DURATION, Kind.NUMBER)


def _weigh_airport(airport: Token, places: list[Token]) -> float:
    sign = AIRPORT_SIGNS_BY_ROLE.get(airport.role, 0.0)
    if _follows_labeled_time(airport):
        return WORD_ORDER_WEIGHT * sign
    if airport.has_label("pickup", "dropoff") and airport.role in ("origin", "dest"):
        return LABELED_AIRPORT_WEIGHT * sign
    if (
        airport.follows("flown_from")
        or airport.precedes("leaves_from")
        or (airport.follows("from") and airport.left.follows("departure"))
    ):
        return -ROUTE_CUE_WEIGHT
    if airport.follows("deadline") and not contains_token(
        airport.list_after(3), "fetch", "pickup", "arrival"
    ):
        return -FLIGHT_CUE_WEIGHT
    if _is_end_of_flight(airport):
        return 0.0
    # 桃機T1 送 at the end of a line is short for 送機.
    if any(verb.gap_after >= Gap.LINE for verb in select_tokens(airport.list_after(2), "deliver")):
        return -FLIGHT_CUE_WEIGHT
    # 從桃園飛 and 九點到桃園機場 are about the flight, not the car.
    is_reached = airport.follows("reach") and airport.left.follows(Kind.TIME)
    if is_reached or is_beside_flight_cue(airport) or airport.has_label("airport", "terminal"):
        return 0.0
    word_order = (1 if airport.start < places[0].start else -1) if places else 0
    return ROUTE_CUE_WEIGHT * sign + WORD_ORDER_WEIGHT * word_order


def _is_end_of_flight(airport: Token) -> bool:
    """Match "from Stansted to Malaga", which is the route of the flight rather than the car."""
    far_ends = select_tokens(airport.list_around(2), "abroad")
    return any({airport.role, far_end.role} == {"origin", "dest"} for far_end in far_ends)


def _follows_labeled_time(airport: Token) -> bool:
    """In 出發：1/20 19:30 桃機, the label may describe the time alone."""
    labels = select_tokens(airport.list_before(MAX_LABEL_DISTANCE, Gap.CLAUSE), Kind.LABEL)[:1]
    return airport.label == {"pickup"} and any(
        not label.is_latin and label.precedes(Kind.DATE, Kind.TIME) for label in labels
    )


def _weigh_circumstances(order: Order, airport: Token | None) -> Iterator[float]:
    yield WORD_ORDER_WEIGHT * order.has("sign", Kind.SIGN)
    yield FLIGHT_CUE_WEIGHT * order.has("after_landing")
    yield WEAK_CUE_WEIGHT * (order.is_only_order and order.has("return_leg") and not order.has("round_trip"))
    if not order.has("arrival", "departure", "return_leg"):
        shared_tokens = [
            token for layer in order.shared_layers for token in layer.select_tokens("arrival", "departure")
        ]
        yield WORD_ORDER_WEIGHT * _compare_tags(shared_tokens, "arrival", "departure")
    far_ends = [
        place
        for place in order.select_tokens("abroad")
        if place.role in ("origin", "dest") and place is not airport
    ]
    yield from (ROUTE_CUE_WEIGHT * AIRPORT_SIGNS_BY_ROLE[place.role] for place in far_ends[:1])
    yield from _weigh_times(order)


def _weigh_times(order: Order) -> Iterator[float]:
    times = order.select_tokens(Kind.TIME)
    # Whoever is met at the airport says when; a passenger who leaves may not know yet.
    yield -WEAK_CUE_WEIGHT * (not times and not order.has("arrival", "from_airport", "return_leg"))
    pickup_hours = [time.value.hour for time in times if time.role in ("pickup", None)]
    flight_hours = [time.value.hour for time in times if time.role in ("flight", "beside_flight")]
    if pickup_hours and flight_hours:
        yield -FLIGHT_CUE_WEIGHT * ((flight_hours[0] - pickup_hours[0]) % 12 in CHECK_IN_LEAD_HOURS)
    yield WEAK_CUE_WEIGHT * ([time.role for time in times] == ["reach"])
