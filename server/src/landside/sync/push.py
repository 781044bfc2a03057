"""Applies a validated push in one transaction."""

from collections.abc import Iterator
from functools import cache
from itertools import count
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import Insert, insert

from landside.account.models import Account
from landside.auth.sessions import build_account_deleted_error
from landside.extensions import db
from landside.sync.collections import DELETABLE_COLLECTIONS, Collection
from landside.sync.merge import Row, merge_change
from landside.sync.models import TombstoneRow
from landside.sync.schemas import Change
from landside.sync.validation import ValidatedPush


def apply_push(account_id: UUID, push: ValidatedPush) -> bool:
    """Commit `push` and return whether it changed anything."""
    # The lock makes versions commit in order, so a cursor never passes a row that is still uncommitted.
    last_version = db.session.scalar(
        select(Account.sync_version).where(Account.id == account_id).with_for_update(key_share=True)
    )
    if last_version is None:
        raise build_account_deleted_error()
    versions = count(last_version + 1)

    changed_ids = {change.id for changes in push.changes.values() for change in changes}
    tombstone_ids = _find_tombstone_ids(account_id, changed_ids | push.deleted_ids)
    _delete_records(account_id, push.deleted_ids - tombstone_ids, versions)
    deleted_ids = tombstone_ids | push.deleted_ids
    for collection, changes in push.changes.items():
        _apply_changes(
            account_id, collection, [item for item in changes if item.id not in deleted_ids], versions
        )

    new_version = next(versions) - 1
    db.session.execute(update(Account).where(Account.id == account_id).values(sync_version=new_version))
    db.session.commit()
    return new_version > last_version


def _find_tombstone_ids(account_id: UUID, record_ids: set[UUID]) -> set[UUID]:
    query = select(TombstoneRow.id).where(
        TombstoneRow.owner_id == account_id, TombstoneRow.id.in_(record_ids)
    )
    return set(db.session.scalars(query))


def _delete_records(account_id: UUID, record_ids: set[UUID], versions: Iterator[int]) -> None:
    tombstones = [{"owner_id": account_id, "id": id_, "version": next(versions)} for id_ in record_ids]
    if not tombstones:
        return
    db.session.execute(insert(TombstoneRow), tombstones)
    for collection in DELETABLE_COLLECTIONS:
        table = collection.table
        is_deleted = (table.c.owner_id == account_id) & table.c.id.in_(record_ids)
        db.session.execute(update(table).where(is_deleted).values(deleted_at=func.now()))


def _apply_changes(
    account_id: UUID, collection: Collection, changes: list[Change], versions: Iterator[int]
) -> None:
    table = collection.table
    query = select(table).where(table.c.owner_id == account_id, table.c.id.in_({item.id for item in changes}))
    rows: dict[UUID, Row] = {row["id"]: dict(row) for row in db.session.execute(query).mappings()}
    changed_rows: dict[UUID, Row] = {}
    for change in changes:
        if merged_row := merge_change(rows.get(change.id), change, collection.field_names):
            merged_row.update(owner_id=account_id, version=next(versions), deleted_at=None)
            rows[change.id] = changed_rows[change.id] = merged_row
    if changed_rows:
        db.session.execute(_build_upsert(collection), list(changed_rows.values()))


@cache
def _build_upsert(collection: Collection) -> Insert:
    statement = insert(collection.table)
    new_values = {
        column.name: statement.excluded[column.name]
        for column in collection.table.c
        if not column.primary_key
    }
    return statement.on_conflict_do_update(constraint=collection.table.primary_key, set_=new_values)
