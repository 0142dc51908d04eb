import logging
from http import HTTPStatus

from asyncpg import PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from roost.core.database import is_transient_database_error
from roost.core.errors import (
    AppError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnauthorizedError,
    ValidationFailedError,
)
from roost.core.logging import current_request_id
from roost.http.access_log import REQUEST_ID_HEADER

logger = logging.getLogger(__name__)


class MethodNotAllowedError(AppError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED
    code = "method_not_allowed"


class RequestTimeoutError(AppError):
    status_code = HTTPStatus.REQUEST_TIMEOUT
    code = "request_timeout"


FRAMEWORK_ERRORS: dict[int, type[AppError]] = {
    HTTPStatus.BAD_REQUEST: ValidationFailedError,
    HTTPStatus.UNAUTHORIZED: UnauthorizedError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: MethodNotAllowedError,
    HTTPStatus.REQUEST_TIMEOUT: RequestTimeoutError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: PayloadTooLargeError,
}


def convert_to_app_error(error: Exception) -> AppError:
    if isinstance(error, AppError):
        return error
    if isinstance(error, RequestValidationError):
        # The first item of a location is its source, such as "body" or "query".
        errors = [item | {"loc": item["loc"][1:] or item["loc"]} for item in error.errors()]
        return ValidationFailedError.from_pydantic_errors(errors)
    if isinstance(error, HTTPException):
        return FRAMEWORK_ERRORS.get(error.status_code, AppError)(error.detail)
    if is_transient_database_error(error):
        return ServiceUnavailableError(f"A transient {type(error).__name__}; retry the request")
    return AppError("The server failed to handle the request")


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    app_error = convert_to_app_error(error)
    if app_error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("A request failed with %s", app_error.code, exc_info=error)
    headers = error.headers if isinstance(error, HTTPException) else app_error.get_headers()
    # Starlette sends the response to an unexpected exception from outside every middleware.
    headers = {**(headers or {}), REQUEST_ID_HEADER: current_request_id.get() or ""}
    return JSONResponse(app_error.to_body().model_dump(mode="json"), app_error.status_code, headers)


def register_error_handler(app: FastAPI) -> None:
    # Starlette re-raises after the handler of `Exception`, which closes the client's connection,
    # so the expected error types are registered individually.
    request_error_types = (AppError, RequestValidationError, HTTPException)
    database_error_types = (SQLAlchemyError, PostgresError, OSError)
    for error_type in (*request_error_types, *database_error_types, Exception):
        app.add_exception_handler(error_type, handle_error)
