"""A loopback proxy that makes a dependency hang without affecting its other clients."""

import asyncio
from contextlib import suppress
from functools import partial
from urllib.parse import urlsplit

import asyncpg
from sqlalchemy import make_url

CHUNK_BYTES = 64 * 1024
# A connection hangs at the first chunk that contains this text.
HANG_MARKER = "hang-this-connection"


class HangingProxy:
    """Forwards connections to `url`, and exposes its own address as `self.url`.

    A hung connection stays open at both ends and never carries data again, as after a failover.
    """

    def __init__(self, url, open_upstream):
        self._upstream_url = make_url(url).difference_update_query(["host", "port"])
        self._open_upstream = open_upstream
        self._is_hanging = False
        self._writers = set()
        self._hung_writers = set()

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", 0)
        url = self._upstream_url.set(
            host="127.0.0.1", port=self._server.sockets[0].getsockname()[1]
        )
        self.url = url.render_as_string(hide_password=False)
        return self

    async def __aexit__(self, *_):
        self._server.close()
        for writer in self._writers:
            writer.close()

    def hang_connections(self):
        """Hang the open connections, and each new one until `forward_new_connections`."""
        self._is_hanging = True
        self._hung_writers |= self._writers

    def forward_new_connections(self):
        self._is_hanging = False

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.add(client_writer)
        if self._is_hanging:
            return
        upstream_reader, upstream_writer = await self._open_upstream()
        self._writers.add(upstream_writer)
        await asyncio.gather(
            self._copy_stream(client_reader, upstream_writer),
            self._copy_stream(upstream_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                if writer in self._hung_writers or HANG_MARKER.encode() in chunk:
                    return
                writer.write(chunk)
                await writer.drain()
        if writer not in self._hung_writers:
            writer.close()


def create_redis_proxy(redis_url):
    address = urlsplit(redis_url)
    return HangingProxy(redis_url, partial(asyncio.open_connection, address.hostname, address.port))


async def create_database_proxy(database_url):
    connection = await asyncpg.connect(database_url)
    # Only asyncpg knows which Unix socket a URL without a host resolves to.
    address = connection._addr
    await connection.close()
    if isinstance(address, str):
        return HangingProxy(database_url, partial(asyncio.open_unix_connection, address))
    return HangingProxy(database_url, partial(asyncio.open_connection, *address))
