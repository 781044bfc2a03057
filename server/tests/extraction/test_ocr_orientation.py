from unittest.mock import Mock

import numpy as np

from landside.extraction.ocr import orientation
from landside.extraction.ocr.orientation import read_in_any_orientation
from landside.extraction.recognition import RecognizedText

PHOTO = np.zeros((40, 30, 3), np.uint8)
ILLEGIBLE = RecognizedText("xqz", frozenset({0, 1, 2}))


def count_readings(recognized, image=PHOTO):
    read_image = Mock(return_value=recognized)
    read_in_any_orientation(image, read_image)
    return read_image.call_count


def test_an_illegible_photo_is_read_in_each_orientation():
    assert count_readings(ILLEGIBLE) == 4


def test_a_legible_photo_is_read_once():
    assert count_readings(RecognizedText("BR198")) == 1


def test_a_photo_without_text_is_read_once():
    assert count_readings(RecognizedText("")) == 1


def test_a_scrolled_screenshot_is_read_once():
    assert count_readings(ILLEGIBLE, np.zeros((400, 30, 3), np.uint8)) == 1


def test_no_rotation_starts_after_the_timeout(monkeypatch):
    monkeypatch.setattr(orientation, "_RETRY_TIMEOUT_SECONDS", 0)

    assert count_readings(ILLEGIBLE) == 1
