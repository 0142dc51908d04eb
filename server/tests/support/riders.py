import json
from uuid import UUID, uuid4

import httpx


class Rider(httpx.AsyncClient):
    """An HTTP client that represents one phone, and sends its session token once signed in."""

    user_id: UUID
    token: str

    async def sign_in(self, name, provider="apple", **fields):
        body = {"provider": provider, "identityToken": f"dev:{name}"} | fields
        if provider == "apple":
            body["authorizationCode"] = "code"
        session = (await self.post("/auth/session", json=body)).raise_for_status().json()
        self.user_id = UUID(session["userId"])
        self.set_token(session["token"])

    def set_token(self, token):
        self.token = token
        self.headers["Authorization"] = f"Bearer {token}"

    async def start_trial(self):
        (await self.put("/entitlement", json={"state": "trial"})).raise_for_status()

    async def expire_entitlement(self):
        body = create_receipt_body("expired", expires_at="2020-01-01T00:00:00Z")
        (await self.put("/entitlement", json=body)).raise_for_status()


def create_receipt_body(state, expires_at="2100-01-01T00:00:00Z", transaction_id=None):
    entitlement = {"state": state, "expiresAt": expires_at}
    receipt = entitlement | {"transactionId": transaction_id or str(uuid4())}
    return entitlement | {"receipt": json.dumps(receipt)}
