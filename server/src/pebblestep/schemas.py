"""The base model and field types of the HTTP API."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


def format_timestamp(value: datetime) -> str:
    """Matches JavaScript's `toISOString`, so a client can compare timestamps as strings."""
    utc_value = value.astimezone(UTC)
    return f"{utc_value.date().isoformat()}T{utc_value.time().isoformat('milliseconds')}Z"


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[
    date,
    Field(ge=date(1900, 1, 1), lt=date(9999, 1, 1)),
    WithJsonSchema({"type": "string", "format": "date"}),
]
# PostgreSQL text cannot hold NUL. Pydantic also rejects lone surrogates in a constrained string.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
