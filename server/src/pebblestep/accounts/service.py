"""Reads, changes and deletes accounts."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from pebblestep.accounts.models import AccountTombstone, User
from pebblestep.accounts.schemas import Profile
from pebblestep.context import AppContext
from pebblestep.errors import AccountDeletedError
from pebblestep.sync.notifications import build_notify_call


def build_profile(context: AppContext, user: User) -> Profile:
    return Profile(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        birth_year_ok=user.birth_year_ok,
        disclaimer_accepted_at=user.disclaimer_accepted_at,
        timezone=user.timezone,
        key_id=user.key_id,
        plan=user.get_plan(context.services.clock.get_time()),
        premium_expires_at=user.premium_expires_at,
    )


async def update_user(context: AppContext, user: User, values: dict[str, Any]) -> User:
    if not values:
        return user
    async with context.session_factory.begin() as session:
        updated_user = await session.scalar(
            update(User).where(User.id == user.id).values(values).returning(User)
        )
    if updated_user is None:
        raise AccountDeletedError()
    return updated_user


async def register_key(context: AppContext, user: User, key_id: str) -> User:
    return await update_user(context, user, {"key_id": func.coalesce(User.key_id, key_id)})


async def delete_account(context: AppContext, user_id: UUID) -> None:
    """Every table with a `user_id` cascades from `users`."""
    async with context.session_factory.begin() as session:
        await session.execute(delete(User).where(User.id == user_id))
        await session.execute(
            insert(AccountTombstone)
            .values(id=user_id, deleted_at=context.services.clock.get_time())
            .on_conflict_do_nothing()
        )
        await session.execute(select(build_notify_call(user_id)))
