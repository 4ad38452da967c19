"""Pairs each record type with its table, and converts between records and rows."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic_core import from_json, to_json

from pebblestep.sync import models
from pebblestep.sync.field_cipher import FieldCipher
from pebblestep.sync.record_schemas import EndToEndEncryptedRecord, Record


@dataclass(frozen=True)
class RecordType:
    row_class: type[models.RecordRow]
    # The fields stored together in `encrypted_fields`, each with the value it has once deleted.
    encrypted_fields: Mapping[str, Any] = field(default_factory=dict)


RECORD_TYPES = {
    "moodEntry": RecordType(models.MoodEntryRow),
    "journalSession": RecordType(models.JournalSessionRow),
    "journalMessage": RecordType(models.JournalMessageRow),
    "safetyPlanItem": RecordType(models.SafetyPlanItemRow),
    "habit": RecordType(models.HabitRow, encrypted_fields={"name": "", "icon": ""}),
    "habitCheck": RecordType(models.HabitCheckRow),
    "task": RecordType(models.TaskRow, encrypted_fields={"title": "", "steps": []}),
    "dayPlan": RecordType(models.DayPlanRow),
    "focusSession": RecordType(models.FocusSessionRow),
    "badge": RecordType(models.BadgeRow),
    "preference": RecordType(models.PreferenceRow),
}


def build_associated_data(user_id: UUID, type_name: str, record_id: str) -> bytes:
    return f"{user_id}/{type_name}/{record_id}".encode()


def encode_row(cipher: FieldCipher, user_id: UUID, record: Record) -> dict[str, Any]:
    """Returns the column values of `record`, without the user's text if it is deleted."""
    # Ten times faster than `model_dump`. A nested model is serialised later, as JSON.
    row = dict(vars(record))
    del row["type"]
    private_values = {name: row.pop(name) for name in RECORD_TYPES[record.type].encrypted_fields}
    if private_values:
        associated_data = build_associated_data(user_id, record.type, record.id)
        row["encrypted_fields"] = (
            None if record.deleted else cipher.encrypt_value(to_json(private_values), associated_data)
        )
    if record.deleted and isinstance(record, EndToEndEncryptedRecord):
        row["ciphertext"] = None
    return row


def decode_row(cipher: FieldCipher, user_id: UUID, type_name: str, row: Mapping[str, Any]) -> dict[str, Any]:
    """Returns the record fields of `row`."""
    fields = {**row, "type": type_name}
    stored_value = fields.pop("encrypted_fields", None)
    if stored_value is None:
        fields.update(RECORD_TYPES[type_name].encrypted_fields)
    else:
        associated_data = build_associated_data(user_id, type_name, row["id"])
        fields.update(from_json(cipher.decrypt_value(stored_value, associated_data)))
    return fields
