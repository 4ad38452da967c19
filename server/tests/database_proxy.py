"""A loopback proxy that takes the test database offline without stopping PostgreSQL."""

import asyncio
from contextlib import asynccontextmanager, closing, suppress

from sqlalchemy import make_url

from tests.processes import run_command


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()


class DatabaseProxy:
    def __init__(self, upstream_host, upstream_port):
        self.upstream_host = upstream_host
        self.upstream_port = upstream_port
        self.database_url = None
        self.is_accepting_connections = True

    async def open_upstream_connection(self):
        if self.upstream_host.startswith("/"):
            return await asyncio.open_unix_connection(f"{self.upstream_host}/.s.PGSQL.{self.upstream_port}")
        return await asyncio.open_connection(self.upstream_host, self.upstream_port)

    async def forward_connection(self, reader, writer):
        if not self.is_accepting_connections:
            writer.close()
            return
        upstream_reader, upstream_writer = await self.open_upstream_connection()
        await asyncio.gather(copy_stream(reader, upstream_writer), copy_stream(upstream_reader, writer))


@asynccontextmanager
async def run_database_proxy(database_url):
    # psql resolves the default host and port, which `database_url` may omit.
    result = await run_command("psql", "--no-psqlrc", r"--command=\echo :HOST :PORT", database_url)
    proxy = DatabaseProxy(*result.stdout.split())
    async with await asyncio.start_server(proxy.forward_connection, "127.0.0.1", 0) as listener:
        proxy_url = make_url(database_url).set(host="127.0.0.1", port=listener.sockets[0].getsockname()[1])
        proxy.database_url = proxy_url.render_as_string(hide_password=False)
        yield proxy
