"""Creates and drops databases for development and tests."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url, text

from pebblestep.database import open_connection
from pebblestep.migration import migrate_database

MAINTENANCE_DATABASE_NAME = "postgres"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///pebblestep_dev"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    async with open_connection(replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)) as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        if not await connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            await connection.execute(text(f'CREATE DATABASE "{name}"'))


async def drop_database(database_url: str) -> None:
    async with open_connection(replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)) as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        await connection.execute(text(f'DROP DATABASE "{make_url(database_url).database}" WITH (FORCE)'))


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_missing(database_url))
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the address of a new, migrated database on the server of DATABASE_URL."""
    database_url = replace_database_name(get_database_url(), f"pebblestep_test_{uuid4().hex}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
