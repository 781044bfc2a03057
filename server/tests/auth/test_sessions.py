from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import delete, select

from landside.account.models import Account
from landside.auth import sessions
from landside.auth.models import AuthSession
from landside.extensions import db
from tests.support.sync import build_change, pull


def refresh_with_token(client, token):
    return client.post("/auth/refresh", headers={"Authorization": f"Bearer {token}"})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_refresh_returns_a_usable_token(signed_in_client, client):
    token = signed_in_client.post("/auth/refresh").json["token"]

    assert refresh_with_token(client, token).status_code == 200


def test_refresh_extends_the_session(app, sign_in, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(sessions, "SESSION_LIFETIME", timedelta(days=1))
        phone = sign_in()

    token = phone.post("/auth/refresh").json["token"]

    threshold = datetime.now(UTC) + timedelta(days=89)
    assert read_claims(token)["exp"] > threshold.timestamp()
    with app.app_context():
        assert db.session.scalar(select(AuthSession.expires_at)) > threshold


def test_old_token_survives_a_refresh_whose_response_was_lost(signed_in_client):
    signed_in_client.post("/auth/refresh")

    assert signed_in_client.post("/auth/refresh").status_code == 200


def test_sign_out_ends_every_token_of_the_session(signed_in_client, client):
    refreshed_token = signed_in_client.post("/auth/refresh").json["token"]

    assert signed_in_client.post("/auth/sign-out").status_code == 204

    assert refresh_with_token(client, signed_in_client.token).status_code == 401
    assert refresh_with_token(client, refreshed_token).status_code == 401


def test_every_protected_operation_refuses_an_ended_session(app, signed_in_client):
    operations = [
        (method, path)
        for path, path_item in app.spec["paths"].items()
        for method, operation in path_item.items()
        if operation.get("security")
    ]
    signed_in_client.post("/auth/sign-out")

    statuses = {
        signed_in_client.open(path, method=method, json={}).status_code for method, path in operations
    }

    assert statuses == {401}


def test_push_of_an_ended_session_writes_nothing(sign_in):
    ended_phone, other_phone = sign_in(), sign_in()
    ended_phone.post("/auth/sign-out")

    response = ended_phone.post("/sync/push", json={"trips": [build_change()]})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")
    assert pull(other_phone)["trips"] == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("GET", "/sync/pull?since=x", ""), ("POST", "/sync/push", '{"trips": 3}'), ("POST", "/sync/push", "{")],
)
def test_invalid_sync_request_of_an_ended_session_is_unauthorized(signed_in_client, method, path, body):
    signed_in_client.post("/auth/sign-out")

    response = signed_in_client.open(path, method=method, data=body, content_type="application/json")

    assert response.status_code == 401


def test_sign_out_keeps_other_sessions(sign_in):
    first_phone, second_phone = sign_in(), sign_in()

    first_phone.post("/auth/sign-out")

    assert second_phone.post("/auth/refresh").status_code == 200


@pytest.mark.parametrize("path", ["/auth/refresh", "/sync/push"])
def test_expired_token_is_unauthorized(sign_in, monkeypatch, path):
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(seconds=-1))

    response = sign_in().post(path, json={})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load(b"k" * 32, "HS256"), "HS256"), (None, "none")])
def test_token_not_signed_by_the_server_is_unauthorized(signed_in_client, client, key, algorithm):
    token = jwt.encode(read_claims(signed_in_client.token), key, algorithm)

    assert refresh_with_token(client, token).status_code == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer x", "Bearer a=b", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_is_unauthorized(client, header):
    response = client.post("/auth/refresh", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_unknown_account_is_not_reported_as_deleted(app, signed_in_client):
    with app.app_context():
        db.session.execute(delete(Account))
        db.session.commit()

    assert signed_in_client.post("/auth/refresh").json["code"] == "unauthorized"
