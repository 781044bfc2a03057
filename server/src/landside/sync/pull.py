"""Reads one page of an account's changes. It takes one statement, and so one snapshot."""

from datetime import UTC, datetime

from sqlalchemy import Integer, Select, Table, bindparam, literal_column, select, union_all

from landside.account.models import Account
from landside.auth.sessions import SESSION_EXISTS, Principal, build_ended_session_error
from landside.extensions import connect_with_autocommit
from landside.sync.collections import COLLECTIONS
from landside.sync.cursor import Cursor, check_cursor, format_cursor, parse_cursor
from landside.sync.entries import (
    ENTRY_TABLES,
    TOMBSTONE_TABLE,
    aggregate_entries,
    group_records,
    select_entries,
    select_live_rows,
)
from landside.sync.merge import Row
from landside.sync.schemas import PullResponse

PAGE_SIZE = 500

# A literal, so that a prepared statement's plan knows it.
_PAGE_LIMIT = literal_column(str(PAGE_SIZE), Integer)


def _select_next_entries(table: Table) -> Select[str, int, Row]:
    changed_rows = select_live_rows(table).where(table.c.version > bindparam("since"))
    return select_entries(table, changed_rows.order_by(table.c.version).limit(_PAGE_LIMIT))


_SELECT_PAGE = select(
    Account.sync_epoch,
    Account.sync_version,
    aggregate_entries(
        union_all(*map(_select_next_entries, ENTRY_TABLES)).order_by("version").limit(_PAGE_LIMIT)
    ),
).where(Account.id == bindparam("account_id"), SESSION_EXISTS)


def read_page(principal: Principal, cursor_text: str) -> PullResponse:
    cursor = parse_cursor(cursor_text) if cursor_text else None
    parameters = {
        "account_id": principal.account_id,
        "session_id": principal.session_id,
        "since": cursor.version if cursor else 0,
    }
    with connect_with_autocommit() as connection:
        result = connection.execute(_SELECT_PAGE, parameters).one_or_none()
        if result is None:
            raise build_ended_session_error(connection, principal)
    epoch, last_version, entries = result
    if cursor:
        check_cursor(cursor, epoch, last_version)

    until = max(entry["version"] for entry in entries) if len(entries) == PAGE_SIZE else last_version
    records = group_records(entries)
    return PullResponse.model_validate(
        {
            **{collection.name: records[collection.table.name] for collection in COLLECTIONS},
            "deleted_ids": [tombstone["id"] for tombstone in records[TOMBSTONE_TABLE.name]],
            "cursor": format_cursor(Cursor(epoch, until)),
            "has_more": until < last_version,
            "server_time": datetime.now(UTC),
        }
    )
