"""The pick-up, flight and drop-off instants."""

from datetime import datetime, timedelta

from landside.extraction.parser.calendar import DAY, HALF_DAY, MAX_LEAP_YEAR_DISTANCE
from landside.extraction.parser.context import ParseContext
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.resolvers.instants import InstantReader
from landside.extraction.parser.resolvers.time_selection import TripTimes, select_times
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, contains_token
from landside.schemas import MAX_INSTANT, MIN_INSTANT

InstantReading = Reading[datetime]

# The time from pick-up to departure, or from landing to pick-up.
MIN_FLIGHT_LEAD = timedelta(hours=-1)
MAX_FLIGHT_LEAD = timedelta(hours=8)
LEAD_SIGNS_BY_DIRECTION: dict[str | None, int] = {"to_airport": 1, "from_airport": -1}
MIN_PICKUP_LEAD = timedelta(hours=1)
MIN_CHARTER_DURATION = timedelta(hours=2)
MAX_TIME_COUNT = 20
# Any date that resolves from these years is within the range of `Instant`.
CAPTURE_YEARS = range(MIN_INSTANT.year + 1, MAX_INSTANT.year - MAX_LEAP_YEAR_DISTANCE)


def resolve_schedule(
    context: ParseContext, order: Order, direction: str | None, previous: Readings
) -> Readings:
    """`pickup_date` is present whenever the day is known; the output drops it if `pickup_at` is too."""
    if context.today.year not in CAPTURE_YEARS:
        return {}
    times = select_times(
        order.select_tokens(Kind.TIME)[:MAX_TIME_COUNT], direction, order.has(Kind.FLIGHT, "flight")
    )
    if _is_landing_time(order, times):
        times = TripTimes(flight=times.pickup)
    reader = InstantReader(context, order, previous.get("pickup_date"))
    pickup, flight = (_apply_shift(order, reader.read_instant(time)) for time in (times.pickup, times.flight))
    if pickup and "pickup_at" in previous:
        # Orders are listed in time order, so "back at 5" after 08:00 is 17:00.
        later_options = (
            option for option in _list_half_days(pickup) if option.value > previous["pickup_at"].value
        )
        pickup = next(later_options, pickup)
    if pickup and flight and direction in LEAD_SIGNS_BY_DIRECTION:
        pickup, flight = _align_with_flight(reader, pickup, flight, LEAD_SIGNS_BY_DIRECTION[direction])
    elif flight and direction == "from_airport":
        pickup = flight._replace(value=flight.value + _find_delay_after_landing(order))
    elif flight and direction == "to_airport" and (lead := _find_lead_before_departure(order)):
        pickup = Reading(flight.value - lead, flight.token, "inferred")
    day = reader.read_day(times.pickup or times.flight)
    readings: Readings = {
        name: reading for name, reading in (("pickup_date", day), ("flight_at", flight)) if reading
    }
    if pickup is None:
        return readings
    readings["pickup_at"] = _apply_doubts(pickup, times, reader)
    if day:
        readings["pickup_date"] = day._replace(value=pickup.value.date())
    end = _read_end(reader.read_instant(times.end), pickup) or _add_duration(order, pickup, direction)
    return readings | ({"dropoff_at": end} if end else {})


def _is_landing_time(order: Order, times: TripTimes) -> bool:
    """With "30 minutes after landing", a lone time without a pick-up cue of its own is the landing."""
    if (
        times.pickup is None
        or times.flight
        or times.pickup.is_a("closely_cued")
        or times.pickup.has_label("pickup", "time")
    ):
        return False
    return bool(_find_delay_after_landing(order))


def _apply_shift(order: Order, instant: InstantReading | None) -> InstantReading | None:
    """Move the time before 延後一小時, unless the new time is written too."""
    if instant is None or not order.has(Kind.SHIFT):
        return instant
    time, shift = order.select_tokens(Kind.TIME, Kind.SHIFT)[-2:]
    if time is not instant.token or time.is_a("corrected") or shift.kind is not Kind.SHIFT:
        return instant
    return Reading(instant.value + shift.value, time, "inferred", instant.value)


def _align_with_flight(
    reader: InstantReader, pickup: InstantReading, flight: InstantReading, sign: int
) -> tuple[InstantReading, InstantReading]:
    """Use the usual lead between pick-up and flight to settle the half of the day, and midnight."""

    def is_plausible(pickup_at: datetime, flight_at: datetime) -> bool:
        return MIN_FLIGHT_LEAD <= sign * (flight_at - pickup_at) <= MAX_FLIGHT_LEAD

    for pickup_option in _list_half_days(pickup):
        for flight_option in _list_half_days(flight):
            if is_plausible(pickup_option.value, flight_option.value):
                is_confirmed = (
                    pickup_option is pickup
                    and pickup.reason_code == "half_day_guessed"
                    and not flight.reason_code
                )
                return Reading(pickup.value, pickup.token) if is_confirmed else pickup_option, flight_option
    if not is_plausible(pickup.value, flight.value + sign * DAY):
        return pickup.doubt("conflicting_values"), flight
    if reader.is_date_of_flight(pickup.token, flight.token):
        return Reading(pickup.value - sign * DAY, pickup.token, "inferred", pickup.value), flight
    return pickup, Reading(flight.value + sign * DAY, flight.token, "inferred", flight.value)


def _list_half_days(instant: InstantReading) -> list[InstantReading]:
    if instant.reason_code == "half_day_guessed" and instant.alternative:
        return [instant, instant._replace(value=instant.alternative, alternative=instant.value)]
    return [instant]


def _find_delay_after_landing(order: Order) -> timedelta:
    for duration in order.select_tokens(Kind.DURATION):
        neighbors = duration.list_around(3)
        if contains_token(neighbors, "after_landing") or (
            contains_token(neighbors, "arrival") and contains_token(neighbors, "after")
        ):
            delay: timedelta = duration.value
            return delay
    return timedelta()


def _find_lead_before_departure(order: Order) -> timedelta:
    """Read 起飛前三小時來接 and "pick up 3 hours before the flight"."""
    for duration in order.select_tokens(Kind.DURATION)[:MAX_TIME_COUNT]:
        neighbors = duration.list_around(3)
        is_lead = (
            contains_token(duration.list_around(1), "before")
            and MIN_PICKUP_LEAD <= duration.value <= MAX_FLIGHT_LEAD
        )
        if (
            is_lead
            and contains_token(neighbors, "pickup", "fetch")
            and not contains_token(neighbors, Kind.AIRPORT)
        ):
            lead: timedelta = duration.value
            return lead
    return timedelta()


def _apply_doubts(pickup: InstantReading, times: TripTimes, reader: InstantReader) -> InstantReading:
    rivals = filter(None, map(reader.read_instant, times.rivals))
    is_guessed = times.is_pickup_guessed and times.pickup is not None
    is_certain = not is_guessed and not reader.has_unused_date(times.pickup, times.flight, times.end)
    return pickup.contest(rival.value for rival in rivals).doubt_unless(is_certain)


def _read_end(end: InstantReading | None, pickup: InstantReading) -> InstantReading | None:
    """An end that is not after the pick-up is in the other half of the day, or after midnight."""
    if end is None:
        return None
    step = HALF_DAY if end.reason_code == "half_day_guessed" else DAY
    end_at = end.value if end.value > pickup.value else end.value + step
    return Reading(end_at, end.token, end.reason_code) if end_at > pickup.value else None


def _add_duration(order: Order, pickup: InstantReading, direction: str | None) -> InstantReading | None:
    if direction != "charter":
        return None
    durations = [token for token in order.select_tokens(Kind.DURATION) if token.value >= MIN_CHARTER_DURATION]
    # The hours of a charter over several days are those of each day.
    day_count = len({token.value.month_days for token in order.select_tokens(Kind.DATE)} - {()})
    if not durations or day_count > 1:
        return None
    return Reading(pickup.value + durations[0].value, durations[0]).doubt_unless(not pickup.reason_code)
