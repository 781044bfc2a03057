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
_MIN_OUTLINE_GRADIENT = 40
_MIN_REGION_AREA = 300

Labels = NDArray[np.int32]


@dataclass(frozen=True)
class Page:
    ink: Pixels
    """Each pixel's contrast with its background."""
    colors: Pixels
    region_ids: Labels
    """The uniform region nearest to each pixel, reduced by `_REDUCTION`."""
    regions: dict[int, Box]
    is_screenshot: bool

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
    return Page(
        ink,
        np.zeros((height, width, 3), np.uint8),
        region_ids,
        {0: Box(0, 0, width, height)},
        is_screenshot=False,
    )


def build_screenshot_page(image: Pixels) -> Page:
    """Take the nearest large uniform region as each pixel's background."""
    height, width, _ = image.shape
    reduced = np.ascontiguousarray(image[::_REDUCTION, ::_REDUCTION])
    labels, regions = _find_regions(reduced)
    if not regions:
        return build_plain_page(np.zeros((height, width), np.uint8))

    is_background = np.isin(labels, list(regions))
    nearest_indexes = _find_nearest_indexes(is_background)
    background = reduced[is_background][nearest_indexes]
    ink = _compute_channel_maximum(cv2.absdiff(image, _enlarge_image(background)[:height, :width]))
    # Where two backgrounds meet, a bubble's antialiased outline differs from both and would pass for ink.
    is_outline = (_measure_gradient(background) > _MIN_OUTLINE_GRADIENT).astype(np.uint8)
    ink[_enlarge_image(cv2.dilate(is_outline, np.ones((3, 3), np.uint8)))[:height, :width].view(bool)] = 0
    region_ids = _merge_nested_regions(reduced, labels, regions)[labels[is_background]][nearest_indexes]
    return Page(ink, image, region_ids, regions, is_screenshot=True)


def _find_regions(reduced: Pixels) -> tuple[Labels, dict[int, Box]]:
    is_flat = (_measure_gradient(reduced) <= _MAX_FLAT_GRADIENT).astype(np.uint8)
    _, labels, stats, _ = cv2.connectedComponentsWithStats(is_flat, connectivity=4)
    large_labels = np.flatnonzero(stats[:, cv2.CC_STAT_AREA] >= _MIN_REGION_AREA).tolist()
    return cast(Labels, labels), {
        label: Box.from_stats(stats[label] * _REDUCTION) for label in large_labels if label
    }


def _merge_nested_regions(reduced: Pixels, labels: Labels, regions: dict[int, Box]) -> Labels:
    """Map each label to its region: the space that dense lines enclose belongs to the bubble around it."""
    region_ids = np.arange(labels.max() + 1, dtype=np.int32)
    ordered_labels = sorted(regions, key=lambda label: -regions[label].width * regions[label].height)
    boxes = np.array([regions[label] for label in ordered_labels]) // _REDUCTION
    colors = np.array(
        [
            reduced[top, left + np.argmax(labels[top, left:] == label)]
            for label, (left, top, _, _) in zip(ordered_labels, boxes, strict=True)
        ],
        np.int32,
    )
    for index, (label, box) in enumerate(zip(ordered_labels, boxes, strict=True)):
        containers = np.flatnonzero(
            ((boxes[:index, :2] <= box[:2]) & (boxes[:index, 2:] >= box[2:])).all(axis=1)
        )
        if len(containers) and np.abs(colors[containers[-1]] - colors[index]).max() <= _MAX_FLAT_GRADIENT:
            region_ids[label] = region_ids[ordered_labels[containers[-1]]]
    return region_ids


def _find_nearest_indexes(is_source: NDArray[np.bool_]) -> Labels:
    """Return, for each pixel, the nearest source pixel's index among the source pixels in row-major order."""
    _, nearest = cv2.distanceTransformWithLabels(
        (~is_source).astype(np.uint8), cv2.DIST_L2, 3, labelType=cv2.DIST_LABEL_PIXEL
    )
    return cast(Labels, nearest - 1)


def _measure_gradient(image: Pixels) -> Pixels:
    return _compute_channel_maximum(cv2.morphologyEx(image, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8)))


def _enlarge_image(image: cv2.typing.MatLike) -> Pixels:
    return cast(
        Pixels, cv2.resize(image, None, fx=_REDUCTION, fy=_REDUCTION, interpolation=cv2.INTER_NEAREST)
    )


def _compute_channel_maximum(image: cv2.typing.MatLike) -> Pixels:
    red, green, blue = cv2.split(image)
    return cast(Pixels, cv2.max(cv2.max(red, green), blue))
