"""Applies a validated push in one transaction."""

from collections.abc import Iterator
from itertools import count
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Connection, Uuid, any_, bindparam, func, insert, select, union_all, update

from landside.account.models import Account
from landside.auth.sessions import SELECT_SESSION_IDS, SESSION_EXISTS, Principal, build_ended_session_error
from landside.extensions import db
from landside.sync.collections import DELETABLE_COLLECTIONS, Collection
from landside.sync.entries import (
    ENTRY_TABLES,
    TOMBSTONE_TABLE,
    aggregate_entries,
    group_records,
    select_entries,
    select_live_rows,
)
from landside.sync.merge import Row, merge_change
from landside.sync.schemas import Change
from landside.sync.validation import ValidatedPush

# Statements are built once, because building one costs as much as running it.
_ANY_RECORD_ID = any_(bindparam("record_ids", type_=ARRAY(Uuid)))
_STORED_ENTRY_QUERIES = [
    select_entries(table, select_live_rows(table).where(table.c.id == _ANY_RECORD_ID))
    for table in ENTRY_TABLES
]
_STORED_ENTRIES = aggregate_entries(union_all(*_STORED_ENTRY_QUERIES))
_SELECT_STORED_ENTRIES = select(_STORED_ENTRIES)
_IS_ACCOUNT = Account.id == bindparam("account_id")
# The update locks the account. Versions thus commit in order, and a cursor never passes an uncommitted row.
_LOCK_ACCOUNT_AND_READ_ENTRIES = (
    update(Account)
    .where(_IS_ACCOUNT, SESSION_EXISTS)
    .values(sync_version=Account.sync_version + bindparam("version_count"))
    .returning(
        Account.sync_version,
        # Subqueries read the snapshot that was taken before the statement waited for the lock.
        select(Account.sync_version).where(_IS_ACCOUNT).correlate(None).scalar_subquery(),
        _STORED_ENTRIES,
        func.array(SELECT_SESSION_IDS.scalar_subquery()),
    )
)


class _LockedAccount(NamedTuple):
    versions: Iterator[int]
    stored_records: dict[str, list[Row]]
    session_ids: list[UUID]


def apply_push(principal: Principal, push: ValidatedPush) -> list[UUID]:
    """Commit `push`. Return the ids of the account's sessions if it changed anything, and none otherwise."""
    record_ids = [*push.deleted_ids, *(change.id for changes in push.changes.values() for change in changes)]
    with db.engine.connect() as connection:
        versions, stored_records, session_ids = _lock_account_and_read_records(
            connection, principal, record_ids
        )
        if not _write_push(connection, principal.account_id, push, stored_records, versions):
            connection.rollback()
            return []
        connection.commit()
    return session_ids


def _lock_account_and_read_records(
    connection: Connection, principal: Principal, record_ids: list[UUID]
) -> _LockedAccount:
    """Lock the account, take one version for each of `record_ids`, and read their current records."""
    parameters = {
        "account_id": principal.account_id,
        "session_id": principal.session_id,
        "record_ids": record_ids,
        "version_count": len(record_ids),
    }
    result = connection.execute(_LOCK_ACCOUNT_AND_READ_ENTRIES, parameters).one_or_none()
    if result is None:
        raise build_ended_session_error(connection, principal)
    last_version, snapshot_version, entries, session_ids = result
    previous_version = last_version - len(record_ids)
    # Every write to a live record or a tombstone must raise `sync_version` under this lock.
    # If the versions differ, such a write committed after the snapshot, and `entries` is stale.
    if previous_version != snapshot_version:
        entries = connection.execute(_SELECT_STORED_ENTRIES, parameters).scalar_one()
    return _LockedAccount(count(previous_version + 1), group_records(entries), session_ids)


def _write_push(
    connection: Connection,
    account_id: UUID,
    push: ValidatedPush,
    stored_records: dict[str, list[Row]],
    versions: Iterator[int],
) -> bool:
    """Return whether any row was written."""
    tombstone_ids = {UUID(tombstone["id"]) for tombstone in stored_records[TOMBSTONE_TABLE.name]}
    new_deleted_ids = push.deleted_ids - tombstone_ids
    if new_deleted_ids:
        _delete_records(connection, account_id, new_deleted_ids, versions)
    has_written = bool(new_deleted_ids)
    deleted_ids = tombstone_ids | push.deleted_ids
    for collection, changes in push.changes.items():
        live_changes = [change for change in changes if change.id not in deleted_ids]
        if rows := _merge_changes(collection, stored_records[collection.table.name], live_changes):
            versioned_rows = [{**row, "owner_id": str(account_id), "version": next(versions)} for row in rows]
            connection.execute(collection.upsert, {"rows": versioned_rows})
            has_written = True
    return has_written


def _delete_records(
    connection: Connection, account_id: UUID, record_ids: set[UUID], versions: Iterator[int]
) -> None:
    tombstones = [{"owner_id": account_id, "id": id_, "version": next(versions)} for id_ in record_ids]
    connection.execute(insert(TOMBSTONE_TABLE), tombstones)
    for collection in DELETABLE_COLLECTIONS:
        table = collection.table
        is_deleted = (table.c.owner_id == account_id) & table.c.id.in_(record_ids)
        connection.execute(update(table).where(is_deleted).values(deleted_at=func.now()))


def _merge_changes(collection: Collection, stored_rows: list[Row], changes: list[Change]) -> list[Row]:
    """Return the new or changed rows."""
    rows = {UUID(row["id"]): row for row in stored_rows}
    changed_rows: dict[UUID, Row] = {}
    for change in changes:
        if merged_row := merge_change(rows.get(change.id), change, collection.field_names):
            rows[change.id] = changed_rows[change.id] = merged_row
    return list(changed_rows.values())
