"""Runs Tesseract on lines of text. Images and text pass through pipes, never through files."""

import os
import subprocess
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache, partial
from io import BytesIO

from PIL import Image, ImageOps

from landside.extraction.errors import ExtractionError
from landside.extraction.limits import TASK_SOFT_TIMEOUT_SECONDS
from landside.extraction.ocr.characters import Character
from landside.extraction.recognition import Pixels

# The process must end before the task does, or it would outlive a killed worker.
_TIMEOUT_SECONDS = TASK_SOFT_TIMEOUT_SECONDS - 6
_MARGIN = 6
# Tesseract refuses an image of more than 32,767 pixels a side.
_MAX_STRIP_WIDTH = 32_000
# Each line is its own page in raw line mode, because Tesseract's layout analysis drops short lines.
_OPTIONS = ("--psm", "13", "-c", "preserve_interword_spaces=1", "-c", "tessedit_do_invert=0", "tsv", "txt")
_TSV_COLUMN_COUNT = 12
_WORD_LEVEL = "5"

StripReader = Callable[[list[Pixels]], list[list[Character]]]
"""Returns the text of each strip, which is an image of one line in black on white."""


@contextmanager
def start_tesseract(model: str) -> Iterator[StripReader]:
    """Yield a reader for one call. Tesseract takes 0.3 s to load `model`, while the caller draws strips."""
    with subprocess.Popen(
        ["tesseract", "stdin", "stdout", "-l", _find_model(model), *_OPTIONS],
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        stderr=subprocess.DEVNULL,
        # Celery already runs one process per core, and OpenMP threads would compete with them.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    ) as process:
        try:
            yield partial(_read_strips, process)
        finally:
            process.kill()


def _read_strips(process: subprocess.Popen[bytes], strips: list[Pixels]) -> list[list[Character]]:
    try:
        output, _ = process.communicate(_encode_pages(strips), _TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        raise ExtractionError("extraction_timeout") from None
    if process.returncode:
        raise subprocess.CalledProcessError(process.returncode, process.args)
    return _parse_output(output.decode(), len(strips))


@cache
def _find_model(name: str) -> str:
    """Debian installs a script model as `HanT`, and other distributions as `script/HanT`."""
    listing = subprocess.run(["tesseract", "--list-langs"], capture_output=True, check=True, text=True)
    return name if name in listing.stdout.split() else f"script/{name}"


def _encode_pages(strips: list[Pixels]) -> bytes:
    first, *rest = (
        ImageOps.expand(Image.fromarray(strip[:, :_MAX_STRIP_WIDTH]), _MARGIN, 255) for strip in strips
    )
    buffer = BytesIO()
    first.save(buffer, "TIFF", save_all=True, append_images=rest, dpi=(300, 300))
    return buffer.getvalue()


def _parse_output(output: str, page_count: int) -> list[list[Character]]:
    """TSV rows have confidences but split Chinese at every word; only the plain text shows real spaces."""
    rows = [row.split("\t") for row in output.replace("\f", "\n").split("\n")]
    plain_text = "\n".join(row[0] for row in rows if len(row) < _TSV_COLUMN_COUNT)
    lines: list[list[Character]] = [[] for _ in range(page_count)]
    offset = 0
    for level, page_number, *_, confidence, text in (row for row in rows if len(row) == _TSV_COLUMN_COUNT):
        if level == _WORD_LEVEL and (word := text.strip()):
            line = lines[int(page_number) - 1]
            start = plain_text.index(word, offset)
            spaced_word = f" {word}" if line and start > offset else word
            line += [Character(value, float(confidence)) for value in spaced_word]
            offset = start + len(word)
    return lines
