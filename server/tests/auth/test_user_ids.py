import asyncio

from sqlalchemy import delete, text

from roost.accounts.service import delete_account
from roost.auth.models import User

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_lock_waiter(database):
    async with asyncio.timeout(30), database.connect_autocommit() as connection:
        while not await connection.scalar(COUNT_LOCK_WAITERS):
            pass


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


async def test_sign_in_during_a_deletion_creates_a_normal_account(create_rider, context):
    deleted_rider = await create_rider("rider")

    async with context.database.open_session() as session:
        await delete_account(context, session, deleted_rider.user_id)
        sign_in = asyncio.create_task(create_rider("rider"))
        await wait_for_lock_waiter(context.database)
    rider = await sign_in

    assert rider.user_id != deleted_rider.user_id
    assert (await rider.delete("/account")).status_code == 204
