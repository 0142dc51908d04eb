"""Creates and drops the databases of the dev server and the tests."""

import asyncio
from urllib.parse import urlsplit

import asyncpg
from sqlalchemy import make_url

from roost.core.settings import DatabaseSettings
from roost.migrations.runner import upgrade_database


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def _quote_database_name(database_url: str) -> str:
    database_name = urlsplit(database_url).path.removeprefix("/")
    return '"' + database_name.replace('"', '""') + '"'


async def _execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        quoted_name = _quote_database_name(database_url)
        await _execute_on_server(database_url, f"CREATE DATABASE {quoted_name}")


def prepare_database(settings: DatabaseSettings) -> None:
    """Create and migrate the database, or exit with one line that names the fix."""
    try:
        asyncio.run(create_database_if_missing(settings.database_url))
    except OSError:
        raise SystemExit(
            "PostgreSQL is not reachable. Install and start it, "
            "or set DATABASE_URL=postgresql://user:password@host/roost_dev."
        ) from None
    except asyncpg.PostgresError as error:
        raise SystemExit(
            f"PostgreSQL refused: {error.message}. Set DATABASE_URL to a role that can create "
            "databases, or run: sudo -u postgres createuser --createdb $USER"
        ) from None
    upgrade_database(settings)


def drop_database(settings: DatabaseSettings) -> None:
    statement = f"DROP DATABASE {_quote_database_name(settings.database_url)} WITH (FORCE)"
    asyncio.run(_execute_on_server(settings.database_url, statement))
