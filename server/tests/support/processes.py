"""Server processes that a test starts on a free loopback port and may kill."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import suppress

import psutil
from redis import Redis

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(is_satisfied):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not is_satisfied():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    def __init__(self, scheme, command, environment=None, stderr=None):
        self._port = find_free_port()
        self._command = [*command, "--port", str(self._port)]
        self._environment = environment
        self._stderr = stderr
        self.url = f"{scheme}://127.0.0.1:{self._port}"

    @property
    def pid(self):
        return self._process.pid

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_):
        await self.kill()

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            *self._command, env=self._environment, stdout=subprocess.DEVNULL, stderr=self._stderr
        )
        await wait_until(self._is_listening)

    async def terminate(self):
        """Send SIGTERM, and wait for the process to exit."""
        self._process.terminate()
        await self._process.wait()

    async def kill(self):
        if self._process.returncode is None:
            child_processes = psutil.Process(self.pid).children()
            for process in (self._process, *child_processes):
                with suppress(psutil.NoSuchProcess):
                    process.kill()
            await self._process.wait()

    def _is_listening(self):
        assert self._process.returncode is None, f"{self._command} exited at startup"
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self._port)) == 0


def create_api_process(database_url, redis_url=""):
    command = [sys.executable, "-m", "uvicorn", "tests.support.asgi:app", "--host", "127.0.0.1"]
    environment = os.environ | {"DATABASE_URL": database_url, "REDIS_URL": redis_url}
    return ServerProcess("http", command, environment)


async def wait_for_both_subscriptions(redis_server):
    with Redis.from_url(redis_server.url) as redis:
        await wait_until(lambda: redis.pubsub_numsub("roost:socketio:0")[0][1] == 2)
