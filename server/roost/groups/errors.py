from http import HTTPStatus
from uuid import UUID

from roost.core.errors import AppError, NotFoundError, ValidationFailedError


class GroupNotFoundError(NotFoundError):
    code = "group_not_found"

    def __init__(self, group_id: UUID, user_id: UUID) -> None:
        super().__init__(f"User {user_id} is not a member of a group with groupId {group_id}")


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
