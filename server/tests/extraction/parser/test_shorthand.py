"""Values that a writer abbreviates or leaves to be inferred. The capture time is 12 January 2027, 09:00."""

import pytest

from tests.support.parsing import parse_all_fields, parse_fields, parse_one

LONDON = {"time_zone": "Europe/London", "locale": "en-GB"}
DEPARTURE = "1/20 05:30 板橋送機"
ROUND_TRIP = f"{DEPARTURE}\n1/25 21:00 接機回板橋"
HEATHROW_RUN = "20 Jan 6am from 14 Elm Road to Heathrow"


@pytest.mark.parametrize(
    ("time", "expected"), [("晚8:30", "20:30"), ("晚8點", "20:00"), ("早9", "09:00"), ("下午2", "14:00")]
)
def test_reads_an_abbreviated_time(time, expected):
    assert parse_fields(f"1/20 {time} 板橋送機")["pickupAt"] == f"2027-01-20 {expected}"


def test_applies_an_earlier_period_to_a_digital_time():
    assert parse_fields("明天下午的客人 BR225 1:55到 接機回板橋")["pickupAt"] == "2027-01-13 13:55"


@pytest.mark.parametrize(
    ("text", "expected"), [("明天下午的飛機 9:30來接", "09:30"), ("下午跟你確認過 明天5:30", "05:30")]
)
def test_ignores_an_earlier_period_that_describes_something_else(text, expected):
    assert parse_fields(f"{text} 板橋送機")["pickupAt"] == f"2027-01-13 {expected}"


def test_reads_english_text_on_the_12_hour_clock_in_a_chinese_locale():
    text = "20 Jan from 100 Songren Rd to Taoyuan Airport. His flight is at 5:45pm so leave at 2:30"

    assert parse_fields(text)["pickupAt"] == "2027-01-20 14:30"


@pytest.mark.parametrize(
    "text",
    [
        "1/20要從板橋去桃園機場坐飛機你早上五點來好不好",
        "1/20 早上8:20的飛機 5:00到汐止康寧街169巷31號",
        "1/20 0500hrs DEP Regent Hotel to TPE",
        "1/20 早上五點結束在台北小巨蛋門口載六個人回板橋",
        "日期：1/20\n起飛 ETD：08:25\n出車 Depart hotel：05:00\n上車：君悅飯店\n目的地：桃園機場",
    ],
)
def test_finds_the_pickup_time_by_an_indirect_cue(text):
    assert parse_fields(text)["pickupAt"] == "2027-01-20 05:00"


def test_subtracts_the_lead_from_the_departure_time():
    fields = parse_fields("1/20 CI100 9:00起飛 起飛前三小時來接 板橋文化路一段100號")

    assert fields["pickupAt"] == "2027-01-20 06:00"


def test_tells_the_pickup_time_from_the_time_due_at_the_airport():
    text = "20 Jan, she needs to be at Heathrow T5 for 07:30, so collection from 14 Elm Road at 05:15"

    assert parse_fields(text, **LONDON)["pickupAt"] == "2027-01-20 05:15"


def test_reads_a_deadline_at_the_airport_as_a_departure():
    assert parse_fields("1/20 11點的飛機 8點要到機場 板橋文化路一段100號")["direction"] == "to_airport"


def test_tells_the_route_of_the_flight_from_that_of_the_car():
    text = "We're on the 07:40 to Malaga from Stansted on 2 Feb, so 4:15 please. 22 Beech Avenue"

    assert parse_fields(text, **LONDON)["direction"] == "to_airport"


def test_flags_the_direction_when_a_pickup_label_may_describe_only_the_time():
    order = parse_one("出發：1/20 19:30 桃機T2 BR87\n地址：新竹市經國路二段240號")

    assert order.confidence["direction"] < 0.8


@pytest.mark.parametrize(
    "text",
    [
        "家：新竹市經國路二段240號\n出發：1/20 05:30 桃機T2 BR87\n回來：1/27 BR88 18:55落地",
        "1/20\n送\n0400 板橋 800\n接\n1830 中和 900",
    ],
)
def test_takes_directions_from_short_headings(text):
    assert [trip["direction"] for trip in parse_all_fields(text)] == ["to_airport", "from_airport"]


def test_splits_a_list_on_one_line():
    trips = parse_all_fields("1/27 送機 0350 永和 1000 / 0620 中和 900")

    assert [(trip["originText"], trip["direction"]) for trip in trips] == [
        ("永和", "to_airport"),
        ("中和", "to_airport"),
    ]


def test_shares_the_hotel_of_a_heading():
    text = (
        "Wedding guests arriving Feb 2 at Taoyuan, all staying at the Grand Mayfull:\n"
        "• Ruth Kaplan, CI7, lands 05:25\n• Ann Lee, OZ713, lands 15:50"
    )

    assert [trip["destText"] for trip in parse_all_fields(text)] == ["the Grand Mayfull"] * 2


def test_reads_the_text_columns_of_a_tab_separated_row():
    fields = parse_fields(
        "日期\t時間\t客人\t終點\t起點\t航班\t人數\n2/1\t14:35\tMr. Xu\t綠舞\t桃機 T2\tBR87\t2"
    )

    assert (fields["passengerName"], fields["destText"], fields["paxCount"]) == ("Mr. Xu", "綠舞", 2)


def test_counts_the_start_of_a_chain_as_a_stop():
    stops = parse_fields("1/26 包車8H 9點西門町出發 外澳>羅東夜市 回西門町")["stops"]

    assert [stop["text"] for stop in stops] == ["外澳", "羅東夜市"]


def test_reads_a_return_time_before_its_verb():
    assert parse_fields("2/12 包車 0830 台北凱撒出發 九份 1830回飯店 5000")["fare"] == "5000.00"


@pytest.mark.parametrize(
    ("prices", "expected"),
    [
        ("送機1000 接機1100", ["1000.00", "1100.00"]),
        ("去程1000回程1100", ["1000.00", "1100.00"]),
        ("兩趟各1500", ["1500.00", "1500.00"]),
    ],
)
def test_gives_each_leg_its_price(prices, expected):
    assert [trip["fare"] for trip in parse_all_fields(f"{ROUND_TRIP}\n{prices}")] == expected


def test_takes_the_negotiated_price():
    assert parse_fields(f"{DEPARTURE} 本來講一千六 後來談到一千八")["fare"] == "1800.00"


def test_flags_a_fare_beside_another_offer():
    assert parse_one(f"{HEATHROW_RUN}, you quoted £65, let's go with £60", **LONDON).confidence["fare"] < 0.8


@pytest.mark.parametrize("price", ["1 200,50 €", "Price: 1 200,50 €", "total 1 200,50 euros", "€1 200,50"])
def test_reads_thousands_separated_by_a_space(price):
    assert parse_fields(f"{HEATHROW_RUN}\n{price}", **LONDON)["fare"] == "1200.50"


def test_keeps_a_count_out_of_the_amount_after_it():
    assert parse_fields(f"{HEATHROW_RUN} pax 2 150 €", **LONDON)["fare"] == "150.00"


@pytest.mark.parametrize("text", ["NT.1100", "手機0935221846 1100"])
def test_reads_a_fare_at_the_end_of_a_line(text):
    assert parse_fields(f"{DEPARTURE} {text}")["fare"] == "1100.00"


@pytest.mark.parametrize(
    ("party", "pax_count"),
    [("me, my wife and two kids", 4), ("I'm with my wife and our baby", 3), ("just the one", 1)],
)
def test_counts_the_writer_in_a_party(party, pax_count):
    assert parse_fields(f"{HEATHROW_RUN}, {party}", **LONDON)["paxCount"] == pax_count


@pytest.mark.parametrize(
    ("text", "name"), [("姓名：黃 綺雯", "黃 綺雯"), ("0934719560找我 池小姐", "池小姐")]
)
def test_reads_a_name_after_a_space(text, name):
    assert parse_fields(f"{DEPARTURE}\n{text}")["passengerName"] == name


@pytest.mark.parametrize("title", ["派單", "調度", "客人"])
def test_reads_the_order_after_a_bracketed_title(title):
    assert parse_fields(f"【{title}】{DEPARTURE} 900")["pickupAt"] == "2027-01-20 05:30"


def test_starts_a_range_before_its_end():
    assert parse_fields("明天十點到十八點包車 從台南晶英出發")["pickupAt"] == "2027-01-13 10:00"


def test_reads_a_lone_return_leg_as_an_arrival():
    assert parse_fields("1/21 回程 BR159 21:25 三重 王小姐")["direction"] == "from_airport"


def test_reads_the_time_at_which_a_flight_is_due():
    fields = parse_fields("Heathrow pick up 20 Jan, AA100 due 06:20, to The Savoy. Meet at 07:00", **LONDON)

    assert (fields["flightAt"], fields["pickupAt"]) == ("2027-01-20 06:20", "2027-01-20 07:00")
