import asyncio

import pytest

from roost.http import body_limit
from tests.support.http import get_error
from tests.support.processes import wait_until

MEBIBYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class EndlessBody:
    def __init__(self):
        self.sent_mebibytes = 0

    async def __aiter__(self):
        while True:
            self.sent_mebibytes += 1
            yield b" " * MEBIBYTE


class StalledBody:
    """Counts the requests that start to read it, and never ends."""

    def __init__(self):
        self.reader_count = 0

    async def __aiter__(self):
        self.reader_count += 1
        yield b"{"
        await asyncio.Event().wait()


@pytest.fixture
async def start_stalled_uploads(rider):
    tasks = []

    async def start_stalled_uploads(upload_count):
        body = StalledBody()
        for _ in range(upload_count):
            tasks.append(asyncio.create_task(rider.post("/sync", content=body)))
        await wait_until(lambda: body.reader_count)
        return body

    yield start_stalled_uploads
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


@pytest.mark.parametrize("authorization", ["", "Bearer invalid"])
@pytest.mark.parametrize(("path", "headers"), [("/sync", JSON_HEADERS), ("/ai/meal", FORM_HEADERS)])
async def test_uploads_without_a_token_are_refused_unread(client, path, headers, authorization):
    body = StalledBody()
    client.headers["Authorization"] = authorization

    uploads = [client.post(path, content=body, headers=headers) for _ in range(200)]
    responses = await asyncio.gather(*uploads)

    assert set(map(get_error, responses)) == {(401, "unauthorized")}
    assert body.reader_count == 0


async def test_public_route_refuses_a_body_over_16_kibibytes_unread(client):
    body = StalledBody()
    headers = JSON_HEADERS | {"Content-Length": "16385"}

    response = await client.post("/auth/session", content=body, headers=headers)

    assert (response.status_code, body.reader_count) == (413, 0)


async def test_stalled_upload_times_out(rider, monkeypatch):
    monkeypatch.setattr(body_limit, "CHUNK_TIMEOUT_SECONDS", 0.05)

    response = await rider.post("/sync", content=StalledBody())

    assert get_error(response) == (408, "request_timeout")


async def test_stalled_upload_does_not_block_its_account(rider, start_stalled_uploads):
    await start_stalled_uploads(1)

    response = await asyncio.wait_for(rider.get("/entitlement"), timeout=10)

    assert response.status_code == 200


async def test_server_reads_eight_bodies_of_a_phone_at_once(start_stalled_uploads):
    body = await start_stalled_uploads(200)

    assert body.reader_count == 8


async def test_phone_with_200_pending_requests_is_rate_limited(rider, start_stalled_uploads):
    await start_stalled_uploads(200)

    assert get_error(await rider.get("/entitlement")) == (429, "rate_limited")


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
