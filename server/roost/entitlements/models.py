from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from roost.auth.models import create_user_foreign_key
from roost.core.database import Base
from roost.providers.receipts import EntitlementState


class Entitlement(Base):
    """The last granted state. It counts as expired once `expires_at` has passed."""

    __tablename__ = "entitlements"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    state: Mapped[EntitlementState] = mapped_column(Text)
    expires_at: Mapped[datetime | None]
    has_used_trial: Mapped[bool]
    # The store subscription that set `state`. Null for the server's own trial.
    transaction_id: Mapped[str | None]


class StoreTransaction(Base):
    """Binds a store subscription to the first account that presented its receipt."""

    __tablename__ = "store_transactions"

    id: Mapped[str] = mapped_column(primary_key=True)
    # Null from the deletion of that account until another one restores the purchase.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
