import asyncio

import aiohttp
import pytest
from socketio import exceptions

from roost.core import socket_limits
from tests.support.groups import RecordingSocket


@pytest.fixture
async def ten_sockets(rider, connect_socket):
    return [await connect_socket(rider) for _ in range(10)]


@pytest.mark.usefixtures("ten_sockets")
async def test_eleventh_socket_of_an_account_is_refused(rider, server_url):
    socket = RecordingSocket()

    with pytest.raises(exceptions.ConnectionError):
        await socket.open(server_url, rider.token)

    assert socket.refusal["data"]["code"] == "too_many_sockets"


async def test_simultaneous_handshakes_do_not_exceed_the_limit(rider, connect_socket):
    attempts = [connect_socket(rider) for _ in range(30)]

    results = await asyncio.gather(*attempts, return_exceptions=True)

    assert sum(isinstance(result, RecordingSocket) for result in results) == 10


@pytest.mark.usefixtures("ten_sockets")
async def test_limit_does_not_affect_another_account(create_rider, connect_socket):
    assert (await connect_socket(await create_rider())).connected


async def test_closed_socket_no_longer_counts(rider, ten_sockets, connect_socket):
    await ten_sockets[0].disconnect()

    assert (await connect_socket(rider)).connected


async def test_only_a_connection_without_a_handshake_is_closed(
    rider, server_url, connect_socket, monkeypatch
):
    monkeypatch.setattr(socket_limits, "HANDSHAKE_TIMEOUT_SECONDS", 1)
    signed_in_socket = await connect_socket(rider)

    async with (
        asyncio.timeout(10),
        aiohttp.ClientSession() as http_session,
        http_session.ws_connect(f"{server_url}/socket.io/?EIO=4&transport=websocket") as connection,
    ):
        message_types = [(await connection.receive()).type.name for _ in range(2)]

    assert message_types == ["TEXT", "CLOSE"]
    assert await signed_in_socket.list_event_names() == []
