import logging
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from landside.account.models import Account, AccountTombstone
from landside.auth.models import SignInCode
from landside.auth.sessions import list_session_ids
from landside.extensions import db
from landside.sync.live_updates import notify_sessions

logger = logging.getLogger(__name__)


def delete_account(account_id: UUID) -> None:
    """Delete all of the account's data, leaving only its id."""
    session_ids = list_session_ids(account_id)
    email = select(Account.email).where(Account.id == account_id).scalar_subquery()
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    # Foreign keys cascade to identities, sessions, records and their tombstones.
    db.session.execute(delete(Account).where(Account.id == account_id))
    db.session.execute(insert(AccountTombstone).values(id=account_id).on_conflict_do_nothing())
    db.session.commit()
    logger.info("Account deleted", extra={"account_id": account_id})
    notify_sessions(session_ids)
