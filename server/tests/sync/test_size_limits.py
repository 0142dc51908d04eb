from roost.sync import storage_size
from tests.support.sync import (
    RIDE,
    create_mutation,
    get_statuses,
    post_sync,
)

# 2,280 bytes with the overhead of a record.
LARGE_RIDE = RIDE | {"notes": "x" * 2000}


def create_large_rides(count):
    return [create_mutation("create", "rides", str(index), LARGE_RIDE) for index in range(count)]


async def test_page_ends_with_the_record_that_reaches_max_page_bytes(rider):
    await post_sync(rider, *create_large_rides(20))

    page = (await rider.post("/sync", json={"cursor": 0, "maxPageBytes": 33_000})).json()

    assert (len(page["records"]), page["cursor"], page["hasMore"]) == (15, 15, True)


async def test_mutation_beyond_the_account_limit_is_rejected(rider, monkeypatch):
    monkeypatch.setattr(storage_size, "MAX_ACCOUNT_BYTES", 5000)
    *first_rides, last_ride = create_large_rides(3)
    await post_sync(rider, *first_rides)

    response = await post_sync(rider, last_ride)

    assert response["mutationResults"][0]["error"]["code"] == "account_storage_full"


async def test_deletion_frees_the_bytes_of_its_record(rider, monkeypatch):
    monkeypatch.setattr(storage_size, "MAX_ACCOUNT_BYTES", 5000)
    *first_rides, last_ride = create_large_rides(3)
    await post_sync(rider, *first_rides)

    response = await post_sync(rider, create_mutation("delete", "rides", "0"), last_ride)

    assert get_statuses(response) == ["applied", "applied"]
