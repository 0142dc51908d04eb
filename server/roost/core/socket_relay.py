import asyncio
import json
import logging
from collections.abc import AsyncIterator
from contextlib import suppress
from typing import Any

from redis import exceptions
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.connection import parse_url
from socketio.async_pubsub_manager import AsyncPubSubManager

from roost.core.logging import current_request_id
from roost.core.redis_pool import SOCKET_TIMEOUT_SECONDS, RedisPool

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 2
RESUBSCRIBE_DELAY_SECONDS = 1


def get_channel_name(redis_url: str) -> str:
    """Pub/sub ignores the database number, so the name separates deployments on one Redis."""
    return f"roost:socketio:{parse_url(redis_url).get('db', 0)}"


class RedisRelay(AsyncPubSubManager):  # type: ignore[misc]
    """Relays socket events between server processes.

    The library's `AsyncRedisManager` waits for ever on a connection that stops responding.
    """

    name = "redis"

    def __init__(self, redis_pool: RedisPool) -> None:
        super().__init__(channel=get_channel_name(redis_pool.url))
        self._redis_pool = redis_pool
        self._redis = Redis(connection_pool=redis_pool.connections)

    async def _publish(self, data: dict[str, Any]) -> None:
        # The event's change is already committed, and this process's sockets have received it.
        with suppress(exceptions.RedisError):
            async with self._redis_pool.enforce_timeout():
                await self._redis.publish(self.channel, json.dumps(data))

    async def _listen(self) -> AsyncIterator[bytes]:
        # The first socket starts this task, which would log under its id.
        current_request_id.set(None)
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    while True:
                        message = await _receive_message(subscription)
                        if message["type"] == "message":
                            yield message["data"]
            except exceptions.RedisError as error:
                logger.warning("The Redis subscription failed with %s", type(error).__name__)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)


async def _receive_message(subscription: PubSub) -> dict[str, Any]:
    """Return the next message, which on an idle channel is the reply to a ping."""
    message: dict[str, Any] | None = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await subscription.ping()
        message = await subscription.get_message(timeout=SOCKET_TIMEOUT_SECONDS)
    if message is None:
        raise exceptions.TimeoutError(f"Redis did not reply to PING in {SOCKET_TIMEOUT_SECONDS} s")
    return message
