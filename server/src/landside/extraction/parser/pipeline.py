"""Runs the parser's stages in order."""

from datetime import date, timedelta

from landside.extraction.parser.calendar import resolve_date, resolve_time
from landside.extraction.parser.context import ParseContext
from landside.extraction.parser.intent import classify_orders
from landside.extraction.parser.labels import recognize_labels
from landside.extraction.parser.legs import complete_legs
from landside.extraction.parser.message import Message
from landside.extraction.parser.noise import mask_noise
from landside.extraction.parser.normalization import normalize_text
from landside.extraction.parser.output import OrderBuilder
from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.recognizers import recognize_tokens
from landside.extraction.parser.resolvers import resolve_order
from landside.extraction.parser.roles import assign_roles
from landside.extraction.parser.splitting import split_orders
from landside.extraction.parser.tokens import Kind, select_tokens
from landside.extraction.schemas import ExtractedOrder


def parse_orders(text: str, context: ParseContext) -> list[ExtractedOrder]:
    """Return the orders, changes and cancellations in `text`. Raises `TooManyOrdersError`."""
    message = tokenize_text(text, context)
    if not message.tokens:
        return []
    assign_roles(message.tokens)
    orders = split_orders(message.tokens, context.today)
    readings: list[Readings] = []
    for order in orders:
        readings.append(resolve_order(message, order, readings[-1] if readings else {}))
    complete_legs(orders, readings)
    classified = classify_orders(message, orders, readings)
    builder = OrderBuilder(message, is_only_order=len(orders) == 1)
    return [builder.build_order(order) for order in classified]


def tokenize_text(text: str, context: ParseContext) -> Message:
    message = Message(normalize_text(text, is_speech=context.input_kind == "speech"), context)
    mask_noise(message)
    recognize_labels(message)
    recognize_tokens(message)
    return message


def parse_date(text: str, context: ParseContext) -> Reading[date] | None:
    """Resolve the first date in `text`, such as "15/10" or 下週三."""
    dates = select_tokens(tokenize_text(f"date: {text}", context).tokens, Kind.DATE)
    return resolve_date(dates[0].value, context.today) if dates else None


def parse_time(text: str, context: ParseContext) -> Reading[timedelta] | None:
    """Resolve the first time in `text` to the time since the day's start: 24 hours for 晚上12點."""
    times = select_tokens(tokenize_text(f"time: {text}", context).tokens, Kind.TIME)
    return resolve_time(times[0].value) if times else None
