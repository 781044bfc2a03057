"""Scores confidence. A value that was read has a high score; each reason to doubt it has a low one."""

from landside.extraction.parser.context import InputKind
from landside.extraction.parser.reading import Reading, Readings, get_value
from landside.extraction.parser.tokens import Kind
from landside.extraction.schemas import ReasonCode

READ_CONFIDENCE = 0.95
CONFIDENCE_BY_REASON: dict[ReasonCode, float] = {
    "text_recognition": 0.75,
    "inferred": 0.7,
    "speech_recognition": 0.65,
    "half_day_guessed": 0.6,
    "date_order_guessed": 0.6,
    "conflicting_values": 0.55,
    "clock_change": 0.55,
    "foreign_currency": 0.55,
    "weekday_mismatch": 0.5,
    "date_in_past": 0.4,
    "date_rolled_over": 0.4,
}
PLACE_FIELDS = ("origin_text", "dest_text", "stops")
# OCR marks the characters that it doubts, but it misreads rare characters in proper names without doubt.
OCR_SENSITIVE_FIELDS = (*PLACE_FIELDS, "passenger_name")
SCHEDULE_FIELDS = ("pickup_at", "pickup_date")
TRIP_FIELDS = (*PLACE_FIELDS, *SCHEDULE_FIELDS, "direction", "airport", "flight_no", "fare")


def get_confidence(reading: Reading[object]) -> float:
    return CONFIDENCE_BY_REASON[reading.reason_code] if reading.reason_code else READ_CONFIDENCE


def apply_order_doubts(readings: Readings, input_kind: InputKind, is_only_order: bool) -> Readings:
    """Add the doubts that concern a whole order rather than one value."""
    if input_kind == "speech":
        return doubt_fields(readings, "speech_recognition", *readings)
    # An incomplete order may be a part of its neighbor that was cut off.
    if not is_only_order and not _is_complete(readings):
        readings = doubt_trip(readings)
    return (
        doubt_fields(readings, "text_recognition", *OCR_SENSITIVE_FIELDS)
        if input_kind == "image"
        else readings
    )


def doubt_trip(readings: Readings) -> Readings:
    return doubt_fields(readings, "inferred", *TRIP_FIELDS, "passenger_phone")


def doubt_fields(readings: Readings, reason_code: ReasonCode, *field_names: str) -> Readings:
    return readings | {name: readings[name].doubt(reason_code) for name in field_names if name in readings}


def is_stray_place(reading: Reading[object]) -> bool:
    """Match an unknown word that was taken as a place for lack of another."""
    token = reading.token
    if token is None or token.kind is not Kind.PLACE:
        return False
    return not (token.tags - {"beside_direction"} or token.label or token.role)


def _is_complete(readings: Readings) -> bool:
    has_dest = "dest_text" in readings or get_value(readings, "direction") == "charter"
    ends = [readings[name] for name in ("origin_text", "dest_text") if name in readings]
    return (
        has_dest and {"origin_text", "pickup_date"} <= readings.keys() and not any(map(is_stray_place, ends))
    )
