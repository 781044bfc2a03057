from random import Random

import numpy as np
import pytest

from landside.extraction.recognition import SAMPLE_RATE
from landside.extraction.speech.audio import decode_audio
from tests.support.media import corrupt_bytes, encode_audio, generate_tone, get_error_code

AUDIO_FORMATS = [
    ("ipod", "aac"),
    ("adts", "aac"),
    ("mp3", "libmp3lame"),
    ("wav", "pcm_s16le"),
    ("ogg", "libopus"),
]


@pytest.mark.parametrize(("container_format", "codec"), AUDIO_FORMATS)
def test_decodes_each_audio_format(container_format, codec):
    content = encode_audio(generate_tone(2, 48_000), container_format, codec, 48_000)

    assert len(decode_audio(content)) == pytest.approx(2 * SAMPLE_RATE, rel=0.05)


def test_decodes_amr():
    # No encoder is available. Any 31 bytes after the 12.2 kbit/s frame header decode to 20 ms of sound.
    random = Random(0)
    content = b"#!AMR\n" + b"".join(b"\x3c" + random.randbytes(31) for _ in range(100))

    assert len(decode_audio(content)) == pytest.approx(2 * SAMPLE_RATE, rel=0.05)


@pytest.mark.parametrize(("seconds", "expected_code"), [(185, None), (186, "audio_too_long")])
def test_limits_a_recording_to_185_seconds(seconds, expected_code):
    assert get_error_code(decode_audio, encode_audio(generate_tone(seconds))) == expected_code


@pytest.mark.parametrize(
    "content",
    [b"", encode_audio(np.zeros(SAMPLE_RATE, np.int16)), encode_audio(generate_tone(0.05))],
    ids=["no bytes", "silence", "50 ms"],
)
def test_reports_an_empty_recording(content):
    assert get_error_code(decode_audio, content) == "audio_empty"


@pytest.mark.parametrize("container_format", ["ipod", "adts"])
def test_reports_a_truncated_recording_as_corrupt(container_format):
    content = encode_audio(generate_tone(2), container_format, "aac")

    assert get_error_code(decode_audio, content[: len(content) * 2 // 3]) == "audio_corrupt"


def test_refuses_other_audio_formats():
    content = encode_audio(generate_tone(1), "flac", "flac")

    assert get_error_code(decode_audio, content) == "audio_format_unsupported"


def test_refuses_a_playlist(tmp_path, monkeypatch):
    (tmp_path / "tone.wav").write_bytes(encode_audio(generate_tone(1)))
    monkeypatch.chdir(tmp_path)

    assert (
        get_error_code(decode_audio, b"ffconcat version 1.0\nfile tone.wav\n") == "audio_format_unsupported"
    )


@pytest.mark.parametrize(("container_format", "codec"), AUDIO_FORMATS)
def test_a_damaged_recording_raises_only_audio_errors(container_format, codec):
    content, random = encode_audio(generate_tone(0.5), container_format, codec), Random(0)
    codes = {get_error_code(decode_audio, corrupt_bytes(content, random)) for _ in range(30)}

    assert all(code is None or code.startswith("audio_") for code in codes)
