"""`LANGUAGE_MODEL_URL`, against a stub of the `/v1/chat/completions` protocol."""

import json
import time
from dataclasses import replace

import pytest
from werkzeug import Response

from landside.extraction.pipeline import Extractor
from landside.extraction.recognition import RecognizedText
from tests.support.config import build_config
from tests.support.media import StubRecognizer, encode_audio, encode_image, generate_tone, post_extract
from tests.support.parsing import build_context

TEXT = "🚕 明天早上五點半 從 Moonlit Cabin 出發 航班 br 198 兩位 電話 0912-345-678 車資1,200"


@pytest.fixture
def config(database_url, httpserver):
    return build_config(
        database_url, language_model_url=httpserver.url_for("/v1"), language_model_name="small"
    )


@pytest.fixture
def services(services):
    return replace(
        services,
        text_recognizer=StubRecognizer(RecognizedText(TEXT)),
        transcriber=StubRecognizer(TEXT),
        language_model=replace(services.language_model, timeout_seconds=0.5),
    )


@pytest.fixture
def endpoint(httpserver):
    return httpserver.expect_request("/v1/chat/completions", method="POST")


def build_completion(content):
    message = {"role": "assistant", "content": content}
    return {
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
    }


@pytest.fixture
def extract(signed_in_client, endpoint):
    def extract_with_answer(*orders, **request_fields):
        endpoint.respond_with_json(build_completion(json.dumps({"orders": orders})))
        return post_extract(signed_in_client, **(request_fields or {"text": TEXT})).json

    return extract_with_answer


def test_sends_the_model_name_and_the_text(extract, httpserver):
    extract()

    request = httpserver.log[0][0].json
    assert (request["model"], request["messages"][-1]) == ("small", {"role": "user", "content": TEXT})


def test_asks_for_a_strict_json_schema(extract, httpserver):
    extract()

    order_schema = httpserver.log[0][0].json["response_format"]["json_schema"]["schema"]["$defs"][
        "ModelOrder"
    ]
    assert order_schema["required"] == list(order_schema["properties"])
    assert order_schema["additionalProperties"] is False


def test_sends_an_image_as_a_data_url(extract, httpserver):
    extract(image=encode_image())

    image_part = httpserver.log[0][0].json["messages"][-1]["content"][0]
    assert image_part["image_url"]["url"].startswith("data:image/jpeg;base64,/9j/")


def test_resolves_the_written_date_against_the_capture_time(extract):
    body = extract({"pickup_date": "明天", "pickup_time": "早上五點半"})

    assert body["extracted"] == {"pickupAt": "2027-01-10T21:30:00.000Z", "orderText": TEXT}


def test_a_landing_time_is_also_the_pick_up_time(extract):
    order = {"direction": "from_airport", "flight_date": "明天", "flight_time": "早上五點半"}

    fields = extract(order)["extracted"]

    assert fields["pickupAt"] == fields["flightAt"] == "2027-01-10T21:30:00.000Z"


def test_a_flight_after_midnight_departs_the_day_after_the_pick_up(extract):
    order = {"direction": "to_airport", "pickup_date": "1/15", "pickup_time": "21:00", "flight_time": "00:10"}

    assert extract(order, text="1/15 21:00 00:10")["extracted"]["flightAt"] == "2027-01-15T16:10:00.000Z"


@pytest.mark.parametrize(
    ("order", "key", "expected"),
    [
        ({"origin_text": "Moonlit Cabin"}, "originText", "Moonlit Cabin"),
        ({"flight_no": "br 198"}, "flightNo", "BR198"),
        ({"passenger_phone": "0912345678"}, "passengerPhone", "+886912345678"),
        ({"fare": 1200}, "fare", "1200.00"),
        ({"amount_paid": 1200}, "amountPaid", "1200.00"),
        ({"pax_count": 2}, "paxCount", 2),
    ],
)
def test_trusts_a_value_that_the_text_supports(extract, order, key, expected):
    body = extract(order)

    assert (body["extracted"][key], body["hints"]) == (expected, {})


@pytest.mark.parametrize(
    "order",
    [
        {"passenger_name": "王小明"},
        {"flight_no": "BR19"},
        {"passenger_phone": "0912345679"},
        {"fare": 200},
        {"fare": 345},
        {"pickup_date": "2027-01-12"},
        {"stops": ["Moonlit Cabin", "Jiufen"]},
    ],
    ids=str,
)
def test_flags_a_value_that_the_text_does_not_support(extract, order):
    body = extract(order)

    assert list(body["hints"].values()) == [{"reasonCode": "unsupported_by_text"}]
    assert max(body["confidence"].values()) < 0.8


def test_flags_a_value_that_the_parser_reads_differently(extract):
    body = extract({"pax_count": 4}, text="15/10 06:30 BR198 3 pax 4 bags")

    assert body["hints"] == {"paxCount": {"reasonCode": "conflicting_values"}}


def test_midnight_in_the_evening_is_on_the_day_after_the_written_date(extract):
    body = extract({"pickup_date": "1/20", "pickup_time": "晚上12點"}, text="1/20 晚上12點 板橋送機")

    assert body["extracted"]["pickupAt"] == "2027-01-20T16:00:00.000Z"


@pytest.mark.parametrize(
    ("date_quote", "time_quote", "reason_code", "alternative_value"),
    [
        ("1/20", "晚上12點", "inferred", "2027-01-19T16:00:00.000Z"),
        ("1/20", "6點", "half_day_guessed", "2027-01-20T10:00:00.000Z"),
        ("1月5日", "14:00", "date_rolled_over", "2027-01-05T06:00:00.000Z"),
    ],
)
def test_offers_the_other_reading_of_an_ambiguous_time(
    extract, date_quote, time_quote, reason_code, alternative_value
):
    body = extract(
        {"pickup_date": date_quote, "pickup_time": time_quote}, text=f"{date_quote} {time_quote} 送機"
    )

    assert body["hints"] == {"pickupAt": {"reasonCode": reason_code, "alternativeValue": alternative_value}}


def test_offers_this_year_for_a_date_that_rolled_over(extract):
    body = extract({"pickup_date": "1月5日"}, text="1月5日 板橋送機")

    assert body["hints"]["pickupDate"]["alternativeValue"] == "2027-01-05"


def test_flags_a_wrong_weekday_that_the_model_did_not_quote(extract):
    body = extract({"pickup_date": "1/20", "pickup_time": "14:00"}, text="1/20(五) 14:00 板橋送機")

    assert body["hints"]["pickupAt"]["reasonCode"] == "weekday_mismatch"


def test_leaves_out_a_time_whose_date_does_not_resolve(extract):
    body = extract(
        {"pickup_date": "some day", "pickup_time": "14:00", "fare": 900}, text="some day 14:00 $900"
    )

    assert "pickupAt" not in body["extracted"]


def test_flags_a_fare_in_a_foreign_currency(extract):
    body = extract({"fare": 50}, text="1/20 05:30 板橋送機 USD 50")

    assert body["hints"] == {"fare": {"reasonCode": "foreign_currency"}}


def test_leaves_out_a_value_that_fails_validation(extract):
    order = {
        "fare": 1200,
        "passenger_phone": "12",
        "flight_no": "soon",
        "airport": "???",
        "pickup_date": "later",
    }

    assert extract(order)["extracted"].keys() == {"fare", "orderText"}


def test_spans_count_utf16_units(extract):
    assert extract({"pickup_date": "明天"})["spans"] == {"pickupDate": {"start": 3, "end": 5}}


def test_a_cancellation_is_matched_only_by_stated_values(extract):
    body = extract({"intent": "cancel", "flight_no": "BR198", "passenger_name": "王小明"})

    assert (body["intent"], body["matchFields"]) == ("cancel", {"flightNo": "BR198"})


def test_an_update_keeps_the_time_shift_that_the_parser_read(extract):
    body = extract({"intent": "update", "flight_no": "BR198"}, text="BR198 delayed 40 minutes")

    assert body["timeShift"] == {"field": "flightAt", "minutes": 40}


def test_flags_a_supported_value_from_speech(extract):
    body = extract({"fare": 1200}, audio=encode_audio(generate_tone(1)))

    assert body["hints"] == {"fare": {"reasonCode": "speech_recognition"}}


@pytest.mark.parametrize(
    "content",
    [
        "Sure! Here is",
        None,
        "[]",
        '{"orders": []}',
        '{"orders": [{"pax_count": 900}]}',
        '{"orders": [{"admin": 1}]}',
    ],
)
def test_the_parser_answers_after_bad_output(signed_in_client, endpoint, content):
    endpoint.respond_with_json(build_completion(content))

    assert post_extract(signed_in_client, text=TEXT).json["extracted"]["flightNo"] == "BR198"


def test_the_parser_answers_after_a_server_error(signed_in_client, endpoint):
    endpoint.respond_with_json({"error": {"message": "overloaded"}}, status=503)

    assert post_extract(signed_in_client, text=TEXT).json["extracted"]["flightNo"] == "BR198"


def test_the_parser_answers_after_a_timeout(signed_in_client, endpoint):
    def answer_late(request):
        time.sleep(0.7)
        return Response(json.dumps(build_completion('{"orders": [{"flight_no": "CI100"}]}')))

    endpoint.respond_with_handler(answer_late)

    assert post_extract(signed_in_client, text=TEXT).json["extracted"]["flightNo"] == "BR198"


def test_the_parser_answers_a_request_that_spent_the_models_time_in_the_queue(services, endpoint):
    endpoint.respond_with_json(build_completion('{"orders": [{"flight_no": "CI100"}]}'))
    extractor = Extractor(services.text_recognizer, services.transcriber, services.language_model)

    response = extractor.extract_orders(TEXT.encode(), build_context(), queued_seconds=25)

    assert response.extracted.flight_no == "BR198"
