from landside.extraction.parser.context import ParseContext
from landside.extraction.schemas import ExtractedOrder

MAX_ORDER_COUNT = 100


class TooManyOrdersError(ValueError):
    """The text holds more than `MAX_ORDER_COUNT` orders."""


def parse_orders(text: str, context: ParseContext) -> list[ExtractedOrder]:
    return []
