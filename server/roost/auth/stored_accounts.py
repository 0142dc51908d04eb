"""Tells a phone at sign-in which of the accounts that it stores to erase, and which to continue.

A restored backup can give an identity another user id, so the id alone does not decide either.
"""

from collections.abc import Sequence
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.identities import Identity
from roost.auth.models import DeletedIdentity
from roost.auth.schemas import AccountOwner, StoredAccount, StoredAccountStatus
from roost.auth.user_ids import derive_user_id, is_account_deleted

MAX_MATCHED_DELETION_COUNT = 20


async def create_owner(session: AsyncSession, identity: Identity) -> AccountOwner:
    # The same clock as `DeletedIdentity.deleted_at`, with which it is compared.
    verified_at = (await session.execute(select(func.clock_timestamp()))).scalar_one()
    return AccountOwner(identity_digest=identity.sha256_digest.hex(), verified_at=verified_at)


def _is_owned_by(account: StoredAccount, identity: Identity, secret: SecretStr) -> bool:
    if account.owner is not None:
        return account.owner.identity_digest == identity.sha256_digest.hex()
    return any(
        account.user_id == derive_user_id(secret, identity, deletion_count)
        for deletion_count in range(MAX_MATCHED_DELETION_COUNT + 1)
    )


async def _get_status(
    session: AsyncSession, account: StoredAccount, identity: Identity, secret: SecretStr
) -> StoredAccountStatus:
    if await is_account_deleted(session, account.user_id):
        return "deleted"
    if not _is_owned_by(account, identity, secret):
        return "unrelated"
    deletion = await session.get(DeletedIdentity, identity.sha256_digest)
    if deletion is None:
        return "owned"
    if account.owner is None:
        # It may predate the deletion, and erasing needs evidence too.
        return "unrelated"
    return "deleted" if account.owner.verified_at < deletion.deleted_at else "owned"


async def get_statuses(
    session: AsyncSession, accounts: Sequence[StoredAccount], identity: Identity, secret: SecretStr
) -> dict[UUID, StoredAccountStatus]:
    return {
        account.user_id: await _get_status(session, account, identity, secret)
        for account in accounts
    }
