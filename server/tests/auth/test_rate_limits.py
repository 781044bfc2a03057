import time
from contextlib import suppress
from uuid import UUID

import pytest
from limits import parse
from limits.strategies import FixedWindowRateLimiter

from landside.auth.sessions import start_session
from landside.errors import ApiError
from landside.rate_limits import BATCH_SIZE, RateLimiter
from tests.support.config import build_config
from tests.support.processes import find_free_port


@pytest.fixture
def config(database_url):
    return build_config(
        database_url,
        code_request_limit_per_email="1/hour",
        sign_in_limit_per_ip="2/hour",
        sync_limit_per_session="1/hour",
    )


def request_code(client, email, forwarded_for="192.0.2.1"):
    return client.post(
        "/auth/code/request", json={"email": email}, headers={"X-Forwarded-For": forwarded_for}
    )


def test_codes_are_limited_per_normalized_address(client):
    request_code(client, "driver@example.com")

    response = request_code(client, "Driver@example.com", "192.0.2.2")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_limited_request_keeps_the_previous_code_valid(client, mailer):
    email = "driver@example.com"
    request_code(client, email)
    request_code(client, email)

    response = client.post("/auth/code/verify", json={"email": email, "code": mailer.codes_by_email[email]})

    assert response.status_code == 200


def test_codes_are_limited_per_ip_address_that_the_proxy_appended(client):
    statuses = [
        request_code(client, f"driver{index}@example.com", f"198.51.100.{index}, 192.0.2.1").status_code
        for index in range(3)
    ]

    assert statuses == [204, 204, 429]


def test_clients_behind_one_proxy_have_separate_limits(client):
    statuses = {
        request_code(client, f"driver{index}@example.com", f"192.0.2.{index}").status_code
        for index in range(3)
    }

    assert statuses == {204}


def test_sync_is_limited_per_session(app, signed_in_client):
    with app.app_context():
        other_token = start_session(UUID(signed_in_client.account_id))
    tokens = (signed_in_client.token, signed_in_client.token, other_token)

    statuses = [
        app.test_client().get("/sync/pull", headers={"Authorization": f"Bearer {token}"}).status_code
        for token in tokens
    ]

    assert statuses == [200, 429, 200]


def test_invalid_request_counts_against_the_limit(signed_in_client):
    statuses = [signed_in_client.post("/sync/push", json={"trips": 1}).status_code for _ in range(2)]

    assert statuses == [422, 429]


def test_limits_hold_while_redis_is_down():
    limiter, limit = RateLimiter(f"redis://127.0.0.1:{find_free_port()}"), parse("1/hour")
    limiter.count_request(limit, "key")

    with pytest.raises(ApiError) as error:
        limiter.count_request(limit, "key")

    assert error.value.code == "rate_limited"


def count_admitted_requests(limiter, limit, key, request_count):
    admitted_count = 0
    for _ in range(request_count):
        with suppress(ApiError):
            limiter.count_request(limit, key)
            admitted_count += 1
    return admitted_count


def test_high_limit_is_exceeded_by_less_than_one_batch():
    admitted_count = count_admitted_requests(RateLimiter(None), parse("1200/hour"), "key", 2000)

    assert 1200 <= admitted_count < 1200 + BATCH_SIZE


def test_high_limit_counts_each_key_separately():
    limiter, limit = RateLimiter(None), parse("1200/hour")
    count_admitted_requests(limiter, limit, "key", 2000)

    assert count_admitted_requests(limiter, limit, "other key", 1200) == 1200


def test_high_limit_admits_requests_again_in_the_next_window(monkeypatch):
    limiter, limit = RateLimiter(None), parse("1200/hour")
    count_admitted_requests(limiter, limit, "key", 2000)
    next_window_time = time.time() + 3601
    monkeypatch.setattr(time, "time", lambda: next_window_time)

    assert count_admitted_requests(limiter, limit, "key", 1000) == 1000


def test_request_that_arrives_while_a_batch_is_charged_costs_one(monkeypatch):
    limiter, limit = RateLimiter(None), parse("1200/hour")
    costs = []

    def record_hit(_limiter, _limit, key, cost):
        costs.append(cost)
        if len(costs) == 1:
            limiter.count_request(limit, key)
        return True

    monkeypatch.setattr(FixedWindowRateLimiter, "hit", record_hit)

    count_admitted_requests(limiter, limit, "key", BATCH_SIZE)

    assert costs == [BATCH_SIZE, 1]
