import asyncio

from sqlalchemy import text

from riskdeck.rounds.models import Round

WAITING_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def race_requests(session_factory, round_id, *requests):
    """Queue `requests` in order behind the round's lock, release it, and return their responses.

    Each request has therefore started before any of them commits.
    """
    tasks = []
    async with session_factory() as session:
        await session.get(Round, round_id, with_for_update={"key_share": True})
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_blocked_transactions(session_factory, len(tasks))
    return await asyncio.gather(*tasks)


async def wait_for_blocked_transactions(session_factory, expected_count):
    async with asyncio.timeout(10):
        while True:
            # A transaction caches pg_stat_activity, so each poll needs a new one.
            async with session_factory() as session:
                if await session.scalar(WAITING_COUNT_QUERY) >= expected_count:
                    return
            await asyncio.sleep(0.005)
