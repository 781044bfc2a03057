"""Stage 8: completes the legs of a round trip or a bundle from each other."""

from decimal import Decimal

from landside.extraction.parser.reading import Reading, Readings, get_value
from landside.extraction.parser.recognizers.place_runs import SPECIFIC_TAGS
from landside.extraction.parser.resolvers.place_scores import has_evidence
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token, contains_token

PARTY_FIELDS = (
    "passenger_name",
    "passenger_phone",
    "pax_count",
    "luggage_count",
    "child_seats",
    "special_needs",
)
SHARED_FIELDS = (*PARTY_FIELDS, "vehicle_type", "payment_method")
ROUND_TRIP_TAGS = ("round_trip", "outbound_leg", "return_leg")
# A smaller second amount is a surcharge or a commission.
MIN_LEG_FARE_RATIO = Decimal("0.6")
OPPOSITE_FIELDS = {"origin_text": "dest_text", "dest_text": "origin_text"}
PLACE_FIELDS_BY_DIRECTION = {
    "to_airport": ["origin_text"],
    "from_airport": ["dest_text"],
    "other": [*OPPOSITE_FIELDS],
}


def complete_legs(orders: list[Order], legs: list[Readings]) -> None:
    is_bundle = len(orders) > 1 and (orders[0].has("bundle") or orders[-1].has("bundle"))
    is_round_trip = len(orders) == 2 and _is_round_trip(orders, *legs)
    if is_round_trip:
        is_stated = any(order.has(*ROUND_TRIP_TAGS, "same_place", "goes_back") for order in orders)
        _complete_leg(legs[0], legs[1], is_stated)
        _complete_leg(legs[1], legs[0], is_stated)
        _assign_leg_fares(orders, legs)
    # One car drives all the trips of a bundle.
    if is_bundle and "vehicle_type" in legs[-1]:
        for leg in legs:
            leg.setdefault("vehicle_type", legs[-1]["vehicle_type"])
    if is_bundle or is_round_trip:
        _doubt_single_price(legs)


def _complete_leg(leg: Readings, other_leg: Readings, is_round_trip_stated: bool) -> None:
    shared_fields = [*SHARED_FIELDS, "fare"] if _is_priced_per_leg(other_leg) else SHARED_FIELDS
    leg.update({name: other_leg[name] for name in shared_fields if name in other_leg and name not in leg})
    for name in _list_place_fields(leg):
        other = other_leg.get(OPPOSITE_FIELDS[name])
        if other and (name not in leg or _is_vaguer(leg[name], other)):
            leg[name] = other.doubt_unless(is_round_trip_stated or name in leg)
    _complete_airport(leg, other_leg)


def _assign_leg_fares(orders: list[Order], legs: list[Readings]) -> None:
    """Divide the two prices that are written together: 500+500, 去2000 回2400."""
    amounts = [amount for order in orders for amount in order.select_tokens(Kind.AMOUNT)]
    if len(amounts) != 2 or amounts[0].line_index != amounts[1].line_index:
        return
    first, second = amounts
    is_in_one_leg = any(first in order.tokens and second in order.tokens for order in orders)
    is_return_price = contains_token(second.list_before(3), "return_leg") or (
        (second.follows("goes_back", "and") or second.precedes("goes_back", "return_leg"))
        and second.value >= first.value * MIN_LEG_FARE_RATIO
    )
    if is_in_one_leg and is_return_price and first.role in (None, "fare"):
        is_return_first = orders[1].has("outbound_leg") and not orders[1].has("return_leg")
        for leg, amount in zip(legs[::-1] if is_return_first else legs, amounts, strict=True):
            leg["fare"] = Reading(amount.value, amount, "inferred")
            leg.pop("commission_amount", None)


def _doubt_single_price(legs: list[Readings]) -> None:
    """A single price may be that of all legs together."""
    priced_legs = [leg for leg in legs if "fare" in leg]
    if len({leg["fare"].token for leg in priced_legs}) != 1 or _is_priced_per_leg(priced_legs[0]):
        return
    price = priced_legs[0]["fare"]
    share = round(price.value / len(legs), 2)
    if price.token and _is_round_trip_total(price.token):
        for leg in legs:
            leg["fare"] = Reading(share, price.token, price.reason_code or "inferred", price.value)
    else:
        for leg in priced_legs:
            leg["fare"] = leg["fare"].doubt("inferred", share)


def _is_round_trip_total(amount: Token) -> bool:
    """Match 來回共2400 and "round trip total $240"."""
    return any(cue.is_a("round_trip") and cue.is_a("bundle") for cue in amount.list_before(3))


def _is_priced_per_leg(leg: Readings) -> bool:
    amount = leg["fare"].token if "fare" in leg else None
    return amount is not None and contains_token(amount.list_around(2), "all", "per_leg")


def _list_place_fields(leg: Readings) -> list[str]:
    return PLACE_FIELDS_BY_DIRECTION.get(get_value(leg, "direction"), [])


def _is_round_trip(orders: list[Order], *legs: Readings) -> bool:
    directions = {get_value(leg, "direction") for leg in legs}
    if "charter" in directions:
        return False
    if any(order.has(*ROUND_TRIP_TAGS) for order in orders):
        return True
    names = {get_value(leg, "passenger_name") for leg in legs} - {None}
    if len(names) > 1 or directions not in ({"to_airport", "from_airport"}, {"other"}):
        return False
    lacks_place = any(name not in leg for leg in legs for name in _list_place_fields(leg))
    return lacks_place or _have_common_end(*legs)


def _have_common_end(outbound: Readings, inbound: Readings) -> bool:
    pairs = (
        (get_value(outbound, name), get_value(inbound, opposite))
        for name, opposite in OPPOSITE_FIELDS.items()
    )
    return any(first and second and (first in second or second in first) for first, second in pairs)


def _is_vaguer(place: Reading[str], other: Reading[str]) -> bool:
    """One leg often shortens the address to its city, or has only a stray word in its place."""
    if place.value in other.value or not (place.token and other.token):
        return place.value in other.value
    is_stray = not has_evidence(place.token) and not place.token.is_a("on_arrow")
    is_city = place.token.is_a("city") and not place.token.is_a(*SPECIFIC_TAGS)
    return is_stray or (is_city and other.token.is_a(*SPECIFIC_TAGS))


def _complete_airport(leg: Readings, other_leg: Readings) -> None:
    token = leg["airport"].token if "airport" in leg else None
    is_named = token is not None and token.value is not None
    if (
        not is_named
        and "airport" in other_leg
        and get_value(leg, "direction") in ("to_airport", "from_airport")
    ):
        leg["airport"] = other_leg["airport"].doubt("inferred")
