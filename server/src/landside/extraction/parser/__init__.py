"""Rule-based extraction of transfer orders from text. docs/parser.md describes the stages."""

from landside.extraction.parser.context import InputKind, ParseContext
from landside.extraction.parser.pipeline import parse_date, parse_orders, parse_time
from landside.extraction.parser.preloading import preload_parser
from landside.extraction.parser.reading import Reading
from landside.extraction.parser.splitting import TooManyOrdersError

__all__ = [
    "InputKind",
    "ParseContext",
    "Reading",
    "TooManyOrdersError",
    "parse_date",
    "parse_orders",
    "parse_time",
    "preload_parser",
]
