import asyncio
import re
from uuid import UUID

import pytest

from roost.auth.models import User
from roost.groups.models import GroupMember
from tests.support.groups import create_group, get_json, get_only_group, join_group, list_texts


async def test_creator_is_the_owner_and_only_member(entitled_rider):
    group = await create_group(entitled_rider)

    assert group["ownerId"] == str(entitled_rider.user_id)
    assert [member["userId"] for member in group["members"]] == [group["ownerId"]]


async def test_code_has_six_characters_without_look_alikes(group):
    assert re.fullmatch("[ACDEFHJKMNPRTWXY3479]{6}", group.code)


async def test_name_is_stored_on_one_line(entitled_rider):
    assert (await create_group(entitled_rider, " Mud \n Hounds "))["name"] == "Mud Hounds"


@pytest.mark.parametrize("name", ["   ", "x" * 51])
async def test_blank_or_long_name_is_rejected(entitled_rider, name):
    assert (await entitled_rider.post("/groups", json={"name": name})).status_code == 422


@pytest.mark.parametrize("separator", ["", " ", "-", "\u00a0"])
async def test_code_is_accepted_in_lower_case_with_separators(group, entitled_rider, separator):
    typed_code = f" {group.code[:3]}{separator}{group.code[3:]} ".lower()

    assert (await join_group(entitled_rider, typed_code)).json()["id"] == group.id


async def test_unknown_code_is_reported(entitled_rider):
    assert (await join_group(entitled_rider, "000000")).json()["code"] == "unknown_code"


async def test_join_attempts_are_rate_limited(group, entitled_rider):
    for _ in range(20):
        await join_group(entitled_rider, "000000")

    assert (await join_group(entitled_rider, group.code)).status_code == 429


async def test_joining_twice_adds_one_membership(group):
    assert len((await join_group(group.member, group.code)).json()["members"]) == 2


async def test_concurrent_joins_stop_at_100_members(group, database, create_rider):
    async with database.open_session() as session:
        users = [User(provider="apple", subject=f"rider-{index}") for index in range(97)]
        session.add_all(users)
        await session.flush()
        session.add_all(GroupMember(group_id=UUID(group.id), user_id=user.id) for user in users)
    riders = [await create_rider(is_entitled=True) for _ in range(3)]

    responses = await asyncio.gather(*(join_group(rider, group.code) for rider in riders))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_rider_is_in_at_most_20_groups(entitled_rider):
    for index in range(20):
        await create_group(entitled_rider, f"Group {index}")

    response = await entitled_rider.post("/groups", json={"name": "One more"})

    assert response.json()["code"] == "too_many_groups"


async def test_member_does_not_see_the_code(group):
    assert (await get_only_group(group.member))["code"] is None


async def test_members_see_a_renamed_group(group):
    await group.owner.patch(group.path, json={"name": "Rock Hoppers"})

    assert (await get_only_group(group.member))["name"] == "Rock Hoppers"


async def test_members_see_a_changed_display_name(group):
    await group.owner.put("/account/display-name", json={"displayName": "Sweeper"})

    assert (await get_only_group(group.member))["members"][0]["displayName"] == "Sweeper"


async def test_removed_member_cannot_rejoin_with_the_old_code(group):
    await group.owner.delete(f"{group.path}/members/{group.member.user_id}")

    assert (await join_group(group.member, group.code)).json()["code"] == "unknown_code"
    assert await get_json(group.member, "/groups") == []


async def test_deleted_group_disappears_for_its_members(group):
    await group.owner.delete(group.path)

    assert await get_json(group.member, "/groups") == []


@pytest.mark.parametrize("path", ["/memberships/{id}", "/account"])
async def test_departing_owner_is_succeeded_by_the_earliest_member(group, entitled_rider, path):
    await join_group(entitled_rider, group.code)

    await group.owner.delete(path.format(id=group.id))

    assert (await get_only_group(entitled_rider))["ownerId"] == str(group.member.user_id)


@pytest.mark.parametrize("path", ["/memberships/{id}", "/account"])
async def test_last_departure_deletes_the_group(group, entitled_rider, path):
    await group.member.delete(path.format(id=group.id))
    await group.owner.delete(path.format(id=group.id))

    assert (await join_group(entitled_rider, group.code)).json()["code"] == "unknown_code"


@pytest.mark.usefixtures("message_path")
async def test_account_deletion_removes_the_riders_messages(group):
    await group.owner.delete("/account")

    assert await list_texts(group.member, group) == []


async def test_lapsed_rider_sees_only_the_names_of_their_groups(group):
    await group.member.expire_entitlement()

    assert (await group.member.get("/groups")).status_code == 402
    assert await get_json(group.member, "/memberships") == [{"id": group.id, "name": "Mud Hounds"}]


async def test_lapsed_rider_can_leave(group):
    await group.member.expire_entitlement()

    await group.member.delete(f"/memberships/{group.id}")

    assert await get_json(group.member, "/memberships") == []


async def test_owner_and_successor_can_delete_their_accounts_concurrently(group):
    responses = await asyncio.gather(
        group.owner.delete("/account"), group.member.delete("/account")
    )

    assert [response.status_code for response in responses] == [204, 204]


@pytest.mark.parametrize(
    ("name", "expected_name"), [("Sam\n\nRider", "Sam Rider"), ("x" * 200, "x" * 40)], ids=range(2)
)
async def test_name_from_sign_in_has_the_bounds_of_a_display_name(rider, name, expected_name):
    await rider.sign_in("named", displayName=name)

    assert await get_json(rider, "/account/display-name") == {"displayName": expected_name}


@pytest.mark.parametrize(("is_code_valid", "expected_name"), [(True, "Jo"), (False, "Member")])
async def test_joining_sets_the_name_only_with_a_valid_code(group, is_code_valid, expected_name):
    await join_group(group.member, group.code if is_code_valid else "000000", displayName="Jo")

    assert (await get_only_group(group.owner))["members"][1]["displayName"] == expected_name


async def test_ownership_skips_a_lapsed_member(group, entitled_rider):
    await join_group(entitled_rider, group.code)
    await group.member.expire_entitlement()

    await group.owner.delete(f"/memberships/{group.id}")

    assert (await get_only_group(entitled_rider))["ownerId"] == str(entitled_rider.user_id)


async def test_earliest_member_becomes_the_owner_if_all_have_lapsed(
    group, entitled_rider, create_rider
):
    await join_group(entitled_rider, group.code)
    await group.member.expire_entitlement()
    await entitled_rider.expire_entitlement()

    await group.owner.delete(f"/memberships/{group.id}")

    response = await join_group(await create_rider(is_entitled=True), group.code)
    assert response.json()["ownerId"] == str(group.member.user_id)
