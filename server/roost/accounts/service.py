from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from roost.accounts.jobs import revoke_apple_token
from roost.auth.identities import get_identity, lock_identity
from roost.auth.models import DeletedAccount, DeletedIdentity, User
from roost.auth.user_ids import hash_user_id
from roost.context import AppContext
from roost.core.database import run_after_commit
from roost.entitlements.service import get_entitlement
from roost.groups.service import leave_all_groups, lock_user_groups
from roost.revocations.models import PendingRevocation
from roost.strava.service import revoke_strava_access


async def delete_account(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    identity = await get_identity(session, user_id)
    await lock_identity(session, identity)
    # Group operations lock a group before its members' user rows. The reverse order deadlocks.
    await lock_user_groups(session, user_id)
    # This lock blocks new rows that reference the user, so the steps below see all of them.
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    await leave_all_groups(context, session, user_id)
    await revoke_strava_access(context, session, user_id)
    entitlement = await get_entitlement(session, user_id)
    await session.delete(user)
    session.add(DeletedAccount(user_id_digest=hash_user_id(user_id)))
    await session.merge(
        DeletedIdentity(
            identity_digest=identity.sha256_digest,
            deleted_at=func.clock_timestamp(),
            has_used_trial=not entitlement.is_trial_available,
        )
    )
    if encrypted_token := user.encrypted_apple_refresh_token:
        session.add(PendingRevocation(encrypted_refresh_token=encrypted_token))
        enqueue_job = context.providers.job_queue.enqueue_job
        run_after_commit(session, lambda: enqueue_job(revoke_apple_token, encrypted_token))
