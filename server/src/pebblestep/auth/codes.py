"""Issues and checks email sign-in codes."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from pebblestep.auth.mailer import MailDeliveryError
from pebblestep.auth.models import SignInChallenge
from pebblestep.context import AppContext
from pebblestep.errors import ApiError
from pebblestep.hashing import compute_keyed_hash
from pebblestep.rate_limits.limit import RateLimit
from pebblestep.rate_limits.service import decrement_request_count, enforce_rate_limit

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILED_ATTEMPT_COUNT = 5
CODES_PER_ADDRESS = RateLimit("codes_per_address", 10, timedelta(days=1))


async def enforce_client_rate_limit(context: AppContext, limit_name: str, client_host: str) -> None:
    max_request_count = context.settings.sign_in_requests_per_minute
    await enforce_rate_limit(
        context, RateLimit(limit_name, max_request_count, timedelta(minutes=1)), client_host
    )


def raise_if_locked(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.locked_until is not None and challenge.locked_until > now:
        raise ApiError(
            429,
            "sign_in_locked",
            f"Sign-in is locked after {MAX_FAILED_ATTEMPT_COUNT} wrong codes",
            retry_after=challenge.locked_until - now,
        )


async def send_code(context: AppContext, email: str, client_host: str) -> None:
    now = context.services.clock.get_time()
    email_hash = compute_keyed_hash(context, email)
    await enforce_client_rate_limit(context, "codes_per_client", client_host)
    async with context.session_factory() as session:
        if challenge := await session.get(SignInChallenge, email_hash):
            raise_if_locked(challenge, now)
    await enforce_rate_limit(context, CODES_PER_ADDRESS, email)

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await context.services.mailer.send_sign_in_code(email, code)
    except MailDeliveryError as error:
        logger.error("%s", error)
        # Retries during a mail outage must not lock the address for a day.
        await decrement_request_count(context, CODES_PER_ADDRESS, email)
        raise ApiError(503, "mail_unavailable", "The sign-in code could not be sent") from error

    # Stored after delivery, so a failed delivery leaves the previous code valid.
    values = {"code_hash": compute_keyed_hash(context, f"{email}:{code}"), "expires_at": now + CODE_LIFETIME}
    async with context.session_factory.begin() as session:
        await session.execute(
            insert(SignInChallenge)
            .values(email_hash=email_hash, **values)
            .on_conflict_do_update(index_elements=[SignInChallenge.email_hash], set_=values)
        )


async def consume_code(context: AppContext, email: str, code: str, client_host: str) -> bool:
    """Returns whether `code` was valid. The row lock serialises parallel attempts."""
    await enforce_client_rate_limit(context, "verifications_per_client", client_host)
    now = context.services.clock.get_time()
    async with context.session_factory.begin() as session:
        challenge = await session.get(
            SignInChallenge, compute_keyed_hash(context, email), with_for_update=True
        )
        if challenge is None:
            return False
        raise_if_locked(challenge, now)
        if challenge.code_hash is None or challenge.expires_at <= now:
            return False
        if hmac.compare_digest(challenge.code_hash, compute_keyed_hash(context, f"{email}:{code}")):
            await session.delete(challenge)
            return True

        challenge.failed_attempt_count += 1
        if challenge.failed_attempt_count == MAX_FAILED_ATTEMPT_COUNT:
            challenge.code_hash = None
            challenge.failed_attempt_count = 0
            challenge.locked_until = now + LOCK_DURATION
        return False
