import logging
from datetime import timedelta

from sqlalchemy import func, select

from roost.context import AppContext
from roost.revocations.models import PendingRevocation
from roost.revocations.service import complete_revocation
from roost.strava.jobs import revoke_strava_token

logger = logging.getLogger(__name__)

OVERDUE_REVOCATION_AGE = timedelta(minutes=10)


async def revoke_apple_token(context: AppContext, encrypted_refresh_token: str) -> None:
    refresh_token = context.token_cipher.decrypt_token(encrypted_refresh_token)
    await context.providers.apple_identity.revoke_token(refresh_token)
    await complete_revocation(context.database, encrypted_refresh_token)


async def _revoke_token(context: AppContext, revocation: PendingRevocation) -> None:
    athlete_id, grant_id = revocation.strava_athlete_id, revocation.strava_grant_id
    if athlete_id is None or grant_id is None:
        await revoke_apple_token(context, revocation.encrypted_refresh_token)
    else:
        await revoke_strava_token(context, revocation.encrypted_refresh_token, athlete_id, grant_id)


async def retry_overdue_revocations(context: AppContext) -> None:
    is_overdue = PendingRevocation.created_at < func.now() - OVERDUE_REVOCATION_AGE
    # In random order, so that tokens that always time out cannot starve the others.
    statement = select(PendingRevocation).where(is_overdue).order_by(func.random())
    async with context.database.open_session() as session:
        revocations = await session.scalars(statement)
    for revocation in revocations:
        try:
            await _revoke_token(context, revocation)
        except Exception:
            logger.exception("A token revocation has been pending since %s", revocation.created_at)
