import asyncio

import pytest
from sqlalchemy import text

from tests.support.http import get_error
from tests.support.processes import WAIT_TIMEOUT_SECONDS
from tests.support.sync import create_drink_mutations, get_statuses, post_sync
from tests.support.worker import start_worker


@pytest.fixture
def settings(settings, redis_proxy):
    return settings.model_copy(update={"redis_url": redis_proxy.url})


async def make_connection_read_only(database):
    """Make the only pooled connection behave like one to a demoted primary."""
    async with database.connect_autocommit() as connection:
        await connection.execute(text("SET default_transaction_read_only = on"))


async def test_missing_worker_is_reported_without_failing_the_check(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok", "isRedisUp": True, "isWorkerUp": False}


async def test_running_worker_is_reported(client, context, redis_server):
    async with start_worker(context, redis_server.url), asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (health := (await client.get("/health")).json())["isWorkerUp"]:
            pass

    assert health == {"status": "ok", "isRedisUp": True, "isWorkerUp": True}


async def test_hung_redis_is_reported_without_failing_the_check(client, redis_proxy):
    redis_proxy.hang_connections()

    response = await client.get("/health")

    assert response.json() == {"status": "ok", "isRedisUp": False, "isWorkerUp": False}


async def test_check_fails_until_the_database_is_writable(client, database):
    await make_connection_read_only(database)

    assert [(await client.get("/health")).status_code for _ in range(2)] == [503, 200]


async def test_save_to_a_read_only_database_succeeds_when_retried(rider, database):
    await make_connection_read_only(database)
    mutations = create_drink_mutations(1)

    response = await rider.post("/sync", json={"cursor": 0, "mutations": mutations})

    assert get_error(response) == (503, "service_unavailable")
    assert get_statuses(await post_sync(rider, *mutations)) == ["applied"]
