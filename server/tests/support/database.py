import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
DEFAULT_DATABASE_URL = "postgresql://localhost:5432/riskdeck"


def get_database_url(database_name):
    """Return the address of `database_name` on the server that DATABASE_URL names."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def get_alembic_config(database_url):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def execute_maintenance_statement(template, database_name):
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


@contextmanager
def create_migrated_database() -> Iterator[str]:
    """Create a temporary database with the current schema, and yield its address."""
    database_name = f"riskdeck_test_{uuid4().hex[:12]}"
    execute_maintenance_statement("CREATE DATABASE {}", database_name)
    try:
        execute_maintenance_statement(
            "ALTER DATABASE {} SET synchronous_commit = off", database_name
        )
        database_url = get_database_url(database_name)
        command.upgrade(get_alembic_config(database_url), "head")
        yield database_url
    finally:
        execute_maintenance_statement("DROP DATABASE {} WITH (FORCE)", database_name)
