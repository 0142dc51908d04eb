import asyncio

import pytest

from roost.sync.service import rotate_epoch
from tests.support.sync import DRINK, create_drink_mutations, create_mutation, post_sync


def get_ids(items):
    return [item["id"] for item in items]


async def test_pull_returns_only_changes_after_the_cursor(rider):
    first_response = await post_sync(rider, create_mutation("create", "drinks", "first", DRINK))
    await post_sync(rider, create_mutation("create", "drinks", "second", DRINK))

    response = await post_sync(rider, cursor=first_response["cursor"])

    assert get_ids(response["records"]) == ["second"]


async def test_sync_without_changes_keeps_the_cursor(rider):
    await post_sync(rider, *create_drink_mutations(3))

    response = await post_sync(rider, cursor=3)

    assert (response["records"], response["cursor"], response["hasMore"]) == ([], 3, False)


async def test_paging_includes_a_record_edited_between_pages(rider):
    mutations = create_drink_mutations(2001)
    for start_index in range(0, 2001, 500):
        batch = mutations[start_index : start_index + 500]
        await post_sync(rider, *batch, cursor=start_index)
    first_page = await post_sync(rider)
    edit = create_mutation("update", "drinks", mutations[0]["id"], {"volumeMl": 250})

    second_page = await post_sync(rider, edit, cursor=first_page["cursor"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (2000, True)
    assert get_ids(second_page["records"]) == get_ids([mutations[-1], mutations[0]])
    assert second_page["hasMore"] is False


@pytest.mark.usefixtures("overlapping_requests")
async def test_reader_misses_no_record_of_overlapping_writers(rider):
    batches = [create_drink_mutations(size) for size in (60, 1, 30, 2, 45, 3) * 3]
    writers = asyncio.gather(*[post_sync(rider, *batch) for batch in batches])

    pulled_ids, cursor, are_writers_done = [], 0, False
    while not are_writers_done:
        are_writers_done = writers.done()
        response = await post_sync(rider, cursor=cursor)
        pulled_ids += get_ids(response["records"])
        cursor = response["cursor"]

    assert sorted(pulled_ids) == sorted(item["id"] for batch in batches for item in batch)


async def test_stale_epoch_applies_no_mutation(rider, database):
    stale_epoch = (await post_sync(rider))["epoch"]
    await rotate_epoch(database)

    response = await post_sync(rider, *create_drink_mutations(1), epoch=stale_epoch)

    assert response["mutationResults"] == []
    assert (await post_sync(rider))["records"] == []


async def test_stale_epoch_pulls_from_the_start_with_the_current_epoch(rider, database):
    first_response = await post_sync(rider, create_mutation("create", "drinks", "drink", DRINK))
    current_epoch = await rotate_epoch(database)

    response = await post_sync(rider, cursor=1, epoch=first_response["epoch"])

    assert (get_ids(response["records"]), response["epoch"]) == (["drink"], current_epoch)


async def test_cursor_beyond_the_latest_version_pulls_from_the_start(rider):
    await post_sync(rider, create_mutation("create", "drinks", "drink", DRINK))

    response = await post_sync(rider, cursor=99)

    assert (get_ids(response["records"]), response["cursor"]) == (["drink"], 1)
