"""Runs migrations against DATABASE_URL, or against `config.attributes["database_url"]`."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

# Importing a models module registers its tables in `TableModel.metadata`.
import riskdeck.accounts.models
import riskdeck.actions.models
import riskdeck.libraries.models
import riskdeck.mail.models
import riskdeck.members.models
import riskdeck.responses.models
import riskdeck.results.models
import riskdeck.reviews.models
import riskdeck.rounds.models  # noqa: F401
from riskdeck.database import get_driver_url
from riskdeck.settings import DatabaseSettings
from riskdeck.tables import TableModel


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render SQLModel's column types as SQLAlchemy's, so migrations do not depend on SQLModel."""
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=TableModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
