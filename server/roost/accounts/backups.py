from sqlalchemy import delete

from roost.auth.models import AuthSession
from roost.consent.models import AiConsent
from roost.core.database import Database
from roost.sync.service import rotate_epoch


async def complete_restore(database: Database) -> str:
    """Prepare a restored backup for use, and return the new sync epoch.

    The backup holds the sign-ins and consents that were withdrawn after it, so all are removed.
    """
    async with database.open_session() as session:
        await session.execute(delete(AuthSession))
        await session.execute(delete(AiConsent))
    return await rotate_epoch(database)
