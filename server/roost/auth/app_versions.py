import re
from http import HTTPStatus

from roost.core.errors import AppError, ValidationFailedError
from roost.core.settings import APP_VERSION_PATTERN, Settings


class UpdateRequiredError(AppError):
    status_code = HTTPStatus.UPGRADE_REQUIRED
    code = "update_required"


def _parse_version(version: object) -> list[int]:
    if not (isinstance(version, str) and re.fullmatch(APP_VERSION_PATTERN, version)):
        raise ValidationFailedError("X-App-Version or auth.appVersion must have the form 1.2.3")
    return [int(part) for part in version.split(".")]


def check_app_version(settings: Settings, app_version: object) -> None:
    """Raise if `app_version` is below the minimum. A client that sends no version passes."""
    minimum_version = settings.minimum_app_version
    if app_version is not None and _parse_version(app_version) < _parse_version(minimum_version):
        raise UpdateRequiredError(
            f"App version {app_version} is below MINIMUM_APP_VERSION={minimum_version}",
            {"minimumVersion": minimum_version},
        )
