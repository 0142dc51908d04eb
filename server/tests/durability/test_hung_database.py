"""These tests wait for the production timeouts, so most take 10 to 25 seconds."""

import asyncio

import pytest
from sqlalchemy import func, select, text

from roost.core.database import Database, open_database
from roost.health.monitor import monitor_dependencies
from roost.sync.models import VersionCounter
from tests.support.http import get_error
from tests.support.processes import wait_until
from tests.support.proxy import HANG_MARKER, create_database_proxy
from tests.support.sync import create_drink_mutations

RECOVERY_SECONDS = 30
POOL_SIZE = 5


@pytest.fixture
async def database_proxy(database_url):
    async with await create_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, database_proxy):
    return settings.model_copy(update={"database_url": database_proxy.url})


async def post_drink(rider):
    return await rider.post("/sync", json={"cursor": 0, "mutations": create_drink_mutations(1)})


async def post_drink_until_saved(rider):
    """Return the status of each attempt."""
    statuses = []
    async with asyncio.timeout(RECOVERY_SECONDS):
        while 200 not in statuses:
            statuses.append((await post_drink(rider)).status_code)
    return statuses


@pytest.fixture
async def frozen_connection(rider, settings):
    """The connection of another process, which froze while it held `rider`'s sync lock."""
    await post_drink(rider)
    database = Database(settings)
    async with database.engine.connect() as connection:
        await connection.execute(select(VersionCounter).with_for_update())
        yield connection
        await connection.invalidate()
    await database.close()


@pytest.mark.usefixtures("frozen_connection")
async def test_account_recovers_from_a_process_frozen_between_statements(rider):
    assert set(await post_drink_until_saved(rider)) == {503, 200}


async def test_account_recovers_from_a_process_frozen_inside_a_batch(
    rider, context, frozen_connection, caplog
):
    rows = [{"value": "x" * 1000}] * 500 + [{"value": HANG_MARKER}]
    batch_task = asyncio.create_task(frozen_connection.execute(text("SELECT md5(:value)"), rows))
    monitor_task = asyncio.create_task(monitor_dependencies(context))

    try:
        assert set(await post_drink_until_saved(rider)) == {503, 200}
        await wait_until(lambda: "Terminated 1 stalled" in caplog.text)
    finally:
        monitor_task.cancel()
        await asyncio.gather(batch_task, monitor_task, return_exceptions=True)


@pytest.mark.usefixtures("frozen_connection")
async def test_retries_of_a_locked_account_do_not_fail_other_accounts(rider, create_rider):
    other_rider = await create_rider()
    retries = asyncio.gather(*(post_drink(rider) for _ in range(POOL_SIZE * 4)))

    statuses = set()
    while not retries.done():
        statuses.add((await other_rider.get("/entitlement")).status_code)
        await asyncio.wait([retries], timeout=0.1)

    assert statuses == {200}


async def test_server_recovers_after_every_pooled_connection_hangs(rider, database, database_proxy):
    async def use_connection():
        async with database.connect_autocommit() as connection:
            await connection.execute(select(func.pg_sleep(0.1)))

    await asyncio.gather(*(use_connection() for _ in range(POOL_SIZE)))

    database_proxy.hang_connections()
    database_proxy.forward_new_connections()

    assert await post_drink_until_saved(rider) == [503, 200]


async def test_request_fails_while_new_connections_hang(rider, database, database_proxy):
    await database.close()
    database_proxy.hang_connections()

    response = await asyncio.wait_for(post_drink(rider), RECOVERY_SECONDS)
    database_proxy.forward_new_connections()

    assert get_error(response) == (503, "service_unavailable")


async def get_statement_timeout(database):
    async with database.connect_autocommit() as connection:
        return await connection.scalar(select(func.current_setting("statement_timeout")))


async def test_statement_of_a_request_has_a_timeout(database):
    assert await get_statement_timeout(database) == "10s"


async def test_statement_of_a_command_has_no_timeout(settings):
    async with open_database(settings) as database:
        assert await get_statement_timeout(database) == "0"
