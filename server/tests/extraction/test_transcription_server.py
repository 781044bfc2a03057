"""`TRANSCRIPTION_URL`, against a stub of the `/v1/audio/transcriptions` protocol."""

import time
import wave

import pytest
from werkzeug import Response

from landside.extraction.errors import ExtractionError
from landside.extraction.model_server import ModelServer
from landside.extraction.speech.remote import RemoteTranscriber
from tests.support.config import build_config
from tests.support.media import encode_audio, generate_tone, get_error, post_extract

PATH = "/v1/audio/transcriptions"
RECORDING = encode_audio(generate_tone(1), "ipod", "aac")
MANDARIN_ORDER = "明天早上五點半送機，板橋到桃園機場，三個人"


@pytest.fixture
def config(database_url, httpserver):
    return build_config(
        database_url,
        transcription_url=httpserver.url_for("/"),
        transcription_model="large",
        transcription_api_key="key",
    )


@pytest.fixture
def endpoint(httpserver):
    return httpserver.expect_request(PATH, method="POST")


def test_sends_a_wav_file_the_model_and_the_key(signed_in_client, endpoint):
    def describe_request(request):
        with wave.open(request.files["file"].stream, "rb") as audio:
            text = f"{audio.getframerate()} {request.form['model']} {request.headers['Authorization']}"
        return Response(f'{{"text": "{text}"}}')

    endpoint.respond_with_handler(describe_request)

    assert post_extract(signed_in_client, audio=RECORDING).json["text"] == "16000 large Bearer key"


def test_reads_a_mandarin_order(signed_in_client, endpoint):
    endpoint.respond_with_json({"text": MANDARIN_ORDER})

    body = post_extract(signed_in_client, audio=RECORDING).json

    assert (body["extracted"]["pickupAt"], body["extracted"]["paxCount"]) == ("2027-01-10T21:30:00.000Z", 3)


def test_flags_every_field_of_a_transcript(signed_in_client, endpoint):
    endpoint.respond_with_json({"text": MANDARIN_ORDER})

    assert max(post_extract(signed_in_client, audio=RECORDING).json["confidence"].values()) < 0.8


@pytest.mark.parametrize(
    ("status", "content"), [(500, "{}"), (401, "{}"), (200, "<html>"), (200, '{"text": 1}')]
)
def test_reports_a_failing_server(signed_in_client, endpoint, status, content):
    endpoint.respond_with_data(content, status)

    response = post_extract(signed_in_client, audio=RECORDING)

    assert get_error(response) == (503, "transcription_unavailable")


@pytest.mark.parametrize("suffix", ["/", "/v1", "/v1/", PATH])
def test_accepts_an_origin_a_base_url_or_the_full_url(httpserver, endpoint, suffix):
    endpoint.respond_with_json({"text": "hello"})
    transcriber = RemoteTranscriber(ModelServer(httpserver.url_for(suffix), "default", None))

    assert transcriber.transcribe_speech(generate_tone(1), "en") == "hello"


def test_times_out_on_a_response_that_streams_slowly(httpserver, endpoint):
    def stream_slowly():
        for _ in range(10):
            time.sleep(0.05)
            yield b" "
        yield b'{"text": "late"}'

    endpoint.respond_with_response(Response(stream_slowly()))
    transcriber = RemoteTranscriber(
        ModelServer(httpserver.url_for("/"), "default", None), timeout_seconds=0.2
    )

    with pytest.raises(ExtractionError, match="transcription_unavailable"):
        transcriber.transcribe_speech(generate_tone(1), "en")
