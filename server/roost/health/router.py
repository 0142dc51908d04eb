from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from roost.core.schemas import Schema
from roost.http.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    """Return 200 if this process reaches PostgreSQL, and 503 otherwise."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
