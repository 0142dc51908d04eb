import socket
from contextlib import contextmanager
from threading import Thread

import httpx
import uvicorn
from fastapi import FastAPI

from dev.fake_strava.app import mount_fake_strava
from tests.support.sync import RIDE, create_mutation, get_statuses, post_sync

ATHLETE_ID = 7
ALL_SCOPES = ("activity:read", "activity:read_all")
TIMES = {"startTime": "2027-06-15T07:35:00Z", "endTime": "2027-06-15T09:35:00Z"}


@contextmanager
def serve_fake_strava():
    """Yield the fake's application, served on the free loopback port in its `state.port`."""
    parent_app = FastAPI()
    app = mount_fake_strava(parent_app)
    server = uvicorn.Server(uvicorn.Config(parent_app, log_config=None, loop="asyncio"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        app.state.port = listener.getsockname()[1]
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        yield app
        server.should_exit = True
        thread.join()


async def authorize_on_strava(rider, scopes=ALL_SCOPES, athlete_id=ATHLETE_ID, is_approved=True):
    """Answer the authorization page, follow the callback and return the deep link's query."""
    url = (await rider.post("/strava/authorization")).raise_for_status().json()["url"]
    form = {"is_approved": is_approved, "athlete_id": athlete_id, "scopes": list(scopes)}
    async with httpx.AsyncClient(trust_env=False) as browser:
        callback_url = (await browser.post(url, data=form)).headers["location"]
    deep_link = (await rider.get(callback_url, headers={"Authorization": ""})).headers["location"]
    assert deep_link.startswith("roost://connections?")
    return dict(httpx.URL(deep_link).params)


async def connect_strava(rider, **answer):
    return await rider.put("/strava/connection", json=await authorize_on_strava(rider, **answer))


async def get_connection_status(rider):
    return (await rider.get("/strava/connection")).raise_for_status().json()["status"]


def create_recording_mutations(ride_id, external_id):
    recording_id = f"strava:{external_id}"
    fields = {"date": "2027-06-15", "provider": "strava", "externalId": external_id}
    return [
        create_mutation("create", "tracks", recording_id, {"route": {"polyline": "_p~iF~ps|U"}}),
        create_mutation("create", "recordings", recording_id, fields | TIMES | {"rideId": ride_id}),
    ]


async def sync_imported_ride(rider, ride_id, external_id, **fields):
    activity = {"externalId": external_id} | TIMES
    ride = RIDE | {"stravaActivity": activity | {"distanceKm": 38.4}} | fields
    response = await post_sync(
        rider,
        create_mutation("create", "rides", ride_id, ride),
        *create_recording_mutations(ride_id, external_id),
    )
    assert get_statuses(response) == ["applied"] * 3
    return response


async def list_imported_ride_ids(rider):
    records = (await post_sync(rider))["records"]
    return [record["id"] for record in records if "stravaActivity" in record["fields"]]
