"""Decides, before a request's body is read, whether and when the server reads it.

FastAPI reads the body before it runs `get_current_user`, so this checks the token's signature.
"""

from collections.abc import Mapping
from functools import partial
from http import HTTPStatus

from fastapi import Request
from fastapi.dependencies.models import Dependant
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roost.auth.dependencies import get_current_user
from roost.auth.tokens import AuthenticatedUser, decode_session_token
from roost.context import AppContext
from roost.core.errors import RateLimitedError, UnauthorizedError
from roost.http.body_limit import limit_request_body
from roost.http.dependencies import get_context
from roost.http.error_handler import handle_error

DEFAULT_MAX_BODY_BYTES = 2 * 1024 * 1024
MAX_ANONYMOUS_BODY_BYTES = 16 * 1024


class AdmissionMiddleware:
    def __init__(
        self, app: ASGIApp, context: AppContext, max_bytes_by_path: Mapping[str, int]
    ) -> None:
        self._app = app
        self._context = context
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
        elif user := self._decode_user(scope):
            await self._handle_signed_request(user, scope, receive, send)
        else:
            receive = limit_request_body(scope, receive, MAX_ANONYMOUS_BODY_BYTES)
            await self._app(scope, partial(_receive_if_public, scope, receive), send)

    def _decode_user(self, scope: Scope) -> AuthenticatedUser | None:
        _, token = get_authorization_scheme_param(Headers(scope=scope).get("Authorization"))
        try:
            return decode_session_token(token, self._context.settings.session_secret)
        except UnauthorizedError:
            return None

    async def _handle_signed_request(
        self, user: AuthenticatedUser, scope: Scope, receive: Receive, send: Send
    ) -> None:
        max_bytes = self._max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        try:
            async with self._context.scheduler.admit_request(user.id, user.session_id):
                await self._app(scope, limit_request_body(scope, receive, max_bytes), send)
        except RateLimitedError as error:
            response = await handle_error(Request(scope), error)
            await response(scope, receive, send)


async def _receive_if_public(scope: Scope, receive: Receive) -> Message:
    route = scope.get("route")
    if isinstance(route, APIRoute) and _requires_user(route.dependant):
        error = UnauthorizedError("The Authorization header must hold a valid Bearer token")
        raise HTTPException(HTTPStatus.UNAUTHORIZED, error.message, error.get_headers())
    return await receive()


def _requires_user(dependant: Dependant) -> bool:
    return dependant.call is get_current_user or any(map(_requires_user, dependant.dependencies))


async def lock_current_account(request: Request) -> None:
    """The first dependency of every route. FastAPI runs it once the body has arrived."""
    await get_context(request).scheduler.lock_current_account()
