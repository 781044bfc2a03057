"""The pull cursor: the account's epoch and the last version that the phone has seen."""

import re
from uuid import UUID

from landside.errors import ApiError

_CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<version>[0-9]{1,18})")


def format_cursor(epoch: UUID, version: int) -> str:
    return f"{epoch.hex}.{version}"


def parse_cursor(cursor: str, current_epoch: UUID, current_version: int) -> int:
    """Return the version in `cursor`, or 0 if it is empty.

    Any cursor that this database did not issue raises `cursor_reset`, from which a phone recovers.
    """
    if not cursor:
        return 0
    match = _CURSOR_PATTERN.fullmatch(cursor)
    if not match or match["epoch"] != current_epoch.hex or int(match["version"]) > current_version:
        raise ApiError(409, "cursor_reset", "Push every record and deleted id, then pull without a cursor.")
    return int(match["version"])
