"""Decides whether a line break was typed by the sender or made by wrapping."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import pairwise

from landside.extraction.ocr.geometry import Box

# A line that starts with a label, a bullet, a list number or a dispatch time starts something new.
_NEW_ITEM = re.compile(
    r"[^\W\d][\w /.&#()'-]{0,22}?(?<!\d):|[-*•>【\[#]|\d{1,2}[.)、](?!\d)|\d{4}(?=[ 接送])(?! \d)"
)
_FIRST_TOKEN = re.compile(r"[!-,.-~]+-?|.[,。、!?)]?")
_ADDRESS_END = re.compile(r"[號号樓楼]$")
_ADDRESS_CONTINUATION = re.compile(r"[\d之(]|.[樓楼]")
# No chat app wraps its text at less than this share of the screen's width.
_MIN_WRAP_WIDTH = 0.54


@dataclass(frozen=True)
class PlacedText:
    text: str
    box: Box
    region_id: int


def list_separators(lines: list[PlacedText], bubbles: dict[int, Box], page_width: int) -> list[str]:
    """Return what stands between each line and the next: line breaks, a space or nothing."""
    text_lefts: dict[int, int] = {}
    for line in lines:
        text_lefts[line.region_id] = min(line.box.left, text_lefts.get(line.region_id, page_width))
    widths = [line.box.right - text_lefts[line.region_id] for line in lines]
    # The text can be narrower than its bubble, whose padding is the same on both sides.
    widths += [
        box.width - 2 * (text_lefts[key] - box.left) for key, box in bubbles.items() if key in text_lefts
    ]
    wrap_width = max(widths, default=0)
    if wrap_width < _MIN_WRAP_WIDTH * page_width:
        wrap_width = page_width
    return [
        _get_separator(previous, current, text_lefts[previous.region_id] + wrap_width - previous.box.right)
        for previous, current in pairwise(lines)
    ]


def _get_separator(previous: PlacedText, current: PlacedText, free_width: int) -> str:
    if previous.region_id != current.region_id:
        return "\n"
    if current.box.top - previous.box.bottom > 1.6 * max(previous.box.height, current.box.height):
        return "\n\n"
    if not _is_wrapped(previous, current, free_width):
        return "\n"
    last, first = previous.text[-1], current.text[0]
    return " " if last.isascii() and first.isascii() and last != "-" else ""


def _is_wrapped(previous: PlacedText, current: PlacedText, free_width: int) -> bool:
    """A line wrapped if the next line's first word would not have fitted on it."""
    if _NEW_ITEM.match(current.text):
        return False
    if _ADDRESS_END.search(previous.text) and not _ADDRESS_CONTINUATION.match(current.text):
        return False
    first_token = _FIRST_TOKEN.match(current.text)
    column_width = previous.box.width / _count_columns(previous.text)
    return column_width * (_count_columns(first_token[0] if first_token else "") + 1) > free_width


def _count_columns(text: str) -> int:
    return sum(2 if unicodedata.east_asian_width(character) in "WF" else 1 for character in text)
