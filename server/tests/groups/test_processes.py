import asyncio

from redis import Redis

from roost.core.sockets import get_channel_name
from tests.support.processes import create_api_process, wait_until


def test_each_redis_database_has_its_own_channel():
    urls = ["redis://127.0.0.1", "redis://127.0.0.1/3"]

    assert [get_channel_name(url) for url in urls] == ["roost:socketio:0", "roost:socketio:3"]


async def test_message_crosses_server_processes(group, connect_socket, database_url, redis_server):
    servers = [create_api_process(database_url, redis_server.url) for _ in range(2)]
    try:
        await asyncio.gather(*(server.start() for server in servers))
        owner_socket = await connect_socket(group.owner, servers[0].url)
        member_socket = await connect_socket(group.member, servers[1].url)
        with Redis.from_url(redis_server.url) as redis:
            await wait_until(lambda: redis.pubsub_numsub("roost:socketio:0")[0][1] == 2)

        await owner_socket.send_message(group.id, "Across processes")

        assert (await member_socket.wait_for_payload("chat:message"))["text"] == "Across processes"
    finally:
        await asyncio.gather(*(server.kill() for server in servers))
