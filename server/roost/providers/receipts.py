from typing import Literal, Protocol

from pydantic import AwareDatetime, Field

from roost.core.schemas import Schema

EntitlementState = Literal["trial", "active", "expired"]


class VerifiedReceipt(Schema):
    """A subscription as the store reports it now. `transaction_id` is stable across renewals."""

    transaction_id: str = Field(min_length=1, max_length=500)
    state: EntitlementState
    expires_at: AwareDatetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return the subscription behind `receipt`, or None if the store does not confirm it."""


class RejectingReceiptVerifier:
    """The production verifier while no store billing is integrated: it confirms no receipt."""

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        return None
