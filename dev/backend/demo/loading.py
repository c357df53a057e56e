"""Loads the demo data through the real API, so that it obeys every rule of the product."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlmodel import delete, select

from dev.backend.demo.board_review import create_board_review
from dev.backend.demo.project_review import create_project_review
from dev.backend.demo.topic_review import create_topic_review
from dev.backend.demo.users import create_users
from dev.backend.inbox.emails import ReceivedEmail
from dev.backend.inbox.smtp_sink import EmailCallback, run_smtp_sink
from dev.backend.settings import create_development_settings
from riskdeck.accounts.models import SignInCode, User
from riskdeck.database import SessionFactory
from riskdeck.mail.models import EmailLog
from riskdeck.main import create_app
from riskdeck.reviews.models import Review


async def load_demo_data_once(database_url: str) -> None:
    """Do nothing if the database has an account or a review: loading backdates every row."""
    emails: list[ReceivedEmail] = []
    async with run_app(database_url, emails.append) as app:
        if await has_user_data(app.state.session_factory):
            return
        print("Loading the demo data…", flush=True)
        try:
            await create_demo_data(app, emails)
        except BaseException:
            # After an error or Ctrl-C, the next start must not take partial data as loaded.
            await delete_user_data(app.state.session_factory)
            raise


@asynccontextmanager
async def run_app(database_url: str, on_email: EmailCallback) -> AsyncIterator[FastAPI]:
    """Run the API in this process, with an SMTP sink of its own."""
    async with run_smtp_sink(on_email) as port:
        app = create_app(
            create_development_settings(database_url=database_url, smtp_sink_port=port)
        )
        async with app.router.lifespan_context(app):
            yield app


async def create_demo_data(app: FastAPI, emails: Sequence[ReceivedEmail]) -> None:
    users = await create_users(app, emails)
    # In chronological order, because each review backdates the ones before it.
    await create_board_review(users, app.state.session_factory)
    await create_project_review(users, app.state.session_factory)
    await create_topic_review(users, app.state.session_factory)


async def has_user_data(session_factory: SessionFactory) -> bool:
    async with session_factory() as session:
        return bool(await session.scalar(select(select(User).exists() | select(Review).exists())))


async def delete_user_data(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        # The other tables are emptied by cascades from these.
        for table in (EmailLog, Review, User, SignInCode):
            await session.exec(delete(table))
