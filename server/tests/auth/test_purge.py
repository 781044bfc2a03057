from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from landside.auth import sessions
from landside.auth.models import AuthSession, SignInCode
from landside.auth.tasks import purge_expired_credentials
from landside.extensions import db

PAST, FUTURE = datetime.now(UTC) - timedelta(days=1), datetime.now(UTC) + timedelta(days=1)


def test_only_expired_sessions_are_purged(app, sign_in, monkeypatch):
    live_phone = sign_in()
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(seconds=-1))
    sign_in("expired@example.com")

    with app.app_context():
        purge_expired_credentials()

        assert [str(id_) for id_ in db.session.scalars(select(AuthSession.account_id))] == [
            live_phone.account_id
        ]


@pytest.mark.parametrize(
    ("expires_at", "attempts_reset_at", "is_kept"),
    [(PAST, PAST, False), (FUTURE, PAST, True), (PAST, FUTURE, True)],
    ids=["expired", "live", "attempts still count"],
)
def test_code_is_purged_once_it_no_longer_matters(app, expires_at, attempts_reset_at, is_kept):
    times = {"expires_at": expires_at, "attempts_reset_at": attempts_reset_at}
    with app.app_context():
        db.session.add(SignInCode(email="driver@example.com", code_digest=b"", attempt_count=5, **times))
        db.session.commit()

        purge_expired_credentials()

        assert bool(db.session.scalar(select(SignInCode.email))) is is_kept


def test_beat_schedules_registered_tasks(app):
    celery = app.extensions["celery"]

    assert {entry["task"] for entry in celery.conf.beat_schedule.values()} <= celery.tasks.keys()
