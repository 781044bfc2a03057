"""The four kinds of synced record, and the statement that writes each."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import JSON, Executable, Table, bindparam, func, select, text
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
    def upsert(self) -> Executable:
        """Writes the parameter `rows`, a JSON array, which costs far less than a parameter per value."""
        row_type = text(f"NULL::{self.table.name}")
        rows = func.json_populate_recordset(row_type, bindparam("rows", type_=JSON))
        column_names = self.table.c.keys()
        statement = insert(self.table).from_select(column_names, select(rows.table_valued(*column_names)))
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
