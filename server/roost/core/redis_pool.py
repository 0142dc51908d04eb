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


def create_connection_pool(redis_url: str, socket_timeout_seconds: float | None) -> ConnectionPool:
    """Return a pool whose connections open on first use and after a failure."""
    return ConnectionPool.from_url(
        redis_url,
        socket_timeout=socket_timeout_seconds,
        # One retry replaces a connection that Redis closed while it was idle.
        retry_on_error=[exceptions.ConnectionError],
    )


class RedisPool:
    """The connections of requests, with a circuit breaker. Use them inside `enforce_timeout`."""

    def __init__(self, redis_url: str) -> None:
        self.url = redis_url
        # A socket timeout would start a task for each command.
        self.connections = create_connection_pool(redis_url, socket_timeout_seconds=None)
        self._circuit_close_time = 0.0
        self._operation_count = 0

    @asynccontextmanager
    async def enforce_timeout(self) -> AsyncIterator[None]:
        """Raise `RedisError` if the block exceeds OPERATION_TIMEOUT_SECONDS.

        For CIRCUIT_OPEN_SECONDS afterwards it raises on entry, so that a request with many
        operations waits only once.
        """
        if self._is_circuit_open():
            raise exceptions.TimeoutError(
                f"Redis circuit breaker open for {CIRCUIT_OPEN_SECONDS} s"
            )
        self._operation_count += 1
        try:
            async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
                yield
        except TimeoutError as error:
            message = f"A Redis operation exceeded {OPERATION_TIMEOUT_SECONDS} s"
            logger.warning(message)
            self._circuit_close_time = time.monotonic() + CIRCUIT_OPEN_SECONDS
            raise exceptions.TimeoutError(message) from error
        except exceptions.RedisError as error:
            logger.warning("A Redis operation failed with %s", type(error).__name__)
            raise
        finally:
            self._operation_count -= 1
            # An operation in progress could check out a connection while it is being closed.
            if self._operation_count == 0 and self._is_circuit_open():
                await self._close_idle_connections()

    def _is_circuit_open(self) -> bool:
        return time.monotonic() < self._circuit_close_time

    async def _close_idle_connections(self) -> None:
        # Closing a TLS connection waits for a reply, which an unresponsive Redis never sends.
        with suppress(TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self.connections.disconnect(inuse_connections=False)
