from collections.abc import Iterable
from typing import Any, Generic, NamedTuple, TypeVar

from landside.extraction.parser.tokens import Token
from landside.extraction.schemas import ReasonCode

Value = TypeVar("Value")


class Reading(NamedTuple, Generic[Value]):
    """A value, the token that it was read from, and the first reason to doubt it, if any."""

    value: Value
    token: Token | None = None
    reason_code: ReasonCode | None = None
    alternative: Value | None = None

    def doubt(self, reason_code: ReasonCode, alternative: Value | None = None) -> "Reading[Value]":
        return self if self.reason_code else Reading(self.value, self.token, reason_code, alternative)

    def doubt_unless(self, is_certain: bool) -> "Reading[Value]":
        return self if is_certain else self.doubt("inferred")

    def contest(self, candidates: Iterable[Value]) -> "Reading[Value]":
        """Doubt the value if one of `candidates` differs from it."""
        for candidate in candidates:
            if candidate != self.value:
                return self.doubt("conflicting_values", candidate)
        return self


# Keys are attribute names of `ExtractedFields`.
Readings = dict[str, Reading[Any]]


def get_value(readings: Readings, field_name: str) -> Any:
    return readings[field_name].value if field_name in readings else None
