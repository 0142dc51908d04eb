from collections.abc import Awaitable, Callable
from typing import Any, Concatenate, ParamSpec, Protocol

from arq import ArqRedis
from redis import exceptions
from redis.asyncio import ConnectionPool
from redis.asyncio.retry import Retry
from redis.backoff import ExponentialBackoff

from roost.core.errors import ServiceUnavailableError

REDIS_TIMEOUT_SECONDS = 2
REDIS_RETRY_COUNT = 2

JobParameters = ParamSpec("JobParameters")
# The first parameter is the `AppContext`, which this layer cannot import.
Job = Callable[Concatenate[Any, JobParameters], Awaitable[None]]


class JobQueue(Protocol):
    async def enqueue_job(
        self, job: Job[JobParameters], *args: JobParameters.args, **kwargs: JobParameters.kwargs
    ) -> None:
        """Run `job(context, *args, **kwargs)` in the background, retrying while it raises.

        `job` must be idempotent and listed in `roost.worker.JOBS`. The arguments are stored in
        Redis, so pass tokens encrypted.
        """


def create_arq_client(redis_url: str) -> ArqRedis:
    """Return a client that connects on first use and reconnects after a dropped connection."""
    pool = ConnectionPool.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(ExponentialBackoff(), REDIS_RETRY_COUNT),
        retry_on_error=[exceptions.ConnectionError],
    )
    return ArqRedis(pool)


class ArqJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._redis = create_arq_client(redis_url)

    async def enqueue_job(
        self, job: Job[JobParameters], *args: JobParameters.args, **kwargs: JobParameters.kwargs
    ) -> None:
        try:
            await self._redis.enqueue_job(job.__name__, args, kwargs)
        except exceptions.RedisError as error:
            raise ServiceUnavailableError("The job queue is unreachable") from error

    async def close(self) -> None:
        await self._redis.aclose(close_connection_pool=True)
