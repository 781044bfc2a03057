from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from landside.extensions import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The last version given to one of the account's records.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # Replaced after a restore from backup, which invalidates every cursor.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)


class AccountIdentity(Base):
    """One way to sign in to an account: an email address, or a subject at an identity provider."""

    __tablename__ = "account_identities"

    provider: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)


class AccountTombstone(Base):
    """The id of a deleted account, kept so that its other phones learn to wipe their data."""

    __tablename__ = "account_tombstones"

    id: Mapped[UUID] = mapped_column(primary_key=True)
