import pytest
from sqlalchemy import delete, update

from roost.sync.models import Record, VersionCounter
from roost.sync.service import rotate_epoch
from tests.support.sync import create_drink_mutations, post_sync


@pytest.mark.parametrize(
    "counter_restore",
    [update(VersionCounter).values(version=1), delete(VersionCounter)],
    ids=["older counter", "no counter"],
)
async def test_versions_lost_in_a_restore_are_not_issued_again(rider, database, counter_restore):
    await post_sync(rider, *create_drink_mutations(5))
    async with database.open_session() as session:
        await session.execute(delete(Record))
        await session.execute(counter_restore)

    await rotate_epoch(database)

    response = await post_sync(rider, *create_drink_mutations(1))
    assert response["records"][0]["version"] > 5
