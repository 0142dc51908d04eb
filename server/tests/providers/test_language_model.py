"""The real client, configured through settings, against a fake HTTP server on loopback."""

import asyncio

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer as LoopbackServer
from pydantic import ValidationError

from dev.settings import DevSettings
from tests.support.http import get_error
from tests.support.language_model import create_meal_json, post_plan
from tests.support.photos import create_photo
from tests.support.processes import wait_until


def create_completion(content=None, *, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }


class FakeModelServer:
    """Answers `immediate_response_count` requests, and holds the others until `release` is set."""

    def __init__(self):
        self.status = 200
        self.response_body = create_completion(create_meal_json())
        self.immediate_response_count = 2
        self.release = asyncio.Event()
        self.request_bodies = []
        self.authorization = None
        application = web.Application()
        application.router.add_post("/v1/chat/completions", self._handle_request)
        self.http_server = LoopbackServer(application)

    async def _handle_request(self, request):
        self.authorization = request.headers.get("Authorization")
        self.request_bodies.append(await request.json())
        if len(self.request_bodies) > self.immediate_response_count:
            await self.release.wait()
        return web.json_response(self.response_body, status=self.status)


@pytest.fixture
async def model_server():
    server = FakeModelServer()
    async with server.http_server:
        yield server
        server.release.set()


@pytest.fixture
def settings(settings, model_server):
    model_settings = {
        "language_model_url": str(model_server.http_server.make_url("/v1")),
        "language_model_name": "test-model",
        "language_model_api_key": "test-key",
    }
    return DevSettings(_env_file=None, **settings.model_dump() | model_settings)


async def post_description(rider):
    return await rider.post("/ai/meal", data={"text": "rice"})


async def test_completion_content_becomes_the_result(consenting_rider):
    assert (await post_description(consenting_rider)).json()["items"][0]["kcal"] == 260


async def test_request_carries_the_configured_key_and_model(consenting_rider, model_server):
    await post_description(consenting_rider)

    assert model_server.authorization == "Bearer test-key"
    assert model_server.request_bodies[0]["model"] == "test-model"


@pytest.mark.parametrize("send_request", [post_description, post_plan])
async def test_output_schema_satisfies_strict_mode(consenting_rider, model_server, send_request):
    await send_request(consenting_rider)

    json_schema = model_server.request_bodies[0]["response_format"]["json_schema"]
    assert json_schema["strict"] is True
    for schema in (json_schema["schema"], *json_schema["schema"]["$defs"].values()):
        assert schema["additionalProperties"] is False
        assert schema["required"] == list(schema["properties"])


async def test_photo_is_sent_as_a_data_url(consenting_rider, model_server):
    await consenting_rider.post("/ai/meal", files={"photo": create_photo()})

    image_part = model_server.request_bodies[0]["messages"][1]["content"][1]
    assert image_part["image_url"]["url"].startswith("data:image/jpeg;base64,/9j/")


@pytest.mark.parametrize(
    "completion",
    [create_completion(refusal="I can't help."), create_completion(finish_reason="content_filter")],
)
async def test_refusal_fails_without_a_retry(consenting_rider, model_server, completion):
    model_server.response_body = completion

    response = await post_plan(consenting_rider)

    assert (response.json()["code"], len(model_server.request_bodies)) == ("model_refused", 1)


async def test_truncated_output_counts_as_invalid(consenting_rider, model_server):
    model_server.response_body = create_completion(create_meal_json(), finish_reason="length")

    response = await post_description(consenting_rider)

    assert (response.json()["code"], len(model_server.request_bodies)) == (
        "model_output_invalid",
        2,
    )


@pytest.mark.parametrize("status", [200, 401, 429, 500])
async def test_vendor_error_is_not_forwarded(consenting_rider, model_server, status):
    model_server.status = status
    model_server.response_body = {"error": {"message": "Incorrect API key: test-key"}}

    response = await post_plan(consenting_rider)

    assert get_error(response) == (503, "model_unavailable")
    assert "test-key" not in response.text


async def test_stopped_server_is_unavailable(consenting_rider, model_server):
    await model_server.http_server.close()

    assert (await post_plan(consenting_rider)).json()["code"] == "model_unavailable"


@pytest.mark.parametrize("invalid_response_count", [0, 1])
async def test_deadline_ends_either_attempt(
    consenting_rider, model_server, settings, invalid_response_count
):
    settings.language_model_timeout_seconds = 0.2
    model_server.response_body = create_completion("{")
    model_server.immediate_response_count = invalid_response_count

    response = await post_plan(consenting_rider)

    assert get_error(response) == (504, "model_timeout")


@pytest.mark.parametrize("send_request", [post_description, post_plan])
async def test_fifty_calls_wait_together_without_a_database_connection(
    consenting_rider, model_server, database, send_request
):
    model_server.immediate_response_count = 0
    pending_responses = asyncio.gather(*(send_request(consenting_rider) for _ in range(50)))

    await wait_until(lambda: len(model_server.request_bodies) == 50)
    connection_count = database.engine.pool.checkedout()
    model_server.release.set()

    assert {response.status_code for response in await pending_responses} == {200}
    assert connection_count == 0


def test_url_without_a_model_name_is_an_invalid_setting():
    with pytest.raises(ValidationError, match="must be set together"):
        DevSettings(_env_file=None, language_model_url="https://models.example.com/v1")
