"""Scores confidence. A value that was read has a high score; each reason to doubt it has a low one."""

from dataclasses import replace
from typing import Any

from landside.extraction.parser.context import InputKind
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.schemas import ReasonCode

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
ROUTE_FIELDS = frozenset(
    {"pickup_at", "pickup_date", "direction", "airport", "origin_text", "dest_text", "flight_no", "fare"}
)


def get_confidence(reading: Reading[Any]) -> float:
    return CONFIDENCE_BY_REASON[reading.reason_code] if reading.reason_code else READ_CONFIDENCE


def apply_order_doubts(readings: Readings, input_kind: InputKind, is_split_doubtful: bool) -> Readings:
    """Add the doubts that concern a whole order rather than one value."""
    return {
        name: replace(reading, reason_code=reason_code)
        if not reading.reason_code and (reason_code := _find_reason(name, input_kind, is_split_doubtful))
        else reading
        for name, reading in readings.items()
    }


def _find_reason(field_name: str, input_kind: InputKind, is_split_doubtful: bool) -> ReasonCode | None:
    if input_kind == "speech":
        return "speech_recognition"
    if input_kind == "image" and field_name in OCR_SENSITIVE_FIELDS:
        return "text_recognition"
    return "inferred" if is_split_doubtful and field_name in ROUTE_FIELDS else None


def is_incomplete(readings: Readings) -> bool:
    """An order that lacks a place or a day may be a part of its neighbor, or chatter."""
    needs_dest = "direction" in readings and readings["direction"].value != "charter"
    has_places = "origin_text" in readings and ("dest_text" in readings or not needs_dest)
    return not has_places or "pickup_date" not in readings
