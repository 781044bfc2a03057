"""Turns written dates and times into days and clock times."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from landside.extraction.parser.reading import Reading

HALF_DAY = timedelta(hours=12)
DAY = timedelta(days=1)
RECENT_PAST = timedelta(days=30)
# Of two readings of 3/4, the locale's is doubted only if the other one is this much nearer.
RIVAL_READING_LEAD = timedelta(days=30)
MAX_LEAP_YEAR_DISTANCE = 8
# Without other evidence, 3 o'clock is in the afternoon and 4 o'clock in the morning.
FIRST_MORNING_HOUR = 4


@dataclass(frozen=True, slots=True)
class WrittenDate:
    # The valid (month, day) readings, the locale's first.
    month_days: tuple[tuple[int, int], ...] = ()
    year: int | None = None
    day_of_month: int | None = None
    month_offset: int | None = None
    weekday: int | None = None
    week_offset: int | None = None
    day_offset: int | None = None
    # True if `day_offset` counts from another date of the message rather than from today.
    is_relative_to_trip: bool = False


@dataclass(frozen=True, slots=True)
class WrittenTime:
    hour: int
    minute: int
    # "am", "pm" or a key of the `period` table.
    period: str | None = None
    # True if the spelling is one that the 24-hour clock uses, such as 05:30.
    is_24_hour: bool = False
    # A certain hour written nearby, which makes one half of the day more likely than the other.
    neighbor_hour: int | None = None


def resolve_date(written: WrittenDate, today: date, trip_date: date | None = None) -> Reading[date] | None:
    """`trip_date` is an earlier date of the same message, from which a return leg's date counts."""
    if written.month_days:
        return _resolve_month_day(written, today)
    if written.day_of_month:
        return _resolve_day_of_month(
            written, today if written.month_offset is not None else trip_date or today
        )
    if written.weekday is not None:
        return _resolve_weekday(written, today if written.week_offset is not None else trip_date or today)
    if written.is_relative_to_trip and trip_date is None:
        return None
    anchor = trip_date if trip_date and written.is_relative_to_trip else today
    return Reading(anchor + timedelta(days=written.day_offset or 0))


def _list_dates(years: range, month: int, day: int) -> Iterator[date]:
    for year in years:
        try:
            yield date(year, month, day)
        except ValueError:
            continue


def _find_next_occurrence(written: WrittenDate, month_day: tuple[int, int], today: date) -> date | None:
    if written.year:
        return next(_list_dates(range(written.year, written.year + 1), *month_day), None)
    years = range(today.year, today.year + MAX_LEAP_YEAR_DISTANCE + 1)
    return next((day for day in _list_dates(years, *month_day) if day >= today), None)


def _resolve_month_day(written: WrittenDate, today: date) -> Reading[date] | None:
    days = [
        day for month_day in written.month_days if (day := _find_next_occurrence(written, month_day, today))
    ]
    if not days:
        return None
    matching_days = [day for day in days if day.weekday() == written.weekday]
    day = (matching_days or days)[0]
    last_year = next(_list_dates(range(day.year - 1, day.year), day.month, day.day), None)
    if last_year and not written.year and today - last_year <= RECENT_PAST:
        return Reading(day, reason_code="date_rolled_over", alternative=last_year)
    if today - day > RECENT_PAST:
        next_occurrence = _find_next_occurrence(WrittenDate(), (day.month, day.day), today)
        return Reading(day, reason_code="date_in_past", alternative=next_occurrence)
    if written.weekday is not None and not matching_days:
        nearest = day + timedelta(days=(written.weekday - day.weekday() + 3) % 7 - 3)
        return Reading(day, reason_code="weekday_mismatch", alternative=nearest)
    if not matching_days and abs(days[-1] - today) + RIVAL_READING_LEAD < abs(day - today):
        return Reading(day, reason_code="date_order_guessed", alternative=days[-1])
    return Reading(day)


def _resolve_day_of_month(written: WrittenDate, anchor: date) -> Reading[date] | None:
    first_month_index = anchor.year * 12 + anchor.month - 1 + (written.month_offset or 0)
    for month_index in range(first_month_index, first_month_index + 3):
        year, month = divmod(month_index, 12)
        day = next(_list_dates(range(year, year + 1), month + 1, written.day_of_month or 1), None)
        if day and day >= anchor:
            is_mismatch = written.weekday not in (None, day.weekday())
            return Reading(day, reason_code="weekday_mismatch" if is_mismatch else None)
    return None


def _resolve_weekday(written: WrittenDate, anchor: date) -> Reading[date]:
    days_ahead = (written.weekday or 0) - anchor.weekday()
    upcoming = anchor + timedelta(days=days_ahead % 7)
    if not written.week_offset:
        return Reading(upcoming)
    day = anchor + timedelta(days=days_ahead, weeks=written.week_offset)
    if written.week_offset < 0:
        return Reading(day, reason_code="date_in_past", alternative=upcoming)
    # On a Sunday, "next week" may start tomorrow or in eight days.
    if anchor.weekday() == 6:
        return Reading(day, reason_code="inferred", alternative=day + timedelta(weeks=1))
    return Reading(day)


def resolve_time(written: WrittenTime, default_period: str | None = None) -> Reading[timedelta]:
    """Return the time since the start of the written day: 24 hours for 晚上12點."""
    hour, period = written.hour, written.period
    if hour > 12 or hour == 0 or (written.is_24_hour and not period):
        return Reading(_build_offset(24 if hour == 0 and period == "evening" else hour, written))
    if period := period or default_period:
        return Reading(_build_offset(_convert_hour(hour, period), written))
    guess = _guess_hour(written)
    return Reading(
        _build_offset(guess, written), None, "half_day_guessed", _build_offset((guess + 12) % 24, written)
    )


def _guess_hour(written: WrittenTime) -> int:
    usual_hour = written.hour if written.hour >= FIRST_MORNING_HOUR else written.hour + 12
    neighbor_hour = written.neighbor_hour
    if neighbor_hour is None:
        return usual_hour
    return min(usual_hour, (usual_hour + 12) % 24, key=lambda hour: abs(hour - neighbor_hour))


def _build_offset(hour: int, written: WrittenTime) -> timedelta:
    return timedelta(hours=hour, minutes=written.minute)


def _convert_hour(hour: int, period: str) -> int:
    if period == "small_hours":
        return hour % 12 + (12 if 9 <= hour <= 11 else 0)
    if period == "noon":
        return hour if hour >= 10 else hour + 12
    if period == "evening":
        return hour % 12 + (24 if hour % 12 < 5 else 12)
    return hour % 12 + (12 if period in ("pm", "afternoon") else 0)
