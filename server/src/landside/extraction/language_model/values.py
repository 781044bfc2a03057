"""Validates a model's values, and checks each against the source text."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

import phonenumbers

from landside.extraction.language_model.evidence import CheckedValue, SourceText
from landside.extraction.language_model.schedule import ScheduleChecker
from landside.extraction.language_model.schema import ModelOrder
from landside.extraction.parser import ParseContext
from landside.geo.gazetteer import get_airport

_QUOTED_FIELDS = (
    *("origin_text", "dest_text", "terminal", "passenger_name", "vehicle_type"),
    *("special_needs", "sign_text", "notes", "source_name"),
)
_NUMERIC_FIELDS = (
    *("pax_count", "luggage_count", "child_seats"),
    *("fare", "passenger_payable_amount", "commission_amount", "amount_paid"),
)
_CHOICE_FIELDS = ("direction", "source_type", "payment_method")
_FLIGHT_NUMBER = re.compile(r"[A-Z0-9]{2}[0-9]{1,4}")


@dataclass(frozen=True)
class ValueChecker:
    source: SourceText
    context: ParseContext

    def check_values(self, order: ModelOrder) -> dict[str, CheckedValue]:
        """Keys are attributes of `ExtractedFields`. A value that fails validation is left out."""
        values = {
            **dict(self._check_plain_values(order)),
            **ScheduleChecker(self.source, self.context).check_schedule(order),
            "flight_no": self._check_flight_number(order.flight_no),
            "passenger_phone": self._check_phone(order.passenger_phone),
            "airport": _check_airport(order.airport),
        }
        return {name: value for name, value in values.items() if value}

    def _check_plain_values(self, order: ModelOrder) -> Iterator[tuple[str, CheckedValue]]:
        for name, value in order:
            if name in _QUOTED_FIELDS and value:
                yield name, self.source.check_quote(value, value)
            elif name in _NUMERIC_FIELDS and value is not None:
                span = self.source.find_number(value)
                yield name, CheckedValue(value, span, None if span else "unsupported_by_text")
            elif name in _CHOICE_FIELDS and value:
                yield name, CheckedValue(value, reason_code="inferred")
        if stops := list(filter(None, order.stops)):
            is_supported = all(map(self.source.find_quote, stops))
            yield "stops", CheckedValue(stops, reason_code=None if is_supported else "unsupported_by_text")

    def _check_flight_number(self, quote: str | None) -> CheckedValue | None:
        number = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", quote or "")).upper()
        return self.source.check_quote(number, number) if _FLIGHT_NUMBER.fullmatch(number) else None

    def _check_phone(self, quote: str | None) -> CheckedValue | None:
        if not quote:
            return None
        try:
            number = phonenumbers.parse(quote, self.context.country_code)
        except phonenumbers.NumberParseException:
            return None
        if not phonenumbers.is_valid_number(number):
            return None
        return self.source.check_quote(
            quote, phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
        )


def _check_airport(code: str | None) -> CheckedValue | None:
    return CheckedValue(code.upper(), reason_code="inferred") if code and get_airport(code.upper()) else None
