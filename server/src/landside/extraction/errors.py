"""Every way in which an extraction is refused, with its HTTP status and message."""

from typing import Literal

from landside.extraction import limits
from landside.extraction.parser.splitting import MAX_ORDER_COUNT

ErrorCode = Literal[
    "input_required",
    "text_too_long",
    "too_many_orders",
    "image_too_large",
    "image_too_many_pixels",
    "image_format_unsupported",
    "image_corrupt",
    "image_without_text",
    "audio_too_large",
    "audio_too_long",
    "audio_format_unsupported",
    "audio_corrupt",
    "audio_empty",
    "audio_language_unsupported",
    "transcription_unavailable",
    "extraction_unavailable",
    "extraction_timeout",
    "extraction_failed",
]

ERROR_RESPONSES: dict[ErrorCode, tuple[int, str]] = {
    "input_required": (422, "Send exactly one of text, image and audio."),
    "text_too_long": (413, f"text exceeds {limits.MAX_TEXT_LENGTH} characters."),
    "too_many_orders": (413, f"The input holds more than {MAX_ORDER_COUNT} orders."),
    "image_too_large": (413, f"image exceeds {limits.MAX_IMAGE_BYTES} bytes."),
    "image_too_many_pixels": (413, f"image exceeds {limits.MAX_IMAGE_PIXELS} pixels."),
    "image_format_unsupported": (415, "image must be JPEG, PNG, WebP or HEIC."),
    "image_corrupt": (422, "image is truncated or corrupt."),
    "image_without_text": (422, "image holds no legible text."),
    "audio_too_large": (413, f"audio exceeds {limits.MAX_AUDIO_BYTES} bytes."),
    "audio_too_long": (413, f"audio exceeds {limits.MAX_AUDIO_SECONDS} seconds."),
    "audio_format_unsupported": (415, "audio must be M4A, AAC, MP3, WAV, Ogg or AMR."),
    "audio_corrupt": (422, "audio is truncated or corrupt."),
    "audio_empty": (422, "audio is empty, silent or holds no speech."),
    "audio_language_unsupported": (422, "audio is not intelligible English, the only built-in language."),
    "transcription_unavailable": (503, "The transcription server failed or is unreachable."),
    "extraction_unavailable": (503, "The extraction queue is unreachable."),
    "extraction_timeout": (504, "Extraction exceeded its time limit."),
    "extraction_failed": (500, "Extraction failed unexpectedly."),
}


class ExtractionError(Exception):
    """A refusal. It carries only a code, so logging it cannot leak the input."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.code = code
