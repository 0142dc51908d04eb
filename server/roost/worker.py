"""Runs background jobs from Redis with arq."""

import asyncio
import logging
import signal
from collections.abc import Awaitable
from contextlib import suppress
from typing import Any

from arq import ArqRedis, Retry, Worker
from arq.cron import CronJob, cron
from arq.worker import Function, func
from redis.exceptions import RedisError

from roost.accounts.jobs import retry_overdue_revocations, revoke_apple_token
from roost.auth.jobs import prune_expired_sessions
from roost.context import AppContext
from roost.core.logging import current_request_id
from roost.core.metrics import JOB_ATTEMPTS
from roost.core.redis_pool import SOCKET_TIMEOUT_SECONDS, create_connection_pool
from roost.groups.invitations import send_invitation
from roost.groups.jobs import prune_expired_notices
from roost.providers.job_queue import WORKER_HEARTBEAT_KEY, Job
from roost.strava.jobs import (
    confirm_activity_deletion,
    confirm_deauthorization,
    revoke_strava_token,
)
from roost.sync.jobs import prune_processed_mutations

logger = logging.getLogger(__name__)

JOBS: list[Job[...]] = [
    confirm_activity_deletion,
    confirm_deauthorization,
    revoke_apple_token,
    revoke_strava_token,
    send_invitation,
]
# Each runs when a worker starts and then hourly, in one worker. A failed run is not retried.
PERIODIC_JOBS: list[Job[[]]] = [
    prune_processed_mutations,
    prune_expired_sessions,
    prune_expired_notices,
    retry_overdue_revocations,
]

# With delays that double from 1 second to 1 hour, the attempts span about 18 hours.
MAX_ATTEMPT_COUNT = 30
MAX_RETRY_DELAY_SECONDS = 3600
RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 15


def get_retry_delay_seconds(attempt_number: int) -> float:
    return min(2.0 ** (attempt_number - 1), MAX_RETRY_DELAY_SECONDS)


async def _run_attempt(arq_context: dict[str, Any], name: str, attempt: Awaitable[None]) -> bool:
    """Await `attempt`, record its result and return whether it succeeded."""
    current_request_id.set(arq_context["job_id"])
    try:
        await attempt
    except Exception:
        fields = {"job": name, "attempt": arq_context["job_try"]}
        logger.exception("Attempt %(attempt)d of job %(job)s failed", fields)
        JOB_ATTEMPTS.labels(name, "failed").inc()
        return False
    JOB_ATTEMPTS.labels(name, "ok").inc()
    return True


def _create_arq_function(context: AppContext, job: Job[...]) -> Function:
    async def run_job(
        arq_context: dict[str, Any], args: tuple[object, ...], kwargs: dict[str, object]
    ) -> None:
        if not await _run_attempt(arq_context, job.__name__, job(context, *args, **kwargs)):
            raise Retry(defer=get_retry_delay_seconds(arq_context["job_try"]))

    return func(run_job, name=job.__name__)  # type: ignore[arg-type]


def _create_cron_job(context: AppContext, job: Job[[]]) -> CronJob:
    async def run_job(arq_context: dict[str, Any]) -> None:
        await _run_attempt(arq_context, job.__name__, job(context))

    return cron(run_job, name=job.__name__, minute=0, run_at_startup=True)  # type: ignore[arg-type]


async def run_worker(context: AppContext, redis_url: str) -> None:
    """Process jobs until cancelled. arq stops at a Redis error, so this starts it again."""
    redis = ArqRedis(create_connection_pool(redis_url, SOCKET_TIMEOUT_SECONDS))
    try:
        while True:
            worker = Worker(
                [_create_arq_function(context, job) for job in JOBS],
                cron_jobs=[_create_cron_job(context, job) for job in PERIODIC_JOBS],
                redis_pool=redis,
                max_tries=MAX_ATTEMPT_COUNT,
                keep_result=0,
                health_check_key=WORKER_HEARTBEAT_KEY,
                health_check_interval=HEARTBEAT_INTERVAL_SECONDS,
                handle_signals=False,
            )
            try:
                await worker.async_run()
            except RedisError:
                logger.exception("Redis is unreachable; restarting the worker")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
    finally:
        await redis.aclose(close_connection_pool=True)


def run_worker_process(context: AppContext, redis_url: str) -> None:
    """Process jobs until SIGINT or SIGTERM, then close `context`."""

    async def process_jobs() -> None:
        try:
            await run_worker(context, redis_url)
        finally:
            await context.close()

    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        asyncio.run(process_jobs())
