"""Records and tombstones in one shape, so that one statement can read all of their tables.

Under gevent a round trip to PostgreSQL costs more than most queries, so a request makes few of them.
"""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any, TypedDict

from sqlalchemy import (
    CompoundSelect,
    ScalarSelect,
    Select,
    Table,
    Text,
    bindparam,
    func,
    literal_column,
    select,
)

from landside.extensions import Base
from landside.sync.collections import COLLECTIONS
from landside.sync.merge import Row
from landside.sync.models import TombstoneRow

TOMBSTONE_TABLE = Base.metadata.tables[TombstoneRow.__tablename__]
ENTRY_TABLES = (TOMBSTONE_TABLE, *(collection.table for collection in COLLECTIONS))


class Entry(TypedDict):
    table_name: str
    version: int
    record: Row


def select_live_rows(table: Table) -> Select[int, Any]:
    """Select the rows of the parameter `account_id`, without the records that await a purge."""
    # With a column list, a statement would exceed the 4,096 bytes up to which psycopg caches its parsing.
    columns = table.c.version, table.table_valued().label("record")
    query = select(*columns).where(table.c.owner_id == bindparam("account_id"))
    return query if table is TOMBSTONE_TABLE else query.where(table.c.deleted_at.is_(None))


def select_entries(table: Table, row_query: Select[int, Any]) -> Select[str, int, Row]:
    """Convert the result of `row_query` to entries. As a subquery, its LIMIT applies before `to_json`."""
    rows = row_query.subquery()
    return select(
        literal_column(f"'{table.name}'", Text).label("table_name"),
        rows.c.version,
        func.to_json(rows.c.record).label("record"),
    )


def aggregate_entries(query: CompoundSelect[str, int, Row]) -> ScalarSelect[list[Entry]]:
    """Return the result of `query` as one JSON array."""
    entries = func.json_agg(query.subquery("entry").table_valued())
    return select(func.coalesce(entries, literal_column("'[]'"))).scalar_subquery()


def group_records(entries: Iterable[Entry]) -> defaultdict[str, list[Row]]:
    """Return the records of `entries` by table name."""
    records: defaultdict[str, list[Row]] = defaultdict(list)
    for entry in entries:
        records[entry["table_name"]].append(entry["record"])
    return records
