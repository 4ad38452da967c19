"""Journal routes."""

from fastapi import APIRouter

from pebblestep.auth.dependencies import CurrentUser
from pebblestep.context import Context
from pebblestep.journal import service
from pebblestep.journal.schemas import Conversation, ReplyResponse, SummaryResponse, UsageResponse
from pebblestep.journal.usage import get_remaining_message_count

router = APIRouter(prefix="/journal", tags=["journal"])


@router.post("/reply")
async def create_reply(body: Conversation, user: CurrentUser, context: Context) -> ReplyResponse:
    text = await service.generate_reply(context, user, body.messages)
    return ReplyResponse(text=text, remaining_message_count=await get_remaining_message_count(context, user))


@router.post("/summary")
async def create_summary(body: Conversation, user: CurrentUser, context: Context) -> SummaryResponse:
    return SummaryResponse(text=await service.generate_summary(context, user, body.messages))


@router.get("/usage")
async def get_usage(user: CurrentUser, context: Context) -> UsageResponse:
    return UsageResponse(remaining_message_count=await get_remaining_message_count(context, user))
