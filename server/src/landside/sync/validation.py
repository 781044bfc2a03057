"""Splits a push into valid changes, deletions and rejections."""

from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError

from landside.sync.collections import COLLECTIONS, Collection
from landside.sync.schemas import (
    Change,
    DeletableChange,
    PushRequest,
    RecordIdentity,
    RejectedChange,
    RejectionCode,
    SettingsChange,
)


@dataclass
class ValidatedPush:
    changes: dict[Collection, list[Change]] = field(default_factory=dict)
    deleted_ids: set[UUID] = field(default_factory=set)
    rejected_changes: list[RejectedChange] = field(default_factory=list)


def validate_push(push: PushRequest, account_id: UUID) -> ValidatedPush:
    result = ValidatedPush(deleted_ids=set(push.deleted_ids))
    for collection in COLLECTIONS:
        rejected_ids: set[UUID] = set()
        for raw_change in getattr(push, collection.name):
            change = _validate_change(collection, raw_change, account_id)
            if isinstance(change, RejectedChange):
                rejected_ids.add(change.id)
                result.rejected_changes.append(change)
            elif isinstance(change, DeletableChange) and change.deleted_at:
                result.deleted_ids.add(change.id)
            elif change.id in rejected_ids:
                result.rejected_changes.append(_reject_change(change, "held_back", None))
            else:
                result.changes.setdefault(collection, []).append(change)
    # This is the id of the Settings record, which cannot be deleted.
    result.deleted_ids.discard(account_id)
    return result


def _validate_change(collection: Collection, raw_change: object, account_id: UUID) -> Change | RejectedChange:
    try:
        change = collection.change_model.model_validate(raw_change)
    except ValidationError as error:
        detail = error.errors()[0]
        code: RejectionCode = "unknown_field" if detail["type"] == "extra_forbidden" else "invalid_value"
        field_name = str(detail["loc"][0]) if detail["loc"] else None
        return _reject_change(RecordIdentity.model_validate(raw_change), code, field_name)
    if isinstance(change, SettingsChange) and change.id != account_id:
        return _reject_change(change, "invalid_value", "id")
    return change


def _reject_change(change: RecordIdentity, code: RejectionCode, field_name: str | None) -> RejectedChange:
    return RejectedChange(id=change.id, updated_at=change.updated_at, code=code, field=field_name)
