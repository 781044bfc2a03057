"""Decides whether a line break was typed by the sender or made by wrapping."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import groupby, pairwise

from landside.extraction.ocr.geometry import Box

_LABEL = re.compile(r"[^\W\d][\w /.&#()'-]{0,22}?(?<!\d):")
# A bullet, a list number, or the time that starts a dispatch line.
_LIST_ITEM = re.compile(
    r"[-*•‧【\[#]|\d{1,2}[.)、](?!\d)|\d{4} ?[一-鿿]|\d\d:\d\d (?!起飛|落地|抵達|[AaPp][Mm])\w"
)
_FIRST_TOKEN = re.compile(r"[!-,.-~]+-?|.[,。、!?)]?")
_ADDRESS_END = re.compile(r"[號号樓楼]$")
_ADDRESS_CONTINUATION = re.compile(r"[\d之(]|.[樓楼]")
# No chat app wraps its text at less than this share of the screen's width.
_MIN_WRAP_WIDTH = 0.54


@dataclass(frozen=True)
class PositionedText:
    text: str
    box: Box
    region_id: int


def list_separators(lines: list[PositionedText], bubbles: dict[int, Box], page_width: int) -> list[str]:
    """Return what stands between each line and the next: line breaks, a space or nothing."""
    text_lefts: dict[int, int] = {}
    for line in lines:
        text_lefts[line.region_id] = min(line.box.left, text_lefts.get(line.region_id, page_width))
    widths = [line.box.right - text_lefts[line.region_id] for line in lines]
    # The text can be narrower than its bubble, whose padding is the same on both sides.
    widths += [
        box.width - 2 * (text_lefts[region_id] - box.left)
        for region_id, box in bubbles.items()
        if region_id in text_lefts
    ]
    wrap_width = max(widths, default=0)
    if wrap_width < _MIN_WRAP_WIDTH * page_width:
        wrap_width = page_width
    separators = []
    for region_id, message in groupby(lines, key=lambda line: line.region_id):
        separators += [*_list_message_separators(list(message), text_lefts[region_id] + wrap_width), "\n"]
    return separators[:-1]


def _list_message_separators(lines: list[PositionedText], right_limit: int) -> list[str]:
    pairs = list(pairwise(lines))
    is_full = [_is_full(previous, current, right_limit) for previous, current in pairs]
    # In a form the longest line is full by chance. In running text, even a label can be the wrapped part.
    is_running_text = len(pairs) >= 3 and sum(is_full) >= 0.7 * len(pairs)
    return [
        _select_separator(
            previous, current, is_line_full and (is_running_text or not _LABEL.match(current.text))
        )
        for (previous, current), is_line_full in zip(pairs, is_full, strict=True)
    ]


def _is_full(previous: PositionedText, current: PositionedText, right_limit: int) -> bool:
    """A line is full if the next line's first word would not have fitted on it."""
    first_token = match[0] if (match := _FIRST_TOKEN.match(current.text)) else ""
    # A Latin word needs a space too, and its letters can be wider than the line's average.
    column_count = _count_columns(first_token) + (2.5 if first_token.isascii() else 1)
    return (
        previous.box.right + column_count * previous.box.width / _count_columns(previous.text) > right_limit
    )


def _select_separator(previous: PositionedText, current: PositionedText, may_be_wrapped: bool) -> str:
    if current.box.top - previous.box.bottom > 1.6 * max(previous.box.height, current.box.height):
        return "\n\n"
    ends_address = _ADDRESS_END.search(previous.text) and not _ADDRESS_CONTINUATION.match(current.text)
    if not may_be_wrapped or ends_address or _LIST_ITEM.match(current.text):
        return "\n"
    last, first = previous.text[-1], current.text[0]
    return " " if last.isascii() and first.isascii() and last != "-" else ""


def _count_columns(text: str) -> int:
    return sum(2 if unicodedata.east_asian_width(character) in "WF" else 1 for character in text)
