import pytest

from tests.support.groups import (
    create_ride_body,
    get_json,
    get_only_group,
    list_texts,
    schedule_ride,
)


@pytest.fixture
async def ride_path(group):
    return f"{group.path}/rides/{(await schedule_ride(group))['id']}"


async def list_rides(rider):
    return (await get_only_group(rider))["rides"]


async def test_scheduled_ride_is_listed_with_its_utc_offset(group):
    await schedule_ride(group)

    [ride] = await list_rides(group.member)
    assert ride["dateTime"].endswith("T09:00:00+02:00")


async def test_scheduled_ride_is_broadcast(group, member_socket):
    await schedule_ride(group)

    assert (await member_socket.wait_for_payload("group:ride"))["meetPoint"] == "Old mill car park"


async def test_members_see_an_edit(group, ride_path):
    await group.owner.put(ride_path, json=create_ride_body(meetPoint="North gate"))

    assert [ride["meetPoint"] for ride in await list_rides(group.member)] == ["North gate"]


async def test_cancelled_ride_is_broadcast_and_no_longer_listed(group, ride_path, member_socket):
    await group.owner.delete(ride_path)

    assert (await member_socket.wait_for_payload("group:ride"))["isCancelled"] is True
    assert await list_rides(group.member) == []


@pytest.mark.parametrize("date_time", ["0001-01-01T00:00+14:00", "9999-12-31T23:59-12:00"])
async def test_past_or_distant_ride_is_rejected(group, date_time):
    body = create_ride_body(dateTime=date_time)

    response = await group.owner.post(f"{group.path}/rides", json=body)

    assert response.json()["code"] == "ride_date_out_of_range"


async def test_second_answer_replaces_the_first(group, ride_path):
    await group.member.put(f"{ride_path}/answer", json={"attendance": "going"})
    await group.member.put(f"{ride_path}/answer", json={"attendance": "not_going"})

    [ride] = await list_rides(group.owner)
    assert ride["answers"] == [{"userId": str(group.member.user_id), "attendance": "not_going"}]


async def test_leaving_withdraws_the_riders_answers(group, ride_path):
    await group.member.put(f"{ride_path}/answer", json={"attendance": "going"})

    await group.member.delete(f"/memberships/{group.id}")

    [ride] = await list_rides(group.owner)
    assert ride["answers"] == []


async def test_retried_scheduling_adds_one_ride_and_one_chat_line(group):
    await schedule_ride(group, {"Idempotency-Key": "first"})
    await schedule_ride(group, {"Idempotency-Key": "first"})

    assert len(await list_rides(group.member)) == 1
    assert len(await list_texts(group.member, group)) == 1


async def test_late_retry_does_not_undo_an_edit(group):
    ride = await schedule_ride(group, {"Idempotency-Key": "first"})
    await group.owner.put(f"{group.path}/rides/{ride['id']}", json=create_ride_body(intensity=5))

    assert (await schedule_ride(group, {"Idempotency-Key": "first"}))["intensity"] == 5


@pytest.mark.parametrize("headers", [None, {"Idempotency-Key": "second"}])
async def test_second_ride_with_the_same_time_and_place_is_a_new_one(group, headers):
    await schedule_ride(group, intensity=2)

    await schedule_ride(group, headers, intensity=5)

    assert sorted(ride["intensity"] for ride in await list_rides(group.member)) == [2, 5]


async def list_ride_summaries(rider):
    [schedule] = await get_json(rider, "/group-schedules")
    return schedule["rides"]


async def test_cancelled_ride_leaves_the_schedule_of_a_lapsed_member(group, ride_path):
    await group.member.expire_entitlement()

    await group.owner.delete(ride_path)

    assert await list_ride_summaries(group.member) == []


@pytest.mark.usefixtures("ride_path")
async def test_removed_member_has_no_schedule(group):
    await group.owner.delete(f"{group.path}/members/{group.member.user_id}")

    assert await get_json(group.member, "/group-schedules") == []


@pytest.mark.parametrize(
    ("attendance", "expected"), [("going", "Old mill car park"), ("not_going", None)]
)
async def test_lapsed_member_gets_the_meeting_point_only_if_going(
    group, ride_path, attendance, expected
):
    await group.owner.put(f"{ride_path}/answer", json={"attendance": "going"})
    await group.member.put(f"{ride_path}/answer", json={"attendance": attendance})
    await group.member.expire_entitlement()

    assert [ride["meetPoint"] for ride in await list_ride_summaries(group.member)] == [expected]
