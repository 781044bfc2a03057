import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from functools import partial

import psycopg
import pytest
from sqlalchemy import exc

from landside.database_pool import MAX_IDLE_SECONDS_WITHOUT_PING, FairQueuePool

THREAD_START_SECONDS = 0.3


@pytest.fixture
def pool(database_url):
    connect = partial(psycopg.connect, database_url.replace("+psycopg", ""))
    pool = FairQueuePool(connect, pool_size=1, max_overflow=0, timeout=1)
    yield pool
    pool.dispose()


def test_waiting_request_is_served_before_a_new_one(pool):
    checkout_order = []

    def use_connection(name):
        connection = pool.connect()
        checkout_order.append(name)
        connection.close()

    first_connection = pool.connect()
    with ThreadPoolExecutor(1) as executor:
        executor.submit(use_connection, "waiting")
        time.sleep(THREAD_START_SECONDS)
        first_connection.close()
        use_connection("new")

    assert checkout_order == ["waiting", "new"]


def test_every_waiting_request_times_out(pool):
    connection = pool.connect()
    with ThreadPoolExecutor(3) as executor:
        futures = [executor.submit(pool.connect) for _ in range(3)]
    connection.close()

    assert {type(future.exception()) for future in futures} == {exc.TimeoutError}


@pytest.mark.parametrize("idle_seconds", [0, MAX_IDLE_SECONDS_WITHOUT_PING + 0.1])
def test_connection_that_the_server_closed_is_replaced(pool, database_url, idle_seconds):
    connection = pool.connect()
    backend_pid = connection.driver_connection.info.backend_pid
    connection.close()
    with psycopg.connect(database_url.replace("+psycopg", "")) as admin_connection:
        admin_connection.execute("SELECT pg_terminate_backend(%s, timeout => 5000)", [backend_pid])
    time.sleep(idle_seconds)

    with closing(pool.connect()) as connection:
        assert connection.execute("SELECT 1").fetchone() == (1,)


def test_pinged_connection_still_runs_transactions(pool):
    pool.connect().close()
    time.sleep(MAX_IDLE_SECONDS_WITHOUT_PING + 0.1)

    with closing(pool.connect()) as connection:
        assert not connection.driver_connection.autocommit
