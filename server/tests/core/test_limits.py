import pytest

from tests.support.http import get_error

MEBIBYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sign_in_rate_limit": "2/hour", "user_rate_limit": "2/hour"})


class EndlessBody:
    def __init__(self):
        self.sent_mebibytes = 0

    async def __aiter__(self):
        while True:
            self.sent_mebibytes += 1
            yield b" " * MEBIBYTE


async def test_body_at_the_limit_is_accepted(rider):
    content = b'{"cursor":0}'.ljust(2 * MEBIBYTE)

    assert (await rider.post("/sync", content=content, headers=JSON_HEADERS)).status_code == 200


async def test_oversized_content_length_is_refused_before_the_body_is_read(rider):
    body = EndlessBody()
    headers = JSON_HEADERS | {"Content-Length": str(2 * MEBIBYTE + 1)}

    response = await rider.post("/sync", content=body, headers=headers)

    assert get_error(response) == (413, "payload_too_large")
    assert body.sent_mebibytes == 0


async def test_chunked_body_is_refused_once_it_exceeds_the_limit(rider):
    body = EndlessBody()

    response = await rider.post("/sync", content=body, headers=JSON_HEADERS)

    assert (response.status_code, body.sent_mebibytes) == (413, 3)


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
