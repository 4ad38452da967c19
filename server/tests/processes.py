"""Runs the production command line in subprocesses."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import httpx

from tests.helpers import TIMEOUT_SECONDS, build_auth_headers, sign_in, wait_until

SERVER_DIRECTORY = Path(__file__).parents[1]
CLI_PATH = Path(sys.executable).with_name("pebblestep")


@dataclass
class ServerProcess:
    process: asyncio.subprocess.Process
    port: int
    client: httpx.AsyncClient


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def run_command(*arguments, environment=None, cwd=None, expected_exit_code=0):
    result = await asyncio.to_thread(
        subprocess.run,
        arguments,
        env=os.environ | (environment or {}),
        cwd=cwd,
        capture_output=True,
        text=True,
        timeout=5 * TIMEOUT_SECONDS,
    )
    assert result.returncode == expected_exit_code, result.stdout + result.stderr
    return result


@asynccontextmanager
async def run_server(environment, tokens=None, cli_path=CLI_PATH, cwd=None):
    """Yields a running `pebblestep serve` with a client that sends the access token of `tokens`."""
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        cli_path, "serve", f"--port={port}", env=os.environ | environment, cwd=cwd
    )
    client = httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{port}",
        headers=build_auth_headers(tokens) if tokens else None,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )

    async def is_healthy():
        assert process.returncode is None, f"The server exited with returncode={process.returncode}"
        try:
            return (await client.get("/health")).is_success
        except httpx.ConnectError:
            return False

    try:
        await wait_until(is_healthy)
        yield ServerProcess(process, port, client)
    finally:
        await client.aclose()
        if process.returncode is None:
            process.kill()
        await process.wait()


async def sign_up(server, smtp_server):
    """Signs the client of `server` in to a new account and returns its tokens."""
    tokens = await sign_in(server.client, smtp_server, f"{uuid4()}@example.com")
    server.client.headers.update(build_auth_headers(tokens))
    return tokens
