"""The database is restored from a backup that holds RIDE."""

import pytest
from sqlalchemy import delete, insert, select

from roost.sync.models import ProcessedMutation, Record, VersionCounter
from tests.support.sync import (
    RIDE,
    create_drink_mutations,
    create_mutation,
    create_ride_change,
    get_conflict,
    get_record,
    post_sync,
)

TABLES = [model.__table__ for model in (Record, VersionCounter, ProcessedMutation)]
RESULT = {"status": "completed", "distanceKm": 61.5}


@pytest.fixture
async def restore_backup(rider, database):
    await post_sync(rider, create_ride_change("create", {}, RIDE, ageMs=60_000))
    async with database.engine.begin() as connection:
        rows = [(await connection.execute(select(table))).mappings().one() for table in TABLES]

    async def restore_rows():
        async with database.engine.begin() as connection:
            for table, row in zip(TABLES, rows, strict=True):
                await connection.execute(delete(table))
                await connection.execute(insert(table), dict(row))

    return restore_rows


def create_restore(record):
    return create_mutation("restore", "rides", "ride", record["fields"]) | {"restoredState": record}


async def change_ride(rider, operation, base_fields, fields=None, **options):
    await post_sync(rider, create_ride_change(operation, base_fields, fields, **options))
    return await get_record(rider)


@pytest.mark.parametrize("step", [1, -1], ids=["older copy first", "newer copy first"])
async def test_latest_value_of_each_field_is_restored(rider, restore_backup, step):
    older_copy = await change_ride(rider, "update", RIDE, {"distanceKm": 10})
    newer_copy = await change_ride(rider, "update", older_copy["fields"], RESULT)
    await restore_backup()

    response = await post_sync(rider, *map(create_restore, [older_copy, newer_copy][::step]))

    assert (response["records"][0]["fields"], get_conflict(response)) == (RIDE | RESULT, None)


async def test_lost_result_joins_an_edit_made_after_the_restore(rider, restore_backup):
    copy = await change_ride(rider, "update", RIDE, RESULT)
    await restore_backup()
    await change_ride(rider, "update", RIDE, {"name": "Quarry"})

    await post_sync(rider, create_restore(copy))

    assert (await get_record(rider))["fields"] == RIDE | RESULT | {"name": "Quarry"}


async def test_lost_value_is_reported_if_its_field_was_edited_since(rider, restore_backup):
    copy = await change_ride(rider, "update", RIDE, {"notes": "Before"}, ageMs=1000)
    await restore_backup()
    await change_ride(rider, "update", RIDE, {"notes": "After"})

    response = await post_sync(rider, create_restore(copy))

    assert get_conflict(response)["lostFieldNames"] == ["notes"]


async def test_lost_deletion_is_restored(rider, restore_backup):
    tombstone = await change_ride(rider, "delete", RIDE)
    await restore_backup()

    await post_sync(rider, create_restore(tombstone))

    assert (await get_record(rider))["isDeleted"] is True


async def test_lost_deletion_does_not_remove_a_result_typed_since(rider, restore_backup):
    tombstone = await change_ride(rider, "delete", RIDE)
    await restore_backup()
    await change_ride(rider, "update", RIDE, RESULT)

    await post_sync(rider, create_restore(tombstone))

    assert (await get_record(rider))["fields"] == RIDE | RESULT


async def test_impossible_cursor_starts_an_epoch_for_that_account_only(
    rider, create_rider, restore_backup
):
    lost_page = await post_sync(rider, *create_drink_mutations(1))
    await restore_backup()

    response = await post_sync(rider, cursor=lost_page["cursor"], epoch=lost_page["epoch"])

    assert response["epoch"] != lost_page["epoch"]
    assert (await post_sync(await create_rider()))["epoch"] == lost_page["epoch"]


async def test_lost_mutation_starts_an_epoch_after_its_version_was_reissued(rider, restore_backup):
    [mutation] = create_drink_mutations(1)
    lost_page = await post_sync(rider, mutation)
    await restore_backup()
    await post_sync(rider, *create_drink_mutations(3))
    body = {"cursor": 2, "epoch": lost_page["epoch"], "lastMutationId": mutation["mutationId"]}

    response = await rider.post("/sync", json=body)

    assert response.json()["epoch"] != lost_page["epoch"]
