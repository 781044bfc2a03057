"""The built-in `Transcriber`: English only, with a language model of spoken orders."""

import math
from collections.abc import Iterator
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
# Clear English on any subject scores above -3.3 a frame and other languages below -3.5.
_MIN_FRAME_SCORE = -3.4
_MIN_MEAN_POSTERIOR = 0.5


class SphinxTranscriber:
    def transcribe_speech(self, samples: Samples, locale: str) -> str:
        decoder = _create_decoder()
        words: list[Segment] = []
        for utterance in _split_utterances(samples):
            if len(words) >= _WORD_COUNT_FOR_EARLY_REFUSAL:
                _require_english(words)
            words += _decode_utterance(decoder, utterance)
        if len(words) < _MIN_WORD_COUNT:
            return ""
        _require_english(words)
        return " ".join(get_display_text(word.word) for word in words)


def _create_decoder() -> Decoder:
    """Takes 60 ms. A shared decoder would carry state from one account's recording to the next."""
    return Decoder(
        lm=None,
        lmctl=str(MODEL_DIRECTORY / "orders.lmctl"),
        lmname="orders",
        dict=str(MODEL_DIRECTORY / "orders.dict"),
        # The default search is too slow for a 3-minute recording, and no more accurate.
        maxhmmpf=1500,
        topn=2,
        loglevel="FATAL",
    )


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
