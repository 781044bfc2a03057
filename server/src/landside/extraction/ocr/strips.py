"""Redraws a line alone, in black on white, which is what Tesseract reads best."""

from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray

from landside.extraction.ocr.geometry import Box
from landside.extraction.ocr.lines import Line
from landside.extraction.ocr.page import Page
from landside.extraction.recognition import Pixels

_ANTIALIASING_WIDTH = 2


def draw_strip(page: Page, line: Line, text_height: int) -> Pixels:
    area = _expand_box(line.box, page)
    strip = np.zeros((area.height, area.width), np.uint8)
    for glyph in line.glyphs:
        box = _expand_box(glyph.box, page)
        if _is_arrow(page.ink[glyph.box.slices] > glyph.contrast / 2, text_height):
            _draw_chevron(strip, box.shift_by(-area.left, -area.top), text_height, glyph.contrast)
        else:
            strip[box.shift_by(-area.left, -area.top).slices] = page.ink[box.slices]
    first_box = min(glyph.box for glyph in line.glyphs)
    if _is_circled_number(page.ink[first_box.slices] > line.contrast / 3, text_height):
        strip[_expand_box(first_box, page).shift_by(-area.left, -area.top).slices] = 0
    return cast(Pixels, cv2.bitwise_not(cv2.convertScaleAbs(strip, alpha=255 / line.contrast)))


def scale_strip(strip: Pixels, scale: float) -> Pixels:
    size = (max(1, round(strip.shape[1] * scale)), max(1, round(strip.shape[0] * scale)))
    return cast(
        Pixels, cv2.resize(strip, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)
    )


def _expand_box(box: Box, page: Page) -> Box:
    return Box(
        max(box.left - _ANTIALIASING_WIDTH, 0),
        max(box.top - _ANTIALIASING_WIDTH, 0),
        min(box.right + _ANTIALIASING_WIDTH, page.width),
        min(box.bottom + _ANTIALIASING_WIDTH, page.height),
    )


def _is_arrow(mask: NDArray[np.bool_], text_height: int) -> bool:
    """A thin, centred shaft on the left and a head on the right. Tesseract reads → as 一 or 2."""
    height, width = mask.shape
    if width < max(0.55 * text_height, 1.2 * height) or height < 0.2 * text_height:
        return False
    shaft_rows = np.flatnonzero(mask[:, : width // 2].any(axis=1))
    tip_rows = np.flatnonzero(mask[:, -max(2, width // 16) :].any(axis=1))
    return all(
        len(rows) and height / 5 <= rows[0] and rows[-1] < height * 4 / 5 for rows in (shaft_rows, tip_rows)
    )


def _draw_chevron(strip: Pixels, box: Box, text_height: int, contrast: int) -> None:
    radius = text_height / 4
    offsets = np.array([[-radius, -radius], [radius, 0], [-radius, radius]])
    points = (offsets + np.array([box.center_x, box.center_y])).astype(np.int32)
    cv2.polylines(strip, [points], False, (contrast,), max(1, text_height // 14), cv2.LINE_AA)


def _is_circled_number(mask: NDArray[np.bool_], text_height: int) -> bool:
    """A ring with something in it. Tesseract reads ① as digits, which join the time after it."""
    height, width = mask.shape
    if height < 0.8 * text_height or abs(width - height) > 0.08 * height:
        return False
    rows, columns = np.indices(mask.shape)
    radii = np.hypot((rows + 0.5) / height - 0.5, (columns + 0.5) / width - 0.5)
    is_ring = mask[(radii > 0.46) & (radii < 0.49)].mean() > 0.7 and not mask[radii > 0.55].any()
    return bool(is_ring and mask[radii < 0.25].any())
