"""Rate limits, counted in Redis.

This calls `limits` directly, because Flask-Limiter's hooks took an eighth of a sync request's time.
"""

import logging
import math
import time
from collections import Counter
from collections.abc import Callable
from functools import cache, wraps
from http import HTTPStatus
from typing import ParamSpec, TypeVar, cast

from flask import current_app, request
from limits import RateLimitItem, parse_many
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from landside.errors import ApiError
from landside.jobs import REDIS_TIMEOUT_SECONDS

REDIS_RETRY_DELAY_SECONDS = 10
# Counting in Redis takes a seventh of a sync request's time, so a high limit is counted in batches.
MIN_BATCHED_LIMIT = 1000
BATCH_SIZE = 10
MAX_OPEN_BATCH_COUNT = 100_000

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

logger = logging.getLogger(__name__)
_parse_limits = cache(parse_many)


class RateLimiter:
    """Without `redis_url`, and while Redis is down, each process counts in memory."""

    def __init__(self, redis_url: str | None) -> None:
        self._memory_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_limiter = FixedWindowRateLimiter(_create_redis_storage(redis_url)) if redis_url else None
        self._redis_retry_time = 0.0
        self._open_batch_sizes: Counter[tuple[RateLimitItem, str]] = Counter()

    def count_request(self, limit: RateLimitItem, key: str) -> None:
        """Raise a 429 past `limit`. A batched limit is exact to about `BATCH_SIZE` per process."""
        if limit.amount < MIN_BATCHED_LIMIT:
            self._charge_requests(limit, key, 1)
        else:
            self._add_to_batch(limit, key)

    def _add_to_batch(self, limit: RateLimitItem, key: str) -> None:
        batch_sizes = self._open_batch_sizes
        if len(batch_sizes) >= MAX_OPEN_BATCH_COUNT:
            batch_sizes.clear()
        batch_size = batch_sizes[limit, key] = batch_sizes[limit, key] + 1
        if batch_size < BATCH_SIZE:
            return
        # A full batch stays open while it is charged and after a refusal; later requests are charged alone.
        self._charge_requests(limit, key, BATCH_SIZE if batch_size == BATCH_SIZE else 1)
        if batch_sizes[limit, key] >= BATCH_SIZE:
            del batch_sizes[limit, key]

    def _charge_requests(self, limit: RateLimitItem, key: str, request_count: int) -> None:
        if self._redis_limiter and time.monotonic() >= self._redis_retry_time:
            try:
                return _charge_limiter(self._redis_limiter, limit, key, request_count)
            except RedisError:
                logger.warning("Redis is unavailable; rate limits are counted in memory")
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
        return _charge_limiter(self._memory_limiter, limit, key, request_count)


def _create_redis_storage(redis_url: str) -> RedisStorage:
    return RedisStorage(
        redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=REDIS_TIMEOUT_SECONDS
    )


def _charge_limiter(limiter: FixedWindowRateLimiter, limit: RateLimitItem, key: str, cost: int) -> None:
    if limiter.hit(limit, key, cost=cost):
        return
    retry_seconds = math.ceil(limiter.get_window_stats(limit, key).reset_time - time.time())
    headers = {"Retry-After": str(max(retry_seconds, 1))}
    raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", f"The limit is {limit}.", headers=headers)


def enforce_rate_limit(limits_text: str, key: object) -> None:
    """Count a request of `key` to this endpoint, and raise a 429 past a limit like `3/minute;10/hour`."""
    limiter = cast(RateLimiter, current_app.extensions["landside.rate_limiter"])
    for limit in _parse_limits(limits_text):
        limiter.count_request(limit, f"{request.endpoint}/{key}")


def limit_rate(
    get_limits_text: Callable[[], str], get_key: Callable[[], object]
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Decorate a view below `auth_required` and above `input`, so that a refused body is never parsed."""

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*arguments: Parameters.args, **options: Parameters.kwargs) -> Result:
            enforce_rate_limit(get_limits_text(), get_key())
            return view(*arguments, **options)

        return call_view

    return decorate_view
