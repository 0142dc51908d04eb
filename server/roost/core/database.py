import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar, TypeVar

import asyncpg
from sqlalchemy import DateTime, MetaData, Text, event, exc
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from roost.core.database_timeouts import TIMEOUT_CONNECT_ARGUMENTS
from roost.core.settings import DatabaseSettings, load_settings

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_LIFETIME_SECONDS = 300
AFTER_COMMIT_KEY = "after_commit_callbacks"
READ_ONLY_SQLSTATE = "25006"
TRANSIENT_SQLSTATE_PREFIXES = (
    "08",  # Connection failure
    "23503",  # A concurrently deleted parent row
    "25P03",  # Idle transaction timeout
    "40",  # Deadlock
    "53",  # Exhausted resources
    "55P03",  # Lock timeout
    "57",  # Statement timeout or shutdown
    READ_ONLY_SQLSTATE,
)

ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def _invalidate_pool_after_failover(context: ExceptionContext) -> None:
    """Replace every pooled connection once one of them is unresponsive or read-only."""
    error = context.original_exception
    if isinstance(error, TimeoutError) or getattr(error, "sqlstate", None) == READ_ONLY_SQLSTATE:
        context.is_disconnect = True
        context.invalidate_pool_on_disconnect = True


class Database:
    """The connection pool of one process."""

    def __init__(self, settings: DatabaseSettings, *, has_timeouts: bool = True) -> None:
        # asyncpg parses the URL, because SQLAlchemy does not translate options such as sslmode.
        connect_arguments = {"dsn": settings.database_url, "timeout": CONNECT_TIMEOUT_SECONDS}
        if has_timeouts:
            connect_arguments |= TIMEOUT_CONNECT_ARGUMENTS
        # The hot paths use the pool's own isolation level. Another one is set at each checkout.
        self._autocommit_engine = create_async_engine(
            "postgresql+asyncpg://",
            connect_args=connect_arguments,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=CONNECT_TIMEOUT_SECONDS,
            pool_recycle=CONNECTION_LIFETIME_SECONDS,
            hide_parameters=True,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
        )
        sync_engine = self._autocommit_engine.sync_engine
        event.listen(sync_engine, "handle_error", _invalidate_pool_after_failover)
        self.engine = self._autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Run one transaction, which commits on exit and rolls back on an exception.

        The session holds a connection from its first statement until exit. Do not open another
        session inside it: concurrent requests would exhaust the pool waiting for each other.
        """
        async with self._session_factory.begin() as session:
            yield session
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            try:
                await callback()
            except Exception:
                logger.exception("An after-commit callback failed")

    @asynccontextmanager
    async def connect_autocommit(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection that skips BEGIN and COMMIT, for single statements on hot paths."""
        connection = await self._autocommit_engine.connect()
        try:
            yield connection
        finally:
            # `async with` would start a task to shield a ROLLBACK, which autocommit never sends.
            await connection.close()
        # The pool is not first in, first out: this caller's next statement would overtake a waiter.
        await asyncio.sleep(0)

    async def close(self) -> None:
        await self._autocommit_engine.dispose()


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    """Open a pool for the duration of a command, whose statements may take any time."""
    database = Database(settings, has_timeouts=False)
    try:
        yield database
    finally:
        await database.close()


def run_command_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run a command's `operation` in one transaction on DATABASE_URL. Starts an event loop."""
    settings = load_settings(DatabaseSettings)

    async def run_operation() -> ResultT:
        async with open_database(settings) as database, database.open_session() as session:
            return await operation(session)

    return asyncio.run(run_operation())


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Await `callback` once `session` has committed. Its failure is logged, not raised."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def is_transient_database_error(error: BaseException) -> bool:
    """Return whether the operation that raised `error` is worth repeating."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)
    if isinstance(error, asyncpg.PostgresError):
        return str(error.sqlstate).startswith(TRANSIENT_SQLSTATE_PREFIXES)
    return isinstance(error, exc.TimeoutError | OSError)
