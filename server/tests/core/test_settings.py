import pytest

from roost.core.settings import ProductionSettings, load_settings
from tests.support.identity import PRODUCTION_ENVIRONMENT

pytestmark = pytest.mark.usefixtures("production_environment")


def test_comma_separated_setting_becomes_a_list():
    assert load_settings(ProductionSettings).google_client_ids == ["web-client", "ios-client"]


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "SESSION_SECRET",
        "TOKEN_ENCRYPTION_KEYS",
        "APPLE_PRIVATE_KEY",
    ],
)
def test_invalid_secret_is_named_but_not_printed(monkeypatch, name):
    monkeypatch.setenv(name, "invalid-secret")

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(ProductionSettings)

    assert "invalid-secret" not in str(exit_info.value)


@pytest.fixture
def model_environment(monkeypatch):
    monkeypatch.setenv("LANGUAGE_MODEL_URL", "https://models.example.com/v1")
    monkeypatch.setenv("LANGUAGE_MODEL_NAME", "test-model")


@pytest.mark.usefixtures("model_environment")
@pytest.mark.parametrize("name", ["", " "])
def test_production_refuses_a_model_without_its_processor_name(monkeypatch, name):
    monkeypatch.setenv("LANGUAGE_MODEL_PROCESSOR_NAME", name)

    with pytest.raises(SystemExit, match=r"LANGUAGE_MODEL_PROCESSOR_NAME: .* must be set"):
        load_settings(ProductionSettings)


@pytest.mark.usefixtures("model_environment")
def test_production_accepts_a_model_with_its_processor_name(monkeypatch):
    monkeypatch.setenv("LANGUAGE_MODEL_PROCESSOR_NAME", "Example AI")

    assert load_settings(ProductionSettings).language_model_processor_name == "Example AI"
