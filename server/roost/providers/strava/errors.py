from http import HTTPStatus

from roost.core.errors import AppError, RateLimitedError, ServiceUnavailableError


class StravaExpiredError(AppError):
    """Strava refused a code or a token. It is not a 401, which would sign the rider out."""

    status_code = HTTPStatus.CONFLICT
    code = "strava_expired"


class StravaRateLimitedError(RateLimitedError):
    code = "strava_rate_limited"


class StravaUnavailableError(ServiceUnavailableError):
    code = "strava_unavailable"
