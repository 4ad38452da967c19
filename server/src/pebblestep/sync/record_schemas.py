"""The wire format of each record type."""

from typing import Annotated, Literal, Self

from pydantic import (
    ConfigDict,
    Field,
    StrictBool,
    StrictInt,
    ValidationInfo,
    field_validator,
    model_validator,
)

from pebblestep.schemas import ApiModel, CalendarDate, StorableText, Timestamp

MAX_CIPHERTEXT_LENGTH = 100_000
MAX_SCHEDULE_PERIOD_BYTES = 54

Identifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9_:-]{1,80}$")]
# `fail_fast` stops at a list's first invalid item. Reporting all of them in a large body takes seconds.
Weekdays = Annotated[list[Annotated[int, Field(ge=0, le=6)]], Field(max_length=7, fail_fast=True)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Ciphertext = Annotated[
    str, Field(pattern=r"^v[0-9]+\.[0-9a-f]{16}\.[A-Za-z0-9+/]+={0,2}$", max_length=MAX_CIPHERTEXT_LENGTH)
]


def require_value_unless_deleted(value: str | None, info: ValidationInfo) -> str | None:
    if not value and not info.data.get("deleted"):
        raise ValueError("must not be empty unless deleted is true")
    return value


class Record(ApiModel):
    type: str
    id: Identifier
    updated_at: Timestamp
    deleted: bool

    def estimate_large_field_bytes(self) -> int:
        """Returns the JSON size of the fields that can exceed a few kilobytes."""
        return 0


class NaturalIdRecord(Record):
    """Its id derives from its fields, so the same action on two offline phones is one record."""

    def get_natural_id(self) -> str:
        raise NotImplementedError

    @model_validator(mode="after")
    def validate_id(self) -> Self:
        if self.id != self.get_natural_id():
            raise ValueError(f"id must be {self.get_natural_id()}")
        return self


class EndToEndEncryptedRecord(Record):
    ciphertext: Ciphertext | None

    _validate_ciphertext = field_validator("ciphertext")(require_value_unless_deleted)

    def estimate_large_field_bytes(self) -> int:
        return len(self.ciphertext or "")


class MoodEntry(EndToEndEncryptedRecord, NaturalIdRecord):
    type: Literal["moodEntry"]
    date: CalendarDate
    slot: Literal["morning", "evening"]
    created_at: Timestamp

    def get_natural_id(self) -> str:
        return f"{self.date}:{self.slot}"


class JournalSession(EndToEndEncryptedRecord):
    type: Literal["journalSession"]
    date: CalendarDate
    kind: Literal["chat", "note"]
    created_at: Timestamp
    ended_at: Timestamp | None
    user_message_count: int = Field(ge=0, le=100_000)


class JournalMessage(EndToEndEncryptedRecord):
    type: Literal["journalMessage"]
    session_id: Identifier
    role: Literal["user", "ai"]
    at: Timestamp


class SafetyPlanItem(EndToEndEncryptedRecord):
    type: Literal["safetyPlanItem"]
    created_at: Timestamp


class SchedulePeriod(ApiModel):
    """The active weekdays from `startDate` until the next period. A pause has no weekdays."""

    # Stored as JSON, which a pull returns unchanged.
    model_config = ConfigDict(serialize_by_alias=True)

    start_date: CalendarDate
    weekdays: Weekdays


class Habit(Record):
    type: Literal["habit"]
    name: StorableText = Field(max_length=40)
    icon: StorableText = Field(max_length=40)
    created_at: Timestamp
    weekdays: Weekdays = Field(min_length=1, description="The chosen days. 0 is Sunday.")
    archived: bool = Field(description="True while the habit is paused.")
    schedule_history: list[SchedulePeriod] = Field(max_length=4000, fail_fast=True)
    reminder_time: TimeOfDay | None
    shows_name_in_reminder: bool

    _validate_name = field_validator("name")(require_value_unless_deleted)

    def estimate_large_field_bytes(self) -> int:
        return len(self.schedule_history) * MAX_SCHEDULE_PERIOD_BYTES


class HabitCheck(NaturalIdRecord):
    type: Literal["habitCheck"]
    habit_id: Identifier
    date: CalendarDate
    done: bool
    checked_at: Timestamp | None
    is_rest_day: bool

    def get_natural_id(self) -> str:
        return f"{self.habit_id}:{self.date}"


class TaskStep(ApiModel):
    id: Identifier
    title: StorableText = Field(min_length=1, max_length=100)
    done: bool


class Task(Record):
    type: Literal["task"]
    title: StorableText = Field(max_length=100)
    steps: list[TaskStep] = Field(max_length=5)
    created_at: Timestamp
    due_date: CalendarDate | None
    status: Literal["open", "done"]
    done_at: Timestamp | None
    done_date: CalendarDate | None = Field(description="The app date of `doneAt` where it was recorded.")

    _validate_title = field_validator("title")(require_value_unless_deleted)


class DayPlan(NaturalIdRecord):
    type: Literal["dayPlan"]
    date: CalendarDate
    mode: Literal["home", "office", "school", "study", "chores_childcare", "rest"]
    first_step_id: Identifier
    first_step_done: bool
    swaps_used: int = Field(ge=0, le=2)
    offered_step_ids: list[Identifier] = Field(max_length=50, fail_fast=True)

    def get_natural_id(self) -> str:
        return str(self.date)


class FocusSession(Record):
    type: Literal["focusSession"]
    date: CalendarDate
    task_id: Identifier | None
    focus_min: int = Field(ge=1, le=90)
    break_min: int = Field(ge=1, le=30)
    started_at: Timestamp
    start_hour: int = Field(ge=0, le=23, description="The local hour of `startedAt` where it was recorded.")
    phase: Literal["focus", "break", "finished", "abandoned"]
    cycles_completed: int = Field(ge=0, le=10_000)
    focused_seconds: int = Field(ge=0, le=10_000_000)


class Badge(Record):
    type: Literal["badge"]
    unlocked_at: Timestamp


class Preference(Record):
    type: Literal["preference"]
    value: (
        StrictBool
        | Annotated[StrictInt, Field(ge=0, le=1_000_000)]
        | Annotated[StorableText, Field(max_length=100)]
        | None
    )


SyncRecord = Annotated[
    MoodEntry
    | JournalSession
    | JournalMessage
    | SafetyPlanItem
    | Habit
    | HabitCheck
    | Task
    | DayPlan
    | FocusSession
    | Badge
    | Preference,
    Field(discriminator="type"),
]
