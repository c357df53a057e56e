from itertools import count

import pytest
from hypothesis import settings as hypothesis_settings
from sqlmodel import delete

from riskdeck.accounts.models import SignInCode, User
from riskdeck.mail.models import EmailLog
from riskdeck.main import create_app
from riskdeck.reviews.models import Review
from riskdeck.settings import Settings
from tests.support.accounts import ApiClient, insert_account
from tests.support.database import create_migrated_database
from tests.support.smtp_sink import run_smtp_sink
from tests.support.teams import DEFAULT_RISK_TITLES, create_review, insert_library

hypothesis_settings.register_profile("repeatable", derandomize=True, deadline=None)
hypothesis_settings.load_profile("repeatable")


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
async def running_smtp_sink():
    async with run_smtp_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def settings(database_url, running_smtp_sink):
    return Settings(
        database_url=database_url,
        smtp_host="127.0.0.1",
        smtp_port=running_smtp_sink.port,
        smtp_from="riskdeck@example.com",
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        public_url="https://riskdeck.example.com",
        app_link_prefix="riskdeck://",
    )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def smtp_sink(running_smtp_sink):
    yield running_smtp_sink
    running_smtp_sink.reset()


@pytest.fixture
async def app(running_app, smtp_sink):
    """The app, with an empty SMTP sink and a database that holds only the built-in libraries."""
    async with running_app.state.session_factory.begin() as session:
        # Every other table is emptied by a cascade from one of these.
        for table in (EmailLog, Review, User, SignInCode):
            await session.exec(delete(table))
    return running_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def client(app):
    """A client that is not signed in."""
    return ApiClient(app)


@pytest.fixture
def create_account(app):
    """By default, accounts are user1@example.com ("User 1"), user2@example.com, and so on."""
    account_numbers = count(1)

    async def create(email=None, display_name=None):
        number = next(account_numbers)
        return await insert_account(
            app, email or f"user{number}@example.com", display_name or f"User {number}"
        )

    return create


@pytest.fixture
async def account(create_account):
    return await create_account("ada@example.com", "Ada")


@pytest.fixture
def create_team(session_factory, create_account):
    """`member_count` includes the owner. `review_fields` override the body of POST /reviews."""

    async def create(member_count=3, risk_titles=DEFAULT_RISK_TITLES, owner=None, **review_fields):
        owner = owner or await create_account()
        library_id = await insert_library(session_factory, owner, risk_titles)
        team = await create_review(owner, library_id, **review_fields)
        while len(team.members) < member_count:
            await team.add_member(await create_account())
        return team

    return create


@pytest.fixture
async def team(create_team):
    """A weekly review with three members and three risks."""
    return await create_team()
