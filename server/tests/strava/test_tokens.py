import asyncio
from dataclasses import replace

import httpx
import pytest

from roost.providers.strava.client import StravaClient
from tests.support.http import get_error
from tests.support.strava import connect_strava, get_connection_status


@pytest.fixture
async def expiring_rider(entitled_rider, fake_strava):
    """A connected rider whose access tokens last one minute, so that each use refreshes."""
    fake_strava.token_lifetime_seconds = 60
    await connect_strava(entitled_rider)
    fake_strava.request_paths.clear()
    return entitled_rider


async def test_rotated_refresh_token_is_stored(expiring_rider, fake_strava):
    responses = [await expiring_rider.get("/strava/activities") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert fake_strava.request_paths.count("/oauth/token") == 2


async def test_concurrent_imports_refresh_once(expiring_rider, fake_strava):
    fake_strava.token_lifetime_seconds = 21_600

    responses = await asyncio.gather(*[expiring_rider.get("/strava/activities") for _ in range(4)])

    assert [response.status_code for response in responses] == [200, 200, 200, 200]
    assert fake_strava.request_paths.count("/oauth/token") == 1


async def test_stalled_refreshes_leave_database_connections_for_other_routes(
    expiring_rider, context
):
    refresh_started, refresh_released = asyncio.Event(), asyncio.Event()

    async def stall_request(request):
        refresh_started.set()
        await refresh_released.wait()
        return httpx.Response(504)

    http_client = httpx.AsyncClient(transport=httpx.MockTransport(stall_request))
    strava = StravaClient(http_client, context.providers.strava.config)
    context.providers = replace(context.providers, strava=strava)
    imports = asyncio.gather(*[expiring_rider.get("/strava/activities") for _ in range(10)])
    await refresh_started.wait()

    response = await expiring_rider.get("/entitlement")
    refresh_released.set()
    await imports

    assert response.status_code == 200


async def test_strava_401_expires_the_connection_without_signing_out(connected_rider, athlete):
    athlete.revoke_tokens()

    response = await connected_rider.get("/strava/activities")

    assert get_error(response) == (409, "strava_expired")
    assert await get_connection_status(connected_rider) == "expired"


async def test_refused_refresh_token_expires_the_connection(expiring_rider, athlete):
    athlete.revoke_tokens()

    await expiring_rider.get("/strava/activities")

    assert await get_connection_status(expiring_rider) == "expired"


async def test_wrong_client_secret_does_not_expire_the_connection(expiring_rider, providers):
    providers.strava.config = replace(providers.strava.config, client_secret="wrong")

    assert (await expiring_rider.get("/strava/activities")).status_code == 503
    assert await get_connection_status(expiring_rider) == "connected"


async def test_reconnecting_restores_an_expired_connection(connected_rider, athlete):
    athlete.revoke_tokens()
    await connected_rider.get("/strava/activities")

    await connect_strava(connected_rider)

    assert (await connected_rider.get("/strava/activities")).status_code == 200
