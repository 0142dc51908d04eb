import logging
import math
import time
from functools import cache

from limits import parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from roost.core.errors import RateLimitedError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1

_parse_limit = cache(parse)


class RateLimiter:
    """Counts in Redis across processes, or in memory while Redis is absent or unreachable."""

    def __init__(self, redis_url: str | None) -> None:
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._limiter = self._local_limiter
        if redis_url is not None:
            storage = RedisStorage(
                f"async+{redis_url}",
                implementation="redispy",
                wrap_exceptions=True,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            )
            self._limiter = FixedWindowRateLimiter(storage)

    async def enforce_limit(self, limit: str, *, scope: str, key: object) -> None:
        """Count one request by `key`, and raise `RateLimitedError` above `limit` ("10/minute")."""
        try:
            await _count_request(self._limiter, limit, scope, str(key))
        except StorageError:
            logger.warning("Redis is unreachable; counting the %s rate limit in memory", scope)
            await _count_request(self._local_limiter, limit, scope, str(key))


async def _count_request(limiter: FixedWindowRateLimiter, limit: str, scope: str, key: str) -> None:
    item = _parse_limit(limit)
    if not await limiter.hit(item, scope, key):
        window = await limiter.get_window_stats(item, scope, key)
        retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(f"Exceeded the {scope} rate limit of {limit}", retry_after_seconds)
