"""Each test gets a new application on empty tables.

To change its configuration, override the `settings` or `providers` fixture in the test's module.
"""

import asyncio
import shutil
import socket
from contextlib import AsyncExitStack, nullcontext
from dataclasses import replace
from uuid import uuid4

import httpx
import hypothesis
import pytest
import uvicorn

from dev.app import create_dev_app, create_fake_providers
from dev.database import drop_database, prepare_database, replace_database_name
from dev.fake_strava.state import FakeStrava
from dev.settings import DevSettings
from roost.core.database import Base
from roost.core.settings import DatabaseSettings, ProductionSettings
from roost.sync.models import SyncEpoch
from tests.support.groups import RecordingSocket, create_sample_group
from tests.support.http import BASE_URL
from tests.support.identity import PRODUCTION_ENVIRONMENT
from tests.support.language_model import FakeScriptedModel, grant_consent
from tests.support.processes import ServerProcess, wait_until
from tests.support.proxy import create_redis_proxy
from tests.support.riders import Rider
from tests.support.smtp import serve_fake_smtp
from tests.support.strava import serve_fake_strava

# No result may depend on the machine's load or on a random seed.
hypothesis.settings.register_profile(
    "deterministic",
    deadline=None,
    derandomize=True,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def clear_settings_environment(monkeypatch):
    """Keep tests away from the Redis, mail server and language model of a developer's shell."""
    for name in ProductionSettings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this test run's own, on the server that DATABASE_URL names."""
    url = replace_database_name(DevSettings().database_url, f"roost_test_{uuid4().hex}")
    database_settings = DatabaseSettings(database_url=url)
    try:
        prepare_database(database_settings)
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)
    yield url
    drop_database(database_settings)


@pytest.fixture(scope="session")
def fake_strava_app():
    with serve_fake_strava() as app:
        yield app


@pytest.fixture
def fake_strava(fake_strava_app):
    """The state of the fake Strava server, which starts empty in each test."""
    fake_strava_app.state.strava = FakeStrava()
    return fake_strava_app.state.strava


@pytest.fixture
def settings(database_url, fake_strava_app, fake_strava):
    return DevSettings(_env_file=None, port=fake_strava_app.state.port, database_url=database_url)


@pytest.fixture
def providers(settings):
    return create_fake_providers(settings)


@pytest.fixture
async def app(settings, providers):
    app = create_dev_app(settings, providers)
    context = app.state.context
    yield app
    await providers.exit_stack.aclose()
    async with context.database.open_session() as session:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not SyncEpoch.__table__:
                await session.execute(table.delete())
    await context.close()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def database(context):
    return context.database


@pytest.fixture
def overlapping_requests(context, monkeypatch):
    """Let one account's requests overlap, as they do on separate server processes."""
    monkeypatch.setattr(context.scheduler, "lock_account", nullcontext)


@pytest.fixture
async def client(app):
    """A client without a session token."""
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL) as client:
        yield client


@pytest.fixture
async def create_rider(app):
    """Sign in a phone. Calls with the same `name` give phones of the same account."""
    async with AsyncExitStack() as exit_stack:

        async def create_rider(name=None, *, is_entitled=False, provider="apple"):
            rider = Rider(transport=httpx.ASGITransport(app), base_url=BASE_URL)
            await exit_stack.enter_async_context(rider)
            await rider.sign_in(name or uuid4().hex, provider)
            if is_entitled:
                await rider.start_trial()
            return rider

        yield create_rider


@pytest.fixture
async def rider(create_rider):
    """A signed-in rider with no trial or subscription."""
    return await create_rider()


@pytest.fixture
async def entitled_rider(create_rider):
    return await create_rider(is_entitled=True)


@pytest.fixture
async def redis_server(tmp_path):
    """A Redis process of this test's own."""
    if shutil.which("redis-server") is None:
        pytest.skip("redis-server is not on PATH")
    command = ["redis-server", "--bind", "127.0.0.1", "--dir", str(tmp_path), "--appendonly", "yes"]
    async with ServerProcess("redis", command) as server:
        yield server


@pytest.fixture
async def redis_proxy(redis_server):
    async with create_redis_proxy(redis_server.url) as proxy:
        yield proxy


@pytest.fixture
def smtp_server():
    with serve_fake_smtp() as handler:
        yield handler


@pytest.fixture
def production_environment(monkeypatch, tmp_path):
    """Set every required variable, and leave the directory that may hold a developer's .env."""
    monkeypatch.chdir(tmp_path)
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
async def consenting_rider(entitled_rider):
    """An entitled rider whose data may be sent to the language model."""
    await grant_consent(entitled_rider)
    return entitled_rider


@pytest.fixture
def scripted_model(context):
    """Replaces the language model with one whose `outputs` the test sets."""
    model = FakeScriptedModel()
    context.providers = replace(context.providers, language_model=model)
    return model


@pytest.fixture
async def server_url(app):
    """Serves `app` on a loopback port, because a WebSocket client needs one."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await task


@pytest.fixture
async def connect_socket(server_url):
    async with AsyncExitStack() as exit_stack:

        async def connect_socket(rider, url=server_url):
            client = RecordingSocket()
            exit_stack.push_async_callback(client.disconnect)
            await client.open(url, rider.token)
            return client

        yield connect_socket


@pytest.fixture
async def group(create_rider):
    return await create_sample_group(create_rider)
