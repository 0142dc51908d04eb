import asyncio

import pytest

from roost.chat.models import ChatMessage
from tests.support.groups import get_json, join_group, list_texts


@pytest.fixture
async def long_chat(group, database):
    """120 messages from the owner, with the texts "0" to "119"."""
    async with database.open_session() as session:
        session.add_all(
            ChatMessage(group_id=group.id, user_id=group.owner.user_id, client_id=text, text=text)
            for text in map(str, range(120))
        )


async def get_unread_count(rider):
    [chat] = await get_json(rider, "/chats")
    return chat["unreadCount"]


async def test_message_is_broadcast_with_its_authors_name(group, owner_socket, member_socket):
    await owner_socket.send_message(group.id, " North trail? ")

    message = await member_socket.wait_for_payload("chat:message")
    assert (message["displayName"], message["text"]) == ("Owner", "North trail?")


async def test_acknowledged_message_is_committed(group, owner_socket):
    await owner_socket.send_message(group.id, "<b>50%</b>; 'ok'")

    assert await list_texts(group.member, group) == ["<b>50%</b>; 'ok'"]


async def test_concurrent_retries_store_and_broadcast_once(group, owner_socket, member_socket):
    retries = [owner_socket.send_message(group.id, "Once", "same-id") for _ in range(8)]

    acknowledgements = await asyncio.gather(*retries)

    assert len({acknowledgement["data"]["id"] for acknowledgement in acknowledgements}) == 1
    assert await member_socket.list_event_names() == ["chat:message"]


async def test_two_riders_may_use_the_same_client_id(group, owner_socket, member_socket):
    await owner_socket.send_message(group.id, "First", "1")
    await member_socket.send_message(group.id, "Second", "1")

    assert await list_texts(group.owner, group) == ["Second", "First"]


@pytest.mark.parametrize("text", [" \n ", "x" * 2001, "a\x00b", None], ids=range(4))
async def test_invalid_text_is_acknowledged_with_an_error(group, owner_socket, text):
    acknowledgement = await owner_socket.send_message(group.id, text)

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_messages_are_rate_limited(group, owner_socket, settings):
    settings.socket_event_rate_limit = "1/day"
    await owner_socket.send_message(group.id, "First")

    acknowledgement = await owner_socket.send_message(group.id, "Second")

    assert acknowledgement["error"]["code"] == "rate_limited"


@pytest.mark.usefixtures("long_chat")
async def test_history_is_paged_newest_first(group):
    pages = [await get_json(group.member, f"{group.path}/messages")]
    while pages[-1]["hasMore"]:
        before_id = pages[-1]["messages"][-1]["id"]
        pages.append(await get_json(group.member, f"{group.path}/messages", beforeId=before_id))

    bounds = [(page["messages"][0]["text"], page["messages"][-1]["text"]) for page in pages]
    assert bounds == [("119", "70"), ("69", "20"), ("19", "0")]


@pytest.mark.usefixtures("long_chat")
async def test_chat_list_is_bounded(group):
    [chat] = await get_json(group.member, "/chats")

    assert (len(chat["messages"]), chat["unreadCount"]) == (20, 100)


@pytest.mark.usefixtures("long_chat")
async def test_own_messages_are_not_unread(group):
    assert await get_unread_count(group.owner) == 0


@pytest.mark.usefixtures("long_chat")
async def test_messages_from_before_joining_are_not_unread(group, entitled_rider):
    await join_group(entitled_rider, group.code)

    assert await get_unread_count(entitled_rider) == 0


@pytest.mark.usefixtures("long_chat")
async def test_read_marker_only_advances(group):
    messages = (await get_json(group.member, f"{group.path}/messages"))["messages"]

    for message in (messages[2], messages[10]):
        await group.member.put(f"{group.path}/read-marker", json={"messageId": message["id"]})

    assert await get_unread_count(group.member) == 2


async def test_deleted_message_disappears_for_everyone(group, message_path, member_socket):
    await group.owner.delete(message_path)

    assert await member_socket.list_event_names() == ["chat:delete"]
    assert await list_texts(group.member, group) == []


async def test_retry_does_not_restore_a_deleted_message(group, message_path, owner_socket):
    await group.owner.delete(message_path)

    await owner_socket.send_message(group.id, "Hello", "hello")

    assert await list_texts(group.member, group) == []


async def test_member_cannot_delete_another_riders_message(group, message_path):
    assert (await group.member.delete(message_path)).status_code == 403


async def test_owner_deletes_a_members_message(group, member_socket):
    acknowledgement = await member_socket.send_message(group.id, "Spam")

    await group.owner.delete(f"{group.path}/messages/{acknowledgement['data']['id']}")

    assert await list_texts(group.member, group) == []


@pytest.mark.usefixtures("message_path")
async def test_message_is_deleted_by_its_client_id(group, owner_socket, member_socket):
    await owner_socket.call("chat:delete", {"groupId": group.id, "clientId": "hello"})

    assert await member_socket.list_event_names() == ["chat:delete"]
    assert await list_texts(group.member, group) == []


async def test_message_that_arrives_after_its_deletion_is_discarded(
    group, owner_socket, member_socket
):
    await owner_socket.call("chat:delete", {"groupId": group.id, "clientId": "late"})

    await owner_socket.send_message(group.id, "Wrong group", "late")

    assert await member_socket.list_event_names() == ["chat:delete"]
    assert await list_texts(group.member, group) == []


@pytest.mark.usefixtures("message_path")
async def test_client_id_does_not_select_another_riders_message(group, member_socket):
    await member_socket.call("chat:delete", {"groupId": group.id, "clientId": "hello"})

    assert await list_texts(group.member, group) == ["Hello"]
