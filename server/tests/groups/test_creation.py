import asyncio

import pytest

from roost.groups import service
from roost.groups.errors import TooManyGroupsError
from tests.support.groups import create_group, get_json

COMMIT_DELAY_SECONDS = 0.2


@pytest.fixture
def run_transaction(context, entitled_rider):
    """Calls a service function as another process would. The delay makes transactions overlap."""

    async def run_transaction(operation, *arguments):
        async with context.database.open_session() as session:
            group = await operation(context, session, entitled_rider.user_id, *arguments)
            await asyncio.sleep(COMMIT_DELAY_SECONDS)
        return group

    return run_transaction


async def test_retried_creation_returns_the_same_group(entitled_rider):
    headers = {"Idempotency-Key": "first"}
    group = await create_group(entitled_rider, headers=headers)

    assert (await create_group(entitled_rider, headers=headers))["id"] == group["id"]


@pytest.mark.parametrize("headers", [None, {"Idempotency-Key": "second"}])
async def test_group_with_a_used_name_is_a_new_one(entitled_rider, headers):
    await create_group(entitled_rider)

    await create_group(entitled_rider, headers=headers)

    assert len(await get_json(entitled_rider, "/groups")) == 2


async def test_key_does_not_select_another_riders_group(entitled_rider, create_rider):
    headers = {"Idempotency-Key": "first"}
    await create_group(await create_rider(is_entitled=True), "Theirs", headers)

    assert (await create_group(entitled_rider, "Mine", headers))["name"] == "Mine"


async def test_creation_sets_the_display_name(entitled_rider):
    response = await entitled_rider.post("/groups", json={"name": "Crew", "displayName": "Sam"})

    assert response.json()["members"][0]["displayName"] == "Sam"


async def test_concurrent_creations_with_one_key_add_one_group(run_transaction):
    first, second = await asyncio.gather(
        run_transaction(service.create_group, "Mud Hounds", "key"),
        run_transaction(service.create_group, "Mud Hounds", "key"),
    )

    assert first.id == second.id


async def test_concurrent_creations_and_joins_stop_at_20_groups(
    group, entitled_rider, run_transaction
):
    for index in range(19):
        await create_group(entitled_rider, f"Group {index}")

    results = await asyncio.gather(
        run_transaction(service.create_group, "First"),
        run_transaction(service.create_group, "Second"),
        run_transaction(service.join_group, group.code),
        return_exceptions=True,
    )

    assert sum(isinstance(result, TooManyGroupsError) for result in results) == 2
    assert len(await get_json(entitled_rider, "/groups")) == 20
