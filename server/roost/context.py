from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roost.core.database import Database
from roost.core.encryption import TokenCipher
from roost.core.rate_limits import RateLimiter
from roost.core.settings import Settings
from roost.core.sockets import Sockets
from roost.providers.container import Providers

# Called with the user id inside the deleting transaction, while the user's rows still exist.
# An exception cancels the deletion. Use `run_after_commit` for notifications.
AccountDeletionHook = Callable[["AppContext", AsyncSession, UUID], Awaitable[None]]
# Called with the id of the auth session, after its revocation has committed.
SignOutHook = Callable[["AppContext", UUID], Awaitable[None]]


class AppContext:
    """The resources of one process, shared by routes, socket handlers and jobs."""

    def __init__(self, settings: Settings, providers: Providers) -> None:
        self.settings = settings
        self.providers = providers
        self.database = Database(settings)
        self.rate_limiter = RateLimiter(settings.redis_url)
        self.sockets = Sockets(settings.redis_url)
        self.token_cipher = TokenCipher(settings.token_encryption_keys)
        self.account_deletion_hooks: list[AccountDeletionHook] = []
        self.sign_out_hooks: list[SignOutHook] = []

    async def close(self) -> None:
        await self.sockets.server.shutdown()
        await self.providers.exit_stack.aclose()
        await self.database.close()
