"""Tells every server process about a change. PostgreSQL delivers it when the transaction commits.

Payloads hold only ids. Identical notifications within a transaction are delivered once.
"""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

REVIEW_CHANGED_CHANNEL = "review_changed"
ACCESS_CHANGED_CHANNEL = "access_changed"

NOTIFY_QUERY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


async def notify_review_changed(session: AsyncSession, review_id: UUID) -> None:
    """Update the streams of the review's rounds, and end those of former members."""
    await send_notification(session, REVIEW_CHANGED_CHANNEL, review_id)


async def notify_access_changed(session: AsyncSession, user_id: UUID) -> None:
    """End the user's streams whose sessions no longer exist."""
    await send_notification(session, ACCESS_CHANGED_CHANNEL, user_id)


async def send_notification(session: AsyncSession, channel: str, changed_id: UUID) -> None:
    await session.exec(NOTIFY_QUERY, params={"channel": channel, "payload": str(changed_id)})
