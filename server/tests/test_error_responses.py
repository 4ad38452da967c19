import json
from unittest.mock import patch

import httpx
import pytest

from tests.helpers import EMAIL, JSON_HEADERS, get_error, pull_page, push_records
from tests.records import FIELDS_BY_TYPE, build_record

VALID_REQUESTS = [
    ("POST", "/auth/code", {"email": EMAIL}),
    ("POST", "/auth/verify", {"email": EMAIL, "code": "123456"}),
    ("POST", "/auth/refresh", {"refreshToken": "token"}),
    ("PATCH", "/me", {"timezone": "UTC"}),
    ("PUT", "/me/key", {"keyId": "0123456789abcdef"}),
    ("PUT", "/me/entitlement", {"receipt": "receipt"}),
    ("POST", "/journal/reply", {"messages": [{"role": "user", "text": "A long day"}]}),
    *(("POST", "/sync", {"records": [build_record(record_type)]}) for record_type in FIELDS_BY_TYPE),
]
INVALID_REQUEST_ERROR = (422, "invalid_request")

parametrize_unstorable_characters = pytest.mark.parametrize(
    "character", ["\x00", "\ud800"], ids=["NUL", "lone surrogate"]
)


def append_to_each_string(value, suffix):
    """Yields one copy of the JSON `value` per string in it, with `suffix` appended to that string."""
    if isinstance(value, str):
        yield value + suffix
    elif isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: variant} for variant in append_to_each_string(item, suffix))
    elif isinstance(value, list):
        for index, item in enumerate(value):
            for variant in append_to_each_string(item, suffix):
                yield [*value[:index], variant, *value[index + 1 :]]


async def send_escaped_json(client, method, path, body):
    return await client.request(method, path, content=json.dumps(body), headers=JSON_HEADERS)


@parametrize_unstorable_characters
async def test_unstorable_character_is_rejected_in_every_string_field(member_client, character):
    for method, path, valid_body in VALID_REQUESTS:
        for body in append_to_each_string(valid_body, character):
            response = await send_escaped_json(member_client, method, path, body)

            assert get_error(response) == INVALID_REQUEST_ERROR, ascii(body)


@parametrize_unstorable_characters
async def test_unstorable_character_is_rejected_in_a_field_name(member_client, character):
    response = await send_escaped_json(member_client, "PATCH", "/me", {character: 1})

    assert get_error(response) == INVALID_REQUEST_ERROR


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param(b"", 422, id="empty"),
        pytest.param(b'{"records": [', 422, id="truncated"),
        pytest.param(b'{"records": NaN}', 422, id="NaN"),
        pytest.param(b'{"records": [{"type": []}]}', 422, id="unhashable type"),
        pytest.param(b'{"records": "\xff"}', 400, id="invalid UTF-8"),
        pytest.param(b"[" * 500_000 + b"]" * 500_000, 400, id="deep nesting"),
        pytest.param(b"9" * 100_000, 400, id="100,000 digits"),
    ],
)
async def test_malformed_json_is_rejected(member_client, body, expected_status):
    response = await member_client.post("/sync", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (expected_status, "invalid_request")


async def test_body_of_another_content_type_is_rejected(member_client):
    response = await member_client.post("/sync", content=b"\xff", headers={"Content-Type": "text/plain"})

    assert get_error(response) == INVALID_REQUEST_ERROR


async def test_token_with_invalid_utf8_is_rejected(client):
    response = await client.get("/me", headers={b"Authorization": b"Bearer \xff.\xfe.\xfd"})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("since", ["", "%00", "%ff", f"{'0' * 32}-{'9' * 30}"])
async def test_malformed_cursor_is_rejected(member_client, since):
    assert get_error(await member_client.get(f"/sync?since={since}")) == INVALID_REQUEST_ERROR


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("updatedAt", "0000-01-01T00:00:00Z"),
        ("updatedAt", "0001-01-01T00:00:00+23:59"),
        ("updatedAt", "9999-12-31T23:59:59-23:59"),
        ("updatedAt", "+275760-09-13T00:00:00.000Z"),
        ("updatedAt", "2027-01-14T09:00:00"),
        ("updatedAt", 1e300),
        ("dueDate", "0000-01-01"),
        ("dueDate", "9999-12-31"),
        ("dueDate", "2027-02-29"),
    ],
)
async def test_extreme_or_invalid_date_is_rejected_by_field_name(member_client, field_name, value):
    response = await push_records(member_client, build_record("task", **{field_name: value}))

    assert response.json()["detail"][0]["loc"] == ["body", "records", 0, "task", field_name]


@pytest.mark.parametrize("timestamp", ["1900-01-01T00:00:00.000Z", "9998-12-31T23:59:59.999Z"])
async def test_date_at_the_end_of_the_range_is_stored(member_client, timestamp):
    task = build_record("task", updatedAt=timestamp, dueDate=timestamp[:10])

    await push_records(member_client, task)

    assert (await pull_page(member_client))["records"] == [task]


async def test_validation_error_does_not_repeat_the_rejected_text(member_client):
    response = await push_records(member_client, build_record("task", title="Call the clinic. " * 10))

    assert get_error(response) == INVALID_REQUEST_ERROR
    assert "clinic" not in response.text


async def test_unknown_path_is_an_error_response(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_is_an_error_response_with_an_allow_header(client):
    response = await client.get("/auth/code")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


async def test_unexpected_exception_is_an_error_response(app, mailer):
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    with patch.object(mailer, "send_sign_in_code", side_effect=RuntimeError):
        async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
            response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (500, "internal_error")
