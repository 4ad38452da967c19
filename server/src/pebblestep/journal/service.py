"""Generates replies and summaries. No database connection is open while the model runs."""

import logging
from datetime import timedelta

from pebblestep.accounts.models import User
from pebblestep.context import AppContext
from pebblestep.errors import ApiError
from pebblestep.journal.instructions import REPLY_INSTRUCTION, SUMMARY_INSTRUCTION, SUMMARY_REQUEST
from pebblestep.journal.language_model import LanguageModelError
from pebblestep.journal.schemas import MAX_MESSAGE_LENGTH, ChatMessage
from pebblestep.journal.usage import reserve_message
from pebblestep.rate_limits.limit import RateLimit
from pebblestep.rate_limits.service import enforce_rate_limit

logger = logging.getLogger(__name__)

REPLIES_PER_USER = RateLimit("journal_replies_per_user", 300, timedelta(hours=1))
SUMMARIES_PER_USER = RateLimit("journal_summaries_per_user", 30, timedelta(days=1))


async def generate_text(context: AppContext, instruction: str, messages: list[ChatMessage]) -> str:
    try:
        text = await context.services.language_model.generate_text(instruction, messages)
    except LanguageModelError as error:
        logger.error("%s", error)
        raise ApiError(503, "language_model_unavailable", "The language model gave no reply") from error
    # The phone sends a reply back as conversation history, where this limit applies.
    return text[:MAX_MESSAGE_LENGTH]


async def generate_reply(context: AppContext, user: User, messages: list[ChatMessage]) -> str:
    if messages[-1].role != "user":
        raise ApiError(422, "invalid_request", "body.messages: The last message must have role=user")
    await enforce_rate_limit(context, REPLIES_PER_USER, str(user.id))
    async with reserve_message(context, user):
        return await generate_text(context, REPLY_INSTRUCTION, messages)


async def generate_summary(context: AppContext, user: User, messages: list[ChatMessage]) -> str:
    await enforce_rate_limit(context, SUMMARIES_PER_USER, str(user.id))
    # llama.cpp continues a trailing assistant message instead of writing a new one.
    summary_request = ChatMessage(role="user", text=SUMMARY_REQUEST)
    return await generate_text(context, SUMMARY_INSTRUCTION, [*messages, summary_request])
