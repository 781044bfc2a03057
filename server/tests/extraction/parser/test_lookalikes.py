"""Text that resembles a value of another kind. The capture time is 12 January 2027, 09:00."""

import pytest

from tests.support.parsing import parse_all, parse_all_fields, parse_fields, parse_one

LONDON = {"time_zone": "Europe/London", "locale": "en-GB"}
DEPARTURE = "1/20 05:30 板橋送機"


@pytest.mark.parametrize("place", ["圓山飯店", "元智大學"])
def test_reads_no_currency_from_the_start_of_a_place(place):
    fields = parse_fields(f"1/20 1000 {place}→桃機 900")

    assert (fields["originText"], fields["fare"]) == (place, "900.00")


@pytest.mark.parametrize("cover", ["要500萬乘客險", "需投保500萬"])
def test_reads_no_fare_from_insurance_cover(cover):
    assert parse_fields(f"{DEPARTURE}\n{cover}").get("fare") is None


def test_reads_t6_as_a_van_in_taiwan():
    fields = parse_fields("1/20 14:48 高鐵左營站-墾丁凱撒 T6 2500")

    assert (fields["vehicleType"], fields["direction"]) == ("T6", "other")


def test_reads_a_denied_airport_as_a_local_trip():
    assert parse_fields("不是機場單 明天下午3點 台北101到礁溪老爺 2位")["direction"] == "other"


def test_keeps_the_terminal_in_the_name_of_an_airport_hotel():
    fields = parse_fields("20 Jan 9am from Premier Inn Gatwick North to Brighton station", **LONDON)

    assert (fields["originText"], fields["direction"]) == ("Premier Inn Gatwick North", "other")


@pytest.mark.parametrize("flight", ["CI116", "CI 116"])
def test_reads_no_roc_year_from_a_flight_number(flight):
    assert parse_fields(f"接機 板橋\n航班：{flight} / 01/20 22:20")["flightNo"] == "CI116"


@pytest.mark.parametrize("job_id", ["A0901-2276", "JOB-0901-22"])
def test_reads_no_time_from_a_hyphenated_id(job_id):
    assert parse_fields(f"{job_id}\n1/20 接機 CI16 22:20 板橋")["pickupAt"] == "2027-01-20 22:20"


@pytest.mark.parametrize("deadline", ["Jan 19, 2027", "Tuesday, Jan 19, 2027, 14:35"])
def test_reads_no_time_from_a_cancellation_deadline(deadline):
    text = f"Date: 20 Jan\nFrom: The Savoy\nTo: Heathrow\nFree cancellation until {deadline}."

    assert parse_fields(text, **LONDON).get("pickupAt") is None


@pytest.mark.parametrize("prefix", ["08:52 阿明 有人可以嗎", "08:40 Amy"])
def test_ignores_the_send_time_above_an_order(prefix):
    assert parse_fields(f"{prefix}\n明天0530 板橋送機\n2位 900")["pickupAt"] == "2027-01-13 05:30"


def test_ignores_the_time_of_an_unsent_message():
    assert len(parse_all(f"{DEPARTURE}\n06:08 Mina已收回訊息\n三重 2位 休旅")) == 1


def test_reads_no_label_from_a_gesture():
    fields = parse_fields("1/20想訂車🙋 下午3點在竹北光明六路東一段245號上車到台北大巨蛋")

    assert fields["originText"] == "竹北光明六路東一段245號"


@pytest.mark.parametrize("place", ["至善天下社區", "回音谷民宿", "和苑三井花園飯店"])
def test_keeps_a_cue_that_starts_a_labeled_place(place):
    assert parse_fields(f"時間：1/20 10:15\n上車地點：{place}\n目的地：桃園機場")["originText"] == place


def test_keeps_a_common_character_that_starts_a_venue():
    assert parse_fields("1/20 0900 有馬溫泉→桃機 2100")["originText"] == "有馬溫泉"


@pytest.mark.parametrize(
    "place",
    ["12 New Road", "5 West End Lane", "18 Great Portland Street", "10 Friday Street", "Somerset House"],
)
def test_keeps_a_common_word_in_an_english_place(place):
    assert parse_fields(f"20 Jan 9am from {place} to Heathrow", **LONDON)["originText"] == place


def test_flags_a_place_whose_start_may_have_been_read_as_another_value():
    assert parse_one("1/20 0900 明日大飯店→桃機 1100").confidence["originText"] < 0.8


def test_reads_no_name_from_a_possessive():
    fields = parse_fields("Mum's flight lands at Gatwick 20 Jan 14:20, to 8 Mill Lane", **LONDON)

    assert fields.get("passengerName") is None


def test_ends_a_labeled_sign_at_a_price():
    fields = parse_fields("20 Jan 9am Heathrow to The Savoy. Name board: ACME LTD. £70", **LONDON)

    assert fields["signText"] == "ACME LTD"


@pytest.mark.parametrize("reason", ["Our train got cancelled", "My usual driver cancelled on me"])
def test_creates_an_order_that_replaces_another_carrier(reason):
    text = f"{reason}, can you take us from 14 Elm Road to Heathrow tomorrow at 11am?"

    assert parse_one(text, **LONDON).intent == "create"


def test_cancels_a_trip_whose_train_is_cancelled():
    assert parse_one("高鐵取消了，麻煩明天11點板橋那趟不用來了").intent == "cancel"


def test_keeps_the_address_when_the_return_flight_changes_airport():
    text = (
        "1/18早上十點到內湖行善路398號接他去松山機場。1/21回來改飛桃園，CI504晚上9:50到，送大直樂群二路116號"
    )

    assert parse_all_fields(text)[0]["originText"] == "內湖行善路398號"
