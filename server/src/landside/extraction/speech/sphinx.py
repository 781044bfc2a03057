"""The built-in `Transcriber`: English only, with a language model of spoken orders."""

from functools import cache
from threading import Lock

from pocketsphinx import Decoder

from landside.extraction.recognition import Samples
from landside.extraction.speech.vocabulary import MODEL_DIRECTORY, get_display_text

_decoder_lock = Lock()


@cache
def _load_decoder() -> Decoder:
    return Decoder(
        lm=None,
        lmctl=str(MODEL_DIRECTORY / "orders.lmctl"),
        lmname="orders",
        dict=str(MODEL_DIRECTORY / "orders.dict"),
        loglevel="FATAL",
    )


class SphinxTranscriber:
    def transcribe_speech(self, samples: Samples, locale: str) -> str:
        with _decoder_lock:
            decoder = _load_decoder()
            decoder.start_utt()
            decoder.process_raw(samples.tobytes(), full_utt=True)
            decoder.end_utt()
            hypothesis = decoder.hyp()
        return " ".join(map(get_display_text, hypothesis.hypstr.split())) if hypothesis else ""
