"""Lowers the confidence of fields whose text may have been misread or misheard."""

from collections.abc import Iterable

from landside.extraction.recognition import RecognizedText
from landside.extraction.schemas import LOW_CONFIDENCE_THRESHOLD, ExtractedOrder, Hint, ReasonCode
from landside.extraction.utf16 import count_utf16_units

_FLAGGED_CONFIDENCE = 0.6
# `pickupAt` is read from two places, and its date's span has the other key.
_SPAN_KEYS = {"pickupAt": ("pickupAt", "pickupDate")}


def _flag_fields(order: ExtractedOrder, fields: Iterable[str], reason_code: ReasonCode) -> None:
    """A field that is already flagged keeps its own, more specific hint."""
    for field in fields:
        if order.confidence[field] >= LOW_CONFIDENCE_THRESHOLD:
            order.confidence[field] = _FLAGGED_CONFIDENCE
            order.hints[field] = Hint(reason_code=reason_code)


def flag_misread_fields(orders: list[ExtractedOrder], recognized: RecognizedText) -> None:
    doubtful_offsets = {count_utf16_units(recognized.text[:index]) for index in recognized.doubtful_indexes}

    def is_doubtful(order: ExtractedOrder, field: str) -> bool:
        spans = (order.spans[key] for key in _SPAN_KEYS.get(field, (field,)) if key in order.spans)
        return any(not doubtful_offsets.isdisjoint(range(span.start, span.end)) for span in spans)

    for order in orders:
        fields = [field for field in order.confidence if field != "orderText" and is_doubtful(order, field)]
        _flag_fields(order, fields, "text_recognition")


def flag_misheard_fields(orders: list[ExtractedOrder]) -> None:
    for order in orders:
        _flag_fields(order, order.confidence.keys() - {"orderText"}, "speech_recognition")
