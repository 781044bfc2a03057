"""No request reveals or changes another account's data, even with the same record id."""

from uuid import uuid4

import pytest

from landside.openapi import build_document
from tests.support.sync import build_change, build_instant, pull, push

RECORD_ID = str(uuid4())
COLLECTION_NAMES = ["trips", "passengers", "sources"]
PUBLIC_PATHS = {"/auth/code/request", "/auth/code/verify", "/auth/social"}


@pytest.fixture
def owner(sign_in):
    owner = sign_in("owner@example.com")
    records = {name: [build_change(RECORD_ID, notes="private")] for name in COLLECTION_NAMES}
    push(
        owner,
        **records,
        settings=[build_change(owner.account_id, homeText="private")],
        deletedIds=[str(uuid4())],
    )
    return owner


@pytest.fixture
def stranger(sign_in):
    return sign_in("stranger@example.com")


def read_data(client):
    return pull(client) | {"serverTime": None}


def test_pull_holds_nothing_of_another_account(owner, stranger):
    push(stranger, trips=[build_change(RECORD_ID, 1), *(build_change() for _ in range(9))])

    response = stranger.get("/sync/pull")

    assert "private" not in response.text
    assert response.json["deletedIds"] == []


def test_cursor_of_another_account_is_refused(owner, stranger):
    assert stranger.get("/sync/pull", query_string={"since": pull(owner)["cursor"]}).status_code == 409


@pytest.mark.parametrize("collection", COLLECTION_NAMES)
@pytest.mark.parametrize(
    "fields", [{"notes": "overwritten"}, {"deletedAt": build_instant(9)}], ids=["edit", "delete"]
)
def test_change_with_the_same_id_leaves_the_other_account_alone(owner, stranger, collection, fields):
    expected_data = read_data(owner)

    push(stranger, **{collection: [build_change(RECORD_ID, 9, **fields)]})

    assert read_data(owner) == expected_data


def test_tombstone_does_not_block_the_same_id_in_another_account(owner, stranger):
    push(owner, deletedIds=[RECORD_ID])

    push(stranger, trips=[build_change(RECORD_ID)])

    assert len(pull(stranger)["trips"]) == 1


def test_change_cannot_name_its_owner(owner, stranger):
    expected_data = read_data(owner)
    trip, settings = build_change(ownerId=owner.account_id), build_change(owner.account_id, 9, bufferMin=1)

    rejections = push(stranger, trips=[trip], settings=[settings])

    assert len(rejections) == 2
    assert read_data(owner) == expected_data


def test_account_deletion_leaves_other_accounts_alone(owner, stranger):
    expected_data = read_data(owner)

    stranger.delete("/account")

    assert read_data(owner) == expected_data


def test_every_endpoint_but_sign_in_needs_a_token(client):
    open_paths = {
        path
        for path, operations in build_document()["paths"].items()
        for method in operations
        if client.open(path, method=method).status_code != 401
    }

    assert open_paths == PUBLIC_PATHS
