"""Request and response bodies of the account routes."""

from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from pebblestep.accounts.models import Plan
from pebblestep.schemas import ApiModel, Timestamp

TIME_ZONE_NAMES = available_timezones()
MAX_UPDATE_FIELD_COUNT = 100


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name such as Europe/London")
    return name


class Profile(ApiModel):
    id: UUID
    email: str
    created_at: Timestamp
    birth_year_ok: bool
    disclaimer_accepted_at: Timestamp | None
    timezone: str
    key_id: str | None
    plan: Plan
    premium_expires_at: Timestamp | None


class ProfileUpdate(ApiModel):
    """An omitted or null field keeps its stored value."""

    model_config = ConfigDict(extra="forbid")

    birth_year_ok: bool | None = None
    disclaimer_accepted_at: Timestamp | None = None
    timezone: Annotated[str, AfterValidator(validate_time_zone)] | None = None

    @model_validator(mode="before")
    @classmethod
    def validate_field_count(cls, body: object) -> object:
        """Each unknown field is its own error, and building those for a large body takes seconds."""
        if isinstance(body, dict) and len(body) > MAX_UPDATE_FIELD_COUNT:
            raise ValueError(f"must have at most {MAX_UPDATE_FIELD_COUNT} fields")
        return body


class KeyRegistration(ApiModel):
    key_id: str = Field(pattern=r"^[0-9a-f]{16}$")
