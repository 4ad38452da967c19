"""Request bodies of the billing routes."""

from pydantic import Field

from pebblestep.schemas import ApiModel, StorableText


class EntitlementRequest(ApiModel):
    receipt: StorableText = Field(min_length=1, max_length=20_000)
