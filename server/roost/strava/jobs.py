"""Webhook events are unsigned, so each is confirmed with Strava before anything is removed."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, exists, select

from roost.context import AppContext
from roost.providers.strava.errors import StravaExpiredError
from roost.revocations.service import complete_revocation
from roost.strava.errors import StravaNotConnectedError
from roost.strava.imported_records import list_imported_records, remove_imported_values
from roost.strava.models import StravaConnection
from roost.strava.tokens import get_client, use_access_token
from roost.sync.account_state import lock_account_state


async def revoke_strava_token(
    context: AppContext, encrypted_refresh_token: str, athlete_id: int, grant_id: UUID
) -> None:
    # Revocation ends all of the athlete's tokens, including those of a later authorization.
    later_grant = exists().where(
        StravaConnection.athlete_id == athlete_id,
        StravaConnection.grant_id != grant_id,
        ~StravaConnection.is_expired,
    )
    async with context.database.open_session() as session:
        has_later_grant = await session.scalar(select(later_grant))
    if not has_later_grant:
        refresh_token = context.token_cipher.decrypt_token(encrypted_refresh_token)
        await get_client(context).revoke_token(refresh_token)
    await complete_revocation(context.database, encrypted_refresh_token)


async def _limit_confirmations(context: AppContext, user_id: UUID) -> None:
    """Defer the job above the limit, so that one athlete cannot exhaust Strava's quota."""
    limit = context.settings.strava_rate_limit
    await context.rate_limiter.enforce_limit(limit, scope="strava_event", key=user_id)


async def confirm_deauthorization(context: AppContext, user_id: UUID) -> None:
    try:
        async with use_access_token(context, user_id) as access_token:
            await _limit_confirmations(context, user_id)
            await get_client(context).get_athlete(access_token)
    except StravaNotConnectedError:
        return
    except StravaExpiredError:
        async with context.database.open_session() as session:
            # Locks the user before the connection, in the same order as account deletion.
            await lock_account_state(await session.connection(), user_id)
            is_deleted = await session.scalar(
                delete(StravaConnection)
                .where(StravaConnection.user_id == user_id, StravaConnection.is_expired)
                .returning(StravaConnection.is_expired)
            )
            if is_deleted:
                await remove_imported_values(session, user_id)


async def confirm_activity_deletion(context: AppContext, user_id: UUID, activity_id: int) -> None:
    async with context.database.open_session() as session:
        if not await list_imported_records(session, user_id, activity_id):
            return
    with suppress(StravaNotConnectedError, StravaExpiredError):
        async with use_access_token(context, user_id) as access_token:
            await _limit_confirmations(context, user_id)
            activity = await get_client(context).find_activity(access_token, activity_id)
        if activity is None:
            async with context.database.open_session() as session:
                await remove_imported_values(session, user_id, activity_id)
