"""Separates the ink of a screenshot from its backgrounds."""

from dataclasses import dataclass
from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray

from landside.extraction.ocr.geometry import Box
from landside.extraction.recognition import Pixels

# Backgrounds are found on a reduced copy, which is 9 times cheaper and keeps every bubble.
_REDUCTION = 3
_MAX_FLAT_GRADIENT = 5
_MIN_REGION_AREA = 500


@dataclass(frozen=True)
class Page:
    ink: Pixels
    """Each pixel's contrast with its background."""
    colors: Pixels
    region_ids: NDArray[np.int32]
    """The uniform region nearest to each pixel, reduced by `_REDUCTION`."""
    regions: dict[int, Box]

    @property
    def width(self) -> int:
        return int(self.ink.shape[1])

    @property
    def height(self) -> int:
        return int(self.ink.shape[0])

    def get_region_id(self, box: Box) -> int:
        return int(self.region_ids[int(box.center_y) // _REDUCTION, int(box.center_x) // _REDUCTION])


def build_plain_page(ink: Pixels) -> Page:
    """Return a page whose only region is the whole image."""
    height, width = ink.shape
    region_ids = np.zeros((height // _REDUCTION + 1, width // _REDUCTION + 1), np.int32)
    return Page(ink, np.zeros((height, width, 3), np.uint8), region_ids, {0: Box(0, 0, width, height)})


def build_screenshot_page(image: Pixels) -> Page:
    """Take the nearest large uniform region as each pixel's background."""
    reduced = np.ascontiguousarray(image[::_REDUCTION, ::_REDUCTION])
    gradient = _get_channel_maximum(cv2.morphologyEx(reduced, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8)))
    is_flat = (gradient <= _MAX_FLAT_GRADIENT).astype(np.uint8)
    _, components, stats, _ = cv2.connectedComponentsWithStats(is_flat, connectivity=4)
    is_large = stats[:, cv2.CC_STAT_AREA] >= _MIN_REGION_AREA
    is_large[0] = False
    labels = components.astype(np.int32, copy=False)
    is_background = is_large[labels]
    if not is_background.any():
        return build_plain_page(np.zeros(image.shape[:2], np.uint8))

    _, nearest = cv2.distanceTransformWithLabels(
        (~is_background).astype(np.uint8), cv2.DIST_L2, 3, labelType=cv2.DIST_LABEL_PIXEL
    )
    # OpenCV numbers the background pixels from 1 in row-major order, as boolean indexing lists them.
    nearest_index = nearest.astype(np.int32, copy=False) - 1
    background = cv2.resize(
        reduced[is_background][nearest_index],
        None,
        fx=_REDUCTION,
        fy=_REDUCTION,
        interpolation=cv2.INTER_NEAREST,
    )
    ink = _get_channel_maximum(cv2.absdiff(image, background[: image.shape[0], : image.shape[1]]))
    regions = {int(label): Box.from_stats(stats[label] * _REDUCTION) for label in np.flatnonzero(is_large)}
    return Page(ink, image, labels[is_background][nearest_index], regions)


def _get_channel_maximum(image: cv2.typing.MatLike) -> Pixels:
    red, green, blue = cv2.split(image)
    return cast(Pixels, cv2.max(cv2.max(red, green), blue))
