from pathlib import Path

import numpy as np
import pytest

from evaluation.inputs import synthesize_speech
from landside.extraction.recognition import SAMPLE_RATE
from landside.extraction.speech.audio import decode_audio
from landside.extraction.speech.sphinx import SphinxTranscriber
from tests.support.media import encode_audio, generate_tone, get_error, post_extract

MANDARIN_PATH = Path(__file__).parent / "fixtures" / "mandarin.m4a"
NOISE = np.random.default_rng(0).normal(0, 3000, 3 * SAMPLE_RATE).astype(np.int16)
ORDER = "Tomorrow at six thirty in the morning from the Hilton going to Songshan airport, three passengers."


def test_reads_a_spoken_order(signed_in_client):
    body = post_extract(signed_in_client, audio=synthesize_speech(ORDER, "rms")).json

    expected = {"pickupAt": "2027-01-10T22:30:00.000Z", "airport": "TSA", "paxCount": 3}
    assert body["extracted"].items() >= expected.items()


def test_flags_every_field_of_a_spoken_order(signed_in_client):
    body = post_extract(signed_in_client, audio=synthesize_speech(ORDER, "rms")).json

    assert max(body["confidence"].values()) < 0.8


def test_transcribes_every_part_of_a_long_recording():
    order = decode_audio(synthesize_speech(ORDER, "rms"))
    pause = np.random.default_rng(0).normal(0, 10, 20 * SAMPLE_RATE).astype(np.int16)

    transcript = SphinxTranscriber().transcribe_speech(np.concatenate([order, pause, order]), "en")

    assert transcript.count("going to Songshan airport") == 2


def test_a_recording_does_not_affect_the_next_transcript():
    order, transcriber = decode_audio(synthesize_speech(ORDER, "slt")), SphinxTranscriber()
    expected = transcriber.transcribe_speech(order, "en")

    transcriber.transcribe_speech(NOISE, "en")

    assert transcriber.transcribe_speech(order, "en") == expected


def test_refuses_mandarin(signed_in_client):
    response = post_extract(signed_in_client, audio=MANDARIN_PATH.read_bytes())

    assert get_error(response) == (422, "audio_language_unsupported")


@pytest.mark.parametrize("samples", [generate_tone(3), NOISE], ids=["tone", "noise"])
def test_refuses_sound_without_speech(signed_in_client, samples):
    assert post_extract(signed_in_client, audio=encode_audio(samples)).json["code"] == "audio_empty"
