from uuid import uuid4

import httpx
import pytest

from roost.auth.models import User
from roost.http.dependencies import DatabaseSession
from tests.support.http import BASE_URL, get_error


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
