from datetime import UTC, datetime, timedelta

import pytest
from dotenv import set_key


@pytest.fixture
def strava_client(providers):
    return providers.strava or pytest.skip("STRAVA_CLIENT_ID is not set")


@pytest.fixture
async def refreshed_tokens(strava_client, settings, env_file):
    token = settings.test_strava_refresh_token or pytest.fail(
        "TEST_STRAVA_REFRESH_TOKEN is not set"
    )
    tokens = await strava_client.refresh_tokens(token.get_secret_value())
    # A refresh can invalidate the previous token, so the next run needs this one.
    set_key(env_file, "TEST_STRAVA_REFRESH_TOKEN", tokens.refresh_token)
    return tokens


def test_refreshed_access_token_outlasts_an_import(refreshed_tokens):
    assert refreshed_tokens.expires_at > datetime.now(UTC) + timedelta(minutes=10)


async def test_refreshed_access_token_lists_recent_activities(strava_client, refreshed_tokens):
    after = datetime.now(UTC) - timedelta(days=90)

    activities = await strava_client.list_activities(refreshed_tokens.access_token, after)

    assert activities, "The athlete needs an activity in the last 90 days"
    assert min(activity.start_date for activity in activities) >= after
