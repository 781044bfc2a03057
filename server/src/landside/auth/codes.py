"""Single-use sign-in codes."""

import hmac
from datetime import timedelta

from sqlalchemy import case, delete, func, update
from sqlalchemy.dialects.postgresql import insert

from landside.auth.digest import compute_digest
from landside.auth.models import SignInCode
from landside.errors import ApiError
from landside.extensions import db

CODE_LIFETIME = timedelta(minutes=10)
ATTEMPT_WINDOW = timedelta(hours=1)
MAX_ATTEMPTS = 5


def store_code(email: str, code: str) -> None:
    """Make `code` the only valid code for `email`."""
    values = {
        "code_digest": compute_digest("sign-in-code", email, code),
        "expires_at": func.now() + CODE_LIFETIME,
    }
    statement = (
        insert(SignInCode)
        .values(email=email, attempt_count=0, attempts_reset_at=func.now(), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.execute(statement)
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete the code in the current transaction if it is valid; otherwise count the failure and raise."""
    is_new_window = SignInCode.attempts_reset_at <= func.now()
    # The UPDATE locks the row, so parallel guesses are counted one after another.
    attempt = db.session.execute(
        update(SignInCode)
        .where(SignInCode.email == email)
        .values(
            attempt_count=case((is_new_window, 1), else_=SignInCode.attempt_count + 1),
            attempts_reset_at=case(
                (is_new_window, func.now() + ATTEMPT_WINDOW), else_=SignInCode.attempts_reset_at
            ),
        )
        .returning(
            SignInCode.attempt_count,
            SignInCode.code_digest,
            (SignInCode.expires_at > func.now()).label("is_live"),
        )
    ).one_or_none()
    if attempt and attempt.attempt_count > MAX_ATTEMPTS:
        raise ApiError(429, "too_many_attempts", f"{MAX_ATTEMPTS} wrong codes were entered within an hour.")
    code_digest = compute_digest("sign-in-code", email, code)
    if not (attempt and attempt.is_live and hmac.compare_digest(attempt.code_digest, code_digest)):
        db.session.commit()
        raise ApiError(401, "code_invalid", "The code is wrong or has expired.")
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
