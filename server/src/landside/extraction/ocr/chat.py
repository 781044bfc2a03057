"""Drops the parts of a chat app that surround the messages, by position, size and contrast."""

from itertools import groupby

import numpy as np

from landside.extraction.ocr.geometry import Box
from landside.extraction.ocr.glyphs import Glyph
from landside.extraction.ocr.lines import Line, group_by_region
from landside.extraction.ocr.page import Page

# Lengths are shares of the image width, which a long screenshot has in common with a normal one.
_MAX_BUBBLE_WIDTH = 0.9
_MAX_BUBBLE_MARGIN = 0.2
_MIN_BUBBLE_ASYMMETRY = 0.015
_MIN_BUBBLE_PADDING = 0.004
_HEADER_HEIGHT = 0.27
_MIN_BUBBLE_GLYPH_SHARE = 0.4
_MAX_MUTED_CONTRAST = 0.78
_MIN_UNBUBBLED_GLYPH_COUNT = 30


def find_bubble_ids(page: Page, glyphs: list[Glyph]) -> set[int]:
    """Return the regions that are message bubbles, or none when the image is not a chat."""
    groups = group_by_region(glyphs)
    bubble_ids = {region_id for region_id in groups if _is_bubble(page.regions[region_id], page.width)}
    bubble_glyph_count = sum(len(groups[region_id]) for region_id in bubble_ids)
    return bubble_ids if bubble_glyph_count >= _MIN_BUBBLE_GLYPH_SHARE * len(glyphs) else set()


def _is_bubble(region: Box, page_width: int) -> bool:
    left_margin, right_margin = region.left / page_width, 1 - region.right / page_width
    return (
        region.width <= _MAX_BUBBLE_WIDTH * page_width
        and min(left_margin, right_margin) <= _MAX_BUBBLE_MARGIN
        and abs(left_margin - right_margin) >= _MIN_BUBBLE_ASYMMETRY
    )


def drop_bubble_times(page: Page, glyphs: list[Glyph], bubble_ids: set[int], text_height: int) -> list[Glyph]:
    """Drop the muted time and ticks in a bubble's bottom right corner, which can share the last line."""
    kept_glyphs = []
    body_contrast = float(np.median([glyph.contrast for glyph in glyphs])) if glyphs else 0
    for region_id, group in group_by_region(glyphs).items():
        time_glyphs = set()
        if region_id in bubble_ids:
            # A bubble that is scrolled under the header may show nothing but its time.
            contrast = max(0.85 * body_contrast, *(glyph.contrast for glyph in group))
            time_glyphs = _find_time_glyphs(page.regions[region_id], group, contrast, text_height)
        kept_glyphs += [glyph for glyph in group if glyph not in time_glyphs]
    return kept_glyphs


def _find_time_glyphs(bubble: Box, glyphs: list[Glyph], body_contrast: float, text_height: int) -> set[Glyph]:
    muted_contrast = _MAX_MUTED_CONTRAST * body_contrast
    corner = Box(
        bubble.right - 8 * text_height, int(bubble.bottom - 1.9 * text_height), bubble.right, bubble.bottom
    )
    in_corner = [glyph for glyph in glyphs if corner.contains_box(glyph.box)]
    body = [glyph.box for glyph in in_corner if glyph.contrast > muted_contrast and not glyph.is_colored]
    time_left = max((box.right for box in body if box.height > text_height / 2), default=0)
    return {glyph for glyph in in_corner if glyph.box.left >= time_left and glyph.contrast <= muted_contrast}


def select_message_lines(page: Page, lines: list[Line], bubble_ids: set[int]) -> list[Line]:
    """Drop the status bar, header, sender names, times, read marks, date separators and input bar."""
    bubble_lines = [line for line in lines if line.region_id in bubble_ids]
    if not bubble_lines:
        return lines
    body_contrast = float(np.median([glyph.contrast for line in bubble_lines for glyph in line.glyphs]))
    body_height = float(np.median([line.box.height for line in bubble_lines]))

    def is_message(line: Line) -> bool:
        is_muted = line.contrast <= _MAX_MUTED_CONTRAST * body_contrast
        if line.region_id in bubble_ids:
            is_centered = abs(line.box.center_x / page.width - 0.5) < _MIN_BUBBLE_ASYMMETRY
            is_caption = is_muted and not line.is_colored and (is_centered or line.box.height < body_height)
            return not (is_caption or _is_cut_off(page, line) or _is_input_bar(page, line))
        is_header = line.box.top < min(_HEADER_HEIGHT * page.width, bubble_lines[0].box.top)
        is_small = len(line.glyphs) < _MIN_UNBUBBLED_GLYPH_COUNT or line.box.height < 0.9 * body_height
        return not (is_header or is_muted or is_small)

    messages = groupby(filter(is_message, lines), key=lambda line: line.region_id)
    return [line for _, message in messages for line in _drop_sender_name(list(message))]


def _is_cut_off(page: Page, line: Line) -> bool:
    """Half a line, at the edge of a bubble that is scrolled under the header or the input bar, is noise."""
    bubble = page.regions[line.region_id]
    padding, bar_height = _MIN_BUBBLE_PADDING * page.width, 1.2 * _HEADER_HEIGHT * page.width
    is_cut_at_top = bubble.top < bar_height and line.box.top - bubble.top < padding
    is_cut_at_bottom = page.height - bubble.bottom < bar_height and bubble.bottom - line.box.bottom < padding
    return is_cut_at_top or is_cut_at_bottom


def _is_input_bar(page: Page, line: Line) -> bool:
    """A bubble fits its text, while the input bar is much wider than its placeholder."""
    region = page.regions[line.region_id]
    is_at_bottom = region.top > page.height - _HEADER_HEIGHT * page.width
    return is_at_bottom and region.height < 5 * line.box.height and line.box.width < region.width / 2


def _drop_sender_name(message: list[Line]) -> list[Line]:
    """WhatsApp groups print the sender in colour above the message."""
    first, *rest = message
    has_sender = rest and first.is_colored and not all(line.is_colored for line in rest)
    return rest if has_sender else message
