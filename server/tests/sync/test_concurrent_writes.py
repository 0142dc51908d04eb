"""Two server processes write to one account at the same time."""

import asyncio

import pytest

from roost.sync.batch_loading import load_batch
from roost.sync.batch_storage import ConcurrentWriteError, save_batch
from roost.sync.schemas import Mutation
from roost.sync.service import rotate_epoch
from tests.support.sync import (
    DRINK,
    create_drink_mutations,
    create_mutation,
    get_statuses,
    post_sync,
)

REJECTED_MUTATION = create_mutation("update", "drinks", "unknown", DRINK)


@pytest.fixture
async def save_earlier_batch(rider, database):
    """Saves a batch with the drink "late", which was loaded before the test started."""
    await post_sync(rider, *create_drink_mutations(1))
    mutation = Mutation.model_validate(create_mutation("create", "drinks", "late", DRINK))
    async with database.connect_autocommit() as connection:
        batch = await load_batch(connection, rider.user_id, None, [mutation])
    batch.process_mutation(mutation)

    async def save_earlier_batch():
        async with database.connect_autocommit() as connection:
            await save_batch(connection, rider.user_id, batch)

    return save_earlier_batch


@pytest.mark.parametrize(
    "mutation", [*create_drink_mutations(1), REJECTED_MUTATION], ids=["applied", "rejected"]
)
async def test_batch_loaded_before_another_write_stores_nothing(
    rider, save_earlier_batch, mutation
):
    expected_records = (await post_sync(rider, mutation))["records"]

    with pytest.raises(ConcurrentWriteError):
        await save_earlier_batch()

    assert (await post_sync(rider))["records"] == expected_records


async def test_batch_loaded_before_a_new_epoch_is_refused(database, save_earlier_batch):
    await rotate_epoch(database)

    with pytest.raises(ConcurrentWriteError):
        await save_earlier_batch()


@pytest.mark.usefixtures("overlapping_requests")
async def test_overlapping_retries_apply_a_mutation_once(rider):
    await post_sync(rider, *create_drink_mutations(1))
    mutations = [*create_drink_mutations(1), REJECTED_MUTATION]

    responses = await asyncio.gather(*(post_sync(rider, *mutations) for _ in range(10)))

    assert [get_statuses(response) for response in responses] == [["applied", "rejected"]] * 10
    assert (await post_sync(rider))["cursor"] == 2
