"""Fixed-window rate limits.

A frequent limit reserves several permits with each round trip to Redis. They count as used, and
expire with their window, so the processes together never admit more than the limit.
"""

import math
import time
from asyncio import Lock
from contextlib import suppress
from dataclasses import dataclass, field
from functools import cache, lru_cache

from limits import RateLimitItem, parse
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from redis.exceptions import RedisError

from roost.core.errors import RateLimitedError
from roost.core.redis_pool import RedisPool

RESERVED_PERMIT_COUNT = 5
MIN_FREQUENT_AMOUNT = 60
MAX_FREQUENT_WINDOW_SECONDS = 60
MAX_RESERVATION_COUNT = 20_000

_parse_limit = cache(parse)


@dataclass
class _Reservation:
    permit_count: int = 0
    window_end_time: float = 0
    lock: Lock = field(default_factory=Lock)


def _get_reservation_size(item: RateLimitItem) -> int:
    is_short_window = item.get_expiry() <= MAX_FREQUENT_WINDOW_SECONDS
    return RESERVED_PERMIT_COUNT if is_short_window and item.amount >= MIN_FREQUENT_AMOUNT else 1


async def _take_permits(
    storage: Storage, limit: str, scope: str, key: str, requested_count: int
) -> int:
    """Return how many permits the window had issued before, or raise if it had none left."""
    item = _parse_limit(limit)
    storage_key = item.key_for(scope, key)
    total_count = await storage.incr(storage_key, item.get_expiry(), requested_count)
    if total_count - requested_count >= item.amount:
        retry_after_seconds = max(1, math.ceil(await storage.get_expiry(storage_key) - time.time()))
        raise RateLimitedError(f"Exceeded the {scope} rate limit of {limit}", retry_after_seconds)
    return total_count - requested_count


class _RedisRateLimiter:
    def __init__(self, redis_pool: RedisPool) -> None:
        self._redis_pool = redis_pool
        self._storage = RedisStorage(
            f"async+{redis_pool.url}",
            implementation="redispy",
            connection_pool=redis_pool.connections,  # type: ignore[arg-type]
        )
        self._get_reservation = lru_cache(MAX_RESERVATION_COUNT)(lambda *_: _Reservation())

    async def count_request(self, limit: str, scope: str, key: str) -> None:
        reservation = self._get_reservation(limit, scope, key)
        async with reservation.lock:
            if reservation.permit_count == 0 or time.time() >= reservation.window_end_time:
                async with self._redis_pool.enforce_timeout():
                    await self._renew_reservation(reservation, limit, scope, key)
            reservation.permit_count -= 1

    async def _renew_reservation(
        self, reservation: _Reservation, limit: str, scope: str, key: str
    ) -> None:
        item, now = _parse_limit(limit), time.time()
        requested_count = _get_reservation_size(item)
        issued_count = await _take_permits(self._storage, limit, scope, key, requested_count)
        permit_count = min(requested_count, item.amount - issued_count)
        if issued_count == 0:
            reservation.window_end_time = now + item.get_expiry()
        elif permit_count > 1 and now >= reservation.window_end_time:
            reservation.window_end_time = await self._storage.get_expiry(item.key_for(scope, key))
        reservation.permit_count = permit_count


class RateLimiter:
    """Counts in Redis across processes, or in memory while Redis is absent or unreachable."""

    def __init__(self, redis_pool: RedisPool | None) -> None:
        self._memory_storage = MemoryStorage()
        self._redis_limiter = None if redis_pool is None else _RedisRateLimiter(redis_pool)

    async def enforce_limit(self, limit: str, *, scope: str, key: object) -> None:
        """Count one request by `key`, and raise `RateLimitedError` above `limit` ("10/minute")."""
        if self._redis_limiter is not None:
            with suppress(RedisError):
                await self._redis_limiter.count_request(limit, scope, str(key))
                return
        await _take_permits(self._memory_storage, limit, scope, str(key), requested_count=1)
