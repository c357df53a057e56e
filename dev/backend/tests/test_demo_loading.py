from unittest.mock import AsyncMock

import psycopg
import pytest

from dev.backend.database import create_temporary_database
from dev.backend.demo import loading
from dev.backend.demo.users import sign_in


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


def list_user_emails(database_url):
    with psycopg.connect(database_url) as connection:
        return [email for (email,) in connection.execute("SELECT email FROM users")]


async def test_database_with_an_account_gets_no_demo_data(database_url):
    emails = []
    async with loading.run_app(database_url, emails.append) as app:
        await sign_in(app, emails, "ada@example.com")

    await loading.load_demo_data_once(database_url)

    assert list_user_emails(database_url) == ["ada@example.com"]


async def test_load_starts_over_after_a_failure(database_url, monkeypatch):
    create_last_review = AsyncMock(side_effect=[ConnectionError, None])
    monkeypatch.setattr(loading, "create_topic_review", create_last_review)
    with pytest.raises(ConnectionError):
        await loading.load_demo_data_once(database_url)

    await loading.load_demo_data_once(database_url)

    assert create_last_review.await_count == 2
