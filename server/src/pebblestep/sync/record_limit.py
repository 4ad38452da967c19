"""Limits the number of records in an account."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from pebblestep.accounts.models import User
from pebblestep.errors import ApiError, FieldError
from pebblestep.sync.record_schemas import Record
from pebblestep.sync.registry import RECORD_TYPES


async def count_stored_records(connection: AsyncConnection, user_id: UUID) -> int:
    record_count = 0
    for record_type in RECORD_TYPES.values():
        result = await connection.execute(
            select(func.count()).where(record_type.row_class.user_id == user_id)
        )
        record_count += result.scalar_one()
    return record_count


async def find_new_keys(
    connection: AsyncConnection, user_id: UUID, records: Sequence[Record]
) -> set[tuple[str, str]]:
    """Returns the type and id of each of `records` that has no row yet."""
    keys = {(record.type, record.id) for record in records}
    record_ids = [record.id for record in records]
    for type_name in {record.type for record in records}:
        row_class = RECORD_TYPES[type_name].row_class
        stored_ids = await connection.scalars(
            select(row_class.id).where(row_class.user_id == user_id, row_class.id.in_(record_ids))
        )
        keys -= {(type_name, record_id) for record_id in stored_ids}
    return keys


async def enforce_record_limit(
    connection: AsyncConnection, user_id: UUID, records: Sequence[Record], max_record_count: int
) -> None:
    """Raises a 422 that names the new records if they do not fit. Otherwise stores the exact count."""
    new_keys = await find_new_keys(connection, user_id, records)
    record_count = await count_stored_records(connection, user_id) + len(new_keys)
    if new_keys and record_count > max_record_count:
        message = f"An account holds at most {max_record_count} records"
        detail = [
            FieldError(loc=["body", "records", index], msg=message)
            for index, record in enumerate(records)
            if (record.type, record.id) in new_keys
        ]
        raise ApiError(422, "record_limit_reached", message, detail=detail)
    await connection.execute(
        update(User).where(User.id == user_id).values(record_count_upper_bound=record_count)
    )
