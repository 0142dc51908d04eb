"""Errors that reach the client. A feature adds its own by subclassing `AppError`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any, ClassVar, Self

from pydantic import Field

from roost.core.schemas import CamelCaseModel, is_none

MAX_REPORTED_FIELD_COUNT = 20
MAX_FIELD_PATH_LENGTH = 100


class ErrorBody(CamelCaseModel):
    """The body of an HTTP error, a socket acknowledgement's error and a sync rejection."""

    code: str
    message: str
    details: dict[str, Any] | None = Field(default=None, exclude_if=is_none)


class AppError(Exception):
    status_code: ClassVar[int] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details

    def to_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=self.message, details=self.details)

    def get_headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(AppError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(AppError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(AppError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class PayloadTooLargeError(AppError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class ValidationFailedError(AppError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"

    @classmethod
    def from_pydantic_errors(cls, errors: Sequence[Mapping[str, Any]]) -> Self:
        """Name each invalid field and the rule that it breaks, without echoing its value."""
        fields = [
            {
                "field": ".".join(map(str, error["loc"]))[:MAX_FIELD_PATH_LENGTH],
                "message": error["msg"],
            }
            for error in errors[:MAX_REPORTED_FIELD_COUNT]
        ]
        message = "; ".join(": ".join(filter(None, field.values())) for field in fields)
        return cls(message, {"fields": fields})


class RateLimitedError(AppError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message, {"retryAfterSeconds": retry_after_seconds})
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class ServiceUnavailableError(AppError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
