import asyncio
from contextlib import suppress

from roost.core.database import Database
from roost.core.encryption import TokenCipher
from roost.core.rate_limits import RateLimiter
from roost.core.redis_pool import RedisPool
from roost.core.scheduling import RequestScheduler
from roost.core.settings import Settings
from roost.core.sockets import Sockets
from roost.providers.container import Providers

CLOSE_TIMEOUT_SECONDS = 3


class AppContext:
    """The resources of one process, shared by routes, socket handlers and jobs."""

    def __init__(self, settings: Settings, providers: Providers) -> None:
        self.settings = settings
        self.providers = providers
        self.database = Database(settings)
        redis_pool = None if settings.redis_url is None else RedisPool(settings.redis_url)
        self.rate_limiter = RateLimiter(redis_pool)
        self.scheduler = RequestScheduler()
        self.sockets = Sockets(redis_pool)
        self.token_cipher = TokenCipher(settings.token_encryption_keys)

    async def close(self) -> None:
        # A connection that has stopped responding must not delay the exit of the process.
        with suppress(TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self.sockets.server.shutdown()
                await self.providers.exit_stack.aclose()
                await self.database.close()
