import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.errors import AccountDeletedError
from roost.auth.models import User


@dataclass(frozen=True)
class Identity:
    """A rider's Apple or Google identity, which outlives each account that it signs in to."""

    provider: str
    subject: str

    def __str__(self) -> str:
        return f"{self.provider}:{self.subject}"

    @property
    def sha256_digest(self) -> bytes:
        """Unkeyed, so that it survives a new SESSION_SECRET."""
        return hashlib.sha256(f"roost-identity:{self}".encode()).digest()


async def get_identity(session: AsyncSession, user_id: UUID) -> Identity:
    statement = select(User.provider, User.subject).where(User.id == user_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise AccountDeletedError(f"User {user_id} was deleted during the request")
    return Identity(row.provider, row.subject)


async def lock_identity(session: AsyncSession, identity: Identity) -> None:
    """Serialize the sign-ins and deletions of `identity` until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(identity)))))
