import asyncio

from alembic import context
from sqlalchemy import Connection

import roost.main  # noqa: F401  # Importing the routers registers every table on `Base`.
from roost.core.database import Base, open_database
from roost.core.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
    async with open_database(settings) as database, database.engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
