"""Decides a trip's direction by weighing all the evidence for each."""

from collections.abc import Iterator
from datetime import timedelta

from landside.extraction.parser.reading import Reading
from landside.extraction.parser.recognizers.places import has_place_label
from landside.extraction.parser.resolvers.airport import is_beside_flight_cue
from landside.extraction.parser.resolvers.place_ranking import CONFIDENT_SCORE, score_place
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_tag, select_kind
from landside.extraction.schemas import Direction

# A positive weight is evidence for from_airport, a negative one for to_airport.
LABELED_AIRPORT_WEIGHT = 8.0
DIRECTION_WORD_WEIGHT = 7.0
RETURN_LEG_WEIGHT = 5.0
FLIGHT_CUE_WEIGHT = 4.0
ROUTE_CUE_WEIGHT = 3.0
WEAK_WEIGHT = 1.0
CONFIDENT_WEIGHT = 3.0
MIN_CHARTER_DURATION = timedelta(hours=3)

SIGNS_BY_DIRECTION = {"from_airport": 1, "to_airport": -1}
AIRPORT_SIGNS_BY_ROLE = {"origin": 1.0, "fetched": 1.0, "located": 0.3, "dest": -1.0}
PLACE_SIGNS_BY_ROLE = {"dest": 1.0, "fetched": 0.7, "located": -0.2, "origin": -1.0}


def resolve_direction(
    order: Order, airport: Token | None, places: list[Token], previous_direction: str | None
) -> Reading[Direction] | None:
    if _is_charter(order, airport):
        return Reading("charter", order.find_tag("charter"))
    if not _involves_airport(order, airport, places, previous_direction):
        is_evident = (len(places) == 2 and not _has_end_time(order)) or order.find_tag(
            "point_to_point"
        ) is not None
        return (
            Reading("other", reason_code=None if is_evident else "inferred")
            if places or previous_direction == "other"
            else None
        )
    weights = list(_list_weights(order, airport, places, previous_direction))
    weight = sum(weights)
    is_contested = abs(weight) < DIRECTION_WORD_WEIGHT and any(
        other * weight < 0 and abs(other) >= ROUTE_CUE_WEIGHT for other in weights
    )
    options: tuple[Direction, Direction] = ("from_airport", "to_airport")
    direction, other_direction = options if weight > 0 else options[::-1]
    token = next((token for token in order.tokens if token.has_tag(direction)), None)
    if abs(weight) < CONFIDENT_WEIGHT or is_contested:
        return Reading(direction, token, "inferred", other_direction)
    return Reading(direction, token)


def _has_end_time(order: Order) -> bool:
    return any(time.role in ("end", "range_end") for time in select_kind(order.tokens, Kind.TIME))


def _is_charter(order: Order, airport: Token | None) -> bool:
    is_long = any(token.value >= MIN_CHARTER_DURATION for token in select_kind(order.tokens, Kind.DURATION))
    is_transfer = bool(
        airport or select_kind(order.tokens, Kind.FLIGHT) or contains_tag(order.tokens, *SIGNS_BY_DIRECTION)
    )
    if any(token.has_tag("charter") and not token.has_label("notes") for token in order.tokens):
        has_stops = (
            sum(score_place(place) >= CONFIDENT_SCORE for place in select_kind(order.tokens, Kind.PLACE)) > 2
        )
        return is_long or has_stops or _has_end_time(order) or not is_transfer
    return not is_transfer and (is_long or any(token.role == "range_end" for token in order.tokens))


def _is_shorthand_verb(token: Token) -> bool:
    """Match the verbs of 接板橋 and 板橋送, which imply the airport."""
    if token.has_tag("fetch"):
        is_before_route = token.precedes_kind(Kind.PLACE, Kind.FLIGHT, Kind.TIME) or token.follows_kind(
            Kind.TIME, Kind.FLIGHT
        )
        return (
            is_before_route
            and not token.follows_kind(Kind.PLACE, max_gap=Gap.NONE)
            and not token.precedes_kind(Kind.NAME)
        )
    return token.text == "送" and token.follows_kind(
        Kind.PLACE, Kind.PASSENGERS, Kind.CHILD_SEATS, Kind.TIME, Kind.DATE
    )


def _involves_airport(
    order: Order, airport: Token | None, places: list[Token], previous_direction: str | None
) -> bool:
    if (
        airport
        or select_kind(order.tokens, Kind.FLIGHT, Kind.TERMINAL)
        or contains_tag(order.tokens, *SIGNS_BY_DIRECTION)
    ):
        return True
    roles = {place.role for place in places}
    if {"origin", "dest"} <= roles or contains_tag(order.tokens, "point_to_point"):
        return False
    is_airport_return = previous_direction in SIGNS_BY_DIRECTION and contains_tag(
        order.tokens, "return_leg", "same_place"
    )
    has_flight_word = any(
        token.has_tag("flight") or token.text in ("落地", "起飞", "降落", "lands", "landing")
        for token in order.tokens
    )
    return (
        is_airport_return
        or has_flight_word
        or order.find_tag(*SIGNS_BY_DIRECTION) is not None
        or any(map(_is_shorthand_verb, order.tokens))
    )


def _compare_tags(tokens: list[Token], positive_tag: str, negative_tag: str) -> int:
    return contains_tag(tokens, positive_tag) - contains_tag(tokens, negative_tag)


def _list_weights(
    order: Order, airport: Token | None, places: list[Token], previous_direction: str | None
) -> Iterator[float]:
    tokens = [token for token in order.tokens if not token.has_label("notes")]
    direction_sign = _compare_tags(tokens, "from_airport", "to_airport")
    yield DIRECTION_WORD_WEIGHT * direction_sign
    if previous_direction and contains_tag(tokens, "return_leg", "same_place"):
        yield -RETURN_LEG_WEIGHT * SIGNS_BY_DIRECTION.get(previous_direction, 0)
    elif not direction_sign and (heading := order.find_tag(*SIGNS_BY_DIRECTION)) and heading not in tokens:
        yield ROUTE_CUE_WEIGHT * _compare_tags([heading], "from_airport", "to_airport")
    yield (flight_weight := _weigh_flight_cues(tokens))
    verbs = {token.text for token in tokens if _is_shorthand_verb(token)}
    if airport:
        yield _weigh_airport(airport, places)
    if len(verbs) == 1 and not (airport or flight_weight):
        yield FLIGHT_CUE_WEIGHT * (-1 if "送" in verbs else 1)
    elif places:
        best = max(places, key=score_place)
        weight = DIRECTION_WORD_WEIGHT / 2 if has_place_label(best) else ROUTE_CUE_WEIGHT
        yield weight * PLACE_SIGNS_BY_ROLE.get(best.role or "", 0.0)
    yield from _list_circumstantial_weights(tokens)


def _weigh_flight_cues(tokens: list[Token]) -> float:
    cues = [token for token in tokens if token.has_tag("arrival", "departure") and not _is_about_car(token)]
    arrival_weight, departure_weight = (
        max((_weigh_flight_cue(cue) for cue in cues if cue.has_tag(tag)), default=0.0)
        for tag in ("arrival", "departure")
    )
    return arrival_weight - departure_weight


def _weigh_flight_cue(cue: Token) -> float:
    clause = [*cue.walk_backward(4), *cue.walk_forward(4)]
    has_subject = bool(select_kind(clause, Kind.TIME, Kind.DATE, Kind.FLIGHT, Kind.AIRPORT)) or contains_tag(
        clause, "abroad", "city"
    )
    is_weak = cue.has_tag("weak_departure") or not (
        has_subject or cue.kind is Kind.LABEL or cue.label or cue.gap_before >= Gap.LINE
    )
    return FLIGHT_CUE_WEIGHT / 2 if is_weak else FLIGHT_CUE_WEIGHT


def _is_about_car(cue: Token) -> bool:
    """Match "arrive by 07:00" and the place label [抵達], which describe the ride rather than the flight."""
    is_place_label = cue.kind is Kind.LABEL and not cue.has_tag(
        "date", "time", "flight", "airport", "emoji", "terminal"
    )
    is_deadline = any(token.role == "deadline" for token in (*cue.walk_backward(2), *cue.walk_forward(5)))
    is_early = (
        cue.follows_kind(Kind.DURATION) or cue.precedes_kind(Kind.DURATION) or cue.follows_tag("booker")
    )
    return (
        is_deadline
        or is_early
        or (is_place_label and cue.precedes_kind(Kind.PLACE, Kind.AIRPORT, max_gap=Gap.LINE))
    )


def _weigh_airport(airport: Token, places: list[Token]) -> float:
    sign = AIRPORT_SIGNS_BY_ROLE.get(airport.role or "", 0.0)
    if airport.has_label("pickup", "dropoff") and airport.role in ("origin", "dest"):
        return LABELED_AIRPORT_WEIGHT * sign
    if airport.follows_tag("flown_from") or (
        airport.follows_tag("from") and airport.previous and airport.previous.follows_tag("departure")
    ):
        return -ROUTE_CUE_WEIGHT
    if is_beside_flight_cue(airport) and not airport.precedes_kind(
        Kind.TERMINAL, Kind.AIRPORT, max_gap=Gap.CLAUSE
    ):
        return 0.0
    # 九點到桃園機場 is said of a landing and of a drive.
    if airport.follows_tag("reach") and airport.previous and airport.previous.follows_kind(Kind.TIME):
        return 0.0
    word_order = (1 if airport.start < places[0].start else -1) if places else 0
    return ROUTE_CUE_WEIGHT * sign + WEAK_WEIGHT * word_order


def _list_circumstantial_weights(tokens: list[Token]) -> Iterator[float]:
    yield WEAK_WEIGHT * (contains_tag(tokens, "sign") or bool(select_kind(tokens, Kind.SIGN)))
    yield FLIGHT_CUE_WEIGHT * contains_tag(tokens, "after_landing")
    for far_end in [
        token for token in tokens if token.has_tag("abroad") and token.role in ("origin", "dest")
    ][:1]:
        yield ROUTE_CUE_WEIGHT * (1 if far_end.role == "origin" else -1)
    times = select_kind(tokens, Kind.TIME)
    pickups = [time.value for time in times if time.role in ("pickup", None)]
    flights = [time.value for time in times if time.role in ("flight", "beside_flight")]
    if pickups and flights:
        yield -FLIGHT_CUE_WEIGHT * (2 <= (flights[0].hour - pickups[0].hour) % 12 <= 6)
    yield 2 * WEAK_WEIGHT * ([time.role for time in times] == ["reach"])
