from pydantic import ValidationError

from roost.providers.receipts import VerifiedReceipt


class FakeReceiptVerifier:
    """Confirms any receipt that is the JSON text `{"transactionId", "state", "expiresAt"}`."""

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        try:
            return VerifiedReceipt.model_validate_json(receipt)
        except ValidationError:
            return None
