from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landside.account.models import Account
from landside.extensions import Base


class SignInCode(Base):
    """The latest code sent to an address. The attempt count carries over to resent codes."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
    attempts_reset_at: Mapped[datetime]


class AuthSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
