"""The operator's command line."""

import asyncio
import json
import sys
from datetime import UTC, datetime
from typing import TextIO

import click
from pydantic import ValidationError
from sqlalchemy import Update, func, update

from pebblestep.accounts.models import User
from pebblestep.app import create_api
from pebblestep.auth.schemas import normalize_email
from pebblestep.database import DatabaseUnreachableError, open_connection
from pebblestep.migration import migrate_database
from pebblestep.settings import DatabaseSettings


async def execute_update(statement: Update) -> int:
    """Returns the number of updated rows."""
    async with open_connection(DatabaseSettings().database_url) as connection, connection.begin():
        return (await connection.execute(statement)).rowcount


def set_premium_expiry(email: str, expires_at: datetime) -> None:
    statement = update(User).where(User.email == normalize_email(email)).values(premium_expires_at=expires_at)
    if asyncio.run(execute_update(statement)) == 0:
        raise click.ClickException(f"No account has email={email}")


@click.group()
def run_command() -> None:
    """Administers the Pebblestep database at DATABASE_URL."""


@run_command.command("migrate")
def run_migrations() -> None:
    """Upgrades the database schema to this release."""
    migrate_database(DatabaseSettings().database_url)


@run_command.command()
@click.argument("email")
@click.option("--until", type=click.DateTime(["%Y-%m-%d"]), required=True, help="Expiry date, in UTC.")
def grant_premium(email: str, until: datetime) -> None:
    """Gives the account of EMAIL the Premium plan."""
    set_premium_expiry(email, until.replace(tzinfo=UTC))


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
    except (DatabaseUnreachableError, ValidationError) as error:
        sys.exit(str(error))
