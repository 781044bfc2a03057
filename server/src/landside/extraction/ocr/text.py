"""Joins recognised lines into the message's text."""

import re

from landside.extraction.ocr.characters import Character, join_characters
from landside.extraction.ocr.geometry import Box
from landside.extraction.ocr.lines import Line
from landside.extraction.ocr.wrapping import PositionedText, list_separators
from landside.extraction.recognition import RecognizedText

_MIN_CERTAIN_CONFIDENCE = 60
_MIN_LEGIBLE_CONFIDENCE = 35
_STATUS_BAR_HEIGHT = 0.08
_STATUS_BAR = re.compile(r".{0,8}?\b\d{1,2}:\d\d\b.{0,16}")
_READ_MARK = re.compile(
    r"(已[讀读] ?\d*|已[傳传]送|已送[達达]|read|delivered|seen) ?([上下]午 ?)?(\d{1,2}:\d\d ?([ap]m)?)?",
    re.IGNORECASE,
)


def assemble_text(
    lines: list[Line], readings: list[list[Character]], bubbles: dict[int, Box], page_width: int
) -> RecognizedText:
    rows = [row for row in zip(lines, readings, strict=True) if _is_message_text(*row, page_width)]
    positioned_texts = [
        PositionedText(join_characters(reading), line.box, line.region_id) for line, reading in rows
    ]
    separators = ["", *list_separators(positioned_texts, bubbles, page_width)]

    characters: list[Character] = []
    for separator, (_, reading) in zip(separators, rows, strict=False):
        characters += [*(Character(value, 100) for value in separator), *reading]
    doubtful_indexes = frozenset(
        index
        for index, (value, confidence) in enumerate(characters)
        if confidence < _MIN_CERTAIN_CONFIDENCE and value.isalnum()
    )
    return RecognizedText(join_characters(characters), doubtful_indexes)


def _is_message_text(line: Line, reading: list[Character], page_width: int) -> bool:
    """Catch what the chat layout did not: noise, and a status bar or read mark outside a chat."""
    text = join_characters(reading)
    is_legible = any(
        confidence >= _MIN_LEGIBLE_CONFIDENCE and value.isalnum() for value, confidence in reading
    )
    spans_top_edge = line.box.top < _STATUS_BAR_HEIGHT * page_width and line.box.width > 0.75 * page_width
    is_status_bar = spans_top_edge and line.widest_gap > page_width / 4 and _STATUS_BAR.fullmatch(text)
    return is_legible and not is_status_bar and not _READ_MARK.fullmatch(text)
