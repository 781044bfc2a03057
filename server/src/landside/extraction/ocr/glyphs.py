"""Finds the connected shapes of ink that are text, as opposed to emoji, avatars and borders."""

from dataclasses import dataclass

import cv2
import numpy as np

from landside.extraction.errors import ExtractionError
from landside.extraction.limits import MAX_TEXT_LENGTH
from landside.extraction.ocr.geometry import Box
from landside.extraction.ocr.page import Page

# A Chinese character has about two glyphs.
_MAX_GLYPH_COUNT = 2 * MAX_TEXT_LENGTH
_MIN_INK = 60
_MIN_AREA = 6
_MIN_LETTER_HEIGHT = 10
_MIN_COLORED_CHROMA = 60


@dataclass(frozen=True)
class Glyph:
    box: Box
    region_id: int
    contrast: int
    is_colored: bool


def find_glyphs(page: Page) -> list[Glyph]:
    mask = (page.ink >= _MIN_INK).astype(np.uint8)
    boxes = _find_boxes(mask)
    if len(boxes) > _MAX_GLYPH_COUNT:
        raise ExtractionError("text_too_long")
    text_height = measure_text_height(boxes)
    _erase_rules(mask, page, text_height)
    if page.is_screenshot:
        _erase_pictures(mask, text_height)
    glyphs = (_describe_glyph(page, box) for box in _find_boxes(mask) if box.height <= 3 * text_height)
    # A photo wallpaper has no region of its own, so its details lie outside the nearest one.
    return [glyph for glyph in glyphs if _is_inside_region(page, glyph)]


def measure_text_height(boxes: list[Box]) -> int:
    """Return the height of a tall glyph of the body text."""
    heights = [box.height for box in boxes if box.height >= _MIN_LETTER_HEIGHT and box.width < 3 * box.height]
    return int(np.percentile(heights, 75)) if heights else _MIN_LETTER_HEIGHT


def _find_boxes(mask: cv2.typing.MatLike) -> list[Box]:
    contours, hierarchy = cv2.findContours(mask, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    outlines = (contour for index, contour in enumerate(contours) if hierarchy[0, index, 3] < 0)
    rectangles = map(cv2.boundingRect, outlines)
    return [
        Box(x, y, x + width, y + height) for x, y, width, height in rectangles if width * height >= _MIN_AREA
    ]


def _erase_rules(mask: cv2.typing.MatLike, page: Page, text_height: int) -> None:
    """Erase underlines and table borders, which would fuse with the glyphs that they touch."""
    length = 4 * text_height + 1
    for shape in ((1, length), (length, 1)):
        rules = cv2.morphologyEx(mask, cv2.MORPH_OPEN, np.ones(shape, np.uint8))
        is_rule = cv2.dilate(rules, np.ones((3, 3), np.uint8)).view(bool)
        mask[is_rule] = 0
        page.ink[is_rule] = 0


def _erase_pictures(mask: cv2.typing.MatLike, text_height: int) -> None:
    """Erase every shape with a solid area thicker than a bold stroke."""
    thickness = max(5, round(0.42 * text_height))
    cores = cv2.erode(mask, np.ones((thickness, thickness), np.uint8))
    contours, _ = cv2.findContours(cores, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    for contour in contours:
        x, y = contour[0, 0].tolist()
        if mask[y, x]:
            _, _, _, (left, top, width, height) = cv2.floodFill(mask, None, (x, y), (0,), flags=8)
            if height <= 5 * text_height:
                mask[top : top + height, left : left + width] = 0


def _describe_glyph(page: Page, box: Box) -> Glyph:
    ink = page.ink[box.slices]
    row, column = divmod(int(ink.argmax()), box.width)
    color = page.colors[box.top + row, box.left + column].tolist()
    return Glyph(
        box, page.get_region_id(box), int(ink[row, column]), max(color) - min(color) >= _MIN_COLORED_CHROMA
    )


def _is_inside_region(page: Page, glyph: Glyph) -> bool:
    region, box = page.regions[glyph.region_id], glyph.box
    return region.left <= box.center_x <= region.right and region.top <= box.center_y <= region.bottom
