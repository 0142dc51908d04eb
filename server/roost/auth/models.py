from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from roost.core.database import Base


def create_user_foreign_key() -> ForeignKey:
    """Return the foreign key for a user column. Account deletion relies on its cascade."""
    return ForeignKey("users.id", ondelete="CASCADE")


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider: Mapped[str]
    subject: Mapped[str]
    display_name: Mapped[str | None]
    encrypted_apple_refresh_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AuthSession(Base):
    """One sign-in on one phone. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # When its latest token was issued.
    renewed_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)


class DeletedAccount(Base):
    """The SHA-256 digest of a deleted user's id.

    `account_deleted` erases a phone's records, so it needs positive evidence: a user row is also
    absent after the restore of a backup that predates the account.
    """

    __tablename__ = "deleted_accounts"

    user_id_digest: Mapped[bytes] = mapped_column(primary_key=True)


class DeletedIdentity(Base):
    """What remains of an identity whose account was deleted. `deleted_at` is the latest time."""

    __tablename__ = "deleted_identities"

    identity_digest: Mapped[bytes] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime]
    has_used_trial: Mapped[bool]
