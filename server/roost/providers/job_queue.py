from collections.abc import Awaitable, Callable
from typing import Any, Concatenate, ParamSpec, Protocol

from arq import ArqRedis
from redis.exceptions import RedisError

from roost.core.errors import ServiceUnavailableError
from roost.core.redis_pool import RedisPool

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


class ArqJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._redis_pool = RedisPool(redis_url)
        self._redis = ArqRedis(self._redis_pool.connections)

    async def enqueue_job(
        self, job: Job[JobParameters], *args: JobParameters.args, **kwargs: JobParameters.kwargs
    ) -> None:
        try:
            async with self._redis_pool.enforce_timeout():
                await self._redis.enqueue_job(job.__name__, args, kwargs)
        except RedisError as error:
            raise ServiceUnavailableError("The job queue is unreachable") from error

    async def close(self) -> None:
        await self._redis.aclose(close_connection_pool=True)
