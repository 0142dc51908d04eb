from alembic import command
from alembic.config import Config

from roost.core.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "roost:migrations")
    return config


def upgrade_database(settings: DatabaseSettings) -> None:
    """Apply the pending migrations. Starts an event loop, so call it outside one."""
    command.upgrade(create_alembic_config(settings), "head")
