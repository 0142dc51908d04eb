import json
import logging
from unittest.mock import AsyncMock

import httpx
import pytest
from sqlalchemy import Integer, cast, literal, select

from roost.core.logging import JsonFormatter
from roost.http.dependencies import DatabaseSession
from tests.support.http import BASE_URL
from tests.support.processes import wait_until
from tests.support.worker import start_worker


@pytest.fixture
def settings(settings, redis_server):
    return settings.model_copy(update={"redis_url": redis_server.url})


@pytest.fixture
def log_entries(caplog):
    """The server's log lines, parsed."""
    entries = []
    handler = logging.Handler()
    handler.emit = lambda record: entries.append(json.loads(JsonFormatter().format(record)))
    caplog.set_level(logging.INFO, "roost")
    logging.getLogger("roost").addHandler(handler)
    yield entries
    logging.getLogger("roost").removeHandler(handler)


async def test_each_response_has_its_own_id(client):
    responses = [await client.get(path) for path in ("/health", "/unknown", "/entitlement")]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 3


async def test_unexpected_failure_has_one_id_in_its_response_and_log_lines(app, log_entries):
    @app.get("/failure")
    async def raise_error() -> None:
        raise RuntimeError

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        request_id = (await client.get(f"{BASE_URL}/failure")).headers["X-Request-Id"]

    assert [entry["requestId"] for entry in log_entries] == [request_id, request_id]


async def test_request_is_logged_with_searchable_fields(client, log_entries):
    await client.get("/groups/1/messages")

    [entry] = log_entries
    assert (entry["route"], entry["status"]) == ("/groups/{groupId}/messages", 401)


async def test_failed_job_is_logged_with_the_id_of_its_request(
    group, context, providers, redis_server, log_entries, monkeypatch
):
    monkeypatch.setattr(providers.mailer, "send_mail", AsyncMock(side_effect=OSError))
    response = await group.owner.post(f"{group.path}/invitations", json={"email": "a@example.com"})

    async with start_worker(context, redis_server.url):
        await wait_until(lambda: any("job" in entry for entry in log_entries))

    entry = next(entry for entry in log_entries if "job" in entry)
    assert entry["requestId"].startswith(response.headers["X-Request-Id"] + ":")


async def test_logs_hold_no_token_query_string_or_database_value(app, rider, log_entries):
    @app.get("/weight")
    async def cast_weight(kg: str, session: DatabaseSession) -> None:
        await session.execute(select(cast(literal(kg), Integer)))

    await rider.get("/weight", params={"kg": "private-value"})

    logs = json.dumps(log_entries)
    assert "GET /weight 500" in logs
    assert "InvalidTextRepresentationError" in logs
    assert "private-value" not in logs
    assert rider.token not in logs
