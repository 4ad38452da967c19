"""Stores pushed records and lists changes."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import Insert, insert

from pebblestep.accounts.models import User
from pebblestep.context import AppContext
from pebblestep.errors import AccountDeletedError, ApiError
from pebblestep.sync.cursor import Cursor, format_cursor
from pebblestep.sync.models import RecordRow
from pebblestep.sync.notifications import build_notify_call
from pebblestep.sync.record_limit import enforce_record_limit
from pebblestep.sync.record_schemas import Record
from pebblestep.sync.registry import RECORD_TYPES, decode_row, encode_row
from pebblestep.sync.schemas import PullResponse

REVISIONS_PER_PAGE = 2000


def build_upsert(row_class: type[RecordRow]) -> Insert:
    """The later `updated_at` wins and a tie keeps the stored row, so a repeated push changes nothing."""
    statement = insert(row_class)
    return statement.on_conflict_do_update(
        index_elements=[row_class.user_id, row_class.id],
        set_={column.name: column for column in statement.excluded if not column.primary_key},
        where=statement.excluded.updated_at > row_class.updated_at,
    )


async def store_records(context: AppContext, user_id: UUID, records: Sequence[Record]) -> None:
    async with context.engine.begin() as connection:
        # This locks the user's row until the commit, so revisions become visible in order.
        result = await connection.execute(
            update(User)
            .where(User.id == user_id)
            .values(
                sync_revision=User.sync_revision + len(records),
                record_count_upper_bound=User.record_count_upper_bound + len(records),
            )
            .returning(User.sync_revision, User.record_count_upper_bound, build_notify_call(user_id))
        )
        counters = result.one_or_none()
        if counters is None:
            raise AccountDeletedError()
        max_record_count = context.settings.max_records_per_account
        if counters.record_count_upper_bound > max_record_count:
            await enforce_record_limit(connection, user_id, records, max_record_count)

        rows_by_type: dict[str, list[dict[str, Any]]] = defaultdict(list)
        for revision, record in enumerate(records, start=counters.sync_revision - len(records) + 1):
            row = encode_row(context.field_cipher, user_id, record)
            rows_by_type[record.type].append({**row, "user_id": user_id, "revision": revision})
        for type_name, rows in rows_by_type.items():
            await connection.execute(build_upsert(RECORD_TYPES[type_name].row_class), rows)


async def list_changes(context: AppContext, user: User, since: Cursor) -> PullResponse:
    """Reads one range of committed revisions. A row that changes meanwhile moves to a later range."""
    if since.epoch != user.sync_epoch or since.revision > user.sync_revision:
        raise ApiError(409, "sync_epoch_changed", "since belongs to another copy of the database")

    end_revision = min(since.revision + REVISIONS_PER_PAGE, user.sync_revision)
    records: list[dict[str, Any]] = []
    if end_revision > since.revision:
        async with context.engine.connect() as connection:
            for type_name, record_type in RECORD_TYPES.items():
                row_class = record_type.row_class
                result = await connection.execute(
                    select(row_class).where(
                        row_class.user_id == user.id,
                        row_class.revision.between(since.revision + 1, end_revision),
                    )
                )
                records += (
                    decode_row(context.field_cipher, user.id, type_name, row) for row in result.mappings()
                )
    return PullResponse(
        records=records,
        cursor=format_cursor(Cursor(user.sync_epoch, end_revision)),
        has_more=end_revision < user.sync_revision,
        progress=end_revision / user.sync_revision if user.sync_revision else 1,
        server_time=context.services.clock.get_time(),
    )
