"""The built-in `TextRecognizer`."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import repeat

from landside.extraction.ocr.characters import Character
from landside.extraction.ocr.chat import drop_bubble_times, find_bubble_ids, select_message_lines
from landside.extraction.ocr.glyphs import Glyph, find_glyphs, measure_text_height
from landside.extraction.ocr.lines import find_lines
from landside.extraction.ocr.orientation import read_in_any_orientation
from landside.extraction.ocr.page import Page, build_screenshot_page
from landside.extraction.ocr.photo import build_photo_page, has_flat_color, is_skewed
from landside.extraction.ocr.strips import draw_strip, scale_strip
from landside.extraction.ocr.tesseract import StripReader, start_tesseract
from landside.extraction.ocr.text import assemble_text
from landside.extraction.ocr.voting import merge_readings
from landside.extraction.recognition import Pixels, RecognizedText

_READING_TEXT_HEIGHTS = (27, 38)
_MAX_LINE_COUNT_FOR_TWO_READINGS = 150


class TesseractRecognizer:
    def recognize_text(self, image: Pixels, locale: str) -> RecognizedText:
        return read_in_any_orientation(image, partial(_read_upright_image, model=_select_model(locale)))


def _read_upright_image(image: Pixels, model: str) -> RecognizedText:
    with start_tesseract(model) as first_reader, start_tesseract(model) as second_reader:
        page, glyphs = _separate_text(image)
        text_height = measure_text_height([glyph.box for glyph in glyphs])
        bubble_ids = find_bubble_ids(page, glyphs)
        glyphs = drop_bubble_times(page, glyphs, bubble_ids, text_height)
        lines = select_message_lines(page, find_lines(glyphs, text_height), bubble_ids)
        if not lines:
            return RecognizedText("")
        strips = [draw_strip(page, line, text_height) for line in lines]
        readings = _read_lines(strips, text_height, (first_reader, second_reader))
    bubbles = {region_id: page.regions[region_id] for region_id in bubble_ids}
    return assemble_text(lines, readings, bubbles, page.width)


def _separate_text(image: Pixels) -> tuple[Page, list[Glyph]]:
    if has_flat_color(image):
        page = build_screenshot_page(image)
        glyphs = find_glyphs(page)
        # A scan or an overexposed photo has flat colour too.
        if glyphs and not is_skewed(page, glyphs):
            return page, glyphs
    page = build_photo_page(image)
    return page, find_glyphs(page)


def _read_lines(
    strips: list[Pixels], text_height: int, readers: tuple[StripReader, StripReader]
) -> list[list[Character]]:
    """Read every line at two scales, or, when that would take too long, each half of them once."""

    def read_at_height(
        read_strips: StripReader, selected_strips: list[Pixels], height: int
    ) -> list[list[Character]]:
        return read_strips([scale_strip(strip, height / text_height) for strip in selected_strips])

    with ThreadPoolExecutor() as executor:
        if len(strips) <= _MAX_LINE_COUNT_FOR_TWO_READINGS:
            first, second = executor.map(read_at_height, readers, repeat(strips), _READING_TEXT_HEIGHTS)
        else:
            halves = strips[: len(strips) // 2], strips[len(strips) // 2 :]
            top, bottom = executor.map(read_at_height, readers, halves, repeat(_READING_TEXT_HEIGHTS[0]))
            first = second = top + bottom
    return list(map(merge_readings, first, second))


def _select_model(locale: str) -> str:
    """Both models read Latin text. HanT reads a Simplified character as its Traditional form at best."""
    language, *subtags = locale.lower().split("-")
    is_simplified = (
        language == "zh" and "hant" not in subtags and not {"hans", "cn", "sg"}.isdisjoint(subtags)
    )
    return "HanS" if is_simplified else "HanT"
