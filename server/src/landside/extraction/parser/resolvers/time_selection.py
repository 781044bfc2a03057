"""Chooses which of an order's times are the pick-up, the flight and the end."""

from dataclasses import dataclass

from landside.extraction.parser.calendar import resolve_time
from landside.extraction.parser.tokens import Gap, Kind, Token

FLIGHT_ROLES_BY_DIRECTION = {
    "from_airport": ("arrival", "reach", "flight", "beside_flight"),
    "to_airport": ("departure", "flight", "beside_flight"),
}


@dataclass
class TripTimes:
    pickup: Token | None = None
    flight: Token | None = None
    end: Token | None = None
    # A time that could as well be the pick-up.
    rival: Token | None = None
    is_pickup_guessed: bool = False


def select_times(times: list[Token], direction: str | None, has_flight: bool) -> TripTimes:
    if direction == "from_airport":
        return _select_arrival_times(times, has_flight)
    if direction == "to_airport":
        return _select_departure_times(times, has_flight)
    return _select_local_times(times, has_flight)


def _select_role(times: list[Token], *roles: str | None) -> list[Token]:
    """Return the times with `roles`, in the order of `roles`."""
    return [time for role in roles for time in times if time.role == role]


def _get_minutes(time: Token) -> float:
    return resolve_time(time.value).value.total_seconds() / 60


def _is_earlier(first: Token, second: Token) -> bool:
    """Compare on a clock that wraps at midnight."""
    return 0 < (_get_minutes(second) - _get_minutes(first)) % (24 * 60) < 12 * 60


def _build_times(pickups: list[Token], flight: Token | None) -> TripTimes:
    pickups = sorted(pickups, key=lambda time: not (time.has_tag("specified") or time.has_label("specified")))
    if not pickups:
        return TripTimes(flight=flight)
    pickup = pickups[0]
    rivals = (
        time
        for time in pickups
        if time.role in (pickup.role, None) and _get_minutes(time) != _get_minutes(pickup)
    )
    return TripTimes(pickup, flight, rival=next(rivals, None))


def _select_arrival_times(times: list[Token], has_flight: bool) -> TripTimes:
    flights = _select_role(times, *FLIGHT_ROLES_BY_DIRECTION["from_airport"])
    flights = flights or [time for time in _select_role(times, "departure") if time.has_tag("weak_departure")]
    pickups = _select_role(times, "pickup", None)
    if not flights and has_flight and len(pickups) == 2 and pickups[-1].role is None:
        pickups.sort(key=_get_minutes)
        flights = [pickups.pop(0)]
    flight = next(iter(flights), None)
    # "08:50-13:15" beside a flight is its departure and its landing.
    if flight and (range_end := flight.next and flight.next.next) and range_end.role == "range_end":
        flight = range_end
    if flight:
        pickups = [time for time in pickups if _overrides_landing(time, flight)]
    return _build_times(pickups, flight)


def _overrides_landing(time: Token, flight: Token) -> bool:
    """A fleet form's time beside the date gives way to the landing time unless it is marked 指定."""
    is_beside_date = time.has_label("date") and not time.has_label("time")
    if time.has_tag("specified") or time.has_label("specified"):
        return True
    return not (is_beside_date and flight.has_label("flight")) and (
        time.role == "pickup" or not _is_earlier(time, flight)
    )


def _select_departure_times(times: list[Token], has_flight: bool) -> TripTimes:
    flights = _select_role(times, *FLIGHT_ROLES_BY_DIRECTION["to_airport"])
    pickups = _select_role(times, "pickup", None)
    pickups += [
        time for time in _select_role(times, "reach", "arrival", "deadline") if _is_arrival_at_origin(time)
    ]
    if not pickups and len(flights) > 1 and _is_earlier(*sorted(flights[:2], key=lambda time: time.start)):
        earlier = min(flights[:2], key=lambda time: time.start)
        if earlier.has_tag("weak_departure") or earlier.role != "departure" or earlier.has_label("time"):
            return TripTimes(
                earlier, next(time for time in flights if time is not earlier), is_pickup_guessed=True
            )
    if not pickups and flights and _may_be_pickup(flights[0], has_flight):
        return TripTimes(flights[0], is_pickup_guessed=True)
    if (
        not flights
        and has_flight
        and len(pickups) == 2
        and pickups[-1].role is None
        and _get_minutes(pickups[0]) != _get_minutes(pickups[1])
    ):
        earlier, later = pickups if _is_earlier(*pickups) else pickups[::-1]
        return TripTimes(
            earlier, later, is_pickup_guessed=earlier.role is None and earlier.start > later.start
        )
    if (
        not pickups
        and (reach_times := _select_role(times, "reach"))
        and not reach_times[0].follows_tag("deadline")
    ):
        return TripTimes(reach_times[0], next(iter(flights), None), is_pickup_guessed=True)
    return _build_times(pickups, next(iter(flights), None))


def _is_arrival_at_origin(time: Token) -> bool:
    """Match 六點到我家, in which the driver arrives rather than the flight."""
    following = list(time.walk_forward(3))
    reaches_airport = any(token.kind in (Kind.AIRPORT, Kind.TERMINAL) for token in following)
    has_place = any(
        (token.role in ("origin", "dest") and not token.has_tag("abroad")) or token.has_tag("same_place")
        for token in following
    )
    return has_place and not reaches_airport


def _may_be_pickup(time: Token, has_flight: bool) -> bool:
    """Match a lone time that shorthand merely puts after the flight number, or that the car "departs" at."""
    if time.role == "beside_flight":
        return time.follows_kind(Kind.FLIGHT, Kind.DATE, max_gap=Gap.SPACE)
    is_car_departure = time.has_label("departure") and not time.has_label("flight") and not has_flight
    return is_car_departure or (time.precedes_tag("from") and time.has_tag("weak_departure"))


def _select_local_times(times: list[Token], has_flight: bool) -> TripTimes:
    flights = _select_role(times, "arrival", "flight", "beside_flight") if has_flight else []
    pickups = _select_role(
        times, "pickup", None, "departure", "reach", "arrival", "flight", "beside_flight", "deadline"
    )
    if not pickups:
        return TripTimes()
    pickup = min(pickups[:1] + _select_role(times, None)[:1], key=_get_minutes)
    ends = _select_role(times, "end", "range_end")
    last = times[-1]
    is_final_leg = last is not pickup and any(
        token.has_tag("final", "dropoff", "same_place") for token in last.walk_forward(3)
    )
    end = ends[-1] if ends else last if is_final_leg else None
    return TripTimes(
        pickup, next(iter(flights), None), end, is_pickup_guessed=pickup.role not in ("pickup", None)
    )
