from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from landside.extraction.parser.tokens import Token
from landside.extraction.schemas import ReasonCode

Value = TypeVar("Value")


@dataclass(frozen=True, slots=True)
class Reading(Generic[Value]):
    """A value, the token that it was read from, and the reason to doubt it, if any."""

    value: Value
    token: Token | None = None
    reason_code: ReasonCode | None = None
    alternative: Value | None = None


# Keys are attribute names of `ExtractedFields`.
Readings = dict[str, Reading[Any]]
