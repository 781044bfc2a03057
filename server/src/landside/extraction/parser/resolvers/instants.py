"""Pairs an order's times with its dates."""

from datetime import date, datetime, timedelta
from math import inf

from landside.extraction.parser.calendar import DAY, HALF_DAY, resolve_date, resolve_time
from landside.extraction.parser.context import ParseContext
from landside.extraction.parser.reading import Reading
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Gap, Kind, Token, select_tokens
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value

MAX_DATE_COUNT = 20
MAX_PERIOD_DISTANCE = 30
LAST_SMALL_HOUR = 5
# A date usually precedes its time, so distance after the time counts this many times more.
FOLLOWING_DATE_FACTOR = 3
FLIGHT_LABELS = ("flight", "arrival", "departure")
PERIOD_PATTERN = compile_pattern(r"{period}")


class InstantReader:
    def __init__(self, context: ParseContext, order: Order, previous_day: Reading[date] | None) -> None:
        """`previous_day` is the day of the preceding order, which an order without a date shares."""
        self._context = context
        self._order = order
        self._previous_day = previous_day
        times = order.select_tokens(Kind.TIME)
        # In "... at 11:30. I'll pay tonight", the date is not the trip's.
        last_sentence_index = times[-1].sentence_index if times and previous_day else inf
        own_dates = [
            day
            for day in order.select_tokens(Kind.DATE)
            if day.value.day_offset != 0 or day.sentence_index <= last_sentence_index
        ]
        dates = own_dates or ([] if previous_day else order.find_tokens(Kind.DATE))
        self._days = {token: resolve_date(token.value, context.today) for token in dates[:MAX_DATE_COUNT]}

    def read_day(self, time: Token | None) -> Reading[date] | None:
        token = self._find_date(time)
        if token is None:
            return None if self._order.has("unusable_date") else self._previous_day
        trip_day = self._previous_day
        if token.value.is_relative_to_trip:
            trip_day = next(filter(None, self._days.values()), trip_day)
        elif not token.value.month_days:
            token = self._find_calendar_date(token.value.weekday) or token
        day = (
            resolve_date(token.value, self._context.today, trip_day.value) if trip_day else self._days[token]
        )
        return day and Reading(day.value, token, day.reason_code, day.alternative)

    def read_instant(self, time: Token | None) -> Reading[datetime] | None:
        if time is None:
            return None
        offset = resolve_time(time.value, self._find_period(time))
        day = self.read_day(time)
        if day is None and self._order.has("unusable_date"):
            return None
        instant = self._build_instant(day.value if day else self._context.today, offset.value)
        is_past = instant < self._context.local_now
        if day is None:
            return Reading(instant + DAY * is_past, time, "inferred")
        if is_past and day.token and day.value == self._context.today:
            return self._move_to_future(Reading(instant, time), day.token, offset)
        if day.reason_code:
            alternative = self._build_instant(day.alternative, offset.value) if day.alternative else None
            return Reading(instant, time, day.reason_code, alternative)
        if offset.alternative is not None:
            return Reading(
                instant, time, offset.reason_code, self._build_instant(day.value, offset.alternative)
            )
        if offset.value >= DAY:
            return Reading(instant, time, "inferred", instant - DAY)
        return _doubt_clock_change(Reading(instant, time))

    def is_date_of_flight(self, pickup: Token | None, flight: Token | None) -> bool:
        """Tell which of two times that share a date the date was written for."""
        token = self._find_date(pickup)
        if token is None or token.label:
            return token is not None and token.has_label(*FLIGHT_LABELS)
        return _measure_distance(token, flight) < _measure_distance(token, pickup)

    def has_unused_date(self, *times: Token | None) -> bool:
        """Tell whether a date that belongs to none of `times` names a day of its own."""
        if len(self._days) == 1 and any(times):
            return False
        used_dates = {self._find_date(time) for time in times if time}
        days = {token: day.value for token, day in self._days.items() if day and not token.role}
        return bool(set(days.values()) - {days.get(token) for token in used_dates if token})

    def _find_date(self, time: Token | None) -> Token | None:
        if len(self._days) == 1:
            return next(iter(self._days))
        return min(self._days, key=lambda token: _measure_distance(token, time), default=None)

    def _find_calendar_date(self, weekday: int | None) -> Token | None:
        """Return the date of "this Saturday" if the order also writes it as 30 January."""
        dates = ((token, day) for token, day in self._days.items() if token.value.month_days)
        return next((token for token, day in dates if day and day.value.weekday() == weekday), None)

    def _move_to_future(
        self, past: Reading[datetime], date_token: Token, offset: Reading[timedelta]
    ) -> Reading[datetime]:
        """Read a time that has already passed today: "Monday" on a Monday, "today at 7" or 今晚0030."""
        written, instant = date_token.value, past.value
        if written.weekday is not None and not (written.month_days or written.day_of_month):
            return Reading(instant + timedelta(weeks=1), past.token, "inferred", instant)
        if offset.alternative is not None:
            return Reading(instant + HALF_DAY, past.token, "half_day_guessed", instant)
        is_tonight = (
            written.day_offset == 0 and instant.hour <= LAST_SMALL_HOUR and self._context.local_now.hour >= 12
        )
        return Reading(instant + DAY, past.token, "inferred", instant) if is_tonight else past

    def _build_instant(self, day: date, offset: timedelta) -> datetime:
        return datetime(day.year, day.month, day.day, tzinfo=self._context.time_zone) + offset

    def _find_period(self, time: Token) -> str | None:
        """Return the period that the order names apart from the time: "Friday morning ... at 7"."""
        if time.value.period or time.value.is_24_hour:
            return None
        neighbors = time.list_before(MAX_PERIOD_DISTANCE, Gap.PARAGRAPH) + time.list_after(4)
        for token in select_tokens(neighbors, Kind.PERIOD, Kind.DATE):
            if token.start >= self._order.tokens[0].start and (period := PERIOD_PATTERN.search(token.text)):
                return get_term_value("period", period[0])
        return None


def _doubt_clock_change(instant: Reading[datetime]) -> Reading[datetime]:
    """A local time that daylight saving skips or repeats has two UTC offsets."""
    is_unique = instant.value.replace(fold=1).utcoffset() == instant.value.utcoffset()
    return instant if is_unique else instant.doubt("clock_change")


def _measure_distance(day: Token, time: Token | None) -> tuple[int, ...]:
    """Rank a date for a time: the same sentence first, then a matching label, then the nearest."""
    is_end = time is not None and time.role in ("end", "range_end")
    is_unrelated = day.has_label("notes") or (day.role == "range_end") != is_end
    is_unlabeled = not day.has_label("date", "time", "pickup")
    is_today = day.value.day_offset == 0
    if time is None:
        return is_unrelated, is_unlabeled, is_today
    distance = (
        time.start - day.end if day.start < time.start else FOLLOWING_DATE_FACTOR * (day.start - time.end)
    )
    if day.sentence_index == time.sentence_index:
        return is_unrelated, False, distance
    is_other_field = day.has_label(*FLIGHT_LABELS) != time.has_label(*FLIGHT_LABELS)
    return is_unrelated, True, is_unlabeled, is_other_field or is_today, distance
