from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from roost.auth.models import create_user_foreign_key
from roost.core.database import Base


class StravaAuthorization(Base):
    """The OAuth flow that a rider started last. Completing it deletes the row."""

    __tablename__ = "strava_authorizations"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    state: Mapped[str]
    expires_at: Mapped[datetime]


class StravaConnection(Base):
    __tablename__ = "strava_connections"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    # Changes with each authorization, so that work on an earlier grant cannot affect a later one.
    grant_id: Mapped[UUID]
    athlete_id: Mapped[int] = mapped_column(BigInteger, index=True)
    has_private_access: Mapped[bool]
    is_expired: Mapped[bool]
    encrypted_access_token: Mapped[str]
    encrypted_refresh_token: Mapped[str]
    access_token_expires_at: Mapped[datetime]
    last_sync_at: Mapped[datetime | None]
