import asyncio
import logging
from collections.abc import Awaitable, Callable

from roost.context import AppContext
from roost.providers.job_queue import Job, JobParameters, QueueHealth
from roost.worker import JOBS, MAX_ATTEMPT_COUNT

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 0.02


class FakeJobQueue:
    """Runs jobs as tasks of this process, with the worker's attempt count and a short delay."""

    def __init__(self) -> None:
        self.context: AppContext | None = None
        self._tasks: set[asyncio.Task[None]] = set()

    async def enqueue_job(
        self, job: Job[JobParameters], *args: JobParameters.args, **kwargs: JobParameters.kwargs
    ) -> None:
        if job not in JOBS:
            raise LookupError(f"Job {job.__name__} is not listed in roost.worker.JOBS")
        task = asyncio.create_task(_run_with_retries(lambda: job(self.context, *args, **kwargs)))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def check_health(self) -> QueueHealth:
        return QueueHealth(is_redis_up=False, is_worker_up=True)

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)


async def _run_with_retries(run_job: Callable[[], Awaitable[None]]) -> None:
    for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
        try:
            await run_job()
            return
        except Exception:
            logger.exception("Attempt %d of a job failed", attempt_number)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
