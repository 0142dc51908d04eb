import asyncio

import pytest
from sqlalchemy import select

from roost.auth.service import authenticate_token
from roost.chat.delivery import send_message
from roost.chat.schemas import MessageRequest
from roost.core.database import Base
from roost.groups.schemas import StatusRequest
from roost.groups.statuses import update_status
from tests.support.groups import (
    SampleGroup,
    create_group,
    create_sample_group,
    join_group,
    schedule_ride,
)
from tests.support.language_model import grant_consent
from tests.support.riders import create_receipt_body
from tests.support.strava import connect_strava, sync_imported_ride
from tests.support.sync import create_drink_mutations

MARKER_TABLES = {"deleted_accounts", "deleted_identities", "sync_epoch"}
TABLES_WITHOUT_RIDER_DATA = {
    "deleted_accounts",
    "deleted_identities",
    "food_terms",
    "foods",
    "pending_revocations",
    "sync_epoch",
}


async def list_tables_containing(database, text):
    async with database.open_session() as session:
        return {
            name
            for name, table in Base.metadata.tables.items()
            if any(text in str(row) for row in await session.execute(select(table)))
        }


async def add_ride_notice(rider, other_rider):
    body = await create_group(other_rider)
    group = SampleGroup(body["id"], body["code"], other_rider, rider)
    await join_group(rider, group.code)
    ride = await schedule_ride(group)
    await rider.put(f"{group.path}/rides/{ride['id']}/answer", json={"attendance": "going"})
    await other_rider.delete(group.path)


async def add_rider_data(context, group, rider, other_rider, ride_id):
    user = await authenticate_token(context, rider.token)
    await update_status(context, user, StatusRequest(band="push"))
    request = MessageRequest(group_id=group.id, client_id="first", text=f"I am {rider.user_id}")
    message = await send_message(context, user, request)
    await add_ride_notice(rider, other_rider)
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
    group = await create_sample_group(create_rider)
    ride = await schedule_ride(group)
    await add_rider_data(context, group, group.member, group.owner, ride["id"])
    await add_rider_data(context, group, group.owner, group.member, ride["id"])
    return group


async def test_fixture_fills_every_table_that_holds_rider_data(group, database):
    filled_tables = await list_tables_containing(database, str(group.owner.user_id))

    assert set(Base.metadata.tables) - filled_tables == TABLES_WITHOUT_RIDER_DATA


async def test_deletion_leaves_the_user_id_in_no_table(group, database):
    await group.owner.delete("/account")

    assert await list_tables_containing(database, str(group.owner.user_id)) == set()


async def test_deleting_every_account_leaves_only_markers(group, database, providers):
    await group.owner.delete("/account")
    await group.member.delete("/account")
    await providers.job_queue.wait_until_idle()

    assert await list_tables_containing(database, "") == MARKER_TABLES | {"store_transactions"}


@pytest.mark.usefixtures("overlapping_requests")
async def test_writes_during_deletion_leave_no_rows(rider, database, providers):
    requests = [
        rider.post("/sync", json={"cursor": 0, "mutations": create_drink_mutations(5)})
        for _ in range(6)
    ]

    responses = await asyncio.gather(*requests[:3], rider.delete("/account"), *requests[3:])
    await providers.job_queue.wait_until_idle()

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert await list_tables_containing(database, "") == MARKER_TABLES
