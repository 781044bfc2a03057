"""The response of `POST /extract`. A value that was not found is absent from the JSON, never null."""

from datetime import date
from typing import Annotated, Any, Literal

from pydantic import Field

from landside.schemas import ApiModel, Instant, Latitude, Longitude, Money

Direction = Literal["to_airport", "from_airport", "charter", "other"]
PaymentMethod = Literal["cash", "transfer", "card", "platform", "other"]
SourceType = Literal["regular", "fleet", "agency", "referral", "dispatch_group", "other"]
Intent = Literal["create", "update", "cancel"]
ShiftedField = Literal["pickupAt", "flightAt"]
ReasonCode = Literal[
    "inferred",  # Implied by convention or context, not written.
    "conflicting_values",  # The text gives another value for the same field.
    "half_day_guessed",  # A 12-hour time without a period of the day.
    "date_order_guessed",  # A numeric date that is valid as both day/month and month/day.
    "date_rolled_over",  # A date in the last 30 days, moved to the next year.
    "date_in_past",  # A day of an earlier week, or one whose year puts it over 30 days in the past.
    "clock_change",  # A local time that daylight saving skips or repeats.
    "foreign_currency",  # An amount in a currency other than that of the driver's country.
    "weekday_mismatch",  # The written weekday is not the written date's weekday.
    "speech_recognition",  # Read from a transcript.
    "text_recognition",  # Read from OCR output.
    "unsupported_by_text",  # A language model's value that the source text does not contain.
]

LOW_CONFIDENCE_THRESHOLD = 0.8


def _define_optional_field(**constraints: Any) -> Any:
    return Field(default=None, exclude_if=lambda value: value is None, **constraints)


class ExtractedStop(ApiModel):
    text: str
    lat: Latitude | None = _define_optional_field()
    lng: Longitude | None = _define_optional_field()


class ExtractedFields(ApiModel):
    """Values keyed as in Trip. At most one of `pickupAt` and `pickupDate` is present."""

    pickup_at: Instant | None = _define_optional_field()
    pickup_date: date | None = _define_optional_field()
    dropoff_at: Instant | None = _define_optional_field()
    direction: Direction | None = _define_optional_field()
    origin_text: str | None = _define_optional_field()
    origin_lat: Latitude | None = _define_optional_field()
    origin_lng: Longitude | None = _define_optional_field()
    dest_text: str | None = _define_optional_field()
    dest_lat: Latitude | None = _define_optional_field()
    dest_lng: Longitude | None = _define_optional_field()
    stops: list[ExtractedStop] | None = _define_optional_field()
    airport: str | None = _define_optional_field(description="IATA code.")
    terminal: str | None = _define_optional_field()
    flight_no: str | None = _define_optional_field()
    flight_at: Instant | None = _define_optional_field()
    passenger_name: str | None = _define_optional_field()
    passenger_phone: str | None = _define_optional_field(description="E.164.")
    pax_count: int | None = _define_optional_field(ge=1, le=60)
    luggage_count: int | None = _define_optional_field(ge=0, le=99)
    child_seats: int | None = _define_optional_field(ge=0, le=9)
    vehicle_type: str | None = _define_optional_field()
    special_needs: str | None = _define_optional_field()
    sign_text: str | None = _define_optional_field()
    notes: str | None = _define_optional_field()
    source_type: SourceType | None = _define_optional_field()
    source_name: str | None = _define_optional_field()
    fare: Money | None = _define_optional_field()
    passenger_payable_amount: Money | None = _define_optional_field()
    commission_amount: Money | None = _define_optional_field()
    amount_paid: Money | None = _define_optional_field()
    payment_method: PaymentMethod | None = _define_optional_field()
    order_text: str | None = _define_optional_field(description="This order's lines of the message.")


class MatchFields(ApiModel):
    """Values that identify the existing trip of an update or a cancellation."""

    pickup_at: Instant | None = _define_optional_field()
    pickup_date: date | None = _define_optional_field()
    direction: Direction | None = _define_optional_field()
    flight_no: str | None = _define_optional_field()
    passenger_name: str | None = _define_optional_field()
    passenger_phone: str | None = _define_optional_field()


class TextSpan(ApiModel):
    """A half-open range of the response's `text`, in UTF-16 code units."""

    start: int = Field(ge=0)
    end: int = Field(ge=0)


class Hint(ApiModel):
    reason_code: ReasonCode
    alternative_value: str | None = _define_optional_field(
        description="The next most likely value, in the field's JSON format."
    )


class TimeShift(ApiModel):
    """An update that moves a time without stating it: "one hour later"."""

    field: ShiftedField
    minutes: int = Field(description="Negative if the new time is earlier.")


class ExtractedOrder(ApiModel):
    """One order. The keys of `confidence`, `spans` and `hints` are JSON keys of `extracted`."""

    extracted: ExtractedFields
    confidence: dict[str, Annotated[float, Field(ge=0, le=1)]]
    intent: Intent
    match_fields: MatchFields
    time_shift: TimeShift | None = _define_optional_field()
    spans: dict[str, TextSpan] = Field(
        description="`pickupDate` marks the written date and `pickupAt` the written time."
    )
    hints: dict[str, Hint] = Field(description="Has an entry for each field with confidence below 0.8.")


class ExtractResponse(ExtractedOrder):
    """The message's first order, or an empty `extracted` if it has none."""

    additional_orders: list[ExtractedOrder]
    text: str = Field(description="The input text, the recognised text or the transcript.")


def build_response(orders: list[ExtractedOrder], text: str) -> ExtractResponse:
    empty_order = ExtractedOrder(
        extracted=ExtractedFields(),
        confidence={},
        intent="create",
        match_fields=MatchFields(),
        spans={},
        hints={},
    )
    first_order = orders[0] if orders else empty_order
    return ExtractResponse(**dict(first_order), additional_orders=orders[1:], text=text)
