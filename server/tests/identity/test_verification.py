import jwt
import pytest

from roost.providers.identity.google import CERTIFICATES_URL
from roost.providers.identity.signing_keys import SigningKeyCache
from tests.support.http import get_error
from tests.support.identity import (
    CLAIMS_BY_PROVIDER,
    UNPUBLISHED_KEY,
    create_identity_token,
    create_sign_in_body,
)

KEY_PATHS = {"apple": "/auth/keys", "google": "/oauth2/v1/certs"}


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


async def test_valid_identity_token_gives_a_working_session_token(client, provider):
    session = (await client.post("/auth/session", json=create_sign_in_body(provider))).json()

    headers = {"Authorization": f"Bearer {session['token']}"}
    assert (await client.get("/entitlement", headers=headers)).status_code == 200


@pytest.mark.parametrize(
    "token_options",
    [
        pytest.param({"key": UNPUBLISHED_KEY}, id="signature"),
        pytest.param({"key_id": "unknown"}, id="key id"),
        pytest.param({"iss": "https://example.com"}, id="issuer"),
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"aud": None}, id="missing audience"),
        pytest.param({"iat": 1_600_000_000, "exp": 1_600_000_600}, id="expiry"),
        pytest.param({"exp": None}, id="missing expiry"),
    ],
)
async def test_invalid_identity_token_is_rejected(client, provider, token_options):
    body = create_sign_in_body(provider, **token_options)

    response = await client.post("/auth/session", json=body)

    assert get_error(response) == (401, "unauthorized")


async def test_token_signed_with_a_symmetric_algorithm_is_rejected(client, provider):
    claims = CLAIMS_BY_PROVIDER[provider] | {"sub": "subject", "iat": 1, "exp": 4_000_000_000}
    token = jwt.encode(claims, jwt.Key.load("s" * 32, "HS256"), headers={"kid": "key-1"})
    body = create_sign_in_body(provider) | {"identityToken": token}

    assert (await client.post("/auth/session", json=body)).status_code == 401


async def test_provider_outage_is_not_reported_as_a_bad_token(client, provider, identity_server):
    identity_server.failure_counts_by_path[KEY_PATHS[provider]] = 1

    response = await client.post("/auth/session", json=create_sign_in_body(provider))

    assert get_error(response) == (503, "service_unavailable")


async def test_signing_keys_are_downloaded_once(client, provider, identity_server):
    for key_id in ("key-1", "key-1", "unknown"):
        await client.post("/auth/session", json=create_sign_in_body(provider, key_id=key_id))

    assert len(identity_server.list_forms(KEY_PATHS[provider])) == 1


async def test_rotated_signing_key_is_downloaded(identity_server):
    keys = SigningKeyCache(
        identity_server.create_client(), CERTIFICATES_URL, dict, min_refresh_interval_seconds=0
    )
    await keys.get_key(create_identity_token("google"))
    identity_server.key_id = "key-2"

    key = await keys.get_key(create_identity_token("google", key_id="key-2"))

    assert key.startswith("-----BEGIN PUBLIC KEY-----")


async def test_google_token_may_name_any_configured_client_id(client):
    body = create_sign_in_body("google", aud="ios-client")

    assert (await client.post("/auth/session", json=body)).status_code == 200
