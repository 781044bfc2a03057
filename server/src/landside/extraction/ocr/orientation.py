"""Finds the orientation of a page. A phone that is held flat over a printout often records the wrong one."""

import time
from collections.abc import Callable
from itertools import takewhile

import numpy as np

from landside.extraction.limits import TASK_SOFT_TIMEOUT_SECONDS
from landside.extraction.recognition import Pixels, RecognizedText

_MAX_UPRIGHT_DOUBTFUL_SHARE = 0.5
_MAX_ROTATED_DOUBTFUL_SHARE = 0.3
_MIN_ROTATED_CHARACTER_COUNT = 15
# A longer image is a scrolled screenshot, which is upright and slow to read.
_MAX_PHOTO_ASPECT_RATIO = 2.5
_QUARTER_TURN_COUNTS = (1, 3, 2)
# A reading that starts before this ends within the task's timeout, if it is no slower than the first.
_RETRY_TIMEOUT_SECONDS = TASK_SOFT_TIMEOUT_SECONDS / 2


def read_in_any_orientation(image: Pixels, read_image: Callable[[Pixels], RecognizedText]) -> RecognizedText:
    """Read `image` as it is and, if that is illegible, rotated until a result is clearly legible."""
    deadline = time.monotonic() + _RETRY_TIMEOUT_SECONDS
    upright = read_image(image)
    sides = image.shape[:2]
    is_illegible = len(upright.doubtful_indexes) > _MAX_UPRIGHT_DOUBTFUL_SHARE * _count_characters(upright)
    if not is_illegible or max(sides) > _MAX_PHOTO_ASPECT_RATIO * min(sides):
        return upright
    turn_counts = takewhile(lambda _: time.monotonic() < deadline, _QUARTER_TURN_COUNTS)
    rotated = (read_image(np.ascontiguousarray(np.rot90(image, count))) for count in turn_counts)
    return next(filter(_is_clearly_legible, rotated), upright)


def _is_clearly_legible(recognized: RecognizedText) -> bool:
    character_count = _count_characters(recognized)
    return (
        character_count >= _MIN_ROTATED_CHARACTER_COUNT
        and len(recognized.doubtful_indexes) <= _MAX_ROTATED_DOUBTFUL_SHARE * character_count
    )


def _count_characters(recognized: RecognizedText) -> int:
    return sum(map(str.isalnum, recognized.text))
