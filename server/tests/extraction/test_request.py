import logging
from dataclasses import replace

import pytest
from PIL import Image

from landside.extensions import db
from landside.extraction import limits
from tests.support.media import FixedRecognizer, encode_audio, encode_image, generate_tone, post_extract

MARKER = "ZQXMARKER"


@pytest.fixture
def transcriber():
    return FixedRecognizer("hello")


@pytest.fixture
def services(services, transcriber):
    return replace(services, transcriber=transcriber)


def get_error(response):
    return response.status_code, response.json.get("code")


def test_requires_a_session(client):
    assert get_error(post_extract(client, text="hello")) == (401, "unauthorized")


def test_text_with_no_order_gives_an_empty_result(signed_in_client):
    body = post_extract(signed_in_client, text="早安 👋").json

    assert (body["extracted"], body["additionalOrders"], body["text"]) == ({}, [], "早安 👋")


def test_nul_is_removed_from_the_text(signed_in_client):
    assert post_extract(signed_in_client, text="a\0b").json["text"] == "a b"


@pytest.mark.parametrize("fields", [{}, {"text": "hello", "image": b"x"}, {"image": b"x", "audio": b"x"}])
def test_requires_exactly_one_input(signed_in_client, fields):
    assert get_error(post_extract(signed_in_client, **fields)) == (422, "input_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [("timeZone", "Mars/Base"), ("timeZone", "Asia"), ("locale", "!"), ("capturedAt", "2027-01-10T09:00")],
)
def test_names_the_invalid_field(signed_in_client, field, value):
    response = post_extract(signed_in_client, text="hello", **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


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


def test_refuses_a_recording_without_words(signed_in_client, transcriber):
    transcriber.result = ""

    assert get_error(post_extract(signed_in_client, audio=encode_audio(generate_tone(1)))) == (
        422,
        "audio_empty",
    )


def test_limits_each_account_to_120_requests_a_minute(signed_in_client, sign_in):
    status_codes = [post_extract(signed_in_client).status_code for _ in range(121)]

    assert status_codes == [422] * 120 + [429]
    assert post_extract(sign_in("other@example.com"), text="hello").status_code == 200


def test_holds_no_database_connection_while_extracting(signed_in_client, transcriber):
    transcriber.transcribe_speech = lambda samples, locale: f"{db.engine.pool.checkedout()} connections"

    assert (
        post_extract(signed_in_client, audio=encode_audio(generate_tone(1))).json["text"] == "0 connections"
    )


def test_logs_an_unexpected_failure_without_its_message(signed_in_client, transcriber, caplog):
    transcriber.result = ValueError(MARKER)

    with caplog.at_level(logging.DEBUG):
        response = post_extract(signed_in_client, audio=encode_audio(generate_tone(1)))

    assert get_error(response) == (500, "extraction_failed")
    assert "ValueError" in caplog.text
    assert MARKER not in caplog.text
