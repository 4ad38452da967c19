"""The SQLAlchemy declarative base and engine."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from asyncpg import PostgresError
from pydantic_core import to_json
from sqlalchemy import DateTime, MetaData, Text, event, make_url
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 15
# Releases the row locks of a server whose host failed in mid-transaction without closing its connection.
IDLE_TRANSACTION_TIMEOUT = "30s"
DATABASE_ERRORS = (OSError, PostgresError, DBAPIError, PoolTimeoutError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {datetime: DateTime(timezone=True), str: Text}


class DatabaseUnreachableError(Exception):
    pass


def reject_closed_connection(_connection: object, pool_entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Makes the pool replace a connection that PostgreSQL closed, without the round trip of a pre-ping."""
    if pool_entry.driver_connection is None or pool_entry.driver_connection.is_closed():
        raise DisconnectionError


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the address itself, so libpq parameters such as sslmode keep their meaning.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {"idle_in_transaction_session_timeout": IDLE_TRANSACTION_TIMEOUT},
        },
        pool_size=POOL_SIZE,
        # An overflow connection is closed after use, and reopening them keeps a busy worker from catching up.
        max_overflow=0,
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[AsyncConnection]:
    """Opens a single connection for a command-line task."""
    engine = create_engine(database_url)
    try:
        connection = await engine.connect()
    except DATABASE_ERRORS as error:
        # The query can hold a password too.
        redacted_url = make_url(database_url).set(query={}).render_as_string(hide_password=True)
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at DATABASE_URL={redacted_url}: {error!r}"
        ) from error
    try:
        yield connection
    finally:
        await connection.close()
        await engine.dispose()
