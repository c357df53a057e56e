"""A submission is interrupted after it is inserted, and before the round's counts are updated."""

import signal

import httpx
import pytest

from riskdeck.rounds.models import Round
from tests.support.accounts import read_error, read_json
from tests.support.locks import block_writes, start_blocked_requests


@pytest.fixture
async def blocked_submission(team, server, session, session_factory):
    await block_writes(session, Round)
    request = server.send_post(team.participant, f"{team.round_path}/submit")
    [task] = await start_blocked_requests(session_factory, request)
    return task


async def test_lost_database_connection_is_a_retryable_error(server, session, blocked_submission):
    await server.terminate_database_connections(session)

    assert read_error(await blocked_submission) == (503, "service_unavailable")


async def test_retry_after_lost_database_connection_counts_once(
    team, server, session, blocked_submission
):
    await server.terminate_database_connections(session)
    await blocked_submission
    await session.rollback()

    response = await server.send_post(team.participant, f"{team.round_path}/submit")

    assert read_json(response)["submittedCount"] == 1


async def test_killed_process_leaves_no_partial_submission(
    team, server, session, blocked_submission
):
    await server.stop_process(signal.SIGKILL)
    with pytest.raises(httpx.TransportError):
        await blocked_submission
    await session.rollback()

    summary = await team.submit_answers(team.owner)

    assert summary["submittedCount"] == 1
