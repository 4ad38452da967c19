import pytest

from pebblestep.sync.registry import RECORD_TYPES
from tests.helpers import dump_database, pull_page, push_records
from tests.records import LATER_TIMESTAMP, build_record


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
