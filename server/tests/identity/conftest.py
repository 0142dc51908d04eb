from dataclasses import replace

import pytest

from roost.providers.identity.apple import AppleClientConfig, AppleIdentityProvider
from roost.providers.identity.google import GoogleIdentityProvider
from tests.support.identity import PRODUCTION_ENVIRONMENT, FakeIdentityServer


@pytest.fixture
def identity_server():
    return FakeIdentityServer()


@pytest.fixture
def providers(providers, identity_server):
    """The real identity clients, connected to `identity_server`."""
    http_client = identity_server.create_client()
    private_key = PRODUCTION_ENVIRONMENT["APPLE_PRIVATE_KEY"]
    apple_config = AppleClientConfig("app.roost.rider", "TEAM123", "KEY123", private_key)
    return replace(
        providers,
        apple_identity=AppleIdentityProvider(http_client, apple_config),
        google_identity=GoogleIdentityProvider(http_client, ["web-client", "ios-client"]),
    )
