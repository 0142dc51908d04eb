from base64 import urlsafe_b64encode

from pydantic import Field, SecretStr

from roost.core.settings import CommaSeparated, DatabaseUrl, EncryptionKey, RateLimit, Settings

DEV_ENCRYPTION_KEY = SecretStr(urlsafe_b64encode(bytes(32)).decode())


class DevSettings(Settings):
    """Defaults under which the server starts with an empty environment."""

    dev_host: str = "127.0.0.1"
    port: int = 8000
    database_url: DatabaseUrl = "postgresql:///roost_dev"
    session_secret: SecretStr = SecretStr("roost-development-only-session-secret")
    token_encryption_keys: CommaSeparated[EncryptionKey] = Field(default=[DEV_ENCRYPTION_KEY])
    # End-to-end tests and benchmarks send all their requests from one address.
    sign_in_rate_limit: RateLimit = "100000/minute"
    user_rate_limit: RateLimit = "1000000/minute"
    plan_rate_limit: RateLimit = "1000/day"
    template_plan_rate_limit: RateLimit = "1000/minute"
    meal_rate_limit: RateLimit = "1000/day"
    socket_event_rate_limit: RateLimit = "100000/minute"
    strava_rate_limit: RateLimit = "1000/minute"
