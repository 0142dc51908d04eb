import json
from pathlib import Path

import pytest

from tests.support.strava import (
    TIMES,
    connect_strava,
    create_recording_mutations,
    get_connection_status,
    list_imported_ride_ids,
    sync_imported_ride,
)
from tests.support.sync import RIDE, create_mutation, get_statuses, post_sync

REMOVAL_CASES = json.loads(Path(__file__).with_name("removal_cases.json").read_text())


@pytest.mark.parametrize("path", ["/strava/connection", "/account"])
async def test_revocation_is_retried_until_strava_accepts_it(
    connected_rider, providers, fake_strava, athlete, path
):
    fake_strava.failure_count = 2

    response = await connected_rider.delete(path)
    await providers.job_queue.wait_until_idle()

    assert response.status_code == 204
    assert athlete.refresh_token is None


async def test_phones_pull_their_rides_without_strava_values(connected_rider):
    other_fields = {"elevationM": 900, "healthActivity": {"externalId": "workout"} | TIMES}
    cursor = (await sync_imported_ride(connected_rider, "ride", "3", **other_fields))["cursor"]

    await connected_rider.delete("/strava/connection")

    records = (await post_sync(connected_rider, cursor=cursor))["records"]
    assert {
        record["collection"]: (record["isDeleted"], record["fields"]) for record in records
    } == {
        "rides": (False, RIDE | other_fields),
        "recordings": (True, {}),
        "tracks": (True, {}),
    }


async def test_unsent_edit_does_not_revive_a_removed_recording(connected_rider):
    await sync_imported_ride(connected_rider, "ride", "3")
    base_fields = create_recording_mutations("ride", "3")[-1]["fields"]
    edit = create_mutation("update", "recordings", "strava:3", {"isDismissed": True})
    await connected_rider.delete("/strava/connection")

    records = (await post_sync(connected_rider, edit | {"baseFields": base_fields}))["records"]

    assert [record["collection"] for record in records if not record["isDeleted"]] == ["rides"]


async def test_other_riders_keep_their_values(connected_rider, create_rider):
    other_rider = await create_rider()
    await sync_imported_ride(other_rider, "ride", "3")

    await connected_rider.delete("/strava/connection")

    assert await list_imported_ride_ids(other_rider) == ["ride"]


async def test_lapsed_rider_can_disconnect(connected_rider):
    await connected_rider.expire_entitlement()

    await connected_rider.delete("/strava/connection")

    assert await get_connection_status(connected_rider) == "off"


async def test_disconnecting_twice_succeeds(connected_rider):
    await connected_rider.delete("/strava/connection")

    assert (await connected_rider.delete("/strava/connection")).status_code == 204


async def test_revocation_spares_a_later_grant(connected_rider, create_rider, providers):
    later_rider = await create_rider(is_entitled=True)
    await connect_strava(later_rider)

    await connected_rider.delete("/strava/connection")
    await providers.job_queue.wait_until_idle()

    assert (await later_rider.get("/strava/activities")).status_code == 200


async def test_connecting_another_athlete_revokes_the_first(connected_rider, providers, athlete):
    (await connect_strava(connected_rider, athlete_id=777)).raise_for_status()
    await providers.job_queue.wait_until_idle()

    assert athlete.refresh_token is None


@pytest.mark.parametrize("case", REMOVAL_CASES, ids=lambda case: case["description"])
async def test_values_are_removed_as_in_the_app(connected_rider, case):
    mutations = [
        create_mutation("create", record["collection"], record["id"], record["fields"])
        for record in case["records"]
    ]
    assert set(get_statuses(await post_sync(connected_rider, *mutations))) == {"applied"}

    await connected_rider.delete("/strava/connection")

    records = (await post_sync(connected_rider))["records"]
    assert {
        f"{record['collection']}/{record['id']}": sorted(record["fields"])
        for record in records
        if not record["isDeleted"]
    } == case["remainingFieldNames"]
