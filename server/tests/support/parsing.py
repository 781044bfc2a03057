"""Runs the order parser at a fixed capture time: Tuesday 12 January 2027, 09:00."""

from datetime import datetime
from zoneinfo import ZoneInfo

from landside.extraction.parser import ParseContext, parse_orders

INSTANT_KEYS = ("pickupAt", "dropoffAt", "flightAt")
TAIPEI = "Asia/Taipei"


def build_context(time_zone=TAIPEI, locale="zh-TW", now="2027-01-12 09:00", input_kind="text"):
    zone = ZoneInfo(time_zone)
    return ParseContext(zone, locale, datetime.fromisoformat(now).replace(tzinfo=zone), input_kind)


def parse_all(text, **context):
    return parse_orders(text, build_context(**context))


def parse_one(text, **context):
    (order,) = parse_all(text, **context)
    return order


def dump_fields(model, time_zone=TAIPEI):
    """Return the JSON of `model`, with instants in local time."""
    fields = model.model_dump(mode="json")
    for key in fields.keys() & INSTANT_KEYS:
        fields[key] = f"{datetime.fromisoformat(fields[key]).astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M}"
    return fields


def parse_all_fields(text, **context):
    return [
        dump_fields(order.extracted, context.get("time_zone", TAIPEI)) for order in parse_all(text, **context)
    ]


def parse_fields(text, **context):
    (fields,) = parse_all_fields(text, **context)
    return fields
