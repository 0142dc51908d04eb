from typing import Literal

from fastapi import APIRouter

from roost.core.schemas import Schema
from roost.health.service import require_writable_database
from roost.http.dependencies import Context

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]
    is_redis_up: bool
    is_worker_up: bool


@router.get("/health")
async def check_health(context: Context) -> HealthResponse:
    """Return 200 if this process can write to PostgreSQL, which is all that sync needs, or 503."""
    await require_writable_database(context.database)
    queue_health = await context.providers.job_queue.check_health()
    return HealthResponse(status="ok", **queue_health._asdict())
