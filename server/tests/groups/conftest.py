import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn

from tests.support.groups import (
    RecordingSocket,
    create_sample_group,
)
from tests.support.processes import wait_until


@pytest.fixture
async def server_url(app):
    """Serves `app` on a loopback port, because a WebSocket client needs one."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await task


@pytest.fixture
async def connect_socket(server_url):
    async with AsyncExitStack() as exit_stack:

        async def connect_socket(rider, url=server_url):
            client = RecordingSocket()
            exit_stack.push_async_callback(client.disconnect)
            await client.open(url, rider.token)
            return client

        yield connect_socket


@pytest.fixture
async def group(create_rider):
    return await create_sample_group(create_rider)


@pytest.fixture
async def owner_socket(group, connect_socket):
    return await connect_socket(group.owner)


@pytest.fixture
async def member_socket(group, connect_socket):
    return await connect_socket(group.member)


@pytest.fixture
async def message_path(group, owner_socket):
    """The path of a message "Hello" from the owner."""
    acknowledgement = await owner_socket.send_message(group.id, "Hello", "hello")
    return f"{group.path}/messages/{acknowledgement['data']['id']}"
