from celery import shared_task
from sqlalchemy import delete, func

from landside.auth.models import AuthSession, SignInCode
from landside.extensions import db


@shared_task(name="auth.purge_expired_credentials", ignore_result=True)
def purge_expired_credentials() -> None:
    """Delete expired sessions, and expired codes whose attempt count no longer matters."""
    now = func.now()
    db.session.execute(
        delete(SignInCode).where(SignInCode.expires_at <= now, SignInCode.attempts_reset_at <= now)
    )
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    db.session.commit()
