"""Starts, checks, extends and revokes auth sessions."""

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from pebblestep.accounts.models import AccountTombstone, User
from pebblestep.auth.models import AuthSession
from pebblestep.auth.schemas import TokenPair
from pebblestep.auth.tokens import TOKEN_LIFETIMES, TokenClaims, TokenKind, create_token_pair, decode_token
from pebblestep.context import AppContext
from pebblestep.errors import AccountDeletedError, ApiError
from pebblestep.sync.notifications import build_notify_call

SESSION_USER_QUERY = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))


async def start_auth_session(context: AppContext, email: str) -> TokenPair:
    """Creates the account on its first sign-in."""
    now = context.services.clock.get_time()
    async with context.session_factory.begin() as session:
        await session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
        user_id = (await session.scalars(select(User.id).where(User.email == email))).one()
        auth_session = AuthSession(user_id=user_id, expires_at=now + TOKEN_LIFETIMES["refresh"])
        session.add(auth_session)
    return create_token_pair(context, auth_session)


def accept_token(context: AppContext, token: str, kind: TokenKind) -> TokenClaims:
    """Checks the signature and the request rate, neither of which reads the database."""
    claims = decode_token(context, token, kind)
    # Counting per account would let a revoked token use up the limit of the member's other phones.
    context.session_rate_limiter.enforce_limit(claims.auth_session_id, context.services.clock.get_time())
    return claims


async def create_rejection_error(connection: AsyncConnection, claims: TokenClaims) -> ApiError:
    if await connection.scalar(select(AccountTombstone.id).filter_by(id=claims.user_id)):
        return AccountDeletedError()
    return ApiError(401, "invalid_token", "The token has expired or its session was revoked")


async def authenticate_user(context: AppContext, claims: TokenClaims) -> User:
    """Runs on every request, so it avoids the cost of an ORM session."""
    now = context.services.clock.get_time()
    async with context.autocommit_engine.connect() as connection:
        result = await connection.execute(SESSION_USER_QUERY, {"auth_session_id": claims.auth_session_id})
        row = result.mappings().one_or_none()
        if row is None or claims.expires_at <= now:
            raise await create_rejection_error(connection, claims)
    return User(**row)


async def extend_auth_session(context: AppContext, claims: TokenClaims) -> TokenPair:
    """Leaves the presented refresh token valid, so a lost response signs nobody out."""
    now = context.services.clock.get_time()
    async with context.session_factory.begin() as session:
        auth_session = await session.get(AuthSession, claims.auth_session_id, with_for_update=True)
        if auth_session is None or claims.expires_at <= now:
            raise await create_rejection_error(await session.connection(), claims)
        auth_session.expires_at = now + TOKEN_LIFETIMES["refresh"]
    return create_token_pair(context, auth_session)


async def revoke_auth_session(context: AppContext, claims: TokenClaims) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
        await session.execute(select(build_notify_call(claims.user_id)))
