"""A client of `WS /sync/events`."""

import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from pebblestep.sync.notifications import LISTENER_APPLICATION_NAME
from tests.helpers import TIMEOUT_SECONDS, wait_until

CHANGED_MESSAGE = {"type": "changed"}


def open_socket(port):
    return connect(f"ws://127.0.0.1:{port}/sync/events", proxy=None, open_timeout=TIMEOUT_SECONDS)


async def send_token(socket, access_token):
    await socket.send(json.dumps({"accessToken": access_token}))


async def receive_message(socket, timeout_seconds=TIMEOUT_SECONDS):
    return json.loads(await asyncio.wait_for(socket.recv(), timeout_seconds))


async def receive_close_code(socket):
    """Fails if a message arrives before the close frame."""
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code


@asynccontextmanager
async def open_subscription(port, tokens):
    """Yields an authenticated socket whose initial message has been read."""
    async with open_socket(port) as socket:
        await send_token(socket, tokens["accessToken"])
        await receive_message(socket)
        yield socket


async def wait_for_listeners(database, expected_count=1):
    """A listener wakes every socket when it connects, which a test could mistake for a notification."""
    query = """
        SELECT count(*) = $2 FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = $1 AND query = 'SELECT 1'
    """
    await wait_until(lambda: database.fetchval(query, LISTENER_APPLICATION_NAME, expected_count))
