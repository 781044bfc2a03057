"""Ports for turning an image or a recording into text."""

from dataclasses import dataclass
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

Pixels = NDArray[np.uint8]
"""An image: height x width, or height x width x RGB."""

Samples = NDArray[np.int16]
"""Mono audio at `SAMPLE_RATE`."""

SAMPLE_RATE = 16_000


@dataclass(frozen=True)
class RecognizedText:
    text: str
    doubtful_indexes: frozenset[int] = frozenset()
    """Indexes of the characters of `text` that may have been misread."""


class TextRecognizer(Protocol):
    def recognize_text(self, image: Pixels, locale: str) -> RecognizedText: ...


class Transcriber(Protocol):
    def transcribe_speech(self, samples: Samples, locale: str) -> str: ...
