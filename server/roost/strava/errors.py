from http import HTTPStatus

from roost.core.errors import AppError, ForbiddenError


class StravaNotConnectedError(AppError):
    status_code = HTTPStatus.CONFLICT
    code = "strava_not_connected"


class StravaAuthorizationInvalidError(ForbiddenError):
    code = "strava_authorization_invalid"


class StravaScopeMissingError(ForbiddenError):
    code = "strava_scope_missing"
