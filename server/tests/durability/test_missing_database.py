import httpx
import pytest

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.settings import DevSettings
from tests.support.http import BASE_URL, get_error


@pytest.fixture
def settings(tmp_path):
    """Names a socket directory in which no PostgreSQL listens."""
    return DevSettings(_env_file=None, database_url=f"postgresql:///roost?host={tmp_path}")


async def test_health_reports_unavailable(settings, providers):
    transport = httpx.ASGITransport(create_dev_app(settings, providers))
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get(f"{BASE_URL}/health")

    assert get_error(response) == (503, "service_unavailable")


def test_dev_server_exits_naming_the_fix(settings):
    with pytest.raises(SystemExit, match="Install and start it, or set DATABASE_URL"):
        prepare_database(settings)
