import pytest

from tests.support.parsing import dump_fields, parse_all, parse_all_fields, parse_one

LIST = "1/20 小車 $750\n04:15深坑送\n05:50三重送 $900\n1/21\n📌休旅\n22:10接樹林"


def list_values(text, key):
    return [fields.get(key) for fields in parse_all_fields(text)]


def test_list_items_inherit_the_latest_date():
    assert list_values(LIST, "pickupAt") == ["2027-01-20 04:15", "2027-01-20 05:50", "2027-01-21 22:10"]


def test_list_items_inherit_the_latest_vehicle():
    assert list_values(LIST, "vehicleType") == ["小車", "小車", "休旅"]


def test_list_item_overrides_the_heading():
    assert list_values(LIST, "fare") == ["750.00", "900.00", "750.00"]


def test_order_text_is_the_items_own_line():
    assert list_values(LIST, "orderText")[1] == "05:50三重送 $900"


def test_bundle_price_is_no_fare():
    assert list_values("1/20 0500新店送+0730接內湖 一套1500", "fare") == [None, None]


def test_list_items_keep_their_own_passengers():
    assert list_values("1/20 0500 板橋送機 王先生\n1/20 0700 新莊送機", "passengerName") == ["王先生", None]


def test_return_leg_goes_back_to_the_same_address():
    text = "去程 1/20 05:00 土城區金城路316號 送機\n回程 1/25 JX805 23:20抵達 送回原址"

    assert list_values(text, "destText")[1] == "土城區金城路316號"


def test_each_leg_takes_its_own_later_fare():
    text = "去程 1/20 05:00 土城送機\n回程 1/25 23:20抵達\n去程1100 回程1200"

    assert list_values(text, "fare") == ["1100.00", "1200.00"]


def test_charter_itinerary_is_one_order():
    text = "包車 1/30\n08:30 台北車站出發\n10:00 野柳\n12:00 九份\n18:00 回台北車站"

    assert [stop.text for stop in parse_one(text).extracted.stops] == ["野柳", "九份"]


def test_repeated_post_is_one_order():
    post = "1/20 05:30 送機\n板橋區文化路一段188號\n2位 800"

    assert len(parse_all(f"{post}\n\n{post}")) == 1


def test_correction_within_a_new_order_creates_it_with_the_final_value():
    order = parse_one("1/30早上7點 汐止去桃機\n不好意思 改6點半好了")

    assert (order.intent, dump_fields(order.extracted)["pickupAt"]) == ("create", "2027-01-30 06:30")


@pytest.mark.parametrize("text", ["改5點半", "make it 6:15", "1/20 王先生那趟 人數改4位"])
def test_recognizes_a_change(text):
    assert parse_one(text).intent == "update"


def test_change_without_a_date_has_no_date_span():
    assert parse_one("改5點半").spans.keys() == {"pickupAt"}


def test_change_identifies_the_trip_by_its_old_values():
    order = parse_one("Please change my pickup on Jan 20 from 5:30am to 6:15am, flight BR12")

    assert (
        dump_fields(order.match_fields).items()
        >= {"pickupAt": "2027-01-20 05:30", "flightNo": "BR12"}.items()
    )
    assert dump_fields(order.extracted)["pickupAt"] == "2027-01-20 06:15"


def test_change_does_not_guess_a_route():
    assert parse_one("航班改了 原本BR198改成BR196").extracted.airport is None


def test_cancellation_has_match_fields_and_no_values():
    order = parse_one("明天王先生BR198那趟取消")

    assert (order.intent, dump_fields(order.extracted).keys()) == ("cancel", {"orderText"})
    assert dump_fields(order.match_fields) == {
        "pickupDate": "2027-01-13",
        "flightNo": "BR198",
        "passengerName": "王先生",
    }


def test_changes_and_cancellations_stay_apart_from_new_orders():
    text = "1/19 08:45 北投送機 900\n1/19 22:25 接機 BR195 到南港\n1/20 王小姐 改成 05:30\n1/25 李先生 取消"

    assert [order.intent for order in parse_all(text)] == ["create", "create", "update", "cancel"]


def test_cancels_a_list_item_by_its_position():
    text = "1. 1/20 05:00 板橋→桃機\n2. 1/20 09:00 松機→宜蘭\n3. 1/21 13:00 新莊→桃機\n第2趟取消"

    assert [order.intent for order in parse_all(text)] == ["create", "cancel", "create"]


def test_cancellation_policy_cancels_nothing():
    assert parse_one("1/20 05:30 板橋送機\n出發前48小時內取消恕不退費").intent == "create"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "請問明天早上有空嗎",
        "國道2號往桃園機場方向事故 07:30還沒排除",
        "機場接送 台北到桃機只要899起 預約專線0912345678",
        "1月份對帳\n1/3 板橋送機 900\n1/5 接機 新店 1000\n合計1900 已匯款",
        "Thanks again for the ride yesterday! We made our 9:40 flight.",
    ],
)
def test_finds_no_order_in_chatter(text):
    assert parse_all(text) == []


@pytest.mark.parametrize("text", ["1/20的車不要取消 照舊", "1/20 王先生 別取消"])
def test_a_negated_cancellation_cancels_nothing(text):
    assert "cancel" not in [order.intent for order in parse_all(text)]


def test_two_cars_at_one_time_on_one_route_are_two_orders():
    orders = parse_all("1/20 05:30 送機 板橋 桃機 4人 1100\n1/20 05:30 送機 板橋 桃機 7人 1500")

    assert [order.extracted.pax_count for order in orders] == [4, 7]


def test_identical_lines_without_a_passenger_are_two_orders():
    assert list_values("1/20\n0500 板橋送機 800\n0500 板橋送機 800", "pickupAt") == ["2027-01-20 05:00"] * 2


def test_second_of_two_identical_lines_is_flagged():
    orders = parse_all("1/20\n0500 板橋送機 800\n0500 板橋送機 800")

    assert ["pickupAt" in order.hints for order in orders] == [False, True]


def test_identical_lines_with_a_passenger_are_one_order():
    assert len(parse_all("1/20 0500 板橋送機 王先生\n1/20 0500 板橋送機 王先生")) == 1


def test_round_trip_total_is_divided_between_the_legs():
    text = "去程 1/20 05:00 土城送機\n回程 1/25 BR183 20:40抵達\n來回共2400"

    assert list_values(text, "fare") == ["1200.00", "1200.00"]


def test_line_that_a_chat_log_sends_twice_is_one_order():
    assert len(parse_all("08:55 大頭 1/20 0900 桃機接士林 950\n08:58 大頭 1/20 0900 桃機接士林 950")) == 1
