import asyncio
import logging
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from redis import exceptions
from redis.asyncio import ConnectionPool

logger = logging.getLogger(__name__)

OPERATION_TIMEOUT_SECONDS = 1
# Bounds each command of the worker and the subscription, which no request waits for.
SOCKET_TIMEOUT_SECONDS = 2
CIRCUIT_OPEN_SECONDS = 3
CLOSE_TIMEOUT_SECONDS = 0.1


class RedisPool:
    """Connections that open on first use and after a failure, with a circuit breaker."""

    def __init__(self, redis_url: str) -> None:
        self.url = redis_url
        self.connections = ConnectionPool.from_url(
            redis_url,
            socket_timeout=SOCKET_TIMEOUT_SECONDS,
            # One retry replaces a connection that Redis closed while it was idle.
            retry_on_error=[exceptions.ConnectionError],
        )
        self._circuit_close_time = 0.0

    @asynccontextmanager
    async def enforce_timeout(self) -> AsyncIterator[None]:
        """Raise `RedisError` if the block exceeds OPERATION_TIMEOUT_SECONDS.

        For CIRCUIT_OPEN_SECONDS afterwards it raises on entry, so that a request with many
        operations waits only once.
        """
        if time.monotonic() < self._circuit_close_time:
            raise exceptions.TimeoutError(
                f"Redis circuit breaker open for {CIRCUIT_OPEN_SECONDS} s"
            )
        try:
            async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
                yield
        except TimeoutError as error:
            message = f"A Redis operation exceeded {OPERATION_TIMEOUT_SECONDS} s"
            logger.warning(message)
            self._circuit_close_time = time.monotonic() + CIRCUIT_OPEN_SECONDS
            await self._close_idle_connections()
            raise exceptions.TimeoutError(message) from error
        except exceptions.RedisError as error:
            logger.warning("A Redis operation failed with %s", type(error).__name__)
            raise

    async def _close_idle_connections(self) -> None:
        # Closing a TLS connection waits for a reply, which an unresponsive Redis never sends.
        with suppress(TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self.connections.disconnect(inuse_connections=False)
