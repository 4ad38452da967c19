"""Request and response bodies of the journal routes."""

from typing import Literal

from pydantic import Field

from pebblestep.schemas import ApiModel, StorableText

MAX_MESSAGE_LENGTH = 2000
MAX_MESSAGES_PER_REQUEST = 20


class ChatMessage(ApiModel):
    role: Literal["user", "ai"]
    text: StorableText = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class Conversation(ApiModel):
    messages: list[ChatMessage] = Field(min_length=1, max_length=MAX_MESSAGES_PER_REQUEST)


class UsageResponse(ApiModel):
    remaining_message_count: int | None = Field(description="Null on the Premium plan, which has no limit.")


class ReplyResponse(UsageResponse):
    text: str


class SummaryResponse(ApiModel):
    text: str
