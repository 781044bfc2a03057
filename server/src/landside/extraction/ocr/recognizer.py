"""The built-in `TextRecognizer`."""

from typing import cast

import cv2
import numpy as np

from landside.extraction.ocr.chat import drop_bubble_times, find_bubble_ids, select_message_lines
from landside.extraction.ocr.geometry import Box
from landside.extraction.ocr.glyphs import find_glyphs, measure_text_height
from landside.extraction.ocr.lines import Line, find_lines
from landside.extraction.ocr.page import Page, build_screenshot_page
from landside.extraction.ocr.photo import build_photo_page, is_photo
from landside.extraction.ocr.tesseract import read_strips
from landside.extraction.ocr.text import assemble_text
from landside.extraction.recognition import Pixels, RecognizedText

_STRIP_TEXT_HEIGHT = 36
_ANTIALIASING_WIDTH = 2


class TesseractRecognizer:
    def recognize_text(self, image: Pixels, locale: str) -> RecognizedText:
        page = build_photo_page(image) if is_photo(image) else build_screenshot_page(image)
        glyphs = find_glyphs(page)
        text_height = measure_text_height([glyph.box for glyph in glyphs])
        bubble_ids = find_bubble_ids(page, glyphs)
        glyphs = drop_bubble_times(page, glyphs, bubble_ids, text_height)
        lines = select_message_lines(page, find_lines(glyphs, text_height), bubble_ids)
        if not lines:
            return RecognizedText("")
        strips = [_draw_strip(page, line, _STRIP_TEXT_HEIGHT / text_height) for line in lines]
        return assemble_text(lines, read_strips(strips, "HanT"), page.width)


def _draw_strip(page: Page, line: Line, scale: float) -> Pixels:
    """Draw only the glyphs of `line`, in black on white."""
    area = _expand_box(line.box, page)
    strip = np.zeros((area.height, area.width), np.uint8)
    for glyph in line.glyphs:
        box = _expand_box(glyph.box, page)
        top, left = box.top - area.top, box.left - area.left
        strip[top : top + box.height, left : left + box.width] = page.ink[box.slices]
    normalized = cv2.bitwise_not(cv2.convertScaleAbs(strip, alpha=255 / line.contrast))
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return cast(Pixels, cv2.resize(normalized, None, fx=scale, fy=scale, interpolation=interpolation))


def _expand_box(box: Box, page: Page) -> Box:
    return Box(
        max(box.left - _ANTIALIASING_WIDTH, 0),
        max(box.top - _ANTIALIASING_WIDTH, 0),
        min(box.right + _ANTIALIASING_WIDTH, page.width),
        min(box.bottom + _ANTIALIASING_WIDTH, page.height),
    )
