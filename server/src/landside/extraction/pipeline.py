"""Turns one input into orders: recognise its text, parse it, and flag what may be wrong."""

import time
from dataclasses import dataclass

from landside.extraction.confidence import flag_misheard_fields, flag_misread_fields
from landside.extraction.errors import ExtractionError
from landside.extraction.language_model.client import LanguageModel
from landside.extraction.language_model.conversion import convert_orders
from landside.extraction.limits import MAX_TEXT_LENGTH, TASK_SOFT_TIMEOUT_SECONDS
from landside.extraction.ocr.image import decode_image
from landside.extraction.parser import ParseContext, TooManyOrdersError, parse_orders
from landside.extraction.recognition import Pixels, Samples, TextRecognizer, Transcriber
from landside.extraction.schemas import ExtractedOrder, ExtractResponse, build_response
from landside.extraction.speech.audio import decode_audio

# Counted from the request, so that the parser's orders are still returned in time after the model times out.
_MODEL_TIMEOUT_SECONDS = TASK_SOFT_TIMEOUT_SECONDS - 2


@dataclass(frozen=True)
class Extractor:
    text_recognizer: TextRecognizer
    transcriber: Transcriber
    language_model: LanguageModel | None = None

    def extract_orders(
        self, content: bytes, context: ParseContext, queued_seconds: float = 0
    ) -> ExtractResponse:
        """`content` is UTF-8 text, an image file or an audio file, as `context.input_kind` says."""
        deadline = time.monotonic() + _MODEL_TIMEOUT_SECONDS - queued_seconds
        if context.input_kind == "image":
            return self._extract_from_image(decode_image(content), context, deadline)
        if context.input_kind == "speech":
            return self._extract_from_speech(decode_audio(content), context, deadline)
        text = content.decode()
        return build_response(self._read_orders(text, None, context, deadline), text)

    def _extract_from_image(self, image: Pixels, context: ParseContext, deadline: float) -> ExtractResponse:
        recognized = self.text_recognizer.recognize_text(image, context.locale)
        orders = self._read_orders(recognized.text, image, context, deadline)
        if not recognized.text and not orders:
            raise ExtractionError("image_without_text")
        flag_misread_fields(orders, recognized)
        return build_response(orders, recognized.text)

    def _extract_from_speech(
        self, samples: Samples, context: ParseContext, deadline: float
    ) -> ExtractResponse:
        transcript = self.transcriber.transcribe_speech(samples, context.locale)
        if not transcript:
            raise ExtractionError("audio_empty")
        orders = self._read_orders(transcript, None, context, deadline)
        flag_misheard_fields(orders)
        return build_response(orders, transcript)

    def _read_orders(
        self, text: str, image: Pixels | None, context: ParseContext, deadline: float
    ) -> list[ExtractedOrder]:
        check_text_length(text)
        try:
            parsed_orders = parse_orders(text, context)
        except TooManyOrdersError:
            raise ExtractionError("too_many_orders") from None
        remaining_seconds = deadline - time.monotonic()
        if not self.language_model or remaining_seconds <= 0:
            return parsed_orders
        model_orders = self.language_model.request_orders(text, image, remaining_seconds)
        return convert_orders(model_orders, parsed_orders, text, context) or parsed_orders


def check_text_length(text: str) -> None:
    # Multipart encoders turn each line break into CRLF, which the sender counted as one character.
    if len(text) - text.count("\r\n") > MAX_TEXT_LENGTH:
        raise ExtractionError("text_too_long")
