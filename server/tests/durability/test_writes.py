import asyncio

import httpx
import pytest
from sqlalchemy import text

from roost.core.database import open_database
from tests.support.processes import create_api_process, wait_until
from tests.support.riders import Rider
from tests.support.sync import create_drink_mutations, post_sync

WRITER_COUNT = 4
RETRY_DELAY_SECONDS = 0.02
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database()"
    " AND usename = current_user AND pid <> pg_backend_pid()"
)


class ConcurrentWriters:
    """Writes drinks until the block exits, resending each until acknowledged, as the app does."""

    def __init__(self, rider):
        self.acknowledged_ids = []
        self.failures = set()
        self._rider = rider
        self._is_stopping = False

    async def __aenter__(self):
        self._tasks = asyncio.gather(*[self._write_drinks() for _ in range(WRITER_COUNT)])
        return self

    async def __aexit__(self, *_):
        self._is_stopping = True
        await asyncio.wait_for(self._tasks, timeout=30)

    async def wait_for_writes(self):
        expected_count = len(self.acknowledged_ids) + 8
        await wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    async def _write_drinks(self):
        while not self._is_stopping:
            [mutation] = create_drink_mutations(1)
            while failure := await self._send_mutation(mutation):
                self.failures.add(failure)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            self.acknowledged_ids.append(mutation["id"])

    async def _send_mutation(self, mutation):
        try:
            response = await self._rider.post("/sync", json={"cursor": 0, "mutations": [mutation]})
        except httpx.TransportError:
            return "offline"
        return response.json().get("code")


async def assert_stored_exactly_once(rider, record_ids):
    response = await post_sync(rider)
    assert sorted(record["id"] for record in response["records"]) == sorted(record_ids)
    assert response["cursor"] == len(record_ids)


@pytest.fixture
async def api_server(app, database_url):
    async with create_api_process(database_url) as server:
        yield server


async def test_killing_the_server_loses_no_acknowledged_write(api_server):
    async with Rider(base_url=api_server.url, trust_env=False) as rider:
        await rider.sign_in("rider")

        async with ConcurrentWriters(rider) as writers:
            await writers.wait_for_writes()
            await api_server.kill()
            await api_server.start()
            await writers.wait_for_writes()

        assert writers.failures == {"offline"}
        await assert_stored_exactly_once(rider, writers.acknowledged_ids)


async def test_dropped_postgresql_connections_lose_no_acknowledged_write(rider, settings):
    async with open_database(settings) as database, ConcurrentWriters(rider) as writers:
        for _ in range(5):
            await writers.wait_for_writes()
            async with database.open_session() as session:
                await session.execute(TERMINATE_CONNECTIONS)
        await writers.wait_for_writes()

    assert writers.failures == {"service_unavailable"}
    await assert_stored_exactly_once(rider, writers.acknowledged_ids)
