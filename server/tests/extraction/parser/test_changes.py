import pytest

from landside.extraction.schemas import TimeShift
from tests.support.parsing import dump_fields, parse_all, parse_fields, parse_one


@pytest.mark.parametrize(
    ("text", "field", "minutes"),
    [
        ("1/20 王小姐 延後一小時", "pickupAt", 60),
        ("提早半小時", "pickupAt", -30),
        ("Ms Wang pick-up one hour later please", "pickupAt", 60),
        ("班機誤點 延後一小時接", "pickupAt", 60),
        ("BR198 delayed 40 minutes", "flightAt", 40),
        ("誤點20分鐘", "flightAt", 20),
        ("flight lands 20 minutes earlier", "flightAt", -20),
    ],
)
def test_interval_without_a_time_is_an_update_with_a_time_shift(text, field, minutes):
    order = parse_one(text)

    assert (order.intent, order.time_shift) == ("update", TimeShift(field=field, minutes=minutes))


def test_time_shift_is_not_repeated_in_the_notes():
    assert parse_one("1/20 王小姐 延後一小時").extracted.notes is None


def test_interval_that_moves_a_written_time_is_no_time_shift():
    assert parse_one("王小姐 1/20 05:30 那趟延後一小時").time_shift is None


def test_undated_change_offers_the_other_half_of_the_day():
    hint = parse_one("改5點半").hints["pickupAt"]

    assert (hint.reason_code, hint.alternative_value) == ("half_day_guessed", "2027-01-13T09:30:00.000Z")


def test_undated_change_with_a_period_keeps_its_half_of_the_day():
    assert parse_one("改下午5點半").hints["pickupAt"].alternative_value is None


@pytest.mark.parametrize(
    "text",
    [
        "是否取消?",
        "1/20 王先生那趟取消了嗎",
        "1/20 05:30 板橋送機 是不是取消",
        "is it cancelled?",
        "20 Jan Mr Cole cancelled?",
        "Hi, has Mr. Cole's pick-up on 20 Jan been cancelled",
    ],
)
def test_question_about_a_cancellation_gives_no_order(text):
    assert parse_all(text) == []


@pytest.mark.parametrize("text", ["1/20 王先生那趟可以幫我取消嗎?", "Could you cancel my booking on 20 Jan?"])
def test_request_in_the_form_of_a_question_cancels(text):
    assert parse_one(text).intent == "cancel"


@pytest.mark.parametrize(
    "text", ["1/20 王先生取消 要接別單嗎?", "20 Jan Mr Cole is cancelled, are you free for another?"]
)
def test_question_after_a_cancellation_leaves_it_in_force(text):
    assert dump_fields(parse_one(text).match_fields)["pickupDate"] == "2027-01-20"


@pytest.mark.parametrize("change", ["車資改1400", "車資要改成1400", "fare changed to 1400"])
def test_changed_fare_is_not_a_time(change):
    fields = parse_fields(f"1/26 John Smith {change}")

    assert (fields["fare"], fields.get("pickupAt")) == ("1400.00", None)


@pytest.mark.parametrize("text", ["更正 明天張家豪那趟改14:30", "1/25 張家豪 改14:30"])
def test_change_matches_a_bare_full_name(text):
    assert parse_one(text).match_fields.passenger_name == "張家豪"


def test_extra_stop_replaces_neither_the_origin_nor_the_party():
    extracted = parse_one("1/26 John Smith 多加一個點 先到圓山大飯店接一位 車資改1400").extracted

    assert (extracted.stops[0].text, extracted.origin_text, extracted.pax_count) == ("圓山大飯店", None, None)


def test_english_delay_in_a_chinese_message_changes_the_landing():
    order = parse_one("CI835 delay 00:40 才會到")

    assert (order.intent, dump_fields(order.extracted)["flightAt"]) == ("update", "2027-01-13 00:40")
