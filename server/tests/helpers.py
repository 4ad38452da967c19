"""Requests and queries that many tests share."""

import asyncio

from pebblestep.database import Base

EMAIL = "sam@example.com"
OTHER_EMAIL = "alex@example.com"
TIMEOUT_SECONDS = 60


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
    return response.status_code, response.json()["code"]


async def wait_until(check_condition):
    """Polls an async function until it returns a truthy value, and returns that value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await check_condition():
                return result
            await asyncio.sleep(0.02)
