import io

import pytest
from alembic import command

from roost.core.settings import DatabaseSettings
from roost.migrations.runner import create_alembic_config


@pytest.fixture
def alembic_config(database_url):
    config = create_alembic_config(DatabaseSettings(database_url=database_url))
    config.stdout = io.StringIO()
    return config


def test_migrations_match_the_models(alembic_config):
    command.check(alembic_config)

    assert alembic_config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_migrations_are_reversible(alembic_config):
    command.downgrade(alembic_config, "base")
    command.upgrade(alembic_config, "head")

    command.current(alembic_config)
    assert alembic_config.stdout.getvalue().endswith("(head)\n")
