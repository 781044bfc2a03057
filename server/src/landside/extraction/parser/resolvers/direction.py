"""Decides whether a trip is a charter, a local trip, an arrival or a departure."""

from datetime import timedelta

from landside.extraction.parser.reading import Reading
from landside.extraction.parser.resolvers.direction_evidence import (
    DIRECTION_TAGS,
    DIRECTION_WORD_WEIGHT,
    ROUTE_CUE_WEIGHT,
    list_shorthand_verbs,
    list_weights,
)
from landside.extraction.parser.resolvers.place_scores import CONFIDENT_SCORE, score_place
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.schemas import Direction

MIN_CHARTER_DURATION = timedelta(hours=3)


def resolve_direction(
    order: Order, airport: Token | None, places: list[Token], previous_direction: str | None
) -> Reading[Direction] | None:
    if _is_charter(order, airport, places):
        is_timed = order.has(Kind.DURATION) or _has_end_time(order)
        charter: Reading[Direction] = Reading("charter", order.find_token("charter"))
        return charter.doubt_unless(is_timed or len(places) > 2)
    if _involves_airport(order, airport, places, previous_direction):
        return _choose_airport_direction(
            order, list(list_weights(order, airport, places, previous_direction))
        )
    # An item that names one place continues its list: 送機 0350 永和 / 0620 中和.
    for direction in DIRECTION_TAGS:
        if direction == previous_direction and _has_bare_place(order, places):
            return Reading(direction, reason_code="inferred")
    if not places and previous_direction != "other":
        return None
    is_evident = (len(places) == 2 and not _has_end_time(order)) or order.find_token("point_to_point")
    return Reading("other", reason_code=None if is_evident else "inferred")


def _has_bare_place(order: Order, places: list[Token]) -> bool:
    return len(places) == 1 and places[0].role is None and not order.has("point_to_point")


def _has_end_time(order: Order) -> bool:
    return any(time.role in ("end", "range_end") for time in order.select_tokens(Kind.TIME))


def _is_charter(order: Order, airport: Token | None, places: list[Token]) -> bool:
    is_long = any(duration.value >= MIN_CHARTER_DURATION for duration in order.select_tokens(Kind.DURATION))
    is_transfer = airport is not None or order.has(Kind.FLIGHT, *DIRECTION_TAGS)
    # 包車 is also said of a private airport transfer.
    if any(not cue.has_label("notes") for cue in order.select_tokens("charter")):
        has_stops = sum(score_place(place) >= CONFIDENT_SCORE for place in places) > 2
        return is_long or has_stops or _has_end_time(order) or not is_transfer
    has_range = any(token.role == "range_end" for token in order.select_tokens(Kind.TIME, Kind.DATE))
    return not is_transfer and (is_long or has_range)


def _involves_airport(
    order: Order, airport: Token | None, places: list[Token], previous_direction: str | None
) -> bool:
    if airport or order.has(Kind.FLIGHT, Kind.TERMINAL, *DIRECTION_TAGS):
        return True
    if {"origin", "dest"} <= {place.role for place in places} or order.has("point_to_point"):
        return False
    if previous_direction in DIRECTION_TAGS and order.has("return_leg", "same_place"):
        return True
    return order.has("flight", "flight_event") or bool(
        order.find_token(*DIRECTION_TAGS) or list_shorthand_verbs(order)
    )


def _choose_airport_direction(order: Order, weights: list[float]) -> Reading[Direction]:
    total = sum(weights)
    direction, other_direction = DIRECTION_TAGS if total > 0 else DIRECTION_TAGS[::-1]
    token = next(iter(order.select_tokens(direction)), None)
    is_contested = any(weight * total < 0 and abs(weight) >= ROUTE_CUE_WEIGHT for weight in weights)
    if abs(total) < (DIRECTION_WORD_WEIGHT if is_contested else ROUTE_CUE_WEIGHT):
        return Reading(direction, token, "inferred", other_direction)
    return Reading(direction, token)
