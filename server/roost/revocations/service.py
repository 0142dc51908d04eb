from sqlalchemy import delete

from roost.core.database import Database
from roost.revocations.models import PendingRevocation


async def complete_revocation(database: Database, encrypted_refresh_token: str) -> None:
    is_revoked = PendingRevocation.encrypted_refresh_token == encrypted_refresh_token
    async with database.open_session() as session:
        await session.execute(delete(PendingRevocation).where(is_revoked))
