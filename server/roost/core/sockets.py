import logging
from collections.abc import Sequence
from uuid import UUID

import socketio
from pydantic import BaseModel

from roost.core.redis_pool import RedisPool
from roost.core.socket_limits import SocketLimiter
from roost.core.socket_manager import SequentialManager
from roost.core.socket_relay import RedisRelay

# The default loggers bypass the JSON formatter. Below ERROR, the library logs tokens and messages.
library_logger = logging.getLogger("socketio")
library_logger.setLevel(logging.ERROR)


class Sockets:
    """The Socket.IO server of one process. Each socket is in the room of its auth session."""

    def __init__(self, redis_pool: RedisPool | None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=SequentialManager() if redis_pool is None else RedisRelay(redis_pool),
            # Polling would need sticky sessions.
            transports=["websocket"],
            # The handshake carries a token and no cookie, so the origin grants nothing.
            cors_allowed_origins="*",
            logger=library_logger,
            engineio_logger=library_logger,
        )
        self.limiter = SocketLimiter(self.server)

    async def join_session(self, socket_id: str, session_id: UUID) -> None:
        await self.server.enter_room(socket_id, str(session_id))

    async def close_session(self, session_id: UUID) -> None:
        await self.server.close_room(str(session_id))

    async def emit_event(self, event: str, payload: BaseModel, session_ids: Sequence[UUID]) -> None:
        # python-socketio treats an empty list of rooms as every client.
        if session_ids:
            rooms = [str(session_id) for session_id in session_ids]
            await self.server.emit(event, payload.model_dump(mode="json"), to=rooms)
