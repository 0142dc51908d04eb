import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roost.context import AppContext
from roost.core.database import run_after_commit
from roost.core.errors import ForbiddenError
from roost.revocations.models import PendingRevocation
from roost.strava.imported_records import remove_imported_values
from roost.strava.jobs import (
    confirm_activity_deletion,
    confirm_deauthorization,
    revoke_strava_token,
)
from roost.strava.models import StravaConnection
from roost.strava.schemas import StravaConnectionResponse, StravaEvent


async def get_connection(context: AppContext, user_id: UUID) -> StravaConnectionResponse:
    is_available = context.providers.strava is not None
    async with context.database.open_session() as session:
        connection = await session.get(StravaConnection, user_id)
    if connection is None:
        return StravaConnectionResponse(status="off", is_available=is_available)
    return StravaConnectionResponse(
        status="expired" if connection.is_expired else "connected",
        is_available=is_available,
        has_private_access=connection.has_private_access,
        last_sync_at=connection.last_sync_at,
    )


async def revoke_strava_access(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    """Delete the connection, and revoke its token in the background after the commit."""
    connection = await session.get(StravaConnection, user_id, with_for_update=True)
    if connection is None:
        return
    await session.delete(connection)
    token = connection.encrypted_refresh_token
    athlete_id, grant_id = connection.athlete_id, connection.grant_id
    session.add(
        PendingRevocation(
            encrypted_refresh_token=token, strava_athlete_id=athlete_id, strava_grant_id=grant_id
        )
    )
    await session.flush()
    enqueue_job = context.providers.job_queue.enqueue_job
    run_after_commit(session, lambda: enqueue_job(revoke_strava_token, token, athlete_id, grant_id))


async def disconnect_strava(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    await remove_imported_values(session, user_id)
    await revoke_strava_access(context, session, user_id)


def check_verify_token(context: AppContext, verify_token: str) -> None:
    client = context.providers.strava
    if client is None or not secrets.compare_digest(
        verify_token.encode(), client.config.webhook_verify_token.encode()
    ):
        raise ForbiddenError("verifyToken does not match STRAVA_WEBHOOK_VERIFY_TOKEN")


async def enqueue_event(context: AppContext, event: StravaEvent) -> None:
    # Strava documents the string "false".
    is_deauthorization = event.updates.get("authorized") in ("false", False)
    is_deletion = (event.object_type, event.aspect_type) == ("activity", "delete")
    if not (is_deauthorization or is_deletion):
        return
    async with context.database.open_session() as session:
        user_ids = await session.scalars(
            select(StravaConnection.user_id).where(StravaConnection.athlete_id == event.owner_id)
        )
    job_queue = context.providers.job_queue
    for user_id in user_ids:
        if is_deauthorization:
            await job_queue.enqueue_job(confirm_deauthorization, user_id)
        else:
            await job_queue.enqueue_job(confirm_activity_deletion, user_id, event.object_id)
