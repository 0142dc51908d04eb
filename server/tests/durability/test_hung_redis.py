"""Redis accepts connections and never responds."""

import asyncio
import logging

import pytest

from tests.support.groups import create_group
from tests.support.processes import create_api_process, wait_for_both_subscriptions, wait_until
from tests.support.sync import create_drink_mutations
from tests.support.worker import start_worker

RESPONSE_SECONDS = 3
RECOVERY_SECONDS = 30
INVITATION_BODY = {"email": "rider@example.com"}


@pytest.fixture
def settings(settings, redis_proxy):
    return settings.model_copy(update={"redis_url": redis_proxy.url})


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("POST", "/sync", {"cursor": 0, "mutations": create_drink_mutations(1)}, 200),
        ("DELETE", "/auth/session", None, 204),
        ("DELETE", "/account", None, 204),
        ("PATCH", "/groups/{id}", {"name": "Rock Hoppers"}, 204),
        ("POST", "/groups/{id}/invitations", INVITATION_BODY, 503),
    ],
)
async def test_request_is_answered(group, redis_proxy, method, path, body, expected_status):
    redis_proxy.hang_connections()

    async with asyncio.timeout(RESPONSE_SECONDS):
        response = await group.owner.request(method, path.format(id=group.id), json=body)

    assert response.status_code == expected_status


async def test_message_reaches_a_socket_of_the_same_process(group, connect_socket, redis_proxy):
    owner_socket = await connect_socket(group.owner)
    member_socket = await connect_socket(group.member)
    redis_proxy.hang_connections()

    await asyncio.wait_for(owner_socket.send_message(group.id, "Still here"), RESPONSE_SECONDS)

    assert (await member_socket.wait_for_payload("chat:message"))["text"] == "Still here"


async def test_status_for_ten_groups_is_acknowledged(entitled_rider, connect_socket, redis_proxy):
    for index in range(10):
        await create_group(entitled_rider, f"Crew {index}")
    socket = await connect_socket(entitled_rider)
    redis_proxy.hang_connections()

    reply = await socket.call("status:update", {"band": "push"}, timeout=RESPONSE_SECONDS)

    assert reply["data"]["band"] == "push"


@pytest.mark.parametrize("is_sender_affected", [True, False])
async def test_delivery_between_processes_resumes(
    group, connect_socket, database_url, redis_server, redis_proxy, is_sender_affected
):
    async with create_api_process(database_url, redis_server.url) as unaffected_server:
        sockets = [
            await connect_socket(group.owner),
            await connect_socket(group.member, unaffected_server.url),
        ]
        sender, recipient = sockets if is_sender_affected else reversed(sockets)
        await wait_for_both_subscriptions(redis_server)
        redis_proxy.hang_connections()
        await sender.send_message(group.id, "During the outage")

        redis_proxy.forward_new_connections()
        async with asyncio.timeout(RECOVERY_SECONDS):
            while not recipient.get_payloads("chat:message"):
                await sender.send_message(group.id, "After the outage")
                await asyncio.sleep(0.2)

    assert recipient.get_payloads("chat:message")[0]["text"] == "After the outage"


async def test_worker_resumes(group, context, redis_proxy, caplog):
    caplog.set_level(logging.INFO, "dev.fake_mailer")
    async with start_worker(context, redis_proxy.url):
        redis_proxy.hang_connections()
        await wait_until(lambda: "restarting the worker" in caplog.text)
        redis_proxy.forward_new_connections()

        await group.owner.post(f"{group.path}/invitations", json=INVITATION_BODY)
        await wait_until(lambda: "Mail to" in caplog.text)

    assert "Mail to rider@example.com" in caplog.text
