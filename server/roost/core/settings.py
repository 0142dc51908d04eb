"""Configuration from environment variables. `.env.example` describes each one."""

from typing import Annotated, Literal, TypeVar

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from limits import parse
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    NameEmail,
    SecretStr,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

APP_VERSION_PATTERN = r"^[0-9]{1,9}\.[0-9]{1,9}\.[0-9]{1,9}$"


def _split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def _validate_rate_limit(rate_limit: str) -> str:
    parse(rate_limit)
    return rate_limit


def _validate_encryption_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def _validate_private_key(key: SecretStr) -> SecretStr:
    load_pem_private_key(key.get_secret_value().encode(), password=None)
    return key


RequiredText = Annotated[str, StringConstraints(min_length=1)]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
DatabaseUrl = Annotated[
    str,
    StringConstraints(pattern=r"^postgres(ql)?(\+asyncpg)?://"),
    AfterValidator(lambda url: url.replace("+asyncpg://", "://", 1)),
]
RedisUrl = Annotated[str, StringConstraints(pattern=r"^rediss?://")]
EncryptionKey = Annotated[SecretStr, AfterValidator(_validate_encryption_key)]
Item = TypeVar("Item")
CommaSeparated = Annotated[list[Item], NoDecode, BeforeValidator(_split_commas)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: DatabaseUrl = Field(repr=False)
    database_pool_size: int = Field(default=5, ge=1)


class Settings(DatabaseSettings):
    """The settings that features read."""

    session_secret: SecretStr = Field(min_length=32)
    token_encryption_keys: CommaSeparated[EncryptionKey]
    redis_url: RedisUrl | None = Field(default=None, repr=False)
    minimum_app_version: str = Field(default="0.0.0", pattern=APP_VERSION_PATTERN)
    sign_in_rate_limit: RateLimit = "30/minute"
    user_rate_limit: RateLimit = "600/minute"
    plan_rate_limit: RateLimit = "30/day"
    template_plan_rate_limit: RateLimit = "20/minute"
    meal_rate_limit: RateLimit = "60/day"
    join_rate_limit: RateLimit = "20/hour"
    invitation_rate_limit: RateLimit = "30/day"
    socket_event_rate_limit: RateLimit = "60/minute"
    strava_rate_limit: RateLimit = "15 per 15 minutes"
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail | None = None
    public_url: HttpUrl | None = None
    language_model_url: HttpUrl | None = None
    language_model_name: str = ""
    language_model_api_key: SecretStr | None = None
    language_model_processor_name: str | None = None
    # The app waits 90 seconds, which also covers the upload of a photo.
    language_model_timeout_seconds: float = Field(default=75, gt=0, le=85)

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, sender: NameEmail | None, info: ValidationInfo) -> NameEmail | None:
        if bool(sender) != bool(info.data.get("smtp_host")):
            raise ValueError("SMTP_HOST and MAIL_FROM must be set together")
        return sender

    @field_validator("language_model_name")
    @classmethod
    def validate_language_model_name(cls, name: str, info: ValidationInfo) -> str:
        if bool(name) != bool(info.data.get("language_model_url")):
            raise ValueError("LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME must be set together")
        return name


class ProductionSettings(Settings):
    """Adds the settings of the real providers."""

    redis_url: RedisUrl = Field(repr=False)
    apple_bundle_id: RequiredText
    apple_team_id: RequiredText
    apple_key_id: RequiredText
    apple_private_key: Annotated[SecretStr, AfterValidator(_validate_private_key)]
    google_client_ids: CommaSeparated[RequiredText]
    strava_client_id: str = ""
    strava_client_secret: SecretStr = SecretStr("")
    strava_webhook_verify_token: SecretStr = SecretStr("")
    strava_callback_url: HttpUrl | None = None
    strava_oauth_url: HttpUrl = HttpUrl("https://www.strava.com/oauth")
    strava_api_url: HttpUrl = HttpUrl("https://api-v3.strava.com")

    @field_validator("language_model_processor_name")
    @classmethod
    def validate_processor_name(cls, name: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("language_model_url") and not (name or "").strip():
            raise ValueError("the value must be set together with LANGUAGE_MODEL_URL")
        return name

    @field_validator("strava_client_secret", "strava_webhook_verify_token", "strava_callback_url")
    @classmethod
    def validate_strava_setting(cls, value: object, info: ValidationInfo) -> object:
        if bool(value) != bool(info.data.get("strava_client_id")):
            raise ValueError("the value must be set together with STRAVA_CLIENT_ID")
        return value


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit naming each invalid variable but not its value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings. " + "; ".join(problems)) from None
