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
    async with session_factory() as session:
        await session.get(Round, round_id, with_for_update={"key_share": True})
        tasks = await start_blocked_requests(session_factory, *requests)
    return await asyncio.gather(*tasks)


async def race_writes(session_factory, model, *requests):
    """Run `requests` until each is about to write to `model`, then return their responses.

    Unless the server serialises them, every request passes its checks before any of them writes.
    """
    async with session_factory() as session:
        await block_writes(session, model)
        tasks = await start_blocked_requests(session_factory, *requests)
    return await asyncio.gather(*tasks)


async def block_writes(session, model):
    """Let other transactions read the table of `model`, but not write, until `session` ends."""
    await session.exec(text(f"LOCK TABLE {model.__tablename__} IN SHARE MODE"))


async def start_blocked_requests(session_factory, *requests):
    """Start each request once the ones before it wait for a lock, and return their tasks."""
    tasks = []
    for request in requests:
        tasks.append(asyncio.create_task(request))
        await wait_for_blocked_transactions(session_factory, len(tasks))
    return tasks


async def wait_for_blocked_transactions(session_factory, expected_count):
    async with asyncio.timeout(10):
        while True:
            # A transaction caches pg_stat_activity, so each poll needs a new one.
            async with session_factory() as session:
                if await session.scalar(WAITING_COUNT_QUERY) >= expected_count:
                    return
            await asyncio.sleep(0.005)
