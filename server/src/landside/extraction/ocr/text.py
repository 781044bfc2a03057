"""Joins recognised words into the message's text."""

from collections.abc import Iterator

from landside.extraction.ocr.corrections import correct_word, is_interface_text
from landside.extraction.ocr.lines import Line
from landside.extraction.ocr.tesseract import Word
from landside.extraction.ocr.wrapping import PlacedText, get_separator
from landside.extraction.recognition import RecognizedText

_MIN_CERTAIN_CONFIDENCE = 70
_MIN_LEGIBLE_CONFIDENCE = 35


def assemble_text(lines: list[Line], line_words: list[list[Word]], page_width: int) -> RecognizedText:
    rows = list(_select_rows(lines, line_words, page_width))
    wrap_width = max((placed.box.width for placed, _ in rows), default=0)
    text = ""
    doubtful_ranges = []
    for index, (placed, ranges) in enumerate(rows):
        if index:
            text += get_separator(rows[index - 1][0], placed, wrap_width, page_width)
        doubtful_ranges += [range(len(text) + each.start, len(text) + each.stop) for each in ranges]
        text += placed.text
    return RecognizedText(text, tuple(doubtful_ranges))


def _select_rows(
    lines: list[Line], line_words: list[list[Word]], page_width: int
) -> Iterator[tuple[PlacedText, list[range]]]:
    for line, words in zip(lines, line_words, strict=True):
        text, doubtful_ranges = _join_words(words)
        is_legible = any(word.confidence >= _MIN_LEGIBLE_CONFIDENCE for word in words)
        if is_legible and not is_interface_text(text, line.box.top / page_width):
            yield PlacedText(text, line.box, line.region_id), doubtful_ranges


def _join_words(words: list[Word]) -> tuple[str, list[range]]:
    text = ""
    doubtful_ranges = []
    for word in words:
        text += " " if text and word.has_space_before else ""
        corrected = correct_word(word.text)
        if word.confidence < _MIN_CERTAIN_CONFIDENCE:
            doubtful_ranges.append(range(len(text), len(text) + len(corrected)))
        text += corrected
    return text, doubtful_ranges
