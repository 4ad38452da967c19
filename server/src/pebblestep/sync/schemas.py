"""Request and response bodies of the sync routes."""

from pydantic import Field

from pebblestep.schemas import ApiModel, Timestamp
from pebblestep.sync.record_schemas import SyncRecord

MAX_PUSH_RECORD_COUNT = 500


class PushRequest(ApiModel):
    records: list[SyncRecord] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class PullResponse(ApiModel):
    records: list[SyncRecord]
    cursor: str
    has_more: bool
    progress: float = Field(description="The fraction of the account's revisions up to `cursor`.")
    server_time: Timestamp


class SubscribeMessage(ApiModel):
    """The first message on the WebSocket. A token in the URL would reach proxy logs."""

    access_token: str
