import asyncio

import pytest
from redis import exceptions
from redis.asyncio import Redis

from roost.core.redis_pool import RedisPool


async def test_timeout_closes_no_connection_during_another_operation(redis_server):
    pool = RedisPool(redis_server.url)
    redis = Redis(connection_pool=pool.connections)

    async with pool.enforce_timeout():
        client_id = await redis.client_id()
        with pytest.raises(exceptions.TimeoutError):
            async with pool.enforce_timeout(), asyncio.timeout(0):
                await asyncio.Event().wait()

        assert await redis.client_id() == client_id
