from dataclasses import replace
from datetime import UTC, datetime

from sqlalchemy import select, update

from roost.strava.models import StravaAuthorization, StravaConnection
from tests.support.http import get_error
from tests.support.strava import authorize_on_strava, connect_strava, get_connection_status


async def test_authorizing_connects_the_account(entitled_rider):
    assert (await connect_strava(entitled_rider)).json() == {
        "status": "connected",
        "isAvailable": True,
        "hasPrivateAccess": True,
        "lastSyncAt": None,
    }


async def test_callback_alone_connects_nothing(entitled_rider):
    await authorize_on_strava(entitled_rider)

    assert await get_connection_status(entitled_rider) == "off"


async def test_callback_passes_a_refusal_to_the_app(entitled_rider):
    query = await authorize_on_strava(entitled_rider, is_approved=False)

    assert (query["error"], query.get("code")) == ("access_denied", None)


async def test_forwarded_link_connects_neither_account(entitled_rider, create_rider):
    other_rider = await create_rider(is_entitled=True)
    await other_rider.post("/strava/authorization")
    query = await authorize_on_strava(entitled_rider)

    response = await other_rider.put("/strava/connection", json=query)

    assert response.json()["code"] == "strava_authorization_invalid"
    assert await get_connection_status(entitled_rider) == "off"
    assert await get_connection_status(other_rider) == "off"


async def test_state_is_single_use(entitled_rider, fake_strava):
    query = await authorize_on_strava(entitled_rider)
    await entitled_rider.put("/strava/connection", json=query)
    unused_code = fake_strava.issue_code(8, ["activity:read"])

    response = await entitled_rider.put("/strava/connection", json=query | {"code": unused_code})

    assert response.json()["code"] == "strava_authorization_invalid"


async def test_expired_state_is_refused(entitled_rider, database):
    query = await authorize_on_strava(entitled_rider)
    async with database.open_session() as session:
        expires_at = datetime(2020, 1, 1, tzinfo=UTC)
        await session.execute(update(StravaAuthorization).values(expires_at=expires_at))

    response = await entitled_rider.put("/strava/connection", json=query)

    assert response.json()["code"] == "strava_authorization_invalid"


async def test_unknown_code_is_refused(entitled_rider):
    query = await authorize_on_strava(entitled_rider)

    response = await entitled_rider.put("/strava/connection", json=query | {"code": "unknown"})

    assert get_error(response) == (403, "strava_authorization_invalid")


async def test_grant_without_an_activity_scope_is_refused(entitled_rider):
    response = await connect_strava(entitled_rider, scopes=[])

    assert response.json()["code"] == "strava_scope_missing"
    assert await get_connection_status(entitled_rider) == "off"


async def test_grant_without_the_private_scope_is_reported(entitled_rider):
    connection = (await connect_strava(entitled_rider, scopes=["activity:read"])).json()

    assert (connection["status"], connection["hasPrivateAccess"]) == ("connected", False)


async def test_tokens_are_encrypted_at_rest(connected_rider, database, athlete):
    async with database.open_session() as session:
        row = (await session.execute(select(StravaConnection.__table__))).one()

    (access_token,) = athlete.expiry_by_access_token
    assert access_token not in str(tuple(row))
    assert athlete.refresh_token not in str(tuple(row))


async def test_connecting_an_athlete_expires_its_other_account(connected_rider, create_rider):
    await connect_strava(await create_rider(is_entitled=True))

    assert await get_connection_status(connected_rider) == "expired"


async def test_lapsed_rider_cannot_start_an_authorization(rider):
    assert (await rider.post("/strava/authorization")).status_code == 402


async def test_server_without_credentials_reports_strava_as_unavailable(entitled_rider, context):
    context.providers = replace(context.providers, strava=None)

    assert (await entitled_rider.get("/strava/connection")).json()["isAvailable"] is False
    assert (await entitled_rider.post("/strava/authorization")).status_code == 503
