from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import create_engine, select, text

from landside.account.models import Account
from landside.extensions import db
from tests.support.processes import wait_until
from tests.support.sync import build_change, pull, pull_trip, push

COUNT_BLOCKED_STATEMENTS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def push_behind_lock(app, signed_in_client):
    """Start two pushes while the account is locked, so that the second's snapshot lacks the first."""
    with app.app_context():
        engine = create_engine(db.engine.url)

    def count_blocked_statements():
        with engine.connect() as connection:
            return connection.scalar(COUNT_BLOCKED_STATEMENTS)

    def push_bodies(first_body, second_body):
        with ThreadPoolExecutor(2) as executor, engine.begin() as connection:
            connection.execute(select(Account.id).with_for_update())
            first_future = executor.submit(push, signed_in_client, **first_body)
            wait_until(lambda: count_blocked_statements() == 1)
            second_future = executor.submit(push, signed_in_client, **second_body)
            wait_until(lambda: count_blocked_statements() == 2)
        first_future.result()
        second_future.result()

    yield push_bodies
    engine.dispose()


def test_waiting_push_keeps_the_fields_of_the_push_before_it(signed_in_client, push_behind_lock):
    trip_id = str(uuid4())

    push_behind_lock(
        {"trips": [build_change(trip_id, notes="Gate 5")]}, {"trips": [build_change(trip_id, paxCount=2)]}
    )

    trip = pull_trip(signed_in_client)
    assert (trip["notes"], trip["paxCount"]) == ("Gate 5", 2)


def test_waiting_push_does_not_resurrect_a_trip_deleted_before_it(signed_in_client, push_behind_lock):
    trip_id = str(uuid4())

    push_behind_lock({"deletedIds": [trip_id]}, {"trips": [build_change(trip_id, notes="Gate 5")]})

    page = pull(signed_in_client)
    assert (page["trips"], page["deletedIds"]) == ([], [trip_id])
