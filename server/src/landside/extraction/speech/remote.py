"""A `Transcriber` for a server that speaks the `/v1/audio/transcriptions` protocol."""

import logging
import wave
from dataclasses import dataclass
from io import BytesIO

from pydantic import BaseModel, ValidationError

from landside.extraction.errors import ExtractionError
from landside.extraction.model_server import ModelServer, ModelServerError
from landside.extraction.recognition import SAMPLE_RATE, Samples

logger = logging.getLogger(__name__)


class _Transcription(BaseModel):
    text: str


@dataclass(frozen=True)
class RemoteTranscriber:
    server: ModelServer
    timeout_seconds: float = 22

    def transcribe_speech(self, samples: Samples, locale: str) -> str:
        # The server detects the language: a driver's locale says little about a caller's language.
        try:
            content = self.server.post_request(
                "audio/transcriptions",
                self.timeout_seconds,
                data={"model": self.server.model_name, "response_format": "json"},
                files={"file": ("audio.wav", _encode_wav(samples), "audio/wav")},
            )
            return _Transcription.model_validate_json(content).text.strip()
        except ModelServerError as error:
            logger.warning("Transcription server failed: %s", error)
        except ValidationError:
            logger.warning("Transcription server's response has no text field")
        raise ExtractionError("transcription_unavailable")


def _encode_wav(samples: Samples) -> bytes:
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(samples.itemsize)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples.tobytes())
    return buffer.getvalue()
