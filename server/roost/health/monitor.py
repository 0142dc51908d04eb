import asyncio
import logging

from roost.context import AppContext
from roost.core.database_timeouts import TERMINATE_STALLED_SESSIONS

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 5


async def monitor_dependencies(context: AppContext) -> None:
    """Release the locks of frozen processes, until cancelled."""
    while True:
        try:
            await _terminate_stalled_sessions(context)
        except Exception:
            logger.exception("The periodic check of PostgreSQL failed")
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)


async def _terminate_stalled_sessions(context: AppContext) -> None:
    async with context.database.connect_autocommit() as connection:
        session_count = len((await connection.execute(TERMINATE_STALLED_SESSIONS)).all())
    if session_count:
        logger.warning("Terminated %d stalled PostgreSQL sessions", session_count)
