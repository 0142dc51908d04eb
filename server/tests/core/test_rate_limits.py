import pytest

from tests.support.http import get_error


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sign_in_rate_limit": "2/hour", "user_rate_limit": "2/hour"})


async def test_failed_sign_ins_count_towards_the_rate_limit(client):
    body = {"provider": "google", "identityToken": "invalid"}

    statuses = [(await client.post("/auth/session", json=body)).status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


async def test_rate_limited_response_says_when_to_retry(rider):
    *_, response = [await rider.get("/entitlement") for _ in range(3)]

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["details"] == {"retryAfterSeconds": int(response.headers["Retry-After"])}


async def test_one_riders_requests_do_not_limit_another(rider, create_rider):
    for _ in range(3):
        await rider.get("/entitlement")

    other_rider = await create_rider()

    assert (await other_rider.get("/entitlement")).status_code == 200
