import pytest

from tests.support.strava import ATHLETE_ID, connect_strava


@pytest.fixture
def athlete(fake_strava):
    return fake_strava.athletes[ATHLETE_ID]


@pytest.fixture
async def connected_rider(entitled_rider):
    (await connect_strava(entitled_rider)).raise_for_status()
    return entitled_rider
