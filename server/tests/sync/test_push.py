from uuid import uuid4

import pytest

from tests.support.sync import COMPLETE_RECORDS, build_change, build_instant, pull, pull_trip, push

RECORD_ID = str(uuid4())


@pytest.mark.parametrize("collection", COMPLETE_RECORDS)
def test_every_field_survives_a_round_trip(signed_in_client, collection):
    record_id = signed_in_client.account_id if collection == "settings" else RECORD_ID
    change = build_change(record_id, createdAt=build_instant(0), **COMPLETE_RECORDS[collection])

    assert push(signed_in_client, **{collection: [change]}) == []

    [record] = pull(signed_in_client)[collection]
    del record["fieldTimestamps"]
    assert record == change


def test_draft_gets_no_invented_values(signed_in_client):
    push(signed_in_client, trips=[build_change(orderText="tomorrow, airport")])

    filled_names = {name for name, value in pull_trip(signed_in_client).items() if value is not None}
    assert filled_names == {"id", "updatedAt", "fieldTimestamps", "orderText"}


def test_later_write_wins_when_it_arrives_first(signed_in_client):
    push(signed_in_client, trips=[build_change(RECORD_ID, 2, notes="later")])
    push(signed_in_client, trips=[build_change(RECORD_ID, 1, notes="earlier")])

    assert pull_trip(signed_in_client)["notes"] == "later"


def test_edits_of_different_fields_are_both_kept(signed_in_client):
    push(signed_in_client, trips=[build_change(RECORD_ID, 2, notes="Gate 5")])
    push(signed_in_client, trips=[build_change(RECORD_ID, 1, amountPaid="500")])

    trip = pull_trip(signed_in_client)
    assert (trip["notes"], trip["amountPaid"], trip["updatedAt"]) == ("Gate 5", "500.00", build_instant(2))


def test_null_clears_a_field(signed_in_client):
    changes = [build_change(RECORD_ID, 1, notes="Gate 5"), build_change(RECORD_ID, 2, notes=None)]

    push(signed_in_client, trips=changes)

    assert pull_trip(signed_in_client)["notes"] is None


def test_repeated_push_changes_nothing(signed_in_client):
    body = {"trips": [build_change(notes="Gate 5")], "deletedIds": [str(uuid4())]}
    push(signed_in_client, **body)
    cursor = pull(signed_in_client)["cursor"]

    push(signed_in_client, **body)

    assert pull(signed_in_client)["cursor"] == cursor


def test_instant_with_an_offset_is_returned_in_utc(signed_in_client):
    push(signed_in_client, trips=[build_change(pickupAt="2027-01-15T05:30:00+08:00")])

    assert pull_trip(signed_in_client)["pickupAt"] == "2027-01-14T21:30:00.000Z"


@pytest.mark.parametrize(
    "fields",
    [
        {"fare": "999999999999.99"},
        {"originLat": 25.123456789012344},
        {"pickupAt": "1900-01-01T00:00:00.001Z"},
        {"pickupDate": "0001-01-01"},
        {"notes": "\"}], \\u0000 '; 🚐"},
    ],
)
def test_extreme_value_survives_an_edit_of_another_field(signed_in_client, fields):
    change = build_change(**fields)
    push(signed_in_client, trips=[change])

    push(signed_in_client, trips=[build_change(change["id"], 1, paxCount=2)])

    assert pull(signed_in_client)["trips"][0].items() >= fields.items()


def test_unstorable_characters_are_replaced(signed_in_client):
    push(signed_in_client, trips=[build_change(notes="a\x00b\ud83d", stops=[{"text": "c\x00"}])])

    trip = pull_trip(signed_in_client)
    assert (trip["notes"], trip["stops"][0]["text"]) == ("a\ufffdb\ufffd", "c\ufffd")


def test_overpayment_from_two_phones_is_accepted(signed_in_client):
    assert push(signed_in_client, trips=[build_change(fare="100", amountPaid="500")]) == []
