"""Two gunicorn processes and a Celery worker, sharing PostgreSQL and Redis."""

import json
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from landside.extensions import db
from landside.sync.models import TripRow
from tests.support.database import create_temporary_database
from tests.support.deployment import Deployment
from tests.support.processes import wait_until
from tests.support.sockets import PhoneSocket
from tests.support.sync import build_change

MARKER = "Zq7marker"


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with (
        create_temporary_database() as url,
        Deployment(url, tmp_path_factory.mktemp("logs"), api_count=2).run() as deployment,
    ):
        yield deployment


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def phone(deployment, email):
    with deployment.sign_in(email) as client:
        yield client


@pytest.fixture
def connect_socket(deployment):
    """Return a function that connects to the API process that `phone` does not use."""
    sockets = []

    def connect(token):
        sockets.append(PhoneSocket(deployment.api_urls[1], token))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()


def push_trip(phone, **fields):
    return phone.post("/sync/push", json={"trips": [build_change(**fields)]})


def execute(deployment, statement):
    with deployment.app.app_context(), db.engine.begin() as connection:
        result = connection.execute(statement)
        return result.all() if result.returns_rows else None


def read_log_lines(deployment):
    processes = [*deployment.apis, deployment.worker]
    return [line for process in processes for line in process.log_path.read_text().splitlines()]


def test_push_reaches_a_socket_on_another_process(deployment, phone, email, connect_socket):
    socket = connect_socket(deployment.create_token(email))

    push_trip(phone, notes="Gate 5")

    assert socket.receive_event(timeout=10) == ["changed"]


def test_push_is_not_echoed_to_its_own_session(deployment, phone, email, connect_socket):
    own_socket, other_socket = connect_socket(phone.token), connect_socket(deployment.create_token(email))

    push_trip(phone)

    assert other_socket.receive_event(timeout=10) == ["changed"]
    assert own_socket.receive_event(timeout=0.3) is None


def test_socket_receives_no_event_of_another_account(deployment, phone, email, connect_socket):
    other_socket = connect_socket(deployment.create_token("other@example.com"))
    own_socket = connect_socket(deployment.create_token(email))

    push_trip(phone)

    assert own_socket.receive_event(timeout=10) == ["changed"]
    assert other_socket.receive_event(timeout=0.3) is None


def test_socket_receives_no_event_after_sign_out(deployment, phone, email, connect_socket):
    signed_out_phone = deployment.sign_in(email)
    signed_out_socket = connect_socket(signed_out_phone.token)
    own_socket = connect_socket(deployment.create_token(email))
    signed_out_phone.post("/auth/sign-out")

    push_trip(phone)

    assert own_socket.receive_event(timeout=10) == ["changed"]
    assert signed_out_socket.receive_event(timeout=0.3) is None


def test_account_deletion_notifies_the_other_phone(deployment, phone, email, connect_socket):
    socket = connect_socket(deployment.create_token(email))

    phone.delete("/account")

    assert socket.receive_event(timeout=10) == ["changed"]


@pytest.mark.parametrize("token", [None, "", "invalid", 7, "\ud800"], ids=repr)
def test_socket_without_a_session_is_refused(connect_socket, token):
    assert not connect_socket(token).is_accepted


def test_worker_purges_a_deleted_trip(deployment, phone):
    trip_id = str(uuid4())
    push_trip(phone, record_id=trip_id, notes="Gate 5")
    trip_query = select(TripRow.id).where(TripRow.id == trip_id)
    assert execute(deployment, trip_query)

    phone.post("/sync/push", json={"deletedIds": [trip_id]})

    wait_until(lambda: not execute(deployment, trip_query))


def test_rate_limit_is_shared_between_processes(deployment, email):
    phones = [deployment.sign_in(email, api_index) for api_index in (0, 1, 0, 1)]

    responses = [phone.post("/auth/code/request", json={"email": email}) for phone in phones]

    assert [response.status_code == 429 for response in responses] == [False, False, False, True]


def test_logs_hold_no_user_text(deployment, phone):
    # PostgreSQL quotes the whole row in the message of a constraint violation.
    execute(deployment, text("ALTER TABLE trips ADD CONSTRAINT fail CHECK (pax_count <> 13)"))
    statuses = [
        push_trip(phone, notes=MARKER).status_code,
        push_trip(phone, fare=MARKER).status_code,
        push_trip(phone, notes=MARKER, paxCount=13).status_code,
        phone.get("/places", params={"q": MARKER}).status_code,
        phone.post("/extract", data={"text": f"06:30 {MARKER} to T2", "timeZone": "UTC"}).status_code,
        phone.post("/auth/code/request", json={"email": f"{MARKER}@example.com"}).status_code,
        phone.get(f"/{MARKER}").status_code,
    ]

    log_text = "\n".join(read_log_lines(deployment))
    assert statuses == [200, 200, 500, 200, 200, 503, 404]
    assert "psycopg.errors.CheckViolation" in log_text
    assert MARKER.lower() not in log_text.lower()
    assert phone.token not in log_text


def test_requests_are_logged_as_json(deployment, phone):
    phone.get("/sync/pull")

    entries = [json.loads(line) for line in deployment.apis[0].log_path.read_text().splitlines()]

    assert entries[-1].items() >= {"method": "GET", "route": "/sync/pull", "status": 200}.items()
