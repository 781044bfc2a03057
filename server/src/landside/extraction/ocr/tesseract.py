"""Runs Tesseract on lines of text. Images and text pass through pipes, never through files."""

import os
import subprocess
from dataclasses import dataclass

import cv2
import numpy as np

from landside.extraction.errors import ExtractionError
from landside.extraction.limits import TASK_SOFT_TIMEOUT_SECONDS
from landside.extraction.recognition import Pixels

_MARGIN = 14
# Tesseract refuses an image of more than 32,767 pixels a side.
_MAX_SHEET_SIDE = 32_000
_OPTIONS = ("--psm", "6", "-c", "preserve_interword_spaces=1", "-c", "tessedit_do_invert=0", "tsv", "txt")
_TSV_COLUMN_COUNT = 12
_WORD_LEVEL = "5"


@dataclass(frozen=True)
class Word:
    text: str
    confidence: float
    """From 0 to 100."""
    has_space_before: bool


def read_strips(strips: list[Pixels], model: str) -> list[list[Word]]:
    """Return the words of each strip, which is an image of one line in black on white."""
    strip_height = max(strip.shape[0] for strip in strips) + 2 * _MARGIN
    batch_size = _MAX_SHEET_SIDE // strip_height
    words: list[list[Word]] = [[] for _ in strips]
    for start in range(0, len(strips), batch_size):
        output = _run_tesseract(_stack_strips(strips[start : start + batch_size], strip_height), model)
        for center_y, word in _parse_output(output):
            words[start + center_y // strip_height].append(word)
    return words


def _stack_strips(strips: list[Pixels], strip_height: int) -> Pixels:
    width = min(max(strip.shape[1] for strip in strips), _MAX_SHEET_SIDE)
    sheet = np.full((strip_height * len(strips), width + 2 * _MARGIN), 255, np.uint8)
    for index, strip in enumerate(strips):
        top = index * strip_height + (strip_height - strip.shape[0]) // 2
        sheet[top : top + strip.shape[0], _MARGIN : _MARGIN + min(strip.shape[1], width)] = strip[:, :width]
    return sheet


def _run_tesseract(sheet: Pixels, model: str) -> str:
    try:
        process = subprocess.run(
            ["tesseract", "stdin", "stdout", "-l", model, *_OPTIONS],
            input=cv2.imencode(".pgm", sheet)[1].tobytes(),
            capture_output=True,
            check=True,
            timeout=TASK_SOFT_TIMEOUT_SECONDS,
            # Celery already runs one process per core, and OpenMP threads would compete with them.
            env={**os.environ, "OMP_THREAD_LIMIT": "1"},
        )
    except subprocess.TimeoutExpired:
        raise ExtractionError("extraction_timeout") from None
    return process.stdout.decode()


def _parse_output(output: str) -> list[tuple[int, Word]]:
    """Return each word with its vertical centre.

    The TSV output has positions and confidences but splits Chinese at every word. Only the plain text,
    which follows it, shows where the image had a space.
    """
    rows = [row.split("\t") for row in output.split("\n")]
    plain_text = "\n".join(row[0] for row in rows if len(row) < _TSV_COLUMN_COUNT)
    words = []
    offset = 0
    for level, *_, top, _, height, confidence, text in (row for row in rows if len(row) == _TSV_COLUMN_COUNT):
        if level == _WORD_LEVEL and text.strip():
            start = plain_text.index(text, offset)
            words.append((int(top) + int(height) // 2, Word(text, float(confidence), start > offset)))
            offset = start + len(text)
    return words
