from datetime import timedelta

from sqlalchemy import literal, update
from sqlmodel.sql.sqltypes import UTCDateTime

from riskdeck.database import SessionFactory
from riskdeck.tables import TableModel


async def backdate_timestamps(session_factory: SessionFactory, days: float) -> None:
    """Move every stored timestamp `days` into the past, as if that much time had passed."""
    interval = literal(timedelta(days=days))
    async with session_factory.begin() as session:
        for table in TableModel.metadata.tables.values():
            columns = [column for column in table.columns if isinstance(column.type, UTCDateTime)]
            if columns:
                await session.exec(
                    update(table).values({column: column - interval for column in columns})
                )
