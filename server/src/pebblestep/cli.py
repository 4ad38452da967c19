"""The operator's command line."""

import asyncio
import json
import sys
from datetime import UTC, datetime
from typing import TextIO

import click
import uvicorn
from sqlalchemy import Update, func, update

from pebblestep.accounts.models import User
from pebblestep.app import create_api
from pebblestep.auth.schemas import normalize_email
from pebblestep.database import DatabaseUnreachableError, open_connection
from pebblestep.main import create_production_app
from pebblestep.settings import DatabaseSettings, InvalidSettingsError, load_settings

# The only message from a client holds one token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Above the usual 60 seconds of a proxy, so that it never sends a request on a connection being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def get_database_url() -> str:
    return load_settings(DatabaseSettings).database_url


async def execute_update(statement: Update) -> int:
    """Returns the number of updated rows."""
    async with open_connection(get_database_url()) as connection, connection.begin():
        return (await connection.execute(statement)).rowcount


def set_premium_expiry(email: str, expires_at: datetime) -> None:
    statement = update(User).where(User.email == normalize_email(email)).values(premium_expires_at=expires_at)
    if asyncio.run(execute_update(statement)) == 0:
        raise click.ClickException(f"No account has email={email}")


@click.group()
def run_command() -> None:
    """Runs the Pebblestep API and administers its database at DATABASE_URL."""


@run_command.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", "worker_count", type=click.IntRange(min=1), default=1, show_default=True)
def run_server(host: str, port: int, worker_count: int) -> None:
    """Serves the API."""
    # Each worker process imports this module, and Alembic would add 5 MiB to it.
    from pebblestep.migration import has_pending_migrations

    # Invalid settings fail once here, instead of with a traceback in every worker.
    create_production_app()
    if asyncio.run(has_pending_migrations(get_database_url())):
        sys.exit("The schema at DATABASE_URL is out of date; run `pebblestep migrate`")
    uvicorn.run(
        "pebblestep.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        # An access log would record when each IP address uses the journal.
        access_log=False,
        # At the info level, uvicorn still logs the IP address of each WebSocket.
        log_level="warning",
    )


@run_command.command("migrate")
def run_migrations() -> None:
    """Upgrades the database schema to this release."""
    from pebblestep.migration import migrate_database

    migrate_database(get_database_url())


@run_command.command()
@click.argument("email")
@click.option("--until", type=click.DateTime(["%Y-%m-%d"]), required=True, help="Expiry date, in UTC.")
def grant_premium(email: str, until: datetime) -> None:
    """Gives the account of EMAIL the Premium plan."""
    expires_at = until.replace(tzinfo=UTC)
    if expires_at <= datetime.now(UTC):
        raise click.BadParameter(f"{until:%Y-%m-%d} is not in the future", param_hint="--until")
    set_premium_expiry(email, expires_at)


@run_command.command()
@click.argument("email")
def end_premium(email: str) -> None:
    """Returns the account of EMAIL to the free plan."""
    set_premium_expiry(email, datetime.now(UTC))


@run_command.command()
def reset_sync() -> None:
    """Makes every phone upload and download all records again. Run it after restoring a backup."""
    account_count = asyncio.run(execute_update(update(User).values(sync_epoch=func.gen_random_uuid())))
    click.echo(f"Changed the sync epoch of {account_count} accounts")


@run_command.command()
@click.argument("output_file", type=click.File("w"))
def export_openapi(output_file: TextIO) -> None:
    """Writes the OpenAPI description to OUTPUT_FILE."""
    click.echo(json.dumps(create_api().openapi(), indent=2), output_file)


def main() -> None:
    try:
        run_command()
    except (DatabaseUnreachableError, InvalidSettingsError) as error:
        sys.exit(str(error))
