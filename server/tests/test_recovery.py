"""Faults and restores, with the production entry in real processes."""

import asyncio
from contextlib import asynccontextmanager

import httpx
import pytest

from tests.database_proxy import run_database_proxy
from tests.helpers import get_error, pull_page, push_records, wait_for_blocked_queries
from tests.processes import CLI_PATH, run_command, run_server, sign_up
from tests.records import build_record
from tests.sockets import (
    CHANGED_MESSAGE,
    open_socket,
    open_subscription,
    receive_close_code,
    receive_message,
    send_token,
    wait_for_listeners,
)

ACKNOWLEDGED_RECORD = build_record("habit")
LATER_BATCH = [build_record("task"), build_record("badge")]
DATABASE_UNAVAILABLE_ERROR = (503, "database_unavailable")


@asynccontextmanager
async def block_in_mid_push(client, database):
    """Yields the push of LATER_BATCH, which has written its task and is blocked before its badge."""
    async with database.transaction():
        await database.execute("LOCK TABLE badges IN SHARE MODE")
        push_task = asyncio.create_task(push_records(client, *LATER_BATCH))
        await wait_for_blocked_queries(database)
        yield push_task


@asynccontextmanager
async def simulate_database_outage(proxy, database):
    """Ends every connection with the error of a PostgreSQL shutdown, and refuses new ones until exit."""
    proxy.is_accepting_connections = False
    await database.execute("""
        SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    """)
    yield
    proxy.is_accepting_connections = True


@pytest.fixture
async def proxy(database_url):
    async with run_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
async def server(production_environment, proxy, database):
    async with run_server(production_environment | {"DATABASE_URL": proxy.database_url}) as server:
        await wait_for_listeners(database)
        yield server


@pytest.fixture(autouse=True)
async def tokens(server, smtp_server):
    """Signs `server.client` in to an account that holds ACKNOWLEDGED_RECORD."""
    tokens = await sign_up(server, smtp_server)
    (await push_records(server.client, ACKNOWLEDGED_RECORD)).raise_for_status()
    return tokens


async def test_push_to_one_process_reaches_a_socket_on_another(
    server, tokens, production_environment, database
):
    async with run_server(production_environment) as other_server:
        await wait_for_listeners(database, expected_count=2)
        async with open_subscription(other_server.port, tokens) as subscription:
            await push_records(server.client, *LATER_BATCH)

            assert await receive_message(subscription) == CHANGED_MESSAGE


async def test_server_killed_in_mid_push_loses_nothing(server, tokens, production_environment, database):
    async with block_in_mid_push(server.client, database) as push_task:
        server.process.kill()
        with pytest.raises(httpx.TransportError):
            await push_task

    async with run_server(production_environment, tokens) as restarted_server:
        page_before_retry = await pull_page(restarted_server.client)
        await push_records(restarted_server.client, *LATER_BATCH)
        page_after_retry = await pull_page(restarted_server.client, page_before_retry["cursor"])

    assert page_before_retry["records"] == [ACKNOWLEDGED_RECORD]
    assert page_after_retry["records"] == LATER_BATCH


async def test_database_restart_in_mid_push_loses_nothing(server, proxy, database):
    async with (
        block_in_mid_push(server.client, database) as push_task,
        simulate_database_outage(proxy, database),
    ):
        assert get_error(await push_task) == DATABASE_UNAVAILABLE_ERROR

    page_before_retry = await pull_page(server.client)
    await push_records(server.client, *LATER_BATCH)
    page_after_retry = await pull_page(server.client, page_before_retry["cursor"])

    assert page_before_retry["records"] == [ACKNOWLEDGED_RECORD]
    assert page_after_retry["records"] == LATER_BATCH


async def test_database_outage_is_reported_as_unavailable(server, tokens, proxy, database):
    async with simulate_database_outage(proxy, database), open_socket(server.port) as socket:
        await send_token(socket, tokens["accessToken"])

        assert await receive_close_code(socket) == 4503
        assert get_error(await server.client.get("/health")) == DATABASE_UNAVAILABLE_ERROR
        assert get_error(await server.client.post("/auth/refresh", json=tokens)) == DATABASE_UNAVAILABLE_ERROR


async def test_open_socket_survives_a_database_restart(server, tokens, proxy, database):
    async with open_subscription(server.port, tokens) as subscription:
        async with simulate_database_outage(proxy, database):
            await wait_for_listeners(database, expected_count=0)
        assert await receive_message(subscription) == CHANGED_MESSAGE

        await push_records(server.client, *LATER_BATCH)

        assert await receive_message(subscription) == CHANGED_MESSAGE


async def test_reset_sync_after_a_restore_invalidates_old_cursors(
    server, tokens, production_environment, database_url, empty_database_url, tmp_path
):
    backup_path = tmp_path / "pebblestep.dump"
    await run_command("pg_dump", "--format=custom", f"--file={backup_path}", database_url)
    await push_records(server.client, build_record("moodEntry"))
    old_cursor = (await pull_page(server.client))["cursor"]
    restored_environment = production_environment | {"DATABASE_URL": empty_database_url}

    await run_command(
        "pg_restore", "--no-owner", "--single-transaction", f"--dbname={empty_database_url}", backup_path
    )
    await run_command(CLI_PATH, "reset-sync", environment=restored_environment)

    async with run_server(restored_environment, tokens) as restored_server:
        # These pushes reuse the revision in `old_cursor`, so only the epoch can reveal the restore.
        await push_records(restored_server.client, *LATER_BATCH)
        response = await restored_server.client.get("/sync", params={"since": old_cursor})

        assert get_error(response) == (409, "sync_epoch_changed")
        assert (await pull_page(restored_server.client))["records"] == [ACKNOWLEDGED_RECORD, *LATER_BATCH]
