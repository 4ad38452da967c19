import asyncio
from operator import itemgetter
from uuid import uuid4

import hypothesis
import pytest
from hypothesis import strategies

from pebblestep.sync import service
from pebblestep.sync.registry import RECORD_TYPES
from tests.helpers import (
    build_auth_headers,
    dump_database,
    get_error,
    pull_page,
    push_records,
    sign_in,
    wait_for_blocked_queries,
)
from tests.records import CIPHERTEXT, DATE, LATER_TIMESTAMP, build_record, build_tasks


@pytest.mark.parametrize("record_type", RECORD_TYPES)
async def test_pull_returns_a_pushed_record_unchanged(member_client, record_type):
    record = build_record(record_type)

    await push_records(member_client, record)

    assert (await pull_page(member_client))["records"] == [record]


@pytest.mark.parametrize("value", [None, True, 25, "25"])
async def test_preference_value_keeps_its_json_type(member_client, value):
    await push_records(member_client, build_record("preference", value=value))

    [record] = (await pull_page(member_client))["records"]

    assert repr(record["value"]) == repr(value)


@pytest.mark.parametrize(
    "timestamp", ["2027-01-14T09:00:00Z", "2027-01-14T09:00:00.000999Z", "2027-01-15T08:59:00+23:59"]
)
async def test_pull_returns_a_timestamp_in_utc_with_milliseconds(member_client, timestamp):
    await push_records(member_client, build_record("badge", unlockedAt=timestamp))

    [record] = (await pull_page(member_client))["records"]

    assert record["unlockedAt"] == "2027-01-14T09:00:00.000Z"


async def test_batch_keeps_lists_of_different_lengths_apart(member_client):
    habits = [build_record("habit", id="a", weekdays=[1], scheduleHistory=[]), build_record("habit", id="b")]

    await push_records(member_client, *habits)

    assert (await pull_page(member_client))["records"] == habits


async def test_later_updated_at_wins_when_it_arrives_first(member_client):
    later_task = build_record("task", title="Later", updatedAt=LATER_TIMESTAMP)
    await push_records(member_client, later_task)

    await push_records(member_client, build_record("task", title="Earlier"))

    assert (await pull_page(member_client))["records"] == [later_task]


async def test_equal_updated_at_keeps_the_stored_record(member_client):
    stored_task = build_record("task", title="Stored")
    await push_records(member_client, stored_task)

    await push_records(member_client, build_record("task", title="Other"))

    assert (await pull_page(member_client))["records"] == [stored_task]


async def test_repeated_push_is_not_a_change(member_client):
    await push_records(member_client, build_record("moodEntry"))
    cursor = (await pull_page(member_client))["cursor"]

    await push_records(member_client, build_record("moodEntry"))

    assert (await pull_page(member_client, cursor))["records"] == []


async def test_database_holds_no_readable_task_title(member_client, context):
    (await push_records(member_client, build_record("task", title="Reply to school"))).raise_for_status()

    assert "Reply to school" not in str(await dump_database(context))


async def test_invalid_record_is_named_by_index_and_field(member_client):
    response = await push_records(member_client, build_record("task"), build_record("habit", name="x" * 41))

    assert response.json()["detail"][0]["loc"] == ["body", "records", 1, "habit", "name"]


async def test_batch_with_an_invalid_record_stores_nothing(member_client):
    await push_records(member_client, build_record("task"), build_record("habit", name=""))

    assert (await pull_page(member_client))["records"] == []


@pytest.mark.parametrize("record_type", ["moodEntry", "habitCheck", "dayPlan"])
async def test_natural_id_must_match_its_fields(member_client, record_type):
    response = await push_records(member_client, build_record(record_type, date="2027-01-15"))

    assert get_error(response) == (422, "invalid_request")


async def test_pull_reports_the_server_time(member_client):
    assert (await pull_page(member_client))["serverTime"] == "2027-01-14T09:00:00.000Z"


@pytest.mark.parametrize(
    ("record_type", "erased_fields"),
    [
        ("moodEntry", {"ciphertext": None}),
        ("journalSession", {"ciphertext": None}),
        ("journalMessage", {"ciphertext": None}),
        ("safetyPlanItem", {"ciphertext": None}),
        ("habit", {"name": "", "icon": ""}),
        ("task", {"title": "", "steps": []}),
    ],
)
async def test_deletion_erases_the_text_and_keeps_the_other_fields(member_client, record_type, erased_fields):
    await push_records(member_client, build_record(record_type))
    deleted_record = build_record(record_type, deleted=True, updatedAt=LATER_TIMESTAMP)

    await push_records(member_client, deleted_record)

    assert (await pull_page(member_client))["records"] == [deleted_record | erased_fields]


async def test_pages_return_every_record_once(member_client, monkeypatch):
    monkeypatch.setattr(service, "REVISIONS_PER_PAGE", 3)
    await push_records(member_client, *build_tasks(4))

    first_page = await pull_page(member_client)
    last_page = await pull_page(member_client, first_page["cursor"])

    assert sorted(first_page["records"] + last_page["records"], key=itemgetter("id")) == build_tasks(4)
    assert [(page["hasMore"], page["progress"]) for page in (first_page, last_page)] == [
        (True, 0.75),
        (False, 1),
    ]


@pytest.mark.parametrize(
    "large_record",
    [
        pytest.param(build_record("journalSession", ciphertext=CIPHERTEXT.ljust(100_000, "A")), id="note"),
        pytest.param(
            build_record("habit", scheduleHistory=[{"startDate": DATE, "weekdays": list(range(7))}] * 2000),
            id="habit",
        ),
    ],
)
async def test_large_records_are_split_into_pages_of_two_megabytes(member_client, large_record):
    for index in range(30):
        await push_records(member_client, large_record | {"id": f"record-{index}"})

    response = await member_client.get("/sync")
    last_page = await pull_page(member_client, response.json()["cursor"])

    assert len(response.content) < 2_000_000
    assert len(response.json()["records"] + last_page["records"]) == 30


async def test_record_edited_between_pages_arrives_on_a_later_page(member_client, monkeypatch):
    monkeypatch.setattr(service, "REVISIONS_PER_PAGE", 3)
    await push_records(member_client, *build_tasks(4))
    first_page = await pull_page(member_client)
    edited_task = first_page["records"][0] | {"title": "Edited", "updatedAt": LATER_TIMESTAMP}

    await push_records(member_client, edited_task)

    assert edited_task in (await pull_page(member_client, first_page["cursor"]))["records"]


async def test_cursor_does_not_skip_a_slow_push_that_started_before_a_fast_one(member_client, database):
    async with database.transaction():
        await database.execute("LOCK TABLE tasks IN SHARE MODE")
        slow_push = asyncio.create_task(push_records(member_client, build_record("task")))
        await wait_for_blocked_queries(database, 1)
        fast_push = asyncio.create_task(push_records(member_client, build_record("badge")))
        await wait_for_blocked_queries(database, 2)
        cursor = (await pull_page(member_client))["cursor"]
    await asyncio.gather(slow_push, fast_push)

    page = await pull_page(member_client, cursor)

    assert page["records"] == [build_record("task"), build_record("badge")]


async def test_cursor_ahead_of_the_database_is_refused(member_client, database):
    await push_records(member_client, build_record("task"))
    cursor = (await pull_page(member_client))["cursor"]
    await database.execute("UPDATE users SET sync_revision = 0")

    response = await member_client.get("/sync", params={"since": cursor})

    assert get_error(response) == (409, "sync_epoch_changed")


# Few ids and timestamps, so that conflicts, ties and duplicates within a batch are common.
TASK_VERSIONS = strategies.builds(
    build_record,
    strategies.just("task"),
    id=strategies.sampled_from(["a", "b", "c"]),
    updatedAt=strategies.sampled_from([f"2027-01-14T09:00:00.00{digit}Z" for digit in range(4)]),
    title=strategies.text(strategies.characters(codec="utf-8", min_codepoint=1), min_size=1, max_size=100),
)


@hypothesis.settings(max_examples=30)
@hypothesis.given(batches=strategies.lists(strategies.lists(TASK_VERSIONS, max_size=5), max_size=5))
async def test_incremental_pulls_end_with_the_first_latest_version_of_each_record(client, mailer, batches):
    client.headers.update(build_auth_headers(await sign_in(client, mailer, f"{uuid4()}@example.com")))
    pulled_by_id = {}
    cursor = None

    for batch in batches:
        (await push_records(client, *batch)).raise_for_status()
        page = await pull_page(client, cursor)
        pulled_by_id |= {record["id"]: record for record in page["records"]}
        cursor = page["cursor"]

    versions = [record for batch in batches for record in batch]
    assert pulled_by_id == {
        record_id: max(
            (record for record in versions if record["id"] == record_id), key=itemgetter("updatedAt")
        )
        for record_id in {record["id"] for record in versions}
    }
