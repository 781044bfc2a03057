from concurrent.futures import ThreadPoolExecutor
from itertools import count
from threading import current_thread, main_thread
from uuid import uuid4

import pytest
from sqlalchemy import event

from landside.extensions import db
from tests.support.sync import build_change, pull, push


def list_ids(page):
    return [record["id"] for name in ("trips", "passengers") for record in page[name]] + page["deletedIds"]


def test_new_account_has_nothing(signed_in_client):
    page = pull(signed_in_client)

    assert (list_ids(page), page["settings"], page["hasMore"]) == ([], [], False)


def test_cursor_returns_only_later_changes(signed_in_client):
    push(signed_in_client, trips=[build_change()])
    cursor = pull(signed_in_client)["cursor"]
    later_change = build_change()

    push(signed_in_client, trips=[later_change])

    assert list_ids(pull(signed_in_client, cursor)) == [later_change["id"]]


@pytest.mark.parametrize(("batch_count", "expected_sizes"), [(5, [500]), (6, [500, 100])])
def test_pages_hold_500_entries_across_collections(signed_in_client, batch_count, expected_sizes):
    for _ in range(batch_count):
        trips, passengers = [build_change() for _ in range(60)], [build_change() for _ in range(30)]
        push(
            signed_in_client, trips=trips, passengers=passengers, deletedIds=[str(uuid4()) for _ in range(10)]
        )

    pages = [pull(signed_in_client)]
    while pages[-1]["hasMore"]:
        pages.append(pull(signed_in_client, pages[-1]["cursor"]))

    assert [len(list_ids(page)) for page in pages] == expected_sizes
    assert len({id_ for page in pages for id_ in list_ids(page)}) == batch_count * 100


def test_pull_reads_one_snapshot(app, sign_in):
    phone, other_phone, change = sign_in(), sign_in(), build_change()
    push(phone, trips=[change])
    seconds = count(1)

    def edit_trip_after_each_statement(*_arguments):
        if current_thread() is main_thread():
            edit = build_change(change["id"], next(seconds), notes="edited")
            with ThreadPoolExecutor(1) as executor:
                executor.submit(push, other_phone, trips=[edit]).result()

    with app.app_context():
        engine = db.engine
    event.listen(engine, "after_cursor_execute", edit_trip_after_each_statement)
    page = pull(phone)
    event.remove(engine, "after_cursor_execute", edit_trip_after_each_statement)

    assert (list_ids(page), page["hasMore"]) == ([change["id"]], False)


def test_cursor_skips_nothing_under_concurrent_pushes(sign_in):
    reader, writer = sign_in(), sign_in()
    changes = [build_change() for _ in range(80)]
    pulled_ids, cursor, is_last_pull = [], None, False

    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(push, writer, trips=[change]) for change in changes]
        while not is_last_pull:
            is_last_pull = all(future.done() for future in futures)
            page = pull(reader, cursor)
            pulled_ids, cursor = pulled_ids + list_ids(page), page["cursor"]

    assert sorted(pulled_ids) == sorted(change["id"] for change in changes)
