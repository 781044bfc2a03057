"""Finds the account for a proven identity, and creates it at the first sign-in."""

from itertools import count
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from landside.account.models import Account, AccountIdentity, AccountTombstone
from landside.auth.digest import compute_digest
from landside.auth.identity import VerifiedIdentity
from landside.errors import ApiError
from landside.extensions import db

EMAIL_PROVIDER = "email"


def ensure_email_account(email: str) -> Account:
    return _find_account(EMAIL_PROVIDER, email) or _create_account(EMAIL_PROVIDER, email, email)


def ensure_provider_account(identity: VerifiedIdentity) -> Account:
    if account := _find_account(identity.provider, identity.subject):
        return account
    if identity.email is None:
        raise ApiError(401, "id_token_invalid", "The ID token has no email claim.")
    if not identity.is_email_authoritative:
        return _create_account(identity.provider, identity.subject, identity.email)
    account = ensure_email_account(identity.email)
    _link_identity(identity.provider, identity.subject, account.id)
    return account


def _find_account(provider: str, subject: str) -> Account | None:
    return db.session.scalar(
        select(Account)
        .join(AccountIdentity)
        .where(AccountIdentity.provider == provider, AccountIdentity.subject == subject)
    )


def _create_account(provider: str, subject: str, email: str) -> Account:
    account_id = _derive_account_id(provider, subject)
    db.session.execute(insert(Account).values(id=account_id, email=email).on_conflict_do_nothing())
    _link_identity(provider, subject, account_id)
    return db.session.get_one(Account, account_id)


def _link_identity(provider: str, subject: str, account_id: UUID) -> None:
    values = {"provider": provider, "subject": subject, "account_id": account_id}
    db.session.execute(insert(AccountIdentity).values(values).on_conflict_do_nothing())


def _derive_account_id(provider: str, subject: str) -> UUID:
    """Return the first id in the identity's sequence that does not belong to a deleted account.

    Phones partition their data by account id. A derived id lets an account that is missing from a
    restored backup sign in again under the same id, so its phones upload what they hold.
    """
    candidate_ids = (
        UUID(bytes=compute_digest("account-id", provider, subject, str(generation))[:16], version=4)
        for generation in count()
    )
    return next(id_ for id_ in candidate_ids if db.session.get(AccountTombstone, id_) is None)
