"""A phone's position in an account's change history. Clients treat its text as opaque."""

from dataclasses import dataclass
from uuid import UUID

CURSOR_PATTERN = r"^[0-9a-f]{32}-[0-9]{1,18}$"


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    revision: int


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.epoch.hex}-{cursor.revision}"


def parse_cursor(text: str) -> Cursor:
    epoch, revision = text.split("-")
    return Cursor(UUID(epoch), int(revision))
