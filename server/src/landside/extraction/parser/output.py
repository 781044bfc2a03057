"""Stage 10: scores confidence, adds coordinates and builds the response models."""

from bisect import bisect_left
from dataclasses import replace
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from pydantic.alias_generators import to_camel

from landside.extraction.parser.context import InputKind
from landside.extraction.parser.geocoding import add_airport_end, add_coordinates
from landside.extraction.parser.intent import ClassifiedOrder
from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.schemas import (
    ExtractedFields,
    ExtractedOrder,
    Hint,
    MatchFields,
    ReasonCode,
    TextSpan,
)
from landside.schemas import format_instant

READ_CONFIDENCE = 0.95
CONFIDENCE_BY_REASON: dict[ReasonCode, float] = {
    "text_recognition": 0.75,
    "inferred": 0.7,
    "speech_recognition": 0.65,
    "half_day_guessed": 0.6,
    "date_order_guessed": 0.6,
    "conflicting_values": 0.55,
    "weekday_mismatch": 0.5,
    "date_rolled_over": 0.4,
}
# In these fields a misread character still gives a well-formed value.
OCR_SENSITIVE_FIELDS = frozenset(
    {"origin_text", "dest_text", "stops", "passenger_name", "passenger_phone", "flight_no", "sign_text"}
)
JSON_KEYS = {name: to_camel(name) for name in ExtractedFields.model_fields}


class OrderBuilder:
    def __init__(self, message: Message) -> None:
        self._message = message
        original = message.normalized.original
        self._surrogate_pair_offsets = [
            index for index, character in enumerate(original) if character > "\uffff"
        ]

    def build_order(self, order: ClassifiedOrder, is_whole_message: bool) -> ExtractedOrder:
        context = self._message.context
        readings = add_airport_end(order.readings, context.locale)
        spans = {
            JSON_KEYS[name]: self._build_span(reading.token.start, reading.token.end)
            for name, reading in readings.items()
            if reading.token
        }
        readings = {
            name: _doubt_input(name, reading, context.input_kind)
            for name, reading in _drop_date_of_instant(readings).items()
        }
        values = add_coordinates({name: reading.value for name, reading in readings.items()})
        return ExtractedOrder(
            extracted=ExtractedFields(**values, order_text=self._get_order_text(order, is_whole_message)),
            confidence={JSON_KEYS[name]: _get_confidence(reading) for name, reading in readings.items()},
            intent=order.intent,
            match_fields=_build_match_fields(order.old_readings),
            spans=spans,
            hints={
                JSON_KEYS[name]: Hint(
                    reason_code=reading.reason_code, alternative_value=_format_value(reading.alternative)
                )
                for name, reading in readings.items()
                if reading.reason_code
            },
        )

    def _build_span(self, start: int, end: int) -> TextSpan:
        start, end = (
            offset + bisect_left(self._surrogate_pair_offsets, offset)
            for offset in self._message.normalized.get_original_range(start, end)
        )
        return TextSpan(start=start, end=end)

    def _get_order_text(self, order: ClassifiedOrder, is_whole_message: bool) -> str:
        normalized = self._message.normalized
        if is_whole_message:
            return normalized.original.strip()
        ranges: list[list[int]] = []
        for previous, token in zip([None, *order.tokens], order.tokens, strict=False):
            if previous is None or token.previous is not previous:
                ranges.append([token.start, token.end])
            ranges[-1][1] = token.end
        return "\n".join(
            normalized.original[slice(*normalized.get_original_range(*span))].strip() for span in ranges
        )


def _drop_date_of_instant(readings: Readings) -> Readings:
    return {
        name: reading
        for name, reading in readings.items()
        if name != "pickup_date" or "pickup_at" not in readings
    }


def _doubt_input(field_name: str, reading: Reading[Any], input_kind: InputKind) -> Reading[Any]:
    if reading.reason_code is None and input_kind == "speech":
        return replace(reading, reason_code="speech_recognition")
    if reading.reason_code is None and input_kind == "image" and field_name in OCR_SENSITIVE_FIELDS:
        return replace(reading, reason_code="text_recognition")
    return reading


def _get_confidence(reading: Reading[Any]) -> float:
    return CONFIDENCE_BY_REASON[reading.reason_code] if reading.reason_code else READ_CONFIDENCE


def _format_value(value: object) -> str | None:
    if isinstance(value, datetime):
        return format_instant(value)
    if isinstance(value, date):
        return value.isoformat()
    if isinstance(value, Decimal):
        return f"{value:.2f}"
    return None if value is None else str(value)


def _build_match_fields(old_readings: Readings) -> MatchFields:
    """Keep only what the message states: a guessed value would rule out the right trip."""
    values = {name: old_readings[name].value for name in MatchFields.model_fields if name in old_readings}
    if "pickup_date" not in values:
        values.pop("pickup_at", None)
    if "direction" in values and old_readings["direction"].reason_code:
        del values["direction"]
    return MatchFields(**values)
