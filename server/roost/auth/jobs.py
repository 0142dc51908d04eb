from sqlalchemy import func

from roost.auth.models import AuthSession
from roost.auth.tokens import TOKEN_LIFETIME
from roost.context import AppContext
from roost.core.pruning import delete_in_batches


async def prune_expired_sessions(context: AppContext) -> None:
    is_expired = AuthSession.renewed_at < func.now() - TOKEN_LIFETIME
    await delete_in_batches(context.database, AuthSession, is_expired)
