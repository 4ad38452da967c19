import asyncio
import secrets
from socket import create_server
from uuid import uuid4

import asyncpg
import hypothesis
import pytest
import uvicorn

from dev.app import create_dev_settings
from dev.databases import (
    create_database_if_missing,
    create_temporary_database,
    drop_database,
    replace_database_name,
)
from dev.purchase_verifier import FakePurchaseVerifier
from pebblestep.app import create_app
from pebblestep.database import Base, DatabaseUnreachableError
from pebblestep.services import Services
from tests.fakes import CannedLanguageModel, FakeClock, RecordingMailer
from tests.helpers import EMAIL, OTHER_EMAIL, TIMEOUT_SECONDS, build_auth_headers, create_client, sign_in
from tests.smtp_server import run_smtp_server
from tests.sockets import wait_for_listeners

# Every run generates the same examples, and none fails because the machine is slow.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.function_scoped_fixture, hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(scope="session", autouse=True)
def database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except DatabaseUnreachableError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
async def database(database_url):
    """A connection outside the application's pool."""
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def language_model():
    return CannedLanguageModel()


@pytest.fixture
def purchase_verifier():
    return FakePurchaseVerifier()


@pytest.fixture
def settings(request, database_url):
    """The development settings, with the overrides of `@pytest.mark.settings(name=value)`."""
    marker = request.node.get_closest_marker("settings")
    return create_dev_settings(database_url).model_copy(update=marker.kwargs if marker else {})


@pytest.fixture
async def app(settings, clock, mailer, language_model, purchase_verifier):
    app = create_app(settings, Services(clock, mailer, language_model, purchase_verifier))
    async with app.router.lifespan_context(app):
        async with app.state.context.engine.begin() as connection:
            for table in Base.metadata.sorted_tables:
                await connection.execute(table.delete())
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def tokens(client, mailer):
    return await sign_in(client, mailer, EMAIL)


@pytest.fixture
def member_client(client, tokens):
    """`client`, signed in as EMAIL."""
    client.headers.update(build_auth_headers(tokens))
    return client


@pytest.fixture
async def other_member_client(app, mailer):
    """A second client, signed in as OTHER_EMAIL."""
    async with create_client(app) as client:
        client.headers.update(build_auth_headers(await sign_in(client, mailer, OTHER_EMAIL)))
        yield client


@pytest.fixture
async def port(app, database, caplog):
    """Serves `app` on loopback. Fails the test if a handler logs an error or outlives its socket."""
    await wait_for_listeners(database)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with create_server(("127.0.0.1", 0)) as listening_socket:
        server_task = asyncio.create_task(server.serve([listening_socket]))
        yield listening_socket.getsockname()[1]
        server.should_exit = True
        await asyncio.wait_for(server_task, TIMEOUT_SECONDS)
    assert [record for record in caplog.get_records("call") + caplog.records if record.exc_info] == []


@pytest.fixture
async def smtp_server():
    async with run_smtp_server() as smtp_server:
        yield smtp_server


@pytest.fixture
def production_environment(database_url, smtp_server):
    """The environment variables of `pebblestep serve`. No test that uses them calls the language model."""
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": secrets.token_hex(32),
        "DATA_ENCRYPTION_SECRET": secrets.token_hex(32),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "hello@example.com",
        "LANGUAGE_MODEL_URL": "http://language-model.invalid/v1",
    }


@pytest.fixture
async def empty_database_url(database_url):
    empty_database_url = replace_database_name(database_url, f"pebblestep_test_{uuid4().hex}")
    await create_database_if_missing(empty_database_url)
    yield empty_database_url
    await drop_database(empty_database_url)
