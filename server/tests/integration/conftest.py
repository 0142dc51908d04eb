"""The production providers, configured by the file that INTEGRATION_ENV_FILE names.

Without that variable they call local fakes. docs/deployment.md describes a run with real services.
"""

import os
from pathlib import Path

import pytest
from aiohttp.test_utils import RawTestServer
from dotenv import set_key
from pydantic import EmailStr, SecretStr

from dev.fake_strava.app import create_fake_strava_config
from roost.core.settings import ProductionSettings
from roost.providers.production import create_production_providers
from tests.support.chat_completions import complete_chat
from tests.support.identity import PRODUCTION_ENVIRONMENT
from tests.support.strava import ALL_SCOPES, ATHLETE_ID


class IntegrationSettings(ProductionSettings, hide_input_in_errors=True):
    test_mail_recipient: EmailStr | None = None
    test_strava_refresh_token: SecretStr | None = None


@pytest.fixture
async def fake_services_env_file(tmp_path, smtp_server, fake_strava_app, fake_strava):
    strava_config = create_fake_strava_config(fake_strava_app.state.port)
    strava_grant = fake_strava.exchange_code(fake_strava.issue_code(ATHLETE_ID, list(ALL_SCOPES)))
    async with RawTestServer(complete_chat, host="127.0.0.1") as model_server:
        variables = {
            **PRODUCTION_ENVIRONMENT,
            **{f"STRAVA_{name.upper()}": value for name, value in vars(strava_config).items()},
            "TEST_STRAVA_REFRESH_TOKEN": strava_grant["refresh_token"],
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": smtp_server.port,
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "Roost <invitations@example.com>",
            "TEST_MAIL_RECIPIENT": "operator@example.com",
            "LANGUAGE_MODEL_URL": model_server.make_url("/"),
            "LANGUAGE_MODEL_NAME": "fake",
            "LANGUAGE_MODEL_PROCESSOR_NAME": "Example AI",
        }
        for name, value in variables.items():
            set_key(tmp_path / ".env", name, str(value))
        yield tmp_path / ".env"


@pytest.fixture
def env_file(fake_services_env_file):
    return Path(os.environ.get("INTEGRATION_ENV_FILE", fake_services_env_file)).resolve(strict=True)


@pytest.fixture
def settings(env_file):
    return IntegrationSettings(_env_file=env_file)


@pytest.fixture
async def providers(settings):
    providers = create_production_providers(settings)
    async with providers.exit_stack:
        yield providers


@pytest.fixture
def app():
    pytest.fail("The app fixture empties the database, and these settings may name production's")
