import pytest

from dev.fake_strava.state import create_activity
from tests.support.strava import (
    ATHLETE_ID,
    create_recording_mutations,
    get_connection_status,
    list_imported_ride_ids,
    sync_imported_ride,
)
from tests.support.sync import post_sync

DEAUTHORIZATION = {
    "object_type": "athlete",
    "aspect_type": "update",
    "object_id": ATHLETE_ID,
    "updates": {"authorized": "false"},
}
DELETION = {"object_type": "activity", "aspect_type": "delete", "object_id": 1, "updates": {}}


@pytest.fixture
async def importing_rider(connected_rider, athlete):
    athlete.activities = [create_activity(1), create_activity(2)]
    await sync_imported_ride(connected_rider, "first", "1")
    await sync_imported_ride(connected_rider, "second", "2")
    return connected_rider


@pytest.fixture
def send_event(client, providers):
    async def send_event(event):
        body = {"owner_id": ATHLETE_ID, "subscription_id": 1, "event_time": 1813000000} | event
        (await client.post("/strava/webhook/fake-verify-token", json=body)).raise_for_status()
        await providers.job_queue.wait_until_idle()

    return send_event


async def validate_subscription(client, verify_token):
    params = {"hub.mode": "subscribe", "hub.challenge": "abc", "hub.verify_token": verify_token}
    return await client.get(f"/strava/webhook/{verify_token}", params=params)


async def test_validation_echoes_the_challenge(client):
    response = await validate_subscription(client, "fake-verify-token")

    assert response.json() == {"hub.challenge": "abc"}


async def test_validation_refuses_another_verify_token(client):
    assert (await validate_subscription(client, "other")).status_code == 403


async def test_event_with_another_verify_token_is_refused(client):
    body = DEAUTHORIZATION | {"owner_id": ATHLETE_ID}

    assert (await client.post("/strava/webhook/other", json=body)).status_code == 403


async def test_deauthorization_removes_the_connection_and_all_values(
    importing_rider, athlete, send_event
):
    athlete.revoke_tokens()

    await send_event(DEAUTHORIZATION)

    assert await get_connection_status(importing_rider) == "off"
    assert await list_imported_ride_ids(importing_rider) == []


async def test_deauthorization_applies_to_an_expired_connection(
    importing_rider, athlete, send_event
):
    athlete.revoke_tokens()
    await importing_rider.get("/strava/activities")

    await send_event(DEAUTHORIZATION)

    assert await list_imported_ride_ids(importing_rider) == []


async def test_deleted_activity_is_removed_from_its_ride_only(importing_rider, athlete, send_event):
    del athlete.activities[0]

    await send_event(DELETION)

    assert await list_imported_ride_ids(importing_rider) == ["second"]


async def test_deleted_second_recording_leaves_the_totals_of_its_ride(importing_rider, send_event):
    await post_sync(importing_rider, *create_recording_mutations("first", "3"))

    await send_event(DELETION | {"object_id": 3})

    assert await list_imported_ride_ids(importing_rider) == ["second"]


async def test_event_is_retried_after_a_strava_outage(
    importing_rider, fake_strava, athlete, send_event
):
    del athlete.activities[0]
    fake_strava.failure_count = 2

    await send_event(DELETION)

    assert await list_imported_ride_ids(importing_rider) == ["second"]


@pytest.mark.parametrize("event", [DEAUTHORIZATION, DELETION])
async def test_event_that_strava_does_not_confirm_changes_nothing(
    importing_rider, send_event, event
):
    await send_event(event)

    assert await get_connection_status(importing_rider) == "connected"
    assert await list_imported_ride_ids(importing_rider) == ["first", "second"]


@pytest.mark.usefixtures("importing_rider")
@pytest.mark.parametrize("fields", [{"aspect_type": "create"}, {"owner_id": 8}, {"object_id": 9}])
async def test_irrelevant_event_sends_no_request(fake_strava, send_event, fields):
    fake_strava.request_paths.clear()

    await send_event(DELETION | fields)

    assert fake_strava.request_paths == []
