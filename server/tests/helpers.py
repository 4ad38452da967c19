"""Requests and queries that many tests share."""

from pebblestep.database import Base

EMAIL = "sam@example.com"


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
