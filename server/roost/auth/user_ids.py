import hashlib
import hmac
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.models import DeletedAccount


def hash_user_id(user_id: UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()


async def derive_user_id(
    session: AsyncSession, secret: SecretStr, provider: str, subject: str
) -> UUID:
    """Return the id for a new account of this identity, skipping those of its deleted accounts.

    A phone stores records under the user id. Because the id is derived, a rider who is missing from
    a restored backup gets the same one again, and their phone uploads their records.
    """
    identity = f"{provider}:{subject}"
    # Serializes concurrent first sign-ins, which would insert the same primary key.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity))))
    generation = 0
    while True:
        message = f"user-id:{generation}:{identity}".encode()
        digest = hmac.digest(secret.get_secret_value().encode(), message, "sha256")
        user_id = UUID(bytes=digest[:16], version=4)
        if await session.get(DeletedAccount, hash_user_id(user_id)) is None:
            return user_id
        generation += 1
