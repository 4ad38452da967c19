import pytest

from pebblestep.app import create_api
from pebblestep.sync.registry import RECORD_TYPES
from tests.helpers import build_auth_headers, get_error, pull_page, push_records, sign_in
from tests.records import LATER_TIMESTAMP, build_record

PUBLIC_PATHS = {"/health", "/auth/code", "/auth/verify", "/auth/refresh"}
# Derived from the API, so a new route is tested unless it is declared public above.
MEMBER_ROUTES = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
INVALID_TOKEN_ERROR = (401, "invalid_token")


async def assert_every_route_refuses(client, access_token, expected_error):
    headers = build_auth_headers({"accessToken": access_token}) if access_token else {}
    errors = {route: get_error(await client.request(*route, headers=headers)) for route in MEMBER_ROUTES}
    assert errors == dict.fromkeys(MEMBER_ROUTES, expected_error)


async def test_routes_refuse_a_missing_token(client):
    await assert_every_route_refuses(client, None, INVALID_TOKEN_ERROR)


async def test_routes_refuse_a_refresh_token(client, tokens):
    await assert_every_route_refuses(client, tokens["refreshToken"], INVALID_TOKEN_ERROR)


async def test_routes_refuse_a_token_with_the_claims_of_another_member(client, tokens, other_member_client):
    header, _, signature = tokens["accessToken"].split(".")
    other_claims = other_member_client.headers["Authorization"].split(".")[1]

    await assert_every_route_refuses(client, f"{header}.{other_claims}.{signature}", INVALID_TOKEN_ERROR)


async def test_routes_refuse_a_revoked_token(member_client, tokens):
    await member_client.post("/auth/logout")

    await assert_every_route_refuses(member_client, tokens["accessToken"], INVALID_TOKEN_ERROR)


async def test_routes_refuse_a_deleted_account_after_its_address_signs_up_again(
    member_client, tokens, mailer
):
    await member_client.delete("/me")
    await sign_in(member_client, mailer)

    await assert_every_route_refuses(member_client, tokens["accessToken"], (410, "account_deleted"))


async def test_members_keep_separate_records_under_the_same_ids(member_client, other_member_client):
    records = [build_record(record_type) for record_type in RECORD_TYPES]
    other_records = [{**record, "updatedAt": LATER_TIMESTAMP} for record in records]

    await push_records(member_client, *records)
    await push_records(other_member_client, *other_records)

    assert (await pull_page(member_client))["records"] == records
    assert (await pull_page(other_member_client))["records"] == other_records


async def test_user_id_in_a_pushed_record_is_ignored(member_client, other_member_client):
    other_user_id = (await other_member_client.get("/me")).json()["id"]

    await push_records(member_client, build_record("task", userId=other_user_id, user_id=other_user_id))

    assert (await pull_page(member_client))["records"] == [build_record("task")]


async def test_cursor_of_another_member_is_refused(member_client, other_member_client):
    other_cursor = (await pull_page(other_member_client))["cursor"]

    response = await member_client.get("/sync", params={"since": other_cursor})

    assert get_error(response) == (409, "sync_epoch_changed")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"timezone": "Asia/Tokyo"}),
        ("PUT", "/me/key", {"keyId": "0123456789abcdef"}),
        ("PUT", "/me/entitlement", {"receipt": "fake-receipt:2099-01-01T00:00:00Z"}),
        ("POST", "/journal/reply", {"messages": [{"role": "user", "text": "A long day"}]}),
        ("POST", "/auth/logout", None),
        ("DELETE", "/me", None),
    ],
)
async def test_write_leaves_another_member_unchanged(member_client, other_member_client, method, path, body):
    async def read_other_account():
        return [(await other_member_client.get(url)).json() for url in ("/me", "/sync", "/journal/usage")]

    await push_records(other_member_client, build_record("task"))
    expected_account = await read_other_account()

    (await member_client.request(method, path, json=body)).raise_for_status()

    assert await read_other_account() == expected_account
