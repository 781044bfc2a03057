"""Stage 10: builds the response models."""

from bisect import bisect_left
from datetime import date, datetime
from decimal import Decimal

from pydantic.alias_generators import to_camel

from landside.extraction.parser.confidence import apply_order_doubts, get_confidence, is_incomplete
from landside.extraction.parser.geocoding import add_airport_end, add_coordinates
from landside.extraction.parser.intent import ClassifiedOrder
from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Readings
from landside.extraction.schemas import (
    ExtractedFields,
    ExtractedOrder,
    Hint,
    MatchFields,
    TextSpan,
)
from landside.schemas import format_instant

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
        is_split_doubtful = not is_whole_message and is_incomplete(readings)
        readings = apply_order_doubts(_drop_date_of_instant(readings), context.input_kind, is_split_doubtful)
        values = add_coordinates({name: reading.value for name, reading in readings.items()})
        return ExtractedOrder(
            extracted=ExtractedFields(**values, order_text=self._get_order_text(order, is_whole_message)),
            confidence={JSON_KEYS[name]: get_confidence(reading) for name, reading in readings.items()},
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
