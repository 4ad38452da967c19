"""One table per record type. No record references another, because a child may arrive first."""

import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from pebblestep.database import Base


class RecordRow(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)
    updated_at: Mapped[dt.datetime] = mapped_column(sort_order=-1)
    deleted: Mapped[bool] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "user_id", "revision"),)


class EndToEndEncryptedRow(RecordRow):
    __abstract__ = True

    ciphertext: Mapped[str | None]


class MoodEntryRow(EndToEndEncryptedRow):
    __tablename__ = "mood_entries"

    date: Mapped[dt.date]
    slot: Mapped[str]
    created_at: Mapped[dt.datetime]


class JournalSessionRow(EndToEndEncryptedRow):
    __tablename__ = "journal_sessions"

    date: Mapped[dt.date]
    kind: Mapped[str]
    created_at: Mapped[dt.datetime]
    ended_at: Mapped[dt.datetime | None]
    user_message_count: Mapped[int]


class JournalMessageRow(EndToEndEncryptedRow):
    __tablename__ = "journal_messages"

    session_id: Mapped[str]
    role: Mapped[str]
    at: Mapped[dt.datetime]


class SafetyPlanItemRow(EndToEndEncryptedRow):
    __tablename__ = "safety_plan_items"

    created_at: Mapped[dt.datetime]


class HabitRow(RecordRow):
    __tablename__ = "habits"

    encrypted_fields: Mapped[bytes | None]
    created_at: Mapped[dt.datetime]
    weekdays: Mapped[list[int]] = mapped_column(JSONB)
    archived: Mapped[bool]
    schedule_history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    reminder_time: Mapped[str | None]
    shows_name_in_reminder: Mapped[bool]


class HabitCheckRow(RecordRow):
    __tablename__ = "habit_checks"

    habit_id: Mapped[str]
    date: Mapped[dt.date]
    done: Mapped[bool]
    checked_at: Mapped[dt.datetime | None]
    is_rest_day: Mapped[bool]


class TaskRow(RecordRow):
    __tablename__ = "tasks"

    encrypted_fields: Mapped[bytes | None]
    created_at: Mapped[dt.datetime]
    due_date: Mapped[dt.date | None]
    status: Mapped[str]
    done_at: Mapped[dt.datetime | None]
    done_date: Mapped[dt.date | None]


class DayPlanRow(RecordRow):
    __tablename__ = "day_plans"

    date: Mapped[dt.date]
    mode: Mapped[str]
    first_step_id: Mapped[str]
    first_step_done: Mapped[bool]
    swaps_used: Mapped[int]
    offered_step_ids: Mapped[list[str]] = mapped_column(JSONB)


class FocusSessionRow(RecordRow):
    __tablename__ = "focus_sessions"

    date: Mapped[dt.date]
    task_id: Mapped[str | None]
    focus_min: Mapped[int]
    break_min: Mapped[int]
    started_at: Mapped[dt.datetime]
    start_hour: Mapped[int]
    phase: Mapped[str]
    cycles_completed: Mapped[int]
    focused_seconds: Mapped[int]


class BadgeRow(RecordRow):
    __tablename__ = "badges"

    unlocked_at: Mapped[dt.datetime]


class PreferenceRow(RecordRow):
    __tablename__ = "preferences"

    value: Mapped[Any] = mapped_column(JSONB)
