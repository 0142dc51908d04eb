from datetime import UTC, datetime, timedelta
from unittest.mock import ANY

import pytest

from roost.groups.models import MemberStatus
from tests.support.groups import get_only_group

STATUS = {"band": "push", "lastWorkoutDate": "2027-01-08"}


async def test_only_the_band_and_the_last_workout_date_are_relayed(
    group, owner_socket, member_socket
):
    await owner_socket.call("status:update", STATUS | {"total": 82, "kcal": 2400})

    assert await member_socket.wait_for_payload("status:update") == {
        "userId": str(group.owner.user_id),
        "groupId": group.id,
        "band": "push",
        "lastWorkoutDate": "2027-01-08",
        "updatedAt": ANY,
    }


async def test_status_is_stored_for_members_who_are_offline(group, owner_socket):
    await owner_socket.call("status:update", STATUS)

    assert (await get_only_group(group.member))["members"][0]["band"] == "push"


async def test_workout_alone_keeps_the_band_and_its_age(owner_socket):
    first = (await owner_socket.call("status:update", STATUS))["data"]

    second = (await owner_socket.call("status:update", {"lastWorkoutDate": "2027-01-09"}))["data"]

    assert second == first | {"lastWorkoutDate": "2027-01-09"}


async def test_score_in_place_of_a_band_is_rejected(owner_socket):
    acknowledgement = await owner_socket.call("status:update", {"band": 82})

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_lapsed_rider_cannot_update_a_status(group, member_socket):
    await group.member.expire_entitlement()

    acknowledgement = await member_socket.call("status:update", STATUS)

    assert acknowledgement["error"]["code"] == "entitlement_required"


async def store_band(database, rider, age):
    async with database.open_session() as session:
        updated_at = datetime.now(UTC) - age
        session.add(MemberStatus(user_id=rider.user_id, band="push", updated_at=updated_at))


@pytest.mark.parametrize(("age_hours", "expected_band"), [(23.9, "push"), (24.1, None)])
async def test_band_is_listed_for_24_hours(group, database, age_hours, expected_band):
    await store_band(database, group.owner, timedelta(hours=age_hours))

    assert (await get_only_group(group.member))["members"][0]["band"] == expected_band


async def test_workout_does_not_relay_an_expired_band(group, database, owner_socket, member_socket):
    await store_band(database, group.owner, timedelta(hours=25))

    await owner_socket.call("status:update", {"lastWorkoutDate": "2027-01-09"})

    status = await member_socket.wait_for_payload("status:update")
    assert (status["band"], status["updatedAt"]) == (None, None)
