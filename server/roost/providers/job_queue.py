from collections.abc import Awaitable, Callable
from typing import Any, Concatenate, NamedTuple, ParamSpec, Protocol
from uuid import uuid4

from arq import ArqRedis
from redis.exceptions import RedisError

from roost.core.errors import ServiceUnavailableError
from roost.core.logging import current_request_id
from roost.core.redis_pool import RedisPool

# Each worker renews this key, which expires when none is running.
WORKER_HEARTBEAT_KEY = "roost:worker-heartbeat"

JobParameters = ParamSpec("JobParameters")
# The first parameter is the `AppContext`, which this layer cannot import.
Job = Callable[Concatenate[Any, JobParameters], Awaitable[None]]


class QueueHealth(NamedTuple):
    is_redis_up: bool
    is_worker_up: bool


class JobQueue(Protocol):
    async def enqueue_job(
        self, job: Job[JobParameters], *args: JobParameters.args, **kwargs: JobParameters.kwargs
    ) -> None:
        """Run `job(context, *args, **kwargs)` in the background, retrying while it raises.

        `job` must be idempotent and listed in `roost.worker.JOBS`. The arguments are stored in
        Redis, so pass tokens encrypted.
        """

    async def check_health(self) -> QueueHealth: ...


class ArqJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._redis_pool = RedisPool(redis_url)
        self._redis = ArqRedis(self._redis_pool.connections)

    async def enqueue_job(
        self, job: Job[JobParameters], *args: JobParameters.args, **kwargs: JobParameters.kwargs
    ) -> None:
        # The worker logs this id, so a search for the request's id also finds its jobs.
        job_id = f"{current_request_id.get()}:{uuid4().hex}"
        try:
            async with self._redis_pool.enforce_timeout():
                await self._redis.enqueue_job(job.__name__, args, kwargs, _job_id=job_id)
        except RedisError as error:
            raise ServiceUnavailableError(f"Redis failed to enqueue job {job.__name__}") from error

    async def check_health(self) -> QueueHealth:
        try:
            async with self._redis_pool.enforce_timeout():
                has_heartbeat = bool(await self._redis.exists(WORKER_HEARTBEAT_KEY))
        except RedisError:
            return QueueHealth(is_redis_up=False, is_worker_up=False)
        return QueueHealth(is_redis_up=True, is_worker_up=has_heartbeat)

    async def close(self) -> None:
        await self._redis.aclose(close_connection_pool=True)
