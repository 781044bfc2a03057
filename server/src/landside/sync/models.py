"""Stored records. They refer to each other without foreign keys, because phones push in any order."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from landside.account.models import Account
from landside.extensions import Base

Amount = Annotated[Decimal, mapped_column(Numeric(14, 2))]


class VersionedRow(Base):
    """A row that a pull returns. The owner is part of the key, so equal ids in two accounts never meet."""

    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    version: Mapped[int] = mapped_column(BigInteger, sort_order=-2)


class TombstoneRow(VersionedRow):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "owner_id", "version"),)


class RecordRow(VersionedRow):
    __abstract__ = True

    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB, sort_order=-1)
    created_at: Mapped[datetime | None] = mapped_column(sort_order=-1)
    updated_at: Mapped[datetime] = mapped_column(sort_order=-1)
    deleted_at: Mapped[datetime | None] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index, ...]:
        return (
            Index(None, "owner_id", "version"),
            Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        )


class TripRow(RecordRow):
    __tablename__ = "trips"

    status: Mapped[str | None]
    pickup_at: Mapped[datetime | None]
    pickup_date: Mapped[date | None]
    dropoff_at: Mapped[datetime | None]
    est_duration_min: Mapped[int | None]
    direction: Mapped[str | None]
    origin_text: Mapped[str | None]
    origin_lat: Mapped[float | None]
    origin_lng: Mapped[float | None]
    dest_text: Mapped[str | None]
    dest_lat: Mapped[float | None]
    dest_lng: Mapped[float | None]
    stops: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    est_km: Mapped[float | None]
    actual_km: Mapped[float | None]
    airport: Mapped[str | None]
    terminal: Mapped[str | None]
    flight_no: Mapped[str | None]
    flight_at: Mapped[datetime | None]
    passenger_id: Mapped[UUID | None]
    pax_count: Mapped[int | None]
    luggage_count: Mapped[int | None]
    child_seats: Mapped[int | None]
    vehicle_type: Mapped[str | None]
    special_needs: Mapped[str | None]
    sign_text: Mapped[str | None]
    notes: Mapped[str | None]
    source_id: Mapped[UUID | None]
    source_type: Mapped[str | None]
    source_name: Mapped[str | None]
    fare: Mapped[Amount | None]
    costs: Mapped[Amount | None]
    amount_paid: Mapped[Amount | None]
    payment_method: Mapped[str | None]
    passenger_payable_amount: Mapped[Amount | None]
    commission_amount: Mapped[Amount | None]
    commission_paid_amount: Mapped[Amount | None]
    cancellation_fee: Mapped[Amount | None]
    capture_id: Mapped[UUID | None]
    order_text: Mapped[str | None]


class PassengerRow(RecordRow):
    __tablename__ = "passengers"

    name: Mapped[str | None]
    phone: Mapped[str | None]
    notes: Mapped[str | None]
    merged_into_id: Mapped[UUID | None]


class SourceRow(RecordRow):
    __tablename__ = "sources"

    name: Mapped[str | None]
    type: Mapped[str | None]
    phone: Mapped[str | None]
    payer: Mapped[str | None]
    commission_percent: Mapped[float | None]
    commission_amount: Mapped[Amount | None]
    payment_method: Mapped[str | None]
    notes: Mapped[str | None]
    is_archived: Mapped[bool | None]
    merged_into_id: Mapped[UUID | None]


class SettingsRow(RecordRow):
    __tablename__ = "settings"

    cost_per_km: Mapped[Amount | None]
    buffer_min: Mapped[int | None]
    currency: Mapped[str | None]
    home_text: Mapped[str | None]
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    reminder_min: Mapped[int | None]
    airport_wait_min: Mapped[int | None]
    check_in_lead_min: Mapped[int | None]
