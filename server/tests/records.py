"""One valid record of each type."""

TIMESTAMP = "2027-01-14T09:00:00.000Z"
LATER_TIMESTAMP = "2027-01-14T09:00:00.001Z"
DATE = "2027-01-14"
UUID = "7d0c6f0e-3c1b-4f0a-9d55-1a2b3c4d5e6f"
CIPHERTEXT = "v1.0123456789abcdef.c2VhbGVkIGJ5dGVz"

FIELDS_BY_TYPE = {
    "moodEntry": {
        "id": f"{DATE}:morning",
        "date": DATE,
        "slot": "morning",
        "createdAt": TIMESTAMP,
        "ciphertext": CIPHERTEXT,
    },
    "journalSession": {
        "date": DATE,
        "kind": "chat",
        "createdAt": TIMESTAMP,
        "endedAt": None,
        "userMessageCount": 1,
        "ciphertext": CIPHERTEXT,
    },
    "journalMessage": {"sessionId": UUID, "role": "user", "at": TIMESTAMP, "ciphertext": CIPHERTEXT},
    "safetyPlanItem": {"createdAt": TIMESTAMP, "ciphertext": CIPHERTEXT},
    "habit": {
        "name": "Short walk",
        "icon": "walk",
        "createdAt": TIMESTAMP,
        "weekdays": [1, 3, 5],
        "archived": False,
        "scheduleHistory": [{"startDate": DATE, "weekdays": [1, 3, 5]}],
        "reminderTime": "12:30",
        "showsNameInReminder": False,
    },
    "habitCheck": {
        "id": f"{UUID}:{DATE}",
        "habitId": UUID,
        "date": DATE,
        "done": True,
        "checkedAt": TIMESTAMP,
        "isRestDay": False,
    },
    "task": {
        "title": "Reply to school",
        "steps": [{"id": UUID, "title": "Find the letter", "done": False}],
        "createdAt": TIMESTAMP,
        "dueDate": DATE,
        "status": "open",
        "doneAt": None,
        "doneDate": None,
    },
    "dayPlan": {
        "id": DATE,
        "date": DATE,
        "mode": "home",
        "firstStepId": "home-01",
        "firstStepDone": False,
        "swapsUsed": 0,
        "offeredStepIds": ["home-01"],
    },
    "focusSession": {
        "date": DATE,
        "taskId": None,
        "focusMin": 25,
        "breakMin": 5,
        "startedAt": TIMESTAMP,
        "startHour": 9,
        "phase": "finished",
        "cyclesCompleted": 1,
        "focusedSeconds": 1500,
    },
    "badge": {"id": "first_mood", "unlockedAt": TIMESTAMP},
    "preference": {"id": "morningReminder", "value": "08:00"},
}


def build_record(record_type, **overrides):
    return {
        "type": record_type,
        "id": UUID,
        "updatedAt": TIMESTAMP,
        "deleted": False,
        **FIELDS_BY_TYPE[record_type],
        **overrides,
    }


def build_tasks(task_count):
    return [build_record("task", id=f"task-{index}") for index in range(task_count)]
