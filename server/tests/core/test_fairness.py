"""The order of work under a flood. `python -m benchmarks.fairness` measures its latency."""

import asyncio
import itertools
from uuid import uuid4

import pytest

from roost.core import scheduling
from tests.support.sync import create_drink_mutations, get_statuses, post_sync


@pytest.mark.parametrize(("request_count", "mutation_count"), [(60, 20), (150, 0)])
async def test_save_overtakes_the_flood_of_another_account(
    rider, create_rider, request_count, mutation_count
):
    flooder = await create_rider()
    await post_sync(flooder, *create_drink_mutations(100))
    flood = [
        asyncio.create_task(post_sync(flooder, *create_drink_mutations(mutation_count)))
        for _ in range(request_count)
    ]
    await asyncio.wait(flood, return_when=asyncio.FIRST_COMPLETED)

    response = await post_sync(rider, *create_drink_mutations(1))
    finished_count = sum(task.done() for task in flood)
    await asyncio.gather(*flood)

    assert get_statuses(response) == ["applied"]
    assert finished_count < request_count / 2


async def test_flood_from_two_phones_of_an_account_uses_one_connection(create_rider, database):
    phones = [await create_rider("flooder") for _ in range(2)]

    await asyncio.gather(*(post_sync(phone, *create_drink_mutations(1)) for phone in phones * 30))

    assert database.engine.pool.checkedin() == 1


@pytest.mark.parametrize(
    ("request_count", "has_other_account", "expected_delays"),
    [(8, True, [0.5, 0.5]), (6, True, []), (8, False, [])],
    ids=["contended flood", "burst of the app", "uncontended flood"],
)
async def test_only_a_contended_flood_is_throttled(
    monkeypatch, request_count, has_other_account, expected_delays
):
    delays = []
    cpu_clock = itertools.count(step=0.125)

    async def record_delay(seconds):
        delays.append(seconds)

    async def run_request(user_id):
        async with scheduler.lock_account(user_id):
            await asyncio.sleep(0)

    monkeypatch.setattr(scheduling, "thread_time", lambda: next(cpu_clock))
    monkeypatch.setattr(scheduling, "sleep", record_delay)
    scheduler = scheduling.RequestScheduler()
    if has_other_account:
        await run_request(uuid4())

    await asyncio.gather(*map(run_request, [uuid4()] * request_count))

    assert delays == expected_delays
