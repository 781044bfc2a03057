"""Stage 7: chooses each field's value among an order's tokens."""

from landside.extraction.parser.confidence import doubt_fields
from landside.extraction.parser.message import Message
from landside.extraction.parser.reading import Readings, get_value
from landside.extraction.parser.resolvers.counts import resolve_counts
from landside.extraction.parser.resolvers.details import resolve_details
from landside.extraction.parser.resolvers.leftovers import list_affected_fields
from landside.extraction.parser.resolvers.money import resolve_money
from landside.extraction.parser.resolvers.passenger import resolve_passenger
from landside.extraction.parser.resolvers.route import resolve_route
from landside.extraction.parser.resolvers.schedule import resolve_schedule
from landside.extraction.parser.splitting import Order


def resolve_order(message: Message, order: Order, previous: Readings) -> Readings:
    """`previous` holds the values of the message's preceding order, or nothing for the first."""
    route = resolve_route(message, order, previous)
    direction = get_value(route, "direction")
    readings = {
        **route,
        **resolve_schedule(message.context, order, direction, previous),
        **resolve_passenger(message, order),
        **resolve_counts(order),
        **resolve_money(order, is_from_platform=any(source.is_a("platform") for source in message.sources)),
        **resolve_details(message, order),
    }
    return doubt_fields(readings, "inferred", *set(list_affected_fields(message, order, readings)))
