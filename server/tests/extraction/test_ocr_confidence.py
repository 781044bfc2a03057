from dataclasses import replace

import pytest

from landside.extraction.recognition import RecognizedText
from tests.support.media import StubRecognizer, encode_image, post_extract

TEXT = "🚕 1/15 06:30 板橋送機 3人 車資1300"


@pytest.fixture
def recognizer():
    return StubRecognizer(None)


@pytest.fixture
def services(services, recognizer):
    return replace(services, text_recognizer=recognizer)


@pytest.mark.parametrize(
    ("misread", "field"), [("1300", "fare"), ("06:30", "pickupAt"), ("1/15", "pickupAt")]
)
def test_flags_the_field_that_a_doubtful_character_is_in(signed_in_client, recognizer, misread, field):
    recognizer.result = RecognizedText(TEXT, frozenset({TEXT.index(misread)}))

    body = post_extract(signed_in_client, image=encode_image()).json

    assert body["hints"][field] == {"reasonCode": "text_recognition"}
    assert body["confidence"][field] < 0.8


def test_does_not_flag_a_field_without_doubtful_characters(signed_in_client, recognizer):
    recognizer.result = RecognizedText(TEXT, frozenset({TEXT.index("1300")}))

    assert post_extract(signed_in_client, image=encode_image()).json["confidence"]["paxCount"] >= 0.8
