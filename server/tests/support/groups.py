from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import socketio

from tests.support.processes import wait_until
from tests.support.riders import Rider


class RecordingSocket(socketio.AsyncClient):
    """The socket of one phone. It records every event that it receives."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self._events = []
        self.refusal = None
        self.on("*", lambda event, payload: self._events.append((event, payload)))
        self.on("connect_error", lambda refusal: setattr(self, "refusal", refusal))

    async def open(self, url, token, **auth_fields):
        auth = {"token": token} | auth_fields
        await self.connect(url, auth=auth, transports=["websocket"], wait_timeout=30)

    def get_payloads(self, event):
        return [payload for name, payload in self._events if name == event]

    async def wait_for_payload(self, event):
        await wait_until(lambda: self.get_payloads(event))
        return self.get_payloads(event)[0]

    async def list_event_names(self):
        """A socket is ordered, so all earlier events precede this acknowledgement."""
        await self.call("chat:send", None)
        return [name for name, _ in self._events]

    async def send_message(self, group_id, text, client_id=None):
        payload = {"groupId": group_id, "clientId": client_id or uuid4().hex, "text": text}
        return await self.call("chat:send", payload)


@dataclass
class SampleGroup:
    id: str
    code: str
    owner: Rider
    member: Rider

    @property
    def path(self):
        return f"/groups/{self.id}"


async def get_json(rider, path, **parameters):
    return (await rider.get(path, params=parameters)).raise_for_status().json()


async def create_group(owner, name="Mud Hounds", headers=None):
    return (
        (await owner.post("/groups", json={"name": name}, headers=headers))
        .raise_for_status()
        .json()
    )


async def join_group(rider, code, **fields):
    return await rider.post("/memberships", json={"code": code, **fields})


async def create_sample_group(create_rider):
    """Create a group with an owner called Owner and one other member called Member."""
    owner = await create_rider("Owner", is_entitled=True)
    member = await create_rider("Member", is_entitled=True)
    group = await create_group(owner)
    (await join_group(member, group["code"])).raise_for_status()
    return SampleGroup(group["id"], group["code"], owner, member)


async def get_only_group(rider):
    [group] = await get_json(rider, "/groups")
    return group


async def list_texts(rider, group):
    page = await get_json(rider, f"{group.path}/messages")
    return [message["text"] for message in page["messages"]]


def create_ride_body(**overrides):
    date = (datetime.now(UTC) + timedelta(days=3)).date()
    body = {
        "dateTime": f"{date}T09:00:00+02:00",
        "meetPoint": "Old mill car park",
        "plannedMin": 120,
        "intensity": 3,
    }
    return body | overrides


async def schedule_ride(group, headers=None, **overrides):
    body = create_ride_body(**overrides)
    response = await group.owner.post(f"{group.path}/rides", json=body, headers=headers)
    return response.raise_for_status().json()
