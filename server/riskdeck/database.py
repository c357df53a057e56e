"""The connection pool and the per-request session.

Handlers commit; services never do. To exclude deadlocks, every transaction takes its row locks in
this order: user, library, review, round, member.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any, TypeVar, cast

from fastapi import Depends, Request
from pydantic import BaseModel
from sqlalchemy import URL, Result, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

SessionFactory = async_sessionmaker[AsyncSession]
Model = TypeVar("Model", bound=BaseModel)

# One event loop cannot keep more connections busy, and writes to a round queue on its row lock.
DEFAULT_POOL_SIZE = 8
# Without it, a host that dies in a transaction keeps its locks until TCP notices, hours later.
IDLE_TRANSACTION_TIMEOUT = "60s"


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def set_idle_timeout(connection: DBAPIConnection, _pool_entry: object) -> None:
    statement = f"SET idle_in_transaction_session_timeout = '{IDLE_TRANSACTION_TIMEOUT}'"
    connection.cursor().execute(statement)
    connection.commit()


@asynccontextmanager
async def open_connection_pool(
    database_url: str, pool_size: int = DEFAULT_POOL_SIZE
) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        get_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Keeps addresses and ratings out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "connect", set_idle_timeout)
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_session(session_factory: SessionFactoryDependency) -> AsyncIterator[AsyncSession]:
    async with session_factory() as session:
        yield session
        # This only ends a read. On a rollback, psycopg would discard its prepared statements.
        await session.commit()


# The "function" scope releases the connection when the handler returns, so streams hold none.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]


def select_columns(*columns: Any) -> Select[*tuple[Any, ...]]:
    """SQLModel's `select` for more than the four columns that its type overloads allow."""
    return Select(*columns)


async def fetch_models(
    session: AsyncSession, model: type[Model], query: Select[*tuple[Any, ...]], **parameters: object
) -> list[Model]:
    """Validate each row as a dict, which takes a third of the time of reading its attributes."""
    # SQLModel's annotation omits the result's `keys`.
    result = cast(Result[Any], await session.exec(query, params=parameters))
    column_names = list(result.keys())
    return [model.model_validate(dict(zip(column_names, row, strict=True))) for row in result.all()]
