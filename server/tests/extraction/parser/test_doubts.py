"""Values that are flagged or left empty. The capture time is Tuesday 12 January 2027, 09:00."""

import pytest

from tests.support.parsing import parse_fields, parse_one

NEW_YORK = {"time_zone": "America/New_York", "locale": "en-US"}


def test_a_past_year_offers_the_next_occurrence():
    hint = parse_one("2026/1/20 09:00 板橋送機").hints["pickupAt"]

    assert (hint.reason_code, hint.alternative_value) == ("date_in_past", "2027-01-20T01:00:00.000Z")


@pytest.mark.parametrize("time_text", ["March 14 2:30am", "Nov 7 1:30am"], ids=["skipped", "repeated"])
def test_flags_a_time_in_a_clock_change(time_text):
    order = parse_one(f"{time_text} pickup 350 5th Ave to JFK", **NEW_YORK)

    assert order.hints["pickupAt"].reason_code == "clock_change"


@pytest.mark.parametrize("date_text", ["2/30", "2月30日", "農曆1月20日", "農曆正月初三", "農曆初三"])
def test_an_impossible_or_lunar_date_gives_no_day(date_text):
    fields = parse_fields(f"{date_text} 05:30 送機 板橋 桃機")

    assert fields.keys().isdisjoint({"pickupAt", "pickupDate"})


def test_a_lunar_date_goes_to_the_notes():
    assert parse_fields("農曆初三 05:30 送機 板橋 桃機")["notes"] == "農曆初三"


def test_a_lunar_date_does_not_hide_the_calendar_date():
    assert parse_fields("2/8(農曆初三) 05:30 送機 板橋 桃機")["pickupAt"] == "2027-02-08 05:30"


@pytest.mark.parametrize("amount_text", ["USD 50", "US$50", "50美金", "五千日圓", "£40"])
def test_flags_a_fare_in_a_foreign_currency(amount_text):
    order = parse_one(f"1/20 05:30 送機 板橋 桃機 {amount_text}")

    assert order.hints["fare"].reason_code == "foreign_currency"


@pytest.mark.parametrize("amount_text", ["NT$1100", "新台幣1100", "$1100", "1100元"])
def test_does_not_flag_a_fare_in_the_local_currency(amount_text):
    assert "fare" not in parse_one(f"1/20 05:30 送機 板橋 桃機 {amount_text}").hints


def test_a_commission_in_hundreds_offers_the_written_value():
    order = parse_one("1/20 05:30 送機 板橋 桃機 車資1200 回2")

    assert (order.extracted.commission_amount, order.hints["commissionAmount"].alternative_value) == (
        200,
        "2.00",
    )


@pytest.mark.parametrize("payment_text", ["未付清", "還沒付清", "not paid yet"])
def test_a_negated_payment_is_not_paid(payment_text):
    assert "amountPaid" not in parse_fields(f"1/20 05:30 送機 板橋 桃機 NT$1100 {payment_text}")
