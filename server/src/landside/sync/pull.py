"""Reads one page of an account's changes from one snapshot."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, literal, select, union_all

from landside.account.models import Account
from landside.auth.sessions import build_account_deleted_error
from landside.extensions import db
from landside.sync.collections import COLLECTIONS, Collection
from landside.sync.cursor import format_cursor, parse_cursor
from landside.sync.models import TombstoneRow, VersionedRow
from landside.sync.schemas import PullResponse

PAGE_SIZE = 500
_TOMBSTONES = "deleted_ids"
_ROW_MODELS: dict[str, type[VersionedRow]] = {
    _TOMBSTONES: TombstoneRow,
    **{item.name: item.row_model for item in COLLECTIONS},
}

_ACCOUNT_QUERY = select(Account.sync_epoch, Account.sync_version).where(Account.id == bindparam("account_id"))
# Lists the next changed rows of all tables in version order, reading at most one page of each index.
_PAGE_INDEX_QUERY = (
    union_all(
        *(
            select(literal(name).label("name"), model.id, model.version)
            .where(model.owner_id == bindparam("account_id"), model.version > bindparam("since"))
            .order_by(model.version)
            .limit(PAGE_SIZE)
            for name, model in _ROW_MODELS.items()
        )
    )
    .order_by("version")
    .limit(PAGE_SIZE)
)


def read_page(account_id: UUID, cursor: str) -> PullResponse:
    connection = db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    account = connection.execute(_ACCOUNT_QUERY, {"account_id": account_id}).one_or_none()
    if account is None:
        raise build_account_deleted_error()
    since = parse_cursor(cursor, account.sync_epoch, account.sync_version)

    parameters = {"account_id": account_id, "since": since}
    entries = connection.execute(_PAGE_INDEX_QUERY, parameters).all() if since < account.sync_version else []
    until = entries[-1].version if len(entries) == PAGE_SIZE else account.sync_version
    changed_names = {entry.name for entry in entries}
    records = {
        item.name: _read_records(account_id, item, since, until) if item.name in changed_names else []
        for item in COLLECTIONS
    }
    db.session.commit()
    return PullResponse.model_validate(
        {
            **records,
            "deleted_ids": [entry.id for entry in entries if entry.name == _TOMBSTONES],
            "cursor": format_cursor(account.sync_epoch, until),
            "has_more": until < account.sync_version,
            "server_time": datetime.now(UTC),
        }
    )


def _read_records(account_id: UUID, collection: Collection, since: int, until: int) -> list[dict[str, Any]]:
    parameters = {"account_id": account_id, "since": since, "until": until}
    result = db.session.connection().execute(collection.select_by_versions, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
