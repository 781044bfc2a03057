import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from landside.app import create_app
from landside.extensions import Base, db
from tests.support.config import build_config
from tests.support.processes import find_free_port


@pytest.mark.parametrize("path", ["/health/live", "/sync/pull", "/unknown"])
def test_every_response_requires_https_and_forbids_caching(client, path):
    headers = client.get(path).headers

    assert headers["Strict-Transport-Security"].startswith("max-age=63072000")
    assert headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("path", "body", "expected_status", "expected_code"),
    [
        ("/unknown", "{}", 404, "not_found"),
        ("/sync/pull", "{}", 405, "method_not_allowed"),
        ("/auth/code/request", "{", 400, "bad_request"),
        ("/auth/code/request", b"\xff", 400, "bad_request"),
        pytest.param("/auth/code/request", "[" * 10_000, 400, "bad_request", id="deep nesting"),
        ("/auth/code/request", "[]", 422, "validation_failed"),
        pytest.param("/auth/code/request", " " * 20_000, 413, "payload_too_large", id="large body"),
    ],
)
def test_framework_errors_have_the_error_shape(client, path, body, expected_status, expected_code):
    response = client.post(path, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert response.json["message"]


def test_ready_with_a_database(client):
    assert client.get("/health/ready").json == {"status": "ok"}


def test_live_but_not_ready_without_a_database(services):
    config = build_config(f"postgresql://127.0.0.1:{find_free_port()}/landside")
    client = create_app(config, services).test_client()

    assert client.get("/health/live").status_code == 200
    assert client.get("/health/ready").status_code == 503


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
