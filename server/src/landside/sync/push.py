"""Applies a validated push in one transaction."""

from collections.abc import Iterator
from itertools import count
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from landside.account.models import Account
from landside.auth.sessions import build_account_deleted_error, list_session_ids
from landside.extensions import db
from landside.sync.collections import DELETABLE_COLLECTIONS, Collection
from landside.sync.live_updates import notify_sessions
from landside.sync.merge import Row, merge_change
from landside.sync.models import TombstoneRow
from landside.sync.schemas import Change
from landside.sync.validation import ValidatedPush

# Statements are built once, because building one costs as much as running it.
_IS_ACCOUNT = Account.id == bindparam("account_id")
_LOCK_ACCOUNT = select(Account.sync_version).where(_IS_ACCOUNT).with_for_update(key_share=True)
_UPDATE_VERSION = update(Account).where(_IS_ACCOUNT).values(sync_version=bindparam("new_version"))
_SELECT_TOMBSTONE_IDS = select(TombstoneRow.id).where(
    TombstoneRow.owner_id == bindparam("account_id"), TombstoneRow.id.in_(bindparam("ids"))
)


def apply_push(account_id: UUID, push: ValidatedPush) -> None:
    """Commit `push`, then notify the account's phones if it changed anything."""
    # The lock makes versions commit in order, so a cursor never passes a row that is still uncommitted.
    last_version = db.session.connection().scalar(_LOCK_ACCOUNT, {"account_id": account_id})
    if last_version is None:
        raise build_account_deleted_error()
    versions = count(last_version + 1)
    _write_records(account_id, push, versions)
    new_version = next(versions) - 1
    if new_version == last_version:
        db.session.commit()
        return
    db.session.connection().execute(_UPDATE_VERSION, {"account_id": account_id, "new_version": new_version})
    session_ids = list_session_ids(account_id)
    db.session.commit()
    notify_sessions(session_ids)


def _write_records(account_id: UUID, push: ValidatedPush, versions: Iterator[int]) -> None:
    changed_ids = {change.id for changes in push.changes.values() for change in changes}
    parameters = {"account_id": account_id, "ids": list(changed_ids | push.deleted_ids)}
    tombstone_ids = set(db.session.connection().scalars(_SELECT_TOMBSTONE_IDS, parameters))
    if new_deleted_ids := push.deleted_ids - tombstone_ids:
        _delete_records(account_id, new_deleted_ids, versions)
    deleted_ids = tombstone_ids | push.deleted_ids
    for collection, changes in push.changes.items():
        _apply_changes(
            account_id, collection, [item for item in changes if item.id not in deleted_ids], versions
        )


def _delete_records(account_id: UUID, record_ids: set[UUID], versions: Iterator[int]) -> None:
    tombstones = [{"owner_id": account_id, "id": id_, "version": next(versions)} for id_ in record_ids]
    db.session.execute(insert(TombstoneRow), tombstones)
    for collection in DELETABLE_COLLECTIONS:
        table = collection.table
        is_deleted = (table.c.owner_id == account_id) & table.c.id.in_(record_ids)
        db.session.execute(update(table).where(is_deleted).values(deleted_at=func.now()))


def _apply_changes(
    account_id: UUID, collection: Collection, changes: list[Change], versions: Iterator[int]
) -> None:
    connection = db.session.connection()
    parameters = {"account_id": account_id, "ids": [change.id for change in changes]}
    stored_rows = connection.execute(collection.select_by_ids, parameters).mappings()
    rows: dict[UUID, Row] = {row["id"]: dict(row) for row in stored_rows}
    changed_rows: dict[UUID, Row] = {}
    for change in changes:
        if merged_row := merge_change(rows.get(change.id), change, collection.field_names):
            merged_row.update(owner_id=account_id, version=next(versions), deleted_at=None)
            rows[change.id] = changed_rows[change.id] = merged_row
    if changed_rows:
        connection.execute(collection.upsert, list(changed_rows.values()))
