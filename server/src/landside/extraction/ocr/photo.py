"""Separates the ink of a photographed page from its paper, shadows and skew."""

from typing import cast

import cv2
import numpy as np

from landside.extraction.ocr.glyphs import Glyph
from landside.extraction.ocr.page import Page, build_plain_page
from landside.extraction.recognition import Pixels

_MIN_FLAT_COLOR_SHARE = 0.03
_MIN_SHARPNESS_GAIN = 1.1
_PAPER_KERNEL_SIZE = 41
_MAX_SKEW_DEGREES = 20
_COARSE_STEP_DEGREES = 1
_FINE_STEP_DEGREES = 0.2
_MAX_SKEW_SAMPLE_COUNT = 20_000


def has_flat_color(image: Pixels) -> bool:
    """A screenshot has areas of one exact colour, even over a wallpaper. A camera's noise leaves none."""
    sample = image[::7, ::7].reshape(-1, 3).astype(np.int32)
    _, counts = np.unique(sample @ np.array([1 << 16, 1 << 8, 1]), return_counts=True)
    return bool(counts.max() >= _MIN_FLAT_COLOR_SHARE * len(sample))


def is_skewed(page: Page, glyphs: list[Glyph]) -> bool:
    text_ink = np.zeros_like(page.ink)
    for glyph in glyphs:
        text_ink[glyph.box.slices] = page.ink[glyph.box.slices]
    return _measure_skew(text_ink) != 0


def build_photo_page(image: Pixels) -> Page:
    gray = cv2.GaussianBlur(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), (0, 0), 0.7)
    paper = cv2.morphologyEx(gray, cv2.MORPH_CLOSE, np.ones((_PAPER_KERNEL_SIZE,) * 2, np.uint8))
    # Dividing by the paper's brightness cancels shadows; the floor keeps a dark desk's noise small.
    ink = cast(Pixels, cv2.divide(cv2.subtract(paper, gray), np.maximum(paper, 90), scale=255))
    ink = cast(Pixels, cv2.subtract(ink, np.full_like(ink, np.median(ink[::5, ::5]))))
    return build_plain_page(_rotate_image(ink, _measure_skew(ink)))


def _measure_skew(ink: Pixels) -> float:
    """Return the angle at which the ink falls into the sharpest rows, or 0 if none is clearly better."""
    rows, columns = np.nonzero(ink > ink.max() / 2)
    if not len(rows):
        return 0
    stride = len(rows) // _MAX_SKEW_SAMPLE_COUNT + 1
    rows, columns = rows[::stride], columns[::stride]

    def measure_sharpness(degrees: float) -> int:
        projection = rows * np.cos(np.radians(degrees)) - columns * np.sin(np.radians(degrees))
        return int(np.square(np.bincount(((projection - projection.min()) / 3).astype(int))).sum())

    def find_sharpest_angle(center: float, radius: float, step_degrees: float) -> float:
        angles: list[float] = np.arange(center - radius, center + radius, step_degrees).tolist()
        return max(angles, key=measure_sharpness)

    coarse_angle = find_sharpest_angle(0, _MAX_SKEW_DEGREES, _COARSE_STEP_DEGREES)
    best_angle = find_sharpest_angle(coarse_angle, _COARSE_STEP_DEGREES, _FINE_STEP_DEGREES)
    return best_angle if measure_sharpness(best_angle) >= _MIN_SHARPNESS_GAIN * measure_sharpness(0) else 0


def _rotate_image(ink: Pixels, degrees: float) -> Pixels:
    padding = int(max(ink.shape) * abs(np.sin(np.radians(degrees))) / 2)
    padded = np.pad(ink, padding)
    height, width = padded.shape
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), degrees, 1)
    return cast(Pixels, cv2.warpAffine(padded, matrix, (width, height), flags=cv2.INTER_CUBIC))
