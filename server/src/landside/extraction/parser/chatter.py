"""Tells an order from talk that merely mentions times and places."""

from landside.extraction.parser.confidence import is_stray_place
from landside.extraction.parser.reading import Readings, get_value
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind

EVIDENCE_BY_FIELD = {
    "pickup_date": 1.0,
    "flight_no": 1.5,
    "origin_text": 1.0,
    "dest_text": 1.0,
    "passenger_name": 1.0,
    "passenger_phone": 0.5,
    "pax_count": 1.0,
    "luggage_count": 1.0,
    "fare": 0.5,
    "vehicle_type": 0.5,
}
MIN_EVIDENCE = 3.0
MIN_UNSCHEDULED_EVIDENCE = 4.0
MIN_FORM_LABEL_COUNT = 4
CHATTER_PENALTY = 1.5
MAX_CHATTER_COUNT = 3


def count_chatter(order: Order, readings: Readings) -> int:
    """Count the signs of a notice, an advertisement or a report of past trips."""
    shared_words = [word for layer in order.shared_layers for word in layer.select_tokens("chatter")]
    words = {word.text for word in order.select_tokens("chatter") + shared_words if not word.label}
    is_past = "pickup_date" in readings and readings["pickup_date"].reason_code == "date_rolled_over"
    return min(len(words) + order.has("strong_chatter") + (is_past and bool(words)), MAX_CHATTER_COUNT)


def measure_evidence_margin(order: Order, readings: Readings, chatter_count: int) -> float:
    """Return by how much the evidence exceeds the least that an order has."""
    if "direction" not in readings:
        return -MIN_EVIDENCE
    has_undated_time = order.has("unusable_date") and order.has(Kind.TIME)
    has_time = "pickup_at" in readings or "flight_at" in readings or has_undated_time
    has_service: bool = get_value(readings, "direction") != "other"
    is_form = len(order.select_tokens(Kind.LABEL)) >= MIN_FORM_LABEL_COUNT
    field_evidence = sum(
        EVIDENCE_BY_FIELD.get(name, 0.0) for name, value in readings.items() if not is_stray_place(value)
    )
    has_address = has_time and order.has("house_number")
    evidence = (
        field_evidence + has_time + has_service + is_form + has_address - CHATTER_PENALTY * chatter_count
    )
    return evidence - (MIN_EVIDENCE if has_time or "pickup_date" in readings else MIN_UNSCHEDULED_EVIDENCE)
