"""Stage 10: builds the response models."""

import re
from bisect import bisect_left
from datetime import date, datetime
from decimal import Decimal

from pydantic.alias_generators import to_camel

from landside.extraction.parser.confidence import apply_order_doubts, get_confidence
from landside.extraction.parser.geocoding import add_airport_end, add_coordinates
from landside.extraction.parser.intent import ClassifiedOrder
from landside.extraction.parser.message import Message, Range
from landside.extraction.parser.reading import Readings
from landside.extraction.parser.tokens import Token
from landside.extraction.schemas import ExtractedFields, ExtractedOrder, Hint, MatchFields
from landside.schemas import format_instant

JSON_KEYS = {name: to_camel(name) for name in ExtractedFields.model_fields}
MATCH_FIELD_NAMES = tuple(MatchFields.model_fields)
# The characters that UTF-16 encodes as a surrogate pair.
ASTRAL_PATTERN = re.compile("[\U00010000-\U0010ffff]")


class OrderBuilder:
    def __init__(self, message: Message, is_only_order: bool) -> None:
        self._context = message.context
        self._normalized = message.normalized
        self._is_only_order = is_only_order
        astral_characters = ASTRAL_PATTERN.finditer(message.normalized.original)
        self._surrogate_pair_offsets = [character.start() for character in astral_characters]

    def build_order(self, order: ClassifiedOrder) -> ExtractedOrder:
        readings = add_airport_end(order.readings, self._context.locale)
        readings = apply_order_doubts(readings, self._context.input_kind, self._is_only_order)
        spans = {
            JSON_KEYS[name]: self._build_span(value.token) for name, value in readings.items() if value.token
        }
        if "pickup_at" in readings:
            readings = {name: reading for name, reading in readings.items() if name != "pickup_date"}
        values = add_coordinates({name: reading.value for name, reading in readings.items()})
        # One call validates the nested models in less time than their constructors take.
        return ExtractedOrder.model_validate(
            {
                "extracted": values | {"order_text": self._get_order_text(order.tokens)},
                "confidence": {
                    JSON_KEYS[name]: get_confidence(reading) for name, reading in readings.items()
                },
                "intent": order.intent,
                "match_fields": _build_match_fields(order.old_readings),
                "time_shift": order.time_shift,
                "spans": spans,
                "hints": _build_hints(readings),
            }
        )

    def _build_span(self, token: Token) -> dict[str, int]:
        start, end = self._normalized.get_original_range(token.start, token.end)
        if pair_offsets := self._surrogate_pair_offsets:
            start, end = start + bisect_left(pair_offsets, start), end + bisect_left(pair_offsets, end)
        return {"start": start, "end": end}

    def _get_order_text(self, tokens: list[Token]) -> str:
        original = self._normalized.original
        if self._is_only_order:
            return original.strip()
        ranges = (self._normalized.get_original_range(*span) for span in _list_contiguous_ranges(tokens))
        return "\n".join(original[start:end].strip() for start, end in ranges)


def _list_contiguous_ranges(tokens: list[Token]) -> list[Range]:
    """The tokens of a leg need not be contiguous: both fares may follow both legs."""
    members = set(tokens)
    starts = [token.start for token in tokens if token.previous not in members]
    ends = [token.end for token in tokens if token.next not in members]
    return list(zip(starts, ends, strict=True))


def _build_hints(readings: Readings) -> dict[str, Hint]:
    return {
        JSON_KEYS[name]: Hint(
            reason_code=reading.reason_code, alternative_value=_format_value(reading.alternative)
        )
        for name, reading in readings.items()
        if reading.reason_code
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
    values = {name: old_readings[name].value for name in MATCH_FIELD_NAMES if name in old_readings}
    if "pickup_date" not in values:
        values.pop("pickup_at", None)
    if "direction" in values and old_readings["direction"].reason_code:
        del values["direction"]
    return MatchFields(**values)
