"""Sessions: a signed token that is valid only while its row exists."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Connection, bindparam, delete, exists, func, select, update

from landside.account.models import AccountTombstone
from landside.auth.digest import compute_digest
from landside.auth.models import AuthSession
from landside.errors import ApiError
from landside.extensions import connect_with_autocommit, db

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 10_000

# Built once, because they run on every request or push.
SESSION_EXISTS = exists().where(
    AuthSession.id == bindparam("session_id"), AuthSession.account_id == bindparam("account_id")
)
_SELECT_SESSION_EXISTS = select(SESSION_EXISTS)
SELECT_SESSION_IDS = select(AuthSession.id).where(
    AuthSession.account_id == bindparam("account_id"), AuthSession.expires_at > func.now()
)


@dataclass(frozen=True)
class Principal:
    account_id: UUID
    session_id: UUID


def start_session(account_id: UUID) -> str:
    """Commit the current transaction with a new session and return its token."""
    principal = Principal(account_id, session_id=uuid4())
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    db.session.add(AuthSession(id=principal.session_id, account_id=account_id, expires_at=expires_at))
    db.session.commit()
    return _encode_token(principal, expires_at)


def renew_session(principal: Principal) -> str:
    """Extend the session and return a new token. The old one stays valid, in case the response is lost."""
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    db.session.execute(
        update(AuthSession).where(AuthSession.id == principal.session_id).values(expires_at=expires_at)
    )
    db.session.commit()
    return _encode_token(principal, expires_at)


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()


def list_session_ids(account_id: UUID) -> list[UUID]:
    return list(db.session.connection().scalars(SELECT_SESSION_IDS, {"account_id": account_id}))


def authenticate_token(token: str) -> Principal:
    """Return the principal of a current session, or raise a 401. Holds no database connection afterwards."""
    principal = verify_signature_and_expiry(token)
    check_session(principal)
    return principal


def check_session(principal: Principal) -> None:
    """Raise a 401 if the session of `principal` has ended."""
    parameters = {"account_id": principal.account_id, "session_id": principal.session_id}
    with connect_with_autocommit() as connection:
        if not connection.scalar(_SELECT_SESSION_EXISTS, parameters):
            raise build_ended_session_error(connection, principal)


def verify_signature_and_expiry(token: str) -> Principal:
    """Return the token's principal, or raise a 401. The caller must still check `SESSION_EXISTS`."""
    principal, expires_at = _decode_token(token, _derive_signing_secret())
    if expires_at <= datetime.now(UTC):
        with connect_with_autocommit() as connection:
            raise build_ended_session_error(connection, principal)
    return principal


def build_ended_session_error(connection: Connection, principal: Principal) -> ApiError:
    if connection.scalar(select(AccountTombstone.id).where(AccountTombstone.id == principal.account_id)):
        return ApiError(401, "account_deleted", "The account was deleted.")
    return ApiError(401, "unauthorized", "The session has ended.")


def _derive_signing_secret() -> bytes:
    return compute_digest("session-token")


def _encode_token(principal: Principal, expires_at: datetime) -> str:
    claims = {"sub": str(principal.account_id), "sid": str(principal.session_id), "exp": expires_at}
    return jwt.encode(claims, jwt.Key.load(_derive_signing_secret(), TOKEN_ALGORITHM), TOKEN_ALGORITHM)


# A phone sends the same token all day. Its session row and expiry are still checked on every request.
@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def _decode_token(token: str, secret: bytes) -> tuple[Principal, datetime]:
    key = jwt.Key.load(secret, TOKEN_ALGORITHM)
    try:
        # The caller checks expiry, because an expired token must still learn of its account's deletion.
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"verify_exp": False})
    except (jwt.InvalidTokenError, UnicodeError):
        raise ApiError(401, "unauthorized", "The bearer token is missing or invalid.") from None
    return Principal(UUID(claims["sub"]), UUID(claims["sid"])), datetime.fromtimestamp(claims["exp"], UTC)
