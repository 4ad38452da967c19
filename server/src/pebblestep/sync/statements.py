"""The SQL statements of push and pull, built once because building one takes longer than running it."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    Column,
    ColumnElement,
    DateTime,
    Select,
    Table,
    and_,
    bindparam,
    func,
    literal,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, distinct_on, insert

from pebblestep.accounts.models import User
from pebblestep.database import Base
from pebblestep.sync.notifications import build_notify_call
from pebblestep.sync.registry import RECORD_TYPES

# The format of `format_timestamp`.
TIMESTAMP_TEMPLATE = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
TABLES = {
    name: Base.metadata.tables[record_type.row_class.__tablename__]
    for name, record_type in RECORD_TYPES.items()
}


def build_upsert(table: Table) -> Insert:
    """Takes `user_id`, and an array of values for each other column.

    The later `updated_at` wins. A tie keeps the row that came first, so a repeated push changes nothing.
    """
    arrays = {
        column.name: bindparam(column.name, type_=ARRAY(column.type, dimensions=1))
        for column in table.columns
        if column.name != "user_id"
    }
    rows = func.unnest(*arrays.values()).table_valued(*arrays).render_derived()
    # One statement cannot change a row twice.
    latest_rows = (
        select(bindparam("user_id", type_=table.c.user_id.type), rows)
        .ext(distinct_on(rows.c.id))
        .order_by(rows.c.id, rows.c.updated_at.desc(), rows.c.revision)
    )
    statement = insert(table).from_select(["user_id", *arrays], latest_rows)
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={column.name: column for column in statement.excluded if not column.primary_key},
        where=statement.excluded.updated_at > table.c.updated_at,
    )


def build_page_condition(table: Table) -> ColumnElement[bool]:
    return and_(
        table.c.user_id == bindparam("user_id"),
        table.c.revision.between(bindparam("start_revision"), bindparam("end_revision")),
    )


def build_wire_column(column: Column[Any]) -> ColumnElement[Any]:
    """Gives `column` the name and format that it has in a response."""
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_TEMPLATE).label(to_camel(column.name))
    # `decode_row` replaces this column with the fields in it.
    return column if column.name == "encrypted_fields" else column.label(to_camel(column.name))


def build_change_query(table: Table) -> Select[*tuple[Any, ...]]:
    columns = [column for column in table.columns if column.name not in ("user_id", "revision")]
    return select(*map(build_wire_column, columns)).where(build_page_condition(table))


def build_changed_type_query(type_name: str, table: Table) -> Select[str]:
    """ORDER BY keeps the planner on the revision index; with EXISTS it may scan the table."""
    return select(literal(type_name)).where(build_page_condition(table)).order_by(table.c.revision).limit(1)


# Locks the user's row until the commit, so revisions become visible in order.
COUNTER_UPDATE = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(
        sync_revision=User.sync_revision + bindparam("revision_count"),
        record_count_upper_bound=User.record_count_upper_bound + bindparam("record_count"),
    )
    .returning(User.sync_revision, User.record_count_upper_bound, build_notify_call(User.id))
)
UPSERTS = {name: build_upsert(table) for name, table in TABLES.items()}
CHANGE_QUERIES = {name: build_change_query(table) for name, table in TABLES.items()}
# Most pulls hold one record type, so this replaces a round trip to each other table.
CHANGED_TYPES_QUERY = union_all(*(build_changed_type_query(name, table) for name, table in TABLES.items()))
