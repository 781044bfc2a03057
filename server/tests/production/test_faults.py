"""Each test kills one private process while requests are in flight."""

import signal
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import httpx
import pytest
from redis import Redis
from sqlalchemy import func, select

from landside.extensions import db
from landside.sync.models import TripRow
from tests.support.deployment import Deployment
from tests.support.postgres import crash_postgres, run_private_postgres
from tests.support.processes import wait_until
from tests.support.sockets import PhoneSocket
from tests.support.sync import build_change

pytestmark = pytest.mark.faults

WRITER_COUNT = 3
BATCH_SIZE = 20


@pytest.fixture(scope="module")
def postgres():
    with run_private_postgres() as server:
        yield server


@pytest.fixture(scope="module")
def deployment(postgres, tmp_path_factory):
    with Deployment(postgres[1], tmp_path_factory.mktemp("logs")).run() as deployment:
        yield deployment


@pytest.fixture
def phone(deployment):
    with deployment.sign_in(f"{uuid4().hex}@example.com") as client:
        yield client


class Writers:
    """Threads that push batches of new trips without pause and record the outcomes."""

    def __init__(self, phone):
        self.acknowledged_ids, self.failures = [], []
        self._phone, self._is_stopped = phone, threading.Event()

    @contextmanager
    def run(self):
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            futures = [executor.submit(self._write_until_stopped) for _ in range(WRITER_COUNT)]
            try:
                self.wait_for_progress()
                yield self
                self.wait_for_progress()
            finally:
                self._is_stopped.set()
        for future in futures:
            future.result()

    def wait_for_progress(self):
        expected_count = len(self.acknowledged_ids) + 2 * WRITER_COUNT * BATCH_SIZE
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def _write_until_stopped(self):
        while not self._is_stopped.wait(0.01):
            changes = [build_change(notes="Gate 5") for _ in range(BATCH_SIZE)]
            try:
                status = self._phone.post(
                    "/sync/push", json={"trips": changes, "deletedIds": [str(uuid4())]}
                ).status_code
            except httpx.TransportError:
                status = "disconnected"
            if status == 200:
                self.acknowledged_ids.extend([change["id"] for change in changes])
            else:
                self.failures.append(status)


def pull_trip_ids(phone):
    trip_ids, page = set(), {"cursor": "", "hasMore": True}
    while page["hasMore"]:
        page = phone.get("/sync/pull", params={"since": page["cursor"]}).json()
        trip_ids.update(trip["id"] for trip in page["trips"])
    return trip_ids


def assert_no_write_lost_or_partial(phone, writers):
    stored_ids = pull_trip_ids(phone)
    assert stored_ids >= set(writers.acknowledged_ids)
    assert len(stored_ids) % BATCH_SIZE == 0


def extract_order(phone):
    return phone.post("/extract", data={"text": "15/10 06:30 BR198", "timeZone": "Asia/Taipei"})


def count_trip_rows(deployment, trip_id):
    with deployment.app.app_context():
        return db.session.scalar(select(func.count()).where(TripRow.id == trip_id))


def test_killed_api_loses_no_acknowledged_write(deployment, phone):
    with Writers(phone).run() as writers:
        deployment.apis[0].restart()

    assert set(writers.failures) == {"disconnected"}
    assert_no_write_lost_or_partial(phone, writers)


def test_crashed_postgres_loses_no_acknowledged_write(postgres, phone):
    with Writers(phone).run() as writers:
        crash_postgres(postgres[0])
        wait_until(lambda: writers.failures)
        postgres[0].restart()

    assert set(writers.failures) == {503}
    assert_no_write_lost_or_partial(phone, writers)


def test_killed_redis_fails_no_push(deployment, phone):
    with Writers(phone).run() as writers:
        deployment.redis.kill()
        writers.wait_for_progress()
        deployment.redis.restart()

    assert writers.failures == []
    assert_no_write_lost_or_partial(phone, writers)


def test_unresponsive_redis_fails_no_push(deployment, phone):
    with Writers(phone).run() as writers:
        deployment.redis.send_signal(signal.SIGSTOP)
        try:
            writers.wait_for_progress()
        finally:
            deployment.redis.send_signal(signal.SIGCONT)

    assert writers.failures == []


def test_extraction_is_refused_without_redis_and_recovers(deployment, phone):
    deployment.redis.kill()
    outage_statuses = extract_order(phone).status_code, phone.get("/health/ready").json()["status"]
    deployment.redis.restart()

    assert outage_statuses == (503, "degraded")
    wait_until(lambda: extract_order(phone).is_success)


def test_live_updates_recover_with_redis(deployment, phone):
    other_phone_socket = PhoneSocket(deployment.api_urls[0], deployment.create_token(phone.email))
    deployment.redis.restart()

    def is_push_announced():
        phone.post("/sync/push", json={"trips": [build_change()]})
        return other_phone_socket.receive_event(timeout=0.5) == ["changed"]

    wait_until(is_push_announced)
    other_phone_socket.close()


def test_extraction_times_out_when_its_worker_dies_and_recovers(deployment, phone):
    deployment.worker.wait_until_ready()
    deployment.worker.send_signal(signal.SIGSTOP)
    with ThreadPoolExecutor(1) as executor, Redis.from_url(deployment.redis_url) as redis:
        response_future = executor.submit(extract_order, phone)
        wait_until(lambda: redis.keys("extraction:*:input"))
        deployment.worker.kill()
        assert response_future.result().json()["code"] == "extraction_timeout"

    deployment.worker.restart()

    assert extract_order(phone).is_success


def test_beat_purges_what_a_lost_task_left(deployment, phone):
    change = build_change(notes="Gate 5")
    phone.post("/sync/push", json={"trips": [change]})
    deployment.redis.kill()
    phone.post("/sync/push", json={"deletedIds": [change["id"]]})
    deployment.redis.restart()
    assert count_trip_rows(deployment, change["id"]) == 1

    beat = deployment.create_celery_process("beat", "--schedule", deployment.directory / "schedule")
    beat.start()
    try:
        wait_until(lambda: count_trip_rows(deployment, change["id"]) == 0)
    finally:
        beat.kill()
