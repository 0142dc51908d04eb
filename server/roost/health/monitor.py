import asyncio
import logging

from roost.context import AppContext
from roost.core.database import Database
from roost.core.database_timeouts import TERMINATE_STALLED_SESSIONS
from roost.core.metrics import DEPENDENCY_UP
from roost.health.service import require_writable_database

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 5


async def monitor_dependencies(context: AppContext) -> None:
    """Until cancelled, update DEPENDENCY_UP and release the locks of frozen processes."""
    while True:
        DEPENDENCY_UP.labels("postgresql").set(await _check_database(context.database))
        queue_health = await context.providers.job_queue.check_health()
        DEPENDENCY_UP.labels("redis").set(queue_health.is_redis_up)
        DEPENDENCY_UP.labels("worker").set(queue_health.is_worker_up)
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)


async def _check_database(database: Database) -> bool:
    try:
        await require_writable_database(database)
        await _terminate_stalled_sessions(database)
    except Exception:
        logger.exception("The periodic check of PostgreSQL failed")
        return False
    return True


async def _terminate_stalled_sessions(database: Database) -> None:
    async with database.connect_autocommit() as connection:
        session_count = len((await connection.execute(TERMINATE_STALLED_SESSIONS)).all())
    if session_count:
        logger.warning("Terminated %d stalled PostgreSQL sessions", session_count)
