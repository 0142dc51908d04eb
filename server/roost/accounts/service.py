from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roost.accounts.jobs import revoke_apple_token
from roost.auth.models import DeletedAccount, User
from roost.auth.user_ids import hash_user_id
from roost.context import AppContext


async def delete_account(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    # The lock blocks new rows that reference the user, so the hooks see all of them.
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    for hook in context.account_deletion_hooks:
        await hook(context, session, user_id)
    await session.delete(user)
    session.add(DeletedAccount(user_id_digest=hash_user_id(user_id)))
    await session.flush()
    # Enqueued before the commit: if the queue is unreachable, the only copy of the token survives.
    if encrypted_token := user.encrypted_apple_refresh_token:
        await context.providers.job_queue.enqueue(revoke_apple_token, encrypted_token)
