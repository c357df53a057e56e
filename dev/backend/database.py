"""Creation, migration and removal of databases on the server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from dev.backend.settings import DEFAULT_DATABASE_URL, SERVER_DIRECTORY, get_database_url

CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url() -> URL:
    """Return DATABASE_URL, or exit with a one-line message if it is malformed."""
    message = f"DATABASE_URL must look like {DEFAULT_DATABASE_URL}."
    if not get_database_url().startswith(("postgresql://", "postgres://")):
        raise SystemExit(message)
    try:
        url = make_url(get_database_url())
    except ArgumentError:
        raise SystemExit(message) from None
    if not url.database:
        raise SystemExit(message)
    return url


def build_database_url(database_name: str) -> str:
    return parse_database_url().set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database() -> psycopg.Connection:
    """Return a connection, or exit with a one-line message that gives PostgreSQL's reason."""
    try:
        return psycopg.connect(
            build_database_url("postgres"), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        # `str(URL)` masks a password before the host, but not one in the query string.
        address = parse_database_url().difference_update_query(["password"])
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {address} ({reason}). Start it, or set DATABASE_URL."
        ) from None


def create_database_if_missing(database_name: str) -> None:
    with connect_to_maintenance_database() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    with connect_to_maintenance_database() as connection:
        statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop it afterwards."""
    database_name = f"riskdeck_temporary_{uuid4().hex[:12]}"
    database_url = build_database_url(database_name)
    create_database_if_missing(database_name)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_name)
