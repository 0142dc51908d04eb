import math
import time
from contextlib import suppress
from functools import cache

from limits import parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.exceptions import RedisError

from roost.core.errors import RateLimitedError
from roost.core.redis_pool import RedisPool

_parse_limit = cache(parse)


class _RedisRateLimiter:
    def __init__(self, redis_pool: RedisPool) -> None:
        self._redis_pool = redis_pool
        storage = RedisStorage(
            f"async+{redis_pool.url}",
            implementation="redispy",
            connection_pool=redis_pool.connections,  # type: ignore[arg-type]
        )
        self._limiter = FixedWindowRateLimiter(storage)

    async def count_request(self, limit: str, scope: str, key: str) -> None:
        async with self._redis_pool.enforce_timeout():
            await _count_request(self._limiter, limit, scope, key)


class RateLimiter:
    """Counts in Redis across processes, or in memory while Redis is absent or unreachable."""

    def __init__(self, redis_pool: RedisPool | None) -> None:
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_limiter = None if redis_pool is None else _RedisRateLimiter(redis_pool)

    async def enforce_limit(self, limit: str, *, scope: str, key: object) -> None:
        """Count one request by `key`, and raise `RateLimitedError` above `limit` ("10/minute")."""
        if self._redis_limiter is not None:
            with suppress(RedisError):
                await self._redis_limiter.count_request(limit, scope, str(key))
                return
        await _count_request(self._local_limiter, limit, scope, str(key))


async def _count_request(limiter: FixedWindowRateLimiter, limit: str, scope: str, key: str) -> None:
    item = _parse_limit(limit)
    if not await limiter.hit(item, scope, key):
        window = await limiter.get_window_stats(item, scope, key)
        retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(f"Exceeded the {scope} rate limit of {limit}", retry_after_seconds)
