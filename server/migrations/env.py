"""Alembic's environment: connects to the database and runs the migrations."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import pebblestep.app  # noqa: F401 - importing the application registers every model on Base
from pebblestep.database import Base, open_connection
from pebblestep.settings import DatabaseSettings


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with open_connection(database_url) as connection:
        await connection.run_sync(apply_migrations)


asyncio.run(main())
