import pytest

from tests.support.groups import get_json
from tests.support.messages import insert_owner_messages


async def test_rider_without_messages_exports_an_empty_list(rider):
    assert await get_json(rider, "/account/messages") == []


async def test_export_of_several_batches_has_each_message_once_in_order(group, database_url):
    await insert_owner_messages(database_url, group.id, 4001)

    messages = await get_json(group.owner, "/account/messages")

    assert [int(message["text"].split()[-1]) for message in messages] == list(range(1, 4002))


async def test_exported_message_equals_the_sent_one(group, owner_socket):
    sent_message = (await owner_socket.send_message(group.id, 'Örebro "mud"\n\\ 🏍'))["data"]

    assert await get_json(group.owner, "/account/messages") == [
        {
            "groupId": group.id,
            "groupName": "Mud Hounds",
            "text": 'Örebro "mud"\n\\ 🏍',
            "createdAt": sent_message["createdAt"],
        }
    ]


async def test_export_is_not_cached(rider):
    assert (await rider.get("/account/messages")).headers["Cache-Control"] == "no-store"


@pytest.mark.usefixtures("message_path")
async def test_lapsed_rider_exports_only_their_own_messages(group, member_socket):
    await member_socket.send_message(group.id, "Mine")
    await group.member.expire_entitlement()

    [message] = await get_json(group.member, "/account/messages")

    assert (message["groupName"], message["text"]) == ("Mud Hounds", "Mine")
