import numpy as np
import pytest
from PIL import Image

from landside.extraction import limits
from landside.extraction.recognition import SAMPLE_RATE
from tests.support.media import encode_audio, encode_image, generate_tone, get_error, post_extract


@pytest.mark.parametrize("length", [limits.MAX_TEXT_LENGTH + 1, 600_000])
def test_refuses_overlong_text(signed_in_client, length):
    assert get_error(post_extract(signed_in_client, text="a" * length)) == (413, "text_too_long")


@pytest.mark.parametrize(("order_count", "expected"), [(100, (200, None)), (101, (413, "too_many_orders"))])
def test_limits_a_message_to_100_orders(signed_in_client, order_count, expected):
    text = "\n".join(f"1/15 06:30 板橋送機 BR{100 + index}" for index in range(order_count))

    assert get_error(post_extract(signed_in_client, text=text)) == expected


def test_counts_crlf_as_one_character(signed_in_client):
    assert post_extract(signed_in_client, text="好\r\n" * (limits.MAX_TEXT_LENGTH // 2)).status_code == 200


@pytest.mark.parametrize(
    ("field", "max_bytes"), [("image", limits.MAX_IMAGE_BYTES), ("audio", limits.MAX_AUDIO_BYTES)]
)
def test_refuses_an_oversized_file(signed_in_client, field, max_bytes):
    response = post_extract(signed_in_client, **{field: bytes(max_bytes + 1)})

    assert get_error(response) == (413, f"{field}_too_large")


def test_accepts_an_image_at_the_size_limit(signed_in_client):
    blank_image = encode_image().ljust(limits.MAX_IMAGE_BYTES, b"\0")

    assert get_error(post_extract(signed_in_client, image=blank_image)) == (422, "image_without_text")


def test_refuses_an_image_with_too_many_pixels(signed_in_client):
    image = encode_image(Image.new("1", (10_000, 5_001)))

    assert get_error(post_extract(signed_in_client, image=image)) == (413, "image_too_many_pixels")


def test_accepts_a_recording_at_the_size_limit(signed_in_client):
    silence = encode_audio(np.zeros(SAMPLE_RATE, np.int16)).ljust(limits.MAX_AUDIO_BYTES, b"\0")

    assert get_error(post_extract(signed_in_client, audio=silence)) == (422, "audio_empty")


def test_refuses_an_overlong_recording(signed_in_client):
    recording = encode_audio(generate_tone(limits.MAX_AUDIO_SECONDS + 1))

    assert get_error(post_extract(signed_in_client, audio=recording)) == (413, "audio_too_long")


def test_limits_an_account_to_120_requests_a_minute(signed_in_client):
    status_codes = [post_extract(signed_in_client).status_code for _ in range(121)]

    assert status_codes == [422] * 120 + [429]


def test_a_rate_limited_account_does_not_limit_another(signed_in_client, sign_in):
    for _ in range(121):
        post_extract(signed_in_client)

    assert post_extract(sign_in("other@example.com"), text="hello").status_code == 200
