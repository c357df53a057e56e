"""A host that freezes or loses power in a transaction leaves its connection open."""

import asyncio

from riskdeck import database
from riskdeck.rounds.models import Round


async def test_abandoned_transaction_releases_its_round(team, database_url, monkeypatch):
    monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT", "1s")
    async with database.open_connection_pool(database_url) as session_factory:
        abandoned_session = session_factory()
        await abandoned_session.get(Round, team.round_id, with_for_update=True)

        try:
            summary = await asyncio.wait_for(team.submit_answers(team.participant), timeout=20)
        finally:
            await abandoned_session.invalidate()

    assert summary["submittedCount"] == 1
