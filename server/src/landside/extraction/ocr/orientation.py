"""Finds the orientation of a page. A phone that is held flat over a printout often records the wrong one."""

from collections.abc import Callable

import numpy as np

from landside.extraction.recognition import Pixels, RecognizedText

_MAX_UPRIGHT_DOUBTFUL_SHARE = 0.5
_MAX_ROTATED_DOUBTFUL_SHARE = 0.3
_MIN_ROTATED_CHARACTER_COUNT = 15
# A longer image is a scrolled screenshot, which is upright and slow to read.
_MAX_PHOTO_ASPECT_RATIO = 2.5
_QUARTER_TURN_COUNTS = (1, 3, 2)


def read_in_any_orientation(image: Pixels, read_image: Callable[[Pixels], RecognizedText]) -> RecognizedText:
    """Read `image` as it is and, if that is illegible, rotated until a result is clearly legible."""
    upright = read_image(image)
    sides = image.shape[:2]
    is_legible = len(upright.doubtful_indexes) < _MAX_UPRIGHT_DOUBTFUL_SHARE * _count_characters(upright)
    if is_legible or max(sides) > _MAX_PHOTO_ASPECT_RATIO * min(sides):
        return upright
    rotated = (read_image(np.ascontiguousarray(np.rot90(image, count))) for count in _QUARTER_TURN_COUNTS)
    return next(filter(_is_clearly_legible, rotated), upright)


def _is_clearly_legible(recognized: RecognizedText) -> bool:
    character_count = _count_characters(recognized)
    return (
        character_count >= _MIN_ROTATED_CHARACTER_COUNT
        and len(recognized.doubtful_indexes) <= _MAX_ROTATED_DOUBTFUL_SHARE * character_count
    )


def _count_characters(recognized: RecognizedText) -> int:
    return sum(map(str.isalnum, recognized.text))
