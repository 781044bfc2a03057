"""The four kinds of synced record, and the statements that read and write each."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import Executable, Table, bindparam, select
from sqlalchemy.dialects.postgresql import insert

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

    @cached_property
    def select_by_ids(self) -> Executable:
        columns = self.table.c
        return select(self.table).where(
            columns.owner_id == bindparam("account_id"), columns.id.in_(bindparam("ids"))
        )

    @cached_property
    def select_by_versions(self) -> Executable:
        columns = self.table.c
        return select(self.table).where(
            columns.owner_id == bindparam("account_id"),
            columns.version > bindparam("since"),
            columns.version <= bindparam("until"),
            columns.deleted_at.is_(None),
        )

    @cached_property
    def upsert(self) -> Executable:
        statement = insert(self.table)
        new_values = {
            column.name: statement.excluded[column.name] for column in self.table.c if not column.primary_key
        }
        return statement.on_conflict_do_update(constraint=self.table.primary_key, set_=new_values)


DELETABLE_COLLECTIONS = (
    Collection("trips", TripRow, TripFields, TripChange),
    Collection("passengers", PassengerRow, PassengerFields, PassengerChange),
    Collection("sources", SourceRow, SourceFields, SourceChange),
)
COLLECTIONS = (*DELETABLE_COLLECTIONS, Collection("settings", SettingsRow, SettingsFields, SettingsChange))
