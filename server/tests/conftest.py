import httpx
import psycopg
import pytest

from dev.clock import SettableClock
from dev.databases import create_temporary_database
from homerounds.accounts.passwords import password_context
from homerounds.database import Base
from homerounds.main import create_app
from homerounds.migrate import upgrade_schema
from homerounds.settings import Settings
from tests.factories import START_TIME, Factory
from tests.fakes import FakeMailer

# The lowest bcrypt cost keeps the tests quick.
password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("homerounds_test") as url:
        upgrade_schema(url)
        yield url


@pytest.fixture
def settings(database_url):
    """Settings that point at a database with no rows."""
    with psycopg.connect(database_url) as connection:
        connection.execute("ALTER TABLE access_log_entries DISABLE TRIGGER append_only")
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
        connection.execute("ALTER TABLE access_log_entries ENABLE TRIGGER append_only")
    return Settings(
        database_url=database_url,
        jwt_secret="a-secret-for-tests-of-at-least-32-characters",
        smtp_url="smtp://127.0.0.1:1025",
        email_from="HomeRounds <no-reply@homerounds.example>",
        public_url="https://homerounds.example",
    )


@pytest.fixture
def clock():
    return SettableClock(START_TIME)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
async def app(settings, clock, mailer):
    """The server without its lifespan, so no job runs unless a test calls it."""
    application = create_app(settings, clock, mailer)
    yield application
    await application.state.context.database.close()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def client(app):
    """A client with no token."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
async def organisation(factory):
    return await factory.create_organisation()


@pytest.fixture
async def admin(factory, organisation):
    return await factory.create_case_manager(organisation, is_admin=True)


@pytest.fixture
async def manager(factory, organisation):
    return await factory.create_case_manager(organisation)


@pytest.fixture
async def nurse(factory, organisation):
    return await factory.create_provider(organisation)
