"""The capture time is Tuesday 12 January 2027, 09:00."""

from datetime import date, timedelta

import pytest

from landside.extraction.parser import parse_date, parse_time
from tests.support.parsing import build_context, parse_fields, parse_one


@pytest.mark.parametrize(
    "text",
    [
        "1/15",
        "01/15(五)",
        "2027.01.15",
        "1.15",
        "270115",
        "1月15號",
        "一月十五日",
        "116/1/15",
        "15/1/27",
        "15JAN",
        "15 Jan 2027",
        "January fifteenth",
        "15號",
        "週五",
        "這禮拜五",
        "大後天",
        "Friday",
    ],
)
def test_reads_a_date(text):
    assert parse_date(text, build_context()).value == date(2027, 1, 15)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0500", timedelta(hours=5)),
        ("0740hrs", timedelta(hours=7, minutes=40)),
        ("9.20pm", timedelta(hours=21, minutes=20)),
        ("下午3點半", timedelta(hours=15, minutes=30)),
        ("中午12:30", timedelta(hours=12, minutes=30)),
        ("凌晨12點", timedelta(hours=0)),
        ("清晨四點一刻", timedelta(hours=4, minutes=15)),
        ("quarter to six in the evening", timedelta(hours=17, minutes=45)),
        ("six oh five a m", timedelta(hours=6, minutes=5)),
        ("晚上12點", timedelta(hours=24)),
        ("早上差十分六點", timedelta(hours=5, minutes=50)),
        ("下午差一刻一點", timedelta(hours=12, minutes=45)),
        ("晚上八點差5分", timedelta(hours=19, minutes=55)),
    ],
)
def test_reads_a_time(text, expected):
    assert parse_time(text, build_context()).value == expected


@pytest.mark.parametrize(("locale", "expected"), [("en-US", date(2027, 2, 3)), ("en-GB", date(2027, 3, 2))])
def test_locale_orders_day_and_month(locale, expected):
    assert parse_date("2/3", build_context(locale=locale)).value == expected


def test_weekday_overrides_the_locale():
    assert parse_date("Wed 3/2", build_context(locale="en-US")).value == date(2027, 2, 3)


def test_today_is_the_next_occurrence():
    assert parse_date("1/12", build_context()).value == date(2027, 1, 12)


def test_recent_date_rolls_over_with_a_correction():
    reading = parse_date("1/5", build_context())

    assert (reading.value, reading.reason_code) == (date(2028, 1, 5), "date_rolled_over")
    assert reading.alternative == date(2027, 1, 5)


def test_doubts_a_date_that_contradicts_its_weekday():
    assert parse_date("1/15(六)", build_context()).reason_code == "weekday_mismatch"


def test_rejects_a_day_that_does_not_exist():
    assert parse_date("2027/2/29", build_context()) is None


def test_guessed_half_of_the_day_offers_the_other():
    hint = parse_one("1/20 七點 板橋送機").hints["pickupAt"]

    assert (hint.reason_code, hint.alternative_value) == ("half_day_guessed", "2027-01-20T11:00:00.000Z")


def test_flight_time_settles_the_half_of_the_day():
    assert parse_fields("1/20 板橋送機 BR12 19:20起飛 四點出發")["pickupAt"] == "2027-01-20 16:00"


def test_landing_time_alone_is_also_the_pickup():
    fields = parse_fields("1/20 BR12 21:10落地 接板橋")

    assert fields["pickupAt"] == fields["flightAt"] == "2027-01-20 21:10"


def test_departure_time_alone_is_not_the_pickup():
    fields = parse_fields("1/20 BR12 08:50起飛 板橋送機")

    assert (fields["pickupDate"], fields.get("pickupAt")) == ("2027-01-20", None)


def test_pickup_for_a_flight_after_midnight_is_the_day_before():
    assert parse_fields("1/22 00:10 EK367起飛 21:00上車 永和送機")["pickupAt"] == "2027-01-21 21:00"


def test_adds_minutes_after_landing():
    text = "Flight: BR12 lands 20 Jan 19:50\nPick up: TPE, 45 mins after landing\nDrop off: Banqiao"

    assert parse_fields(text)["pickupAt"] == "2027-01-20 20:35"


def test_charter_hours_cross_midnight():
    assert parse_fields("1/20 包車 晚上7點起6小時 台北車站出發")["dropoffAt"] == "2027-01-21 01:00"


def test_times_are_in_the_device_time_zone():
    order = parse_one("20 July 06:00 SW19 to Heathrow", time_zone="Europe/London", locale="en-GB")

    assert order.extracted.model_dump(mode="json")["pickupAt"] == "2027-07-20T05:00:00.000Z"


def test_ignores_the_send_time_of_a_chat_line():
    assert parse_fields("08:41 小美 1/20 早上6點 內湖送機")["pickupAt"] == "2027-01-20 06:00"


@pytest.mark.parametrize("text", ["明年3月5日", "明年 3/5"])
def test_next_year_sets_the_year(text):
    assert parse_date(text, build_context()).value == date(2028, 3, 5)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("上週五", date(2027, 1, 8)), ("上上禮拜一", date(2026, 12, 28)), ("last Friday", date(2027, 1, 8))],
)
def test_weekday_of_an_earlier_week_is_a_past_date(text, expected):
    reading = parse_date(text, build_context())

    assert (reading.value, reading.reason_code) == (expected, "date_in_past")


def test_weekday_of_an_earlier_week_gives_way_to_another_date():
    assert parse_fields("跟上週五一樣 1/20 05:30 板橋送機")["pickupAt"] == "2027-01-20 05:30"


def test_last_character_of_a_period_is_no_week_offset():
    assert parse_fields("晚上週五 8點 板橋送機")["pickupAt"] == "2027-01-15 20:00"
