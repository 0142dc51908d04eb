from datetime import datetime

from pydantic import Field

from roost.core.schemas import Schema
from roost.providers.receipts import EntitlementState


class EntitlementRequest(Schema):
    """The app's view of the entitlement. The server's clock or the receipt decides the result."""

    state: EntitlementState
    expires_at: datetime | None = None
    receipt: str | None = Field(default=None, max_length=200_000)
    is_restore: bool = Field(
        default=False, description="Whether the rider asked to restore the purchase."
    )


class EntitlementResponse(Schema):
    state: EntitlementState
    expires_at: datetime | None
    is_trial_available: bool
