"""POST /extract through gunicorn, Redis and a real Celery worker."""

import sys
import time
from contextlib import contextmanager

import pytest
from redis import Redis

from tests.support.database import create_temporary_database
from tests.support.deployment import SERVER_DIRECTORY, Deployment
from tests.support.media import FORM, draw_text, encode_audio, encode_image, generate_tone
from tests.support.processes import Process

MARKER = "Zebulon Quixote"


@contextmanager
def run_worker(deployment):
    command = [sys.executable, "-m", "celery", "--app", "tests.support.stalling_worker:celery", "worker"]
    log_path = deployment.directory / "worker.log"
    worker = Process(
        [*command, "--concurrency", 1, "--without-mingle", "--loglevel", "DEBUG"],
        log_path,
        deployment.is_worker_ready,
        cwd=SERVER_DIRECTORY,
        env=deployment.environment,
    )
    try:
        worker.restart()
        yield
    finally:
        worker.kill()


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with (
        create_temporary_database() as url,
        Deployment(url, tmp_path_factory.mktemp("logs")).run(with_worker=False) as deployment,
        run_worker(deployment),
    ):
        yield deployment


@pytest.fixture
def api_client(deployment):
    with deployment.sign_in("driver@example.com") as client:
        yield client


def post_marked_inputs(api_client):
    responses = [
        api_client.post("/extract", data=FORM | {"text": f"15/10 06:30 BR198 Passenger: {MARKER}"}),
        api_client.post(
            "/extract", data=FORM, files={"image": encode_image(draw_text([f"Passenger: {MARKER}"]))}
        ),
    ]
    assert all(MARKER in response.json()["text"] for response in responses)


def post_stalling_input(api_client):
    return api_client.post("/extract", data=FORM, files={"audio": encode_audio(generate_tone(1))})


def test_logs_no_input(deployment, api_client):
    post_marked_inputs(api_client)

    log_text = "".join(path.read_text() for path in deployment.directory.glob("*.log"))
    assert "extraction.extract" in log_text
    assert MARKER not in log_text


def test_leaves_no_input_in_redis(deployment, api_client):
    post_marked_inputs(api_client)

    with Redis.from_url(deployment.redis_url) as redis:
        assert [key for key in redis.scan_iter() if not key.startswith((b"_kombu.binding", b"LIMITS"))] == []


def test_a_refusal_reaches_the_client_with_its_code(api_client):
    response = api_client.post("/extract", data=FORM, files={"image": encode_image()[:40]})

    assert (response.status_code, response.json()["code"]) == (422, "image_corrupt")


@pytest.mark.faults
def test_a_stalled_task_times_out_within_30_seconds(api_client):
    started_at = time.monotonic()
    response = post_stalling_input(api_client)

    assert (response.status_code, response.json()["code"]) == (504, "extraction_timeout")
    assert time.monotonic() - started_at < 30


@pytest.mark.faults
def test_the_worker_takes_the_next_task_after_a_timeout(api_client):
    post_stalling_input(api_client)

    assert api_client.post("/extract", data=FORM | {"text": "hello"}).is_success


def test_answers_503_while_redis_is_down(deployment, api_client):
    deployment.redis.kill()
    try:
        response = api_client.post("/extract", data=FORM | {"text": "hello"})
    finally:
        deployment.redis.restart()

    assert (response.status_code, response.json()["code"]) == (503, "extraction_unavailable")
