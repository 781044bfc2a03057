"""Rule-based extraction of transfer orders from text."""

from landside.extraction.parser.context import InputKind, ParseContext
from landside.extraction.parser.pipeline import TooManyOrdersError, parse_orders

__all__ = ["InputKind", "ParseContext", "TooManyOrdersError", "parse_orders"]
