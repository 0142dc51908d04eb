from http import HTTPStatus

from roost.core.errors import AppError, NotFoundError, ValidationFailedError


class GroupNotFoundError(NotFoundError):
    code = "group_not_found"

    def __init__(self) -> None:
        super().__init__("The user is not a member of a group with this groupId")


class UnknownCodeError(NotFoundError):
    code = "unknown_code"


class RideNotFoundError(NotFoundError):
    code = "group_ride_not_found"


class RideDateError(ValidationFailedError):
    code = "ride_date_out_of_range"


class GroupFullError(AppError):
    status_code = HTTPStatus.CONFLICT
    code = "group_full"


class TooManyGroupsError(AppError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_groups"


class TooManyRidesError(AppError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_rides"


class MailUnavailableError(AppError):
    status_code = HTTPStatus.CONFLICT
    code = "mail_unavailable"
