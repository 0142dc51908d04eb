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
from roost.core.redis_pool import SOCKET_TIMEOUT_SECONDS, RedisPool, create_connection_pool
from roost.core.socket_manager import SequentialManager

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 2
RESUBSCRIBE_DELAY_SECONDS = 1


def get_channel_name(redis_url: str) -> str:
    """Pub/sub ignores the database number, so the name separates deployments on one Redis."""
    return f"roost:socketio:{parse_url(redis_url).get('db', 0)}"


class RedisRelay(AsyncPubSubManager, SequentialManager):  # type: ignore[misc]
    """Relays socket events between server processes, each of which delivers them to its sockets.

    The library's `AsyncRedisManager` waits for ever on a connection that stops responding.
    """

    name = "redis"

    def __init__(self, redis_pool: RedisPool) -> None:
        super().__init__(channel=get_channel_name(redis_pool.url))
        self._redis_pool = redis_pool
        self._publisher = Redis(connection_pool=redis_pool.connections)
        subscription_pool = create_connection_pool(redis_pool.url, SOCKET_TIMEOUT_SECONDS)
        self._subscriber = Redis(connection_pool=subscription_pool)
        self._open_batch: list[str] = []
        self._publish_lock = asyncio.Lock()

    async def _publish(self, data: dict[str, Any]) -> None:
        """Messages that arrive during one round trip to Redis share the next one."""
        batch = self._open_batch
        batch.append(json.dumps(data))
        async with self._publish_lock:
            if batch is self._open_batch:
                self._open_batch = []
                await self._publish_batch(batch)

    async def _publish_batch(self, messages: list[str]) -> None:
        pipeline = self._publisher.pipeline(transaction=False)
        for message in messages:
            pipeline.publish(self.channel, message)
        # Each event's change is already committed, and this process's sockets have received it.
        with suppress(exceptions.RedisError):
            async with self._redis_pool.enforce_timeout():
                await pipeline.execute()

    async def _listen(self) -> AsyncIterator[bytes]:
        # The first socket starts this task, which would log under its id.
        current_request_id.set(None)
        while True:
            try:
                async with self._subscriber.pubsub() as subscription:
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
