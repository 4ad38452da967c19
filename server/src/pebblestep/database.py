"""The SQLAlchemy declarative base and engine."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from asyncpg import PostgresError
from pydantic_core import to_json
from sqlalchemy import DateTime, MetaData, Text, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
DATABASE_ERRORS = (OSError, PostgresError, DBAPIError)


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


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the address itself, so libpq parameters such as sslmode keep their meaning.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
    )


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[AsyncConnection]:
    """Opens a single connection for a command-line task."""
    engine = create_engine(database_url)
    try:
        connection = await engine.connect()
    except DATABASE_ERRORS as error:
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at DATABASE_URL={make_url(database_url)}: {error!r}"
        ) from error
    try:
        yield connection
    finally:
        await connection.close()
        await engine.dispose()
