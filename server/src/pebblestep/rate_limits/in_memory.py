"""Fixed-window rate limiting within one process, for requests too frequent to count in PostgreSQL."""

from collections import Counter
from collections.abc import Hashable
from datetime import UTC, datetime

from pebblestep.rate_limits.limit import RateLimit, RateLimitExceededError


class InMemoryRateLimiter:
    """All subjects share one window, so memory is released each time it ends."""

    def __init__(self, limit: RateLimit) -> None:
        self._limit = limit
        self._window_ends_at = datetime.min.replace(tzinfo=UTC)
        self._request_counts: Counter[Hashable] = Counter()

    def enforce_limit(self, subject: Hashable, now: datetime) -> None:
        """Counts one request by `subject`, and raises a 429 once the count exceeds the limit."""
        if self._window_ends_at <= now:
            self._window_ends_at = now + self._limit.window
            self._request_counts.clear()
        self._request_counts[subject] += 1
        if self._request_counts[subject] > self._limit.max_request_count:
            raise RateLimitExceededError(self._limit, retry_after=self._window_ends_at - now)
