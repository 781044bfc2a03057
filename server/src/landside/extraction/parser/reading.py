from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Any, Generic, Self, TypeVar

from landside.extraction.parser.tokens import Token
from landside.extraction.schemas import ReasonCode

Value = TypeVar("Value")


@dataclass(frozen=True, slots=True)
class Reading(Generic[Value]):
    """A value, the token that it was read from, and the first reason to doubt it, if any."""

    value: Value
    token: Token | None = None
    reason_code: ReasonCode | None = None
    alternative: Value | None = None

    def doubt(self, reason_code: ReasonCode, alternative: Value | None = None) -> Self:
        return self if self.reason_code else replace(self, reason_code=reason_code, alternative=alternative)

    def doubt_unless(self, is_certain: bool) -> Self:
        return self if is_certain else self.doubt("inferred")

    def contest(self, candidates: Iterable[Value]) -> Self:
        """Doubt the value if one of `candidates` differs from it."""
        rival = next((candidate for candidate in candidates if candidate != self.value), None)
        return self if rival is None else self.doubt("conflicting_values", rival)


# Keys are attribute names of `ExtractedFields`.
Readings = dict[str, Reading[Any]]


def get_value(readings: Readings, field_name: str) -> Any:
    return readings[field_name].value if field_name in readings else None
