from dataclasses import replace

import pytest

from roost.core.errors import RateLimitedError, ServiceUnavailableError
from roost.core.rate_limits import RateLimiter
from roost.core.redis_pool import RedisPool
from roost.providers.job_queue import ArqJobQueue
from tests.support.processes import wait_until
from tests.support.sync import create_drink_mutations, get_statuses, post_sync
from tests.support.worker import start_worker


@pytest.fixture
def settings(settings, redis_server):
    return settings.model_copy(update={"redis_url": redis_server.url, "user_rate_limit": "3/hour"})


@pytest.fixture
def providers(providers, redis_server):
    job_queue = ArqJobQueue(redis_server.url)
    providers.exit_stack.push_async_callback(job_queue.close)
    return replace(providers, job_queue=job_queue)


@pytest.fixture
async def worker(context, redis_server):
    async with start_worker(context, redis_server.url):
        yield


async def wait_for_revoked_tokens(providers):
    await wait_until(lambda: providers.apple_identity.revoked_tokens)
    return providers.apple_identity.revoked_tokens


async def test_rate_limit_is_shared_between_processes_after_a_redis_restart(rider, redis_server):
    await redis_server.kill()
    await rider.get("/entitlement")
    await redis_server.start()

    for _ in range(3):
        await rider.get("/entitlement")

    other_limiter = RateLimiter(RedisPool(redis_server.url))
    with pytest.raises(RateLimitedError):
        await other_limiter.enforce_limit("3/hour", scope="user", key=rider.user_id)


async def test_sync_works_while_redis_is_down(rider, redis_server):
    await redis_server.kill()

    assert get_statuses(await post_sync(rider, *create_drink_mutations(1))) == ["applied"]


async def test_rate_limit_applies_while_redis_is_down(rider, redis_server):
    await redis_server.kill()

    statuses = [(await rider.get("/entitlement")).status_code for _ in range(4)]

    assert statuses == [200, 200, 200, 429]


async def test_deletion_succeeds_while_redis_is_down(rider, redis_server):
    await redis_server.kill()

    assert (await rider.delete("/account")).status_code == 204


@pytest.mark.usefixtures("worker")
async def test_worker_resumes_after_a_redis_outage(create_rider, providers, redis_server, caplog):
    rider = await create_rider("rider")
    await redis_server.kill()
    await wait_until(lambda: "restarting the worker" in caplog.text)
    await redis_server.start()

    await rider.delete("/account")

    assert await wait_for_revoked_tokens(providers) == ["refresh-token-rider"]


@pytest.mark.usefixtures("worker")
async def test_worker_retries_a_failed_job(create_rider, providers, monkeypatch):
    async def fail_once(refresh_token):
        monkeypatch.undo()
        raise ServiceUnavailableError("Apple is unreachable")

    monkeypatch.setattr(providers.apple_identity, "revoke_token", fail_once)
    rider = await create_rider("rider")

    await rider.delete("/account")

    assert await wait_for_revoked_tokens(providers) == ["refresh-token-rider"]
