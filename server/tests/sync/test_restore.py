"""Recovery after the database is replaced by an older pg_dump backup."""

import subprocess
from uuid import uuid4

import pytest

from tests.support.sync import build_change, pull, pull_trip, push

TRIP_ID = str(uuid4())


@pytest.fixture
def take_backup(app, database_url):
    """Return a function that dumps the database and returns the function that restores that dump."""

    def dump():
        backup = subprocess.run(
            ["pg_dump", "--format=custom", database_url], check=True, capture_output=True
        ).stdout

        def restore():
            command = [
                "pg_restore",
                "--clean",
                "--single-transaction",
                "--no-owner",
                "--dbname",
                database_url,
            ]
            subprocess.run(command, input=backup, check=True)
            assert app.test_cli_runner().invoke(args=["sync", "reset-epoch"]).exit_code == 0

        return restore

    return dump


def upload_page(phone, page):
    assert push(phone, trips=page["trips"], deletedIds=page["deletedIds"]) == []


def get_pull_error(phone, cursor):
    response = phone.get("/sync/pull", query_string={"since": cursor})
    return response.status_code, response.json["code"]


def test_cursor_from_before_a_restore_is_reset(signed_in_client, take_backup):
    cursor = pull(signed_in_client)["cursor"]

    take_backup()()

    assert get_pull_error(signed_in_client, cursor) == (409, "cursor_reset")


def test_cursor_ahead_of_the_account_is_reset(signed_in_client):
    cursor = pull(signed_in_client)["cursor"]

    assert get_pull_error(signed_in_client, f"{cursor}1") == (409, "cursor_reset")


def test_malformed_cursor_is_reset(signed_in_client):
    assert get_pull_error(signed_in_client, "garbage") == (409, "cursor_reset")


def test_stale_phone_does_not_undo_what_a_current_phone_uploaded(signed_in_client, take_backup):
    phone = signed_in_client
    push(phone, trips=[build_change(TRIP_ID, 1, fare="1000", notes="Gate 5")])
    restore = take_backup()
    push(phone, trips=[build_change(TRIP_ID, 9, paxCount=2)])
    stale_page = pull(phone)
    push(phone, trips=[build_change(TRIP_ID, 5, fare="1200", notes=None)])
    current_page = pull(phone)
    restore()

    for page in (stale_page, current_page, stale_page):
        upload_page(phone, page)

    assert pull_trip(phone) == current_page["trips"][0]


def test_uploaded_deleted_id_removes_a_restored_trip(signed_in_client, take_backup):
    push(signed_in_client, trips=[build_change(TRIP_ID)])
    restore = take_backup()
    push(signed_in_client, deletedIds=[TRIP_ID])
    page = pull(signed_in_client)
    restore()

    upload_page(signed_in_client, page)

    assert pull(signed_in_client)["trips"] == []


def test_account_newer_than_the_backup_gets_its_id_back(sign_in, take_backup):
    restore = take_backup()
    old_phone = sign_in()
    cursor = pull(old_phone)["cursor"]
    restore()

    new_phone = sign_in()

    assert new_phone.account_id == old_phone.account_id
    assert get_pull_error(new_phone, cursor) == (409, "cursor_reset")


def test_account_deletion_can_be_repeated_after_a_restore(app, signed_in_client, take_backup):
    restore = take_backup()
    signed_in_client.delete("/account")
    restore()

    app.test_cli_runner().invoke(args=["account", "delete", signed_in_client.account_id])

    assert get_pull_error(signed_in_client, "") == (401, "account_deleted")
