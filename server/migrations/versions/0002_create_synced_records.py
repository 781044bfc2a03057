"""Create synced records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "passengers",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_passengers_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_passengers")),
    )
    op.create_index(
        op.f("ix_passengers_deleted_at"),
        "passengers",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_passengers_owner_id_version"), "passengers", ["owner_id", "version"], unique=False
    )
    op.create_table(
        "settings",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cost_per_km", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("buffer_min", sa.Integer(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("home_text", sa.Text(), nullable=True),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column("reminder_min", sa.Integer(), nullable=True),
        sa.Column("airport_wait_min", sa.Integer(), nullable=True),
        sa.Column("check_in_lead_min", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_settings_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_settings")),
    )
    op.create_index(
        op.f("ix_settings_deleted_at"),
        "settings",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_settings_owner_id_version"), "settings", ["owner_id", "version"], unique=False)
    op.create_table(
        "sources",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("payer", sa.Text(), nullable=True),
        sa.Column("commission_percent", sa.Double(), nullable=True),
        sa.Column("commission_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("payment_method", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_sources_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_sources")),
    )
    op.create_index(
        op.f("ix_sources_deleted_at"),
        "sources",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_sources_owner_id_version"), "sources", ["owner_id", "version"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_tombstones_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_owner_id_version"), "tombstones", ["owner_id", "version"], unique=False
    )
    op.create_table(
        "trips",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("pickup_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pickup_date", sa.Date(), nullable=True),
        sa.Column("dropoff_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("est_duration_min", sa.Integer(), nullable=True),
        sa.Column("direction", sa.Text(), nullable=True),
        sa.Column("origin_text", sa.Text(), nullable=True),
        sa.Column("origin_lat", sa.Double(), nullable=True),
        sa.Column("origin_lng", sa.Double(), nullable=True),
        sa.Column("dest_text", sa.Text(), nullable=True),
        sa.Column("dest_lat", sa.Double(), nullable=True),
        sa.Column("dest_lng", sa.Double(), nullable=True),
        sa.Column("stops", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("est_km", sa.Double(), nullable=True),
        sa.Column("actual_km", sa.Double(), nullable=True),
        sa.Column("airport", sa.Text(), nullable=True),
        sa.Column("terminal", sa.Text(), nullable=True),
        sa.Column("flight_no", sa.Text(), nullable=True),
        sa.Column("flight_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("passenger_id", sa.Uuid(), nullable=True),
        sa.Column("pax_count", sa.Integer(), nullable=True),
        sa.Column("luggage_count", sa.Integer(), nullable=True),
        sa.Column("child_seats", sa.Integer(), nullable=True),
        sa.Column("vehicle_type", sa.Text(), nullable=True),
        sa.Column("special_needs", sa.Text(), nullable=True),
        sa.Column("sign_text", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("source_type", sa.Text(), nullable=True),
        sa.Column("source_name", sa.Text(), nullable=True),
        sa.Column("fare", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("costs", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("amount_paid", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("payment_method", sa.Text(), nullable=True),
        sa.Column("passenger_payable_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("commission_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("commission_paid_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("cancellation_fee", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("capture_id", sa.Uuid(), nullable=True),
        sa.Column("order_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_trips_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_trips")),
    )
    op.create_index(
        op.f("ix_trips_deleted_at"),
        "trips",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_trips_owner_id_version"), "trips", ["owner_id", "version"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_trips_owner_id_version"), table_name="trips")
    op.drop_index(
        op.f("ix_trips_deleted_at"), table_name="trips", postgresql_where=sa.text("deleted_at IS NOT NULL")
    )
    op.drop_table("trips")
    op.drop_index(op.f("ix_tombstones_owner_id_version"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_sources_owner_id_version"), table_name="sources")
    op.drop_index(
        op.f("ix_sources_deleted_at"),
        table_name="sources",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("sources")
    op.drop_index(op.f("ix_settings_owner_id_version"), table_name="settings")
    op.drop_index(
        op.f("ix_settings_deleted_at"),
        table_name="settings",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("settings")
    op.drop_index(op.f("ix_passengers_owner_id_version"), table_name="passengers")
    op.drop_index(
        op.f("ix_passengers_deleted_at"),
        table_name="passengers",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("passengers")
