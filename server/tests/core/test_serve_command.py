"""`roost serve` as a separate process, with the production providers. No test calls a provider."""

import asyncio
import json
import os
import sys
from urllib.parse import urlsplit

import httpx
import psutil
import pytest

from tests.support.processes import WAIT_TIMEOUT_SECONDS, ServerProcess, find_free_port, wait_until
from tests.support.proxy import create_database_proxy

HEALTH_COUNT = (
    'roost_http_request_duration_seconds_count{method="GET",route="/health",status="200"}'
)


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def create_server(settings, redis_server, production_environment, log_path):
    environment = os.environ | {
        "PYTHONPATH": os.pathsep.join(sys.path),
        "REDIS_URL": redis_server.url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "TMPDIR": str(log_path.parent),
    }

    def create_server(*options, database_url=settings.database_url):
        command = [sys.executable, "-m", "roost.cli", "serve", *map(str, options)]
        return ServerProcess(
            "http", command, environment | {"DATABASE_URL": database_url}, log_file
        )

    with log_path.open("w") as log_file:
        yield create_server


def fetch_url(url):
    return httpx.get(url, trust_env=False, timeout=WAIT_TIMEOUT_SECONDS)


async def start_stalled_upload(server_url, token):
    """Return the open connection, once the server is waiting for the body."""
    address = urlsplit(server_url)
    reader, writer = await asyncio.open_connection(address.hostname, address.port)
    writer.write(
        f"POST /sync HTTP/1.1\r\nHost: roost.test\r\nAuthorization: Bearer {token}\r\n"
        "Content-Length: 1000\r\nExpect: 100-continue\r\n\r\n".encode()
    )
    assert await reader.readline() == b"HTTP/1.1 100 Continue\r\n"
    return writer


async def test_exits_within_30_seconds_despite_a_stalled_upload_and_a_hung_database(
    create_server, rider, database_url, log_path
):
    async with (
        await create_database_proxy(database_url) as proxy,
        create_server(database_url=proxy.url) as server,
    ):
        upload = await start_stalled_upload(server.url, rider.token)
        proxy.hang_connections()

        await asyncio.wait_for(server.terminate(), timeout=30)
        upload.close()

    assert "Application shutdown complete" in log_path.read_text()


async def test_socket_log_holds_no_address_url_or_token(
    create_server, rider, connect_socket, log_path
):
    async with create_server() as server:
        await (await connect_socket(rider, f"{server.url}?private=value")).disconnect()
        await server.terminate()

    messages = [json.loads(line)["message"] for line in log_path.read_text().splitlines()]
    text = "\n".join(messages).replace(server.url, "")
    assert "connection open" in text
    assert [value for value in ("127.0.0.1", "private", rider.token) if value in text] == []


@pytest.mark.parametrize("process_count", [1, 2])
async def test_metrics_cover_every_process(create_server, process_count):
    port = find_free_port()
    async with create_server("--workers", process_count, "--metrics-port", port) as server:
        for _ in range(20):
            fetch_url(f"{server.url}/health")

        expected_lines = {
            f"{HEALTH_COUNT} 20.0",
            'roost_dependency_up{dependency="postgresql"} 1.0',
            'roost_dependency_up{dependency="redis"} 1.0',
            'roost_dependency_up{dependency="worker"} 0.0',
        }
        metrics_url = f"http://127.0.0.1:{port}/metrics"
        await wait_until(lambda: expected_lines <= set(fetch_url(metrics_url).text.splitlines()))


async def test_metrics_are_served_only_on_their_loopback_port(create_server):
    port = find_free_port()
    async with create_server("--metrics-port", port) as server:
        addresses = [socket.laddr for socket in psutil.Process(server.pid).net_connections()]

        assert ("127.0.0.1", port) in addresses
        assert fetch_url(f"{server.url}/metrics").status_code == 404
