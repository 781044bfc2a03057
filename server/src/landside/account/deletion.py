import logging
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from landside.account.models import Account, AccountIdentity, AccountTombstone
from landside.account.registration import EMAIL_PROVIDER
from landside.auth.models import SignInCode
from landside.auth.sessions import list_session_ids
from landside.extensions import db
from landside.sync.live_updates import notify_sessions

logger = logging.getLogger(__name__)


def delete_account(account_id: UUID) -> None:
    """Delete all of the account's data, leaving only its id."""
    session_ids = list_session_ids(account_id)
    # Account.email can be another person's address, claimed at a provider that does not host it.
    proven_emails = select(AccountIdentity.subject).where(
        AccountIdentity.account_id == account_id, AccountIdentity.provider == EMAIL_PROVIDER
    )
    db.session.execute(delete(SignInCode).where(SignInCode.email.in_(proven_emails)))
    # Foreign keys cascade to identities, sessions, records and their tombstones.
    db.session.execute(delete(Account).where(Account.id == account_id))
    db.session.execute(insert(AccountTombstone).values(id=account_id).on_conflict_do_nothing())
    db.session.commit()
    logger.info("Account deleted", extra={"account_id": account_id})
    notify_sessions(session_ids)
