from datetime import timedelta

import pytest

from pebblestep.app import create_api
from pebblestep.database import Base
from pebblestep.jobs import delete_expired_rows
from pebblestep.sync.registry import RECORD_TYPES
from tests.helpers import (
    EMAIL,
    build_auth_headers,
    dump_database,
    get_error,
    pull_page,
    push_records,
    sign_in,
)
from tests.records import build_record

PATHS_WITHOUT_ACCESS_TOKEN = {"/health", "/auth/code", "/auth/verify", "/auth/refresh"}
MEMBER_ROUTES = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PATHS_WITHOUT_ACCESS_TOKEN
]
CONVERSATION = {"messages": [{"role": "user", "text": "Today was a lot."}]}


async def populate_account(client):
    """Pushes every record type and uses the journal. Returns the user id."""
    (await push_records(client, *map(build_record, RECORD_TYPES))).raise_for_status()
    (await client.post("/journal/reply", json=CONVERSATION)).raise_for_status()
    (await client.post("/journal/summary", json=CONVERSATION)).raise_for_status()
    return (await client.get("/me")).json()["id"]


async def find_tables_containing(context, text):
    return {table_name for table_name, rows in (await dump_database(context)).items() if text in rows}


async def find_nonempty_tables(context):
    return {table_name for table_name, rows in (await dump_database(context)).items() if rows != "[]"}


async def test_populated_account_has_a_row_in_every_table_with_a_user_id(member_client, context):
    user_id = await populate_account(member_client)

    expected_tables = {table.name for table in Base.metadata.sorted_tables if "user_id" in table.columns}
    assert await find_tables_containing(context, user_id) == {"users", *expected_tables}


async def test_deletion_leaves_the_id_only_in_the_tombstone(member_client, context):
    user_id = await populate_account(member_client)

    await member_client.delete("/me")

    assert await find_tables_containing(context, user_id) == {"account_tombstones"}


async def test_deletion_leaves_the_address_in_no_table(member_client, context):
    await populate_account(member_client)
    await member_client.post("/auth/code", json={"email": EMAIL})

    await member_client.delete("/me")

    assert await find_tables_containing(context, EMAIL) == set()


@pytest.mark.parametrize(
    ("elapsed_time", "expected_tables"),
    [(timedelta(hours=25), {"account_tombstones"}), (timedelta(days=29), set())],
)
async def test_cleanup_removes_what_deletion_leaves(
    member_client, context, clock, elapsed_time, expected_tables
):
    await populate_account(member_client)
    await member_client.post("/auth/code", json={"email": EMAIL})
    await member_client.delete("/me")
    clock.advance(elapsed_time)

    await delete_expired_rows(context)

    assert await find_nonempty_tables(context) == expected_tables


async def test_deletion_keeps_the_records_of_another_account(member_client, other_member_client):
    await populate_account(member_client)
    await populate_account(other_member_client)

    await member_client.delete("/me")

    assert {record["type"] for record in (await pull_page(other_member_client))["records"]} == set(
        RECORD_TYPES
    )


@pytest.mark.parametrize(("method", "path"), MEMBER_ROUTES)
async def test_route_answers_410_after_deletion(member_client, method, path):
    await member_client.delete("/me")

    response = await member_client.request(method, path)

    assert get_error(response) == (410, "account_deleted")


async def test_refresh_answers_410_after_deletion(member_client, tokens):
    await member_client.delete("/me")

    response = await member_client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert get_error(response) == (410, "account_deleted")


async def test_another_phone_learns_of_the_deletion_four_weeks_later(member_client, mailer, clock, context):
    other_phone_headers = build_auth_headers(await sign_in(member_client, mailer))
    await member_client.delete("/me")
    clock.advance(timedelta(weeks=4))
    await delete_expired_rows(context)

    response = await member_client.get("/sync", headers=other_phone_headers)

    assert get_error(response) == (410, "account_deleted")


async def test_signing_in_after_deletion_starts_an_empty_account(member_client, mailer):
    deleted_user_id = await populate_account(member_client)
    await member_client.delete("/me")

    member_client.headers.update(build_auth_headers(await sign_in(member_client, mailer)))

    assert (await member_client.get("/me")).json()["id"] != deleted_user_id
    assert (await pull_page(member_client))["records"] == []
