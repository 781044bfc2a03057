"""The fields that a driver edits. All are optional, because changes are partial and arrive in any order."""

from datetime import date
from uuid import UUID

from pydantic import Field

from landside.schemas import ApiModel, Instant, Latitude, Longitude, Money
from landside.sync.values import (
    Kilometers,
    LongText,
    Minutes,
    Payer,
    PaymentMethod,
    ShortText,
    SourceType,
    TripDirection,
    TripStatus,
)

MAX_STOPS = 100


class Stop(ApiModel):
    text: ShortText
    lat: Latitude | None = None
    lng: Longitude | None = None


class RecordFields(ApiModel):
    created_at: Instant | None = None


class TripFields(RecordFields):
    status: TripStatus | None = None

    pickup_at: Instant | None = None
    pickup_date: date | None = Field(default=None, description="The pick-up day while the time is unknown.")
    dropoff_at: Instant | None = None
    est_duration_min: Minutes | None = None

    direction: TripDirection | None = None
    origin_text: ShortText | None = None
    origin_lat: Latitude | None = None
    origin_lng: Longitude | None = None
    dest_text: ShortText | None = None
    dest_lat: Latitude | None = None
    dest_lng: Longitude | None = None
    stops: list[Stop] | None = Field(default=None, max_length=MAX_STOPS)
    est_km: Kilometers | None = None
    actual_km: Kilometers | None = None

    airport: ShortText | None = None
    terminal: ShortText | None = None
    flight_no: ShortText | None = None
    flight_at: Instant | None = Field(default=None, description="The landing or departure time.")

    passenger_id: UUID | None = None
    pax_count: int | None = Field(default=None, ge=1, le=60)
    luggage_count: int | None = Field(default=None, ge=0, le=99)
    child_seats: int | None = Field(default=None, ge=0, le=9)
    vehicle_type: ShortText | None = None
    special_needs: LongText | None = None
    sign_text: ShortText | None = None
    notes: LongText | None = None

    source_id: UUID | None = None
    source_type: SourceType | None = None
    source_name: ShortText | None = None

    fare: Money | None = None
    costs: Money | None = None
    amount_paid: Money | None = None
    payment_method: PaymentMethod | None = None
    passenger_payable_amount: Money | None = Field(
        default=None, description="What the driver collects from the passenger; null means the whole fare."
    )
    commission_amount: Money | None = Field(default=None, description="What the driver owes the source.")
    commission_paid_amount: Money | None = None
    cancellation_fee: Money | None = None

    capture_id: UUID | None = None
    order_text: LongText | None = None


class PassengerFields(RecordFields):
    name: ShortText | None = None
    phone: ShortText | None = None
    notes: LongText | None = None
    merged_into_id: UUID | None = None


class SourceFields(RecordFields):
    name: ShortText | None = None
    type: SourceType | None = None
    phone: ShortText | None = None
    payer: Payer | None = None
    commission_percent: float | None = Field(default=None, ge=0, le=100)
    commission_amount: Money | None = None
    payment_method: PaymentMethod | None = None
    notes: LongText | None = None
    is_archived: bool | None = None
    merged_into_id: UUID | None = None


class SettingsFields(RecordFields):
    cost_per_km: Money | None = None
    buffer_min: Minutes | None = None
    currency: str | None = Field(default=None, pattern="^[A-Z]{3}$")
    home_text: ShortText | None = None
    home_lat: Latitude | None = None
    home_lng: Longitude | None = None
    reminder_min: Minutes | None = None
    airport_wait_min: Minutes | None = None
    check_in_lead_min: Minutes | None = None
