"""Tells every server process about a change. PostgreSQL delivers it when the transaction commits.

Payloads hold only ids. Identical notifications within a transaction are delivered once.
"""

from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

REVIEW_CHANGED_CHANNEL = "review_changed"
ACCESS_CHANGED_CHANNEL = "access_changed"


async def notify_review_changed(session: AsyncSession, review_id: UUID) -> None:
    """Update the streams of the review's rounds, and end those of former members."""
    await session.exec(select(func.pg_notify(REVIEW_CHANGED_CHANNEL, str(review_id))))


async def notify_access_changed(session: AsyncSession, user_id: UUID) -> None:
    """End the user's streams whose sessions no longer exist."""
    await session.exec(select(func.pg_notify(ACCESS_CHANGED_CHANNEL, str(user_id))))
