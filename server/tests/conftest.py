import asyncpg
import httpx
import pytest

from dev.app import create_dev_settings
from dev.databases import create_temporary_database
from dev.purchase_verifier import FakePurchaseVerifier
from pebblestep.app import create_app
from pebblestep.database import Base, DatabaseUnreachableError
from pebblestep.services import Services
from tests.fakes import CannedLanguageModel, FakeClock, RecordingMailer
from tests.helpers import EMAIL, OTHER_EMAIL, build_auth_headers, sign_in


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
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as client:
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
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as client:
        client.headers.update(build_auth_headers(await sign_in(client, mailer, OTHER_EMAIL)))
        yield client
