"""Process-wide objects that routes and jobs share."""

from dataclasses import dataclass
from typing import Annotated

import jwt
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from pebblestep.rate_limits.in_memory import InMemoryRateLimiter
from pebblestep.services import Services
from pebblestep.settings import Settings
from pebblestep.sync.field_cipher import FieldCipher
from pebblestep.sync.notifications import ChangeListener


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    engine: AsyncEngine
    # Shares the pool of `engine`. A read through it saves the round trips of BEGIN and ROLLBACK.
    autocommit_engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    token_key: jwt.Key
    field_cipher: FieldCipher
    change_listener: ChangeListener
    session_rate_limiter: InMemoryRateLimiter


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
