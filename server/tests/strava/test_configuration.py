import pytest

from roost.core.settings import ProductionSettings, load_settings
from roost.providers.production import create_production_providers

pytestmark = pytest.mark.usefixtures("production_environment")


def test_client_id_alone_stops_the_server(monkeypatch):
    monkeypatch.setenv("STRAVA_CLIENT_ID", "123")

    with pytest.raises(SystemExit, match="STRAVA_CLIENT_SECRET"):
        load_settings(ProductionSettings)


async def test_production_authorization_url_names_strava_and_the_callback(monkeypatch):
    monkeypatch.setenv("STRAVA_CLIENT_ID", "123")
    monkeypatch.setenv("STRAVA_CLIENT_SECRET", "secret")
    monkeypatch.setenv("STRAVA_WEBHOOK_VERIFY_TOKEN", "token")
    monkeypatch.setenv("STRAVA_CALLBACK_URL", "https://api.example.com/strava/callback")
    providers = create_production_providers(load_settings(ProductionSettings))
    await providers.exit_stack.aclose()

    assert providers.strava.create_authorization_url("abc") == (
        "https://www.strava.com/oauth/mobile/authorize?client_id=123"
        "&redirect_uri=https%3A%2F%2Fapi.example.com%2Fstrava%2Fcallback&response_type=code"
        "&approval_prompt=force&scope=activity%3Aread%2Cactivity%3Aread_all&state=abc"
    )
