"""Requests and queries that many tests share."""

import asyncio

import httpx

from pebblestep.database import Base
from pebblestep.errors import ErrorResponse

EMAIL = "sam@example.com"
OTHER_EMAIL = "alex@example.com"
JSON_HEADERS = {"Content-Type": "application/json"}
TIMEOUT_SECONDS = 60


def create_client(app, client_host="127.0.0.1"):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app, client=(client_host, 0)), base_url="http://test"
    )


async def sign_in(client, mailer, email=EMAIL):
    await client.post("/auth/code", json={"email": email})
    response = await client.post("/auth/verify", json={"email": email, "code": mailer.get_last_code()})
    return response.raise_for_status().json()


def build_auth_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


async def push_records(client, *records):
    return await client.post("/sync", json={"records": records})


async def pull_page(client, since=None):
    response = await client.get("/sync", params={"since": since} if since else {})
    return response.raise_for_status().json()


async def dump_database(context):
    """Returns the text of every row, by table name."""
    async with context.engine.connect() as connection:
        return {
            table.name: repr([tuple(row) for row in await connection.execute(table.select())])
            for table in Base.metadata.sorted_tables
        }


def get_error(response):
    """Returns the status and the error code. Raises unless the body is an `ErrorResponse`."""
    return response.status_code, ErrorResponse.model_validate_json(response.content).code


async def wait_until(check_condition):
    """Polls an async function until it returns a truthy value, and returns that value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await check_condition():
                return result
            await asyncio.sleep(0.02)


async def wait_for_blocked_queries(database, expected_count=1):
    """Waits until `expected_count` connections to the test database wait for a lock."""

    async def has_expected_count():
        # Within a transaction, pg_stat_activity is otherwise a cached snapshot.
        await database.execute("SELECT pg_stat_clear_snapshot()")
        return expected_count == await database.fetchval("""
            SELECT count(*) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'
        """)

    await wait_until(has_expected_count)
