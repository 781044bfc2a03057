"""Builds response orders from a model's answer, with the built-in parser's orders as a second opinion."""

from dataclasses import replace
from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel

from landside.extraction.language_model.evidence import CheckedValue, SourceText
from landside.extraction.language_model.schedule import ScheduleChecker
from landside.extraction.language_model.schema import ModelOrder
from landside.extraction.language_model.values import ValueChecker
from landside.extraction.parser import ParseContext
from landside.extraction.parser.geocoding import add_coordinates
from landside.extraction.schemas import ExtractedFields, ExtractedOrder, Hint, MatchFields, TimeShift
from landside.schemas import format_instant

_SUPPORTED_CONFIDENCE = 0.9
_DOUBTED_CONFIDENCE = 0.5
# Two correct readings of free text can differ, so only these fields can conflict.
_EXACT_FIELDS = frozenset(
    {"pickup_at", "pickup_date", "direction", "airport", "flight_no", "passenger_phone"}
    | {"pax_count", "luggage_count", "child_seats", "fare"}
)
# These doubts concern the value itself, so the model's agreement does not remove them.
_READER_INDEPENDENT_REASONS = ("clock_change", "foreign_currency", "weekday_mismatch")
_IDENTIFYING_FIELDS = ("flight_no", "passenger_name", "passenger_phone")


def convert_orders(
    model_orders: list[ModelOrder], parsed_orders: list[ExtractedOrder], text: str, context: ParseContext
) -> list[ExtractedOrder]:
    checker = ValueChecker(SourceText(text), context)
    is_comparable = len(model_orders) == len(parsed_orders)
    orders = []
    for index, model_order in enumerate(model_orders):
        values, time_shift = checker.check_values(model_order), None
        if is_comparable:
            parsed = parsed_orders[index]
            values = {name: _compare_value(name, value, parsed) for name, value in values.items()}
            # The model only quotes, so "one hour later" is read by the parser alone.
            time_shift = parsed.time_shift if model_order.intent == "update" else None
        if values:
            orders.append(_build_order(model_order, values, time_shift, checker))
    return orders


def _compare_value(name: str, checked: CheckedValue, parsed: ExtractedOrder) -> CheckedValue:
    """The parser reads what a quote cannot prove, such as 兩位 as 2 or 接機 as a direction."""
    parsed_value = getattr(parsed.extracted, name)
    hint = parsed.hints.get(to_camel(name))
    if hint and hint.reason_code in _READER_INDEPENDENT_REASONS and parsed_value == checked.value:
        return replace(checked, reason_code=hint.reason_code)
    if parsed_value is None or hint:
        return checked
    if parsed_value == checked.value:
        return CheckedValue(checked.value, checked.span or parsed.spans.get(to_camel(name)))
    if name in _EXACT_FIELDS:
        return replace(checked, reason_code=checked.reason_code or "conflicting_values")
    return checked


def _build_order(
    order: ModelOrder, values: dict[str, CheckedValue], time_shift: TimeShift | None, checker: ValueChecker
) -> ExtractedOrder:
    spans = {to_camel(name): checked.span for name, checked in values.items() if checked.span}
    match_fields = _build_match_fields(order, values, checker)
    if order.intent == "cancel":
        values = {}
    elif "pickup_at" in values:
        values = {name: checked for name, checked in values.items() if name != "pickup_date"}
    text = checker.source.text
    order_text = order.order_text if order.order_text and order.order_text in text else text.strip()
    fields = add_coordinates({name: checked.value for name, checked in values.items()})
    hints = {to_camel(name): _build_hint(checked) for name, checked in values.items()}
    return ExtractedOrder(
        extracted=ExtractedFields(**fields, order_text=order_text),
        confidence={
            key: _DOUBTED_CONFIDENCE if hint else _SUPPORTED_CONFIDENCE for key, hint in hints.items()
        },
        intent=order.intent,
        match_fields=match_fields,
        time_shift=time_shift,
        spans=spans,
        hints={key: hint for key, hint in hints.items() if hint},
    )


def _build_hint(checked: CheckedValue) -> Hint | None:
    if not checked.reason_code:
        return None
    if isinstance(checked.alternative, datetime):
        return Hint(reason_code=checked.reason_code, alternative_value=format_instant(checked.alternative))
    alternative_value = checked.alternative.isoformat() if checked.alternative else None
    return Hint(reason_code=checked.reason_code, alternative_value=alternative_value)


def _build_match_fields(
    order: ModelOrder, values: dict[str, CheckedValue], checker: ValueChecker
) -> MatchFields:
    """Keep only what the text states: an invented value would select the wrong trip."""
    if order.intent == "create":
        return MatchFields()
    previous_date = ScheduleChecker(checker.source, checker.context).check_date(order.previous_date)
    candidates = {name: values.get(name) for name in _IDENTIFYING_FIELDS}
    candidates["pickup_date"] = previous_date or values.get("pickup_date")
    if order.intent == "cancel" and "pickup_date" in values:
        candidates["pickup_at"] = values.get("pickup_at")
    stated: dict[str, Any] = {
        name: checked.value for name, checked in candidates.items() if checked and not checked.reason_code
    }
    return MatchFields(**stated)
