import pytest

from tests.support.parsing import parse_fields, parse_one

TRIP = "1/20 05:30 板橋送機"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("收1300回200", {"fare": "1300.00", "commissionAmount": "200.00"}),
        ("收900補200", {"fare": "1100.00", "passengerPayableAmount": "900.00"}),
        ("客收1500 結算價1100", {"fare": "1500.00", "commissionAmount": "400.00"}),
        ("車資5500 訂金1000", {"fare": "5500.00", "amountPaid": "1000.00"}),
        ("650 平台已付", {"fare": "650.00", "passengerPayableAmount": "0.00", "paymentMethod": "platform"}),
        ("1100 月結", {"fare": "1100.00", "passengerPayableAmount": "0.00"}),
        ("田中一郎 2位", {"passengerName": "田中一郎"}),
        ("一千二 收現", {"fare": "1200.00", "paymentMethod": "cash"}),
        ("2大1小 行李2大1小", {"paxCount": 3, "luggageCount": 3}),
        ("9人座 4人 28吋2件", {"paxCount": 4, "luggageCount": 2, "vehicleType": "9人座"}),
        ("安椅增高各一", {"childSeats": 2}),
        ("tr 875", {"flightNo": "TR875"}),
        ("長榮一九五", {"flightNo": "BR195"}),
        ("王小姐 886912345678", {"passengerName": "王小姐", "passengerPhone": "+886912345678"}),
        ("電話洞九么兩三四五六拐八", {"passengerPhone": "+886912345678"}),
        ("需要輪椅", {"specialNeeds": "需要輪椅"}),
        ("\n備註：到了先打電話", {"notes": "到了先打電話"}),
        ("\n來源：晴川旅行社", {"sourceName": "晴川旅行社"}),
    ],
)
def test_reads_details(text, expected):
    assert parse_fields(f"{TRIP} {text}").items() >= expected.items()


@pytest.mark.parametrize(
    ("text", "absent_key"),
    [
        ("\n司機：游志誠\n電話：0988207316", "passengerPhone"),
        ("\n客服 04-2236-7719", "passengerPhone"),
        ("\n電話：0912", "passengerPhone"),
        ("\n夜間23:00-06:00加收200", "fare"),
        ("\n訂單編號：AB1234", "flightNo"),
        ("\n行李：\n人數：3", "luggageCount"),
        (" 不需要安全座椅", "childSeats"),
        (" 99人", "paxCount"),
    ],
)
def test_leaves_a_field_empty(text, absent_key):
    assert absent_key not in parse_fields(TRIP + text)


def test_four_digits_are_a_time_before_the_route_and_a_fare_after_it():
    fields = parse_fields("1/20 1800新竹送 1800")

    assert (fields["pickupAt"], fields["fare"]) == ("2027-01-20 18:00", "1800.00")


def test_implied_airport_has_low_confidence():
    order = parse_one(TRIP)

    assert (order.extracted.airport, order.hints["airport"].reason_code) == ("TPE", "inferred")


def test_airport_namesake_after_the_fetch_verb_is_the_district():
    fields = parse_fields("1/20 01:40接松山")

    assert (fields["airport"], fields["destText"]) == ("TPE", "松山")


def test_keeps_the_original_spelling_of_an_address():
    assert parse_fields("1/20 05:30 臺北市大安區自由路5號 送機")["originText"] == "臺北市大安區自由路5號"


def test_rejoins_a_wrapped_address():
    text = "日期：1/20\n時間：05:30\n上車地址：高雄市三民區鼎\n山街312號\n下車地址：小港機場"

    assert parse_fields(text)["originText"] == "高雄市三民區鼎山街312號"


def test_locates_both_ends_and_the_stops():
    fields = parse_fields("1/20 22:45 桃機接南屯+烏日")

    assert fields["originLat"] == pytest.approx(25.08, abs=0.02)
    assert fields["stops"][0]["lat"] == pytest.approx(24.14, abs=0.03)
    assert fields["destLat"] == pytest.approx(24.10, abs=0.04)


def test_spans_count_utf16_code_units():
    text = "🚐🚐 1/20 05:30 板橋送機 BR198"
    code_units = text.encode("utf-16-le")

    spans = parse_one(text).spans

    marked = {
        name: code_units[2 * span.start : 2 * span.end].decode("utf-16-le") for name, span in spans.items()
    }
    assert marked.items() >= {"pickupDate": "1/20", "pickupAt": "05:30", "flightNo": "BR198"}.items()


def test_unexplained_time_lowers_the_confidence_of_the_pickup():
    assert "pickupAt" in parse_one("1/20 05:30 板橋送機 06:10").hints


def test_doubts_every_field_of_a_transcript():
    order = parse_one("tomorrow at five p m from the grand hyatt to taoyuan airport", input_kind="speech")

    assert order.hints.keys() == order.confidence.keys()


def test_reads_homophones_of_numbers_in_a_transcript():
    text = "tomorrow five p m grand hyatt to taoyuan airport terminal to for passengers"

    assert parse_fields(text, input_kind="speech").items() >= {"terminal": "2", "paxCount": 4}.items()


def test_name_after_a_place_is_not_part_of_it():
    fields = parse_fields("1/28 13:40 桃園機場 接機 TG632 送 西門町 Somchai 5位")

    assert (fields["destText"], fields["passengerName"]) == ("西門町", "Somchai")


def test_heading_row_labels_the_cells_of_a_table():
    fields = parse_fields("Date | Time | From | To | Pax\n20 Jan | 07:00 | Banqiao | TPE | 3")

    assert fields.items() >= {"originText": "Banqiao", "direction": "to_airport", "paxCount": 3}.items()


def test_booking_timestamp_is_not_the_pickup():
    text = "預訂時間：2027-01-12 08:58\n用車：2027-01-20 05:30\n板橋送機"

    assert parse_fields(text)["pickupAt"] == "2027-01-20 05:30"


@pytest.mark.parametrize("address", ["和平東路二段100號", "安和路一段5號", "至善路二段221號"])
def test_keeps_a_cue_character_of_a_street_name(address):
    assert parse_fields(f"1/20 08:00 {address} 送機 桃機")["originText"] == address


@pytest.mark.parametrize(
    ("price", "expected"),
    [
        ("1.200,50 €", "1200.50"),
        ("€1.200", "1200.00"),
        ("85,50 EUR", "85.50"),
        ("\nPrice: 1.200,50", "1200.50"),
        ("€1,200.50", "1200.50"),
    ],
)
def test_reads_an_amount_with_either_decimal_separator(price, expected):
    text = f"20 Jan 05:30 Hotel Adlon to BER airport {price}"

    assert parse_fields(text, time_zone="Europe/Berlin", locale="en-GB")["fare"] == expected


@pytest.mark.parametrize(
    ("route", "station"),
    [
        ("板橋到桃園機場捷運A8站", "桃園機場捷運A8站"),
        ("板橋到桃機捷運A18站", "桃機捷運A18站"),
        ("from Taipei 101 to Taoyuan Airport MRT A8 Station", "Taoyuan Airport MRT A8 Station"),
    ],
)
def test_station_of_an_airport_metro_line_is_not_the_airport(route, station):
    fields = parse_fields(f"1/20 05:30 {route}")

    assert (fields["direction"], fields["destText"]) == ("other", station)


def test_metro_station_at_a_terminal_is_the_airport():
    assert parse_fields("1/20 05:30 板橋到桃園機場捷運第一航廈站")["direction"] == "to_airport"


@pytest.mark.parametrize(
    ("route", "name"),
    [
        ("SQ878 桃機T2→台北W飯店 Tan Wei Ling 2位", "Tan Wei Ling"),
        ("桃機T2接 TG634 Somchai 2位 到台北W飯店", "Somchai"),
    ],
)
def test_latin_name_before_a_chinese_count_is_the_passenger(route, name):
    fields = parse_fields(f"1/20 19:30 {route}")

    assert (fields["passengerName"], fields["destText"]) == (name, "台北W飯店")


def test_source_owes_the_whole_payout_of_a_prepaid_trip():
    fields = parse_fields("1/20 05:30 板橋送機 已刷卡 司機實拿1150")

    amounts = [fields.get(key) for key in ("passengerPayableAmount", "commissionAmount", "amountPaid")]
    assert amounts == ["0.00", "0.00", None]


def test_surcharge_note_ends_before_the_commission():
    assert parse_fields("1/20 05:30 板橋送機 收1400 夜間加成200 回150")["notes"] == "夜間加成200"
