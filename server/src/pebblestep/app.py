"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from importlib.metadata import version

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from pebblestep import health
from pebblestep.accounts.router import router as accounts_router
from pebblestep.auth.router import router as auth_router
from pebblestep.auth.tokens import load_token_key
from pebblestep.billing.router import router as billing_router
from pebblestep.body_limit import BodyLimitMiddleware
from pebblestep.cache_control import NoStoreMiddleware
from pebblestep.context import AppContext
from pebblestep.database import create_engine
from pebblestep.errors import ErrorResponse, register_error_handlers
from pebblestep.jobs import create_scheduler
from pebblestep.journal.router import router as journal_router
from pebblestep.rate_limits.in_memory import InMemoryRateLimiter
from pebblestep.rate_limits.limit import RateLimit
from pebblestep.services import Services
from pebblestep.settings import Settings
from pebblestep.sync.field_cipher import FieldCipher
from pebblestep.sync.notifications import ChangeListener
from pebblestep.sync.router import router as sync_router


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    scheduler.start()
    listener_task = asyncio.create_task(context.change_listener.listen_forever())
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])
    scheduler.shutdown()
    await context.engine.dispose()


def create_api() -> FastAPI:
    """Builds the routes without a context, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Pebblestep",
        version=version("pebblestep"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    # Routes are matched in order, and nearly every request is a sync.
    for router in (sync_router, health.router, auth_router, accounts_router, billing_router, journal_router):
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_engine(settings.database_url)
    app = create_api()
    app.state.context = AppContext(
        settings=settings,
        services=services,
        engine=engine,
        autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        token_key=load_token_key(settings.token_secret.get_secret_value()),
        field_cipher=FieldCipher(settings.data_encryption_secret.get_secret_value()),
        change_listener=ChangeListener(settings.database_url),
        session_rate_limiter=InMemoryRateLimiter(
            RateLimit("requests_per_session", settings.session_requests_per_minute, timedelta(minutes=1))
        ),
    )
    return app
