"""Authenticates Socket.IO handshakes and passes validated events to feature handlers."""

import logging
from collections.abc import Awaitable, Callable
from http import HTTPStatus
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError
from socketio import exceptions

from roost.auth.app_versions import check_app_version
from roost.auth.service import authenticate_token
from roost.auth.tokens import AuthenticatedUser
from roost.context import AppContext
from roost.core.errors import UnauthorizedError, ValidationFailedError
from roost.core.metrics import SOCKET_EVENTS
from roost.http.error_handler import convert_to_app_error

logger = logging.getLogger(__name__)

PayloadT = TypeVar("PayloadT", bound=BaseModel)


def _report_error(event: str, error: Exception) -> dict[str, Any]:
    """Count and log the failure of `event`, and return the error body for the client."""
    if isinstance(error, ValidationError):
        error = ValidationFailedError.from_pydantic_errors(error.errors())
    app_error = convert_to_app_error(error)
    SOCKET_EVENTS.labels(event, app_error.code).inc()
    if app_error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("A socket event failed with %s", app_error.code, exc_info=error)
    return app_error.to_body().model_dump(mode="json")


def register_handshake(context: AppContext) -> None:
    async def accept_socket(socket_id: str, environ: dict[str, Any], auth: object) -> None:
        auth_fields = auth if isinstance(auth, dict) else {}
        token = auth_fields.get("token") or environ.get("HTTP_AUTHORIZATION")
        try:
            if not isinstance(token, str):
                raise UnauthorizedError("auth.token or the Authorization header must hold a token")
            user = await authenticate_token(context, token.removeprefix("Bearer "))
            check_app_version(context.settings, auth_fields.get("appVersion"))
            context.sockets.limiter.admit_connection(environ, user.id)
        except Exception as error:
            body = _report_error("connect", error)
            raise exceptions.ConnectionRefusedError(body["message"], body) from error
        await context.sockets.server.save_session(socket_id, {"user": user})
        await context.sockets.join_session(socket_id, user.session_id)
        SOCKET_EVENTS.labels("connect", "ok").inc()

    context.sockets.server.on("connect", accept_socket)


def register_event(
    context: AppContext,
    event: str,
    schema: type[PayloadT],
    handler: Callable[[AppContext, AuthenticatedUser, PayloadT], Awaitable[BaseModel]],
) -> None:
    """Acknowledge `event` with `{data}`, the result of `handler`, or with `{error}`.

    `user` dates from the handshake, so `handler` must check that it still has access.
    """

    async def handle_event(socket_id: str, payload: object = None, *_: object) -> dict[str, Any]:
        try:
            user = (await context.sockets.server.get_session(socket_id))["user"]
            await context.rate_limiter.enforce_limit(
                context.settings.socket_event_rate_limit, scope=event, key=user.id
            )
            result = await handler(context, user, schema.model_validate(payload))
        except Exception as error:
            return {"error": _report_error(event, error)}
        SOCKET_EVENTS.labels(event, "ok").inc()
        return {"data": result.model_dump(mode="json")}

    context.sockets.server.on(event, handle_event)
