"""Tells every server process that an account changed, through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Any
from uuid import UUID

import asyncpg
from sqlalchemy import Function, SQLColumnExpression, Text, Uuid, cast, func, type_coerce

from pebblestep.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL_NAME = "account_changes"
LISTENER_APPLICATION_NAME = "pebblestep-listener"
HEARTBEAT_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1


def build_notify_call(user_id: UUID | SQLColumnExpression[UUID]) -> Function[Any]:
    """PostgreSQL delivers the notification on commit and discards it on rollback."""
    return func.pg_notify(CHANNEL_NAME, cast(type_coerce(user_id, Uuid), Text))


class ChangeListener:
    """Shares one connection, outside the pool, between all subscribers of a process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set whenever the account may have changed. The subscriber clears it."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN %s at DATABASE_URL failed: %r", CHANNEL_NAME, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": LISTENER_APPLICATION_NAME},
        )
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _connection: disconnected.set())
            await connection.add_listener(
                CHANNEL_NAME, lambda _connection, _pid, _channel, user_id: self._set_events(str(user_id))
            )
            # PostgreSQL keeps no notification for a listener that was disconnected.
            for user_id in self._events_by_user_id:
                self._set_events(user_id)
            while not disconnected.is_set():
                # The heartbeat detects a connection that the network dropped without closing it.
                await connection.execute("SELECT 1")
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await disconnected.wait()
        finally:
            connection.terminate()

    def _set_events(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
