import httpx
import pytest

from dev.app import create_dev_settings
from dev.databases import create_temporary_database
from dev.purchase_verifier import FakePurchaseVerifier
from pebblestep.app import create_app
from pebblestep.database import Base, DatabaseUnreachableError
from pebblestep.services import Services
from tests.fakes import CannedLanguageModel, FakeClock, RecordingMailer
from tests.helpers import EMAIL, build_auth_headers, sign_in


@pytest.fixture(scope="session", autouse=True)
def database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except DatabaseUnreachableError as error:
        pytest.exit(str(error), returncode=1)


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
async def app(database_url, clock, mailer, language_model, purchase_verifier):
    app = create_app(
        create_dev_settings(database_url), Services(clock, mailer, language_model, purchase_verifier)
    )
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
async def member_client(client, mailer):
    """`client`, signed in as EMAIL."""
    client.headers.update(build_auth_headers(await sign_in(client, mailer, EMAIL)))
    return client
