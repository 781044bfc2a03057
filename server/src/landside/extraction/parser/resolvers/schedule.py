"""The pick-up, flight and drop-off instants."""

from dataclasses import replace
from datetime import date, datetime, timedelta

from landside.extraction.parser.calendar import resolve_date, resolve_time
from landside.extraction.parser.context import ParseContext
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.resolvers.time_selection import TripTimes, select_times
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_tag, select_kind
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value

HALF_DAY = timedelta(hours=12)
DAY = timedelta(days=1)
MAX_CHECK_IN_LEAD = timedelta(hours=8)
MIN_CHARTER_DURATION = timedelta(hours=1)
MAX_CANDIDATE_COUNT = 20
PERIOD_PATTERN = compile_pattern(r"{period}")
FLIGHT_LABELS = ("flight", "arrival", "departure")


def resolve_schedule(
    context: ParseContext, order: Order, direction: str | None, previous: Readings
) -> Readings:
    """`pickup_date` is always present if known; the output stage drops it when `pickup_at` is too."""
    has_flight = bool(select_kind(order.tokens, Kind.FLIGHT)) or contains_tag(order.tokens, "flight")
    times = select_times(select_kind(order.tokens, Kind.TIME)[:MAX_CANDIDATE_COUNT], direction, has_flight)
    schedule = _Schedule(context, order, previous.get("pickup_date"))
    pickup, flight = schedule.read_instant(times.pickup), schedule.read_instant(times.flight)
    if pickup and flight and direction in ("to_airport", "from_airport"):
        pickup, flight = schedule.align_with_flight(pickup, flight, is_departure=direction == "to_airport")
    elif flight and direction == "from_airport":
        pickup = replace(flight, value=flight.value + _find_delay_after_landing(order))
    pickup = pickup and _apply_doubts(pickup, times, schedule)
    day = schedule.read_day(times.pickup or times.flight)
    readings = {
        "pickup_at": pickup,
        "pickup_date": replace(day, value=pickup.value.date()) if day and pickup else day,
        "flight_at": flight,
        "dropoff_at": pickup
        and direction not in ("to_airport", "from_airport")
        and _read_end(schedule, times, pickup, direction),
    }
    return {name: reading for name, reading in readings.items() if reading}


class _Schedule:
    """Pairs an order's times with its dates."""

    def __init__(self, context: ParseContext, order: Order, previous_day: Reading[date] | None) -> None:
        self._context = context
        self.order = order
        self._previous_day = previous_day
        own_dates = select_kind(order.tokens, Kind.DATE)
        self._dates = (own_dates or ([] if previous_day else order.find_tokens(Kind.DATE)))[
            :MAX_CANDIDATE_COUNT
        ]

    def find_date(self, time: Token | None) -> Token | None:
        return min(self._dates, key=lambda token: _measure_date_distance(token, time), default=None)

    def has_unused_date(self, times: TripTimes) -> bool:
        """Tell whether a date that belongs to none of the times names another day than the pick-up's."""
        used_dates = {self.find_date(time) for time in (times.pickup, times.flight, times.end) if time}
        days = {token: resolve_date(token.value, self._context.today) for token in self._dates}
        used_days = {day.value for token, day in days.items() if day and token in used_dates}
        return any(day and day.value not in used_days and not token.role for token, day in days.items())

    def read_day(self, time: Token | None) -> Reading[date] | None:
        token = self.find_date(time)
        if token is None:
            return self._previous_day
        trip_date = self._previous_day.value if self._previous_day else None
        if token.value.is_relative_to_trip:
            anchors = (resolve_date(other.value, self._context.today) for other in self._dates)
            trip_date = next((anchor.value for anchor in anchors if anchor), trip_date)
        elif not token.value.month_days:
            token = next((other for other in self._dates if self._specifies(other, token)), token)
        day = resolve_date(token.value, self._context.today, trip_date)
        return day and replace(day, token=token)

    def _specifies(self, other: Token, token: Token) -> bool:
        """Tell whether `other` is the calendar date of the weekday `token`."""
        day = resolve_date(other.value, self._context.today) if other.value.month_days else None
        return day is not None and day.value.weekday() == token.value.weekday

    def read_instant(self, time: Token | None) -> Reading[datetime] | None:
        if time is None:
            return None
        offset = resolve_time(time.value, self._find_period(time))
        day = self.read_day(time)
        if day is None:
            instant = self._combine(self._context.today, offset.value)
            return Reading(instant if instant >= self._context.local_now else instant + DAY, time, "inferred")
        instant = self._combine(day.value, offset.value)
        if day.token and instant < self._context.local_now and day.value == self._context.today:
            return self._move_to_future(instant, time, day.token, offset)
        if day.reason_code:
            return Reading(
                instant,
                time,
                day.reason_code,
                self._combine(day.alternative, offset.value) if day.alternative else None,
            )
        if offset.alternative is not None:
            return Reading(instant, time, offset.reason_code, self._combine(day.value, offset.alternative))
        if offset.value >= DAY:
            return Reading(instant, time, "inferred", instant - DAY)
        return Reading(instant, time)

    def _move_to_future(
        self, instant: datetime, time: Token, date_token: Token, offset: Reading[timedelta]
    ) -> Reading[datetime]:
        """Read a time that has already passed today: "today at 7", 今晚0030, or "Monday" on a Monday."""
        written = date_token.value
        if written.weekday is not None and not (written.month_days or written.day_of_month):
            return Reading(instant + timedelta(weeks=1), time, "inferred", instant)
        if offset.alternative is not None:
            return Reading(instant + HALF_DAY, time, "half_day_guessed", instant)
        is_tonight = written.day_offset == 0 and instant.hour < 6 and self._context.local_now.hour >= 12
        return Reading(instant + DAY, time, "inferred", instant) if is_tonight else Reading(instant, time)

    def _combine(self, day: date, offset: timedelta) -> datetime:
        return datetime(day.year, day.month, day.day, tzinfo=self._context.time_zone) + offset

    def _find_period(self, time: Token) -> str | None:
        """Return the period of the day that the order names apart from the time: "Friday morning ... at 7"."""
        nearby = [*time.walk_backward(30, Gap.PARAGRAPH), *time.walk_forward(4)]
        for token in nearby:
            period = token.kind in (Kind.PERIOD, Kind.DATE) and PERIOD_PATTERN.search(token.text)
            if period and self.order.tokens[0].start <= token.start:
                return get_term_value("period", period[0])
        return None

    def align_with_flight(
        self, pickup: Reading[datetime], flight: Reading[datetime], is_departure: bool
    ) -> tuple[Reading[datetime], Reading[datetime]]:
        """Use the usual lead between pick-up and flight to settle the half of the day, and midnight."""
        sign = 1 if is_departure else -1

        def is_plausible(pickup_at: datetime, flight_at: datetime) -> bool:
            return timedelta(hours=-1) <= sign * (flight_at - pickup_at) <= MAX_CHECK_IN_LEAD

        if is_plausible(pickup.value, flight.value):
            is_confirmed = pickup.reason_code == "half_day_guessed" and flight.reason_code is None
            return replace(pickup, reason_code=None, alternative=None) if is_confirmed else pickup, flight
        if (
            pickup.reason_code == "half_day_guessed"
            and pickup.alternative
            and is_plausible(pickup.alternative, flight.value)
        ):
            return replace(pickup, value=pickup.alternative, alternative=pickup.value), flight
        if (
            flight.reason_code == "half_day_guessed"
            and flight.alternative
            and is_plausible(pickup.value, flight.alternative)
        ):
            return pickup, replace(flight, value=flight.alternative, alternative=flight.value)
        if not is_plausible(pickup.value, flight.value + sign * DAY):
            return replace(pickup, reason_code=pickup.reason_code or "conflicting_values"), flight
        if self._is_date_of_flight(pickup.token, flight.token):
            return Reading(pickup.value - sign * DAY, pickup.token, "inferred", pickup.value), flight
        return pickup, Reading(flight.value + sign * DAY, flight.token, "inferred", flight.value)

    def _is_date_of_flight(self, pickup: Token | None, flight: Token | None) -> bool:
        token = self.find_date(pickup)
        if token is None or token.label:
            return token is not None and token.has_label(*FLIGHT_LABELS)
        return _measure_date_distance(token, flight) < _measure_date_distance(token, pickup)


def _measure_date_distance(date_token: Token, time: Token | None) -> tuple[int, ...]:
    is_last_day = date_token.role == "range_end"
    is_unrelated = date_token.has_label("notes") or is_last_day != (
        time is not None and time.role in ("end", "range_end")
    )
    is_unlabeled = not date_token.has_label("date", "time", "pickup")
    is_today = date_token.value.day_offset == 0
    if time is None:
        return is_unrelated, is_unlabeled, is_today
    is_elsewhere = date_token.sentence_index != time.sentence_index
    is_other_field = date_token.has_label(*FLIGHT_LABELS) != time.has_label(*FLIGHT_LABELS)
    distance = (
        time.start - date_token.end if date_token.start < time.start else 3 * (date_token.start - time.end)
    )
    return (
        is_unrelated,
        is_elsewhere,
        is_elsewhere and is_unlabeled,
        is_elsewhere and (is_other_field or is_today),
        distance,
    )


def _find_delay_after_landing(order: Order) -> timedelta:
    for duration in select_kind(order.tokens, Kind.DURATION):
        neighbors = [*duration.walk_backward(3), *duration.walk_forward(2)]
        is_after = contains_tag(neighbors, "after_landing") or (
            contains_tag(neighbors, "arrival")
            and any(token.text in ("+", "后", "after") for token in neighbors)
        )
        if is_after:
            return timedelta(seconds=duration.value.total_seconds())
    return timedelta()


def _apply_doubts(pickup: Reading[datetime], times: TripTimes, schedule: _Schedule) -> Reading[datetime]:
    if pickup.reason_code:
        return pickup
    if rival := schedule.read_instant(times.rival):
        return replace(pickup, reason_code="conflicting_values", alternative=rival.value)
    is_guessed = times.is_pickup_guessed or schedule.has_unused_date(times)
    return replace(pickup, reason_code="inferred") if is_guessed else pickup


def _read_end(
    schedule: _Schedule, times: TripTimes, pickup: Reading[datetime], direction: str | None
) -> Reading[datetime] | None:
    if end := schedule.read_instant(times.end):
        step = HALF_DAY if end.reason_code == "half_day_guessed" else DAY
        end_at = end.value if end.value > pickup.value else end.value + step
        return Reading(end_at, end.token, end.reason_code) if end_at > pickup.value else None
    durations = [
        token
        for token in select_kind(schedule.order.tokens, Kind.DURATION)
        if token.value > MIN_CHARTER_DURATION
    ]
    days = {token.value for token in select_kind(schedule.order.tokens, Kind.DATE) if token.value.month_days}
    if direction != "charter" or not durations or len(days) > 1:
        return None
    return Reading(pickup.value + durations[0].value, durations[0], pickup.reason_code and "inferred")
