import asyncio

import pytest

from roost.core.socket_relay import get_channel_name
from tests.support.groups import list_texts
from tests.support.processes import create_api_process, wait_for_both_subscriptions, wait_until


@pytest.fixture
async def sockets(group, connect_socket, database_url, redis_server):
    """The owner's and the member's socket, each on a server process of its own."""
    servers = [create_api_process(database_url, redis_server.url) for _ in range(2)]
    try:
        await asyncio.gather(*(server.start() for server in servers))
        owner_socket = await connect_socket(group.owner, servers[0].url)
        member_socket = await connect_socket(group.member, servers[1].url)
        await wait_for_both_subscriptions(redis_server)
        yield owner_socket, member_socket
    finally:
        await asyncio.gather(*(server.kill() for server in servers))


def test_each_redis_database_has_its_own_channel():
    urls = ["redis://127.0.0.1", "redis://127.0.0.1/3"]

    assert [get_channel_name(url) for url in urls] == ["roost:socketio:0", "roost:socketio:3"]


async def test_message_crosses_server_processes(group, sockets):
    owner_socket, member_socket = sockets

    await owner_socket.send_message(group.id, "Across processes")

    assert (await member_socket.wait_for_payload("chat:message"))["text"] == "Across processes"


async def test_concurrent_messages_each_cross_server_processes_once(group, sockets):
    owner_socket, member_socket = sockets
    texts = [f"Message {index:02}" for index in range(30)]

    await asyncio.gather(*(owner_socket.send_message(group.id, text) for text in texts))

    await wait_until(lambda: len(member_socket.get_payloads("chat:message")) >= len(texts))
    assert sorted(item["text"] for item in member_socket.get_payloads("chat:message")) == texts


async def test_message_sent_while_redis_is_down_is_stored(group, sockets, redis_server):
    owner_socket, _ = sockets
    await redis_server.kill()

    acknowledgement = await owner_socket.send_message(group.id, "During the outage")

    assert acknowledgement["data"]["text"] == "During the outage"
    assert await list_texts(group.member, group) == ["During the outage"]


async def test_delivery_resumes_after_a_redis_restart(group, sockets, redis_server):
    owner_socket, member_socket = sockets
    await redis_server.kill()
    await redis_server.start()
    await wait_for_both_subscriptions(redis_server)

    await owner_socket.send_message(group.id, "After the restart")

    assert (await member_socket.wait_for_payload("chat:message"))["text"] == "After the restart"
