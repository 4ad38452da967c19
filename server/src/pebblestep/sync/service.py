"""Stores pushed records and lists changes."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pebblestep.accounts.models import User
from pebblestep.context import AppContext
from pebblestep.errors import AccountDeletedError, ApiError
from pebblestep.schemas import format_timestamp
from pebblestep.sync.cursor import Cursor, format_cursor
from pebblestep.sync.record_limit import enforce_record_limit
from pebblestep.sync.record_schemas import Record
from pebblestep.sync.registry import decode_row, encode_row
from pebblestep.sync.statements import CHANGE_QUERIES, CHANGED_TYPES_QUERY, COUNTER_UPDATE, UPSERTS

REVISIONS_PER_PAGE = 2000
BYTES_PER_REVISION = 1000


def count_revisions(record: Record) -> int:
    """A large record takes several revisions, which limits a page in bytes as well as in records."""
    return 1 + record.estimate_large_field_bytes() // BYTES_PER_REVISION


async def store_records(context: AppContext, user_id: UUID, records: Sequence[Record]) -> None:
    revision_count = sum(map(count_revisions, records))
    async with context.engine.begin() as connection:
        result = await connection.execute(
            COUNTER_UPDATE,
            {"user_id": user_id, "revision_count": revision_count, "record_count": len(records)},
        )
        counters = result.one_or_none()
        if counters is None:
            raise AccountDeletedError()
        max_record_count = context.settings.max_records_per_account
        if counters.record_count_upper_bound > max_record_count:
            await enforce_record_limit(connection, user_id, records, max_record_count)

        rows_by_type: dict[str, list[dict[str, Any]]] = defaultdict(list)
        revision = counters.sync_revision - revision_count
        for record in records:
            revision += count_revisions(record)
            row = encode_row(context.field_cipher, user_id, record)
            rows_by_type[record.type].append({**row, "revision": revision})
        for type_name, rows in rows_by_type.items():
            arrays = {column_name: [row[column_name] for row in rows] for column_name in rows[0]}
            await connection.execute(UPSERTS[type_name], {"user_id": user_id, **arrays})


async def fetch_records(
    context: AppContext, user_id: UUID, start_revision: int, end_revision: int
) -> list[dict[str, Any]]:
    parameters = {"user_id": user_id, "start_revision": start_revision, "end_revision": end_revision}
    records: list[dict[str, Any]] = []
    async with context.autocommit_engine.connect() as connection:
        for type_name in await connection.scalars(CHANGED_TYPES_QUERY, parameters):
            result = await connection.execute(CHANGE_QUERIES[type_name], parameters)
            # Several times faster than copying each row of `result.mappings()`.
            column_names = list(result.keys())
            rows = (dict(zip(column_names, values, strict=True)) for values in result.all())
            records += (decode_row(context.field_cipher, user_id, type_name, row) for row in rows)
    return records


async def list_changes(context: AppContext, user: User, since: Cursor) -> dict[str, Any]:
    """Returns a `PullResponse` in the wire format.

    Reads one range of committed revisions. A row that changes meanwhile moves to a later range.
    """
    if since.epoch != user.sync_epoch or since.revision > user.sync_revision:
        raise ApiError(409, "sync_epoch_changed", "since belongs to another copy of the database")

    end_revision = min(since.revision + REVISIONS_PER_PAGE, user.sync_revision)
    has_changes = end_revision > since.revision
    records = await fetch_records(context, user.id, since.revision + 1, end_revision) if has_changes else []
    return {
        "records": records,
        "cursor": format_cursor(Cursor(user.sync_epoch, end_revision)),
        "hasMore": end_revision < user.sync_revision,
        "progress": end_revision / user.sync_revision if user.sync_revision else 1.0,
        "serverTime": format_timestamp(context.services.clock.get_time()),
    }
