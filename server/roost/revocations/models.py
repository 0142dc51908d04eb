from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from roost.core.database import Base


class PendingRevocation(Base):
    """A token that its provider has yet to revoke. It outlasts an expired or lost job."""

    __tablename__ = "pending_revocations"

    encrypted_refresh_token: Mapped[str] = mapped_column(primary_key=True)
    # Both are null for an Apple token.
    strava_athlete_id: Mapped[int | None] = mapped_column(BigInteger)
    strava_grant_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
