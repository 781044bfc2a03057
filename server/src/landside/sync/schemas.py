from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, WrapValidator, model_validator

from landside.schemas import ApiModel, Instant
from landside.sync.fields import PassengerFields, SettingsFields, SourceFields, TripFields

MAX_PUSH_CHANGES = 200

FieldTimestamps = dict[str, Annotated[int, Field(ge=-(2**53), le=2**53)]]
RejectionCode = Literal["invalid_value", "unknown_field", "held_back"]


class RecordIdentity(ApiModel):
    id: UUID
    updated_at: Instant


class Change(RecordIdentity):
    # Ignoring a field from a newer app would lose it silently. A rejected change stays on the phone.
    model_config = ConfigDict(extra="forbid")

    field_timestamps: FieldTimestamps | None = Field(
        default=None, description="Only when uploading a pulled record again after `cursor_reset`."
    )


class DeletableChange(Change):
    deleted_at: Instant | None = None


class TripChange(TripFields, DeletableChange):
    """A partial trip: an absent key is unchanged, and null clears the field."""


class PassengerChange(PassengerFields, DeletableChange):
    """A partial passenger: an absent key is unchanged, and null clears the field."""


class SourceChange(SourceFields, DeletableChange):
    """A partial source: an absent key is unchanged, and null clears the field."""


class SettingsChange(SettingsFields, Change):
    """Partial settings, whose id is the account id."""


def _validate_identity_only(change: object, _handler: object) -> object:
    # A change without a valid id and updatedAt could not be named in rejectedChanges.
    RecordIdentity.model_validate(change)
    return change


# Leaves each change as raw JSON for `validate_push`, while OpenAPI still shows its full type.
_DeferredValidation = WrapValidator(_validate_identity_only)


class PushRequest(ApiModel):
    """At most 200 changes and deleted ids in total. Each change is accepted or rejected on its own."""

    trips: list[Annotated[TripChange, _DeferredValidation]] = Field(default=[], max_length=MAX_PUSH_CHANGES)
    passengers: list[Annotated[PassengerChange, _DeferredValidation]] = Field(
        default=[], max_length=MAX_PUSH_CHANGES
    )
    sources: list[Annotated[SourceChange, _DeferredValidation]] = Field(
        default=[], max_length=MAX_PUSH_CHANGES
    )
    settings: list[Annotated[SettingsChange, _DeferredValidation]] = Field(
        default=[], max_length=MAX_PUSH_CHANGES
    )
    deleted_ids: list[UUID] = Field(default=[], max_length=MAX_PUSH_CHANGES)

    @model_validator(mode="after")
    def _limit_change_count(self) -> Self:
        changes = [*self.trips, *self.passengers, *self.sources, *self.settings, *self.deleted_ids]
        if len(changes) > MAX_PUSH_CHANGES:
            raise ValueError(f"a push holds at most {MAX_PUSH_CHANGES} changes")
        return self


class RejectedChange(RecordIdentity):
    code: RejectionCode = Field(
        description="`held_back` marks a change that follows a rejected change of the same record."
    )
    field: str | None


class PushResponse(ApiModel):
    rejected_changes: list[RejectedChange]
    server_time: Instant


class PulledRecord(RecordIdentity):
    field_timestamps: FieldTimestamps = Field(
        description="Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`."
    )


class Trip(TripFields, PulledRecord):
    pass


class Passenger(PassengerFields, PulledRecord):
    pass


class Source(SourceFields, PulledRecord):
    pass


class Settings(SettingsFields, PulledRecord):
    pass


class PullQuery(ApiModel):
    since: str = Field(default="", max_length=100, description="The last cursor; absent at first.")


class PullResponse(ApiModel):
    trips: list[Trip]
    passengers: list[Passenger]
    sources: list[Source]
    settings: list[Settings]
    deleted_ids: list[UUID]
    cursor: str
    has_more: bool
    server_time: Instant
