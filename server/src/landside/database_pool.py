"""A connection pool that serves requests in their order of arrival."""

from threading import Lock
from typing import Any

from sqlalchemy import PoolProxiedConnection, QueuePool, exc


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
