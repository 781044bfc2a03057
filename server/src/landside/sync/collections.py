"""The four kinds of synced record."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import Table

from landside.extensions import Base
from landside.sync.fields import PassengerFields, RecordFields, SettingsFields, SourceFields, TripFields
from landside.sync.models import PassengerRow, RecordRow, SettingsRow, SourceRow, TripRow
from landside.sync.schemas import Change, PassengerChange, SettingsChange, SourceChange, TripChange


@dataclass(frozen=True)
class Collection:
    # The key in push and pull bodies.
    name: str
    row_model: type[RecordRow]
    fields_model: type[RecordFields]
    change_model: type[Change]

    @cached_property
    def table(self) -> Table:
        return Base.metadata.tables[self.row_model.__tablename__]

    @cached_property
    def field_names(self) -> frozenset[str]:
        return frozenset(self.fields_model.model_fields)


DELETABLE_COLLECTIONS = (
    Collection("trips", TripRow, TripFields, TripChange),
    Collection("passengers", PassengerRow, PassengerFields, PassengerChange),
    Collection("sources", SourceRow, SourceFields, SourceChange),
)
COLLECTIONS = (*DELETABLE_COLLECTIONS, Collection("settings", SettingsRow, SettingsFields, SettingsChange))
