from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from roost.auth.models import create_user_foreign_key
from roost.core.database import Base


class AiConsent(Base):
    """A rider's permission to send data to the processor that was named when they gave it."""

    __tablename__ = "ai_consents"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    processor_name: Mapped[str | None]
    disclosure_version: Mapped[int] = mapped_column(server_default="1")
    granted_at: Mapped[datetime]
