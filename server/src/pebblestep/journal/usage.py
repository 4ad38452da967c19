"""Counts a free member's messages per local date."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from pebblestep.accounts.models import User
from pebblestep.context import AppContext
from pebblestep.errors import ApiError
from pebblestep.journal.models import JournalUsage

FREE_DAILY_MESSAGE_LIMIT = 10


def get_local_date(user: User, now: datetime) -> date:
    return now.astimezone(ZoneInfo(user.timezone)).date()


async def get_remaining_message_count(context: AppContext, user: User) -> int | None:
    now = context.services.clock.get_time()
    if user.get_plan(now) == "premium":
        return None
    async with context.session_factory() as session:
        usage = await session.get(JournalUsage, (user.id, get_local_date(user, now)))
    return FREE_DAILY_MESSAGE_LIMIT - (usage.message_count if usage else 0)


@asynccontextmanager
async def reserve_message(context: AppContext, user: User) -> AsyncIterator[None]:
    """Counts one message before the block runs, and takes it back if the block raises."""
    now = context.services.clock.get_time()
    if user.get_plan(now) == "premium":
        yield
        return

    primary_key = {"user_id": user.id, "local_date": get_local_date(user, now)}
    async with context.session_factory.begin() as session:
        message_count = await session.scalar(
            insert(JournalUsage)
            .values(**primary_key, message_count=1)
            .on_conflict_do_update(
                index_elements=list(primary_key),
                set_={"message_count": JournalUsage.message_count + 1},
                where=JournalUsage.message_count < FREE_DAILY_MESSAGE_LIMIT,
            )
            .returning(JournalUsage.message_count)
        )
    if message_count is None:
        raise ApiError(
            429, "journal_limit_reached", f"The free plan allows {FREE_DAILY_MESSAGE_LIMIT} messages per day"
        )
    try:
        yield
    except Exception:
        async with context.session_factory.begin() as session:
            await session.execute(
                update(JournalUsage)
                .filter_by(**primary_key)
                .values(message_count=JournalUsage.message_count - 1)
            )
        raise
