from sqlalchemy import func, select

from roost.core.database import Database
from roost.core.errors import ServiceUnavailableError

SELECT_IS_READ_ONLY = select(func.current_setting("transaction_read_only") == "on")


async def require_writable_database(database: Database) -> None:
    async with database.connect_autocommit() as connection:
        if await connection.scalar(SELECT_IS_READ_ONLY):
            # After a failover, only a new connection reaches the new primary.
            await connection.invalidate()
            raise ServiceUnavailableError("PostgreSQL reports transaction_read_only=on")
