import logging
from dataclasses import replace

import pytest
from sqlalchemy import event

from landside.extensions import db
from tests.support.media import (
    StubRecognizer,
    encode_audio,
    generate_tone,
    get_error,
    post_extract,
)

MARKER = "ZQXMARKER"
RECORDING = encode_audio(generate_tone(1))


@pytest.fixture
def transcriber():
    return StubRecognizer("hello")


@pytest.fixture
def services(services, transcriber):
    return replace(services, transcriber=transcriber)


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


def test_refuses_a_recording_without_words(signed_in_client, transcriber):
    transcriber.result = ""

    assert get_error(post_extract(signed_in_client, audio=RECORDING)) == (422, "audio_empty")


def test_holds_no_database_connection_while_extracting(signed_in_client, transcriber):
    transcriber.transcribe_speech = lambda samples, locale: f"{db.engine.pool.checkedout()} connections"

    assert post_extract(signed_in_client, audio=RECORDING).json["text"] == "0 connections"


def test_writes_nothing_to_the_database(app, signed_in_client):
    statements = []
    with app.app_context():
        event.listen(
            db.engine,
            "before_cursor_execute",
            lambda **call: statements.append(call["statement"]),
            named=True,
        )

    post_extract(signed_in_client, text="1/15 06:30 板橋送機 BR198")

    assert {statement.split()[0] for statement in statements} == {"SELECT"}


def test_reports_an_unexpected_failure(signed_in_client, transcriber):
    transcriber.result = ValueError()

    assert get_error(post_extract(signed_in_client, audio=RECORDING)) == (500, "extraction_failed")


def test_logs_an_unexpected_failure_without_its_message(signed_in_client, transcriber, caplog):
    transcriber.result = ValueError(MARKER)

    with caplog.at_level(logging.DEBUG):
        post_extract(signed_in_client, audio=RECORDING)

    assert "ValueError" in caplog.text
    assert MARKER not in caplog.text
