import time

import pytest

from dev.fake_strava.state import SAMPLE_POLYLINE, create_activity
from tests.support.http import get_error
from tests.support.strava import get_connection_status


async def list_activities(rider):
    return (await rider.get("/strava/activities")).raise_for_status().json()


async def test_activity_is_converted_to_the_units_of_a_ride(connected_rider, athlete):
    athlete.activities = [create_activity(2**53 + 1, start_date="2100-06-15T07:35:00Z")]

    assert await list_activities(connected_rider) == [
        {
            "externalId": "9007199254740993",
            "name": "Morning enduro",
            "kind": "cycling",
            "isIndoor": False,
            "startTime": "2100-06-15T07:35:00Z",
            "endTime": "2100-06-15T10:10:00Z",
            "durationMin": 140,
            "distanceKm": 38.4,
            "elevationM": 1120,
            "avgHr": 152.4,
            "polyline": SAMPLE_POLYLINE,
        }
    ]


async def test_only_outdoor_cycling_types_and_workouts_are_ride_kinds(connected_rider, athlete):
    expected_kinds = {
        "Ride": "cycling",
        "MountainBikeRide": "cycling",
        "EBikeRide": "cycling",
        "Workout": "generic",
        "VirtualRide": "other",
        "Run": "other",
        "AlpineSki": "other",
        "WeightTraining": "other",
        "FutureSport": "other",
    }
    athlete.activities = [create_activity(1, name=name, sport_type=name) for name in expected_kinds]

    activities = await list_activities(connected_rider)

    assert {activity["name"]: activity["kind"] for activity in activities} == expected_kinds


async def test_trainer_session_is_indoor(connected_rider, athlete):
    athlete.activities = [create_activity(1, trainer=True)]

    assert (await list_activities(connected_rider))[0]["isIndoor"] is True


async def test_missing_sensors_give_null_and_not_zero(connected_rider, athlete):
    athlete.activities = [create_activity(1, distance=0, total_elevation_gain=0)]
    del athlete.activities[0]["average_heartrate"]

    (activity,) = await list_activities(connected_rider)

    assert (activity["distanceKm"], activity["elevationM"], activity["avgHr"]) == (None, None, None)


async def test_every_page_is_read(connected_rider, athlete):
    athlete.activities = [create_activity(index) for index in range(401)]

    assert len({item["externalId"] for item in await list_activities(connected_rider)}) == 401


async def test_activities_older_than_30_days_are_omitted(connected_rider, athlete):
    athlete.activities = [create_activity(1, days_ago=32), create_activity(2, days_ago=28)]

    assert [item["externalId"] for item in await list_activities(connected_rider)] == ["2"]


async def test_import_records_the_last_sync(connected_rider):
    await list_activities(connected_rider)

    assert (await connected_rider.get("/strava/connection")).json()["lastSyncAt"] is not None


async def test_lapsed_rider_cannot_import(connected_rider):
    await connected_rider.expire_entitlement()

    assert (await connected_rider.get("/strava/activities")).status_code == 402


@pytest.mark.usefixtures("connected_rider")
async def test_rider_without_a_connection_gets_no_activities(create_rider):
    response = await (await create_rider(is_entitled=True)).get("/strava/activities")

    assert response.json()["code"] == "strava_not_connected"


async def test_strava_outage_keeps_the_connection(connected_rider, fake_strava):
    fake_strava.failure_count = 1

    response = await connected_rider.get("/strava/activities")

    assert get_error(response) == (503, "strava_unavailable")
    assert await get_connection_status(connected_rider) == "connected"


async def test_exhausted_quota_stops_requests_to_strava(connected_rider, fake_strava, monkeypatch):
    # The clock is stopped, because the quota resets at midnight UTC.
    now = time.time()
    monkeypatch.setattr(time, "time", lambda: now)
    fake_strava.read_limits = (100, 0)

    responses = [await connected_rider.get("/strava/activities") for _ in range(3)]

    assert {response.json()["code"] for response in responses} == {"strava_rate_limited"}
    assert fake_strava.request_paths.count("/api/athlete/activities") == 1


async def test_one_rider_cannot_use_the_whole_quota(connected_rider, settings):
    settings.strava_rate_limit = "1/hour"
    await list_activities(connected_rider)

    response = await connected_rider.get("/strava/activities")

    assert get_error(response) == (429, "strava_rate_limited")
