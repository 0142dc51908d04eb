"""The server as production builds it, with its real providers."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest

from roost.auth.models import AuthSession, User
from roost.auth.tokens import AuthenticatedUser, encode_session_token
from roost.core.settings import ProductionSettings
from roost.providers.production import create_production_providers
from tests.support.riders import create_receipt_body


@pytest.fixture
def settings(database_url, redis_server, production_environment):
    return ProductionSettings(database_url=database_url, redis_url=redis_server.url)


@pytest.fixture
def providers(settings):
    return create_production_providers(settings)


@pytest.fixture
async def session_token(settings, database):
    user = AuthenticatedUser(uuid4(), uuid4(), datetime.now(UTC))
    async with database.open_session() as session:
        session.add(User(id=user.id, provider="google", subject="subject"))
        await session.flush()
        session.add(AuthSession(id=user.session_id, user_id=user.id))
    return encode_session_token(user, settings.session_secret)


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_dev_identity_token_is_rejected(client, provider):
    body = {"provider": provider, "identityToken": "dev:rider"}

    assert (await client.post("/auth/session", json=body)).status_code == 401


@pytest.mark.parametrize("body", [{"state": "active"}, create_receipt_body("active")])
async def test_unverified_active_entitlement_is_rejected(client, session_token, body):
    headers = {"Authorization": f"Bearer {session_token}"}

    response = await client.put("/entitlement", json=body, headers=headers)

    assert response.json()["code"] == "receipt_invalid"
