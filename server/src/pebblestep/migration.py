"""Applies and inspects the Alembic migrations."""

from importlib.resources import files

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from pebblestep.database import open_connection


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(files("migrations")))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


async def has_pending_migrations(database_url: str) -> bool:
    """A revision from a newer release counts as current, so old servers can restart during an upgrade."""
    async with open_connection(database_url) as connection:
        current_revision = await connection.run_sync(
            lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
        )
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    return any(script.down_revision == current_revision for script in scripts.walk_revisions())
