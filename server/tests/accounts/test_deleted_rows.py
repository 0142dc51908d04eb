import pytest
from sqlalchemy import select

from roost.auth.service import authenticate_token
from roost.chat.delivery import send_message
from roost.chat.schemas import MessageRequest
from roost.core.database import Base
from roost.groups.schemas import StatusRequest
from roost.groups.statuses import update_status
from tests.support.groups import SampleGroup, create_group, join_group, schedule_ride
from tests.support.language_model import grant_consent
from tests.support.riders import create_receipt_body
from tests.support.strava import connect_strava, sync_imported_ride

TABLES_WITHOUT_RIDER_DATA = {"deleted_accounts", "food_terms", "foods", "sync_epoch"}


async def list_tables_containing(database, text):
    async with database.open_session() as session:
        return {
            name
            for name, table in Base.metadata.tables.items()
            if any(text in str(row) for row in await session.execute(select(table)))
        }


async def add_rider_data(context, group, rider, other_rider, ride_id):
    user = await authenticate_token(context, rider.token)
    await update_status(context, user, StatusRequest(band="push"))
    request = MessageRequest(group_id=group.id, client_id="first", text=f"I am {rider.user_id}")
    message = await send_message(context, user, request)
    await grant_consent(rider)
    responses = [
        await rider.put("/entitlement", json=create_receipt_body("active")),
        await rider.put(f"{group.path}/rides/{ride_id}/answer", json={"attendance": "going"}),
        await other_rider.put(f"{group.path}/messages/{message.id}/report"),
        await other_rider.put(f"/blocks/{rider.user_id}"),
        await connect_strava(rider),
        await rider.post("/strava/authorization"),
    ]
    for response in responses:
        response.raise_for_status()
    await sync_imported_ride(rider, "ride", "1")


@pytest.fixture
async def group(context, create_rider):
    """A group whose owner and member both have rows in every table that holds rider data."""
    owner, member = await create_rider(is_entitled=True), await create_rider(is_entitled=True)
    created = await create_group(owner)
    group = SampleGroup(created["id"], created["code"], owner, member)
    await join_group(member, group.code)
    ride = await schedule_ride(group)
    await add_rider_data(context, group, member, owner, ride["id"])
    await add_rider_data(context, group, owner, member, ride["id"])
    return group


async def test_fixture_fills_every_table_that_holds_rider_data(group, database):
    filled_tables = await list_tables_containing(database, str(group.owner.user_id))

    assert set(Base.metadata.tables) - filled_tables == TABLES_WITHOUT_RIDER_DATA


async def test_deletion_leaves_the_user_id_in_no_table(group, database):
    await group.owner.delete("/account")

    assert await list_tables_containing(database, str(group.owner.user_id)) == set()


async def test_deleting_every_account_leaves_only_anonymous_markers(group, database):
    await group.owner.delete("/account")
    await group.member.delete("/account")

    assert await list_tables_containing(database, "") == {"deleted_accounts", "sync_epoch"}
