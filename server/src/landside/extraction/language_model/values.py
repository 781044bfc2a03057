"""Resolves and validates a model's values, and checks each against the source text."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from typing import Any

import phonenumbers

from landside.extraction.language_model.evidence import SourceText
from landside.extraction.language_model.schema import ModelOrder
from landside.extraction.parser import ParseContext, parse_date, parse_time
from landside.extraction.schemas import ReasonCode, TextSpan
from landside.geo.gazetteer import get_airport

_QUOTED_FIELDS = (
    *("origin_text", "dest_text", "terminal", "passenger_name", "vehicle_type"),
    *("special_needs", "sign_text", "notes", "source_name"),
)
_NUMERIC_FIELDS = (
    *("pax_count", "luggage_count", "child_seats"),
    *("fare", "passenger_payable_amount", "commission_amount"),
)
_CHOICE_FIELDS = ("direction", "source_type", "payment_method")
_FLIGHT_NUMBER = re.compile(r"[A-Z0-9]{2}[0-9]{1,4}")


@dataclass(frozen=True)
class CheckedValue:
    value: Any
    span: TextSpan | None = None
    reason_code: ReasonCode | None = None


@dataclass(frozen=True)
class ValueChecker:
    source: SourceText
    context: ParseContext

    def check_values(self, order: ModelOrder) -> dict[str, CheckedValue]:
        """Keys are attributes of `ExtractedFields`. A value that fails validation is left out."""
        values = {
            **dict(self._check_plain_values(order)),
            **self._check_schedule(order),
            "flight_no": self._check_flight_number(order.flight_no),
            "passenger_phone": self._check_phone(order.passenger_phone),
            "airport": self._check_airport(order.airport),
        }
        return {name: value for name, value in values.items() if value}

    def check_date(self, words: str | None) -> CheckedValue | None:
        if not words or not (reading := parse_date(words, self.context)):
            return None
        return self._check_quote(reading.value, words, reading.reason_code)

    def _check_plain_values(self, order: ModelOrder) -> Iterator[tuple[str, CheckedValue]]:
        for name, value in order:
            if name in _QUOTED_FIELDS and value:
                yield name, self._check_quote(value, value)
            elif name in _NUMERIC_FIELDS and value is not None:
                span = self.source.find_number(value)
                yield name, CheckedValue(value, span, None if span else "unsupported_by_text")
            elif name in _CHOICE_FIELDS and value:
                yield name, CheckedValue(value, reason_code="inferred")
        if stops := list(filter(None, order.stops)):
            is_supported = all(map(self.source.find_quote, stops))
            yield "stops", CheckedValue(stops, reason_code=None if is_supported else "unsupported_by_text")

    def _check_schedule(self, order: ModelOrder) -> dict[str, CheckedValue | None]:
        day = self.check_date(order.pickup_date or order.flight_date)
        flight_at = self._check_instant(order.flight_time, order.flight_date, day)
        pickup_at = self._check_instant(order.pickup_time, None, day)
        dropoff_at = self._check_instant(order.dropoff_time, order.dropoff_date, day)
        if order.direction == "to_airport" and not order.flight_date:
            flight_at = _move_after(flight_at, pickup_at)
        if order.direction == "from_airport":
            pickup_at = pickup_at or flight_at
        return {
            "pickup_date": day,
            "pickup_at": pickup_at,
            "flight_at": flight_at,
            "dropoff_at": _move_after(dropoff_at, pickup_at),
        }

    def _check_instant(
        self, time_words: str | None, date_words: str | None, default_day: CheckedValue | None
    ) -> CheckedValue | None:
        if not time_words or not (reading := parse_time(time_words, self.context)):
            return None
        day = self.check_date(date_words) or default_day
        day_value: date = day.value if day else self.context.today
        instant = datetime.combine(day_value, reading.value, self.context.time_zone)
        if not day and instant < self.context.local_now:
            instant += timedelta(days=1)
        return self._check_quote(
            instant, time_words, (day.reason_code if day else "inferred") or reading.reason_code
        )

    def _check_flight_number(self, words: str | None) -> CheckedValue | None:
        number = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", words or "")).upper()
        return self._check_quote(number, number) if _FLIGHT_NUMBER.fullmatch(number) else None

    def _check_phone(self, words: str | None) -> CheckedValue | None:
        try:
            number = phonenumbers.parse(words or "", self.context.country_code)
        except phonenumbers.NumberParseException:
            return None
        if not words or not phonenumbers.is_valid_number(number):
            return None
        return self._check_quote(
            phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164), words
        )

    def _check_airport(self, code: str | None) -> CheckedValue | None:
        is_known = code and get_airport(code.upper())
        return CheckedValue(code.upper(), reason_code="inferred") if code and is_known else None

    def _check_quote(self, value: object, quote: str, reason_code: ReasonCode | None = None) -> CheckedValue:
        span = self.source.find_quote(quote)
        return CheckedValue(value, span, reason_code if span else "unsupported_by_text")


def _move_after(later: CheckedValue | None, earlier: CheckedValue | None) -> CheckedValue | None:
    """A time of day before the pick-up's belongs to the next day."""
    if later and earlier and later.value <= earlier.value:
        return replace(
            later, value=later.value + timedelta(days=1), reason_code=later.reason_code or "inferred"
        )
    return later
