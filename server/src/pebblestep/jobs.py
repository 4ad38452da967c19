"""Background jobs. Each is an idempotent DELETE, so any number of processes can run it at once."""

from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete

from pebblestep.accounts.models import AccountTombstone
from pebblestep.auth.models import AuthSession, SignInChallenge
from pebblestep.context import AppContext
from pebblestep.journal.models import JournalUsage
from pebblestep.rate_limits.models import RateLimitCounter

# One day under the promised 30 days leaves room for downtime.
TOMBSTONE_RETENTION = timedelta(days=29)
# Outlasts the sign-in lock, so that the cleanup cannot lift one.
CHALLENGE_RETENTION = timedelta(days=1)
# Covers the earliest local date in any time zone.
JOURNAL_USAGE_RETENTION = timedelta(days=2)


async def delete_expired_rows(context: AppContext) -> None:
    now = context.services.clock.get_time()
    statements = [
        delete(AccountTombstone).where(AccountTombstone.deleted_at <= now - TOMBSTONE_RETENTION),
        delete(SignInChallenge).where(SignInChallenge.expires_at <= now - CHALLENGE_RETENTION),
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.window_ends_at <= now),
        delete(JournalUsage).where(JournalUsage.local_date < (now - JOURNAL_USAGE_RETENTION).date()),
    ]
    for statement in statements:
        async with context.session_factory.begin() as session:
            await session.execute(statement)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(delete_expired_rows, "cron", minute=0, args=[context], misfire_grace_time=None)
    return scheduler
