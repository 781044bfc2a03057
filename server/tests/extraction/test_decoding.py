from random import Random

import numpy as np
import pytest
from PIL import Image

from landside.extraction.errors import ExtractionError
from landside.extraction.ocr.image import decode_image
from landside.extraction.recognition import SAMPLE_RATE
from landside.extraction.speech.audio import decode_audio
from tests.support.media import encode_audio, encode_image, generate_tone

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
AUDIO_FORMATS = [
    ("ipod", "aac"),
    ("adts", "aac"),
    ("mp3", "libmp3lame"),
    ("wav", "pcm_s16le"),
    ("ogg", "libopus"),
]
NOISE_IMAGE = Image.fromarray(np.random.default_rng(0).integers(0, 256, (64, 64, 3), np.uint8))


def get_error_code(decode, content):
    try:
        decode(content)
    except ExtractionError as error:
        return error.code
    return None


def corrupt_bytes(content, random):
    corrupted = bytearray(content)
    for _ in range(8):
        corrupted[random.randrange(min(len(content), 400))] = random.randrange(256)
    return bytes(corrupted)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_decodes_each_image_format(image_format):
    assert decode_image(encode_image(image_format=image_format)).min() > 250


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_reports_a_truncated_image_as_corrupt(image_format):
    content = encode_image(NOISE_IMAGE, image_format)

    assert get_error_code(decode_image, content[: len(content) // 2]) == "image_corrupt"


@pytest.mark.parametrize("content", [encode_image(image_format="GIF"), b"%PDF-1.7"], ids=["gif", "pdf"])
def test_refuses_other_image_formats(content):
    assert get_error_code(decode_image, content) == "image_format_unsupported"


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[0x0112] = 6
    height, width, _ = decode_image(encode_image(Image.new("RGB", (200, 100)), "JPEG", exif=exif)).shape

    assert height == 2 * width


def test_puts_a_transparent_image_on_white():
    assert decode_image(encode_image(Image.new("RGBA", (8, 8)))).min() == 255


def test_scales_16_bit_gray_levels():
    assert decode_image(encode_image(Image.new("I;16", (8, 8), 0x4000))).max() == 0x40


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_a_damaged_image_raises_only_image_errors(image_format):
    content, random = encode_image(NOISE_IMAGE, image_format), Random(0)
    codes = {get_error_code(decode_image, corrupt_bytes(content, random)) for _ in range(30)}

    assert all(code is None or code.startswith("image_") for code in codes)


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


def test_reports_a_truncated_recording_as_corrupt():
    assert (
        get_error_code(decode_audio, encode_audio(generate_tone(2), "ipod", "aac")[:2000]) == "audio_corrupt"
    )


def test_refuses_other_audio_formats():
    assert (
        get_error_code(decode_audio, encode_audio(generate_tone(1), "flac", "flac"))
        == "audio_format_unsupported"
    )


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
