import asyncio

from httpx import AsyncClient
from sqlalchemy import text

from riskdeck.events import results_throttle, round_feed
from tests.support.members import get_member_path
from tests.support.streams import EVENT_TIMEOUT_SECONDS, connect_stream

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend'"
    " AND pid <> pg_backend_pid()"
)


async def test_stream_starts_with_progress_and_results(team, server_url):
    await team.submit_ratings((4, 5), (2, 3), (3, 3))

    async with connect_stream(server_url, team.participant, team.round_id) as stream:
        events = await stream.read_initial_events()

    assert events == {"progress": await team.get_round(), "results": await team.get_results()}


async def test_idle_stream_keeps_receiving_pings(team, server_url, monkeypatch):
    monkeypatch.setattr(round_feed, "PING_INTERVAL_SECONDS", 0.01)

    async with (
        asyncio.timeout(EVENT_TIMEOUT_SECONDS),
        AsyncClient(headers=team.owner.headers, trust_env=False) as client,
        client.stream("GET", f"{server_url}{team.round_path}/stream") as response,
    ):
        comments = (line async for line in response.aiter_lines() if line.startswith(":"))
        assert [await anext(comments), await anext(comments)] == [": ping", ": ping"]


async def test_progress_is_sent_while_results_are_delayed(team, open_stream, monkeypatch):
    monkeypatch.setattr(results_throttle, "RESULTS_DELAY_SECONDS", 3600)
    stream = await open_stream(team, team.owner)
    event_types = []

    for title in ("Flood", "Strike"):
        await team.add_risk(team.owner, title)
        event_type, _data = await stream.read_event()
        event_types.append(event_type)

    assert event_types == ["progress", "progress"]


async def test_second_stream_starts_with_current_results(team, open_stream, server_url):
    await open_stream(team, team.owner)
    await team.submit_ratings((4, 5), (2, 3), (3, 3))

    async with connect_stream(server_url, team.participant, team.round_id) as stream:
        events = await stream.read_initial_events()

    assert events["results"]["publishedSubmissionCount"] == 3


async def test_submission_sends_progress_to_every_stream(team, open_stream):
    streams = [await open_stream(team, account) for account in team.members]

    summary = await team.submit_answers(team.participant, (4, 5))

    for stream in streams:
        assert await stream.read_until("progress", submittedCount=1) == summary


async def test_first_results_after_connecting_are_published_ones(team, open_stream):
    stream = await open_stream(team, team.owner)

    await team.submit_ratings((4, 5), (2, 3), (3, 3))

    results = await stream.read_until("results")
    assert results["publishedSubmissionCount"] == 3
    assert results == await team.get_results()


async def test_join_sends_progress(team, account, open_stream):
    stream = await open_stream(team, team.owner)

    review = await team.add_member(account)

    assert await stream.read_until("progress", memberCount=4) == review["currentRound"]


async def test_close_sends_progress(team, open_stream):
    stream = await open_stream(team, team.participant)

    summary = await team.close_round()

    assert await stream.read_until("progress", status="closed") == summary


async def test_added_risk_sends_results_with_its_row(team, open_stream):
    stream = await open_stream(team, team.owner)

    await team.add_risk(team.participant, "Überflutung 洪水")

    results = await stream.read_until("results")
    assert "Überflutung 洪水" in [risk["title"] for risk in results["risks"]]


async def test_edit_sends_progress_although_round_is_unchanged(team, open_stream):
    stream = await open_stream(team, team.participant)

    review = await team.owner.patch_json(team.review_path, {"title": "Q4 Project"})

    assert await stream.read_event() == ("progress", review["currentRound"])


async def test_next_round_sends_progress_on_previous_round(team, open_stream):
    closed_round = await team.close_round()
    stream = await open_stream(team, team.participant)

    await team.start_next_round()

    assert await stream.read_event() == ("progress", closed_round)


async def test_removal_ends_stream_before_results_that_it_publishes(team, open_stream):
    await team.submit_ratings((4, 5), (2, 3))
    stream = await open_stream(team, team.members[2])

    await team.owner.delete(await get_member_path(team, team.members[2].email))

    assert "results" not in await stream.read_remaining_events()


async def test_leaving_ends_only_leavers_stream(team, open_stream):
    owner_stream = await open_stream(team, team.owner)
    leaver_stream = await open_stream(team, team.participant)

    await team.leave_review(team.participant)

    await leaver_stream.read_remaining_events()
    assert await owner_stream.read_until("progress", memberCount=2) == await team.get_round()


async def test_sign_out_ends_stream(team, open_stream):
    stream = await open_stream(team, team.participant)

    await team.participant.post_json("/auth/sign-out")

    assert "results" not in await stream.read_remaining_events()


async def test_open_stream_holds_no_request_connection(team, open_stream, session):
    await open_stream(team, team.owner)

    assert session.bind.pool.checkedout() == 0


async def test_stream_catches_up_after_database_connections_are_cut(team, open_stream, session):
    stream = await open_stream(team, team.owner)
    await session.exec(TERMINATE_OTHER_CONNECTIONS)

    summary = await team.submit_answers(team.participant, (4, 5))

    assert await stream.read_until("progress", submittedCount=1) == summary
