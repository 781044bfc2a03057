"""Chooses which of an order's times are the pick-up, the flight and the end."""

from dataclasses import dataclass, field
from datetime import timedelta

from landside.extraction.parser.calendar import DAY, HALF_DAY, resolve_time
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token, select_tokens

ARRIVAL_ROLES = ("arrival", "reach", "flight", "beside_flight")
DEPARTURE_ROLES = ("departure", "flight", "beside_flight")
PICKUP_ROLES = ("pickup", None)
MAX_PICKUP_CUE_DISTANCE = 10


@dataclass
class TripTimes:
    pickup: Token | None = None
    flight: Token | None = None
    end: Token | None = None
    # Times that could as well be the pick-up.
    rivals: list[Token] = field(default_factory=list)
    is_pickup_guessed: bool = False


def select_times(times: list[Token], direction: str | None, has_flight: bool) -> TripTimes:
    if direction == "from_airport":
        return _select_arrival_times(times, has_flight)
    if direction == "to_airport":
        return _select_departure_times(times, has_flight)
    return _select_local_times(times, has_flight)


def _select_roles(times: list[Token], *roles: str | None) -> list[Token]:
    """Return the times with `roles`, in the order of `roles`."""
    return [time for role in roles for time in times if time.role == role]


def _get_offset(time: Token) -> timedelta:
    return resolve_time(time.value).value


def _is_earlier(first: Token, second: Token) -> bool:
    """Compare on a clock that wraps at midnight."""
    return timedelta() < (_get_offset(second) - _get_offset(first)) % DAY < HALF_DAY


def _is_specified(time: Token) -> bool:
    return time.is_a("specified") or time.has_label("specified")


def _build_times(pickups: list[Token], flight: Token | None) -> TripTimes:
    if not pickups:
        return TripTimes(flight=flight)
    pickup = max(pickups, key=_is_specified)
    rivals = [time for time in pickups if time.role in (pickup.role, None) and time is not pickup]
    return TripTimes(pickup, flight, rivals=[] if _is_specified(pickup) else rivals)


def _has_unmarked_flight_time(pickups: list[Token], has_flight: bool) -> bool:
    """Of two times beside a flight, one without any cue is the flight's."""
    is_pair = len(pickups) == 2 and _get_offset(pickups[0]) != _get_offset(pickups[1])
    return has_flight and is_pair and pickups[-1].role is None


def _select_arrival_times(times: list[Token], has_flight: bool) -> TripTimes:
    flights = _select_roles(times, *ARRIVAL_ROLES) or select_tokens(
        _select_roles(times, "departure"), "weak_departure"
    )
    pickups = _select_roles(times, *PICKUP_ROLES)
    if not flights and _has_unmarked_flight_time(pickups, has_flight):
        flight, pickup = pickups if _is_earlier(*pickups) else pickups[::-1]
        return TripTimes(pickup, flight)
    if not flights:
        return _build_times(pickups, None)
    # "08:50-13:15" beside a flight is its departure and its landing.
    flight = flights[0].right.right if flights[0].right.right.role == "range_end" else flights[0]
    return _build_times([time for time in pickups if _overrides_landing(time, flight)], flight)


def _overrides_landing(time: Token, flight: Token) -> bool:
    """A fleet form's time beside the date gives way to the landing time unless it is marked 指定."""
    is_beside_date = time.has_label("date") and not time.has_label("time")
    if is_beside_date and flight.has_label("flight"):
        return _is_specified(time)
    return time.role == "pickup" or not _is_earlier(time, flight)


def _select_departure_times(times: list[Token], has_flight: bool) -> TripTimes:
    flights = _select_roles(times, *DEPARTURE_ROLES)
    pickups = _select_roles(times, *PICKUP_ROLES)
    pickups += filter(_is_arrival_at_origin, _select_roles(times, "reach", "arrival", "deadline"))
    if not flights and _has_unmarked_flight_time(pickups, has_flight):
        pickup, flight = pickups if _is_earlier(*pickups) else pickups[::-1]
        return TripTimes(
            pickup, flight, is_pickup_guessed=pickup.role is None and pickup.start > flight.start
        )
    if pickups:
        return _build_times(pickups, next(iter(flights), None))
    guess = _guess_pickup(times, flights, has_flight)
    flight_time = next((time for time in flights if time is not guess), None)
    return TripTimes(guess, flight_time, is_pickup_guessed=True)


def _is_arrival_at_origin(time: Token) -> bool:
    """Match 六點到我家, in which the driver arrives rather than the flight."""
    following = time.list_after(3)
    has_place = any(token.role in ("origin", "dest") and not token.is_a("abroad") for token in following)
    return (has_place or contains_token(following, "same_place")) and not contains_token(
        following, Kind.AIRPORT, Kind.TERMINAL
    )


def _guess_pickup(times: list[Token], flights: list[Token], has_flight: bool) -> Token | None:
    """Find the pick-up among times whose cue may describe the car as well as the flight."""
    if len(flights) > 1:
        first, second = sorted(flights[:2], key=lambda time: time.start)
        if _is_earlier(first, second):
            return first
    if flights and _may_be_pickup(flights[0], has_flight):
        return flights[0]
    deadlines = [
        time
        for time in _select_roles(times, "deadline")
        if not contains_token(time.list_around(4), Kind.AIRPORT, "flight", "arrival")
    ]
    reach_times = [time for time in _select_roles(times, "reach") if not time.follows("deadline")]
    return next(iter(reach_times + deadlines), None)


def _may_be_pickup(time: Token, has_flight: bool) -> bool:
    """Match a lone time that shorthand merely puts after the flight number, or that the car "departs" at."""
    if time.role == "beside_flight":
        return time.follows(Kind.FLIGHT, Kind.DATE)
    follows_job_code = time.follows(Kind.DATE) and time.left.follows("job_code")
    is_car_departure = (time.has_label("departure") or follows_job_code) and not has_flight
    return is_car_departure or (
        time.is_a("weak_departure") and time.precedes("from") and not time.right.precedes(Kind.AIRPORT)
    )


def _select_local_times(times: list[Token], has_flight: bool) -> TripTimes:
    starts = _select_roles(times, *PICKUP_ROLES, "departure", *ARRIVAL_ROLES, "deadline")
    starts = starts or list(filter(_is_end_of_event, _select_roles(times, "end")))
    if not starts:
        return TripTimes()
    # An itinerary may begin before the first time that has a pick-up cue.
    pickup = min(starts[:1] + _select_roles(times, None)[:1], key=lambda time: time.start)
    flights = _select_roles(times, "arrival", "flight", "beside_flight") if has_flight else []
    ends = [time for time in _select_roles(times, "end", "range_end") if time is not pickup]
    if not ends and times[-1] is not pickup and _may_be_end(times[-1]):
        ends = times[-1:]
    flight, end = next(iter(flights), None), next(reversed(ends), None)
    return TripTimes(pickup, flight, end, is_pickup_guessed=pickup.role not in PICKUP_ROLES)


def _is_end_of_event(time: Token) -> bool:
    """Match 九點結束在門口載, in which the trip starts when something else ends."""
    return contains_token(time.list_after(MAX_PICKUP_CUE_DISTANCE, Gap.CLAUSE), "pickup", "fetch", "carry")


def _may_be_end(time: Token) -> bool:
    is_until = time.follows("range") or (time.follows(Kind.DATE) and time.left.follows("range"))
    return is_until or contains_token(time.list_after(3), "final", "dropoff", "same_place")
