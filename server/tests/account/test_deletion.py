from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from landside.auth import sessions
from landside.extensions import Base, db
from tests.support.sync import build_change, pull, push


def list_filled_tables(app):
    with app.app_context():
        return {
            table.name for table in Base.metadata.sorted_tables if db.session.execute(select(table)).first()
        }


def test_only_the_account_id_remains(app, signed_in_client):
    records = {name: [build_change()] for name in ("trips", "passengers", "sources")}
    push(
        signed_in_client,
        **records,
        settings=[build_change(signed_in_client.account_id)],
        deletedIds=[str(uuid4())],
    )
    signed_in_client.post("/auth/code/request", json={"email": "driver@example.com"})
    assert list_filled_tables(app) == Base.metadata.tables.keys() - {"account_tombstones"}

    assert signed_in_client.delete("/account").status_code == 204

    assert list_filled_tables(app) == {"account_tombstones"}


def test_second_phone_is_told_to_wipe(sign_in):
    phone, second_phone = sign_in(), sign_in()

    phone.delete("/account")

    response = second_phone.post("/sync/push", json={"trips": [build_change()]})
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_phone_with_an_expired_token_is_told_to_wipe(sign_in, monkeypatch):
    phone = sign_in()
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(seconds=-1))
    expired_phone = sign_in()

    phone.delete("/account")

    assert expired_phone.get("/sync/pull").json["code"] == "account_deleted"


def test_same_email_starts_a_new_empty_account(sign_in):
    old_phone = sign_in()
    push(old_phone, trips=[build_change()])
    old_phone.delete("/account")

    new_phone = sign_in()

    assert new_phone.account_id != old_phone.account_id
    assert pull(new_phone)["trips"] == []
