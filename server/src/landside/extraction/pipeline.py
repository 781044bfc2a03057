"""Turns one input into orders: recognise its text, parse it, and flag what may be wrong."""

from landside.extraction.confidence import flag_misheard_fields, flag_misread_fields
from landside.extraction.errors import ExtractionError
from landside.extraction.limits import MAX_TEXT_LENGTH
from landside.extraction.ocr.image import decode_image
from landside.extraction.parser import ParseContext, TooManyOrdersError, parse_orders
from landside.extraction.recognition import TextRecognizer, Transcriber
from landside.extraction.schemas import ExtractedOrder, ExtractResponse, build_response
from landside.extraction.speech.audio import decode_audio


def extract_orders(
    content: bytes, context: ParseContext, text_recognizer: TextRecognizer, transcriber: Transcriber
) -> ExtractResponse:
    """`content` is UTF-8 text, an image file or an audio file, as `context.input_kind` says."""
    if context.input_kind == "image":
        return _extract_from_image(content, context, text_recognizer)
    if context.input_kind == "speech":
        return _extract_from_speech(content, context, transcriber)
    text = content.decode()
    return build_response(_parse_text(text, context), text)


def _extract_from_image(content: bytes, context: ParseContext, recognizer: TextRecognizer) -> ExtractResponse:
    recognized = recognizer.recognize_text(decode_image(content), context.locale)
    if not recognized.text:
        raise ExtractionError("image_without_text")
    orders = _parse_text(recognized.text, context)
    flag_misread_fields(orders, recognized)
    return build_response(orders, recognized.text)


def _extract_from_speech(content: bytes, context: ParseContext, transcriber: Transcriber) -> ExtractResponse:
    transcript = transcriber.transcribe_speech(decode_audio(content), context.locale)
    if not transcript:
        raise ExtractionError("audio_empty")
    orders = _parse_text(transcript, context)
    flag_misheard_fields(orders)
    return build_response(orders, transcript)


def check_text_length(text: str) -> None:
    # Multipart encoders turn each line break into CRLF, which the sender counted as one character.
    if len(text) - text.count("\r\n") > MAX_TEXT_LENGTH:
        raise ExtractionError("text_too_long")


def _parse_text(text: str, context: ParseContext) -> list[ExtractedOrder]:
    check_text_length(text)
    try:
        return parse_orders(text, context)
    except TooManyOrdersError:
        raise ExtractionError("too_many_orders") from None
