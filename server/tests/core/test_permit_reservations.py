"""Each `RateLimiter` stands for one server process."""

import asyncio
import time

import pytest
from redis import Redis

from roost.core.errors import RateLimitedError
from roost.core.rate_limits import RateLimiter
from roost.core.redis_pool import RedisPool


@pytest.fixture
def limiters(redis_server):
    return [RateLimiter(RedisPool(redis_server.url)) for _ in range(3)]


async def is_admitted(limiter, limit):
    try:
        await limiter.enforce_limit(limit, scope="user", key="rider")
    except RateLimitedError:
        return False
    return True


@pytest.mark.parametrize("amount", [60, 62])
async def test_processes_together_admit_exactly_the_limit(limiters, amount):
    requests = [is_admitted(limiter, f"{amount}/minute") for limiter in limiters * 40]

    assert sum(await asyncio.gather(*requests)) == amount


@pytest.mark.parametrize(("limit", "expected_count"), [("60/minute", 55), ("60/day", 59)])
async def test_only_a_frequent_limit_reserves_permits(limiters, limit, expected_count):
    await is_admitted(limiters[0], limit)

    assert sum([await is_admitted(limiters[1], limit) for _ in range(60)]) == expected_count


@pytest.mark.parametrize("limiter_index", [0, 1], ids=["opened the window", "joined the window"])
async def test_reserved_permits_expire_with_their_window(
    limiters, redis_server, monkeypatch, limiter_index
):
    for limiter in limiters[:2]:
        await is_admitted(limiter, "60/minute")
    next_window_time = time.time() + 61
    monkeypatch.setattr(time, "time", lambda: next_window_time)
    with Redis.from_url(redis_server.url) as redis:
        redis.flushdb()

    assert sum([await is_admitted(limiters[limiter_index], "60/minute") for _ in range(65)]) == 60
