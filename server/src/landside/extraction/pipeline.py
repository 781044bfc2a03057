"""Turns one input into orders: recognise its text, parse it, and flag what may be wrong."""

from dataclasses import dataclass

from landside.extraction.confidence import flag_misheard_fields, flag_misread_fields
from landside.extraction.errors import ExtractionError
from landside.extraction.limits import MAX_TEXT_LENGTH
from landside.extraction.ocr.image import decode_image
from landside.extraction.parser import ParseContext, TooManyOrdersError, parse_orders
from landside.extraction.recognition import TextRecognizer, Transcriber
from landside.extraction.schemas import ExtractedOrder, ExtractResponse, build_response
from landside.extraction.speech.audio import decode_audio


@dataclass(frozen=True)
class Extractor:
    text_recognizer: TextRecognizer
    transcriber: Transcriber

    def extract_orders(self, content: bytes, context: ParseContext) -> ExtractResponse:
        """`content` is UTF-8 text, an image file or an audio file, as `context.input_kind` says."""
        if context.input_kind == "image":
            return self._extract_from_image(content, context)
        if context.input_kind == "speech":
            return self._extract_from_speech(content, context)
        text = content.decode()
        return build_response(self._read_orders(text, context), text)

    def _extract_from_image(self, content: bytes, context: ParseContext) -> ExtractResponse:
        recognized = self.text_recognizer.recognize_text(decode_image(content), context.locale)
        if not recognized.text:
            raise ExtractionError("image_without_text")
        orders = self._read_orders(recognized.text, context)
        flag_misread_fields(orders, recognized)
        return build_response(orders, recognized.text)

    def _extract_from_speech(self, content: bytes, context: ParseContext) -> ExtractResponse:
        transcript = self.transcriber.transcribe_speech(decode_audio(content), context.locale)
        if not transcript:
            raise ExtractionError("audio_empty")
        orders = self._read_orders(transcript, context)
        flag_misheard_fields(orders)
        return build_response(orders, transcript)

    def _read_orders(self, text: str, context: ParseContext) -> list[ExtractedOrder]:
        check_text_length(text)
        try:
            return parse_orders(text, context)
        except TooManyOrdersError:
            raise ExtractionError("too_many_orders") from None


def check_text_length(text: str) -> None:
    # Multipart encoders turn each line break into CRLF, which the sender counted as one character.
    if len(text) - text.count("\r\n") > MAX_TEXT_LENGTH:
        raise ExtractionError("text_too_long")
