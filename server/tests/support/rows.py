from datetime import timedelta

from sqlmodel import select, update

from riskdeck.tables import TableModel


async def backdate_column(session, column, **duration):
    """Move every timestamp in `column` into the past, as if `duration` had elapsed."""
    await session.exec(update(column.class_).values({column: column - timedelta(**duration)}))
    await session.commit()


async def read_column(session, column):
    return list(await session.exec(select(column).order_by(column)))


async def dump_database(session):
    """Return every row of every table as one string."""
    tables = TableModel.metadata.sorted_tables
    rows = [row for table in tables for row in await session.exec(table.select())]
    return "\n".join(str(value) for row in rows for value in row)
