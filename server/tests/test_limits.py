import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import event

from pebblestep.body_limit import MAX_BODY_BYTES
from pebblestep.errors import MAX_FIELD_ERROR_COUNT
from tests.helpers import JSON_HEADERS, build_auth_headers, get_error, pull_page, push_records, sign_in
from tests.records import CIPHERTEXT, DATE, LATER_TIMESTAMP, build_record, build_tasks

CHUNK_BYTES = 64 * 1024


class EndlessBody:
    sent_byte_count = 0

    async def __aiter__(self):
        while True:
            self.sent_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES


def record_statements(context):
    statements = []
    event.listen(
        context.engine.sync_engine,
        "before_cursor_execute",
        lambda statement, **_: statements.append(statement),
        named=True,
    )
    return statements


async def test_body_at_the_size_limit_is_accepted(member_client):
    body = b'{"records": []}'.ljust(MAX_BODY_BYTES)

    assert (await member_client.post("/sync", content=body, headers=JSON_HEADERS)).status_code == 204


async def test_body_declared_too_large_is_refused_unread(member_client):
    body = EndlessBody()

    response = await member_client.post(
        "/sync", content=body, headers={"Content-Length": str(MAX_BODY_BYTES + 1)}
    )

    assert get_error(response) == (413, "body_too_large")
    assert body.sent_byte_count == 0


async def test_chunked_body_is_refused_at_the_first_chunk_over_the_limit(client):
    body = EndlessBody()

    response = await client.post("/auth/code", content=body)

    assert get_error(response) == (413, "body_too_large")
    assert body.sent_byte_count == MAX_BODY_BYTES + CHUNK_BYTES


async def test_largest_record_fits_in_one_body(member_client):
    schedule_history = [{"startDate": DATE, "weekdays": list(range(7))}] * 4000

    response = await push_records(member_client, build_record("habit", scheduleHistory=schedule_history))

    assert response.status_code == 204


@pytest.mark.parametrize(("record_count", "expected_status"), [(500, 204), (501, 422)])
async def test_push_holds_at_most_500_records(member_client, record_count, expected_status):
    assert (await push_records(member_client, *build_tasks(record_count))).status_code == expected_status


@pytest.mark.parametrize(
    ("record_type", "field_name", "longest_value"),
    [
        pytest.param("habit", "name", "🌱" * 40, id="habit name"),
        pytest.param("task", "title", "🌱" * 100, id="task title"),
        pytest.param("task", "steps", [{"id": "a", "title": "🌱" * 100, "done": False}] * 5, id="task steps"),
        pytest.param("moodEntry", "ciphertext", CIPHERTEXT.ljust(100_000, "A"), id="ciphertext"),
    ],
)
class TestFieldLength:
    """Text length is in code points. The emoji is one code point, two UTF-16 units and four bytes."""

    async def test_longest_value_is_stored(self, member_client, record_type, field_name, longest_value):
        record = build_record(record_type, **{field_name: longest_value})

        await push_records(member_client, record)

        assert (await pull_page(member_client))["records"] == [record]

    async def test_longer_value_is_rejected(self, member_client, record_type, field_name, longest_value):
        record = build_record(record_type, **{field_name: longest_value + longest_value[-1:]})

        response = await push_records(member_client, record)

        assert response.json()["detail"][0]["loc"] == ["body", "records", 0, record_type, field_name]


async def test_list_field_reports_only_its_first_invalid_item(member_client):
    response = await push_records(member_client, build_record("habit", scheduleHistory=[None] * 4000))

    assert len(response.json()["detail"]) == 1


async def test_profile_update_with_many_unknown_fields_reports_one_error(member_client):
    response = await member_client.patch("/me", json={f"field{index}": 0 for index in range(1000)})

    assert len(response.json()["detail"]) == 1


async def test_error_response_holds_a_limited_number_of_field_errors(member_client):
    response = await push_records(member_client, *[{"type": "task"}] * 500)

    assert len(response.json()["detail"]) == MAX_FIELD_ERROR_COUNT


@pytest.mark.settings(max_records_per_account=2)
class TestRecordLimit:
    async def test_rejection_names_only_the_new_records(self, member_client):
        await push_records(member_client, build_record("task"), build_record("badge"))

        response = await push_records(member_client, build_record("task"), build_record("habit"))

        assert get_error(response) == (422, "record_limit_reached")
        assert [item["loc"] for item in response.json()["detail"]] == [["body", "records", 1]]

    @pytest.mark.parametrize("change", [{"title": "Edited"}, {"deleted": True, "title": "", "steps": []}])
    async def test_full_account_can_edit_and_delete(self, member_client, change):
        await push_records(member_client, build_record("task"), build_record("badge"))
        changed_task = build_record("task", updatedAt=LATER_TIMESTAMP, **change)

        await push_records(member_client, changed_task)

        assert changed_task in (await pull_page(member_client))["records"]

    async def test_repeated_pushes_of_one_record_count_once(self, member_client):
        for _ in range(5):
            await push_records(member_client, build_record("task"))

        assert (await push_records(member_client, build_record("badge"))).status_code == 204

    async def test_parallel_pushes_cannot_exceed_it(self, member_client):
        await asyncio.gather(*(push_records(member_client, task) for task in build_tasks(6)))

        assert len((await pull_page(member_client))["records"]) == 2

    async def test_records_of_another_member_do_not_count(self, member_client, other_member_client):
        await push_records(other_member_client, *build_tasks(2))

        assert (await push_records(member_client, *[build_record("badge")] * 3)).status_code == 204


@pytest.mark.settings(session_requests_per_minute=1)
class TestSessionRequestRate:
    @pytest.mark.parametrize("method", ["GET", "POST"])
    async def test_excess_sync_request_is_refused_with_retry_after(self, member_client, clock, method):
        await pull_page(member_client)
        clock.advance(timedelta(seconds=20))

        response = await member_client.request(method, "/sync")

        assert get_error(response) == (429, "rate_limited")
        assert response.headers["Retry-After"] == "40"

    async def test_requests_are_accepted_again_after_a_minute(self, member_client, clock):
        await pull_page(member_client)
        clock.advance(timedelta(minutes=1))

        assert (await member_client.get("/sync")).status_code == 200

    async def test_another_phone_has_its_own_limit(self, member_client, mailer):
        await pull_page(member_client)
        other_phone_headers = build_auth_headers(await sign_in(member_client, mailer))

        assert (await member_client.get("/sync", headers=other_phone_headers)).status_code == 200


async def test_limits_add_no_statement_to_an_empty_pull(member_client, context):
    statements = record_statements(context)

    await pull_page(member_client)

    assert [statement.split()[0] for statement in statements] == ["SELECT"]


async def test_limits_add_no_statement_to_a_push(member_client, context):
    statements = record_statements(context)

    await push_records(member_client, build_record("task"))

    assert [statement.split()[0] for statement in statements] == ["SELECT", "UPDATE", "INSERT"]
