"""Base model and value types shared by every request and response."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# Far enough from datetime's own limits that no time zone conversion overflows.
MIN_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


def format_instant(instant: datetime) -> str:
    """Format `instant` as JavaScript's `toISOString` does: UTC with milliseconds."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _normalize_instant(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant < MAX_INSTANT:
        raise ValueError(f"year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}")
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def _format_money(amount: Decimal) -> str:
    return f"{abs(amount):.2f}"  # abs() drops the sign of "-0".


Instant = Annotated[
    AwareDatetime,
    AfterValidator(_normalize_instant),
    PlainSerializer(format_instant, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

Money = Annotated[
    Decimal,
    Field(ge=0, max_digits=14, decimal_places=2),
    PlainSerializer(_format_money, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,12}(\.[0-9]{1,2})?$", "examples": ["1200.00"]}),
]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
