import asyncio

from sqlalchemy import delete

from roost.auth.models import User


async def test_rider_missing_from_a_restored_backup_gets_the_same_id(create_rider, database):
    rider = await create_rider("rider")
    async with database.open_session() as session:
        await session.execute(delete(User))

    assert (await create_rider("rider")).user_id == rider.user_id


async def test_rider_who_deleted_the_account_gets_a_new_id(create_rider):
    rider = await create_rider("rider")
    await rider.delete("/account")

    assert (await create_rider("rider")).user_id != rider.user_id


async def test_concurrent_first_sign_ins_create_one_account(create_rider):
    riders = await asyncio.gather(*(create_rider("rider") for _ in range(4)))

    assert len({rider.user_id for rider in riders}) == 1
