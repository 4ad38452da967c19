"""A request rate limit and the error for exceeding it."""

from dataclasses import dataclass
from datetime import timedelta

from pebblestep.errors import ApiError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


class RateLimitExceededError(ApiError):
    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        message = f"{limit.name} allows {limit.max_request_count} requests per {limit.window}"
        super().__init__(429, "rate_limited", message, retry_after)
