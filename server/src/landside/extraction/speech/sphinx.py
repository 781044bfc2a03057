"""The built-in `Transcriber`: English only, with a language model of spoken orders."""

import math
from collections.abc import Iterator
from queue import Empty, SimpleQueue
from statistics import fmean

import numpy as np
from pocketsphinx import Decoder, Segment

from landside.extraction.errors import ExtractionError
from landside.extraction.recognition import SAMPLE_RATE, Samples
from landside.extraction.speech.vocabulary import MODEL_DIRECTORY, get_display_text

# The lattice search is superlinear in an utterance's length, so a recording is cut at pauses.
_MIN_UTTERANCE_SAMPLES = 20 * SAMPLE_RATE
_MAX_UTTERANCE_SAMPLES = 30 * SAMPLE_RATE
_PAUSE_SAMPLES = SAMPLE_RATE // 5
_FILLER_PREFIXES = ("<", "[")

_MIN_WORD_COUNT = 3
_WORD_COUNT_FOR_EARLY_REFUSAL = 25
# Spoken orders score 0.6 to 0.85 and other languages at most 0.3.
_MIN_TRIGRAM_SHARE = 0.4
_MIN_TRIGRAM_COUNT = 5
# Clear English on any subject scores about -3.2 a frame and other languages below -4.4.
_MIN_FRAME_SCORE = -3.8
_MIN_MEAN_POSTERIOR = 0.6


class SphinxTranscriber:
    def __init__(self) -> None:
        # Creating a decoder takes as long as decoding a second of speech.
        self._idle_decoders: SimpleQueue[Decoder] = SimpleQueue()

    def transcribe_speech(self, samples: Samples, locale: str) -> str:
        decoder = self._acquire_decoder()
        words = _decode_recording(decoder, samples)
        # After an exception the decoder is discarded, since a timeout can interrupt it mid-utterance.
        self._idle_decoders.put(decoder)
        if len(words) < _MIN_WORD_COUNT:
            return ""
        _require_english(words)
        return " ".join(get_display_text(word.word) for word in words)

    def _acquire_decoder(self) -> Decoder:
        try:
            decoder = self._idle_decoders.get_nowait()
        except Empty:
            return _create_decoder()
        # Resets the noise estimate, which the previous recording would otherwise pass on to this one.
        decoder.reinit_feat()
        return decoder


def _create_decoder() -> Decoder:
    return Decoder(
        lm=None,
        lmctl=str(MODEL_DIRECTORY / "orders.lmctl"),
        lmname="orders",
        dict=str(MODEL_DIRECTORY / "orders.dict"),
        # The default search, with its second pass and wider beams, is too slow for a 3-minute recording
        # and no more accurate. These values shift the scores that `_require_english` compares.
        fwdflat=False,
        maxhmmpf=1500,
        maxwpf=10,
        wbeam=1e-20,
        topn=2,
        loglevel="FATAL",
    )


def _decode_recording(decoder: Decoder, samples: Samples) -> list[Segment]:
    words: list[Segment] = []
    for utterance in _split_utterances(samples):
        if len(words) >= _WORD_COUNT_FOR_EARLY_REFUSAL:
            _require_english(words)
        words += _decode_utterance(decoder, utterance)
    return words


def _split_utterances(samples: Samples) -> Iterator[Samples]:
    while len(samples) > _MAX_UTTERANCE_SAMPLES:
        windows = samples[_MIN_UTTERANCE_SAMPLES:_MAX_UTTERANCE_SAMPLES].reshape(-1, _PAUSE_SAMPLES)
        end = _MIN_UTTERANCE_SAMPLES + int((np.argmin(windows.std(axis=1)) + 0.5) * _PAUSE_SAMPLES)
        yield samples[:end]
        samples = samples[end:]
    yield samples


def _decode_utterance(decoder: Decoder, samples: Samples) -> list[Segment]:
    decoder.start_utt()
    decoder.process_raw(samples.tobytes(), full_utt=True)
    decoder.end_utt()
    return [segment for segment in decoder.seg() or () if not segment.word.startswith(_FILLER_PREFIXES)]


def _require_english(words: list[Segment]) -> None:
    """The decoder maps any sound to English words. They must form known phrases or match the sound well."""
    trigram_count = sum(word.lback == 3 for word in words)
    is_fluent = trigram_count >= max(_MIN_TRIGRAM_COUNT, _MIN_TRIGRAM_SHARE * len(words))
    frame_count = sum(word.end_frame - word.start_frame + 1 for word in words)
    frame_score = sum(math.log(word.ascore or math.ulp(0)) for word in words) / frame_count
    is_clear = frame_score >= _MIN_FRAME_SCORE and fmean(word.prob for word in words) >= _MIN_MEAN_POSTERIOR
    if not (is_fluent or is_clear):
        raise ExtractionError("audio_language_unsupported")
