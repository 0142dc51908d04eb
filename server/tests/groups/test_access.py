import pytest
from socketio import exceptions

from roost.auth.service import authenticate_token
from roost.groups.schemas import GroupEvent
from roost.main import create_openapi_document
from tests.support.groups import (
    RecordingSocket,
    create_group,
    create_ride_body,
    get_json,
    schedule_ride,
)

# Read from the API description, so that a new group route is covered without being listed here.
GROUP_ROUTES = [
    f"{method} {path}"
    for path, operations in create_openapi_document()["paths"].items()
    if "{groupId}" in path
    for method in operations
]
OWNER_ROUTES = [
    "patch /groups/{groupId}",
    "delete /groups/{groupId}",
    "post /groups/{groupId}/invitations",
    "delete /groups/{groupId}/members/{userId}",
    "post /groups/{groupId}/rides",
    "put /groups/{groupId}/rides/{rideId}",
    "delete /groups/{groupId}/rides/{rideId}",
]
NESTED_ROUTES = [route for route in GROUP_ROUTES if route.count("{") == 2]


@pytest.fixture
async def run_operation(group, message_path, connect_socket):
    """Calls a route or emits an event with a valid body, and returns the error code, if any."""
    ids = {
        "groupId": group.id,
        "userId": str(group.member.user_id),
        "rideId": (await schedule_ride(group))["id"],
        "messageId": int(message_path.split("/")[-1]),
    }
    fields = {"name": "New", "email": "a@example.com", "attendance": "going", "band": "push"}
    body = create_ride_body(meetPoint="New", clientId="1", text="New", **fields, **ids)

    async def run_operation(rider, operation, **id_overrides):
        method, target = operation.split()
        if method == "emit":
            acknowledgement = await (await connect_socket(rider)).call(target, body)
            return acknowledgement.get("error", {}).get("code")
        response = await rider.request(method, target.format(**ids | id_overrides), json=body)
        return response.json()["code"] if response.is_error else None

    return run_operation


async def get_visible_state(rider):
    return [await get_json(rider, path) for path in ("/groups", "/chats", "/memberships")]


@pytest.mark.parametrize(
    ("operation", "expected_code"),
    [
        *((route, "group_not_found") for route in GROUP_ROUTES),
        ("emit chat:send", "group_not_found"),
        ("emit chat:delete", "group_not_found"),
        ("emit status:update", None),
    ],
)
async def test_non_member_reads_and_changes_nothing(
    group, entitled_rider, run_operation, operation, expected_code
):
    state_before = await get_visible_state(group.member)

    assert await run_operation(entitled_rider, operation) == expected_code
    assert await get_visible_state(entitled_rider) == [[], [], []]
    assert await get_visible_state(group.member) == state_before


@pytest.mark.parametrize("route", NESTED_ROUTES)
async def test_another_groups_items_are_not_found_under_an_own_group(
    entitled_rider, run_operation, route
):
    own_group = await create_group(entitled_rider)

    code = await run_operation(entitled_rider, route, groupId=own_group["id"])

    assert code.endswith("not_found")


@pytest.mark.parametrize("route", OWNER_ROUTES)
async def test_member_cannot_act_as_the_owner(group, run_operation, route):
    assert await run_operation(group.member, route) == "forbidden"


async def test_lapsed_owner_can_only_leave(group, run_operation):
    await group.owner.expire_entitlement()

    unlocked_routes = [
        route
        for route in GROUP_ROUTES
        if await run_operation(group.owner, route) != "entitlement_required"
    ]

    assert unlocked_routes == ["delete /memberships/{groupId}"]


@pytest.mark.parametrize("token", [None, "invalid"])
async def test_handshake_without_a_valid_token_is_refused(server_url, token):
    client = RecordingSocket()

    with pytest.raises(exceptions.ConnectionError):
        await client.open(server_url, token)

    assert client.refusal["data"]["code"] == "unauthorized"


async def test_handshake_accepts_a_bearer_header(server_url, group):
    client = RecordingSocket()
    headers = {"Authorization": f"Bearer {group.owner.token}"}
    await client.connect(server_url, headers, transports=["websocket"], wait_timeout=30)

    acknowledgement = await client.send_message(group.id, "Hello")
    await client.disconnect()

    assert acknowledgement["data"]["displayName"] == "Owner"


async def remove_member(group):
    await group.owner.delete(f"{group.path}/members/{group.member.user_id}")


async def expire_member(group):
    await group.member.expire_entitlement()


async def sign_out_member(group):
    await group.member.delete("/auth/session")


@pytest.mark.parametrize("revoke_access", [remove_member, expire_member, sign_out_member])
async def test_open_socket_stops_receiving(group, owner_socket, member_socket, revoke_access):
    await revoke_access(group)
    earlier_event_names = await member_socket.list_event_names()

    await owner_socket.send_message(group.id, "Members only")
    await owner_socket.call("status:update", {"band": "push"})
    await schedule_ride(group)

    assert await member_socket.list_event_names() == earlier_event_names


@pytest.mark.parametrize(
    ("revoke_access", "expected_code"),
    [
        (remove_member, "group_not_found"),
        (expire_member, "entitlement_required"),
        (sign_out_member, "unauthorized"),
    ],
)
async def test_open_socket_stops_sending(group, member_socket, revoke_access, expected_code):
    await revoke_access(group)

    acknowledgement = await member_socket.send_message(group.id, "Hello")

    assert acknowledgement["error"]["code"] == expected_code


async def test_sign_out_withholds_an_event_whose_recipients_were_already_read(
    group, member_socket, context
):
    user = await authenticate_token(context, group.member.token)

    await sign_out_member(group)
    payload = GroupEvent(group_id=group.id)
    await context.sockets.emit_event("group:update", payload, [user.session_id])

    assert await member_socket.list_event_names() == []


async def test_removed_member_is_told_to_refetch(group, member_socket):
    await remove_member(group)

    assert await member_socket.wait_for_payload("group:update") == {"groupId": group.id}


async def test_signing_out_leaves_the_riders_other_phone_connected(
    group, owner_socket, create_rider, connect_socket
):
    other_socket = await connect_socket(await create_rider("Member"))
    await sign_out_member(group)

    await owner_socket.send_message(group.id, "Hello")

    assert await other_socket.list_event_names() == ["chat:message"]
