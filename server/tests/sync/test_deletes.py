from uuid import uuid4

import pytest
from sqlalchemy import select

from landside.extensions import db
from landside.sync import routes
from landside.sync.models import TripRow
from tests.support.sync import build_change, build_instant, pull, push

RECORD_ID = str(uuid4())
DELETION = build_change(RECORD_ID, 5, deletedAt=build_instant(5))


@pytest.mark.parametrize("collection", ["trips", "passengers", "sources"])
def test_other_phone_learns_of_a_delete(signed_in_client, collection):
    push(signed_in_client, **{collection: [build_change(RECORD_ID)]})
    cursor = pull(signed_in_client)["cursor"]

    push(signed_in_client, **{collection: [DELETION]})

    page = pull(signed_in_client, cursor)
    assert (page[collection], page["deletedIds"]) == ([], [RECORD_ID])


def test_deleted_trip_is_purged(app, signed_in_client):
    push(signed_in_client, trips=[build_change(RECORD_ID, notes="Gate 5")])

    push(signed_in_client, trips=[DELETION])

    with app.app_context():
        assert db.session.scalar(select(TripRow)) is None


def test_deleted_trip_is_hidden_before_the_purge(signed_in_client, monkeypatch):
    monkeypatch.setattr(routes, "start_purge", lambda: None)
    push(signed_in_client, trips=[build_change(RECORD_ID)])

    push(signed_in_client, trips=[DELETION])

    assert pull(signed_in_client)["trips"] == []


def test_later_edit_does_not_resurrect_a_trip(signed_in_client):
    push(signed_in_client, trips=[build_change(RECORD_ID), DELETION])

    rejections = push(signed_in_client, trips=[build_change(RECORD_ID, 9, notes="Gate 5", deletedAt=None)])

    assert (rejections, pull(signed_in_client)["trips"]) == ([], [])


def test_delete_of_an_unknown_id_blocks_its_later_upload(signed_in_client):
    push(signed_in_client, deletedIds=[RECORD_ID])

    push(signed_in_client, trips=[build_change(RECORD_ID)])

    page = pull(signed_in_client)
    assert (page["trips"], page["deletedIds"]) == ([], [RECORD_ID])


def test_delete_is_not_held_back_by_a_rejected_change(signed_in_client):
    push(signed_in_client, trips=[build_change(RECORD_ID, paxCount=0), DELETION])

    assert pull(signed_in_client)["deletedIds"] == [RECORD_ID]


def test_settings_cannot_be_deleted(signed_in_client):
    account_id = signed_in_client.account_id

    push(signed_in_client, settings=[build_change(account_id, bufferMin=5)], deletedIds=[account_id])

    page = pull(signed_in_client)
    assert (len(page["settings"]), page["deletedIds"]) == (1, [])
