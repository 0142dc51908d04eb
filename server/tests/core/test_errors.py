import logging
from uuid import uuid4

import httpx
import pytest
from pydantic import ValidationError
from sqlalchemy import Integer, cast, literal, select

from roost.auth.models import User
from roost.core.logging import JsonFormatter
from roost.core.schemas import Schema
from roost.http.dependencies import DatabaseSession
from tests.support.http import BASE_URL, get_error


class Sample(Schema):
    text: str = ""
    texts: list[str] = []  # noqa: RUF012
    number: float = 0


def format_logs(caplog):
    records = [record for record in caplog.records if record.name.startswith("roost")]
    return "\n".join(JsonFormatter().format(record) for record in records)


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "a\0"},
        {"text": "\ud83d"},
        {"texts": ["a\0"]},
        {"number": float("nan")},
        {"number": float("inf")},
    ],
)
def test_schema_rejects_an_unstorable_value(fields):
    with pytest.raises(ValidationError):
        Sample(**fields)


async def test_unknown_route_uses_the_error_format(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_the_field(rider):
    response = await rider.post("/sync", json={"cursor": -1})

    message = "Input should be greater than or equal to 0"
    assert response.json() == {
        "code": "validation_failed",
        "message": f"cursor: {message}",
        "details": {"fields": [{"field": "cursor", "message": message}]},
    }


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b'{"cursor":' + b"9" * 5000 + b"}"],
    ids=["truncated", "binary", "deeply nested", "huge integer"],
)
async def test_unparsable_body_is_a_validation_error(rider, content):
    headers = {"Content-Type": "application/json"}

    response = await rider.post("/sync", content=content, headers=headers)

    assert get_error(response) == (422, "validation_failed")


async def test_unexpected_exception_reveals_no_detail(app):
    @app.get("/failure")
    async def raise_error() -> None:
        raise RuntimeError("private detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get(f"{BASE_URL}/failure")

    assert response.json() == {
        "code": "internal_error",
        "message": "The server failed to handle the request",
    }


async def test_failed_commit_is_not_reported_as_success(app, client):
    @app.post("/duplicate-users")
    async def add_duplicate_users(session: DatabaseSession) -> None:
        session.add_all(User(id=uuid4(), provider="apple", subject="same") for _ in range(2))

    assert (await client.post("/duplicate-users")).status_code == 500


async def test_logs_hold_no_token_query_string_or_database_value(app, rider, caplog):
    @app.get("/weight")
    async def cast_weight(kg: str, session: DatabaseSession) -> None:
        await session.execute(select(cast(literal(kg), Integer)))

    caplog.set_level(logging.INFO)

    await rider.get("/weight", params={"kg": "private-value"})

    logs = format_logs(caplog)
    assert "GET /weight 500" in logs
    assert "InvalidTextRepresentationError" in logs
    assert "private-value" not in logs
    assert rider.token not in logs
