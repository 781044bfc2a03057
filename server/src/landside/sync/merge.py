"""Last write wins, field by field.

A record's field timestamps are epoch milliseconds by column name. They are stored and sent packed:
the most common timestamp under "*", and only the other fields by name.
"""

from collections import Counter
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Any

from landside.schemas import format_instant
from landside.sync.schemas import Change

# JSON values by column name.
Row = dict[str, Any]

_DEFAULT_KEY = "*"
_NEVER_WRITTEN = 0
_UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def merge_change(row: Row | None, change: Change, field_names: frozenset[str]) -> Row | None:
    """Return `row` with the fields that are newer in `change`, or None if `row` stays as it is."""
    stored_timestamps = _unpack_timestamps(row["field_timestamps"] if row else {}, field_names)
    newer_timestamps = {
        name: timestamp
        for name, timestamp in _get_change_timestamps(change, field_names).items()
        if timestamp > stored_timestamps[name]
    }
    if row and not newer_timestamps:
        return None
    updated_at = (
        max(datetime.fromisoformat(row["updated_at"]), change.updated_at) if row else change.updated_at
    )
    return {
        **(row or dict.fromkeys(field_names)),
        **change.model_dump(mode="json", include={"id", *newer_timestamps}, by_alias=False),
        "updated_at": format_instant(updated_at),
        "field_timestamps": _pack_timestamps(stored_timestamps | newer_timestamps),
    }


def _get_change_timestamps(change: Change, field_names: frozenset[str]) -> dict[str, int]:
    sent_names = field_names & change.model_fields_set
    if change.field_timestamps is not None:
        return _unpack_timestamps(change.field_timestamps, sent_names)
    timestamp = (change.updated_at - _UNIX_EPOCH) // timedelta(milliseconds=1)
    return dict.fromkeys(sent_names, max(timestamp, _NEVER_WRITTEN + 1))


def _unpack_timestamps(packed: Mapping[str, int], field_names: frozenset[str]) -> dict[str, int]:
    default_timestamp = packed.get(_DEFAULT_KEY, _NEVER_WRITTEN)
    return {name: packed.get(name, default_timestamp) for name in field_names}


def _pack_timestamps(timestamps: Mapping[str, int]) -> dict[str, int]:
    [(default_timestamp, _)] = Counter(timestamps.values()).most_common(1)
    exceptions = {name: timestamp for name, timestamp in timestamps.items() if timestamp != default_timestamp}
    return {_DEFAULT_KEY: default_timestamp, **exceptions}
