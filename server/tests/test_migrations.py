import subprocess
import sys

from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from riskdeck.database import get_driver_url
from tests.support.database import SERVER_DIRECTORY, create_migrated_database, get_alembic_config


def test_migrations_match_models(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    output = subprocess.check_output(
        [sys.executable, "-m", "alembic", "check"], cwd=SERVER_DIRECTORY, text=True
    )

    assert output.strip() == "No new upgrade operations detected."


def test_downgrade_removes_every_table_and_type():
    with create_migrated_database() as database_url:
        command.downgrade(get_alembic_config(database_url), "base")

        inspector = inspect(create_engine(get_driver_url(database_url), poolclass=NullPool))
        assert (inspector.get_table_names(), inspector.get_enums()) == (["alembic_version"], [])
