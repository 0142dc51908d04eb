import hashlib
import hmac
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.identities import Identity
from roost.auth.models import DeletedAccount


def hash_user_id(user_id: UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()


async def is_account_deleted(session: AsyncSession, user_id: UUID) -> bool:
    return await session.get(DeletedAccount, hash_user_id(user_id)) is not None


def derive_user_id(secret: SecretStr, identity: Identity, deletion_count: int) -> UUID:
    """Return the id of the account that `identity` opens after `deletion_count` deletions.

    Because the id is derived, a rider who is missing from a restored backup gets the same one.
    """
    message = f"user-id:{deletion_count}:{identity}".encode()
    hmac_digest = hmac.digest(secret.get_secret_value().encode(), message, "sha256")
    return UUID(bytes=hmac_digest[:16], version=4)


async def allocate_user_id(session: AsyncSession, secret: SecretStr, identity: Identity) -> UUID:
    """Return the id for a new account of `identity`, skipping those of its deleted accounts."""
    deletion_count = 0
    while await is_account_deleted(session, derive_user_id(secret, identity, deletion_count)):
        deletion_count += 1
    return derive_user_id(secret, identity, deletion_count)
