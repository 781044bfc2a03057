from tests.support.parsing import parse_fields


def test_reads_a_typed_order():
    fields = parse_fields(
        "15/10 06:30 Taoyuan Airport T2 to Xinyi district, flight BR198, 3 pax 4 bags", locale="en-US"
    )

    assert (
        fields.items()
        >= {
            "pickupAt": "2027-10-15 06:30",
            "direction": "from_airport",
            "airport": "TPE",
            "terminal": "2",
            "destText": "Xinyi district",
            "flightNo": "BR198",
            "paxCount": 3,
            "luggageCount": 4,
        }.items()
    )
