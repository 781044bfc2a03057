"""A connection pool that serves requests in their order of arrival and pings only idle connections."""

import time
from threading import Lock
from typing import Any

import psycopg
from sqlalchemy import PoolProxiedConnection, QueuePool, event, exc
from sqlalchemy.pool import ConnectionPoolEntry

MAX_IDLE_SECONDS_WITHOUT_PING = 1


class FairQueuePool(QueuePool):
    """In a QueuePool a new request can take a returned connection before a waiting request wakes up.

    In a burst, that starves the first requests. Here only the holder of a lock waits for a connection.
    """

    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self._checkout_lock = Lock()

    def connect(self) -> PoolProxiedConnection:
        if not self._checkout_lock.acquire(timeout=self.timeout()):
            raise exc.TimeoutError(f"No database connection became available within {self.timeout()} s")
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()


@event.listens_for(FairQueuePool, "checkin")
def _record_checkin_time(_connection: object, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = time.monotonic()


@event.listens_for(FairQueuePool, "checkout")
def _check_connection(connection: psycopg.Connection, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Replace a dead connection, without the round trip of `pool_pre_ping` under load."""
    now = time.monotonic()
    try:
        _check_socket(connection)
        if now - entry.info.get("checkin_time", now) > MAX_IDLE_SECONDS_WITHOUT_PING:
            _ping_server(connection)
    except psycopg.OperationalError as error:
        raise exc.DisconnectionError from error


def _check_socket(connection: psycopg.Connection) -> None:
    """Raise if PostgreSQL closed the socket. Neither read blocks; the first may get only its last message."""
    connection.pgconn.consume_input()
    connection.pgconn.consume_input()


def _ping_server(connection: psycopg.Connection) -> None:
    """Raise if the connection was dropped without notice, as by a firewall or a failover."""
    connection.autocommit = True
    connection.execute("SELECT 1")
    connection.autocommit = False
