import asyncio
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from uuid import UUID

import socketio

from roost.core.errors import AppError, ForbiddenError
from roost.core.logging import assign_request_id

# Includes the half-open sockets of phones on a weak signal, which take 45 seconds to expire.
MAX_SOCKETS_PER_ACCOUNT = 10
HANDSHAKE_TIMEOUT_SECONDS = 10
CONNECTION_SCOPE_KEY = "roost.connection"


class TooManySocketsError(AppError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_sockets"


@dataclass
class _Connection:
    handshake_timeout: asyncio.Timeout
    user_id: UUID | None = None
    is_closed: bool = False


class SocketLimiter:
    """The ASGI application of `server`. It bounds each account's connections to this process.

    Socket.IO itself keeps a connection open for ever without a successful handshake.
    """

    def __init__(self, server: socketio.AsyncServer) -> None:
        self._app = socketio.ASGIApp(server)
        self._connection_counts: Counter[UUID] = Counter()

    async def __call__(self, scope: dict[str, Any], receive: object, send: object) -> None:
        assign_request_id()
        connection = _Connection(asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS))
        try:
            with suppress(TimeoutError):
                async with connection.handshake_timeout:
                    await self._app(scope | {CONNECTION_SCOPE_KEY: connection}, receive, send)
        finally:
            self._remove_connection(connection)

    def admit_connection(self, environ: dict[str, Any], user_id: UUID) -> None:
        """Count the connection of a handshake's `environ` for `user_id` until it closes."""
        connection: _Connection = environ["asgi.scope"][CONNECTION_SCOPE_KEY]
        if connection.is_closed or connection.user_id is not None:
            raise ForbiddenError(f"The connection of user {user_id} is closed or already admitted")
        if self._connection_counts[user_id] >= MAX_SOCKETS_PER_ACCOUNT:
            raise TooManySocketsError(f"User {user_id} has {MAX_SOCKETS_PER_ACCOUNT} sockets")
        connection.handshake_timeout.reschedule(None)
        connection.user_id = user_id
        self._connection_counts[user_id] += 1

    def _remove_connection(self, connection: _Connection) -> None:
        connection.is_closed = True
        if connection.user_id is not None:
            self._connection_counts[connection.user_id] -= 1
            if not self._connection_counts[connection.user_id]:
                del self._connection_counts[connection.user_id]
