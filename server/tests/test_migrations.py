import asyncio

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from dev.databases import create_temporary_database
from pebblestep.database import Base, open_connection
from pebblestep.migration import create_alembic_config, has_pending_migrations, migrate_database

INSERT_USER_STATEMENT = """
    INSERT INTO users (id, email, created_at, birth_year_ok, timezone, sync_epoch, sync_revision)
    VALUES (gen_random_uuid(), 'sam@example.com', now(), true, 'UTC', gen_random_uuid(), 7) RETURNING id
"""


@pytest.fixture
def temporary_database_url():
    with create_temporary_database() as database_url:
        yield database_url


async def fetch_values(database_url, statement):
    async with open_connection(database_url) as connection, connection.begin():
        return list(await connection.scalars(text(statement)))


def list_schema_differences(connection):
    migration_context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(migration_context, Base.metadata)


async def test_migrations_match_the_models(database_url):
    async with open_connection(database_url) as connection:
        assert await connection.run_sync(list_schema_differences) == []


def test_full_downgrade_drops_every_table(temporary_database_url):
    command.downgrade(create_alembic_config(temporary_database_url), "base")

    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    assert asyncio.run(fetch_values(temporary_database_url, query)) == ["alembic_version"]


def test_record_count_upper_bound_covers_the_records_of_an_existing_account(temporary_database_url):
    command.downgrade(create_alembic_config(temporary_database_url), "0001")
    asyncio.run(fetch_values(temporary_database_url, INSERT_USER_STATEMENT))

    migrate_database(temporary_database_url)

    assert asyncio.run(
        fetch_values(temporary_database_url, "SELECT record_count_upper_bound FROM users")
    ) == [7]


def test_schedule_history_of_an_existing_habit_gets_the_wire_format(temporary_database_url):
    command.downgrade(create_alembic_config(temporary_database_url), "0002")
    insert_habit_statement = """
        INSERT INTO habits (
            user_id, id, revision, updated_at, deleted, created_at, weekdays, archived,
            shows_name_in_reminder, schedule_history
        )
        SELECT id, 'a', 1, now(), false, now(), '[1]', false, false, '[{"start_date": "2027-01-14"}]'
        FROM users RETURNING id
    """
    asyncio.run(fetch_values(temporary_database_url, INSERT_USER_STATEMENT))
    asyncio.run(fetch_values(temporary_database_url, insert_habit_statement))

    migrate_database(temporary_database_url)

    [schedule_history] = asyncio.run(
        fetch_values(temporary_database_url, "SELECT schedule_history FROM habits")
    )
    assert schedule_history == [{"startDate": "2027-01-14"}]


async def test_schema_of_a_newer_release_has_no_pending_migrations(temporary_database_url):
    await fetch_values(temporary_database_url, "UPDATE alembic_version SET version_num = '9999' RETURNING 1")

    assert not await has_pending_migrations(temporary_database_url)
