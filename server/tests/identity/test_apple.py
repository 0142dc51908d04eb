import jwt
import pytest
from sqlalchemy import select

from roost.auth.models import User
from tests.support.identity import APPLE_CLIENT_KEY, create_sign_in_body


async def sign_in_and_delete_account(client, providers):
    session = (await client.post("/auth/session", json=create_sign_in_body("apple"))).json()
    await client.delete("/account", headers={"Authorization": f"Bearer {session['token']}"})
    await providers.job_queue.wait_until_idle()


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"nonce": "another-nonce"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="missing nonce"),
        pytest.param({"authorizationCode": None}, id="missing code"),
        pytest.param({"authorizationCode": "expired-code"}, id="expired code"),
        pytest.param({"authorizationCode": "other-code"}, id="another user's code"),
    ],
)
async def test_mismatched_credential_is_rejected(client, overrides):
    response = await client.post("/auth/session", json=create_sign_in_body("apple") | overrides)

    assert response.status_code == 401


async def test_token_without_a_nonce_claim_is_rejected(client):
    response = await client.post("/auth/session", json=create_sign_in_body("apple", nonce=None))

    assert response.status_code == 401


async def test_replayed_credential_is_rejected(client):
    body = create_sign_in_body("apple")

    statuses = [(await client.post("/auth/session", json=body)).status_code for _ in range(2)]

    assert statuses == [200, 401]


async def test_code_exchange_carries_a_signed_client_secret(client, identity_server):
    await client.post("/auth/session", json=create_sign_in_body("apple"))

    [form] = identity_server.list_forms("/auth/token")
    secret = jwt.decode_complete(
        form.pop("client_secret"),
        jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
        issuer="TEAM123",
        subject="app.roost.rider",
    )
    assert secret["header"]["kid"] == "KEY123"
    assert form == {
        "client_id": "app.roost.rider",
        "code": "valid-code",
        "grant_type": "authorization_code",
    }


async def test_refresh_token_is_stored_encrypted(client, context):
    await client.post("/auth/session", json=create_sign_in_body("apple"))

    async with context.database.open_session() as session:
        stored_token = await session.scalar(select(User.encrypted_apple_refresh_token))
    assert "apple-refresh" not in stored_token
    assert context.token_cipher.decrypt_token(stored_token) == "apple-refresh"


async def test_account_deletion_revokes_the_refresh_token(client, providers, identity_server):
    await sign_in_and_delete_account(client, providers)

    [form] = identity_server.list_forms("/auth/revoke")
    assert (form["token"], form["token_type_hint"]) == ("apple-refresh", "refresh_token")


async def test_revocation_is_retried_until_apple_confirms(client, providers, identity_server):
    identity_server.failure_counts_by_path["/auth/revoke"] = 2

    await sign_in_and_delete_account(client, providers)

    assert len(identity_server.list_forms("/auth/revoke")) == 3
