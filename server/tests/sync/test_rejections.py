from uuid import uuid4

import pytest

from tests.support.sync import build_change, pull, pull_trip, push

RECORD_ID = str(uuid4())


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fare", "-1"),
        ("fare", "1.005"),
        ("fare", "1000000000000"),
        ("fare", "1e400"),
        ("fare", "NaN"),
        ("paxCount", 0),
        ("paxCount", 61),
        ("luggageCount", 100),
        ("childSeats", 10),
        ("estDurationMin", 2**31),
        ("estKm", float("inf")),
        ("originLat", 91),
        ("status", "done"),
        ("pickupAt", "2027-01-15T05:30:00"),
        ("pickupAt", "0001-01-01T00:00:00+08:00"),
        ("pickupDate", "2027-02-30"),
        ("passengerId", "7"),
        ("stops", [{"lat": 25}]),
        pytest.param("notes", "x" * 20_001, id="long notes"),
    ],
)
def test_invalid_value_is_rejected_with_its_field(signed_in_client, field, value):
    change = build_change(**{field: value})

    assert push(signed_in_client, trips=[change]) == [
        {"id": change["id"], "updatedAt": change["updatedAt"], "code": "invalid_value", "field": field}
    ]


def test_unknown_field_is_rejected_instead_of_dropped(signed_in_client):
    [rejection] = push(signed_in_client, trips=[build_change(tip="100")])

    assert (rejection["code"], rejection["field"]) == ("unknown_field", "tip")


def test_rejection_does_not_affect_other_records(signed_in_client):
    push(signed_in_client, trips=[build_change(paxCount=0), build_change(notes="Gate 5")])

    assert pull_trip(signed_in_client)["notes"] == "Gate 5"


def test_rejection_holds_back_later_changes_of_the_record(signed_in_client):
    changes = [build_change(RECORD_ID, 1, paxCount=0), build_change(RECORD_ID, 2, notes="Gate 5")]

    rejections = push(signed_in_client, trips=changes)

    assert [rejection["code"] for rejection in rejections] == ["invalid_value", "held_back"]
    assert pull(signed_in_client)["trips"] == []


def test_settings_must_have_the_account_id(signed_in_client):
    [rejection] = push(signed_in_client, settings=[build_change(bufferMin=5)])

    assert rejection["field"] == "id"


@pytest.mark.parametrize("change", [None, "trip", {}, {"id": RECORD_ID}, build_change("7")])
def test_change_without_an_identity_fails_the_push(signed_in_client, change):
    response = signed_in_client.post("/sync/push", json={"trips": [change]})

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


@pytest.mark.parametrize(("deleted_count", "expected_status"), [(100, 200), (101, 422)])
def test_push_holds_at_most_200_changes(signed_in_client, deleted_count, expected_status):
    body = {"trips": [build_change() for _ in range(100)], "deletedIds": [str(uuid4())] * deleted_count}

    assert signed_in_client.post("/sync/push", json=body).status_code == expected_status
