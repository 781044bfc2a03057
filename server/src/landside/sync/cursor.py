"""The pull cursor. Any that this database did not issue raises `cursor_reset`, and the phone recovers."""

import re
from typing import NamedTuple
from uuid import UUID

from landside.errors import ApiError

_CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<version>[0-9]{1,18})")


class Cursor(NamedTuple):
    epoch: UUID
    # The last version that the phone has seen.
    version: int


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.epoch.hex}.{cursor.version}"


def parse_cursor(text: str) -> Cursor:
    match = _CURSOR_PATTERN.fullmatch(text)
    if not match:
        raise _build_reset_error()
    return Cursor(UUID(match["epoch"]), int(match["version"]))


def check_cursor(cursor: Cursor, current_epoch: UUID, current_version: int) -> None:
    if cursor.epoch != current_epoch or cursor.version > current_version:
        raise _build_reset_error()


def _build_reset_error() -> ApiError:
    return ApiError(409, "cursor_reset", "Push every record and deleted id, then pull without a cursor.")
