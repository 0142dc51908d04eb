from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roost.accounts.jobs import revoke_apple_token
from roost.auth.models import DeletedAccount, User
from roost.auth.user_ids import hash_user_id
from roost.context import AppContext
from roost.groups.service import leave_all_groups, lock_user_groups
from roost.strava.service import revoke_strava_access


async def delete_account(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    # Group operations lock a group before its members' user rows. The reverse order deadlocks.
    await lock_user_groups(session, user_id)
    # This lock blocks new rows that reference the user, so the steps below see all of them.
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    await leave_all_groups(context, session, user_id)
    await revoke_strava_access(context, session, user_id)
    await session.delete(user)
    session.add(DeletedAccount(user_id_digest=hash_user_id(user_id)))
    await session.flush()
    # Enqueued before the commit: if the queue is unreachable, the only copy of the token survives.
    if encrypted_token := user.encrypted_apple_refresh_token:
        await context.providers.job_queue.enqueue_job(revoke_apple_token, encrypted_token)
