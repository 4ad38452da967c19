"""Fixed-window rate limiting across all server processes."""

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from pebblestep.context import AppContext
from pebblestep.hashing import compute_keyed_hash
from pebblestep.rate_limits.limit import RateLimit, RateLimitExceededError
from pebblestep.rate_limits.models import RateLimitCounter


def compute_counter_key(context: AppContext, limit: RateLimit, subject: str) -> str:
    return compute_keyed_hash(context, f"{limit.name}:{subject}")


async def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    """Counts one request by `subject`, and raises a 429 once the count exceeds `limit`."""
    now = context.services.clock.get_time()
    key = compute_counter_key(context, limit, subject)
    window_ends_at = now + limit.window
    has_window_ended = RateLimitCounter.window_ends_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, window_ends_at=window_ends_at, request_count=1)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((has_window_ended, 1), else_=RateLimitCounter.request_count + 1),
                "window_ends_at": case(
                    (has_window_ended, window_ends_at), else_=RateLimitCounter.window_ends_at
                ),
            },
        )
        .returning(RateLimitCounter)
    )
    async with context.session_factory.begin() as session:
        counter = (await session.scalars(statement)).one()
    if counter.request_count > limit.max_request_count:
        raise RateLimitExceededError(limit, retry_after=counter.window_ends_at - now)


async def decrement_request_count(context: AppContext, limit: RateLimit, subject: str) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == compute_counter_key(context, limit, subject))
            .values(request_count=RateLimitCounter.request_count - 1)
        )
