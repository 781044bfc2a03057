"""Values that must be worked out or told from distractors. The capture time is 12 January 2027, 09:00."""

import pytest

from tests.support.parsing import dump_fields, parse_all, parse_all_fields, parse_fields, parse_one

LONDON = {"time_zone": "Europe/London", "locale": "en-GB"}
DEPARTURE = "1/20 05:30 板橋送機"
HEATHROW_RUN = "20 Jan 6am from 14 Elm Road to Heathrow"


@pytest.mark.parametrize(
    ("party", "pax_count"),
    [("我帶爸媽", 3), ("我跟我妹", 2), ("我和太太還有女兒", 3), ("王先生及眷屬3名", 4), ("仨人", 3)],
)
def test_works_out_a_chinese_party(party, pax_count):
    assert parse_fields(f"{DEPARTURE} {party}")["paxCount"] == pax_count


@pytest.mark.parametrize(
    ("party", "pax_count"),
    [("my wife, her mother and me", 3), ("me and my parents", 3), ("Ann Lee + husband", 2), ("team of 5", 5)],
)
def test_works_out_an_english_party(party, pax_count):
    assert parse_fields(f"{HEATHROW_RUN}, {party}", **LONDON)["paxCount"] == pax_count


def test_counts_bags_with_an_unknown_adjective():
    assert parse_fields(f"{HEATHROW_RUN}, 3 ski bags", **LONDON)["luggageCount"] == 3


def test_ignores_the_capacity_in_parentheses():
    assert parse_fields(f"{HEATHROW_RUN}, saloon (max 4 passengers), 2 passengers", **LONDON)["paxCount"] == 2


@pytest.mark.parametrize("heading", ["人數\t行李", "人\t件"])
def test_reads_the_count_columns_of_a_table(heading):
    rows = "1/20\t05:30\t板橋\t桃機\t3\t2\n1/21\t06:30\t新店\t桃機\t1\t4"

    trips = parse_all_fields(f"日期\t時間\t上車\t下車\t{heading}\n{rows}")

    assert [(trip["paxCount"], trip["luggageCount"]) for trip in trips] == [(3, 2), (1, 4)]


@pytest.mark.parametrize(
    ("sentence", "name"),
    [
        ("Wiremu Parata here.", "Wiremu Parata"),
        ("Many thanks in advance. Wiremu Parata", "Wiremu Parata"),
        ("Ask for Wiremu, on 07590 461283", "Wiremu"),
        ("It's the Parata job", "Parata"),
    ],
)
def test_reads_a_name_without_a_title(sentence, name):
    assert parse_fields(f"{HEATHROW_RUN}. {sentence}", **LONDON)["passengerName"] == name


@pytest.mark.parametrize(
    ("text", "name"), [("宮先生", "宮先生"), ("找小陳", "小陳"), ("\n乘客：LE VAN HUNG", "LE VAN HUNG")]
)
def test_reads_a_name_that_resembles_other_words(text, name):
    assert parse_fields(f"{DEPARTURE} 2位 {text}")["passengerName"] == name


@pytest.mark.parametrize("prices", ["1100+1300", "去1100 回1300", "1100 回程1300"])
def test_gives_each_leg_its_fare(prices):
    trips = parse_all_fields(f"去程 {DEPARTURE}\n回程 1/25 21:00 接機 BR197\n{prices}")

    assert [float(trip["fare"]) for trip in trips] == [1100, 1300]


@pytest.mark.parametrize(
    ("change", "clock"), [("延後一小時", "06:30"), ("提早半小時", "05:00"), ("往後延20分鐘", "05:50")]
)
def test_moves_the_pickup_by_an_interval(change, clock):
    order = parse_one(f"王小姐 1/20 05:30 那趟{change}")

    assert dump_fields(order.extracted)["pickupAt"] == f"2027-01-20 {clock}"


def test_a_change_by_an_interval_matches_the_old_time():
    order = parse_one("Mr Cole 20 Jan 6am, make it an hour later", **LONDON)

    assert dump_fields(order.match_fields, "Europe/London")["pickupAt"] == "2027-01-20 06:00"


@pytest.mark.parametrize(
    "remark", ["提早10分鐘到", "如果班機延誤一小時再通知", "\n收到 中壢會多停一點嗎", "車次 0633"]
)
def test_a_remark_does_not_move_the_pickup(remark):
    assert parse_fields(f"{DEPARTURE} {remark}")["pickupAt"] == "2027-01-20 05:30"


@pytest.mark.parametrize(
    ("text", "clock"),
    [
        ("20 Jan ten to midnight from 14 Elm Road to Heathrow", "23:50"),
        ("20 Jan 9p from 14 Elm Road to Heathrow", "21:00"),
        ("20 Jan from 14 Elm Road, Ann leaves at 6am for Heathrow", "06:00"),
        ("20 Jan as directed from the Savoy 3pm until 1am", "15:00"),
        ("20 Jan Heathrow to 14 Elm Road, BA12 9.20am, meet 30 mins after landing", "09:50"),
    ],
)
def test_reads_the_pickup_time_of_english_prose(text, clock):
    assert parse_fields(text, **LONDON)["pickupAt"] == f"2027-01-20 {clock}"


def test_splits_shorthand_trips_on_one_line():
    trips = parse_all_fields("1/20 0500板橋送900、1300新店送1000、2200接土城900")

    assert [trip["pickupAt"][-5:] for trip in trips] == ["05:00", "13:00", "22:00"]


def test_a_return_to_the_same_address_is_a_second_trip():
    trips = parse_all_fields("1/20\n0700 板橋→松機\n2100落地 B78822 松機→原址")

    assert [trip["direction"] for trip in trips] == ["to_airport", "from_airport"]


def test_a_denied_value_replaces_its_earlier_mention():
    assert parse_fields("1/20 05:30 板橋到松山機場 不是松山 是桃園機場")["airport"] == "TPE"


def test_keeps_a_common_word_in_a_hotel_name():
    assert parse_fields("20 Jan 06:00 Heathrow > Hotel Holiday", **LONDON)["destText"] == "Hotel Holiday"


def test_an_offer_of_an_empty_car_is_no_order():
    assert parse_all("1/20 09:00 桃機空車回新竹 七座 有單丟給我 0912345678") == []


@pytest.mark.parametrize(
    ("text", "field_name"),
    [
        (f"{DEPARTURE} 來回 1100", "direction"),
        (f"{DEPARTURE} 桃園機場或松山機場", "airport"),
        (f"{DEPARTURE} 大概等40分鐘", "pickupAt"),
        (f"{DEPARTURE} 車資1100 總共1400", "fare"),
        ("1/20 05:30 送機 從板橋幸福自己來旅店出發", "originText"),
    ],
    ids=["round trip as one order", "two airports", "unused interval", "two prices", "cut name"],
)
def test_flags_a_value_with_a_competitor(text, field_name):
    assert parse_one(text).confidence[field_name] < 0.8


def test_multiplies_the_bags_of_each_person():
    assert parse_fields(f"{HEATHROW_RUN}, 3 people, 2 bags each", **LONDON)["luggageCount"] == 6


def test_reads_the_new_size_of_a_party():
    assert parse_fields(f"{DEPARTURE} 人數從2個變5個")["paxCount"] == 5


@pytest.mark.parametrize(
    "text",
    [
        "日期：1/20\n司機抵達時間：05:30\n板橋送機",
        "DEP 1/20 0530hrs\n板橋→桃機",
        "🛫 1/20 05:30 板橋出發→桃機 CI100",
    ],
)
def test_a_flight_word_may_describe_the_car(text):
    assert parse_fields(text)["pickupAt"] == "2027-01-20 05:30"


def test_a_street_with_a_house_number_may_contain_a_cue():
    assert parse_fields("1/20 05:30 送機\n上車地點：新莊區中原路12號")["originText"] == "新莊區中原路12號"


def test_splits_numbered_groups_in_prose():
    trips = parse_all_fields("1/20第一組早上8點從板橋去桃園機場。第二組下午3點到松山機場，接客人回新店。")

    assert [trip["airport"] for trip in trips] == ["TPE", "TSA"]


def test_splits_labeled_stops_at_commas():
    text = "Day tour 20 Jan 9am, 8 hours\nPickup: The Savoy\nStops: Windsor Castle, Borough Market"

    assert len(parse_fields(text, **LONDON)["stops"]) == 2


def test_calling_off_a_ride_cancels_it():
    assert parse_one("Please call off tomorrow's 6am ride to Heathrow", **LONDON).intent == "cancel"
