"""Connects a process's `Broadcaster` to PostgreSQL's notifications."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from uuid import UUID

import psycopg

from riskdeck.background_tasks import run_in_background
from riskdeck.database import open_connection_pool
from riskdeck.events.broadcaster import Broadcaster
from riskdeck.events.notifications import ACCESS_CHANGED_CHANNEL, REVIEW_CHANGED_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_INTERVAL_SECONDS = 0.5
# Feeds have a pool of their own, so that they never queue behind writes that wait for a lock.
FEED_POOL_SIZE = 2


@asynccontextmanager
async def run_broadcaster(database_url: str) -> AsyncIterator[Broadcaster]:
    async with (
        open_connection_pool(database_url, FEED_POOL_SIZE) as session_factory,
        aclosing(Broadcaster(session_factory)) as broadcaster,
        run_in_background(listen_with_reconnection(database_url, broadcaster)),
    ):
        yield broadcaster


async def listen_with_reconnection(database_url: str, broadcaster: Broadcaster) -> None:
    while True:
        try:
            await forward_notifications(database_url, broadcaster)
        except psycopg.Error as error:
            logger.warning("The notification connection failed and will be retried: %s", error)
        await asyncio.sleep(RECONNECT_INTERVAL_SECONDS)


async def forward_notifications(database_url: str, broadcaster: Broadcaster) -> None:
    handlers_by_channel = {
        REVIEW_CHANGED_CHANNEL: broadcaster.refresh_review,
        ACCESS_CHANGED_CHANNEL: broadcaster.check_user_access,
    }
    # This connection only reads, so without TCP keepalives a silent disconnection goes unnoticed.
    async with await psycopg.AsyncConnection.connect(
        database_url, autocommit=True, keepalives_idle=15, keepalives_interval=5, keepalives_count=3
    ) as connection:
        for channel in handlers_by_channel:
            await connection.execute(f"LISTEN {channel}")
        # Notifications that were sent while nothing was listening are lost.
        broadcaster.refresh_all_reviews()
        async for notification in connection.notifies():
            handlers_by_channel[notification.channel](UUID(notification.payload))
