"""Decides whether a line break was typed by the sender or made by wrapping."""

import re
import unicodedata
from dataclasses import dataclass

from landside.extraction.ocr.geometry import Box

# A line that starts with a label, a bullet, a list number or a dispatch time starts something new.
_NEW_ITEM = re.compile(
    r"[^\W\d][\w /.&#()'-]{0,22}?(?<!\d):|[-*•>【\[#]|\d{1,2}[.)、](?!\d)|\d{4}(?=[ 接送])(?! \d)"
)
_FIRST_TOKEN = re.compile(r"[!-,.-~]+-?|.[,。、!?)]?")
_ADDRESS_END = re.compile(r"[號号樓楼]$")
_ADDRESS_CONTINUATION = re.compile(r"[\d之(]|.[樓楼]")
_MIN_WRAPPED_WIDTH = 0.5


@dataclass(frozen=True)
class PlacedText:
    text: str
    box: Box
    region_id: int


def get_separator(previous: PlacedText, current: PlacedText, wrap_width: int, page_width: int) -> str:
    """Return what stands between two consecutive lines: a line break, a space or nothing."""
    if not _is_wrapped(previous, current, wrap_width, page_width):
        return "\n"
    last, first = previous.text[-1], current.text[0]
    return " " if last.isascii() and first.isascii() and last != "-" else ""


def _is_wrapped(previous: PlacedText, current: PlacedText, wrap_width: int, page_width: int) -> bool:
    is_adjacent = current.box.top - previous.box.bottom < 1.3 * max(previous.box.height, current.box.height)
    if (
        previous.region_id != current.region_id
        or not is_adjacent
        or wrap_width < _MIN_WRAPPED_WIDTH * page_width
    ):
        return False
    if _NEW_ITEM.match(current.text):
        return False
    if _ADDRESS_END.search(previous.text) and not _ADDRESS_CONTINUATION.match(current.text):
        return False
    first_token = _FIRST_TOKEN.match(current.text)
    column_width = previous.box.width / _count_columns(previous.text)
    needed_width = column_width * (_count_columns(first_token[0] if first_token else "") + 0.5)
    return previous.box.width + needed_width > wrap_width


def _count_columns(text: str) -> int:
    return sum(2 if unicodedata.east_asian_width(character) in "WF" else 1 for character in text)
