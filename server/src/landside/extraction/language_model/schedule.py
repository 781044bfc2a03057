"""Resolves the dates and times that a model quoted, with the parser's rules."""

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta

from landside.extraction.language_model.evidence import CheckedValue, SourceText
from landside.extraction.language_model.schema import ModelOrder
from landside.extraction.parser import ParseContext, Reading, parse_date, parse_time

_DAY = timedelta(days=1)


@dataclass(frozen=True)
class ScheduleChecker:
    source: SourceText
    context: ParseContext

    def check_schedule(self, order: ModelOrder) -> dict[str, CheckedValue | None]:
        date_quote = order.pickup_date or order.flight_date
        pickup_at = self._check_instant(order.pickup_time, date_quote)
        flight_at = self._check_instant(order.flight_time, order.flight_date or date_quote)
        dropoff_at = self._check_instant(order.dropoff_time, order.dropoff_date or date_quote)
        if order.direction == "to_airport" and not order.flight_date:
            flight_at = _move_after(flight_at, pickup_at)
        if order.direction == "from_airport":
            pickup_at = pickup_at or flight_at
        return {
            "pickup_date": self.check_date(date_quote),
            "pickup_at": pickup_at,
            "flight_at": flight_at,
            "dropoff_at": _move_after(dropoff_at, pickup_at),
        }

    def check_date(self, quote: str | None) -> CheckedValue | None:
        if not quote or not (day := parse_date(quote, self.context)):
            return None
        return self.source.check_quote(quote, day.value, day.reason_code, day.alternative)

    def _check_instant(self, time_quote: str | None, date_quote: str | None) -> CheckedValue | None:
        """A time whose written date does not resolve is left out, since any other day would be wrong."""
        day = self.check_date(date_quote)
        if not time_quote or (date_quote and not day) or not (offset := parse_time(time_quote, self.context)):
            return None
        instant = self._resolve_on_day(day, offset) if day else self._resolve_next_occurrence(offset.value)
        return self.source.check_quote(time_quote, instant.value, instant.reason_code, instant.alternative)

    def _resolve_on_day(self, day: CheckedValue, offset: Reading[timedelta]) -> Reading[datetime]:
        instant = Reading(self._build_instant(day.value, offset.value))
        if day.reason_code:
            alternative = self._build_instant(day.alternative, offset.value) if day.alternative else None
            return instant.doubt(day.reason_code, alternative)
        if offset.reason_code and offset.alternative is not None:
            return instant.doubt(offset.reason_code, self._build_instant(day.value, offset.alternative))
        # 晚上12點 is on the day after the written date, but some senders write that later date.
        return instant.doubt("inferred", instant.value - _DAY) if offset.value >= _DAY else instant

    def _resolve_next_occurrence(self, offset: timedelta) -> Reading[datetime]:
        instant = self._build_instant(self.context.today, offset)
        return Reading(instant + _DAY if instant < self.context.local_now else instant).doubt("inferred")

    def _build_instant(self, day: date, offset: timedelta) -> datetime:
        return datetime.combine(day, time(), self.context.time_zone) + offset


def _move_after(instant: CheckedValue | None, pickup_at: CheckedValue | None) -> CheckedValue | None:
    """A time of day before the pick-up's belongs to the next day."""
    if instant and pickup_at and instant.value <= pickup_at.value:
        reason_code = instant.reason_code or "inferred"
        return replace(instant, value=instant.value + _DAY, reason_code=reason_code, alternative=None)
    return instant
