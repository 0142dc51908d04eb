"""The chat lines and notices that report a scheduled, moved or cancelled ride."""

import re
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from roost.groups.jobs import prune_expired_notices
from roost.groups.models import RideNotice
from tests.support.groups import create_ride_body, get_json, schedule_ride

NINE_O_CLOCK = create_ride_body()["dateTime"]
TEN_O_CLOCK = NINE_O_CLOCK.replace("T09", "T10")


@pytest.fixture
async def ride_path(group):
    """The path of a ride that the member is going on."""
    path = f"{group.path}/rides/{(await schedule_ride(group, dateTime=NINE_O_CLOCK))['id']}"
    await group.member.put(f"{path}/answer", json={"attendance": "going"})
    return path


@pytest.fixture
def edit_ride(group, ride_path):
    async def edit_ride(**fields):
        body = create_ride_body(dateTime=NINE_O_CLOCK) | fields
        (await group.owner.put(ride_path, json=body)).raise_for_status()

    return edit_ride


async def list_line_kinds(group):
    page = await get_json(group.member, f"{group.path}/messages")
    return [message["rideChange"]["kind"] for message in page["messages"]]


async def list_notices(rider, *fields):
    notices = await get_json(rider, "/ride-notices")
    return [tuple(notice[field] for field in fields) for notice in notices]


async def test_scheduling_moving_and_cancelling_each_post_a_line(group, ride_path, edit_ride):
    await edit_ride(dateTime=TEN_O_CLOCK)
    await group.owner.delete(ride_path)

    assert await list_line_kinds(group) == ["cancelled", "moved", "scheduled"]


async def test_line_has_the_owner_as_author_and_a_complete_text(group, member_socket):
    await schedule_ride(group)

    message = await member_socket.wait_for_payload("chat:message")
    assert (message["userId"], message["displayName"]) == (str(group.owner.user_id), "Owner")
    assert re.fullmatch(
        r"Ride scheduled: \w{3} \d+ \w{3}, 09:00 UTC\+02:00, Old mill car park", message["text"]
    )


async def test_edit_that_keeps_the_time_and_place_reports_nothing(group, edit_ride):
    await edit_ride(intensity=5)

    assert await list_line_kinds(group) == ["scheduled"]
    assert await list_notices(group.member) == []


@pytest.mark.usefixtures("ride_path")
async def test_blocking_the_owner_keeps_the_lines(group):
    (await group.member.put(f"/blocks/{group.owner.user_id}")).raise_for_status()

    assert await list_line_kinds(group) == ["scheduled"]


@pytest.mark.usefixtures("ride_path")
async def test_line_is_not_in_the_owners_export(group):
    assert await get_json(group.owner, "/account/messages") == []


async def test_going_rider_is_notified_of_a_move(group, edit_ride):
    await edit_ride(dateTime=TEN_O_CLOCK)

    assert await list_notices(group.member, "kind", "previousDateTime", "dateTime") == [
        ("moved", NINE_O_CLOCK, TEN_O_CLOCK)
    ]


async def test_lapsed_rider_is_notified_of_a_cancellation(group, ride_path):
    await group.member.expire_entitlement()

    await group.owner.delete(ride_path)

    assert await list_notices(group.member, "kind", "groupName") == [("cancelled", "Mud Hounds")]


@pytest.mark.usefixtures("ride_path")
async def test_deleting_the_group_cancels_its_rides(group):
    await group.owner.delete(group.path)

    assert await list_notices(group.member, "kind") == [("cancelled",)]


async def test_neither_the_owner_nor_a_rider_who_declined_is_notified(group, ride_path):
    await group.owner.put(f"{ride_path}/answer", json={"attendance": "going"})
    await group.member.put(f"{ride_path}/answer", json={"attendance": "not_going"})

    await group.owner.delete(ride_path)

    assert await list_notices(group.owner) + await list_notices(group.member) == []


async def test_cancellation_keeps_the_values_from_before_an_unread_move(
    group, ride_path, edit_ride
):
    await edit_ride(meetPoint="North gate")

    await group.owner.delete(ride_path)

    assert await list_notices(group.member, "kind", "previousMeetPoint") == [
        ("cancelled", "Old mill car park")
    ]


async def test_moving_a_ride_back_replaces_the_notice(group, edit_ride):
    await edit_ride(dateTime=TEN_O_CLOCK)
    await edit_ride(dateTime=NINE_O_CLOCK)

    assert await list_notices(group.member, "previousDateTime", "dateTime") == [
        (TEN_O_CLOCK, NINE_O_CLOCK)
    ]


async def test_dismissed_notice_is_no_longer_listed(group, edit_ride):
    await edit_ride(meetPoint="North gate")
    [(notice_id,)] = await list_notices(group.member, "id")

    await group.member.delete(f"/ride-notices/{notice_id}")

    assert await list_notices(group.member) == []


async def test_late_dismissal_keeps_a_newer_notice(group, ride_path, edit_ride):
    await edit_ride(meetPoint="North gate")
    [(notice_id,)] = await list_notices(group.member, "id")
    await group.owner.delete(ride_path)

    await group.member.delete(f"/ride-notices/{notice_id}")

    assert await list_notices(group.member, "kind") == [("cancelled",)]


async def test_removed_member_loses_the_notice_of_a_move(group, edit_ride):
    await edit_ride(meetPoint="North gate")

    await group.owner.delete(f"{group.path}/members/{group.member.user_id}")

    assert await list_notices(group.member) == []


async def test_notice_ends_with_the_ride(group, ride_path, database):
    await group.owner.delete(ride_path)

    async with database.open_session() as session:
        await session.execute(update(RideNotice).values(expires_at=func.now()))

    assert await list_notices(group.member) == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(-1, 0), (1, 1)])
async def test_only_an_expired_notice_is_pruned(
    group, ride_path, context, day_count, expected_count
):
    await group.owner.delete(ride_path)
    async with context.database.open_session() as session:
        expires_at = func.now() + timedelta(days=day_count)
        await session.execute(update(RideNotice).values(expires_at=expires_at))

    await prune_expired_notices(context)

    async with context.database.open_session() as session:
        assert await session.scalar(select(func.count(RideNotice.id))) == expected_count
